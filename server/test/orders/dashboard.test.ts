import { afterEach, expect, test } from 'vitest';
import { refundByHand, reverseByHand } from '#local/payments/dashboard.ts';
import { keep } from '#local/payments/ledger.ts';
import { sendPaymentEvent, standIn } from '#local/payments/stand_in.ts';
import { alerts, buy, DAY, HOUR, processorObjects, readOrder, SHIPMENT, stall } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const { ctx } = server;
const { faults } = standIn(ctx);

afterEach(() => {
  faults.loseWebhooks = false;
  faults.failAfter.clear();
});

/** The buyer pays 4,700, of which the fee is 336 and the seller's share 4,364. */
async function sale() {
  const { seller, ann, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  return {
    seller,
    ann,
    order,
    read: () => readOrder(seller, order),
    refund: (cents) => refundByHand(ctx, order.paymentIntentId, cents),
    reverse: (cents) => reverseByHand(ctx, order.id, cents),
    stock: async () => (await ok(seller.get(`/items/${listing.itemId}`))).quantity,
    sellerHas: async () =>
      (await processorObjects(server, 'tr', order.id)).reduce(
        (net, { amount, amount_reversed }) => net + amount - amount_reversed,
        0,
      ),
    async deliver() {
      await ok(seller.post(`/orders/${order.id}/ship`, SHIPMENT));
      await ok(ann.post(`/orders/${order.id}/receive`));
    },
  };
}

const fail = async (refund) =>
  sendPaymentEvent(ctx, 'refund.failed', await keep(ctx, 're', { ...refund, status: 'failed' }));

test('a whole refund before shipping ends the order and gives the piece back', async () => {
  const { seller, order, read, refund, stock } = await sale();
  await refund();
  expect(await read()).toMatchObject({ status: 'refunded', refundStatus: 'succeeded', payoutStatus: null });
  expect(await stock()).toBe(1);
  expect((await seller.post(`/orders/${order.id}/ship`, SHIPMENT)).status).toBe(409);
});

test('a whole refund stops the payout even if its webhook is lost', async () => {
  const { read, refund, deliver, sellerHas, stock } = await sale();
  faults.loseWebhooks = true;
  await refund();
  await deliver();
  expect(await read()).toMatchObject({ status: 'refunded', payoutCents: 0 });
  expect([await sellerHas(), await stock()]).toEqual([0, 0]);
});

test('partial refunds shrink the payout, before and after it is sent, until nothing is left', async () => {
  const { seller, read, refund, deliver, sellerHas } = await sale();
  await refund(1175);
  expect(await read()).toMatchObject({ status: 'paid', refundedCents: 1175, payoutCents: 3273 });
  await deliver();
  expect(await sellerHas()).toBe(3273);
  await refund(1175);
  expect(await sellerHas()).toBe(2182);
  expect(await read()).toMatchObject({ status: 'delivered', payoutStatus: 'released', payoutCents: 2182 });
  await refund();
  expect(await sellerHas()).toBe(0);
  expect(await read()).toMatchObject({ status: 'refunded', payoutStatus: 'reversed' });
  expect((await alerts(seller, 'order_update')).map(({ text }) => text)).toContainEqual(
    expect.stringContaining('had $10.91 of its payout taken back'),
  );
});

test('a seller’s refund after a partial one gives the buyer the rest', async () => {
  const { seller, order, refund } = await sale();
  await refund(700);
  expect((await ok(seller.post(`/orders/${order.id}/cancel`))).refundStatus).toBe('succeeded');
  const refunds = await processorObjects(server, 're', order.paymentIntentId);
  expect(refunds.map(({ amount }) => amount).sort()).toEqual([4000, 700]);
});

test('a reversal is made once, though its webhook is lost and it answers 500', async () => {
  const { read, refund, deliver, sellerHas } = await sale();
  await deliver();
  faults.loseWebhooks = true;
  faults.failAfter.add('POST /v1/transfers/:id/reversals');
  await refund(2350);
  await server.advance(7 * DAY);
  await server.advance(DAY + HOUR);
  expect([await sellerHas(), (await read()).payoutCents]).toEqual([2182, 2182]);
});

test('a reversal that the seller’s balance cannot cover is tried again', async () => {
  const { seller, read, refund, deliver, sellerHas } = await sale();
  const account = { id: (await ok(seller.get('/me'))).payoutAccountId, active: true };
  await deliver();
  await keep(ctx, 'acct', { ...account, isEmpty: true });
  await refund();
  expect(await read()).toMatchObject({ status: 'refunded', payoutStatus: 'released', payoutCents: 4364 });
  await keep(ctx, 'acct', account);
  await server.advance(HOUR);
  expect(await sellerHas()).toBe(0);
});

test('a reversal by hand stands, and counts towards a refund that follows', async () => {
  const { read, refund, reverse, deliver, sellerHas } = await sale();
  await deliver();
  await reverse(1091);
  expect((await read()).payoutCents).toBe(3273);
  await refund(1175);
  expect(await sellerHas()).toBe(3273);
  await reverse();
  await server.advance(7 * DAY);
  expect(await read()).toMatchObject({ status: 'delivered', payoutStatus: 'reversed', payoutCents: 0 });
  expect(await sellerHas()).toBe(0);
});

test('a partial refund that fails restores the seller’s share, and a whole one is made again', async () => {
  const { order, read, refund, deliver, sellerHas } = await sale();
  await deliver();
  await fail(await refund(1175));
  expect(await sellerHas()).toBe(4364);
  await fail(await refund());
  expect(await read()).toMatchObject({ refundStatus: 'succeeded', refundedCents: 4700 });
  const refunds = await processorObjects(server, 're', order.paymentIntentId);
  expect(refunds.filter(({ status }) => status === 'succeeded')).toMatchObject([{ amount: 4700 }]);
  expect(await sellerHas()).toBe(0);
});

test('a refund that races the payout is still taken off it', async () => {
  const sales = [await sale(), await sale(), await sale()];
  for (const { seller, ann, order, refund } of sales) {
    await ok(seller.post(`/orders/${order.id}/ship`, SHIPMENT));
    await Promise.all([ann.post(`/orders/${order.id}/receive`), refund(2350)]);
  }
  await server.advance(HOUR);
  for (const { sellerHas } of sales) expect(await sellerHas()).toBe(2182);
});
