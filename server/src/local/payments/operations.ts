import { minimumCharge } from '@vitrine/domain/market/processor_rules';
import type Stripe from 'stripe';
import { randomToken } from '#platform/ids.ts';
import { ACCOUNT_OPERATIONS, platformAccount } from './account_operations.ts';
import { existing, keep, list, listReply, newObjectId, Rejection, type Operation } from './ledger.ts';
import { createRefund, createReversal } from './money_operations.ts';

/** A v1 form holds only text. */
type Form<Params> = Record<keyof Params, string>;

/** The part of Stripe's API that the adapter uses, with the refusals that Stripe documents. */
export const OPERATIONS: Record<string, Operation> = {
  ...ACCOUNT_OPERATIONS,

  async 'POST /v1/payment_intents'(
    ctx,
    { currency, transfer_group, ...sent }: Form<Stripe.PaymentIntentCreateParams>,
  ) {
    const amount = Number(sent.amount);
    if (!(amount >= minimumCharge(currency.toUpperCase())))
      throw new Rejection('amount_too_small', 'The amount is too small.');
    if (amount > 99_999_999) throw new Rejection('amount_too_large', 'The amount is too large.');
    const id = newObjectId('pi');
    return keep(
      ctx,
      'pi',
      {
        id,
        object: 'payment_intent',
        amount,
        currency,
        transfer_group,
        status: 'requires_payment_method',
        client_secret: `${id}_secret_${randomToken(18)}`,
        latest_charge: null,
        declines: 0,
      },
      transfer_group,
    );
  },

  'GET /v1/payment_intents/:id': (ctx, _sent, id) => existing(ctx, 'pi', id),

  async 'POST /v1/payment_intents/:id/cancel'(ctx, _sent, id) {
    const intent = await existing(ctx, 'pi', id);
    if (!intent.status.startsWith('requires_'))
      throw new Rejection(
        'payment_intent_unexpected_state',
        `This payment cannot be canceled: it is ${intent.status}.`,
      );
    return keep(ctx, 'pi', { ...intent, status: 'canceled' });
  },

  'GET /v1/disputes': async (ctx, sent: Form<Stripe.DisputeListParams>) =>
    listReply(await list(ctx, 'dp', sent.payment_intent)),

  'GET /v1/transfers': async (ctx, sent: Form<Stripe.TransferListParams>) =>
    listReply(await list(ctx, 'tr', sent.transfer_group)),

  async 'POST /v1/transfers'(
    ctx,
    { currency, destination, source_transaction, transfer_group, ...sent }: Form<Stripe.TransferCreateParams>,
  ) {
    const amount = Number(sent.amount);
    const source = (await list(ctx, 'pi', transfer_group)).find(
      (intent) => intent.latest_charge === source_transaction,
    );
    if (currency !== (await platformAccount(ctx)).default_currency)
      throw new Rejection(
        'transfer_source_balance_parameters_mismatch',
        'The charge settled in another currency.',
      );
    const sentBefore = (await list(ctx, 'tr', transfer_group)).reduce(
      (net, earlier) => net + earlier.amount - earlier.amount_reversed,
      0,
    );
    if (!source || sentBefore + amount > source.amount)
      throw new Rejection('balance_insufficient', 'The transfer exceeds its charge.');
    if (!(await existing(ctx, 'acct', destination)).active)
      throw new Rejection(
        'insufficient_capabilities_for_transfer',
        'The destination cannot receive transfers.',
      );
    return keep(
      ctx,
      'tr',
      {
        id: newObjectId('tr'),
        object: 'transfer',
        amount,
        currency,
        destination,
        source_transaction,
        transfer_group,
        amount_reversed: 0,
        reversed: false,
      },
      transfer_group,
    );
  },

  'GET /v1/transfers/:id/reversals': async (ctx, _sent, id) => listReply(await list(ctx, 'trr', id)),

  'POST /v1/transfers/:id/reversals': (ctx, sent: { amount: string; 'metadata[made_by]': string }, id) =>
    createReversal(ctx, id, Number(sent.amount), { made_by: sent['metadata[made_by]'] }),

  'GET /v1/refunds': async (ctx, sent: Form<Stripe.RefundListParams>) =>
    listReply(await list(ctx, 're', sent.payment_intent)),

  'POST /v1/refunds': (ctx, sent: Form<Stripe.RefundCreateParams>) =>
    createRefund(ctx, sent.payment_intent, Number(sent.amount)),
};
