import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawArtwork } from '#local/artwork.ts';
import { ok, serverForFile } from '#test/server.ts';
import { drawBarcode } from '../../../scripts/scans/barcode_picture.ts';
import { drawPiece, FRAMES } from '../../../scripts/scans/pieces.ts';
import { rephotograph } from '../../../scripts/scans/rephotograph.ts';

const server = await serverForFile();

async function newCollector() {
  const collector = await server.signUp();
  const shelf = await collector.addCollection();
  const own = async (photo, fields = {}) =>
    collector.addItem(shelf.id, { photoUrls: [await collector.addPhoto(photo)], ...fields });
  const ask = async (question) => {
    const body = Buffer.isBuffer(question) ? { url: await collector.addPhoto(question) } : question;
    return (await ok(collector.post('/items/matches', body))).matches;
  };
  const owned = async (question) =>
    (await ask(question)).filter(({ verdict }) => verdict === 'owned').map(({ item }) => item.id);
  return { collector, shelf, own, ask, owned };
}

test('a card added a moment ago is recognised, and its frame alone is not', async () => {
  const { own, ask, owned, shelf } = await newCollector();
  await own(await drawPiece(1 + FRAMES));
  const card = await own(await drawPiece(1), { private: { location: 'Blue binder' } });
  await server.sql(`update fingerprints set due_at = 'infinity' where serial is null`);
  const [best] = await ask(await rephotograph(await drawPiece(1), 1));
  expect(best).toMatchObject({ verdict: 'owned', by: 'picture', collectionName: shelf.name });
  expect(best.item).toMatchObject({ id: card.id, quantity: 1, private: { location: 'Blue binder' } });
  expect(await owned(await rephotograph(await drawPiece(1 + 2 * FRAMES), 2))).toEqual([]);
});

test('a stored photo may have a table around the piece, and the asked one may be turned', async () => {
  const { own, owned, collector } = await newCollector();
  const piece = await drawPiece(20);
  const card = await own(await rephotograph(piece, 3));
  for (const angle of [0, 90, 180])
    expect(await owned(await sharp(piece).rotate(angle).toBuffer())).toEqual([card.id]);
  expect((await ok(collector.upload('/items/matches', piece))).matches[0].item.id).toBe(card.id);
});

test('plain pictures match only themselves, and not in other colours', async () => {
  const { own, owned } = await newCollector();
  const items = [];
  for (let seed = 0; seed < 6; seed++) items.push(await own(await drawArtwork(seed)));
  for (let seed = 0; seed < 12; seed++) {
    expect(await owned(await drawArtwork(seed, 'trading_cards', 800)), `seed ${seed}`).toEqual(
      seed < 6 ? [items[seed].id] : [],
    );
  }
  expect(
    await owned(
      await sharp(await drawArtwork(0))
        .modulate({ hue: 150 })
        .toBuffer(),
    ),
  ).toEqual([]);
});

test("only the asker's own items that they still have are searched", async () => {
  const [mara, tovi] = [await newCollector(), await newCollector()];
  const piece = await drawPiece(30);
  const facts = { title: 'Reef King', barcode: '036000291452' };
  const card = await mara.own(piece, facts);
  await tovi.own(await drawPiece(31));
  for (const question of [piece, facts]) {
    expect(await tovi.ask(question)).toEqual([]);
    expect(await mara.owned(question)).toEqual([card.id]);
  }
  expect(await mara.ask({ url: card.photoUrls[0], ...facts, exceptItemId: card.id })).toEqual([]);
  await ok(mara.collector.delete(`/items/${card.id}`));
  for (const question of [piece, facts]) expect(await mara.ask(question)).toEqual([]);
});

test('a fingerprint is made in the background, stays small, and goes with its photo', async () => {
  const { collector, own, owned } = await newCollector();
  const sizes = () =>
    server.sql('select length(layouts) + length(detail) as bytes from fingerprints where owner_id = $1', [
      collector.id,
    ]);
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  await own(
    await sharp({ create: { width: 352, height: 352, channels: 3, noise } })
      .png()
      .toBuffer(),
  );
  const card = await own(await drawPiece(40));
  await server.advance(5);
  await expect
    .poll(async () => (await sizes()).map(({ bytes }) => bytes > 1000 && bytes <= 32_000), {
      timeout: 100_000,
    })
    .toEqual([true, true]);
  expect(await owned(await drawPiece(40))).toEqual([card.id]);

  await ok(
    collector.patch(`/items/${card.id}`, { photoUrls: [await collector.addPhoto(await drawPiece(41))] }),
  );
  await server.advance(5);
  expect(await sizes()).toHaveLength(2);
  expect(await owned(await drawPiece(40))).toEqual([]);
  expect(await owned(await drawPiece(41))).toEqual([card.id]);
});

test('the same title, set and number counts without a photo', async () => {
  const { own, ask } = await newCollector();
  const card = await own(undefined, { title: 'Flabébé  EX', details: { set: 'Tides', number: '004/102' } });
  await server.sql(`update items set photo_ids = '{}' where id = $1`, [card.id]);
  const verdicts = async (title, details) => (await ask({ title, details })).map(({ verdict }) => verdict);
  expect(await verdicts('flabebe ex', { set: 'TIDES', number: '#4' })).toEqual(['owned']);
  expect(await verdicts('flabebe ex', { set: 'Tides', number: '5' })).toEqual(['similar']);
  expect(await verdicts('flabebe ex', {})).toEqual(['similar']);
  expect(await verdicts('flabebe', { set: 'Tides', number: '4' })).toEqual([]);
  expect(await verdicts('%', {})).toEqual([]);
});

test("a comic's barcode is read with its add-on, and finds that issue", async () => {
  const { collector, own, ask, owned } = await newCollector();
  const read = async (photo) => (await ok(collector.upload('/scans/barcode', photo))).code;
  expect(await read(await drawBarcode('UPCA', '036000291452+00111'))).toBe('03600029145200111');
  expect(await read(await drawBarcode('EAN13', '4006381333931'))).toBe('4006381333931');
  expect(await read(await drawPiece(1))).toBeNull();

  const first = await own(undefined, { barcode: '0 36000 29145 2 00111' });
  await own(undefined, { barcode: '03600029145200211' });
  expect(await owned({ barcode: '003600029145200111' })).toEqual([first.id]);
  expect((await ask({ barcode: '036000291452' })).map(({ verdict }) => verdict)).toEqual([
    'similar',
    'similar',
  ]);
});
