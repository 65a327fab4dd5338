import { button, expect, expectAccessible, field, shown, test } from './support/fixtures.ts';

test('each screen names the tab, and a bad link says so', async ({ server, open }) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection({ name: 'Holo binder' });
  const page = await open(owner, `collections/${id}`);
  await expect(page).toHaveTitle('Holo binder · Vitrine');
  await button(page, 'Back').click();
  await expect(page).toHaveTitle('Home · Vitrine');
  await expect(page.getByText(/^Sample data/)).toHaveCount(0);

  await page.goto(`/app/collections/${id.slice(0, 20)}`);
  await expect(shown(page, 'This link is not complete')).toBeVisible();
  await page.goto('/app/no/such.screen');
  await expect(page).toHaveTitle('Not found · Vitrine');
  await expectAccessible(page);
  await button(page, 'Go to Home').click();
  await expect(shown(page, 'Your feed is empty')).toBeVisible();
});

test('tabs, segments and sheets work by keyboard', async ({ server, open }) => {
  const page = await open(await server.signUp());
  await button(page, 'Profile', 'link').press('Enter');
  await expect(page).toHaveURL(/\/app\/profile$/);
  const posts = button(page, 'Posts', 'tab');
  await posts.press('Space');
  await expect(posts).toHaveAttribute('aria-selected', 'true');

  const create = button(page, 'Create');
  await create.press('Enter');
  await expect(button(page, 'Go Live')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(create).toBeFocused();
  await expect(create).toHaveCSS('outline-style', 'solid');
});

test('a grid gains columns in a wide window, and no tab is cut short in a narrow one', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  const photoUrls = [await owner.addPhoto()];
  for (let count = 0; count < 6; count++) await owner.addItem(id, { photoUrls });
  const page = await open(owner, `collections/${id}`, { viewport: { width: 1280, height: 800 } });
  const columns = () =>
    page
      .getByTestId('item-tile')
      .evaluateAll((tiles) => new Set(tiles.map((tile) => Math.round(tile.getBoundingClientRect().x))).size);
  await expect.poll(columns).toBe(6);

  await page.setViewportSize({ width: 320, height: 600 });
  await expect.poll(columns).toBe(3);
  const label = button(page, 'Marketplace', 'link').getByText('Marketplace');
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('a screen whose code did not arrive offers Retry, and leaves the rest working', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp());
  await page.route('**/marketplace_screen-*.js', (route) => route.abort());
  await button(page, 'Marketplace', 'link').click();
  await expect(shown(page, 'This screen did not open')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page).toHaveTitle('Marketplace · Vitrine');
});

test('a server with sample data says so from the first screen on', async ({ server, open }) => {
  const page = await open(null);
  const info = await (await fetch(`${server.url}/server`)).json();
  await page.route('**/server', (route) => route.fulfill({ json: { ...info, sampleData: true } }));
  await page.reload();
  await expect(shown(page, /^Sample data/)).toBeVisible();
});

/** As the browser's own button does. `page.goBack` would wait for a page that never comes. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('Back closes a sheet, a photo or a dialog first, and then leaves the screen', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection({ name: 'Holo binder' });
  await owner.addItem(id, { title: 'Reef King' });
  const page = await open(owner);
  async function expectBackToClose(opener, address) {
    await opener.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await pressBack(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(address);
  }
  await button(page, 'Profile', 'link').click();
  await expectBackToClose(button(page, 'Create'), /\/profile$/);
  await shown(page, 'Holo binder').click();
  await page.getByTestId('item-tile').click();
  await expectBackToClose(page.getByRole('button', { name: /^Zoom in/ }), /\/items\//);
  await pressBack(page);
  await expect(page).toHaveURL(/\/collections\//);

  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Typed, not saved');
  await pressBack(page);
  await expect(button(page, 'Keep editing')).toBeVisible();
  await expect(page).toHaveURL(/collection-editor/);
  await expectBackToClose(shown(page, 'Discard your changes?'), /collection-editor/);
  await expect(field(page, 'Name')).toHaveValue('Typed, not saved');
});

test('a note never covers the header or a banner', async ({ server, open }) => {
  const owner = await server.signUp();
  const item = await owner.addItem((await owner.addCollection()).id);
  const page = await open(owner, `items/${item.id}`, { permissions: ['clipboard-write'] });
  await button(page, 'Share').click();
  await expect(button(page, 'Copy link')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Showing what is saved here')).toBeVisible();
  const { y: headerEdge } = await page.locator('[role=main]:visible').boundingBox();
  // Follows the note frame by frame, from when it can be seen until it goes.
  const highest = page.evaluate(async () => {
    let top = Infinity;
    for (let seen = false; ; await new Promise(requestAnimationFrame)) {
      const note = document.querySelector('[role=alert]');
      if (seen && !note) return top;
      seen = Boolean(note);
      for (let y = 0; y < 200; y += 2)
        if (note?.contains(document.elementFromPoint(innerWidth / 2, y))) top = Math.min(top, y);
    }
  });
  await button(page, 'Copy link').click();
  expect(await highest).toBeGreaterThanOrEqual(headerEdge - 1);
  expect(await highest).toBeLessThan(headerEdge + 20);
});

test('a failure shows over an open sheet', async ({ server, open }) => {
  const owner = await server.signUp();
  const page = await open(owner, `collections/${(await owner.addCollection()).id}`);
  await page.addInitScript(() => {
    navigator.share = () => Promise.reject(new Error('Sharing is turned off.'));
  });
  await page.reload();
  await button(page, 'Share').click();
  await button(page, 'Share with…').click();
  // A trial click fails on whatever is covered.
  await page.getByRole('alert').click({ trial: true });
  await expect(page.getByRole('dialog', { name: 'Share' })).toBeVisible();
});

test('a sheet asks before it drops what was typed', async ({ server, open }) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  await owner.addItem(id);
  const page = await open(owner, `collections/${id}`);
  await button(page, 'Select items').click();
  await page.getByTestId('item-tile').click();
  await button(page, 'Tag').click();
  await field(page, 'Add tags').fill('holo, first print');
  await page.mouse.click(195, 200);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Add tags')).toHaveValue('holo, first print');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Move').click();
  await button(page, 'New collection').click();
  await field(page, 'Name').fill('Doubles');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Create collection').click();
  await expect(page.getByRole('button', { name: 'Move to: Doubles' })).toBeVisible();
});
