import type Stripe from 'stripe';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { randomToken } from '#platform/ids.ts';
import { existing, keep, list, newObjectId, Rejection, type Kept } from './ledger.ts';
import { createRefund, createReversal } from './money_operations.ts';

export const ONBOARDING_PATH = '/local/payouts/onboarding';

/** A v1 form holds only text. */
type Form<Params> = Record<keyof Params, string>;
type Operation = (ctx: Context, sent: never, id: string) => Promise<object>;

function accountReply({ id, active }: Kept['acct']): object {
  const capability = { status: active ? 'active' : 'restricted', status_details: [] };
  const capabilities = { stripe_balance: { stripe_transfers: capability, payouts: capability } };
  return { id, object: 'v2.core.account', configuration: { recipient: { capabilities } } };
}

const listReply = (data: object[]): object => ({ object: 'list', has_more: false, data });

/** The part of Stripe's API that the adapter uses, with the refusals that Stripe documents. */
export const OPERATIONS: Record<string, Operation> = {
  'POST /v2/core/accounts': async (ctx) =>
    accountReply(await keep(ctx, 'acct', { id: newObjectId('acct'), active: false })),

  'GET /v2/core/accounts/:id': async (ctx, _sent, id) => accountReply(await existing(ctx, 'acct', id)),

  async 'POST /v2/core/account_links'(ctx, { account, use_case }: Stripe.V2.Core.AccountLinkCreateParams) {
    await existing(ctx, 'acct', account);
    const returnUrl = use_case.account_onboarding?.return_url ?? ctx.origin();
    const link = await keep(ctx, 'link', {
      id: randomToken(18),
      account,
      returnUrl,
      expiresAt: ctx.clock.after(10 * MINUTE).getTime(),
    });
    return { object: 'v2.core.account_link', account, url: `${ctx.origin()}${ONBOARDING_PATH}/${link.id}` };
  },

  async 'POST /v1/payment_intents'(
    ctx,
    { currency, transfer_group, ...sent }: Form<Stripe.PaymentIntentCreateParams>,
  ) {
    const amount = Number(sent.amount);
    if (!(amount >= 50)) throw new Rejection('amount_too_small', 'The amount is too small.');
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

  // Unlike Stripe, it lets transfers add up to more than their charge, so that tests can see a double payout.
  async 'POST /v1/transfers'(
    ctx,
    { currency, destination, source_transaction, transfer_group, ...sent }: Form<Stripe.TransferCreateParams>,
  ) {
    const amount = Number(sent.amount);
    const source = (await list(ctx, 'pi', transfer_group)).find(
      (intent) => intent.latest_charge === source_transaction,
    );
    if (!source || amount > source.amount)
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

  'POST /v1/refunds': (ctx, sent: Form<Stripe.RefundCreateParams>) => createRefund(ctx, sent.payment_intent),
};
