import { SHIP_OVERDUE_DAYS } from '@vitrine/domain/market/market_rules';
import { awaitsShipping } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import type { Context } from '#platform/context.ts';
import { conflict } from '#platform/http/errors.ts';
import { sideOf } from './access.ts';
import { withOrder } from './changes.ts';
import { findPartner, updateOrder, type StoredOrder } from './repository.ts';
import { refreshOrder } from './service.ts';
import { takeStep, wrongStatus } from './steps.ts';
import { hasWaited } from './unshipped.ts';

/** Leaving checkout is the deadline come early, so a payment under way still wins. */
export async function endCheckout(ctx: Context, { id, partnerId }: StoredOrder): Promise<void> {
  const now = ctx.clock.now();
  for (const orderId of partnerId ? [id, partnerId] : [id])
    await updateOrder(ctx.db, orderId, { payDeadline: now, checkAt: now });
}

async function cancelPaid(ctx: Context, order: StoredOrder, bySeller: boolean): Promise<StoredOrder> {
  if (!awaitsShipping(order)) throw wrongStatus(order);
  if (order.partnerShipped)
    throw conflict(
      'partner_shipped',
      'The other parcel of this trade has been shipped, so this one cannot be cancelled.',
    );
  if (bySeller) return takeStep(ctx, order, 'withdraw');
  // Whoever calls off a trade withdraws their own parcel.
  const partner = await findPartner(ctx.db, order);
  if (partner) return takeStep(ctx, partner, 'withdraw');
  if (hasWaited(ctx, order, SHIP_OVERDUE_DAYS)) return takeStep(ctx, order, 'expire');
  throw conflict(
    'wrong_status',
    `This order has been paid for. You can cancel it if it is not shipped within ${SHIP_OVERDUE_DAYS} days, or open a problem.`,
  );
}

export async function cancelOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  await withOrder<unknown>(ctx, id, async (ctx, order) => {
    const bySeller = sideOf(order, userId) === 'seller';
    if (order.status === 'cancelled' || order.status === 'refunded') return;
    if (order.status !== 'awaiting_payment') return cancelPaid(ctx, order, bySeller);
    if (bySeller && !order.offerId) throw wrongStatus(order);
    if (order.listingType === 'auction')
      throw conflict('bid_is_binding', 'A winning bid cannot be taken back.');
    return endCheckout(ctx, order);
  });
  return refreshOrder(ctx, userId, id);
}
