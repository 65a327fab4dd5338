import { fillCollection } from '../bench/support/large_collection.ts';
import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

const DESK = {
  viewport: { width: 1440, height: 900 },
  isMobile: false,
  hasTouch: false,
  permissions: ['clipboard-read', 'clipboard-write'],
};

async function desk({ server, open }, size, view = 'list') {
  const owner = await server.signUp();
  const collection = await owner.addCollection({ name: 'Doubles', mode: 'for_sale' });
  await fillCollection(server.databaseUrl, collection, size, [await owner.addPhoto()]);
  const order = 'sort=added&order=asc';
  const page = await open(owner, `collections/${collection.id}?view=${view}&${order}`, DESK);
  const stored = async () =>
    (await ok(owner.get(`/collections/${collection.id}/items?limit=100&${order}`))).items;
  return {
    owner,
    page,
    stored,
    prices: async () => (await stored()).map((item) => item.askingPriceCents),
    cell: (row, column) =>
      page
        .locator(`[aria-rowindex="${row + 2}"]`)
        .getByRole('gridcell')
        .nth(column),
    async keys(...pressed) {
      for (const key of pressed) await page.keyboard.press(key);
    },
    async paste(text) {
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
      await page.keyboard.press('Control+v');
    },
  };
}

const ASKING = 5;

test('20 rows are priced without touching the mouse', async ({ server, open }) => {
  const { page, prices, keys, cell } = await desk({ server, open }, 20);
  const grid = page.getByRole('grid');
  await expect(grid).toBeVisible();
  while (!(await grid.evaluate((element) => element === document.activeElement))) await keys('Tab');
  await keys(...Array(ASKING).fill('ArrowRight'));
  const wanted = Array.from({ length: 20 }, (_, row) => (row + 1) * 100 + 50);
  for (const cents of wanted) await page.keyboard.type(`${cents / 100}\n`);
  await expect.poll(prices).toEqual(wanted);
  await expect(cell(19, ASKING)).toHaveText('$20.50');
  await keys('Control+z', 'Control+z');
  await expect(cell(18, ASKING)).toHaveText('');
  expect(await prices()).toEqual([...wanted.slice(0, 18), null, null]);
  await expectAccessible(page);
});

test('a column is pasted past the loaded rows, filled down and copied, each with Undo', async ({
  server,
  open,
}) => {
  const { page, prices, keys, cell, paste } = await desk({ server, open }, 90);
  const column = Array.from({ length: 90 }, (_, row) => (row + 1) * 100);
  await cell(0, ASKING).click();
  await paste('1\r\n€2\r\n');
  await expect(shown(page, /Not saved. Asking of .*That is in EUR/)).toBeVisible();
  expect(await prices()).toEqual(column.map(() => null));
  await paste(column.map((cents) => `$${cents / 100}.00\r\n`).join(''));
  await expect.poll(prices).toEqual(column);

  await keys('Control+ArrowUp', 'ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowDown', 'Control+d');
  await expect.poll(prices).toEqual(column.with(2, 200).with(3, 200));
  await keys('Control+c');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('$2.00\n$2.00\n$2.00\n');
  await button(page, 'Undo').click();
  await expect(cell(3, ASKING)).toHaveText('$4.00');
  await button(page, 'Undo').click();
  await expect.poll(prices).toEqual(column.map(() => null));
});

test('a mistake is pointed out in its cell, and what could not be sent stays to be retried', async ({
  server,
  open,
}) => {
  const { page, prices, keys, cell } = await desk({ server, open }, 2);
  await cell(0, ASKING).click();
  await page.keyboard.type('7.999\n');
  await expect(cell(0, ASKING).getByRole('alert')).toHaveText(/Is that 7999 or 7.99/);
  await page.route('**/items/bulk/edits', (route) => route.abort(), { times: 1 });
  await keys('Backspace', 'Enter');
  await expect(shown(page, '1 row is not saved.')).toBeVisible();
  await expect(cell(0, ASKING)).toHaveText('7.99');
  await button(page, 'Retry').click();
  await expect.poll(prices).toEqual([799, null]);
});

test('columns are chosen and sorted, and the item beside the table follows the cursor', async ({
  server,
  open,
}) => {
  const { page, stored, keys, cell } = await desk({ server, open }, 5);
  const titles = (await stored()).map((item) => item.title).sort();
  await button(page, 'Columns').click();
  await button(page, 'Variant', 'checkbox').click();
  await button(page, 'Done').click();
  await button(page, 'Sort by Title').click();
  await expect(cell(0, 0)).toHaveText(titles[0]);
  await cell(0, 3).click();
  await keys('Space');
  await expect(page.getByRole('complementary', { name: titles[0] })).toBeVisible();
  await keys('ArrowDown');
  await page.keyboard.type('Reverse holo');
  await keys('Tab');
  await expect(page.getByRole('complementary', { name: titles[1] })).toContainText('Reverse holo');
});

test('a rail takes the place of the tabs, and an item opens and is deleted beside its collection', async ({
  server,
  open,
}) => {
  const { page } = await desk({ server, open }, 3, 'grid');
  const [tiles, panel] = [page.getByTestId('item-tile'), page.getByRole('complementary')];
  await tiles.first().click();
  await button(panel, 'More').click();
  await button(page, 'Delete').click();
  await expect(panel).toHaveCount(0);
  await expect(tiles).toHaveCount(2);
  for (const place of ['Inbox', 'Discover']) {
    await button(page, place, 'link').click();
    await expect(page).toHaveURL(new RegExp(place, 'i'));
    await expect(button(page, place, 'link')).toHaveAttribute('aria-current', 'page');
  }
  await page.setViewportSize({ width: 1023, height: 900 });
  await expect(page.getByRole('navigation').getByRole('link')).toHaveCount(4);
});

test('prices are set by a rule, after a preview, and undone', async ({ server, open }) => {
  const { page, prices, stored } = await desk({ server, open }, 12);
  const expected = (await stored()).map(({ private: { valueCents } }) =>
    valueCents ? Math.max(4000, Math.round(valueCents / 200) * 100) : null,
  );
  const count = expected.filter(Boolean).length;
  await button(page, 'Price…').click();
  await button(page, 'From value', 'radio').click();
  await field(page, '% of value').fill('50');
  await field(page, 'Never below').fill('40');
  await button(page, '1.00', 'radio').click();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('Left out, with no value noted');
  await expectAccessible(page);
  await button(page, `Set ${count} prices`).click();
  await expect(shown(page, `Priced ${count} items`)).toBeVisible();
  expect(await prices()).toEqual(expected);
  await button(page.getByRole('alert'), 'Undo').click();
  await expect.poll(prices).toEqual(expected.map(() => null));
});
