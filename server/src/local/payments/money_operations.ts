import type { Context } from '#platform/context.ts';
import { existing, keep, list, newObjectId, Rejection, type Kept } from './ledger.ts';

export async function createRefund(ctx: Context, paymentId: string, cents?: number): Promise<Kept['re']> {
  const payment = await existing(ctx, 'pi', paymentId);
  if (payment.status !== 'succeeded')
    throw new Rejection('payment_intent_unexpected_state', 'Nothing was charged.');
  const earlier = (await list(ctx, 're', paymentId)).filter(({ status }) => status !== 'failed');
  const disputes = await list(ctx, 'dp', paymentId);
  if (disputes.some(({ status }) => status === 'needs_response' || status === 'under_review'))
    throw new Rejection('charge_disputed', 'The charge has been charged back.');
  const returned = [...earlier, ...disputes.filter(({ status }) => status === 'lost')];
  const left = returned.reduce((rest, { amount }) => rest - amount, payment.amount);
  const amount = cents ?? left;
  if (!(amount > 0 && amount <= left))
    throw new Rejection('charge_already_refunded', 'The charge has already been refunded.');
  if (payment.cardClosed) throw new Rejection('card_declined', 'The card can no longer take a refund.', 402);
  return keep(
    ctx,
    're',
    { id: newObjectId('re'), object: 'refund', amount, status: 'succeeded', payment_intent: paymentId },
    paymentId,
  );
}

export async function createReversal(
  ctx: Context,
  transferId: string,
  cents?: number,
  metadata: Record<string, string> = {},
): Promise<Kept['trr']> {
  const transfer = await existing(ctx, 'tr', transferId);
  const left = transfer.amount - transfer.amount_reversed;
  const amount = cents ?? left;
  if (left === 0 || amount > left)
    throw new Rejection('transfer_already_reversed', 'The transfer is already reversed.');
  if ((await existing(ctx, 'acct', transfer.destination as string)).isEmpty)
    throw new Rejection('balance_insufficient', 'The account has too little to reverse this transfer.');
  await keep(ctx, 'tr', {
    ...transfer,
    amount_reversed: transfer.amount_reversed + amount,
    reversed: amount === left,
  });
  return keep(
    ctx,
    'trr',
    { id: newObjectId('trr'), object: 'transfer_reversal', amount, metadata },
    transferId,
  );
}
