import { button, expect, expectAccessible, ok, switchScheme, test } from './support/fixtures.ts';

const [CREAM, NIGHT] = ['rgb(254, 253, 240)', 'rgb(16, 26, 43)'];
const [NAVY_TEXT, PALE_TEXT] = ['rgb(25, 40, 63)', 'rgb(243, 239, 220)'];

test('the theme follows the system until Settings chooses one, which the splash and public pages then keep', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('mara');
  const page = await open(mara, 'settings');
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', NAVY_TEXT);
  await switchScheme(page, 'dark');
  await expect(title).toHaveCSS('color', PALE_TEXT);
  await button(page, 'Light', 'radio').click();
  await expect(title).toHaveCSS('color', NAVY_TEXT);
  await expect(page.locator('html')).toHaveCSS('background-color', CREAM);

  await switchScheme(page, 'light');
  await button(page, 'Dark', 'radio').click();
  await page.reload();
  await expect(title).toHaveCSS('color', PALE_TEXT);
  await page.route(/_expo/, (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', NIGHT);
  await page.goto(`/u/${mara.id}`);
  await expect(page.locator('body')).toHaveCSS('background-color', NIGHT);
});

test('a favourite piece leads its owner’s profile', async ({ server, open }) => {
  const mara = await server.signUp('mara');
  const item = await mara.addItem((await mara.addCollection()).id, { title: 'Reef King' });
  const page = await open(mara, `items/${item.id}`);
  await button(page, 'More').click();
  await button(page, 'Add to favourites').click();
  await expect.poll(async () => (await ok(mara.get(`/users/${mara.id}/favourites`))).items).toHaveLength(1);
  const visitor = await open(await server.signUp('kai'), `users/${mara.id}`);
  await expect(visitor.getByRole('group', { name: 'Favourite pieces' })).toContainText('Reef King');
  await expectAccessible(visitor);
});

test('covers fill their squares, with one photo or four, in the app and on the public page', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const photoUrls = [await owner.addPhoto()];
  const shelves = { Pair: [2, 1], Handful: [5, 4] };
  let ownerId;
  for (const [name, [size]] of Object.entries(shelves)) {
    const collection = await owner.addCollection({ name });
    ownerId = collection.ownerId;
    for (let added = 0; added < size; added++) await owner.addItem(collection.id, { photoUrls });
  }
  const page = await open(owner, 'profile');
  async function expectFilled(role) {
    for (const [name, [, photos]] of Object.entries(shelves)) {
      const pictures = page.getByRole(role, { name }).locator('img');
      await expect(pictures).toHaveCount(photos);
      await expect(pictures.last()).toHaveCSS('object-fit', 'cover');
    }
  }
  await expectFilled('button');
  await page.goto(`${server.url}/u/${ownerId}`);
  await expectFilled('link');
});
