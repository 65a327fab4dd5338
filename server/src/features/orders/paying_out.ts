import { formatMoney } from '@vitrine/domain/core/money';
import { processor } from '#adapters/payments.ts';
import type { Transfers } from '#adapters/stripe_processor.ts';
import { findAccount, rereadAccount } from '#features/payouts/public.ts';
import type { Context } from '#platform/context.ts';
import { afterRefusal, type Outcome } from './outcome.ts';
import { idempotencyKey } from './payment.ts';
import type { StoredOrder } from './repository.ts';
import { isFrozen, payableCents } from './schedule.ts';

/** Two servers that see the same transfers use the same key, so only one of them moves money. */
const nextKey = (order: StoredOrder, { ourMoves }: Transfers): string =>
  idempotencyKey(order, `payout-${ourMoves}`);

async function send(
  ctx: Context,
  order: StoredOrder,
  transfers: Transfers,
  payment: { amountCents: number; chargeId: string },
): Promise<Outcome> {
  const failure: Outcome = {
    changes: { payoutStatus: 'failed', paidOutCents: transfers.netCents },
    tell:
      order.payoutStatus === 'failed'
        ? undefined
        : ['seller', 'could not be paid out. Check Payouts in Settings.'],
    isBlocked: true,
  };
  try {
    const account = await findAccount(ctx.db, { userId: order.sellerId });
    if (!account || !(await rereadAccount(ctx, account))) return failure;
    const transfer = {
      ...payment,
      orderId: order.id,
      currency: order.currency,
      accountId: account.accountId,
    };
    await (await processor(ctx)).createTransfer(transfer, nextKey(order, transfers));
    return { changes: {} };
  } catch (error) {
    return afterRefusal(ctx, order, error, failure);
  }
}

function statusAtRest(order: StoredOrder, { netCents, ourMoves }: Transfers): StoredOrder['payoutStatus'] {
  if (netCents > 0) return 'released';
  if (ourMoves > 0) return 'reversed';
  if (order.status === 'refunded') return null;
  return isFrozen(order) ? 'held' : 'released';
}

function payoutNews(order: StoredOrder, transfers: Transfers): Outcome | undefined {
  const changes = { payoutStatus: statusAtRest(order, transfers), paidOutCents: transfers.netCents };
  const change = changes.paidOutCents - order.paidOutCents;
  if (change === 0) return changes.payoutStatus === order.payoutStatus ? undefined : { changes };
  const amount = formatMoney(Math.abs(change), order.currency);
  const text = change > 0 ? `has been paid out: ${amount}.` : `had ${amount} of its payout taken back.`;
  return { changes, tell: ['seller', text] };
}

/**
 * Takes back what the seller holds beyond their share, or sends what they lack. What the operator
 * reversed by hand stays reversed, and counts towards a refund that follows it.
 */
export async function balancePayout(
  ctx: Context,
  order: StoredOrder,
  chargeId: string,
): Promise<Outcome | undefined> {
  if (order.status !== 'delivered' && order.status !== 'refunded') return undefined;
  const stripe = await processor(ctx);
  const transfers = await stripe.transfersOf(order.id);
  const excess = transfers.netCents - payableCents(order);
  const [standing] = transfers.standing;
  if (excess > 0 && standing) {
    const amountCents = Math.min(excess, standing.cents);
    return stripe.reverseTransfer(standing.id, amountCents, nextKey(order, transfers)).then(
      () => ({ changes: {} }),
      (error: unknown) => afterRefusal(ctx, order, error, payoutNews(order, transfers) ?? { changes: {} }),
    );
  }
  const amountCents = -excess - transfers.reversedByHandCents;
  return amountCents > 0
    ? send(ctx, order, transfers, { amountCents, chargeId })
    : payoutNews(order, transfers);
}
