import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { refundByHand } from '#local/payments/dashboard.ts';
import { standIn } from '#local/payments/stand_in.ts';
import {
  becomeSeller,
  bid,
  DAY,
  HOUR,
  newModerator,
  payFor,
  SHIPMENT,
  stockShop,
  TEST_ADDRESS,
} from '#test/market.ts';
import { serverForFile } from '#test/server.ts';
import { audit } from './money_audit.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const { faults } = standIn(server.ctx);
const moderator = await newModerator(server);
const PIECES = 4;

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

const some = (choices, n) =>
  choices.filter((_, index) => (1 + (n % (2 ** choices.length - 1))) & (1 << index));

async function pay(buyer, wanted, n) {
  const order = await buyer.post('/orders', { ...wanted, shipTo: TEST_ADDRESS });
  return order.body.clientSecret && n % 7 ? payFor(buyer, order.body, pick(CARDS, n)) : order;
}

/** Each is tried whether or not it is allowed just then. `n` makes its choices. */
const MOVES = {
  list: ({ shop, stock }, n) =>
    shop.post('/listings', {
      itemId: pick(stock, n).itemId,
      shippingCents: n % 700,
      ...(n % 4
        ? { type: 'buy_now', priceCents: 100 + n, keepListed: n % 2 === 1 }
        : { type: 'auction', startBidCents: 100, reserveCents: 100 + (n % 2000), durationDays: 1 }),
    }),
  bid: ({ buyers, listings }, n) => listings[0] && bid(pick(buyers, n), listings[0], n),
  buy: ({ buyers, listings }, n) => listings[0] && pay(pick(buyers, n), { listingId: listings[0].id }, n),
  basket: ({ buyers, listings }, n) =>
    pay(pick(buyers, n), { listingIds: some(listings, n).map(({ id }) => id) }, n),
  async deal({ shop, buyers, stock, spare }, n) {
    const give = n % 2 ? [] : [spare];
    const get = some(stock, n).map((piece) => ({ ...piece, quantity: n % 5 ? 1 : 2 }));
    const cashCents = give.length > 0 ? pick([0, 100 + n, -100 - n], n) : 100 + n;
    const {
      body: { id },
      ...sent
    } = await pick(buyers, n).post('/offers', { toUserId: shop.id, get, give, cashCents });
    if (!id) return sent;
    const accepted = await shop.post(`/offers/${id}/accept`);
    const sides = n % 11 > 1 ? [pick(buyers, n), shop] : [pick(buyers, n)];
    return [accepted, ...(await Promise.all(sides.map((side) => pay(side, { offerId: id }, n))))];
  },
  missing: ({ seller, order }, n) =>
    order && seller.post(`/orders/${order.id}/missing`, { positions: [n % order.lines] }),
  ship: ({ seller, order }) => order && seller.post(`/orders/${order.id}/ship`, SHIPMENT),
  receive: ({ buyer, order }) => order && buyer.post(`/orders/${order.id}/receive`),
  dispute: ({ buyer, order }) => order && buyer.post(`/orders/${order.id}/dispute`, { reason: 'Bent' }),
  cancel: ({ buyer, seller, order }, n) =>
    order && pick([buyer, seller], n).post(`/orders/${order.id}/cancel`),
  settle: ({ order }, n) =>
    order && moderator.post(`/orders/${order.id}/settle`, { outcome: pick(['refund', 'release'], n) }),
  async refundByHand({ orders }, n) {
    const paymentId = pick(orders, n)?.payment_intent_id;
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
  fc.constantFrom(...Object.keys(MOVES), 'list', 'basket', 'deal', 'missing', 'ship', 'ship'),
  fc.noBias(fc.nat(9999)),
);

/** How things stand, for the next pair of moves. */
async function look(itemIds) {
  const listings = await server.sql(
    `select id from listings where item_id = any($1) and status in ('active', 'ended_sold') order by id desc`,
    [itemIds],
  );
  const orders = await server.sql(
    `select orders.*, count(*)::integer as lines from orders join order_lines on order_id = id
    where item_id = any($1) group by id order by id desc`,
    [itemIds],
  );
  const open = orders.filter(({ status }) => !['cancelled', 'refunded', 'delivered'].includes(status));
  return { listings, orders, likely: open.length > 0 ? open : orders };
}

const kindOf = (order) =>
  order.partner_id ? 'trade' : order.offer_id ? 'offer' : order.lines.length > 1 ? 'basket' : 'single';

test('every cent charged is held, paid out, refunded or our fee, no piece is sold twice and no hold is left', async () => {
  const people = await Promise.all([1, 2, 3].map(() => server.signUp().then(becomeSeller)));
  const [shop, ...buyers] = people;
  const person = (id) => people.find((who) => who.id === id);
  const reached = new Set();

  // Moves come in pairs, which race.
  const story = fc.array(fc.noBias(fc.tuple(move, move)), { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(story, async (pairs) => {
      const listed = { quantity: PIECES, keepListed: true };
      const stock = await stockShop(shop, [
        { ...listed, priceCents: 406 },
        { ...listed, priceCents: 1999, category: 'toys' },
        { quantity: PIECES },
      ]);
      const [spare] = await stockShop(buyers[0], [{ quantity: PIECES }]);
      const itemIds = [...stock, spare].map((piece) => piece.itemId);
      for (const pair of pairs) {
        const { likely, ...seen } = await look(itemIds);
        const replies = await Promise.all(
          pair.map(([name, n]) => {
            const order = pick(likely, n);
            const sides = { buyer: person(order?.buyer_id), seller: person(order?.seller_id) };
            return MOVES[name]({ shop, buyers, stock, spare, order, ...sides, ...seen }, n);
          }),
        );
        for (const reply of replies.flat()) expect(reply?.status ?? 200).toBeLessThan(500);
      }
      faults.failAfter.clear();
      for (const seconds of [7 * DAY, DAY + HOUR, 7 * DAY, HOUR]) await server.advance(seconds);
      for (const order of await audit(server, itemIds, PIECES)) {
        reached.add(order.status).add(`${order.status} ${kindOf(order)}`);
        if (order.line_refund_cents > 0) reached.add('a missing line');
      }
      // Or each later story would wait for these to be polled every week.
      await server.sql('update orders set check_at = null');
    }),
    { seed: 7, numRuns: 12, endOnFailure: true },
  );
  const delivered = ['single', 'basket', 'offer', 'trade'].map((kind) => `delivered ${kind}`);
  expect([...reached]).toEqual(
    expect.arrayContaining([...delivered, 'refunded', 'cancelled', 'a missing line']),
  );
});
