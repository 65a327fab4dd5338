import sharp from 'sharp';
import {
  button,
  drawArtwork,
  expect,
  expectAccessible,
  field,
  ok,
  pickFiles,
  shown,
  test,
} from './support/fixtures.ts';

const artworks = (count, from = 0) =>
  Promise.all(Array.from({ length: count }, (_, index) => drawArtwork(from + index)));
const itemsIn = async (owner, { id }) =>
  (await ok(owner.get(`/collections/${id}/items?limit=100&sort=added&order=asc`))).items;
const titlesIn = async (owner, collection) => (await itemsIn(owner, collection)).map((item) => item.title);

async function editPhoto(page, number, action) {
  await button(page, `Edit photo ${number}`).click();
  await button(page, action).click();
}

test('a first item, with two photos, goes into a new For Sale collection that others see', async ({
  server,
  open,
}) => {
  const [owner, visitor] = await Promise.all([server.signUp('mara'), server.signUp('tovi')]);
  const page = await open(owner);
  await button(page, 'Create').click();
  await button(page, 'Item').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Give the item a title.')).toBeVisible();

  await pickFiles(page, button(page, 'Library'), await artworks(2));
  await field(page, 'Title').fill('Star Courier #10');
  await button(page, 'New collection').click();
  await field(page, 'Name').fill('Doubles');
  await button(page, 'For Sale', 'radio').click();
  await button(page, 'Create collection').click();
  await field(page, 'Asking price').fill('$1,200');
  await button(page, 'More details').click();
  await field(page, 'Grader').fill('PSA');
  await field(page, 'Grade').pressSequentially('10');
  await field(page, 'Tags').fill('#Holo #slab');
  await field(page, 'Price paid').fill('4,50 €');
  await field(page, 'Date acquired').fill('12 March 2024');
  await button(page, 'Add a field of your own').click();
  await field(page, 'Field 1').fill('Artist');
  await field(page, 'Value 1').fill('Unsigned');
  await expectAccessible(page);
  await button(page, 'Save').click();

  const collections = async () => (await ok(visitor.get(`/users/${owner.id}/collections`))).items;
  await expect.poll(collections).toMatchObject([{ name: 'Doubles', mode: 'for_sale', itemCount: 1 }]);
  expect(await itemsIn(owner, (await collections())[0])).toMatchObject([
    {
      title: 'Star Courier #10',
      condition: 'mint',
      photoUrls: { length: 2 },
      tags: ['holo', 'slab'],
      askingPriceCents: 120_000,
      private: {
        pricePaidCents: 450,
        currency: 'EUR',
        acquiredOn: '2024-03-12',
        fields: { Artist: 'Unsigned' },
      },
    },
  ]);
  await page.goto('/app/profile');
  await expect(shown(page, /^1 item/)).toBeVisible();

  const seen = await open(visitor, `users/${owner.id}`);
  await shown(seen, 'Doubles').click();
  await expect(shown(seen, 'Star Courier #10')).toBeVisible();
});

test('losing the connection half-way through 30 photos, then reloading, ends with exactly 30 items', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection();
  const page = await open(owner, `add-many?collectionId=${collection.id}`, { serviceWorkers: 'block' });
  let uploads = 0;
  let writes = 0;
  await page.route('**/media', (route) => (++uploads > 15 ? route.abort() : route.continue()));
  // The fifth item is stored, but its reply is lost.
  await page.route('**/items', async (route) => {
    if (++writes < 5) return route.continue();
    if (writes === 5) await route.fetch();
    return route.abort();
  });
  await page.route('**/items/matches', (route) => route.abort());
  await pickFiles(page, button(page, 'Choose photos'), await artworks(30));
  await page.getByRole('radio', { name: 'Near mint' }).click();
  await field(page, 'Set').fill('Tides');
  await field(page, 'Title').focus();

  const titles = Array.from({ length: 30 }, (_, index) => `Tide Drifter #${index + 1}`);
  async function review(from, to, total) {
    for (const [index, title] of titles.slice(from, to).entries()) {
      await expect(shown(page, new RegExp(`^${index + 1} of ${total}$`))).toBeVisible();
      await expect(field(page, 'Title')).toBeFocused();
      await page.keyboard.insertText(title);
      await button(page, 'Add and next').click();
    }
  }
  await review(0, 20, 30);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect.poll(() => titlesIn(owner, collection)).toContain(titles[4]);

  await page.reload();
  await review(20, 30, 10);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect
    .poll(async () => (await titlesIn(owner, collection)).sort(), { timeout: 90_000 })
    .toEqual(titles.toSorted());
  await expect(button(page, 'Choose photos')).toBeVisible();
  await expect(shown(page, /unsent item/)).toHaveCount(0);
  const items = await itemsIn(owner, collection);
  expect(items).toHaveLength(30);
  for (const item of items)
    expect(item).toMatchObject({
      condition: 'near_mint',
      details: { set: 'Tides' },
      photoUrls: { length: 1 },
    });
});

