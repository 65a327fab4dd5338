import type { Notification } from '@vitrine/domain/core/notifications';
import { orderChanged } from '@vitrine/domain/market/deal_events';
import { notify } from '#features/notifications/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found } from '#platform/http/errors.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { lockOrder, updateOrder, type OrderChanges, type StoredOrder } from './repository.ts';

export function withOrder<Result>(
  ctx: Context,
  id: string,
  work: (ctx: Context, order: StoredOrder) => Promise<Result>,
): Promise<Result> {
  return transaction(ctx, async (ctx) => work(ctx, found(await lockOrder(ctx.db, id), 'order')));
}

export function announceOrder(ctx: Context, order: StoredOrder): Promise<void> {
  // A seller hears nothing of a checkout until it is paid.
  const isPrivate =
    order.listingType === 'buy_now' && order.payoutStatus === null && order.status !== 'refunded';
  const userIds = isPrivate ? [order.buyerId] : [order.buyerId, order.sellerId];
  return emit(ctx, userIds.map(userRoom), orderChanged, { orderId: order.id });
}

export async function changeOrder(
  ctx: Context,
  order: StoredOrder,
  changes: OrderChanges,
): Promise<StoredOrder> {
  const changed = await updateOrder(ctx.db, order.id, changes);
  await announceOrder(ctx, changed);
  return changed;
}

/** The text follows the order's title. */
export async function alert(
  ctx: Context,
  order: StoredOrder,
  whom: 'buyer' | 'seller' | 'both',
  text: string,
  kind: Notification['kind'] = 'order_update',
): Promise<void> {
  const userIds = { buyer: [order.buyerId], seller: [order.sellerId], both: [order.buyerId, order.sellerId] }[
    whom
  ];
  for (const userId of userIds)
    await notify(ctx, { userId, kind, refId: order.id, text: `“${order.title}” ${text}` });
}
