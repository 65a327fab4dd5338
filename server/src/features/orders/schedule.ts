import {
  orderTotal,
  sellerProceeds,
  SHIP_EXPIRY_DAYS,
  SHIP_REMINDER_DAYS,
} from '@vitrine/domain/market/market_rules';
import { DAY, HOUR, MINUTE } from '#platform/clock.ts';
import type { StoredOrder } from './repository.ts';

/** Chargebacks and refunds by hand can come months after a payment. */
const CHARGEBACK_WINDOW = 180 * DAY;

export const isFrozen = ({ chargeback }: StoredOrder): boolean =>
  chargeback === 'open' || chargeback === 'lost';
/** The most that the seller may hold just now. */
export const payableCents = (order: StoredOrder): number =>
  order.status === 'delivered' && !isFrozen(order) ? sellerProceeds(order) : 0;

/** Its buyer has given an address, and paid what is due. */
export const isReady = (order: StoredOrder): boolean =>
  order.shipTo !== null && (orderTotal(order) === 0 || (order.chargeId !== null && !isFrozen(order)));

export const unshippedDay = ({ unshippedSince }: StoredOrder, days: number): Date | null =>
  unshippedSince && new Date(unshippedSince.getTime() + days * DAY);

export const owesLineRefund = (order: StoredOrder): boolean =>
  !order.refundStatus && order.refundedCents < order.refundDueCents;

const isMoneyOwed = (order: StoredOrder): boolean =>
  ['pending', 'failed'].includes(order.refundStatus ?? '') ||
  ['releasing', 'failed'].includes(order.payoutStatus ?? '') ||
  (owesLineRefund(order) && order.chargeback !== 'lost') ||
  order.paidOutCents > payableCents(order);

/** How long until the processor is asked again, in case a webhook was lost or a try failed. */
function pollInterval(order: StoredOrder, now: Date): number | undefined {
  if (order.clientSecret) return MINUTE;
  if (order.chargeback?.endsWith('open') || isMoneyOwed(order)) return HOUR;
  const canBeChargedBack =
    order.chargeId && order.paidAt && now.getTime() - order.paidAt.getTime() < CHARGEBACK_WINDOW;
  return canBeChargedBack ? 7 * DAY : undefined;
}

function nextDeadline(order: StoredOrder): Date | null {
  if (order.status === 'awaiting_payment') return order.payDeadline;
  // A parcel that is owed in a trade never expires: it waits for a moderator.
  const days = SHIP_REMINDER_DAYS[order.reminders] ?? (order.partnerShipped ? null : SHIP_EXPIRY_DAYS);
  return order.deliverAt ?? (days && unshippedDay(order, days));
}

export function nextCheck(order: StoredOrder, now: Date): Date | null {
  const deadline = nextDeadline(order)?.getTime() ?? Infinity;
  // A deadline that has passed is still here only because the processor has not yet cancelled its payment, or its partner's.
  const awaitsProcessor = order.status === 'awaiting_payment' && (order.clientSecret || order.partnerId);
  if (awaitsProcessor && deadline <= now.getTime()) return new Date(now.getTime() + MINUTE);
  const next = Math.min(deadline, now.getTime() + (pollInterval(order, now) ?? Infinity));
  return next === Infinity ? null : new Date(next);
}
