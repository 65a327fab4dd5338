import { formatDate } from '@vitrine/domain/core/dates';
import { becomeSeller, buy, listNewItem } from '../server/src/local/market_client.ts';
import { button, expect, field, ok, shown, test } from './support/fixtures.ts';
import { fillAddress, receiveInto, ship } from './support/market.ts';

const DAY = 24 * 3600;

async function stall(server, terms = {}, facts = {}) {
  const [seller, ann] = await Promise.all([server.signUp('mara').then(becomeSeller), server.signUp('ann')]);
  return { seller, ann, listing: await listNewItem(seller, terms, facts) };
}

test('a steep bid asks first, and what is no amount here is refused', async ({ server, open }) => {
  const { ann, listing } = await stall(server, { startBidCents: 2000 });
  const page = await open(ann, `listings/${listing.id}`);
  await button(page, 'Bid').click();
  const submit = page.getByRole('dialog').getByRole('button', { name: /^Bid/ });
  for (const typed of ['abc30', '€25', '20.500']) {
    await field(page, 'Your bid').fill(typed);
    await submit.click();
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  }
  await field(page, 'Your bid').fill('20500');
  await submit.click();
  await button(page, 'Change it').click();
  expect((await ok(ann.get(`/listings/${listing.id}`))).bidCount).toBe(0);
  await submit.click();
  await button(page, 'Yes, bid $20,500.00').click();
  await expect(shown(page, 'You are the top bidder')).toBeVisible();
});

test('with the processor cut off just after the charge, nobody is asked to pay again', async ({
  server,
  open,
}) => {
  const { ann, listing } = await stall(server);
  const cutOff = (cutOff) => ok(server.nobody.post('/local/payments/outage', { cutOff }));
  const page = await open(ann, `checkout/${listing.id}`);
  await fillAddress(page);
  await button(page, 'Pay $47.00').waitFor();
  await cutOff(true);
  try {
    await button(page, 'Pay $47.00').click();
    await expect(shown(page, 'We are confirming your payment')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'We are confirming your payment')).toBeVisible();
    await expect(page.getByRole('button', { name: /pay/i })).toHaveCount(0);
  } finally {
    await cutOff(false);
  }
  await expect(shown(page, /^Paid$/)).toBeVisible();
});

test('an evening purchase in Los Angeles keeps its day, and its tracking can be corrected', async ({
  server,
  open,
}) => {
  const now = Date.parse((await server.advance(0)).now) / 1000;
  const moment = (await server.advance(Math.ceil(DAY - (now % DAY)) + 3 * 3600)).now;
  const timezoneId = 'America/Los_Angeles';
  const day = new Date(moment).toLocaleDateString('en-CA', { timeZone: timezoneId });
  const { seller, ann, listing } = await stall(server);
  const shelf = await ann.addCollection({ name: 'Keepers' });
  const order = await buy(ann, listing.id);
  const page = await open(ann, `orders/${order.id}`, { timezoneId });
  await expect(shown(page, `Order ${order.number} · ${formatDate(day)}`)).toBeVisible();

  const sellerPage = await open(seller, `items/${listing.itemId}`, { timezoneId });
  await expect(shown(sellerPage, `${formatDate(day)} · Marketplace`)).toBeVisible();
  await button(sellerPage, 'Order').click();
  await ship(sellerPage);
  await button(sellerPage, 'Correct the tracking').click();
  await field(sellerPage, 'Tracking number').fill('9400 2000');
  await button(sellerPage, 'Save tracking').click();
  await expect(shown(page, '9400 2000')).toBeVisible();
  await receiveInto(page, 'Keepers');
  expect((await ok(ann.get(`/collections/${shelf.id}/items`))).items[0].private.acquiredOn).toBe(day);
});

test('a blocked buyer writes a note, and cancels once the order is overdue', async ({ server, open }) => {
  const { seller, ann, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  await ok(seller.put(`/users/${ann.id}/block`));
  await server.advance(7 * DAY + 60);
  const [page, sellerPage] = [
    await open(ann, `orders/${order.id}`),
    await open(seller, `orders/${order.id}`),
  ];
  await field(page, 'A note on this order').fill('Any news?');
  await button(page, 'Send note').click();
  await expect(shown(sellerPage, 'Any news?')).toBeVisible();
  await button(page, 'Cancel for a refund').click();
  await button(page, 'Get my refund').click();
  await expect(shown(page, 'The money goes back to your card.')).toBeVisible();
});

test('cancelling promises no piece back whose item is in the Trash', async ({ server, open }) => {
  const { seller, ann, listing } = await stall(server, {}, { title: 'Owl' });
  const order = await buy(ann, listing.id);
  await ok(seller.delete(`/items/${listing.itemId}`));
  const page = await open(seller, `orders/${order.id}`);
  await button(page, 'Cancel and refund').click();
  await expect(
    shown(page, 'The buyer gets $47.00 back. To see “Owl” again, restore from the Trash.'),
  ).toBeVisible();
});

test('List again remembers the terms', async ({ server, open }) => {
  const { seller, listing } = await stall(server, {
    startBidCents: 1250,
    reserveCents: 3000,
    durationDays: 3,
  });
  await server.advance(3 * DAY);
  const page = await open(seller, 'activity');
  await shown(page, /ended unsold: nobody bid/).click();
  await button(page, 'List again').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your item is listed.')).toBeVisible();
  const { id } = (await ok(seller.get(`/items/${listing.itemId}`))).listing;
  expect(await ok(seller.get(`/listings/${id}`))).toMatchObject({
    startBidCents: 1250,
    reserveCents: 3000,
    durationDays: 3,
    shippingCents: 500,
  });
});

test('the editor keeps an item of several pieces listed', async ({ server, open }) => {
  const seller = await becomeSeller(await server.signUp());
  const item = await seller.addItem((await seller.addCollection({ mode: 'for_sale' })).id, {
    quantity: 2,
    askingPriceCents: 400,
  });
  const page = await open(seller, `sell?itemId=${item.id}`);
  await expect(button(page, 'Keep listed', 'switch')).toBeChecked();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your item is listed.')).toBeVisible();
  expect((await ok(seller.get(`/listings?sellerId=${seller.id}`))).items).toMatchObject([
    { keepListed: true },
  ]);
});
