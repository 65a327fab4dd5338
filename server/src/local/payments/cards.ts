import type { Context } from '#platform/context.ts';
import { ApiError, conflict, notFound } from '#platform/http/errors.ts';
import { alone, keep, newObjectId, read, type Kept } from './ledger.ts';
import { sendPaymentEvent } from './stand_in.ts';

const NEEDS_AUTHENTICATION = '4000000000003220';
const IS_CHARGED_BACK = '4000000000000259';
const ACCEPTED = ['4242424242424242', '5555555555554444', NEEDS_AUTHENTICATION, IS_CHARGED_BACK];
const DECLINES = new Map([
  ['4000000000000002', 'Your card was declined.'],
  ['4000000000009995', 'Your card has insufficient funds.'],
  ['4000000000000069', 'Your card has expired.'],
  ['4000000000000127', "Your card's security code is incorrect."],
]);
/** Stripe cancels a payment that is tried too often. */
const MAX_DECLINES = 10;

interface Attempt {
  clientSecret: string;
  cardNumber: string;
  authenticated?: boolean;
}

async function tryCard(
  ctx: Context,
  { clientSecret, cardNumber, authenticated }: Attempt,
): Promise<Kept['pi']> {
  const intent = await read(ctx, 'pi', clientSecret.split('_secret_')[0] ?? '');
  if (intent?.client_secret !== clientSecret) throw notFound('payment');
  if (intent.status === 'succeeded') return intent;
  if (intent.status === 'canceled')
    throw conflict('payment_cancelled', 'This payment was cancelled, and your card was not charged.');
  if (!ACCEPTED.includes(cardNumber)) {
    const declines = intent.declines + 1;
    return keep(ctx, 'pi', {
      ...intent,
      declines,
      status: declines < MAX_DECLINES ? 'requires_payment_method' : 'canceled',
    });
  }
  if (cardNumber === NEEDS_AUTHENTICATION && !authenticated)
    return keep(ctx, 'pi', { ...intent, status: 'requires_action' });
  if (cardNumber === IS_CHARGED_BACK) {
    const dispute = {
      id: newObjectId('dp'),
      object: 'dispute',
      amount: intent.amount,
      status: 'needs_response',
      payment_intent: intent.id,
    } as const;
    await keep(ctx, 'dp', dispute, intent.id);
  }
  return keep(ctx, 'pi', { ...intent, status: 'succeeded', latest_charge: newObjectId('ch') });
}

export async function payWithTestCard(
  ctx: Context,
  attempt: Attempt,
): Promise<{ status: 'succeeded' | 'requires_action' }> {
  const intent = await alone(ctx, (ctx) => tryCard(ctx, attempt));
  if (intent.status === 'requires_action') return { status: 'requires_action' };
  const succeeded = intent.status === 'succeeded';
  await sendPaymentEvent(
    ctx,
    succeeded ? 'payment_intent.succeeded' : 'payment_intent.payment_failed',
    intent,
  );
  if (succeeded) return { status: 'succeeded' };
  throw new ApiError(
    402,
    'card_declined',
    DECLINES.get(attempt.cardNumber) ?? 'Your card was declined: only test cards work here.',
  );
}
