import { ORDER_STATUS_LABELS } from '@vitrine/domain/market/order_states';
import { describe, expect, test } from 'vitest';
import { keep } from '#local/payments/ledger.ts';
import { setAccountActive } from '#local/payments/stand_in.ts';
import {
  bid,
  buy,
  checkOut,
  DAY,
  HOUR,
  newModerator,
  payFor,
  processorObjects,
  readListing,
  readOrder,
  SHIPMENT,
  stall,
  suspend,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const moderator = await newModerator(server);
const leave = (who) => who.post('/me/deletion');

test('the request hides the profile at once, can be repeated, and leaves only orders and the export', async () => {
  const [leaver, other] = [await server.signUp('vanishing'), await server.signUp()];
  const item = await leaver.addItem((await leaver.addCollection({ name: 'Vanishing points' })).id);
  const found = async () => Object.values(await ok(other.get('/search?q=vanishing'))).flat().length;
  expect(await found()).toBe(2);
  expect((await leaver.get('/me/deletion')).status).toBe(404);

  const [request, again] = await Promise.all([ok(leave(leaver)), ok(leave(leaver))]);
  expect(request).toMatchObject({ userId: leaver.id, status: 'pending' });
  expect(again).toEqual(request);
  expect(await found()).toBe(0);
  for (const path of [`/users/${leaver.id}`, `/items/${item.id}`, `/i/${item.id}`, item.photoUrls[0]])
    expect((await other.get(path)).status).toBe(404);
  expect((await leaver.post('/posts', { caption: 'Bye' })).body.code).toBe('deletion_requested');
  for (const path of ['/activity?segment=purchases', '/me/export?format=zip'])
    expect((await leaver.get(path)).status).toBe(200);
});

test('a suspended user can leave, and lifting the suspension does not bring them back', async () => {
  const leaver = await server.signUp();
  await suspend(server, leaver);
  await ok(leave(leaver));
  await ok(moderator.delete(`/moderation/suspensions/${leaver.id}`));
  expect((await moderator.get(`/users/${leaver.id}`)).status).toBe(404);
});

test("a leaver's bids are voided, and their auctions cancelled", async () => {
  const { seller, ann, bob, listing } = await stall(server, { startBidCents: 1000 });
  await ok(bid(bob, listing, 1000));
  await ok(bid(ann, listing, 5000));
  await ok(leave(ann));
  expect(await readListing(bob, listing)).toMatchObject({ currentBidCents: 1000, bidCount: 1 });
  await ok(leave(seller));
  await server.advance(DAY);
  expect(await server.sql('select from order_lines where listing_id = $1', [listing.id])).toEqual([]);
});

test('a payment that races the seller’s request either blocks it or is given back', async () => {
  for (let round = 0; round < 4; round++) {
    const { seller, ann, listing } = await stall(server);
    const order = await checkOut(ann, listing.id);
    const paying = payFor(ann, order);
    if (round % 2) await paying;
    const [request, payment] = await Promise.all([leave(seller), paying]);
    await server.advance(HOUR);
    const { status, refundStatus } = await readOrder(ann, order);
    expect([request.status, status, refundStatus]).toEqual(
      request.status === 409
        ? [409, 'paid', null]
        : [200, 'cancelled', payment.status < 300 ? 'succeeded' : null],
    );
  }
});

const step = (side, name, body) => (sale) => ok(sale[side].post(`/orders/${sale.order.id}/${name}`, body));
const pay = (card) => (sale) => ok(payFor(sale.buyer, sale.order, card));
const ship = step('seller', 'ship', SHIPMENT);
const receive = step('buyer', 'receive');
const dispute = step('buyer', 'dispute', { reason: 'Bent corner' });
const payable = (active) => (sale) => setAccountActive(server.ctx, sale.accountId, active);
const chargeBack = async (sale) => {
  const { id, paymentIntentId } = sale.order;
  const body = {
    id: `dp_${id}`,
    object: 'dispute',
    amount: 4700,
    status: 'needs_response',
    payment_intent: paymentIntentId,
  };
  await keep(server.ctx, 'dp', body, paymentIntentId);
  await step('buyer', 'refresh')(sale);
};
const settle = (outcome) => (sale) => ok(moderator.post(`/orders/${sale.order.id}/settle`, { outcome }));

/** `from` and `purged` are the order's status and payout. `next` happens after the purge, and leads to `end`. */
const STATES = [
  { steps: [], from: 'awaiting_payment', purged: 'cancelled' },
  { steps: [step('buyer', 'cancel')], from: 'cancelled', purged: 'cancelled' },
  {
    steps: [pay()],
    unshipped: true,
    from: 'paid held',
    purged: 'refunded succeeded',
  },
  { steps: [pay(), ship], from: 'shipped held', purged: 'delivered released' },
  {
    steps: [pay(), dispute],
    unshipped: true,
    from: 'disputed held',
    purged: 'refunded succeeded',
  },
  {
    steps: [pay(), ship, dispute],
    from: 'disputed held',
    purged: 'disputed held',
    next: settle('release'),
    end: 'delivered released',
  },
  { steps: [pay(), step('seller', 'cancel')], from: 'refunded succeeded', purged: 'refunded succeeded' },
  { steps: [pay(), ship, receive], from: 'delivered released', purged: 'delivered released' },
  {
    steps: [pay(), ship, payable(false), receive],
    from: 'delivered failed',
    purged: 'delivered failed',
    next: payable(true),
    end: 'delivered released',
  },
  { steps: [pay('4000000000000259'), ship, receive], from: 'delivered held', purged: 'delivered held' },
  { steps: [pay(), ship, receive, chargeBack], from: 'delivered reversed', purged: 'delivered reversed' },
];

async function stateOf({ order }) {
  const [row] = await server.sql('select status, payout_status, refund_status from orders where id = $1', [
    order.id,
  ]);
  return Object.values(row).filter(Boolean).join(' ');
}

describe.each(['buyer', 'seller'])('when the %s leaves', (side) => {
  test(
    'an order in each state comes to its right end, and its money moves once',
    { timeout: 600_000 },
    async () => {
      expect(new Set(STATES.map(({ from }) => from.split(' ')[0]))).toEqual(
        new Set(Object.keys(ORDER_STATUS_LABELS)),
      );
      const sales = [];
      for (const state of STATES) {
        const { seller, ann: buyer, listing } = await stall(server);
        const accountId = (await ok(seller.get('/me'))).payoutAccountId;
        const sale = { seller, buyer, accountId, order: await checkOut(buyer, listing.id), state };
        for (const take of state.steps) await take(sale);
        await server.advance(0);
        expect(await stateOf(sale)).toBe(state.from);

        const refused = side === 'seller' && state.unshipped;
        const reply = await leave(sale[side]);
        expect([reply.status, reply.body.code]).toEqual(
          refused ? [409, 'unshipped_sales'] : [200, undefined],
        );
        expect((await moderator.get(`/users/${sale[side].id}`)).status).toBe(refused ? 200 : 404);
        await readOrder(sale[side], sale.order);
        if (!refused) sales.push(sale);
      }

      await server.advance(30 * DAY);
      for (const sale of sales) {
        expect((await sale[side].get('/me')).status).toBe(401);
        expect((await readOrder(sale[side === 'buyer' ? 'seller' : 'buyer'], sale.order))[side]).toBeNull();
        expect(await stateOf(sale)).toBe(sale.state.purged);
        await sale.state.next?.(sale);
      }

      await server.advance(HOUR);
      for (const sale of sales) {
        const end = sale.state.end ?? sale.state.purged;
        expect(await stateOf(sale)).toBe(end);
        const transfers = await processorObjects(server, 'tr', sale.order.id);
        expect(transfers.filter(({ reversed }) => !reversed)).toHaveLength(
          end === 'delivered released' ? 1 : 0,
        );
      }
    },
  );
});

test('a payout that is still on its way at the purge arrives', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  await ok(seller.post(`/orders/${order.id}/ship`, SHIPMENT));
  await ok(leave(seller));
  await server.advance(0);
  // As if the processor had been out of reach from the delivery until after the purge.
  await server.sql(
    "update orders set status = 'delivered', payout_status = 'releasing', deliver_at = null, check_at = check_at + interval '30 days' where id = $1",
    [order.id],
  );
  await server.advance(29 * DAY);
  expect([(await seller.get('/me')).status, await stateOf({ order })]).toEqual([401, 'delivered releasing']);
  await server.advance(9 * DAY);
  expect(await stateOf({ order })).toBe('delivered released');
});
