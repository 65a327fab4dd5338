import { becomeSeller, buy, listNewItem } from '../server/src/local/market_client.ts';
import { fillAddress } from './support/market.ts';
import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

const DAY = 24 * 3600;
const newSeller = async (server) => becomeSeller(await server.signUp('ink_ray'));

async function bid(page, amount) {
  await field(page, 'Your bid').fill(amount);
  await button(page, `Bid $${amount}`).click();
}

/** A recycling list keeps its tiles in any order, so this goes by where they are drawn. */
function firstTileText(page) {
  return page.getByTestId('listing-tile').evaluateAll((tiles) => {
    const place = (tile) => tile.getBoundingClientRect().top * 10 + tile.getBoundingClientRect().left;
    return tiles.toSorted((a, b) => place(a) - place(b))[0]?.textContent ?? '';
  });
}

test('listing is blocked until onboarding, then goes from a draft to the marketplace', async ({
  server,
  open,
}) => {
  const seller = await server.signUp('mara');
  const { id } = await seller.addCollection({ mode: 'for_sale' });
  await seller.addItem(id, { title: 'Star Courier #10' });
  const page = await open(seller, 'sell');
  await expect(shown(page, 'Finish payout onboarding')).toBeVisible();
  await button(page, 'Set up payouts').click();
  await button(page, 'Start onboarding').click();
  await page.getByRole('link', { name: 'Finish test onboarding' }).click();
  await button(page, 'List an item').click();

  await button(page, 'Star Courier #10').click();
  await button(page, 'Auction', 'radio').click();
  await field(page, 'Start bid').fill('19,50');
  await field(page, 'Reserve').fill('5');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'The reserve is at least the start bid.')).toBeVisible();
  await field(page, 'Reserve').fill('$100');
  await expect(shown(page, '$92.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await button(page, 'Edit and publish').click();
  await button(page, 'Publish').click();
  await expect(shown(page, /^(7 d 0 h|6 d 23 h) left$/)).toBeVisible();
  await page.goto('/app/');
  await button(page, 'Marketplace', 'link').click();
  await expect(button(page, 'Star Courier #10')).toContainText('$19.50');

  await listNewItem(seller, { priceCents: 99_000_000 }, { title: 'Dearest' });
  await listNewItem(seller, { priceCents: 100 }, { title: 'Cheapest' });
  for (const title of ['Cheapest', 'Dearest']) {
    await button(page, 'Price, lowest first', 'radio').click();
    await expect.poll(() => firstTileText(page)).toContain(title);
  }
});

test('two bidders: the minimum, the outbid alert, the soft close and an unmet reserve', async ({
  server,
  open,
}) => {
  const [seller, ann, bob] = await Promise.all([
    newSeller(server),
    server.signUp('ann'),
    server.signUp('bob'),
  ]);
  const { id } = await listNewItem(
    seller,
    { startBidCents: 1950, reserveCents: 10_000 },
    { title: 'Night Wing Tales #1', category: 'comics' },
  );
  const annPage = await open(ann, `listings/${id}`);
  await button(annPage, 'Bid').click();
  await button(annPage, 'Bid $19.50').click();
  await expect(shown(annPage, 'You are the top bidder')).toBeVisible();

  const bobPage = await open(bob, `listings/${id}`);
  await button(bobPage, 'Watch').click();
  await expect(button(bobPage, 'Stop watching')).toBeVisible();
  await expectAccessible(bobPage);
  await button(bobPage, 'Bid').click();
  await expect(field(bobPage, 'Your bid')).toHaveValue('20.50');
  await bid(bobPage, '20.00');
  await expect(shown(bobPage, 'The minimum bid is $20.50.')).toBeVisible();
  await bid(bobPage, '20.50');
  await expect(shown(annPage, /You were outbid on/)).toBeVisible();
  await expect(shown(annPage, '2 bids')).toBeVisible();

  const { endsAt } = await ok(ann.get(`/listings/${id}`));
  await server.advance((Date.parse(endsAt) - Date.parse((await server.advance(0)).now)) / 1000 - 60);
  await button(annPage, 'Bid').click();
  await bid(annPage, '80.00');
  await expect(shown(bobPage, /^(2 m \d|1 m \d+) s left$/)).toBeVisible();

  await server.advance(121);
  await expect(shown(annPage, 'Ended unsold')).toBeVisible();
  await expect(shown(annPage, 'Reserve not met')).toBeVisible();
  await annPage.goto('/app/activity?segment=purchases');
  await expect(shown(annPage, 'No purchases yet')).toBeVisible();
  await button(annPage, 'Notifications', 'tab').click();
  await expect(shown(annPage, /ends within 15 minutes/)).toBeVisible();
});

