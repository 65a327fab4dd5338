import { button, expect, expectAccessible, shown, test } from './support/fixtures.ts';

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
  await expect.poll(columns).toBe(5);

  await page.setViewportSize({ width: 320, height: 600 });
  await expect.poll(columns).toBe(2);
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
