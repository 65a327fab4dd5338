import { expect, test } from 'vitest';
import { refundByHand } from '#local/payments/dashboard.ts';
import { standIn } from '#local/payments/stand_in.ts';
import {
  activity,
  buy,
  completeCheckout,
  HOUR,
  listNewItem,
  processorObjects,
  readItem,
  readListing,
  readOrder,
  SHIPMENT,
  shop,
  step,
} from '#test/market.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const cards = (priceCents = 400) => ['Ash', 'Frost', 'Owl'].map((title) => ({ title, priceCents }));
const quantities = (seller, stock) =>
  Promise.all(stock.map(async (piece) => (await readItem(seller, piece)).quantity));

test('three cards take one payment, one postage and one fee, and are shelved at once', async () => {
  const { seller, ann, stock, listingIds } = await shop(server, cards(406));
  const basket = `/users/${seller.id}/basket`;
  expect(await ok(ann.patch(basket, { add: listingIds }))).toMatchObject({ count: 3, totalCents: 1668 });
  expect((await ok(ann.get('/baskets'))).items).toMatchObject([{ id: seller.id, count: 3, itemCents: 1218 }]);

  const order = await completeCheckout(ann, { listingIds });
  // Rounded for each card, the fee would be 96.
  expect(order).toMatchObject({
    status: 'paid',
    title: 'Ash and 2 more',
    itemCents: 1218,
    shippingCents: 450,
    feeCents: 97,
  });
  expect(order.lines.map((line) => line.listingId)).toEqual(listingIds);
  expect(await processorObjects(server, 'pi', order.id)).toMatchObject([{ amount: 1668 }]);
  expect(await quantities(seller, stock)).toEqual([0, 0, 0]);
  expect(await ok(ann.get(basket))).toMatchObject({ listings: [], gone: [] });
  expect((await ok(ann.post('/orders', { listingIds: listingIds.toReversed() }))).id).toBe(order.id);

  await ok(step(seller, order, 'ship', SHIPMENT));
  await ok(step(ann, order, 'receive'));
  const { id: collectionId } = await ann.addCollection();
  await ok(ann.post('/wants', { title: 'Frost', category: 'trading_cards' }));
  await ok(step(ann, order, 'item', { collectionId }));
  expect((await ok(ann.get('/wants'))).items).toEqual([]);
  const { items } = await ok(ann.get(`/collections/${collectionId}/items?sort=title&order=asc`));
  expect(items).toMatchObject(cards().map(({ title }) => ({ title, private: { pricePaidCents: 406 } })));
});

test('other kinds keep their own postage until the seller sets an amount for further pieces', async () => {
  const figure = { category: 'vinyl_figures', priceCents: 2000 };
  const { seller, ann, listingIds } = await shop(server, [
    ...cards(),
    { ...figure, shippingCents: 900 },
    { ...figure, shippingCents: 700 },
  ]);
  const first = await ok(ann.post('/orders', { listingIds }));
  expect(first.shippingCents).toBe(1600);
  await ok(step(ann, first, 'cancel'));
  await ok(seller.patch('/me/shop', { furtherPieceCents: 25 }));
  expect((await ok(ann.post('/orders', { listingIds }))).shippingCents).toBe(1000);
});

test('checkout locks all or none, and names what has gone', async () => {
  const { seller, ann, bob, listingIds } = await shop(server, cards());
  await ok(ann.patch(`/users/${seller.id}/basket`, { add: listingIds }));
  await ok(bob.post('/orders', { listingId: listingIds[1] }));
  expect(await ann.post('/orders', { listingIds })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('“Frost”'), gone: [{ id: listingIds[1] }] },
  });
  expect((await readListing(bob, { id: listingIds[0] })).beingPurchased).toBe(false);
  expect(await ok(ann.get(`/users/${seller.id}/basket`))).toMatchObject({
    count: 2,
    gone: [{ title: 'Frost' }],
  });
});

