import type { Context } from '#platform/context.ts';
import { alone, list, type Kept } from './ledger.ts';
import { createRefund, createReversal } from './money_operations.ts';
import { sendPaymentEvent } from './stand_in.ts';

// What an operator can do by hand in the processor's dashboard. With no amount, it is all that is left.

export async function refundByHand(ctx: Context, paymentId: string, cents?: number): Promise<Kept['re']> {
  const refund = await alone(ctx, (ctx) => createRefund(ctx, paymentId, cents));
  await sendPaymentEvent(ctx, 'refund.updated', refund);
  return refund;
}

export async function reverseByHand(ctx: Context, orderId: string, cents?: number): Promise<void> {
  const [newest] = await list(ctx, 'tr', orderId);
  if (!newest) throw new Error('This order has no transfer.');
  await alone(ctx, (ctx) => createReversal(ctx, newest.id, cents));
  await sendPaymentEvent(ctx, 'transfer.reversed', newest);
}
