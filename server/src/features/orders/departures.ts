import type { Context } from '#platform/context.ts';
import { withOrder } from './changes.ts';
import {
  findOrder,
  forgetUnusedAddresses,
  hasUnshipped,
  ordersInStatus,
  unpaidOrdersFor,
} from './repository.ts';
import { takeStep } from './steps.ts';

/** This cannot wait for the processor: the payment is cancelled afterwards, or refunded if it got through. */
async function dropIfUnpaid(ctx: Context, id: string): Promise<void> {
  await withOrder(
    ctx,
    id,
    async (ctx, order) => order.status === 'awaiting_payment' && takeStep(ctx, order, 'lapse'),
  );
}

export async function dropUnpaidOrdersFor(ctx: Context, listingIds: string[]): Promise<void> {
  for (const { id } of await unpaidOrdersFor(ctx.db, listingIds)) await dropIfUnpaid(ctx, id);
}

export async function dropUnpaidDeal(ctx: Context, offerId: string): Promise<void> {
  const order = await findOrder(ctx.db, { offerId });
  if (order) await dropIfUnpaid(ctx, order.id);
}

export async function dropUnpaidOrdersOf(ctx: Context, userId: string): Promise<void> {
  for (const { id } of await ordersInStatus(ctx.db, userId, 'awaiting_payment')) await dropIfUnpaid(ctx, id);
}

/** Whether the user has been paid, in money or in kind, for something that they have not shipped. */
export function hasUnshippedSale(ctx: Context, userId: string): Promise<boolean> {
  return hasUnshipped(ctx.db, userId);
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