test('Buy Now: the lock, a decline, payment, shipping and the buyer’s shelf', async ({ server, open }) => {
  const [seller, ann, bob] = await Promise.all([
    newSeller(server),
    server.signUp('ann'),
    server.signUp('bob'),
  ]);
  const { id, title } = await listNewItem(seller);
  await ann.addCollection({ name: 'New arrivals' });
  const annPage = await open(ann, `listings/${id}`);
  const bobPage = await open(bob, `listings/${id}`);
  await button(bobPage, 'Buy').click();
  await expect(button(annPage, 'Being purchased')).toBeDisabled();
  await button(bobPage, 'Close').click();

  await button(annPage, 'Buy').click();
  await expect(shown(annPage, '$47.00')).toBeVisible();
  await expectAccessible(annPage);
  await fillAddress(annPage);
  await field(annPage, 'Card number').fill('4000 0000 0000 0002');
  await button(annPage, 'Pay $47.00').click();
  await expect(shown(annPage, 'Your card was declined.')).toBeVisible();
  await field(annPage, 'Card number').fill('4242 4242 4242 4242');
  await button(annPage, 'Pay $47.00').click();
  await expect(shown(annPage, /^Paid$/)).toBeVisible();
  await expect(shown(bobPage, /^Sold$/)).toBeVisible();

  const sellerPage = await open(seller, 'activity?segment=sold');
  await button(sellerPage, title).click();
  await expect(shown(sellerPage, /12 Larch Row/)).toBeVisible();
  await field(sellerPage, 'Carrier').fill('USPS');
  await field(sellerPage, 'Tracking number').fill('9400 1000');
  await button(sellerPage, 'Mark as shipped').click();
  await button(annPage, 'Mark as received').click();
  await button(annPage, 'Yes, received').click();
  await expect(shown(sellerPage, /^Released$/)).toBeVisible();
  await button(annPage, 'Collection: Choose').click();
  await button(annPage, 'New arrivals', 'radio').click();
  await button(annPage, 'Add to my collection').click();
  await expect(button(annPage, 'See it in my collection')).toBeVisible();
  await annPage.goto('/app/activity?segment=purchases');
  await expect(button(annPage, title)).toContainText('Delivered');
});

test('a slow reply does not hide a bid that overtook it', async ({ server, open }) => {
  const [seller, ann, bob] = await Promise.all([
    newSeller(server),
    server.signUp('ann'),
    server.signUp('bob'),
  ]);
  const { id } = await listNewItem(seller, { startBidCents: 1000 });
  const page = await open(ann, `listings/${id}`);
  await button(page, 'Bid').click();
  await bid(page, '10.00');
  await expect(shown(page, 'You are the top bidder')).toBeVisible();

  const [read, overtaken] = [Promise.withResolvers(), Promise.withResolvers()];
  await page.route(new URL(`/listings/${id}`, server.url).href, async (route) => {
    const response = await route.fetch();
    if ((await response.json()).bidCount === 2) read.resolve();
    await overtaken.promise;
    await route.fulfill({ response });
  });
  await ok(ann.put(`/listings/${id}/save`));
  await button(page, 'Bid').click();
  await bid(page, '11.00');
  await read.promise;
  await ok(bob.post(`/listings/${id}/bids`, { amountCents: 1200 }));
  await expect(shown(page, '3 bids')).toBeVisible();
  overtaken.resolve();
  // Only the slow reply says that it is saved.
  await expect(button(page, 'Remove from saved')).toBeVisible();
  await expect(shown(page, '3 bids')).toBeVisible();
  await expect(shown(page, /^You were outbid$/)).toBeVisible();

  await ok(bob.post('/me/deletion'));
  await expect(shown(page, 'You are the top bidder')).toBeVisible();
});

