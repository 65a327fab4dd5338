import Stripe from 'stripe';
import { afterEach, expect, test } from 'vitest';
import { keep, read } from '#local/payments/ledger.ts';
import { sendPaymentEvent, setAccountActive, standIn, webhookSecret } from '#local/payments/stand_in.ts';
import {
  alerts,
  bid,
  buy,
  checkOut,
  DAY,
  HOUR,
  payFor,
  processorObjects,
  readListing,
  readOrder,
  SHIPMENT,
  stall,
  suspend,
} from '#test/market.ts';
import { Collector } from '#local/api_client.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const { faults } = standIn(server.ctx);
const transfers = (order) => processorObjects(server, 'tr', order.id);

afterEach(() => {
  faults.loseWebhooks = false;
  faults.failBefore.clear();
  faults.failAfter.clear();
});

async function shipped(cardNumber) {
  const people = await stall(server);
  const order = await buy(people.ann, people.listing.id, cardNumber);
  await ok(people.seller.post(`/orders/${order.id}/ship`, SHIPMENT));
  return { ...people, order, receive: () => ok(people.ann.post(`/orders/${order.id}/receive`)) };
}

test('a decline gives the processor’s message, and neither ends nor extends the order', async () => {
  const { ann, listing } = await stall(server);
  const order = await checkOut(ann, listing.id);
  expect(await payFor(ann, order, '4000 0000 0000 9995')).toMatchObject({
    status: 402,
    body: { message: 'Your card has insufficient funds.' },
  });
  expect((await ok(payFor(ann, order, '4000000000003220'))).status).toBe('requires_action');
  expect(await readOrder(ann, order)).toEqual(order);

  for (let tries = 0; tries < 9; tries++) await payFor(ann, order, '4000000000000002');
  const again = await buy(ann, listing.id);
  expect(again).toMatchObject({ id: order.id, status: 'paid', payDeadline: order.payDeadline });
  expect(again.paymentIntentId).not.toBe(order.paymentIntentId);
});

test('a 500 from the processor does not spoil the rest of a checkout', async () => {
  const { ann, listing } = await stall(server);
  faults.failAfter.add('POST /v1/payment_intents');
  await expect(checkOut(ann, listing.id)).rejects.toThrow('processor_unavailable');
  faults.failAfter.clear();
  expect((await buy(ann, listing.id)).status).toBe('paid');
});

test('a payment at 10:01 charges nothing', async () => {
  const { ann, listing } = await stall(server);
  const order = await checkOut(ann, listing.id);
  await server.advance(601);
  expect((await payFor(ann, order)).status).toBe(409);
  expect(await processorObjects(server, 'pi', order.id)).toMatchObject([{ status: 'canceled' }]);
  expect(await readListing(ann, listing)).toMatchObject({ status: 'active', beingPurchased: false });
});

test('until the processor cancels, the lock holds and a late payment buys the item', async () => {
  const { ann, bob, listing } = await stall(server);
  const order = await checkOut(ann, listing.id);
  faults.failBefore.add('POST /v1/payment_intents/:id/cancel');
  await server.advance(601);
  expect((await bob.post('/orders', { listingId: listing.id })).body.code).toBe('being_purchased');
  await ok(payFor(ann, order));
  expect((await readListing(ann, listing)).status).toBe('sold');
});

test('a lost, late or repeated webhook changes no outcome', async () => {
  const { seller, ann, listing } = await stall(server, {}, { quantity: 3 });
  faults.loseWebhooks = true;
  const order = await buy(ann, listing.id);
  await server.advance(601);
  expect((await readOrder(ann, order)).status).toBe('paid');
  faults.loseWebhooks = false;
  const intent = await read(server.ctx, 'pi', order.paymentIntentId);
  const types = ['succeeded', 'succeeded', 'payment_failed', 'canceled'];
  await Promise.all(types.map((type) => sendPaymentEvent(server.ctx, `payment_intent.${type}`, intent)));
  expect((await readOrder(ann, order)).status).toBe('paid');
  expect((await ok(seller.get(`/items/${listing.itemId}`))).quantity).toBe(2);
  expect(await alerts(seller, 'sold')).toHaveLength(1);
});

test('a forged or stale webhook is refused, and even a signed one is not believed', async () => {
  const { ann, listing } = await stall(server);
  const order = await checkOut(ann, listing.id);
  const event = {
    id: 'evt_1',
    object: 'event',
    type: 'payment_intent.succeeded',
    data: { object: { id: order.paymentIntentId, object: 'payment_intent', status: 'succeeded' } },
  };
  const send = async (signing) => {
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload: JSON.stringify(event),
      ...signing,
    });
    return (await server.nobody.post('/webhooks/stripe/payments', event, { 'stripe-signature': signature }))
      .status;
  };
  const secret = webhookSecret(server.ctx, 'payments');
  expect([
    await send({ secret: 'whsec_guess' }),
    await send({ secret, timestamp: 1000 }),
    await send({ secret }),
  ]).toEqual([400, 400, 200]);
  expect((await server.nobody.post('/webhooks/stripe/payments')).status).toBe(400);
  expect((await readOrder(ann, order)).status).toBe('awaiting_payment');
});

test('money that lands on a cancelled order is refunded', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await checkOut(ann, listing.id);
  faults.failBefore.add('POST /v1/payment_intents/:id/cancel');
  await suspend(server, seller);
  await ok(payFor(ann, order));
  await server.advance(60);
  expect(await readOrder(ann, order)).toMatchObject({ status: 'cancelled', refundStatus: 'succeeded' });
  expect((await readOrder(seller, order)).shipTo).toBeNull();
  expect(await processorObjects(server, 're', order.paymentIntentId)).toMatchObject([{ amount: 4700 }]);
});

