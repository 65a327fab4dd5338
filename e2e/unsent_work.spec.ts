import sharp from 'sharp';
import { button, drawArtwork, expect, field, ok, pickFiles, shown, test } from './support/fixtures.ts';

async function itemScreen({ server, open }) {
  const owner = await server.signUp();
  const collection = await owner.addCollection({ mode: 'for_sale' });
  const upright = await sharp(await drawArtwork(1))
    .resize(300, 420)
    .toBuffer();
  const item = await owner.addItem(collection.id, {
    title: 'Reef King',
    photoUrls: [await owner.addPhoto(upright)],
  });
  const page = await open(owner, `items/${item.id}`);
  const gateway = { down: false };
  await page.route(`**/items/${item.id}`, (route) =>
    gateway.down && route.request().method() === 'PATCH' ? route.fulfill({ status: 502 }) : route.fallback(),
  );
  return { owner, item, page, gateway, stored: () => ok(owner.get(`/items/${item.id}`)) };
}

async function retitle(page, from, to) {
  await button(page, 'Edit').click();
  await expect(field(page, 'Title')).toHaveValue(from);
  await field(page, 'Title').fill(to);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: to, exact: true })).toBeVisible();
}

async function fillNewItem(page, title) {
  await pickFiles(page, button(page, 'Library'), [await drawArtwork(1)]);
  await field(page, 'Title').fill(title);
  await page.getByRole('radio', { name: /^Good/ }).click();
}

test('the edits of one item arrive in order, and show while they wait', async ({ server, open }) => {
  const { page, gateway, stored } = await itemScreen({ server, open });
  gateway.down = true;
  await retitle(page, 'Reef King', 'first');
  await expect(page).toHaveURL(/\/items\//);
  await page.reload();
  await retitle(page, 'first', 'second');
  await expect(shown(page, '2 unsent changes')).toBeVisible();
  gateway.down = false;
  await retitle(page, 'second', 'Reef King');
  await expect(shown(page, 'Changes saved.')).toBeVisible();
  await expect(shown(page, /unsent change/)).toHaveCount(0);
  expect((await stored()).title).toBe('Reef King');
});

test('a queued edit that is refused later says so, and keeps what was typed', async ({ server, open }) => {
  const { owner, item, page, gateway } = await itemScreen({ server, open });
  await ok(owner.post('/payouts/link', { country: 'US' }));
  await ok(owner.post('/local/payouts/complete'));
  gateway.down = true;
  await retitle(page, 'Reef King', 'Reef Queen');
  await ok(owner.post('/listings', { itemId: item.id, type: 'buy_now', priceCents: 500, shippingCents: 0 }));
  await page.context().setOffline(true);
  gateway.down = false;
  await page.context().setOffline(false);
  await expect(shown(page, /Your changes to “Reef King” were not saved/)).toBeVisible();
  await button(page, 'Fix').click();
  await expect(field(page, 'Title')).toHaveValue('Reef Queen');
});

test('Save waits for a photo that is being turned', async ({ server, open }) => {
  const { item, page, stored } = await itemScreen({ server, open });
  const sizeOf = async ({ photoUrls }) =>
    sharp(await (await fetch(new URL(photoUrls[0], server.url))).arrayBuffer()).metadata();
  const { width, height } = await sizeOf(item);
  expect(width).not.toBe(height);
  await button(page, 'Edit').click();
  const download = Promise.withResolvers();
  await page.route('**/media/*/large*', (route) => download.promise.then(() => route.fallback()));
  await button(page, 'Edit photo 1').click();
  await button(page, 'Rotate').click();
  await button(page, 'Save').click();
  download.resolve(null);
  await expect(shown(page, 'Changes saved.')).toBeVisible();
  expect(await sizeOf(await stored())).toMatchObject({ width: height, height: width });
});

test('a device that has only shown Home adds an item offline, which is sent although it was opened again', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection({ name: 'Fair finds' });
  const page = await open(owner, '', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.persistence = 'asked'));
  });
  await page.context().setOffline(true);
  await button(page, 'Create').click();
  await button(page, 'Item').click();
  await fillNewItem(page, 'Star Moth');
  await expect(shown(page, 'Fair finds')).toBeVisible();
  await button(page, 'Save and add another').click();
  await expect(page.locator('body')).toHaveAttribute('data-persistence', 'asked');

  for (const retyped of [false, true]) {
    await button(page, '1 unsent item').click();
    await button(page, 'Star Moth').click();
    await expect(field(page, 'Title')).toHaveValue('Star Moth');
    if (retyped) await field(page, 'Title').fill('A second thought');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Close').click();
    if (retyped) await button(page, 'Discard').click();
    await expect(field(page, 'Title')).toHaveValue('');
  }
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ok(owner.get(`/collections/${id}/items`))).items)
    .toMatchObject([{ title: 'Star Moth' }]);
});
