import { expect, test } from 'vitest';
import { keep, read } from '#local/payments/ledger.ts';
import { payOutToBank, sendPaymentEvent } from '#local/payments/stand_in.ts';
import {
  alerts,
  becomeSeller,
  buy,
  HOUR,
  listNewItem,
  processorObjects,
  readOrder,
  SHIPMENT,
  stall,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const inCrowns = await serverForFile({ LOG_LEVEL: 'silent', CURRENCY: 'CZK' });
const { ctx } = server;

/** The buyer pays 4,700, of which the seller's share is 4,364. */
async function sale() {
  const { seller, ann, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  const { paymentIntentId } = order;
  return {
    seller,
    ann,
    order,
    async deliver() {
      await ok(seller.post(`/orders/${order.id}/ship`, SHIPMENT));
      await ok(ann.post(`/orders/${order.id}/receive`));
    },
    async dispute(status, amount = 4700) {
      const dispute = {
        id: `dp_${order.id}`,
        object: 'dispute',
        amount,
        status,
        payment_intent: paymentIntentId,
      };
      await sendPaymentEvent(ctx, 'charge.dispute.updated', await keep(ctx, 'dp', dispute, paymentIntentId));
      return readOrder(seller, order);
    },
  };
}

test('only countries that the platform can pay are offered or accepted', async () => {
  const seller = await server.signUp();
  expect((await ok(seller.get('/payments/setup'))).payableCountries).toEqual(['US']);
  expect((await seller.post('/payouts/link', { country: 'BR' })).body.fields).toEqual({
    country: expect.stringContaining('only in US'),
  });
});

test('a seller who signs in by phone is asked for an email', async () => {
  const seller = await server.signUp();
  await server.sql(
    `update logins set channel = 'phone', address = '+15550100001' where auth_id = (select auth_id from users where id = $1)`,
    [seller.id],
  );
  expect((await seller.post('/payouts/link', { country: 'US' })).body.fields).toHaveProperty('email');
  expect(await ok(seller.post('/payouts/link', { country: 'US', email: 'a@example.com' }))).toHaveProperty(
    'url',
  );
});

test('selling is off until the platform settles the currency, and prices then start at its smallest charge', async () => {
  const seller = await inCrowns.signUp();
  const platform = { id: 'platform', country: 'US' };
  await keep(inCrowns.ctx, 'platform', { ...platform, default_currency: 'usd' });
  expect((await ok(seller.get('/payments/setup'))).processor).toBe('off');
  await expect(becomeSeller(seller)).rejects.toThrow('cannot pay sellers in CZK');
  await expect(listNewItem(seller)).rejects.toThrow('selling_off');

  await keep(inCrowns.ctx, 'platform', { ...platform, default_currency: 'czk' });
  await becomeSeller(seller);
  await expect(listNewItem(seller, { priceCents: 1499 })).rejects.toThrow('15.00');
  await expect(listNewItem(seller, { startBidCents: 1499 })).rejects.toThrow('15.00');
  const listing = await listNewItem(seller, { priceCents: 1500, shippingCents: 0 });
  expect((await buy(await inCrowns.signUp(), listing.id)).status).toBe('paid');
});

test('an inquiry takes no money back, and does not stop a refund', async () => {
  const delivered = await sale();
  await delivered.deliver();
  expect(await delivered.dispute('warning_needs_response')).toMatchObject({
    chargeback: 'inquiry',
    payoutStatus: 'released',
    payoutCents: 4364,
  });

  const { seller, order, dispute } = await sale();
  await dispute('warning_under_review');
  expect(await ok(seller.post(`/orders/${order.id}/cancel`))).toMatchObject({
    refundStatus: 'succeeded',
    refundedCents: 4700,
  });
});

test('a partial dispute takes only its share of the payout, which comes back if it is won', async () => {
  const { deliver, dispute } = await sale();
  await deliver();
  expect(await dispute('needs_response', 1175)).toMatchObject({ chargeback: 'part_open', payoutCents: 3273 });
  expect(await dispute('won', 1175)).toMatchObject({ chargeback: 'won', payoutCents: 4364 });
});

test('after a partial dispute is lost the order carries on, and a refund gives only the rest', async () => {
  const { seller, order, dispute } = await sale();
  expect(await dispute('lost', 700)).toMatchObject({ status: 'paid', chargeback: 'part_lost' });
  expect((await ok(seller.post(`/orders/${order.id}/cancel`))).refundStatus).toBe('succeeded');
  expect(await processorObjects(server, 're', order.paymentIntentId)).toMatchObject([{ amount: 4000 }]);
});

test('a refund that the bank declines is tried again, and the buyer is told once', async () => {
  const { seller, ann, order } = await sale();
  const payment = await read(ctx, 'pi', order.paymentIntentId);
  await keep(ctx, 'pi', { ...payment, cardClosed: true });
  expect((await ok(seller.post(`/orders/${order.id}/cancel`))).refundStatus).toBe('failed');
  await server.advance(HOUR);
  await keep(ctx, 'pi', payment);
  await server.advance(HOUR);
  expect(await readOrder(ann, order)).toMatchObject({ refundStatus: 'succeeded', refundedCents: 4700 });
  expect(
    (await alerts(ann, 'order_update')).filter(({ text }) => text.includes('could not be refunded')),
  ).toHaveLength(1);
});

test('a seller hears once that their bank refused a payout, and sees why until one arrives', async () => {
  const seller = await becomeSeller(await server.signUp());
  const { payoutAccountId } = await ok(seller.get('/me'));
  await payOutToBank(ctx, payoutAccountId, 'The bank account has been closed.');
  expect(await alerts(seller, 'payout_failed')).toHaveLength(1);
  expect((await ok(seller.get('/payouts'))).bankProblem).toBe('The bank account has been closed.');
  expect(await alerts(seller, 'payout_failed')).toHaveLength(1);
  await payOutToBank(ctx, payoutAccountId, null);
  expect(await ok(seller.get('/payouts'))).toEqual({ country: 'US', payoutsEnabled: true });
});
