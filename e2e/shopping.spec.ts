import { becomeSeller, stockShop } from '../server/src/local/market_client.ts';
import { button, expect, expectAccessible, ok, shown, test } from './support/fixtures.ts';

test('search and filters lead to a listing, which tells of its seller and their other pieces', async ({
  server,
  open,
}) => {
  const seller = await becomeSeller(await server.signUp());
  const set = `Reefs ${seller.handle}`;
  const card = (title, number) => ({ title, priceCents: 400, details: { set, number } });
  await stockShop(seller, [card('Glass Owl', '11'), card('Star Moth', '5')]);
  const settings = await open(seller, 'settings/postage');
  for (const label of ['I ship from', 'I ship only to']) {
    await button(settings, `${label}: Choose a country`).click();
    await button(settings, 'Canada', 'radio').click();
  }
  await button(settings, 'Save').click();
  await expect(shown(settings, 'Postage saved.')).toBeVisible();

  const buyer = await server.signUp();
  await ok(buyer.post('/wants', { ...card('Star Moth', '5'), category: 'trading_cards' }));
  const page = await open(buyer, 'marketplace');
  const tiles = page.getByTestId('listing-tile').filter({ visible: true });
  await button(page, 'Set').click();
  await page.getByRole('searchbox', { name: 'Find a set' }).fill(seller.handle);
  await button(page, set, 'radio').click();
  await expect(tiles).toHaveCount(2);
  await page.getByRole('searchbox', { name: 'Search listings' }).fill('owl');
  await expect(tiles).toHaveText([/Glass Owl/]);
  await button(page, 'On my wants', 'checkbox').click();
  await expect(shown(page, 'No listing matches')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(tiles).toHaveText([/Star Moth/]);
  await expectAccessible(page);

  await tiles.click();
  await expect(shown(page, /No deals yet · joined .* · ships from CA/)).toBeVisible();
  await expect(shown(page, 'More from this seller')).toBeVisible();
  await expect(tiles).toHaveText([/Glass Owl/]);
});
