import { expect, test } from 'vitest';
import { takeDownListing } from '#features/listings/lifecycle.ts';
import { setAccountActive } from '#local/payments/stand_in.ts';
import {
  activity,
  becomeSeller,
  bid,
  checkOut,
  listNewItem,
  readListing,
  readOrder,
  stall,
} from '#test/market.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';

const server = await serverForFile();
const BUY_NOW = { type: 'buy_now', priceCents: 1000, shippingCents: 0 };

test('listing waits for onboarding, whose link works once', async () => {
  const seller = await server.signUp();
  const item = await seller.addItem((await seller.addCollection({ mode: 'for_sale' })).id);
  const list = () => seller.post('/listings', { itemId: item.id, ...BUY_NOW });
  const page = new URL((await ok(seller.post('/payouts/link', { country: 'us' }))).url).pathname;
  expect(String((await server.nobody.get(page)).body)).toContain('Test');
  expect(await list()).toMatchObject({ status: 403, body: { code: 'payouts_required' } });
  expect((await server.nobody.get(`${page}?finish=1`)).headers.get('location')).toBe('/app/payouts');
  expect((await server.nobody.get(`${page}?finish=1`)).status).toBe(404);
  expect((await list()).status).toBe(201);
  expect((await list()).body.code).toBe('already_listed');
  expect(
    (await seller.post('/local/payouts/complete', undefined, { 'x-forwarded-for': '10.0.0.9' })).status,
  ).toBe(404);
});

test('only the owner lists or changes, from For Sale, on valid terms', async () => {
  const { seller, ann, listing } = await stall(server);
  await becomeSeller(ann);
  expect((await ann.post('/listings', { itemId: listing.itemId, ...BUY_NOW })).status).toBe(403);
  expect((await ann.patch(`/listings/${listing.id}`, { priceCents: 100 })).status).toBe(403);
  expect((await ann.delete(`/listings/${listing.id}`)).status).toBe(403);
  const shown = await seller.addItem((await seller.addCollection()).id);
  expect((await seller.post('/listings', { itemId: shown.id, ...BUY_NOW })).body.code).toBe('not_for_sale');
  const auction = { type: 'auction', startBidCents: 500, durationDays: 1 };
  for (const terms of [
    { priceCents: 99 },
    { priceCents: 99_999_999, shippingCents: 1 },
    { ...auction, reserveCents: 499 },
    { ...auction, durationDays: 2 },
  ]) {
    expect((await seller.post('/listings', { itemId: shown.id, ...BUY_NOW, ...terms })).status).toBe(422);
    expect((await seller.patch(`/listings/${listing.id}`, terms)).status).toBe(422);
  }
  expect((await ok(seller.patch(`/listings/${listing.id}`, { priceCents: 900 }))).priceCents).toBe(900);
});

test('a draft is private and holds nothing; an active listing protects its item', async () => {
  const { seller, ann, listing } = await stall(server, { draft: true });
  const readItem = () => ok(seller.get(`/items/${listing.itemId}`));
  const { collectionId, listing: held } = await readItem();
  expect(held).toBeNull();
  expect((await ann.get(`/listings/${listing.id}`)).status).toBe(404);
  expect((await ann.put(`/listings/${listing.id}/save`)).status).toBe(404);
  expect(
    (await (await server.connect(ann)).emitWithAck('listings:follow', { ids: [listing.id] })).data.ids,
  ).toEqual([]);

  await ok(seller.patch(`/listings/${listing.id}`, { draft: false }));
  expect((await readItem()).listing).toMatchObject({ id: listing.id, priceCents: 4200 });
  expect((await seller.patch(`/collections/${collectionId}`, { mode: 'display_only' })).status).toBe(409);
  expect((await seller.delete(`/items/${listing.itemId}`)).status).toBe(409);

  await ok(ann.put(`/listings/${listing.id}/save`));
  await ok(seller.delete(`/listings/${listing.id}`));
  expect(await activity(ann, 'saved')).toMatchObject([{ status: 'cancelled' }]);
  await ok(seller.patch(`/collections/${collectionId}`, { mode: 'display_only', visibility: 'private' }));
  expect(await activity(ann, 'saved')).toEqual([]);
});

