import { expect, test } from 'vitest';
import { connectPayments } from '#adapters/payments.ts';
import { standIn } from '#local/payments/stand_in.ts';
import {
  completeCheckout,
  DAY,
  HOUR,
  newModerator,
  processorObjects,
  readItem,
  readListing,
  readOrder,
  SHIPMENT,
  shop,
  step,
  suspend,
  TEST_ADDRESS,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { acceptedTrade, answer, startedTrade, traders } from './support.ts';

const server = await serverForFile();
const moderator = await newModerator(server);

async function stockOf({ mara, ann, owl, spares }) {
  const items = await Promise.all([readItem(mara, owl), ...spares.map((spare) => readItem(ann, spare))]);
  return items.map((item) => item.quantity);
}

test('both parcels start together, and the money follows the payer’s', async () => {
  const scene = await acceptedTrade(server);
  const { mara, ann, deal } = scene;
  const toAnn = await completeCheckout(ann, deal);
  expect(await readOrder(mara, toAnn)).toMatchObject({
    status: 'awaiting_payment',
    buyerReady: true,
    shipTo: null,
  });
  const toMara = await completeCheckout(mara, deal);
  expect(toMara).toMatchObject({
    status: 'paid',
    totalCents: 0,
    payoutStatus: null,
    lines: [{ title: 'Ash' }, { title: 'Frost' }],
  });
  expect(await readOrder(mara, toAnn)).toMatchObject({
    status: 'paid',
    totalCents: 950,
    feeCents: 40,
    shipTo: TEST_ADDRESS,
  });
  expect(await stockOf(scene)).toEqual([0, 0, 0]);

  await Promise.all([ok(step(mara, toAnn, 'ship', SHIPMENT)), ok(step(ann, toMara, 'ship', SHIPMENT))]);
  await ok(step(mara, toMara, 'receive'));
  expect(await processorObjects(server, 'tr', toAnn.id)).toEqual([]);
  await ok(step(ann, toAnn, 'receive'));
  expect(await processorObjects(server, 'tr', toAnn.id)).toMatchObject([{ amount: 910 }]);
  const added = await ok(step(mara, toMara, 'item', { collectionId: (await mara.addCollection()).id }));
  expect(added.private.pricePaidCents).toBeUndefined();
  expect((await ok(ann.get(`/items/${scene.spares[0].itemId}/sales`))).items).toMatchObject([
    { kind: 'traded', priceCents: null },
  ]);
});

test.each([
  ['the 48 hours pass', () => server.advance(2 * DAY)],
  ['the other side cancels', ({ mara }, order) => ok(step(mara, order, 'cancel'))],
  ['the payer is suspended', ({ ann }) => suspend(server, ann).then(() => server.sweeper.runDue())],
])('money paid for a trade that never starts goes back when %s', async (_, happen) => {
  const scene = await acceptedTrade(server);
  const toAnn = await completeCheckout(scene.ann, scene.deal);
  await happen(scene, toAnn);
  expect(await readOrder(scene.mara, toAnn)).toMatchObject({
    status: 'cancelled',
    refundedCents: 950,
    shipTo: null,
  });
  expect((await readOrder(scene.mara, { id: toAnn.partnerId })).status).toBe('cancelled');
  expect(await server.sql('select from holds where holder_id = $1', [scene.deal.offerId])).toEqual([]);
  expect((await readListing(scene.bob, { id: scene.owl.listingId })).status).toBe('active');
});

test('a payment whose webhook was lost still wins at the deadline', async () => {
  const { mara, ann, deal } = await acceptedTrade(server);
  const toMara = await completeCheckout(mara, deal);
  standIn(server.ctx).faults.loseWebhooks = true;
  await completeCheckout(ann, deal);
  await server.advance(2 * DAY);
  standIn(server.ctx).faults.loseWebhooks = false;
  expect((await readOrder(mara, toMara)).status).toBe('paid');
});

test.each([
  ['a cancellation', ({ ann, toMara }) => ok(step(ann, toMara, 'cancel'))],
  ['21 days', () => server.advance(21 * DAY)],
])('%s before either is shipped ends both, and restocks both', async (_, happen) => {
  const scene = await startedTrade(server);
  await happen(scene);
  expect(await readOrder(scene.ann, scene.toAnn)).toMatchObject({ status: 'refunded', refundedCents: 950 });
  expect(await readOrder(scene.ann, scene.toMara)).toMatchObject({ status: 'refunded', sellerAtFault: true });
  expect(await stockOf(scene)).toEqual([1, 1, 1]);
});

test('once one parcel has gone the other is owed, and a moderator records its default', async () => {
  const scene = await startedTrade(server);
  const { mara, ann, toAnn, toMara } = scene;
  await ok(step(ann, toMara, 'ship', SHIPMENT));
  expect((await step(mara, toAnn, 'cancel')).body.code).toBe('partner_shipped');
  expect((await step(mara, toAnn, 'missing', { positions: [0] })).status).toBe(409);
  await server.advance(7 * DAY - HOUR);
  expect((await readOrder(ann, toAnn)).status).toBe('paid');
  await server.advance(HOUR);
  expect((await ok(moderator.get('/moderation/orders'))).items).toMatchObject([
    { id: toAnn.id, partnerShipped: true },
  ]);
  await server.advance(30 * DAY);
  expect((await mara.post('/me/deletion')).body.code).toBe('unshipped_sales');

  const settled = await ok(step(moderator, toAnn, 'settle', { outcome: 'refund', recordDefault: true }));
  expect(settled).toMatchObject({ status: 'refunded', refundedCents: 950 });
  expect(await server.sql('select seller_id from orders where defaulted')).toEqual([{ seller_id: mara.id }]);
  expect(await stockOf(scene)).toEqual([0, 0, 0]);
});

test('shipping and cancelling at once never leaves one parcel sent and the other called off', async () => {
  const { mara, ann, toAnn, toMara } = await startedTrade(server);
  const replies = await Promise.all([step(ann, toMara, 'ship', SHIPMENT), step(mara, toAnn, 'cancel')]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test('a kept listing that a deal took over is followed by another, and leaves its buyer’s basket', async () => {
  const { seller, ann, bob, stock } = await shop(server, [
    { priceCents: 400, quantity: 2, keepListed: true },
  ]);
  const deals = [];
  for (const buyer of [bob, ann]) {
    await ok(buyer.patch(`/users/${seller.id}/basket`, { add: [stock[0].listingId] }));
    const sent = await ok(buyer.post('/offers', { toUserId: seller.id, get: stock, cashCents: 300 }));
    deals.push(await ok(answer(seller, sent, 'accept')));
  }
  await ok(step(bob, deals[0].orders[0], 'cancel'));
  await completeCheckout(ann, { offerId: deals[1].id });

  const basketOf = (buyer) => ok(buyer.get(`/users/${seller.id}/basket`));
  expect(await basketOf(ann)).toMatchObject({ listings: [], gone: [] });
  expect(await basketOf(bob)).toMatchObject({ listings: [{ status: 'active', priceCents: 400 }], gone: [] });
  expect((await readItem(seller, stock[0])).quantity).toBe(1);
});

// Last, since it leaves the server without a processor.
test('a pure swap is free, and needs no card processor', async () => {
  const { mara, ann, moth, spares, offer } = await traders(server);
  connectPayments(server.ctx, undefined);
  expect((await offer()).body.code).toBe('selling_off');

  const { id: offerId } = await ok(
    answer(mara, await ok(offer({ get: [moth], give: spares, cashCents: 0 })), 'accept'),
  );
  const [toAnn, toMara] = await Promise.all([ann, mara].map((who) => completeCheckout(who, { offerId })));
  for (const [seller, buyer, order] of [
    [mara, ann, toAnn],
    [ann, mara, toMara],
  ]) {
    await ok(step(seller, order, 'ship', SHIPMENT));
    expect(await ok(step(buyer, order, 'receive'))).toMatchObject({
      status: 'delivered',
      totalCents: 0,
      feeCents: 0,
      payoutCents: 0,
    });
  }
});