test('a draft outlives a reload, waits offline, and can be fixed once refused', async ({ server, open }) => {
  const owner = await server.signUp();
  const doomed = await owner.addCollection({ name: 'Fair finds' });
  const binder = await owner.addCollection({ name: 'Binder' });
  const page = await open(owner, `item-editor?collectionId=${doomed.id}`);
  await expect(field(page, 'Title')).toBeVisible();
  const uploaded = page.waitForResponse('**/media');
  await field(page, 'Title').fill('Reef King #14');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'card.jpg', { type: 'image/jpeg' }));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
    },
    [...(await drawArtwork(1))],
  );
  await uploaded;
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Reef King #14');
  await page.context().setOffline(true);
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(page.getByRole('radio', { name: 'Good' })).toBeChecked();
  await expect(shown(page, '1 unsent item')).toBeVisible();

  // Meanwhile its collection is deleted, and its upload expires.
  await ok(owner.delete(`/collections/${doomed.id}`));
  await server.advance(8 * 24 * 3600);
  await page.context().setOffline(false);
  await expect(shown(page, '1 needs fixing')).toBeVisible();
  await button(page, '1 unsent item').click();
  await button(page, 'Reef King #14').click();
  await page.getByRole('button', { name: /^Collection:/ }).click();
  await button(page, 'Binder', 'radio').click();
  await button(page, 'Save').click();
  await expect.poll(() => titlesIn(owner, binder)).toEqual(['Reef King #14']);
});

test('photos are reordered, cropped and rotated, and a wider audience is asked about', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const vault = await owner.addCollection({ name: 'Vault', visibility: 'private' });
  const shelf = await owner.addCollection({ name: 'Shelf' });
  const item = await owner.addItem(vault.id, { photoUrls: [await owner.addPhoto(), await owner.addPhoto()] });
  const page = await open(owner, `item-editor?id=${item.id}`);
  await editPhoto(page, 2, 'Make it the first');
  await editPhoto(page, 2, 'Crop');
  for (let step = 0; step < 10; step++) await button(page, 'Corner, top left').press('ArrowRight');
  for (const edit of [
    () =>
      page.getByRole('dialog', { name: 'Drag the corners' }).getByRole('button', { name: 'Crop' }).click(),
    () => editPhoto(page, 2, 'Rotate'),
  ])
    await Promise.all([page.waitForResponse('**/media'), edit()]);
  await page.getByRole('button', { name: /^Collection:/ }).click();
  await button(page, 'Shelf', 'radio').click();
  await ok(owner.patch(`/items/${item.id}`, { quantity: 3 }));
  await button(page, 'Save').click();
  await button(page, 'Show them').click();
  await expect(shown(page, 'Changes saved.')).toBeVisible();

  const [saved] = await itemsIn(owner, shelf);
  expect(saved.quantity).toBe(3);
  expect(saved.placeholders[0]).toBe(item.placeholders[1]);
  const { width, height } = await sharp(await ok(owner.get(saved.photoUrls[1]))).metadata();
  expect(width).toBe(600);
  expect(Math.abs(height - 480)).toBeLessThanOrEqual(1);
});

test('fronts and backs pair up, and an owned piece is counted once or copied', async ({ server, open }) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection();
  await owner.addItem(collection.id, { title: 'Dune Coil', year: 1999, details: { set: 'Étagère' } });
  const page = await open(owner, `add-many?collectionId=${collection.id}`);
  await button(page, 'Front and back', 'radio').click();
  await pickFiles(page, button(page, 'Choose photos'), await artworks(4, 700));
  await expect(shown(page, /^1 of 2$/)).toBeVisible();
  await field(page, 'Set').fill('eta');
  await button(page, 'Étagère').click();
  await field(page, 'Title').fill('dune coil');
  await button(page, 'Identical: add one').dblclick();

  await expect(shown(page, /^2 of 2$/)).toBeVisible();
  await field(page, 'Title').fill('dune coil');
  await button(page, 'A different copy').click();
  await page.getByRole('radio', { name: 'Fair' }).click();
  await expectAccessible(page);
  await button(page, 'Add and next').click();
  await expect
    .poll(() => itemsIn(owner, collection))
    .toMatchObject([
      { quantity: 2 },
      { title: 'Dune Coil', year: 1999, condition: 'fair', photoUrls: { length: 2 } },
    ]);
});

test('a double tap adds one item, and finds no fault with the next', async ({ server, open }) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection();
  const page = await open(owner, `add-many?collectionId=${collection.id}`);
  await pickFiles(page, button(page, 'Choose photos'), await artworks(2));
  await field(page, 'Title').fill('Dune Coil');
  await page.getByRole('radio', { name: 'Good' }).click();
  const tapped = Date.now();
  await page.clock.setFixedTime(tapped);
  await button(page, 'Add and next').click();
  await expect(shown(page, /^2 of 2$/)).toBeVisible();
  await button(page, 'Add and next').click();
  await expect.poll(() => titlesIn(owner, collection)).toEqual(['Dune Coil']);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.clock.setFixedTime(tapped + 1000);
  await button(page, 'Add and next').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
});

test("a browser's camera takes a photo large enough to read a card", async ({ server, open }) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  const page = await open(owner, `add-many?collectionId=${id}`, { permissions: ['camera'] });
  await button(page, 'Open the camera').click();
  const uploaded = page.waitForResponse('**/media');
  await button(page, 'Take photo').click();
  const { url } = await (await uploaded).json();
  expect((await sharp(await ok(owner.get(url))).metadata()).width).toBeGreaterThanOrEqual(1280);
});
