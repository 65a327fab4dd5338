import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { Item } from '@vitrine/domain/collections/items';
import { ORDER_STEPS, type OrderStep } from '@vitrine/domain/market/order_states';
import type { Order, Shipment } from '@vitrine/domain/market/orders';
import { addPurchase } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { conflict, forbidden, found, notFound } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { pageById } from '#platform/http/paging.ts';
import { tryCheckOrder } from './checking.ts';
import { disputeSettled } from './hooks.ts';
import {
  findOrderRow,
  hasUnshipped,
  listDisputed,
  updateOrder,
  type OrderChanges,
  type StoredOrder,
} from './repository.ts';
import { takeStep, withOrder } from './steps.ts';
import { orderView } from './views.ts';

type Side = 'buyer' | 'seller';

function sideOf(order: StoredOrder, userId: string): Side {
  if (order.buyerId === userId) return 'buyer';
  if (order.sellerId === userId) return 'seller';
  throw notFound('order');
}

function requireSide(order: StoredOrder, userId: string, side: Side): void {
  if (sideOf(order, userId) !== side) throw forbidden(`not_${side}`, `Only the ${side} can do that.`);
}

/**
 * Steps that go on to the processor commit before their reply does. If the server dies in between, the
 * retry finds its own work done, which is no refusal.
 */
const hasTaken = (order: StoredOrder, step: OrderStep): boolean => order.status === ORDER_STEPS[step].to;

export async function getOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  const row = found(await findOrderRow(ctx.db, id), 'order');
  sideOf(row, userId);
  return orderView(ctx, userId, row);
}

/** Whether the user has been paid for something that they have not shipped, which stands in the way of deletion. */
export function hasUnshippedSale(ctx: Context, userId: string): Promise<boolean> {
  return hasUnshipped(ctx.db, userId);
}

async function act(
  ctx: Context,
  userId: string,
  id: string,
  side: Side,
  step: OrderStep,
  changes?: OrderChanges,
): Promise<Order> {
  await withOrder(ctx, id, (ctx, order) => {
    requireSide(order, userId, side);
    return takeStep(ctx, order, step, changes);
  });
  return getOrder(ctx, userId, id);
}

export async function refreshOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  await getOrder(ctx, userId, id);
  await tryCheckOrder(ctx, id);
  return getOrder(ctx, userId, id);
}

export function shipOrder(ctx: Context, userId: string, id: string, shipment: Shipment): Promise<Order> {
  return act(ctx, userId, id, 'seller', 'ship', shipment);
}

export function disputeOrder(
  ctx: Context,
  userId: string,
  id: string,
  disputeReason: string,
): Promise<Order> {
  return act(ctx, userId, id, 'buyer', 'dispute', { disputeReason });
}

export async function receiveOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  await withOrder(ctx, id, async (ctx, order) => {
    requireSide(order, userId, 'buyer');
    if (!hasTaken(order, 'deliver')) await takeStep(ctx, order, 'deliver');
  });
  return refreshOrder(ctx, userId, id);
}

export async function cancelOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  await withOrder(ctx, id, async (ctx, order) => {
    if (sideOf(order, userId) === 'seller')
      return hasTaken(order, 'withdraw') ? order : takeStep(ctx, order, 'withdraw');
    if (order.status === 'cancelled') return order;
    if (order.status !== 'awaiting_payment')
      throw conflict('wrong_status', 'This order has been paid for. Open a problem instead.');
    if (order.listingType === 'auction')
      throw conflict('bid_is_binding', 'A winning bid cannot be taken back.');
    // Leaving checkout is the deadline come early, so a payment under way still wins.
    return updateOrder(ctx.db, id, { payDeadline: ctx.clock.now(), checkAt: ctx.clock.now() });
  });
  return refreshOrder(ctx, userId, id);
}

export function addToCollection(
  ctx: Context,
  userId: string,
  id: string,
  collectionId: string,
): Promise<Item> {
  return withOrder(ctx, id, async (ctx, order) => {
    requireSide(order, userId, 'buyer');
    const { facts, photoIds, itemCents, currency, paidAt } = order;
    if (order.status !== 'delivered' || !paidAt)
      throw conflict('wrong_status', 'You can add a purchase once it is delivered.');
    if (order.addedItemId) throw conflict('already_added', 'This purchase is already in your collections.');
    const item = await addPurchase(ctx, userId, collectionId, {
      facts,
      photoIds,
      pricePaidCents: itemCents,
      currency,
      paidAt,
    });
    await updateOrder(ctx.db, id, { addedItemId: item.id });
    return item;
  });
}

export function listDisputes(ctx: Context, moderatorId: string, query: PageQuery): Promise<Page<Order>> {
  return pageById(
    query,
    (slice) => listDisputed(ctx.db, moderatorId, slice),
    (row) => orderView(ctx, moderatorId, row),
  );
}

export async function settleDispute(
  ctx: Context,
  moderatorId: string,
  id: string,
  outcome: 'refund' | 'release',
): Promise<Order> {
  await withOrder(ctx, id, async (ctx, order) => {
    if (order.buyerId === moderatorId || order.sellerId === moderatorId)
      throw forbidden('party_to_order', 'Another moderator must settle an order to which you are a party.');
    if (order.disputeReason && hasTaken(order, outcome)) return;
    await takeStep(ctx, order, outcome);
    await runHook(ctx, disputeSettled, { moderatorId, orderId: id, sellerId: order.sellerId, outcome });
  });
  await tryCheckOrder(ctx, id);
  return orderView(ctx, moderatorId, found(await findOrderRow(ctx.db, id), 'order'));
}
