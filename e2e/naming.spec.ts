import { drawPage, drawPiece } from '../scripts/scans/pieces.ts';
import { printedCard, TIDES } from '../scripts/scans/printed_pieces.ts';
import { button, expect, expectAccessible, field, ok, pickFiles, shown, test } from './support/fixtures.ts';
import { importRows, itemsOf, READING, scan } from './support/scanning.ts';

async function scanCards(page, cards) {
  await scan(
    page,
    (
      await drawPage(
        cards.map((card) => card && printedCard(card)),
        { scale: 2 },
      )
    ).jpeg,
  );
  await button(page, `Use ${cards.filter(Boolean).length} cuts`).click();
}

async function collectorOfTides(server) {
  const mara = await server.signUp('mara');
  const tides = await ok(
    mara.post('/checklists', { name: 'Tides', category: 'trading_cards', entries: TIDES }),
  );
  await ok(mara.put(`/checklists/${tides.id}/track`));
  return { mara, id: (await mara.addCollection({ name: 'Best binder', visibility: 'private' })).id };
}

test('a page of nine becomes nine named items in three taps after the shutter', async ({ server, open }) => {
  const { mara, id } = await collectorOfTides(server);
  const page = await open(mara, `scan?collectionId=${id}`);
  await scanCards(page, TIDES);
  await page.getByRole('radio', { name: 'Near mint' }).click();
  await button(page, 'Add 9').click(READING);
  await expect(shown(page, '9 pieces saved')).toBeVisible();
  expect(await itemsOf(mara, id)).toMatchObject(
    TIDES.map(({ name, number }, pocket) => ({
      title: name,
      details: { set: 'Tides', number },
      condition: 'near_mint',
      pocket,
    })),
  );
  await button(page, 'Undo').click();
  await expect.poll(() => itemsOf(mara, id)).toEqual([]);
});

test('each row says what adding does, pages keep their pockets, and a lost reply doubles nothing', async ({
  server,
  open,
}) => {
  const { mara, id } = await collectorOfTides(server);
  const [reef, dune, ash, night, , frost, ember, storm] = TIDES;
  await mara.addItem(id, { title: frost.name, details: { set: 'Tides', number: '6' }, quantity: 2 });
  await importRows(mara, id, [dune]);
  const page = await open(mara, `scan?collectionId=${id}`);
  await scanCards(page, [
    reef,
    dune,
    null,
    null,
    { name: 'Pearl Diver', number: '77' },
    frost,
    ash,
    null,
    null,
  ]);
  await button(page, 'Next page').click();
  await scanCards(page, [night, null, ember, null, null, null, null, storm, null]);
  await expect(button(page, 'Add 7, ask about 1')).toBeVisible(READING);
  const rowOf = ({ name }) => page.getByRole('listitem').filter({ hasText: name });
  await expect(rowOf(ash)).toContainText('fills a gap');
  await expect(rowOf(dune)).toContainText('photo for your imported row');
  await expect(rowOf(frost)).toContainText('you have 2, already with a photo: add one more');
  await expectAccessible(page);

  await page.route(/scans\/pieces$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Add 7, ask about 1').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Near mint' }).click();
  await expect(shown(page, 'cannot be reached')).toBeVisible();
  await page.reload();
  await button(page, 'Add 7, ask about 1').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Pearl Diver' }).click();
  await button(page, 'Add 1').click();
  await expect(shown(page, 'Nothing left to check')).toBeVisible();
  const stored = (await itemsOf(mara, id)).map(
    ({ pocket, title, quantity, photoUrls }) => `${pocket} ${title} ×${quantity * photoUrls.length}`,
  );
  expect(stored).toEqual([
    '0 Frost Wing ×3',
    '1 Dune Golem ×1',
    '9 Reef King ×1',
    '13 Pearl Diver ×1',
    '15 Ash Warden ×1',
    '18 Night Drifter ×1',
    '20 Ember Drake ×1',
    '25 Storm Hare ×1',
  ]);
});

test('the editor fills what is empty, keeps what was typed, and leaves the condition', async ({
  server,
  open,
}) => {
  const { mara, id } = await collectorOfTides(server);
  const page = await open(mara, `item-editor?collectionId=${id}`);
  await field(page, 'Title').fill('Ash Warden (signed)');
  await pickFiles(page, button(page, 'Library'), [await drawPiece(printedCard(TIDES[2]), 'card', 2)]);
  await expect(shown(page, 'Suggested from the photo: set, number')).toBeVisible(READING);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Good' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => itemsOf(mara, id))
    .toMatchObject([{ title: 'Ash Warden (signed)', details: { set: 'Tides', number: '3' } }]);
});

test('"Do I own this?" finds a row with no photo, and says what is wanted and missing', async ({
  server,
  open,
}) => {
  const { mara, id } = await collectorOfTides(server);
  await importRows(mara, id, [TIDES[0]]);
  await ok(mara.post('/wants', { title: TIDES[1].name, category: 'trading_cards' }));
  const page = await open(mara, 'own-check');
  const show = async (card) =>
    pickFiles(page, button(page, 'Choose photo'), [await drawPiece(printedCard(card), 'card', 2)]);
  await show(TIDES[0]);
  await expect(shown(page, 'You own this')).toBeVisible(READING);
  await show(TIDES[1]);
  await expect(shown(page, 'Missing from your Tides set')).toBeVisible(READING);
  await expect(shown(page, 'On your wants')).toBeVisible();
});

test('pages that are chosen together are cut one after another', async ({ server, open }) => {
  const { mara, id } = await collectorOfTides(server);
  const page = await open(mara, `scan?collectionId=${id}`);
  const pageOf = async (cards) => (await drawPage(cards.map((card) => card && printedCard(card)))).jpeg;
  await pickFiles(page, button(page, 'Choose photo'), [
    await pageOf(TIDES),
    await pageOf(TIDES.with(4, null)),
  ]);
  await button(page, 'Use 9 cuts').click(READING);
  await button(page, 'Use 8 cuts').click(READING);
  await button(page, 'Next page').click();
  await expect(button(page, 'Check 17 scanned pieces')).toBeVisible();
});
