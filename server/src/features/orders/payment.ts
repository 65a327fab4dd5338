import { orderTotal } from '@vitrine/domain/market/market_rules';
import { processor } from '#adapters/payments.ts';
import type { Payment } from '#adapters/stripe_processor.ts';
import type { Context } from '#platform/context.ts';
import { alert, changeOrder, withOrder } from './changes.ts';
import { findPartner, updateOrder, type StoredOrder } from './repository.ts';
import { isReady } from './schedule.ts';
import { takeStep } from './steps.ts';

export const idempotencyKey = (order: StoredOrder, operation: string): string =>
  `${order.id}:${operation}:${order.attempt}`;

export const isOverdue = (ctx: Context, order: StoredOrder): boolean => order.payDeadline <= ctx.clock.now();

/** A client secret is stored before anyone gets it, so a payment that the order does not know cannot be made. */
export async function openPayment(ctx: Context, order: StoredOrder): Promise<void> {
  if (
    order.status !== 'awaiting_payment' ||
    order.paymentIntentId ||
    !order.shipTo ||
    orderTotal(order) === 0
  )
    return;
  const amount = { orderId: order.id, amountCents: orderTotal(order), currency: order.currency };
  const { id, clientSecret } = await (
    await processor(ctx)
  ).createPayment(amount, idempotencyKey(order, 'payment'));
  await withOrder(ctx, order.id, async (ctx, current) => {
    if (
      current.status === 'awaiting_payment' &&
      !current.paymentIntentId &&
      current.attempt === order.attempt
    )
      await updateOrder(ctx.db, order.id, { paymentIntentId: id, clientSecret, checkAt: ctx.clock.now() });
  });
}

/** An order is paid once it is ready, and in a trade once both are. It must be locked. */
export async function startIfReady(ctx: Context, order: StoredOrder): Promise<StoredOrder> {
  if (order.status !== 'awaiting_payment' || !isReady(order)) return order;
  const partner = await findPartner(ctx.db, order);
  return !partner || isReady(partner) ? takeStep(ctx, order, 'pay') : order;
}

async function hasLapsed(ctx: Context, order: StoredOrder): Promise<boolean> {
  if (order.status !== 'awaiting_payment' || order.clientSecret || !isOverdue(ctx, order)) return false;
  return !(await findPartner(ctx.db, order))?.clientSecret;
}

function recordPayment(ctx: Context, order: StoredOrder, payment: Payment): Promise<StoredOrder> {
  if (payment.state === 'cancelled') {
    // With time left, the processor gave up after many declines, and the next checkout makes another.
    const isWanted = order.status === 'awaiting_payment' && !isOverdue(ctx, order);
    return changeOrder(ctx, order, {
      clientSecret: null,
      ...(isWanted && { paymentIntentId: null, attempt: order.attempt + 1 }),
    });
  }
  if (payment.amountCents !== orderTotal(order) || payment.currency !== order.currency)
    throw new Error(`Payment ${payment.id} does not match order ${order.id}.`);
  const charge = { clientSecret: null, chargeId: payment.chargeId, paidAt: ctx.clock.now() };
  return order.status === 'awaiting_payment'
    ? changeOrder(ctx, order, charge)
    : refundLatePayment(ctx, order, charge);
}

async function refundLatePayment(
  ctx: Context,
  order: StoredOrder,
  charge: Partial<StoredOrder>,
): Promise<StoredOrder> {
  await alert(ctx, order, 'buyer', 'was withdrawn before your payment arrived. You get your money back.');
  return changeOrder(ctx, order, { ...charge, refundStatus: 'pending', checkAt: ctx.clock.now() });
}

/** At a deadline the payment is cancelled first, and the item is freed only once the processor says that it is. */
export async function settlePayment(ctx: Context, order: StoredOrder): Promise<StoredOrder> {
  let payment: Payment | undefined;
  if (order.paymentIntentId && order.clientSecret) {
    const stripe = await processor(ctx);
    const mustEnd = order.status === 'cancelled' || isOverdue(ctx, order);
    payment = await (mustEnd
      ? stripe.cancelPayment(order.paymentIntentId)
      : stripe.readPayment(order.paymentIntentId));
  }
  return withOrder(ctx, order.id, async (ctx, locked) => {
    const recorded =
      payment && payment.state !== 'open' && payment.id === locked.paymentIntentId && locked.clientSecret
        ? await recordPayment(ctx, locked, payment)
        : locked;
    const current = await startIfReady(ctx, recorded);
    return (await hasLapsed(ctx, current)) ? takeStep(ctx, current, 'lapse') : current;
  });
}
