import { becomeSeller } from '../server/src/local/market_client.ts';
import { button, expect, field, ok, shown, test } from './support/fixtures.ts';

test('renewing a link shuts out its holders, and the sheet then shares the new one', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection({ name: 'Vault', visibility: 'link' });
  await owner.addItem(collection.id);
  const visitor = await open(
    await server.signUp(),
    `collections/${collection.id}${new URL(collection.shareUrl).search}`,
  );
  await button(visitor, 'Share').click();
  await expect(button(visitor, 'Copy link')).toBeVisible();
  await expect(button(visitor, 'Renew the link')).toHaveCount(0);

  const page = await open(owner, `collections/${collection.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Share').click();
  await button(page, 'Renew the link').click();
  await button(page, 'Renew').click();
  await expect(shown(page, 'The old link has ended.')).toBeVisible();
  await button(page, 'Copy link').click();
  await expect(shown(page, 'Link copied.')).toBeVisible();
  const renewed = await page.evaluate(() => navigator.clipboard.readText());
  expect((await server.nobody.get(renewed)).status).toBe(200);
  expect((await server.nobody.get(collection.shareUrl)).status).toBe(404);

  await visitor.reload();
  await expect(shown(visitor, 'Not available')).toBeVisible();
  await expect(shown(visitor, 'Vault')).toHaveCount(0);
});

test('"View as a visitor" hides private tags on Posts, drafts on Listings and the private panel', async ({
  server,
  open,
}) => {
  const owner = await becomeSeller(await server.signUp());
  const vault = await owner.addCollection({ name: 'Vault', visibility: 'private' });
  const grail = await owner.addItem(vault.id, { title: 'Hidden Grail' });
  await ok(owner.post('/posts', { caption: 'Mail day', taggedItemIds: [grail.id] }));
  const shop = await owner.addCollection({ name: 'Doubles', mode: 'for_sale' });
  for (const [title, draft] of [
    ['Reef King', false],
    ['Unready Coil', true],
  ]) {
    const { id: itemId } = await owner.addItem(shop.id, { title, private: { location: 'Case 2' } });
    await ok(owner.post('/listings', { itemId, type: 'buy_now', priceCents: 500, shippingCents: 0, draft }));
  }

  const page = await open(owner, 'profile');
  await button(page, 'Posts', 'tab').click();
  await expect(shown(page, 'Hidden Grail')).toBeVisible();
  await button(page, 'Listings', 'tab').click();
  await expect(shown(page, 'Unready Coil')).toBeVisible();

  await button(page, 'View as a visitor').click();
  await expect(shown(page, 'As a visitor sees you')).toBeVisible();
  await button(page, 'Posts', 'tab').click();
  await expect(shown(page, 'Mail day')).toBeVisible();
  await expect(shown(page, /Hidden Grail|Vault/)).toHaveCount(0);
  await button(page, 'Listings', 'tab').click();
  await expect(shown(page, 'Reef King')).toBeVisible();
  await expect(shown(page, 'Unready Coil')).toHaveCount(0);

  await button(page, 'Collections', 'tab').click();
  await button(page, 'Doubles').click();
  await button(page, 'Reef King').click();
  await expect(button(page, 'Ask about this')).toBeDisabled();
  await expect(shown(page, 'Case 2')).toHaveCount(0);
});

test('a person, a link-only collection and its item can each be reported, and offer Block', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection({ visibility: 'link' });
  const item = await owner.addItem(collection.id);
  const { search } = new URL(collection.shareUrl);
  const page = await open(await server.signUp());
  for (const path of [
    `users/${owner.id}`,
    `collections/${collection.id}${search}`,
    `items/${item.id}${search}`,
  ]) {
    await page.goto(`/app/${path}`);
    await button(page, 'More').click();
    await expect(button(page, 'Block')).toBeVisible();
    await button(page, 'Report').click();
    await field(page, 'What is wrong?').fill('These are my photos.');
    await button(page, 'Send report').click();
    await expect(shown(page, 'Reported.')).toBeVisible();
  }
});
