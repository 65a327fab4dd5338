import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { Order, Settlement } from '@vitrine/domain/market/orders';
import type { Context } from '#platform/context.ts';
import { runHook } from '#platform/hooks.ts';
import { forbidden, found, invalidField } from '#platform/http/errors.ts';
import { pageById } from '#platform/http/paging.ts';
import { hasTaken } from './access.ts';
import { withOrder } from './changes.ts';
import { tryCheckOrder } from './checking.ts';
import { disputeSettled } from './hooks.ts';
import { freshDaysToShip, takeStep } from './steps.ts';
import { findOrderRow, listDisputed } from './view_repository.ts';
import { orderView } from './views.ts';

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
  { outcome, recordDefault = false, suspend = false }: Settlement,
): Promise<Order> {
  await withOrder(ctx, id, async (ctx, order) => {
    if (order.buyerId === moderatorId || order.sellerId === moderatorId)
      throw forbidden('party_to_order', 'Another moderator must settle an order to which you are a party.');
    const isOwed = order.partnerShipped && order.tracking === null;
    if ((recordDefault || suspend) && !(isOwed && outcome === 'refund'))
      throw invalidField(
        'recordDefault',
        'A default is a trade’s parcel that is ended unsent, after the other has gone.',
      );
    // Nothing is delivered that was never shipped.
    const step = outcome === 'release' && order.tracking === null ? 'resume' : outcome;
    if (order.disputeReason && hasTaken(order, step)) return;
    await takeStep(ctx, order, step, { defaulted: recordDefault, ...(isOwed && freshDaysToShip(ctx)) });
    await runHook(ctx, disputeSettled, {
      moderatorId,
      orderId: id,
      sellerId: order.sellerId,
      outcome,
      suspend,
    });
  });
  await tryCheckOrder(ctx, id);
  return orderView(ctx, moderatorId, found(await findOrderRow(ctx.db, moderatorId, id), 'order'));
}
