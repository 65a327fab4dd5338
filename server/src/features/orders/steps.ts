import { AUTO_DELIVERY_DAYS } from '@vitrine/domain/market/market_rules';
import {
  allowsStep,
  awaitsShipping,
  ORDER_STATUS_LABELS,
  ORDER_STEPS,
  type OrderStatus,
  type OrderStep,
} from '@vitrine/domain/market/order_states';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { conflict, type ApiError } from '#platform/http/errors.ts';
import { alert, changeOrder } from './changes.ts';
import { findPartner, type OrderChanges, type StoredOrder } from './repository.ts';
import { STEP_NEWS } from './step_news.ts';
import { freePieces, restock, takePieces } from './stock.ts';

/** Where the money of a charged order stands on arriving in each status. */
const MONEY: Partial<Record<OrderStatus, OrderChanges>> = {
  paid: { payoutStatus: 'held' },
  delivered: { payoutStatus: 'releasing' },
  refunded: { payoutStatus: null, refundStatus: 'pending' },
  cancelled: { refundStatus: 'pending' },
};

const SELLERS_DOING: OrderStep[] = ['withdraw', 'expire', 'refund'];

export const wrongStatus = ({ status }: StoredOrder): ApiError =>
  conflict('wrong_status', `That cannot be done now. The order's status is: ${ORDER_STATUS_LABELS[status]}.`);

export const freshDaysToShip = (ctx: Context): OrderChanges => ({
  unshippedSince: ctx.clock.now(),
  reminders: 0,
});

/** The two parcels of a trade start together, and end together unless one has gone. */
async function carryPartner(ctx: Context, order: StoredOrder, step: OrderStep): Promise<unknown> {
  const partner = await findPartner(ctx.db, order);
  if (!partner) return;
  if (partner.status === 'awaiting_payment') return takeStep(ctx, partner, step);
  if (order.tracking === null)
    return (
      order.status === 'refunded' &&
      awaitsShipping(partner) &&
      takeStep(ctx, partner, step === 'expire' ? step : 'callOff')
    );
  if (partner.partnerShipped) return;
  return changeOrder(ctx, partner, {
    partnerShipped: true,
    ...(awaitsShipping(partner) && freshDaysToShip(ctx)),
  });
}

/** The only way in which a status changes. The order must be locked. It is then due, so whatever is owed survives a crash. */
export async function takeStep(
  ctx: Context,
  order: StoredOrder,
  step: OrderStep,
  changes: OrderChanges = {},
): Promise<StoredOrder> {
  if (!allowsStep(order.status, step)) throw wrongStatus(order);
  const now = ctx.clock.now();
  const status = ORDER_STEPS[step].to;
  const next = { ...order, ...changes, status };
  const changed = await changeOrder(ctx, order, {
    ...changes,
    ...(next.chargeId && MONEY[status]),
    ...(step === 'pay' && { ...freshDaysToShip(ctx), paidAt: next.paidAt ?? now }),
    ...(!awaitsShipping(next) && { unshippedSince: null }),
    status,
    sellerAtFault: SELLERS_DOING.includes(step),
    deliverAt: status === 'shipped' ? ctx.clock.after(AUTO_DELIVERY_DAYS * DAY) : null,
    closedAt: status === 'delivered' || status === 'refunded' ? now : null,
    checkAt: now,
  });
  if (step === 'pay') await takePieces(ctx, changed);
  if (step === 'lapse') await freePieces(ctx, changed);
  if (status === 'refunded' && order.status !== 'delivered') await restock(ctx, changed);
  for (const news of STEP_NEWS[step](changed, now)) await alert(ctx, changed, ...news);
  await carryPartner(ctx, changed, step);
  return changed;
}