test('of two baskets that share a piece, one is locked', async () => {
  const {
    ann,
    bob,
    listingIds: [a, b, c],
  } = await shop(server, cards());
  const replies = await Promise.all([
    ann.post('/orders', { listingIds: [a, b] }),
    bob.post('/orders', { listingIds: [c, b] }),
  ]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
});

test('a basket is of one seller’s Buy Now listings, and of at most 200', async () => {
  const [{ seller, ann, listingIds }, other] = [await shop(server, cards()), await shop(server, cards())];
  const auction = await listNewItem(seller, { startBidCents: 100 });
  const status = async (who, ids) => (await who.post('/orders', { listingIds: ids })).status;
  expect(await status(ann, [listingIds[0], other.listingIds[0]])).toBe(422);
  expect(await status(ann, [listingIds[0], auction.id])).toBe(409);
  expect(
    await status(
      ann,
      Array.from({ length: 201 }, () => crypto.randomUUID()),
    ),
  ).toBe(422);
  expect(await status(seller, listingIds)).toBe(403);
});

test('a basket is one of three locks, and a changed one replaces the earlier', async () => {
  const { ann, listingIds: ids } = await shop(server, [...cards(), ...cards()]);
  const first = await ok(ann.post('/orders', { listingIds: ids.slice(0, 4) }));
  await ok(ann.post('/orders', { listingIds: ids.slice(0, 3) }));
  expect((await readOrder(ann, first)).status).toBe('cancelled');
  for (const listingId of ids.slice(3, 5)) await ok(ann.post('/orders', { listingId }));
  expect((await ann.post('/orders', { listingId: ids[5] })).body.code).toBe('too_many_checkouts');
});

test('abandoned checkouts are limited for each pair', async () => {
  const [{ ann, bob, listingIds }, other] = [await shop(server, cards()), await shop(server, cards())];
  for (let count = 0; count < 10; count++)
    await ok(step(ann, await ok(ann.post('/orders', { listingIds })), 'cancel'));
  expect((await ann.post('/orders', { listingIds })).status).toBe(429);
  await ok(ann.post('/orders', { listingIds: other.listingIds }));
  await ok(bob.post('/orders', { listingIds }));
  await server.advance(6 * HOUR);
  await ok(ann.post('/orders', { listingIds }));
});

test('only the seller gets each piece’s place and pocket, even once it is sold out', async () => {
  const { seller, ann, listingIds } = await shop(
    server,
    cards().map((card) => ({ ...card, private: { location: 'Blue box' } })),
  );
  const order = await completeCheckout(ann, { listingIds });
  expect(JSON.stringify(order)).not.toContain('Blue box');
  expect((await readOrder(seller, order)).lines).toMatchObject(
    [0, 1, 2].map((pocket) => ({ place: { location: 'Blue box', pocket } })),
  );
});

test('a missing line is refunded once with the postage that it added, through a lost reply, and is not restocked', async () => {
  const figure = { category: 'vinyl_figures', priceCents: 2000, shippingCents: 900 };
  const { seller, ann, stock, listingIds } = await shop(server, [...cards(), figure]);
  const order = await completeCheckout(ann, { listingIds });
  const positions = [3];
  expect((await step(ann, order, 'missing', { positions })).status).toBe(403);
  const { faults } = standIn(server.ctx);
  faults.failAfter.add('POST /v1/refunds');
  await Promise.all([1, 2].map(() => ok(step(seller, order, 'missing', { positions }))));
  faults.failAfter.clear();
  await server.advance(HOUR);
  expect(await readOrder(ann, order)).toMatchObject({ status: 'paid', refundedCents: 2450, feeCents: 96 });

  await ok(step(seller, order, 'ship', SHIPMENT));
  await ok(step(ann, order, 'receive'));
  expect(await processorObjects(server, 'tr', order.id)).toMatchObject([{ amount: 1200 + 450 - 96 }]);
  expect(await quantities(seller, stock)).toEqual([0, 0, 0, 0]);
  const { id: collectionId } = await ann.addCollection();
  await ok(step(ann, order, 'item', { collectionId }));
  expect((await ok(ann.get(`/collections/${collectionId}`))).itemCount).toBe(3);
});

test.each([
  ['cancel', [0, 1, 1]],
  ['missing', [0, 0, 0]],
])('after a missing line, %s refunds the rest and restocks only what is there', async (name, left) => {
  const { seller, ann, stock, listingIds } = await shop(server, cards());
  const order = await completeCheckout(ann, { listingIds });
  await ok(step(seller, order, 'missing', { positions: [0] }));
  const ended = await ok(step(seller, order, name, { positions: [0, 1, 2] }));
  expect(ended).toMatchObject({ status: 'refunded', refundedCents: 1650, sellerAtFault: true });
  expect(await quantities(seller, stock)).toEqual(left);
});

test('a kept listing is followed by another, with its savers and baskets, until the last piece', async () => {
  const {
    seller,
    ann,
    bob,
    stock: [piece],
    listingIds,
  } = await shop(server, [{ priceCents: 400, quantity: 2, keepListed: true }]);
  await ok(bob.put(`/listings/${piece.listingId}/save`));
  await ok(bob.patch(`/users/${seller.id}/basket`, { add: listingIds }));
  await buy(ann, piece.listingId);
  expect((await readListing(bob, { id: piece.listingId })).status).toBe('sold');
  const saved = await activity(bob, 'saved');
  expect(saved).toMatchObject([
    { status: 'active', priceCents: 400, shippingCents: 450, keepListed: true, inBasket: true },
  ]);
  await buy(bob, saved[0].id);
  expect(await readItem(seller, piece)).toMatchObject({ quantity: 0, listing: null });
});

test('a missing line is refunded on top of what the operator refunded earlier', async () => {
  const { seller, ann, listingIds } = await shop(server, cards());
  const order = await completeCheckout(ann, { listingIds });
  await refundByHand(server.ctx, order.paymentIntentId, 450);
  await ok(step(ann, order, 'refresh'));
  expect((await ok(step(seller, order, 'missing', { positions: [0] }))).refundedCents).toBe(850);
});

test('followers hear of each listing that a basket locks, on another server too', async ({
  onTestFinished,
}) => {
  const second = await startTestServer({ DATABASE_URL: server.settings.DATABASE_URL });
  onTestFinished(() => second.stop());
  const { ann, bob, listingIds } = await shop(server, cards());
  const socket = await second.connect(bob);
  await socket.emitWithAck('listings:follow', { ids: [listingIds[2]] });
  const heard = new Promise((resolve) => socket.once('listing:changed', resolve));
  await ok(ann.post('/orders', { listingIds }));
  expect(await heard).toEqual({ listingId: listingIds[2] });
});
