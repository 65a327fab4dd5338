import { sellerProceeds } from '@vitrine/domain/market/market_rules';
import { DAY, HOUR, MINUTE } from '#platform/clock.ts';
import type { StoredOrder } from './repository.ts';

/** Chargebacks and refunds by hand can come months after a payment. */
const CHARGEBACK_WINDOW = 180 * DAY;

export const isFrozen = ({ chargeback }: StoredOrder): boolean =>
  chargeback === 'open' || chargeback === 'lost';
/** The most that the seller may hold just now. */
export const payableCents = (order: StoredOrder): number =>
  order.status === 'delivered' && !isFrozen(order) ? sellerProceeds(order) : 0;

const isMoneyOwed = (order: StoredOrder): boolean =>
  ['pending', 'failed'].includes(order.refundStatus ?? '') ||
  ['releasing', 'failed'].includes(order.payoutStatus ?? '') ||
  order.paidOutCents > payableCents(order);

/** How long until the processor is asked again, in case a webhook was lost or a try failed. */
function pollInterval(order: StoredOrder, now: Date): number | undefined {
  if (order.clientSecret) return MINUTE;
  if (order.chargeback?.endsWith('open') || isMoneyOwed(order)) return HOUR;
  const canBeChargedBack = order.paidAt && now.getTime() - order.paidAt.getTime() < CHARGEBACK_WINDOW;
  return canBeChargedBack ? 7 * DAY : undefined;
}

export function nextCheck(order: StoredOrder, now: Date): Date | null {
  const interval = pollInterval(order, now);
  const poll = interval === undefined ? Infinity : now.getTime() + interval;
  const deadline = order.status === 'awaiting_payment' ? order.payDeadline : order.deliverAt;
  // A deadline that has passed is still here only because the processor has not yet cancelled.
  const next =
    deadline && (deadline > now || !order.clientSecret) ? Math.min(poll, deadline.getTime()) : poll;
  return next === Infinity ? null : new Date(next);
}
