import { canBeReceived, isUnderWay } from '@vitrine/domain/market/order_states';
import type { Order, Shipment } from '@vitrine/domain/market/orders';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { hasTaken, requireSide, sideOf } from './access.ts';
import { alert, changeOrder, withOrder } from './changes.ts';
import { tryCheckOrder } from './checking.ts';
import { takeStep, wrongStatus } from './steps.ts';
import { findOrderRow } from './view_repository.ts';
import { orderView } from './views.ts';

/** `checked` is false when the processor has just failed to say how the order stands. */
export async function getOrder(ctx: Context, userId: string, id: string, checked = true): Promise<Order> {
  const row = found(await findOrderRow(ctx.db, userId, id), 'order');
  sideOf(row, userId);
  const order = orderView(ctx, userId, row);
  return { ...order, confirmingPayment: !checked && order.clientSecret !== undefined };
}

export async function refreshOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  const { partnerId } = await getOrder(ctx, userId, id);
  const checked = await tryCheckOrder(ctx, id);
  if (partnerId) await tryCheckOrder(ctx, partnerId);
  return getOrder(ctx, userId, id, checked);
}

/** A correction leaves the day of automatic delivery where it was. */
export async function shipOrder(
  ctx: Context,
  userId: string,
  id: string,
  shipment: Shipment,
): Promise<Order> {
  await withOrder(ctx, id, async (ctx, order) => {
    requireSide(order, userId, 'seller');
    if (!isUnderWay(order.status)) throw wrongStatus(order);
    if (order.status === 'paid') return takeStep(ctx, order, 'ship', shipment);
    if (order.tracking === null)
      return takeStep(ctx, order, 'shipInDispute', { ...shipment, shippedInDispute: true });
    if (order.carrier === shipment.carrier && order.tracking === shipment.tracking) return order;
    await alert(ctx, order, 'buyer', 'has a corrected tracking number.');
    return changeOrder(ctx, order, shipment);
  });
  return getOrder(ctx, userId, id);
}

export async function disputeOrder(
  ctx: Context,
  userId: string,
  id: string,
  disputeReason: string,
): Promise<Order> {
  await withOrder(ctx, id, (ctx, order) => {
    requireSide(order, userId, 'buyer');
    return takeStep(ctx, order, 'dispute', { disputeReason });
  });
  return getOrder(ctx, userId, id);
}

export async function receiveOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  await withOrder(ctx, id, async (ctx, order) => {
    requireSide(order, userId, 'buyer');
    if (hasTaken(order, 'deliver')) return;
    if (!canBeReceived(order)) throw wrongStatus(order);
    await takeStep(ctx, order, order.status === 'disputed' ? 'deliverInDispute' : 'deliver');
  });
  return refreshOrder(ctx, userId, id);
}
