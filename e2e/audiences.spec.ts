import { button, expect, ok, shown, test } from './support/fixtures.ts';

async function linkFollowed(server) {
  const [mara, kai] = [await server.signUp('mara'), await server.signUp('kai')];
  const collection = await mara.addCollection({ name: 'Vault', visibility: 'link' });
  await ok(kai.put(`/collections/${collection.id}/follow${new URL(collection.shareUrl).search}`));
  return { mara, kai, collection };
}

test('Block says what it cannot do, offers new links, and reaches the public pages of a signed-in browser', async ({
  server,
  open,
}) => {
  const { mara, kai, collection } = await linkFollowed(server);
  const blocked = await open(kai);
  await expect.poll(() => blocked.context().cookies()).toHaveLength(1);
  expect((await blocked.goto(`/u/${mara.id}`)).status()).toBe(200);

  const page = await open(mara, `users/${kai.id}`);
  await button(page, 'More').click();
  await button(page, 'Block').click();
  await expect(shown(page, /likes, votes and comments[^]*when signed out/)).toBeVisible();
  await button(page, 'Block').click();
  await expect(shown(page, /They have the link to “Vault”/)).toBeVisible();
  await button(page, 'Renew').click();
  await expect(shown(page, 'Blocked.')).toBeVisible();
  expect((await server.nobody.get(collection.shareUrl)).status).toBe(404);
  expect((await blocked.reload()).status()).toBe(404);
});

test('unfollowing a link-only collection can be undone', async ({ server, open }) => {
  const { kai, collection } = await linkFollowed(server);
  const page = await open(kai, `collections/${collection.id}`);
  await button(page, 'Following').click();
  await expect(shown(page, 'Not available')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Following')).toBeVisible();
});

test('the counts on Profile and Discover catch up without a reload', async ({ server, open }) => {
  const { mara, kai, collection } = await linkFollowed(server);
  await ok(mara.put(`/users/${kai.id}/follow`));
  const page = await open(kai, 'discover');
  await expect(button(page, 'Vault')).toBeVisible();
  await button(page, 'Profile', 'link').click();
  await expect(page.getByRole('button', { name: /^1 follower/ })).toBeVisible();

  await ok(mara.delete(`/users/${kai.id}/follow`));
  await mara.addItem(collection.id);
  await button(page, 'Discover', 'link').click();
  await expect(shown(page, '1 new')).toBeVisible();
  await button(page, 'Profile', 'link').click();
  await expect(page.getByRole('button', { name: /^0 followers/ })).toBeVisible();
});

test('the QR code opens whole on a small phone', async ({ server, open }) => {
  const { mara, collection } = await linkFollowed(server);
  const page = await open(mara, `collections/${collection.id}`, { viewport: { width: 320, height: 568 } });
  await button(page, 'Share').click();
  await button(page, 'Renew the link').scrollIntoViewIfNeeded();
  await button(page, 'QR code').click();
  await expect(page.getByRole('img', { name: 'QR code for Vault' })).toBeInViewport({ ratio: 1 });
});

test("viewing as a visitor carries on to the owner's profile", async ({ server, open }) => {
  const { mara } = await linkFollowed(server);
  const { id } = await mara.addCollection({ name: 'On show' });
  const page = await open(mara, `collections/${id}?as=visitor`);
  await button(page, `@${mara.handle}`).click();
  await expect(shown(page, 'As a visitor sees you')).toBeVisible();
  await expect(button(page, 'On show')).toBeVisible();
  await expect(button(page, 'Vault')).toHaveCount(0);
});

test('a move asks before it shows a hidden asking price', async ({ server, open }) => {
  const mara = await server.signUp('mara');
  await mara.addCollection({ name: 'Doubles', mode: 'for_sale' });
  const { id } = await mara.addItem((await mara.addCollection()).id, { askingPriceCents: 500 });
  const publicPrice = async () => (await ok(server.nobody.get(`/items/${id}`))).askingPriceCents;
  const page = await open(mara, `items/${id}`);
  await button(page, 'More').click();
  await button(page, 'Move').click();
  await page.getByRole('button', { name: /^Move to/ }).click();
  await button(page, 'Doubles', 'radio').click();
  await button(page, 'Move 1 item').click();
  await expect(shown(page, 'Show 1 asking price?')).toBeVisible();
  expect(await publicPrice()).toBeNull();
  await button(page, 'Move and show').click();
  await expect.poll(publicPrice).toBe(500);
});
