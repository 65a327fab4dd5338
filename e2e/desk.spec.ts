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

const leaveAndReturn = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

const ASKING = 6;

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
  await expect(shown(page, 'Reading the rows')).toHaveCount(0);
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

test('any row of a long table is a few requests away, and none comes back stale', async ({
  server,
  open,
}) => {
  const { owner, page, keys, cell } = await desk({ server, open }, 1200);
  const reads = [];
  page.on('request', (request) => /\/items(\/order)?\?/.test(request.url()) && reads.push(request.url()));
  const expectFewReads = () => expect(reads.splice(0).length).toBeLessThanOrEqual(8);
  await cell(0, ASKING).click();
  await keys('Control+ArrowDown');
  await expect(cell(1199, ASKING)).toHaveAttribute('aria-selected', 'true');
  await page.keyboard.type('9\n');
  await expect(cell(1199, ASKING)).toHaveText('$9.00');
  expectFewReads();

  await keys('Control+ArrowUp', '2', 'Enter', 'ArrowUp', 'Control+Shift+ArrowDown', 'Control+d');
  await expect(shown(page, 'on 1,199 items')).toBeVisible();
  await expect(cell(1199, ASKING)).toHaveText('$2.00');
  await keys('Control+ArrowUp', 'Control+z');
  await expect(shown(page, /^Undone/)).toBeVisible();
  expectFewReads();

  const answer = Promise.withResolvers();
  await page.route(/\/me\/items\?/, (route) => answer.promise.then(() => route.continue()));
  await keys('Control+ArrowDown');
  await expect(cell(1198, ASKING)).toHaveText('');
  await page.keyboard.type('3\n');
  answer.resolve();
  await expect(cell(1199, ASKING)).toHaveText('$3.00');

  const [last, before] = (await ok(owner.get('/me/items?sort=added&order=desc&limit=2'))).items;
  await ok(owner.delete(`/items/${last.id}`));
  await ok(owner.patch(`/items/${before.id}`, { title: 'Renamed elsewhere' }));
  // A list counts as fresh for its first seconds.
  await expect(async () => {
    reads.length = 0;
    await leaveAndReturn(page);
    await expect(cell(1198, 0)).toHaveText('Renamed elsewhere', { timeout: 3000 });
  }).toPass({ timeout: 40_000 });
  await expect(cell(1199, 0)).toHaveCount(0);
  expectFewReads();
});

test('rows that were never on screen are copied, and filled in a column that depends on the item', async ({
  server,
  open,
}) => {
  const { owner, page, keys, cell } = await desk({ server, open }, 400);
  await cell(0, 1).click();
  await page.keyboard.type('Tides\n');
  await keys('ArrowUp', 'Control+Shift+ArrowDown');
  await button(page, 'Fill down 400 rows').click();
  await expect(shown(page, 'on 399 items')).toBeVisible();
  expect(await ok(owner.get('/me/items/count?set=Tides'))).toMatchObject({ items: 400 });
  await page.getByRole('grid').press('Control+c');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Tides\n'.repeat(400));
});

test('rows that could not be read say so, and come with Retry', async ({ server, open }) => {
  const { page, keys, cell } = await desk({ server, open }, 400);
  await cell(0, 0).click();
  await page.route(/\/me\/items\?/, (route) => route.abort());
  await keys('Control+ArrowDown');
  await expect(shown(page, 'The rows could not be read.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(cell(399, 0)).toHaveText(/#\d+/);
});

test('with no signal, a long table is read from the device, and keeps its place once back online', async ({
  server,
  open,
}) => {
  const { page, keys, cell } = await desk({ server, open }, 400);
  await (await page.waitForResponse(/\/me\/items\/copy/)).finished();
  await cell(0, ASKING).click();
  await page.context().setOffline(true);
  await keys('Control+ArrowDown');
  await expect(cell(399, 0)).toHaveText(/#\d+/);
  const title = await cell(399, 0).innerText();
  await page.context().setOffline(false);
  await expect(button(page, 'Price…')).toBeEnabled();
  await page.keyboard.type('6\n');
  await expect(shown(page, `Changed Asking price on “${title}”`)).toBeVisible();
  await expect(cell(399, ASKING)).toHaveText('$6.00');
});

test('a drag or a click with Shift selects a range', async ({ server, open }) => {
  const { page, cell } = await desk({ server, open }, 5);
  const selected = page.getByRole('gridcell', { selected: true });
  await cell(0, 1).dragTo(cell(2, 2));
  await cell(4, 4).hover();
  await expect(selected).toHaveCount(6);
  await cell(3, 3).click({ modifiers: ['Shift'] });
  await expect(selected).toHaveCount(12);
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
  await button(page, 'Year', 'checkbox').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('columnheader')).toContainText(['Title', 'Set', 'No.', 'Variant', 'Year']);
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
  await expect(shown(page, `Priced ${count} items at 50% of value`)).toBeVisible();
  expect(await prices()).toEqual(expected);
  await button(page.getByRole('alert'), 'Undo').click();
  await expect.poll(prices).toEqual(expected.map(() => null));
});
