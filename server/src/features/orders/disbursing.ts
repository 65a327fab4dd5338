import { sellerProceeds } from '@vitrine/domain/market_rules';
import { formatMoney } from '@vitrine/domain/money';
import { processor, ProcessorRefusal } from '#adapters/payments.ts';
import { findAccount } from '#features/payouts/repository.ts';
import { rereadAccount } from '#features/payouts/service.ts';
import type { Context } from '#platform/context.ts';
import { idempotencyKey } from './payment.ts';
import type { OrderChanges, StoredOrder } from './repository.ts';
import { isFrozen, owesPayout, owesRefund } from './schedule.ts';
import { alert, changeOrder, withOrder } from './steps.ts';

interface Outcome {
  changes: OrderChanges;
  tell?: [whom: 'buyer' | 'seller', text: string];
}

/** Dropped if another server recorded an outcome meanwhile: the next check reads the processor again. */
function record(ctx: Context, seen: StoredOrder, { changes, tell }: Outcome): Promise<StoredOrder> {
  return withOrder(ctx, seen.id, async (ctx, current) => {
    const columns = ['attempt', 'payoutStatus', 'refundStatus', 'chargeback'] as const;
    if (columns.some((column) => current[column] !== seen[column])) return current;
    if (tell) await alert(ctx, current, ...tell);
    return changeOrder(ctx, current, changes);
  });
}

/** A key replays its first answer, so only a refusal earns a new one. Any other error leaves the outcome unknown. */
function afterRefusal(ctx: Context, order: StoredOrder, error: unknown, outcome: Outcome): Outcome {
  if (!(error instanceof ProcessorRefusal)) throw error;
  ctx.log.error({ err: error, orderId: order.id }, 'the processor refused to move money');
  return { ...outcome, changes: { ...outcome.changes, attempt: order.attempt + 1 } };
}

async function refund(ctx: Context, order: StoredOrder, paymentId: string): Promise<Outcome> {
  try {
    // After a lost chargeback, the bank has already given the money back.
    const refundStatus =
      order.chargeback === 'lost'
        ? 'succeeded'
        : await (await processor(ctx)).refund(paymentId, idempotencyKey(order, 'refund'));
    if (refundStatus === 'failed') throw new ProcessorRefusal('The refund failed.');
    return {
      changes: { refundStatus },
      tell: refundStatus === 'succeeded' ? ['buyer', 'has been refunded.'] : undefined,
    };
  } catch (error) {
    return afterRefusal(ctx, order, error, { changes: { refundStatus: 'failed' } });
  }
}

async function payOut(ctx: Context, order: StoredOrder, chargeId: string): Promise<Outcome> {
  const stripe = await processor(ctx);
  const amountCents = sellerProceeds(order);
  const failure: Outcome = {
    changes: { payoutStatus: 'failed' },
    tell:
      order.payoutStatus === 'failed'
        ? undefined
        : ['seller', 'could not be paid out. Check Payouts in Settings.'],
  };
  try {
    let transferId = await stripe.findTransfer(order.id);
    if (!transferId) {
      const account = await findAccount(ctx.db, { userId: order.sellerId });
      if (!account || !(await rereadAccount(ctx, account))) return failure;
      const transfer = {
        orderId: order.id,
        amountCents,
        currency: order.currency,
        accountId: account.accountId,
        chargeId,
      };
      transferId = await stripe.createTransfer(transfer, idempotencyKey(order, 'transfer'));
    }
    return {
      changes: { payoutStatus: 'released', transferId },
      tell: ['seller', `has been paid out: ${formatMoney(amountCents, order.currency)}.`],
    };
  } catch (error) {
    return afterRefusal(ctx, order, error, failure);
  }
}

/** It asks the processor for the transfer, since one may have gone through without our hearing of it. */
async function freezePayout(ctx: Context, order: StoredOrder): Promise<Outcome> {
  const stripe = await processor(ctx);
  const transferId = await stripe.findTransfer(order.id);
  if (!transferId && !order.transferId) return { changes: { payoutStatus: 'held' } };
  try {
    if (transferId) await stripe.reverseTransfer(transferId, idempotencyKey(order, 'reversal'));
    // Should the chargeback be won, the payout goes again, under a new key.
    return {
      changes: { payoutStatus: 'reversed', attempt: order.attempt + 1 },
      tell: ['seller', 'was charged back, so its payout is reversed.'],
    };
  } catch (error) {
    return afterRefusal(ctx, order, error, { changes: { payoutStatus: 'released', transferId } });
  }
}

/** Sends the money of a charged order where its status says that it belongs. */
export async function disburse(ctx: Context, charged: StoredOrder): Promise<StoredOrder> {
  const { paymentIntentId, chargeId } = charged;
  if (!paymentIntentId || !chargeId) return charged;
  let order = charged;
  const chargeback = await (await processor(ctx)).chargebackOf(paymentIntentId);
  if (chargeback !== order.chargeback) {
    const isNews = chargeback === 'open' && order.payoutStatus !== null;
    order = await record(ctx, order, {
      changes: { chargeback },
      tell: isNews ? ['seller', "is disputed with the buyer's bank, which freezes its payout."] : undefined,
    });
  }
  if (owesRefund(order) && order.chargeback !== 'open')
    return record(ctx, order, await refund(ctx, order, paymentIntentId));
  if (order.status !== 'delivered') return order;
  if (!isFrozen(order) && owesPayout(order))
    order = await record(ctx, order, await payOut(ctx, order, chargeId));
  if (isFrozen(order) && order.payoutStatus !== 'reversed')
    order = await record(ctx, order, await freezePayout(ctx, order));
  return order;
}
