import { orderTotal } from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { allowsStep } from '@vitrine/domain/market/order_states';
import { processor } from '#adapters/payments.ts';
import type { Dispute, Refunds } from '#adapters/stripe_processor.ts';
import type { Context } from '#platform/context.ts';
import { afterRefusal, record, type Outcome } from './outcome.ts';
import { idempotencyKey } from './payment.ts';
import { balancePayout } from './paying_out.ts';
import type { StoredOrder } from './repository.ts';
import { isFrozen, owesLineRefund } from './schedule.ts';

/** A transfer, a reversal and a refund each take a round, and news from the processor takes one more. */
const MAX_ROUNDS = 10;

const CHARGEBACK_NEWS = {
  open: "is disputed with the buyer's bank, which freezes its payout.",
  inquiry: "is being looked into by the buyer's bank. No money has been taken back.",
  part_open: "is disputed in part with the buyer's bank. That share of its payout waits.",
  part_lost: 'was charged back in part. Its payout shrinks in proportion.',
  won: 'is no longer frozen: the bank turned the dispute down.',
  lost: 'will not be paid out: the bank gave the buyer their money back.',
};

function chargebackNews(order: StoredOrder, changes: Dispute): Outcome | undefined {
  const { chargeback, partDisputedCents } = changes;
  if (chargeback === order.chargeback && partDisputedCents === order.partDisputedCents) return undefined;
  if (order.chargeback === 'inquiry' && chargeback === 'won') return { changes };
  if (!chargeback || order.payoutStatus === null) return { changes };
  const isUnshipped = order.tracking === null && allowsStep(order.status, 'refundByHand');
  if (isUnshipped && chargeback === 'lost') return { changes, step: 'refundByHand' };
  const advice = isUnshipped && chargeback === 'open' ? ' Do not ship it until the bank decides.' : '';
  return { changes, tell: ['seller', CHARGEBACK_NEWS[chargeback] + advice] };
}

const refundable = (order: StoredOrder): number => orderTotal(order) - order.partDisputedCents;

/** A refund counts whoever started it: the operator can make one in the processor's dashboard. */
function refundNews(order: StoredOrder, { cents }: Refunds): Outcome | undefined {
  if (cents === order.refundedCents) return undefined;
  const changes = { refundedCents: cents };
  if (order.refundStatus || cents < order.refundedCents) return { changes };
  if (cents < refundable(order)) {
    if (cents <= order.refundDueCents) return { changes };
    const amount = formatMoney(cents, order.currency);
    return { changes, tell: ['both', `was refunded in part: ${amount}. Its payout shrinks in proportion.`] };
  }
  // Paid for a trade that has not started.
  if (order.status === 'awaiting_payment') return { changes, step: 'lapse' };
  return { changes, step: order.status === 'delivered' ? 'refundAfterDelivery' : 'refundByHand' };
}

async function completeRefund(
  ctx: Context,
  order: StoredOrder,
  paymentId: string,
  refunds: Refunds,
): Promise<Outcome | undefined> {
  if (!order.refundStatus || order.chargeback === 'open' || order.chargeback === 'part_open')
    return undefined;
  // After a lost chargeback, the bank has already given the money back.
  const byBank = order.chargeback === 'lost';
  if (byBank || refunds.cents >= refundable(order)) {
    const refundStatus = refunds.pending && !byBank ? 'pending' : 'succeeded';
    if (refundStatus === order.refundStatus) return undefined;
    return {
      changes: { refundStatus },
      tell: refundStatus === 'succeeded' ? ['buyer', 'has been refunded.'] : undefined,
    };
  }
  try {
    const rest = refundable(order) - refunds.cents;
    await (
      await processor(ctx)
    ).refundPart(paymentId, rest, idempotencyKey(order, `refund-${refunds.count}-${rest}`));
    return { changes: {} };
  } catch (error) {
    return afterRefusal(ctx, order, error, {
      changes: { refundStatus: 'failed' },
      tell:
        order.refundStatus === 'failed'
          ? undefined
          : ['buyer', 'could not be refunded to your card yet. It is tried again every hour.'],
    });
  }
}

/** The key leaves the amount out, so that of two servers which see different lines only one refunds. */
async function refundMissingLines(
  ctx: Context,
  order: StoredOrder,
  paymentId: string,
  refunds: Refunds,
): Promise<Outcome | undefined> {
  const cents = Math.min(order.refundDueCents, refundable(order)) - refunds.cents;
  if (!owesLineRefund(order) || cents <= 0 || isFrozen(order) || order.chargeback === 'part_open')
    return undefined;
  return (await processor(ctx))
    .refundPart(paymentId, cents, idempotencyKey(order, `lines-${refunds.count}`))
    .then(
      () => ({ changes: {} }),
      (error: unknown) => afterRefusal(ctx, order, error, { changes: {} }),
    );
}

async function nextOutcome(ctx: Context, order: StoredOrder): Promise<Outcome | undefined> {
  const { paymentIntentId, chargeId } = order;
  if (!paymentIntentId || !chargeId) return undefined;
  const stripe = await processor(ctx);
  const [dispute, refunds] = await Promise.all([
    stripe.disputeOf(paymentIntentId, orderTotal(order)),
    stripe.refundsOf(paymentIntentId),
  ]);
  const news = chargebackNews(order, dispute) ?? refundNews(order, refunds);
  if (news) return news;
  return (
    (await completeRefund(ctx, order, paymentIntentId, refunds)) ??
    (await refundMissingLines(ctx, order, paymentIntentId, refunds)) ??
    (await balancePayout(ctx, order, chargeId))
  );
}

/**
 * Sends the money of a charged order where it belongs. Each round reads the processor afresh and takes
 * one step, so that a refund which lands in the middle of a payout is still taken off it.
 */
export async function disburse(ctx: Context, charged: StoredOrder): Promise<StoredOrder> {
  let order = charged;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const outcome = await nextOutcome(ctx, order);
    if (!outcome) return order;
    order = await record(ctx, order, outcome);
    if (outcome.isBlocked) return order;
  }
  throw new Error(`The money of order ${order.id} did not come to rest.`);
}
