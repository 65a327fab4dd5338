import { fillCollection } from '../bench/support/large_collection.ts';
import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

const tiles = (page) => page.getByTestId('item-tile').filter({ visible: true });
const search = (page) => page.getByRole('searchbox').filter({ visible: true });

async function smallShelf(server, fields = {}) {
  const owner = await server.signUp();
  const collection = await owner.addCollection({ name: 'Doubles', mode: 'for_sale', ...fields });
  const items = [];
  for (const item of [
    {
      title: 'Étagère #10',
      tags: ['holo'],
      private: { valueCents: 2000, location: 'Attic crate' },
      quantity: 2,
    },
    { title: 'Tide Drifter #2', tags: ['holo'] },
    { title: 'Reef King #1' },
  ])
    items.push(await owner.addItem(collection.id, item));
  return { owner, collection, items, path: `collections/${collection.id}` };
}

test('an owner searches, filters and sorts, and sees what visitors get', async ({ server, open }) => {
  const { owner, path } = await smallShelf(server);
  const page = await open(owner, path);
  await expect(shown(page, '3 items · 4 pieces')).toBeVisible();
  await expect(shown(page, '$40')).toBeVisible();
  await expectAccessible(page);
  for (const typed of ['etagree', 'attic']) {
    await search(page).fill(typed);
    await expect(tiles(page)).toHaveText([/Étagère/]);
    await button(page, 'Clear search').click();
    await expect(tiles(page)).toHaveCount(3);
  }

  await button(page, 'Sort and filter').click();
  await expect(button(page, 'Show 3 items')).toBeInViewport();
  await button(page, 'Number', 'radio').click();
  await button(page, '#holo (2)', 'checkbox').click();
  await button(page, 'Show 2 items').click();
  await expect(shown(page, '2 matches · 3 pieces')).toBeVisible();
  const left = async (title) => (await tiles(page).filter({ hasText: title }).boundingBox()).x;
  await expect.poll(async () => (await left('#2')) < (await left('#10'))).toBe(true);

  await button(page, 'More').click();
  await button(page, 'View as a visitor').click();
  await expect(shown(page, 'As visitors see it')).toBeVisible();
  await expect(tiles(page)).toHaveCount(3);
  await expect(shown(page, '$40')).toHaveCount(0);
  await search(page).fill('attic');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});

test('asking prices are typed down the list, which is remembered', async ({ server, open }) => {
  const { owner, path, items } = await smallShelf(server);
  const page = await open(owner, `${path}?sort=added`);
  await button(page, 'Tiles or list').click();
  await button(page, 'List', 'radio').click();
  await field(page, 'Asking price for Reef King #1').click();
  await page.keyboard.type('4,50\nabc\n$1,200\n');
  await expect(shown(page, 'Enter an amount')).toBeVisible();
  const price = async ({ id }) => (await ok(server.nobody.get(`/items/${id}`))).askingPriceCents;
  await expect.poll(() => Promise.all(items.map(price))).toEqual([120_000, null, 450]);

  await page.reload();
  await expect(field(page, 'Asking price for Reef King #1')).toHaveValue('4.50');
});

test('all that match are selected, less one', async ({ server, open }) => {
  const { owner, path } = await smallShelf(server);
  const page = await open(owner, path);
  await search(page).fill('#holo');
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Select items').click();
  await button(page, 'Select all').click();
  await expect(shown(page, '2 selected')).toBeVisible();
  await button(page, 'Étagère #10', 'checkbox').click();
  await button(page, 'Delete').click();
  await expect(tiles(page)).toHaveText([/Étagère/]);
  await button(page, 'Undo').click();
  await expect(tiles(page)).toHaveCount(2);
});

test('a long list keeps its place and few tiles when covered, and a write rereads few pages', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection();
  await fillCollection(server.databaseUrl, collection, 1000, [await owner.addPhoto()]);
  const page = await open(owner, `collections/${collection.id}`);
  const list = page.getByTestId('items');
  const offset = () => list.evaluate((element) => element.scrollTop);
  await expect
    .poll(
      () =>
        list.evaluate((element) => {
          element.scrollTop = 60_000;
          return element.scrollTop;
        }),
      {
        intervals: [100],
        timeout: 90_000,
      },
    )
    .toBe(60_000);
  async function pressTileInView() {
    const middle = () =>
      tiles(page).evaluateAll((all) =>
        all.map((tile) => tile.getBoundingClientRect().top + 80).find((y) => y > 250 && y < 650),
      );
    await expect.poll(middle).toBeDefined();
    await page.mouse.click(100, await middle());
  }
  await expect(search(page)).toBeInViewport();

  await pressTileInView();
  await expect(page).toHaveURL(/\/items\//);
  await expect(shown(page, 'Only you see this').last()).toBeVisible();
  expect(await page.getByTestId('item-tile').count()).toBeLessThan(100);
  await page.goBack();
  await expect(search(page)).toBeVisible();
  expect(await offset()).toBe(60_000);

  const pagesRead = [];
  page.on(
    'request',
    (request) => /\/collections\/[^/]+\/items/.test(request.url()) && pagesRead.push(request.url()),
  );
  await button(page, 'Select items').click();
  await pressTileInView();
  const title = await page.getByRole('checkbox', { checked: true }).innerText();
  await button(page, 'Delete').click();
  await expect(shown(page, '999 items')).toBeVisible();
  await expect.poll(() => tiles(page).allInnerTexts()).not.toContain(title);
  expect(pagesRead.length).toBeLessThanOrEqual(3);
  expect(await offset()).toBe(60_000);

  const answer = Promise.withResolvers();
  await page.route(/\/items\?/, (route) => answer.promise.then(() => route.continue()));
  const asked = page.waitForRequest(/\/items\?/);
  await list.evaluate((element) => (element.scrollTop = 0));
  await asked;
  const veiledInView = () =>
    tiles(page).evaluateAll((all) => [
      ...new Set(
        all
          .filter((tile) => tile.getBoundingClientRect().top < innerHeight)
          .map((tile) => tile.matches('[inert] *')),
      ),
    ]);
  await expect.poll(veiledInView).toEqual([true]);
  answer.resolve();
  await expect.poll(veiledInView).toEqual([false]);
});
