import type { Context } from '#platform/context.ts';
import { findLiveOrder, forgetUnusedAddresses, ordersInStatus } from './repository.ts';
import { takeStep, withOrder } from './steps.ts';

/** This cannot wait for the processor: the payment is cancelled afterwards, or refunded if it got through. */
async function dropIfUnpaid(ctx: Context, id: string): Promise<void> {
  await withOrder(
    ctx,
    id,
    async (ctx, order) => order.status === 'awaiting_payment' && takeStep(ctx, order, 'lapse'),
  );
}

export async function dropUnpaidOrderFor(ctx: Context, listingId: string): Promise<void> {
  const order = await findLiveOrder(ctx.db, listingId);
  if (order) await dropIfUnpaid(ctx, order.id);
}

export async function dropUnpaidOrdersOf(ctx: Context, userId: string): Promise<void> {
  for (const { id } of await ordersInStatus(ctx.db, userId, 'awaiting_payment')) await dropIfUnpaid(ctx, id);
}

/** The records stay. An order that is paid and not yet shipped goes to a moderator. */
export async function handOverOrdersOf(ctx: Context, userId: string): Promise<void> {
  await dropUnpaidOrdersOf(ctx, userId);
  const disputeReason = 'One of the two accounts was deleted before this order was shipped.';
  for (const { id } of await ordersInStatus(ctx.db, userId, 'paid'))
    await withOrder(
      ctx,
      id,
      async (ctx, order) => order.status === 'paid' && takeStep(ctx, order, 'dispute', { disputeReason }),
    );
  await forgetUnusedAddresses(ctx.db, userId);
}
