import { expect, test } from 'vitest';
import { purgeUser } from '#features/accounts/hooks.ts';
import { hasUnshippedSale } from '#features/orders/public.ts';
import { transaction } from '#platform/database/transaction.ts';
import { runHook } from '#platform/hooks.ts';
import {
  activity,
  buy,
  checkOut,
  DAY,
  listNewItem,
  newModerator,
  payFor,
  processorObjects,
  readListing,
  readOrder,
  SHIPMENT,
  stall,
  suspend,
  TEST_ADDRESS,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const quantity = async (seller, listing) => (await ok(seller.get(`/items/${listing.itemId}`))).quantity;

test('a purchase, from checkout to the payout and the buyer’s shelf', async () => {
  const facts = { quantity: 2, year: 1999, private: { note: 'Behind the boiler', pricePaidCents: 7 } };
  const { seller, ann, bob, listing } = await stall(server, {}, facts);
  const opened = await ok(ann.post('/orders', { listingId: listing.id }));
  expect(opened.clientSecret).toBeUndefined();
  const order = await checkOut(ann, listing.id);
  expect(order).toMatchObject({ id: opened.id, totalCents: 4700, feeCents: 336 });
  expect(JSON.stringify(await readOrder(seller, order))).not.toMatch(/Larch|_secret_/);

  await ok(payFor(ann, order));
  expect(await readOrder(seller, order)).toMatchObject({
    status: 'paid',
    payoutStatus: 'held',
    shipTo: TEST_ADDRESS,
  });
  expect((await readListing(bob, listing)).status).toBe('sold');
  expect(await activity(ann, 'purchases')).toMatchObject([{ id: order.id }]);
  expect(await activity(seller, 'sold')).toMatchObject([{ id: order.id }]);
  expect(await quantity(seller, listing)).toBe(1);
  expect(await hasUnshippedSale(server.ctx, seller.id)).toBe(true);

  const shelf = { collectionId: (await ann.addCollection()).id };
  const act = (who, action) =>
    who.post(`/orders/${order.id}/${action}`, { ...SHIPMENT, ...shelf, reason: 'Bent' });
  expect((await bob.get(`/orders/${order.id}`)).status).toBe(404);
  for (const action of ['ship', 'receive', 'dispute', 'cancel', 'refresh', 'item'])
    expect((await act(bob, action)).status).toBe(404);
  for (const [who, action] of [
    [ann, 'ship'],
    [seller, 'receive'],
    [seller, 'dispute'],
  ])
    expect((await act(who, action)).status).toBe(403);
  for (const action of ['receive', 'cancel', 'item']) expect((await act(ann, action)).status).toBe(409);

  await ok(act(seller, 'ship'));
  expect((await act(seller, 'cancel')).status).toBe(409);
  expect(await ok(act(ann, 'receive'))).toMatchObject({ status: 'delivered', payoutStatus: 'released' });
  expect(await processorObjects(server, 'tr', order.id)).toMatchObject([{ amount: 4364 }]);

  const item = await ok(act(ann, 'item'));
  expect(item).toMatchObject({ title: listing.title, year: 1999, quantity: 1 });
  expect(item.private).toEqual({ pricePaidCents: 4200, currency: 'USD', acquiredOn: expect.any(String) });
  expect((await ann.get(item.photoUrls[0])).status).toBe(200);
  expect((await act(ann, 'item')).body.code).toBe('already_added');
});

test('of two buyers at once one gets the lock, and leaving frees it', async () => {
  const { seller, ann, bob, listing } = await stall(server);
  expect((await seller.post('/orders', { listingId: listing.id })).status).toBe(403);
  const replies = await Promise.all(
    [ann, bob].map((buyer) => buyer.post('/orders', { listingId: listing.id, shipTo: TEST_ADDRESS })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
  const [holder, other] = replies[0].status === 201 ? [ann, bob] : [bob, ann];
  const order = replies.find((reply) => reply.status === 201).body;
  expect(await readListing(other, listing)).toMatchObject({ beingPurchased: true, orderId: null });
  expect((await seller.patch(`/listings/${listing.id}`, { priceCents: 9000 })).status).toBe(409);
  expect((await ok(holder.post(`/orders/${order.id}/cancel`))).status).toBe('cancelled');
  expect((await payFor(holder, order)).status).toBe(409);
  expect((await buy(other, listing.id)).status).toBe('paid');
});

test('a buyer holds at most three checkouts', async () => {
  const { seller, ann, listing } = await stall(server);
  const listings = [listing];
  while (listings.length < 5) listings.push(await listNewItem(seller));
  const replies = await Promise.all(listings.map(({ id }) => ann.post('/orders', { listingId: id })));
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 201, 201, 409, 409]);
});

test('a seller’s refund before shipping gives the piece back', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  expect(await quantity(seller, listing)).toBe(0);
  expect(await ok(seller.post(`/orders/${order.id}/cancel`))).toMatchObject({
    status: 'refunded',
    refundStatus: 'succeeded',
  });
  expect(await quantity(seller, listing)).toBe(1);
});

