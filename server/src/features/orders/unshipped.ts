import { SHIP_EXPIRY_DAYS, SHIP_OVERDUE_DAYS, SHIP_REMINDER_DAYS } from '@vitrine/domain/market/market_rules';
import type { Context } from '#platform/context.ts';
import { alert, changeOrder } from './changes.ts';
import { updateOrder, type StoredOrder } from './repository.ts';
import { isFrozen, unshippedDay } from './schedule.ts';
import { freshDaysToShip, takeStep } from './steps.ts';

const NEVER_SENT = `The other parcel of this trade was shipped, and this one did not follow within ${SHIP_OVERDUE_DAYS} days.`;

export function hasWaited(ctx: Context, order: StoredOrder, days: number): boolean {
  const day = unshippedDay(order, days);
  return day !== null && day <= ctx.clock.now();
}

async function remind(ctx: Context, order: StoredOrder): Promise<void> {
  if (!hasWaited(ctx, order, SHIP_OVERDUE_DAYS))
    return alert(ctx, order, 'seller', 'is still to be shipped. Ship it, and enter the tracking number.');
  const expiry = `It is cancelled by itself on day ${SHIP_EXPIRY_DAYS}.`;
  await alert(ctx, order, 'seller', `is overdue, and its buyer may now cancel. Ship it today. ${expiry}`);
  await alert(
    ctx,
    order,
    'buyer',
    `has not been shipped in ${SHIP_OVERDUE_DAYS} days, so you may cancel it. ${expiry}`,
  );
}

/** Reminds the seller of a locked order, and in the end refunds it, so that no buyer's money is held for ever. */
export async function chaseShipping(ctx: Context, order: StoredOrder): Promise<StoredOrder> {
  if (!order.unshippedSince) return order;
  // The seller was told not to ship until the bank decides.
  if (isFrozen(order)) return updateOrder(ctx.db, order.id, freshDaysToShip(ctx));
  const reminders = SHIP_REMINDER_DAYS.filter((days) => hasWaited(ctx, order, days)).length;
  if (order.partnerShipped && hasWaited(ctx, order, SHIP_OVERDUE_DAYS))
    return order.status === 'paid'
      ? takeStep(ctx, order, 'dispute', { reminders, disputeReason: NEVER_SENT })
      : updateOrder(ctx.db, order.id, { reminders });
  if (hasWaited(ctx, order, SHIP_EXPIRY_DAYS)) return takeStep(ctx, order, 'expire');
  if (reminders <= order.reminders) return order;
  await remind(ctx, order);
  return changeOrder(ctx, order, { reminders });
}
