import { Id } from '@vitrine/domain/core/common';
import type { WebhookSubject } from '#adapters/stripe_webhooks.ts';
import { DAY, SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { withOrder } from './changes.ts';
import { disburse } from './disbursing.ts';
import { settlePayment } from './payment.ts';
import { claimDueOrders, findOrder, updateOrder, type StoredOrder } from './repository.ts';
import { isFrozen, nextCheck } from './schedule.ts';
import { takeStep } from './steps.ts';
import { chaseShipping } from './unshipped.ts';

const RETRY_AFTER = 30 * SECOND;
/** Some countries let a platform hold a seller's money for only 90 days. */
const HELD_TOO_LONG = 60 * DAY;

function followClock(ctx: Context, id: string): Promise<StoredOrder> {
  return withOrder(ctx, id, async (ctx, order) =>
    order.deliverAt && order.deliverAt <= ctx.clock.now()
      ? takeStep(ctx, order, 'deliver')
      : chaseShipping(ctx, order),
  );
}

function warnIfHeldLong(ctx: Context, order: StoredOrder): void {
  const isHeld = !isFrozen(order) && ['held', 'releasing', 'failed'].includes(order.payoutStatus ?? '');
  if (isHeld && order.paidAt && order.paidAt < ctx.clock.after(-HELD_TOO_LONG))
    ctx.log.error({ orderId: order.id }, 'a payout has been held for 60 days');
}

/**
 * Brings an order into line with the clock and the processor. Deadlines, webhooks and people's actions
 * all end here, and it is safe to run twice or on two servers at once.
 */
export async function checkOrder(ctx: Context, id: string): Promise<void> {
  const startedAt = ctx.clock.now();
  let order = await followClock(ctx, id);
  if (order.status === 'awaiting_payment' || order.clientSecret) order = await settlePayment(ctx, order);
  const checked = await disburse(ctx, order);
  warnIfHeldLong(ctx, checked);
  await withOrder(ctx, id, async (ctx, current) => {
    // What changed meanwhile has made the order due again.
    if (current.status === checked.status && current.clientSecret === checked.clientSecret)
      await updateOrder(ctx.db, id, { checkAt: nextCheck(current, startedAt) });
  });
}

/** For an order that is already due, so that the sweep makes up for a failure. Resolves to whether it worked. */
export function tryCheckOrder(ctx: Context, id: string): Promise<boolean> {
  return checkOrder(ctx, id).then(
    () => true,
    (err: unknown) => {
      ctx.log.warn({ err, orderId: id }, 'order check failed');
      return false;
    },
  );
}

async function checkDue(ctx: Context, unpaid: boolean): Promise<number> {
  const ids = await claimDueOrders(ctx.db, unpaid, ctx.clock.now(), ctx.clock.after(RETRY_AFTER));
  await Promise.all(ids.map((id) => tryCheckOrder(ctx, id)));
  return ids.length;
}

// Two sweeps, so that a backlog of payouts never keeps an item locked.
export const checkUnpaidOrders = (ctx: Context): Promise<number> => checkDue(ctx, true);
export const checkOtherOrders = (ctx: Context): Promise<number> => checkDue(ctx, false);

export async function checkWebhookSubject(
  ctx: Context,
  { paymentId, orderId }: WebhookSubject,
): Promise<void> {
  const id = Id.safeParse(orderId).data;
  const by = paymentId ? { paymentIntentId: paymentId } : id && { id };
  const order = by && (await findOrder(ctx.db, by));
  if (order) await checkOrder(ctx, order.id);
}