test('delivery is automatic after 14 days, unless a problem waits for a moderator', async () => {
  const { seller, ann, listing } = await stall(server);
  const orders = [];
  for (const { id } of [listing, await listNewItem(seller), await listNewItem(seller)]) {
    orders.push(await buy(ann, id));
    await ok(seller.post(`/orders/${orders.at(-1).id}/ship`, SHIPMENT));
  }
  const [quiet, refunded, released] = orders;
  for (const { id } of [refunded, released]) await ok(ann.post(`/orders/${id}/dispute`, { reason: 'Bent' }));
  await server.advance(13 * DAY);
  expect((await readOrder(ann, quiet)).status).toBe('shipped');
  await server.advance(DAY);
  expect(await readOrder(ann, quiet)).toMatchObject({ status: 'delivered', payoutStatus: 'released' });
  expect(await readOrder(ann, refunded)).toMatchObject({ status: 'disputed', payoutStatus: 'held' });

  const settle = (who, order, outcome) => who.post(`/orders/${order.id}/settle`, { outcome });
  expect((await settle(ann, refunded, 'refund')).body.code).toBe('moderators_only');
  await server.sql(`update users set role = 'moderator' where id = $1`, [ann.id]);
  expect((await settle(ann, refunded, 'refund')).body.code).toBe('party_to_order');
  const moderator = await newModerator(server);
  expect((await ok(moderator.get('/moderation/orders'))).items).toMatchObject([
    { id: released.id, shipTo: null },
    { id: refunded.id },
  ]);
  expect(await ok(settle(moderator, refunded, 'refund'))).toMatchObject({
    status: 'refunded',
    refundStatus: 'succeeded',
  });
  expect(await ok(settle(moderator, released, 'release'))).toMatchObject({
    status: 'delivered',
    payoutStatus: 'released',
  });
  expect((await settle(moderator, released, 'refund')).status).toBe(409);
});

test('a suspended seller loses listings and unpaid orders but can ship, and is paid even after the purge', async () => {
  const { seller, ann, bob, listing } = await stall(server);
  const paid = await buy(ann, listing.id);
  const stranded = await buy(ann, (await listNewItem(seller)).id);
  const unpaid = await checkOut(bob, (await listNewItem(seller)).id);
  await suspend(server, seller);
  expect((await readOrder(bob, unpaid)).status).toBe('cancelled');
  expect((await readListing(seller, { id: unpaid.listingId })).status).toBe('cancelled');
  await ok(seller.post(`/orders/${paid.id}/ship`, SHIPMENT));

  await transaction(server.ctx, async (ctx) => {
    await runHook(ctx, purgeUser, { userId: seller.id, authId: crypto.randomUUID() });
    await ctx.db.deleteFrom('users').where('id', '=', seller.id).execute();
  });
  await server.advance(14 * DAY);
  expect(await readOrder(ann, paid)).toMatchObject({
    seller: null,
    title: listing.title,
    payoutStatus: 'released',
  });
  const moderator = await newModerator(server);
  expect(
    (await ok(moderator.post(`/orders/${stranded.id}/settle`, { outcome: 'refund' }))).refundStatus,
  ).toBe('succeeded');
});

test('an address needs a region and a postal code where the post does', async () => {
  const { ann, listing } = await stall(server);
  const send = (changes) =>
    ann.post('/orders', { listingId: listing.id, shipTo: { ...TEST_ADDRESS, ...changes } });
  expect((await send({ postalCode: ' ' })).body.message).toContain('Enter the postal code.');
  expect((await send({ region: '' })).body.message).toContain('Enter the state or region.');
  expect((await send({ country: 'de', region: '', postalCode: '' })).status).toBe(422);
  expect((await send({ country: 'DE', region: '' })).status).toBe(201);
  expect((await send({ country: 'HK', region: '', postalCode: '' })).status).toBe(201);
});