test('checkout starts from the last address, and a refunded sale can be listed again', async ({
  server,
  open,
}) => {
  const [seller, ann] = await Promise.all([newSeller(server), server.signUp('ann')]);
  const first = await buy(ann, (await listNewItem(seller)).id);
  const page = await open(ann, `checkout/${(await listNewItem(seller)).id}`);
  await expect(field(page, 'Street address')).toHaveValue('12 Larch Row');
  await field(page, 'Postal code').fill('');
  await button(page, 'Continue to payment').click();
  await expect(shown(page, 'Enter the postal code.')).toBeVisible();
  await field(page, 'Postal code').fill('97202');
  await button(page, 'Continue to payment').click();
  await button(page, 'Pay $47.00').click();
  await expect(shown(page, /Portland, OR 97202/)).toBeVisible();

  await ok(seller.post(`/orders/${first.id}/cancel`));
  await expect(button(await open(seller, `listings/${first.listingId}`), 'List again')).toBeVisible();
});

test('a seller is told not to ship an order that is charged back', async ({ server, open }) => {
  const [seller, ann] = await Promise.all([newSeller(server), server.signUp('ann')]);
  const { id } = await buy(ann, (await listNewItem(seller)).id, '4000000000000259');
  const page = await open(seller, `orders/${id}`);
  await expect(shown(page, 'Do not ship until their bank decides.')).toBeVisible();
});

test('a winner pays from the alert, and opens a problem', async ({ server, open }) => {
  const [seller, ann] = await Promise.all([newSeller(server), server.signUp('ann')]);
  const { id } = await listNewItem(seller, { startBidCents: 1000 });
  await ok(ann.post(`/listings/${id}/bids`, { amountCents: 1000 }));
  await server.advance(DAY);
  const page = await open(ann, 'activity');
  await shown(page, /you won it for \$10.00/).click();
  await button(page, 'Pay now').click();
  await fillAddress(page);
  await button(page, 'Pay $15.00').click();
  await button(page, 'Open a problem').click();
  await field(page, 'What went wrong?').fill('It never shipped.');
  await button(page, 'Send to a moderator').click();
  await expect(shown(page, 'Problem opened')).toBeVisible();
});

test('selected items are listed at their asking prices', async ({ server, open }) => {
  const seller = await newSeller(server);
  const { id } = await seller.addCollection({ mode: 'for_sale' });
  const items = [
    await seller.addItem(id, { askingPriceCents: 1500 }),
    await seller.addItem(id, { title: 'Dune Coil #11' }),
  ];
  const page = await open(seller, `sell/selected?collectionId=${id}&ids=${items.map((item) => item.id)}`);
  await expect(button(page, 'Dune Coil #11')).toContainText('needs an asking price');
  await button(page, 'List 1 item').click();
  await expect(shown(page, 'Listed 1 item.')).toBeVisible();
});

test('offline, Activity stays readable and Buy is disabled', async ({ server, open }) => {
  const [seller, ann] = await Promise.all([newSeller(server), server.signUp('ann')]);
  const { id, title } = await listNewItem(seller);
  await ok(ann.put(`/listings/${id}/save`));
  const page = await open(ann, 'activity?segment=saved');
  await button(page, title).click();
  await expect(button(page, 'Buy')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Buy')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(button(page, title)).toContainText('$42.00');
});
