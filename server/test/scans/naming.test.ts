import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { drawBarcode } from '../../../scripts/scans/barcode_picture.ts';
import { drawPage, drawPiece } from '../../../scripts/scans/pieces.ts';
import {
  printedBox,
  printedCard,
  printedComic,
  printedSlab,
  TIDES,
} from '../../../scripts/scans/printed_pieces.ts';

vi.setConfig({ testTimeout: 180_000 });

const server = await serverForFile();
const cardPhoto = (name, number) => drawPiece(printedCard({ name, number }), 'card', 2);
const ask = async (collector, body) => (await ok(collector.post('/items/identify', body))).suggestions;
const identify = async (collector, photo) => ask(collector, { url: await collector.addPhoto(await photo) });
const addChecklist = (collector, name, entries, more = {}) =>
  ok(collector.post('/checklists', { name, category: 'trading_cards', entries, ...more }));

test('a page is named from a checklist, and its other cards settle one that has no number', async () => {
  const mara = await server.signUp();
  const tides = await addChecklist(mara, 'Tides', TIDES);
  await ok(mara.put(`/checklists/${tides.id}/track`));
  await addChecklist(mara, 'Promos', [{ name: 'Star Moth', number: '18' }]);
  const owned = await mara.addItem((await mara.addCollection()).id, {
    title: 'Frost Wing',
    details: { set: 'tides', number: '006/102', variant: 'Holo' },
  });
  const cards = TIDES.map((card) => printedCard(card.name === 'Star Moth' ? { name: card.name } : card));
  const { cuts } = await ok(mara.upload('/scans', (await drawPage(cards, { scale: 2 })).jpeg));
  const named = await Promise.all(cuts.map(async ({ url }) => (await ask(mara, { url }))[0]));
  expect(named).toMatchObject(
    TIDES.map(({ name, number }) => ({
      title: name,
      details: { set: 'Tides', number },
      sure: true,
      fillsGap: name !== 'Frost Wing',
    })),
  );
  expect(named.flatMap(({ itemId }) => itemId ?? [])).toEqual([owned.id]);

  const alone = await identify(mara, cardPhoto('Star Moth'));
  expect(alone.map(({ details, sure }) => [details.set, sure]).sort()).toEqual([
    ['Promos', false],
    ['Tides', false],
  ]);
});

test.for([1, 2, 3])(
  'a card turned %i quarters is named from its print alone, but is not sure',
  async (quarters) => {
    const mara = await server.signUp();
    const turned = (photo) =>
      sharp(photo)
        .rotate(90 * quarters)
        .toBuffer();
    const card = printedCard({ name: 'Kelp Strider', number: '41' });
    const { cuts } = await ok(
      mara.upload('/scans', await turned((await drawPage([card, card, card], { scale: 2 })).jpeg)),
    );
    for (const url of [cuts[0].url, await mara.addPhoto(await turned(await drawPiece(card)))]) {
      expect(await ok(mara.post('/items/identify', { url }))).toMatchObject({
        suggestions: [
          { title: 'Kelp Strider', category: 'trading_cards', details: { number: '41/102' }, sure: false },
        ],
        turns: 4 - quarters,
      });
    }
  },
);

test('an own item of the same name and another number is not taken for the card', async () => {
  const mara = await server.signUp();
  await mara.addItem((await mara.addCollection()).id, {
    title: 'Salt Heron',
    details: { set: 'Dunes', number: '51/102' },
  });
  const [first] = await identify(mara, cardPhoto('Salt Heron', '52'));
  expect([first.sure, first.itemId, first.details.number]).toEqual([false, undefined, '52/102']);
});

test("a stranger's item or checklist is offered but never sure, and changes nothing while hidden", async () => {
  const [mara, tovi] = [await server.signUp(), await server.signUp()];
  const url = await mara.addPhoto(await cardPhoto('Glass Owl', '11'));
  const unaided = await ask(mara, { url });
  const shelf = await tovi.addCollection({ visibility: 'link' });
  await tovi.addItem(shelf.id, {
    title: 'Glass Owl',
    details: { set: 'Shallows', number: '11', signedBy: 'The artist' },
    private: { certificate: '123' },
  });
  const list = await addChecklist(tovi, 'Depths', [{ name: 'Glass Owl', number: '11' }]);
  expect(await ask(mara, { url })).toEqual(unaided);

  await ok(tovi.patch(`/collections/${shelf.id}`, { visibility: 'community' }));
  await ok(tovi.patch(`/checklists/${list.id}`, { shared: true }));
  expect(await ask(mara, { url })).toEqual(
    ['Depths', 'Shallows'].map((set) => ({ ...unaided[0], details: { set, number: '11' } })),
  );
  await ok(tovi.put(`/users/${mara.id}/block`));
  expect(await ask(mara, { url })).toEqual(unaided);
  expect((await tovi.post('/items/identify', { url })).body.code).toBe('unknown_media');
});

test.for([
  [
    'card',
    printedSlab({ name: 'Iron Crab', number: '12' }, '48151623'),
    { title: 'Iron Crab', grade: { grader: 'PSA', grade: '9' }, certificate: '48151623', year: 2021 },
  ],
  [
    'boxed_figure',
    printedBox('Captain Brine', '214'),
    { title: 'Captain Brine', category: 'vinyl_figures', details: { boxNumber: '214' } },
  ],
  [
    'comic',
    printedComic('Tide Riders', '27'),
    { category: 'comics', details: { series: 'Tide Riders', issue: '27' } },
  ],
])('a slab, a box and a cover give their own facts: %s', async ([kind, drawing, facts]) => {
  expect((await identify(await server.signUp(), drawPiece(drawing, kind, 2.5)))[0]).toMatchObject(facts);
});

test("a barcode gives a public item's facts, and its add-on another issue of that series", async () => {
  const [mara, tovi] = [await server.signUp(), await server.signUp()];
  const facts = {
    title: 'Night Tales #1',
    category: 'comics',
    details: { series: 'Night Tales', issue: '1' },
  };
  await tovi.addItem((await tovi.addCollection()).id, { ...facts, barcode: '0 36000 29145 2 00111' });
  expect((await identify(mara, drawBarcode('UPCA', '036000291452+00111')))[0]).toMatchObject({
    ...facts,
    sure: false,
  });
  expect((await ask(mara, { barcode: '03600029145200711' }))[0].details).toEqual({
    series: 'Night Tales',
    issue: '7',
  });
});

test('a photo of one piece, edge to edge, is one piece; a blank one has no name', async () => {
  const mara = await server.signUp();
  for (const kind of ['card', 'comic', 'boxed_figure'])
    expect((await ok(mara.upload('/scans', await drawPiece(7, kind)))).cuts, kind).toHaveLength(1);
  for (const [width, height] of [
    [1, 1],
    [3000, 2],
  ]) {
    const blank = sharp({ create: { width, height, channels: 3, background: 'grey' } });
    expect(await identify(mara, blank.png().toBuffer())).toEqual([]);
  }
});