test('a transfer that went through but answered 500 is paid once, even when retried a day later', async () => {
  const { ann, order, receive } = await shipped();
  faults.failAfter.add('POST /v1/transfers');
  expect((await receive()).status).toBe('delivered');
  faults.failAfter.clear();
  await server.advance(DAY + HOUR);
  expect((await readOrder(ann, order)).payoutStatus).toBe('released');
  expect(await transfers(order)).toHaveLength(1);
});

test('a payout to a restricted account fails, and goes once the account is back', async () => {
  const { seller, order, receive } = await shipped();
  const { payoutAccountId } = await ok(seller.get('/me'));
  await setAccountActive(server.ctx, payoutAccountId, false);
  expect((await receive()).payoutStatus).toBe('failed');
  await setAccountActive(server.ctx, payoutAccountId, true);
  await server.advance(HOUR);
  expect(await transfers(order)).toMatchObject([{ destination: payoutAccountId }]);
});

test('a chargeback freezes a held payout', async () => {
  const { order, receive } = await shipped('4000000000000259');
  await receive();
  await server.advance(DAY);
  expect(await server.sql('select chargeback, payout_status from orders where id = $1', [order.id])).toEqual([
    { chargeback: 'open', payout_status: 'held' },
  ]);
  expect(await transfers(order)).toEqual([]);
});

test('a chargeback reverses a sent payout, with no webhook, and winning it pays again', async () => {
  const { ann, order, receive } = await shipped();
  await receive();
  await server.advance(0);
  const dispute = {
    id: 'dp_1',
    object: 'dispute',
    amount: 4700,
    status: 'needs_response',
    payment_intent: order.paymentIntentId,
  };
  await keep(server.ctx, 'dp', dispute, order.paymentIntentId);
  await server.advance(7 * DAY);
  expect((await readOrder(ann, order)).payoutStatus).toBe('reversed');
  await sendPaymentEvent(
    server.ctx,
    'charge.dispute.closed',
    await keep(server.ctx, 'dp', { ...dispute, status: 'won' }),
  );
  expect((await transfers(order)).map((transfer) => transfer.reversed).sort()).toEqual([false, true]);
});

test('the stand-in and an open checkout survive a restart', async () => {
  const first = await startTestServer();
  const { ann, listing } = await stall(first);
  const order = await checkOut(ann, listing.id);
  await first.stop();
  const second = await startTestServer(first.settings);
  const annAgain = new Collector(second.url, ann.token, ann);
  await ok(payFor(annAgain, order));
  expect((await readOrder(annAgain, order)).status).toBe('paid');
  await second.stop();
});

test('receiving or refunding again, as a retry after a crash does, is answered and moves nothing', async () => {
  const { order, receive } = await shipped();
  expect(await receive()).toEqual(await receive());
  expect(await transfers(order)).toHaveLength(1);

  const { seller, ann, listing } = await stall(server);
  const cancel = `/orders/${(await buy(ann, listing.id)).id}/cancel`;
  expect(await ok(seller.post(cancel))).toEqual(await ok(seller.post(cancel)));
  expect((await ok(seller.get(`/items/${listing.itemId}`))).quantity).toBe(1);
});

test('a suspended seller can repair their payout account and be paid, but not open one', async () => {
  const { seller, bob, order, receive } = await shipped();
  await setAccountActive(server.ctx, (await ok(seller.get('/me'))).payoutAccountId, false);
  await Promise.all([suspend(server, seller), suspend(server, bob)]);
  expect((await receive()).payoutStatus).toBe('failed');

  const { url } = await ok(seller.post('/payouts/link', { country: 'US' }));
  await server.nobody.get(`${new URL(url).pathname}?finish=1`);
  await server.advance(HOUR);
  expect(await transfers(order)).toMatchObject([{ amount: 4364 }]);
  expect((await bob.post('/payouts/link', { country: 'US' })).body.code).toBe('suspended');
});

async function chargeBack(order, status) {
  const dispute = {
    id: `dp_${order.id}`,
    object: 'dispute',
    amount: order.totalCents,
    status,
    payment_intent: order.paymentIntentId,
  };
  await keep(server.ctx, 'dp', dispute, order.paymentIntentId);
  await sendPaymentEvent(server.ctx, 'charge.dispute.closed', dispute);
}

const latestNews = async (who) => (await alerts(who, 'order_update'))[0]?.text;

test('a chargeback lost before shipping ends the order and gives the piece back, with no second refund', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  await chargeBack(order, 'needs_response');
  expect(await latestNews(seller)).toContain('Do not ship');
  await chargeBack(order, 'lost');
  expect(await readOrder(seller, order)).toMatchObject({ status: 'refunded', refundStatus: 'succeeded' });
  expect((await ok(seller.get(`/items/${listing.itemId}`))).quantity).toBe(1);
  expect(await processorObjects(server, 're', order.paymentIntentId)).toEqual([]);
  expect((await seller.post('/me/deletion')).status).toBe(200);
});

test.each([
  ['won', 'no longer frozen'],
  ['lost', 'will not be paid out'],
])('the seller of a shipped order hears that its chargeback was %s', async (status, news) => {
  const { seller, order } = await shipped();
  await chargeBack(order, 'needs_response');
  await chargeBack(order, status);
  expect(await latestNews(seller)).toContain(news);
  expect((await readOrder(seller, order)).status).toBe('shipped');
});

test('a winner whose seller is suspended is not told that they failed to pay', async () => {
  const { seller, ann, listing } = await stall(server, { startBidCents: 1000 });
  await ok(bid(ann, listing, 1000));
  await server.advance(DAY);
  await suspend(server, seller);
  expect(await latestNews(ann)).toContain('No payment is due');
});
