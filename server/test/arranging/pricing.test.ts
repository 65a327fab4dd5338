import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { shelvesOn } from '../collections/shelf.ts';

const server = await serverForFile();

async function shop(items) {
  const { owner, collection, added, get } = await shelvesOn(server)(items, { mode: 'for_sale' });
  await ok(owner.post('/payouts/link', { country: 'US' }));
  await ok(owner.post('/local/payouts/complete'));
  const matching = { collectionId: collection.id };
  return {
    owner,
    added,
    list: (at, terms) =>
      ok(owner.post('/listings', { itemId: added[at].id, type: 'buy_now', shippingCents: 0, ...terms })),
    preview: (rule) => ok(owner.post('/items/bulk/prices/preview', { matching, ...rule })),
    apply: (rule) => ok(owner.post('/items/bulk/prices', { matching, ...rule })),
    undo: ({ undoId }) => ok(owner.post(`/me/bulk-actions/${undoId}/undo`)),
    prices: async () =>
      (await ok(get('items', { sort: 'added', order: 'asc' }))).items.map(({ askingPriceCents, listing }) =>
        listing ? [askingPriceCents, listing.priceCents] : askingPriceCents,
      ),
  };
}

const asking = (...prices) => prices.map((askingPriceCents) => ({ askingPriceCents }));
const change = (percent) => ({ basis: { kind: 'change', percent } });
const reasons = ({ exceptions }) => exceptions.map(({ reason, count }) => [reason, count]);

test('a preview changes nothing, and says just what the rule then does and Undo takes back', async () => {
  const { preview, apply, undo, prices } = await shop(asking(1000, 333, 40, null));
  const rule = { ...change(-10), rounding: 'quarter', floorCents: 50 };
  const seen = await preview(rule);
  expect(seen).toMatchObject({ count: 3, beforeCents: 1373, afterCents: 1250 });
  expect(reasons(seen)).toEqual([['no_price', 1]]);
  expect(await prices()).toEqual([1000, 333, 40, null]);
  const done = await apply(rule);
  expect(await prices()).toEqual([...seen.items.map((item) => item.afterCents), null]);
  expect(await undo(done)).toEqual({ count: 3, kept: 0 });
  expect(await prices()).toEqual([1000, 333, 40, null]);
});

test('Recent changes tells one pricing run from another', async () => {
  const { owner, added, apply } = await shop(asking(1000, 400));
  await apply({ basis: { kind: 'fixed', cents: 400 } });
  await apply(change(12.5));
  await apply({ ...change(-50), floorCents: 300 });
  expect((await ok(owner.get('/me/bulk-actions'))).items.map(({ description }) => description)).toEqual([
    'Priced 2 items 50% lower, never below $3.00',
    'Priced 2 items 12.5% higher',
    `Priced “${added[0].title}” at $4.00`,
  ]);
});

test('a value in another currency never becomes a price', async () => {
  const valued = ['USD', 'JPY', 'XXX'].map((currency) => ({ private: { valueCents: 50_000, currency } }));
  const { preview, apply, prices } = await shop([...valued, {}]);
  const rule = { basis: { kind: 'of_value', percent: 80 }, rounding: 'ninety_nine' };
  expect(reasons(await preview(rule))).toEqual([
    ['no_value', 1],
    ['other_currency', 2],
  ]);
  await apply(rule);
  expect(await prices()).toEqual([39_999, null, null, null]);
});

test('Buy Now listings follow, there and back, except while they are being purchased', async () => {
  const { list, preview, apply, undo, prices } = await shop(asking(null, 1000, 1000, 150, 1000));
  const buyer = await server.signUp();
  await list(0, { priceCents: 2000 });
  await ok(buyer.post('/orders', { listingId: (await list(1, { priceCents: 1000 })).id }));
  await list(2, { type: 'auction', startBidCents: 700, durationDays: 3 });
  await list(3, { priceCents: 150 });
  const late = await list(4, { priceCents: 1000 });
  expect(reasons(await preview(change(-50)))).toEqual([
    ['being_purchased', 1],
    ['auction', 1],
    ['listing_minimum', 1],
  ]);
  const done = await apply(change(-50));
  expect(done.description).toBe('Priced 5 items and 3 listings 50% lower');
  expect(await prices()).toEqual([
    [1000, 1000],
    [500, 1000],
    [500, 700],
    [100, 100],
    [500, 500],
  ]);
  await ok(buyer.post('/orders', { listingId: late.id }));
  expect(await undo(done)).toEqual({ count: 4, kept: 1 });
  expect(await prices()).toEqual([
    [null, 2000],
    [1000, 1000],
    [1000, 700],
    [150, 150],
    [1000, 500],
  ]);
});

test('a checkout that races with new prices charges what its listing says', async () => {
  for (let round = 0; round < 6; round++) {
    const { list, apply } = await shop(asking(1000));
    const [buyer, { id }] = await Promise.all([server.signUp(), list(0, { priceCents: 1000 })]);
    const [, order] = await Promise.all([apply(change(100)), ok(buyer.post('/orders', { listingId: id }))]);
    expect(order.itemCents).toBe((await ok(buyer.get(`/listings/${id}`))).priceCents);
  }
});

test('only one’s own items in For Sale collections are priced', async () => {
  const [{ owner, added }, other] = await Promise.all([shelvesOn(server)(['Kept']), shop(asking(500))]);
  const basis = { kind: 'fixed', cents: 100 };
  expect((await ok(owner.post('/items/bulk/prices', { ids: [added[0].id], basis }))).count).toBe(0);
  const theirs = { ids: [other.added[0].id], basis };
  expect((await owner.post('/items/bulk/prices', theirs)).status).toBe(403);
  expect(await ok(owner.post('/items/bulk/prices/preview', theirs))).toMatchObject({
    items: [],
    exceptions: [],
  });
});
