import { payableCountries } from '@vitrine/domain/market/processor_rules';
import type Stripe from 'stripe';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { randomToken } from '#platform/ids.ts';
import {
  existing,
  keep,
  list,
  listReply,
  newObjectId,
  read,
  Rejection,
  type Kept,
  type Operation,
} from './ledger.ts';

export const ONBOARDING_PATH = '/local/payouts/onboarding';

function accountReply({ id, active }: Kept['acct']): object {
  const capability = { status: active ? 'active' : 'restricted', status_details: [] };
  const capabilities = { stripe_balance: { stripe_transfers: capability, payouts: capability } };
  return { id, object: 'v2.core.account', configuration: { recipient: { capabilities } } };
}

/** In the United States, and settling the server's currency, unless a test has kept another. */
export async function platformAccount(ctx: Context): Promise<Kept['platform']> {
  const usual = { id: 'platform', country: 'US', default_currency: ctx.config.CURRENCY.toLowerCase() };
  return (await read(ctx, 'platform', usual.id)) ?? usual;
}

export const ACCOUNT_OPERATIONS: Record<string, Operation> = {
  'GET /v1/account': platformAccount,

  'GET /v1/balance': async (ctx) => ({
    object: 'balance',
    available: [{ amount: 0, currency: (await platformAccount(ctx)).default_currency }],
  }),

  'GET /v1/payouts': async (ctx, _sent, account) => listReply(await list(ctx, 'po', account)),

  async 'POST /v2/core/accounts'(
    ctx,
    { contact_email, identity, configuration }: Stripe.V2.Core.AccountCreateParams,
  ) {
    if (!contact_email) throw new Rejection('invalid_fields', 'A recipient needs a contact_email.');
    if (!payableCountries((await platformAccount(ctx)).country ?? '').includes(identity?.country ?? ''))
      throw new Rejection('capability_not_available_in_country', 'The account is outside your region.');
    if (!configuration?.merchant?.capabilities?.card_payments?.requested)
      throw new Rejection(
        'capability_not_available_without_other_capability',
        'Transfers need card_payments.',
      );
    return accountReply(await keep(ctx, 'acct', { id: newObjectId('acct'), active: false }));
  },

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
};
