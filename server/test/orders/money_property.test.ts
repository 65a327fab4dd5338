import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { refundByHand } from '#local/payments/dashboard.ts';
import { standIn } from '#local/payments/stand_in.ts';
import { becomeSeller, bid, DAY, HOUR, newModerator, payFor, SHIPMENT, TEST_ADDRESS } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const { faults } = standIn(server.ctx);
const moderator = await newModerator(server);
const PIECES = 3;

const CARDS = [
  '4242424242424242',
  '4242424242424242',
  '4242424242424242',
  '4000000000000002',
  '4000000000000259',
];
const UNRELIABLE = [
  'POST /v1/transfers',
  'POST /v1/transfers/:id/reversals',
  'POST /v1/refunds',
  'POST /v1/payment_intents/:id/cancel',
];
const pick = (choices, n) => choices[n % choices.length];

/** Each is tried whether or not it is allowed just then. `n` makes its choices. */
const MOVES = {
  list: ({ seller, item }, n) =>
    seller.post('/listings', {
      itemId: item.id,
      shippingCents: n % 700,
      ...(n % 3
        ? { type: 'buy_now', priceCents: 100 + n }
        : { type: 'auction', startBidCents: 100, reserveCents: 100 + (n % 2000), durationDays: 1 }),
    }),
  bid: ({ buyers, listing }, n) => listing && bid(pick(buyers, n), listing, n),
  async buy({ buyers, listing }, n) {
    const order =
      listing && (await pick(buyers, n).post('/orders', { listingId: listing.id, shipTo: TEST_ADDRESS }));
    return order?.body.clientSecret && n % 7 ? payFor(pick(buyers, n), order.body, pick(CARDS, n)) : order;
  },
  ship: ({ seller, order }) => order && seller.post(`/orders/${order.id}/ship`, SHIPMENT),
  receive: ({ buyer, order }) => order && buyer.post(`/orders/${order.id}/receive`),
  dispute: ({ buyer, order }) => order && buyer.post(`/orders/${order.id}/dispute`, { reason: 'Bent' }),
  cancel: ({ buyer, seller, order }, n) =>
    order && pick([buyer, seller], n).post(`/orders/${order.id}/cancel`),
  settle: ({ order }, n) =>
    order && moderator.post(`/orders/${order.id}/settle`, { outcome: pick(['refund', 'release'], n) }),
  async refundByHand({ orders }, n) {
    const paymentId = pick(orders, n)?.paymentIntentId;
    // The processor refuses it for a payment that is open, disputed or used up.
    if (paymentId)
      await refundByHand(server.ctx, paymentId, n % 4 ? 1 + (n % 90) : undefined).catch(() => null);
  },
  wait: (_, n) => server.advance(pick([90, 601, DAY, DAY, 2 * DAY, 14 * DAY], n)),
  falter(_, n) {
    faults.loseWebhooks = n % 2 === 0;
    faults.failAfter = new Set([pick(UNRELIABLE, n)]);
  },
};

const move = fc.tuple(
  fc.constantFrom(...Object.keys(MOVES), 'list', 'list', 'buy', 'buy', 'buy', 'ship', 'bid'),
  fc.noBias(fc.nat(9999)),
);
const sum = (objects) => objects.reduce((total, { amount }) => total + amount, 0);

async function audit({ seller, item }) {
  const orders = await server.sql('select * from orders where item_id = $1', [item.id]);
  const objects = (await server.sql('select body from test_processor_objects')).map((row) => row.body);
  for (const order of orders) {
    const ofOrder = (kind) =>
      objects.filter(({ object, transfer_group }) => object === kind && transfer_group === order.id);
    const charges = ofOrder('payment_intent').filter(({ status }) => status === 'succeeded');
    const refunded = sum(
      objects.filter(
        ({ object, payment_intent }) =>
          object === 'refund' && charges.some(({ id }) => id === payment_intent),
      ),
    );
    const paidOut = ofOrder('transfer').reduce((net, sent) => net + sent.amount - sent.amount_reversed, 0);
    const total = order.item_cents + order.shipping_cents;
    const fee =
      paidOut > 0 ? Math.round((Math.round(order.item_cents * 0.08) * (total - refunded)) / total) : 0;
    const isHeld = ['paid', 'shipped', 'disputed'].includes(order.status) || order.chargeback === 'open';
    expect(sum(charges)).toBe(['awaiting_payment', 'cancelled'].includes(order.status) ? 0 : total);
    expect((isHeld ? total - refunded : 0) + paidOut + refunded + fee).toBe(sum(charges));
    expect([order.paid_out_cents, order.refunded_cents]).toEqual([paidOut, refunded]);
    if (paidOut > 0) expect(order.status).toBe('delivered');
    if (refunded === total) expect(order.status).toBe('refunded');
  }
  const gone = orders.filter((order) => order.charge_id && !(order.status === 'refunded' && !order.tracking));
  expect(gone.length + (await ok(seller.get(`/items/${item.id}`))).quantity).toBe(PIECES);
  expect(new Set(gone.map((order) => order.listing_id)).size).toBe(gone.length);
  return orders;
}

test('every cent charged is held, paid out, refunded or our fee, and no piece is sold twice', async () => {
  const seller = await becomeSeller(await server.signUp());
  const buyers = [await server.signUp(), await server.signUp()];
  const collection = await seller.addCollection({ mode: 'for_sale' });
  const photoUrls = [await seller.addPhoto()];
  const reached = new Set();

  // Moves come in pairs, which race.
  const story = fc.array(fc.noBias(fc.tuple(move, move)), { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(story, async (pairs) => {
      const item = await seller.addItem(collection.id, { quantity: PIECES, photoUrls });
      const newest = (table) =>
        server.ctx.db
          .selectFrom(table)
          .selectAll()
          .where('itemId', '=', item.id)
          .orderBy('id', 'desc')
          .execute();
      for (const pair of pairs) {
        const [[listing], orders] = await Promise.all([newest('listings'), newest('orders')]);
        const open = orders.filter(({ status }) => !['cancelled', 'refunded', 'delivered'].includes(status));
        const replies = await Promise.all(
          pair.map(([name, n]) => {
            const order = pick(open.length > 0 ? open : orders, n);
            return MOVES[name](
              {
                seller,
                buyers,
                item,
                listing,
                orders,
                order,
                buyer: buyers.find(({ id }) => id === order?.buyerId),
              },
              n,
            );
          }),
        );
        for (const reply of replies) expect(reply?.status ?? 200).toBeLessThan(500);
      }
      faults.failAfter.clear();
      for (const seconds of [7 * DAY, DAY + HOUR, 2 * DAY, HOUR]) await server.advance(seconds);
      for (const { status } of await audit({ seller, item })) reached.add(status);
    }),
    { seed: 7, numRuns: 12, endOnFailure: true },
  );
  expect([...reached]).toEqual(expect.arrayContaining(['delivered', 'refunded', 'cancelled']));
});
