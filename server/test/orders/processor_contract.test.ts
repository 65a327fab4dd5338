import { randomUUID } from 'node:crypto';
import { minimumCharge } from '@vitrine/domain/market/processor_rules';
import Stripe from 'stripe';
import { expect, test } from 'vitest';
import { processor } from '#adapters/payments.ts';
import { ProcessorRefusal } from '#adapters/processor_refusal.ts';
import { StripeProcessor } from '#adapters/stripe_processor.ts';
import { becomeSeller, payFor } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

// What the server believes of Stripe. `npm test` asks the stand-in, and `npm run stripe-sandbox` asks Stripe.

async function standIn() {
  const server = await serverForFile();
  const seller = await becomeSeller(await server.signUp());
  const cards = { good: '4242424242424242', chargedBack: '4000000000000259' };
  return {
    stripe: await processor(server.ctx),
    currency: server.ctx.config.CURRENCY,
    accountId: (await ok(seller.get('/me'))).payoutAccountId,
    pay: (payment, card) => ok(payFor(seller, payment, cards[card])),
  };
}

function sandbox({
  STRIPE_SANDBOX_KEY: secretKey,
  STRIPE_SANDBOX_SELLER: accountId,
  CURRENCY: currency = 'USD',
}) {
  const cards = { good: 'pm_card_bypassPending', chargedBack: 'pm_card_createDispute' };
  return {
    stripe: new StripeProcessor({ secretKey, webhookSecrets: {} }, currency),
    currency,
    accountId,
    pay: ({ id }, card) =>
      new Stripe(secretKey).v1.paymentIntents.confirm(id, { payment_method: cards[card] }),
  };
}

const { stripe, currency, accountId, pay } = process.env.AGAINST_SANDBOX
  ? sandbox(process.env)
  : await standIn();
const amountCents = 100 * minimumCharge(currency);

async function charge(card = 'good') {
  const orderId = randomUUID();
  const payment = await stripe.createPayment({ orderId, amountCents, currency }, orderId);
  await pay(payment, card);
  return { orderId, ...(await stripe.readPayment(payment.id)) };
}

test('the platform settles the currency, and a new seller gets a link but cannot yet be paid', async () => {
  const { country, settlesCurrency } = await stripe.sellers.platform();
  expect(settlesCurrency).toBe(true);
  const [seller, key] = [{ country, email: 'seller@example.com' }, randomUUID()];
  const id = await stripe.sellers.create(seller, key);
  expect(await stripe.sellers.create(seller, key)).toBe(id);
  expect(await stripe.sellers.onboardingLink(id, 'https://example.com/app/payouts')).toMatch(/^http/);
  expect(await stripe.sellers.canBePaid(id)).toBe(false);
  expect(await stripe.sellers.failedPayoutOf(id)).toBeUndefined();
});

test('a payment is made once for its key, is refused below the minimum, and can be cancelled', async () => {
  const smallest = { orderId: randomUUID(), amountCents: minimumCharge(currency), currency };
  const payment = await stripe.createPayment(smallest, smallest.orderId);
  expect(await stripe.createPayment(smallest, smallest.orderId)).toEqual(payment);
  expect((await stripe.cancelPayment(payment.id)).state).toBe('cancelled');
  const tooSmall = { ...smallest, amountCents: smallest.amountCents - 1 };
  await expect(stripe.createPayment(tooSmall, randomUUID())).rejects.toThrow(ProcessorRefusal);
});

test('a payment that got there first wins over its cancellation', async () => {
  expect(await stripe.cancelPayment((await charge()).id)).toMatchObject({
    state: 'succeeded',
    amountCents,
    currency,
  });
});

test('refunds add up to the charge, and no further', async () => {
  const { id } = await charge();
  await stripe.refundPart(id, 700, randomUUID());
  await stripe.refundPart(id, amountCents - 700, randomUUID());
  await expect(stripe.refundPart(id, 1, randomUUID())).rejects.toThrow(ProcessorRefusal);
  expect(await stripe.refundsOf(id)).toMatchObject({ cents: amountCents, count: 2 });
});

test('transfers cannot pass their charge, and what was reversed can be sent again', async () => {
  const { orderId, chargeId } = await charge();
  const send = (amountCents) =>
    stripe.createTransfer({ orderId, chargeId, accountId, amountCents, currency }, randomUUID());
  expect(await stripe.sellers.canBePaid(accountId)).toBe(true);
  await send(amountCents);
  await expect(send(700)).rejects.toThrow(ProcessorRefusal);
  await stripe.reverseTransfer((await stripe.transfersOf(orderId)).standing[0].id, 700, randomUUID());
  await send(700);
  expect(await stripe.transfersOf(orderId)).toMatchObject({
    netCents: amountCents,
    ourMoves: 3,
    reversedByHandCents: 0,
  });
});

test('a charge that is charged back cannot be refunded', async () => {
  const { id } = await charge('chargedBack');
  await expect
    .poll(() => stripe.disputeOf(id, amountCents), { interval: 1000 })
    .toEqual({ chargeback: 'open', partDisputedCents: 0 });
  await expect(stripe.refundPart(id, amountCents, randomUUID())).rejects.toThrow(ProcessorRefusal);
});