test('listing many uses asking prices, and names what it leaves out', async () => {
  const seller = await becomeSeller(await server.signUp());
  const { id } = await seller.addCollection({ mode: 'for_sale' });
  const items = [];
  for (const askingPriceCents of [1500, null, 900, 50])
    items.push(await seller.addItem(id, { askingPriceCents }));
  await server.sql(`update items set photo_ids = '{}', condition = null where id = $1`, [items[2].id]);
  const body = { itemIds: items.map((item) => item.id), shippingCents: 300 };
  const preview = await ok(seller.post('/listings/bulk', { ...body, preview: true }));
  expect(preview.skipped.map((skip) => skip.reason)).toEqual([
    'This item needs an asking price.',
    'This item needs a photo and a condition.',
    'The lowest price is 1.00.',
  ]);
  expect(await ok(seller.post('/listings/bulk', body))).toEqual(preview);
  expect((await ok(seller.get(`/listings?sellerId=${seller.id}`))).items).toMatchObject([
    { priceCents: 1500, shippingCents: 300 },
  ]);
});

test('the marketplace sorts, filters and pages', async () => {
  const seller = await becomeSeller(await server.signUp());
  const a = await listNewItem(seller, { priceCents: 300 }, { title: 'Pokémon Reef King', category: 'toys' });
  const b = await listNewItem(seller, { startBidCents: 500, durationDays: 3 });
  const c = await listNewItem(seller, { startBidCents: 400 });
  const walk = async (query, cursor = '') => {
    const page = await ok(
      server.nobody.get(`/listings?sellerId=${seller.id}&limit=1&${query}&cursor=${cursor}`),
    );
    return [
      ...page.items.map((listing) => listing.id),
      ...(page.nextCursor ? await walk(query, page.nextCursor) : []),
    ];
  };
  expect(await walk('sort=newest')).toEqual([c.id, b.id, a.id]);
  expect(await walk('sort=ending_soon')).toEqual([c.id, b.id, a.id]);
  expect(await walk('sort=price')).toEqual([a.id, c.id, b.id]);
  expect(await walk('sort=price&order=desc&type=auction')).toEqual([b.id, c.id]);
  expect(await walk('minCents=350&maxCents=450')).toEqual([c.id]);
  expect(await walk('q=pokemon&category=toys&maxCents=99999999999')).toEqual([a.id]);
});

test('a seller who loses payouts takes no bids or purchases', async () => {
  const { seller, ann, listing } = await stall(server);
  const auction = await listNewItem(seller, { startBidCents: 100 });
  await setAccountActive(server.ctx, (await ok(seller.get('/me'))).payoutAccountId, false);
  expect((await bid(ann, auction, 100)).body.code).toBe('seller_unavailable');
  expect((await ann.post('/orders', { listingId: listing.id })).body.code).toBe('seller_unavailable');
});

test('a takedown hides the listing and cancels its unpaid order', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await checkOut(ann, listing.id);
  await takeDownListing(server.ctx, listing.id);
  expect((await ann.get(`/listings/${listing.id}`)).status).toBe(404);
  expect((await readListing(seller, listing)).status).toBe('cancelled');
  expect((await readOrder(ann, order)).status).toBe('cancelled');
});

test('a deployment has no stand-in, and without keys says that selling is off', async () => {
  const settings = {
    PUBLIC_URL: 'https://vitrine.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    HOST: '127.0.0.1',
    LOG_LEVEL: 'silent',
  };
  const deployed = await startTestServer(settings);
  expect(
    (await deployed.nobody.post('/local/payments/confirm', { clientSecret: 'x', cardNumber: '1' })).status,
  ).toBe(404);
  expect((await deployed.nobody.post('/webhooks/stripe/payments', {})).body.code).toBe('selling_off');
  await deployed.stop();
  await expect(startTestServer({ ...settings, STRIPE_SECRET_KEY: 'sk_test_x' })).rejects.toThrow(
    'STRIPE_WEBHOOK_SECRET',
  );
});
