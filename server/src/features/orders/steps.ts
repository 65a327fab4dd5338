import { AUTO_DELIVERY_DAYS } from '@vitrine/domain/market/market_rules';
import type { Notification } from '@vitrine/domain/core/notifications';
import {
  allowsStep,
  ORDER_STATUS_LABELS,
  ORDER_STEPS,
  type OrderStep,
} from '@vitrine/domain/market/order_states';
import { orderChanged } from '@vitrine/domain/market/orders';
import { giveBackPieces } from '#features/collections/public.ts';
import { endListing, lockListing, setBeingPurchased, updateListing } from '#features/listings/public.ts';
import { notify } from '#features/notifications/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { lockOrder, updateOrder, type OrderChanges, type StoredOrder } from './repository.ts';

export function withOrder<Result>(
  ctx: Context,
  id: string,
  work: (ctx: Context, order: StoredOrder) => Promise<Result>,
): Promise<Result> {
  return transaction(ctx, async (ctx) => work(ctx, found(await lockOrder(ctx.db, id), 'order')));
}

export async function changeOrder(
  ctx: Context,
  order: StoredOrder,
  changes: OrderChanges,
): Promise<StoredOrder> {
  const changed = await updateOrder(ctx.db, order.id, changes);
  // A seller hears nothing of a checkout until it is paid.
  const isPrivate =
    changed.listingType === 'buy_now' && changed.payoutStatus === null && changed.status !== 'refunded';
  await emit(
    ctx,
    (isPrivate ? [order.buyerId] : [order.buyerId, order.sellerId]).map(userRoom),
    orderChanged,
    { orderId: order.id },
  );
  return changed;
}

/** The text follows the item's title. */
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
    await notify(ctx, { userId, kind, refId: order.id, text: `“${order.facts.title}” ${text}` });
}

type Effect = (ctx: Context, order: StoredOrder) => Promise<unknown>;

const restock: Effect = async (ctx, order) => {
  if (order.tracking !== null) return;
  await giveBackPieces(ctx.db, [{ itemId: order.itemId, pieces: 1 }]);
  if (await lockListing(ctx.db, order.listingId))
    await updateListing(ctx.db, order.listingId, { status: 'cancelled' });
};

const EFFECTS: Record<OrderStep, Effect> = {
  async pay(ctx, order) {
    await endListing(ctx, found(await lockListing(ctx.db, order.listingId), 'listing'), 'sold');
    await alert(
      ctx,
      order,
      'seller',
      'is sold and paid for. Ship it, and enter the tracking number.',
      'sold',
    );
    await alert(ctx, order, 'buyer', 'is paid for. The seller will ship it.');
  },
  async lapse(ctx, order) {
    const listing = await lockListing(ctx.db, order.listingId);
    if (listing?.status === 'active') await setBeingPurchased(ctx, listing.id, false);
    if (listing?.status !== 'ended_sold') return;
    await endListing(ctx, listing, 'ended_unsold');
    const text =
      order.payDeadline <= ctx.clock.now()
        ? 'was not paid for, and its order is cancelled.'
        : 'has had its order cancelled. No payment is due.';
    await alert(ctx, order, 'both', text);
  },
  ship: (ctx, order) => alert(ctx, order, 'buyer', 'has been shipped.'),
  async withdraw(ctx, order) {
    await restock(ctx, order);
    await alert(ctx, order, 'buyer', 'was cancelled by its seller. You get your money back.');
  },
  deliver: (ctx, order) => alert(ctx, order, 'both', 'is delivered.'),
  dispute: (ctx, order) =>
    alert(ctx, order, 'both', 'has an open problem. The payout waits for a moderator.'),
  async refund(ctx, order) {
    await restock(ctx, order);
    await alert(ctx, order, 'both', 'is settled: the buyer gets their money back.');
  },
  async refundByHand(ctx, order) {
    await restock(ctx, order);
    await alert(ctx, order, 'seller', 'was refunded in full. Do not ship it, if you have not yet.');
  },
  refundAfterDelivery: (ctx, order) =>
    alert(ctx, order, 'seller', 'was refunded in full, which cancels its payout.'),
  release: (ctx, order) => alert(ctx, order, 'both', 'is settled: the seller is paid.'),
};

/** Where the money stands on arriving in each status. */
const MONEY: Partial<Record<StoredOrder['status'], OrderChanges>> = {
  paid: { payoutStatus: 'held' },
  delivered: { payoutStatus: 'releasing' },
  refunded: { payoutStatus: null, refundStatus: 'pending' },
};

/** The only way in which a status changes. The order must be locked. It is then due, so whatever is owed survives a crash. */
export async function takeStep(
  ctx: Context,
  order: StoredOrder,
  step: OrderStep,
  changes: OrderChanges = {},
): Promise<StoredOrder> {
  if (!allowsStep(order.status, step))
    throw conflict(
      'wrong_status',
      `That cannot be done now. The order's status is: ${ORDER_STATUS_LABELS[order.status]}.`,
    );
  const status = ORDER_STEPS[step].to;
  const changed = await changeOrder(ctx, order, {
    ...changes,
    ...MONEY[status],
    status,
    deliverAt: status === 'shipped' ? ctx.clock.after(AUTO_DELIVERY_DAYS * DAY) : null,
    checkAt: ctx.clock.now(),
  });
  await EFFECTS[step](ctx, changed);
  return changed;
}
