import { payableCountries } from '@vitrine/domain/market/processor_rules';
import Stripe from 'stripe';
import { explainRefusal } from './stripe_replies.ts';

/** The operator's own Stripe account. */
export interface Platform {
  country: string;
  payableCountries: string[];
  /** Otherwise a charge is converted, and no transfer in the marketplace's currency can be made from it. */
  settlesCurrency: boolean;
}

export interface FailedPayout {
  id: string;
  reason: string;
}

/** The platform's account and its sellers' connected accounts. */
export class StripeSellers {
  private readonly stripe: Stripe;
  private readonly currency: string;
  lastSeenPlatform: Platform | undefined;

  constructor(stripe: Stripe, currency: string) {
    this.stripe = stripe;
    this.currency = currency.toLowerCase();
  }

  /** Read again until it settles the currency, so that mending that needs no restart. */
  async platform(): Promise<Platform> {
    if (this.lastSeenPlatform?.settlesCurrency) return this.lastSeenPlatform;
    const [{ country = '', default_currency }, { available }] = await Promise.all([
      this.stripe.v1.accounts.retrieveCurrent(),
      this.stripe.v1.balance.retrieve(),
    ]);
    const settled = [default_currency, ...available.map(({ currency }) => currency)];
    this.lastSeenPlatform = {
      country,
      payableCountries: payableCountries(country),
      settlesCurrency: settled.includes(this.currency),
    };
    return this.lastSeenPlatform;
  }

  /** Transfers alone ask the least of a seller, but a platform needs Stripe's approval for that. */
  async create(seller: { country: string; email: string }, idempotencyKey: string): Promise<string> {
    const recipient = { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } };
    const merchant = { capabilities: { card_payments: { requested: true } } };
    const request = (
      configuration: Stripe.V2.Core.AccountCreateParams.Configuration,
      idempotencyKey: string,
    ): Promise<{ id: string }> =>
      this.stripe.v2.core.accounts.create(
        {
          contact_email: seller.email,
          identity: { country: seller.country },
          dashboard: 'express',
          defaults: { responsibilities: { fees_collector: 'application', losses_collector: 'application' } },
          configuration,
        },
        { idempotencyKey },
      );
    const account = await request({ recipient }, idempotencyKey)
      .catch((error: unknown) => {
        if (
          error instanceof Stripe.errors.StripeError &&
          error.code === 'capability_not_available_without_other_capability'
        )
          return request({ recipient, merchant }, `${idempotencyKey}:merchant`);
        throw error;
      })
      .catch(explainRefusal);
    return account.id;
  }

  /** An expired link leads back too: only a signed-in seller gets another. */
  async onboardingLink(account: string, backUrl: string): Promise<string> {
    const link = await this.stripe.v2.core.accountLinks
      .create({
        account,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { refresh_url: backUrl, return_url: backUrl },
        },
      })
      .catch(explainRefusal);
    return link.url;
  }

  async canBePaid(accountId: string): Promise<boolean> {
    const account = await this.stripe.v2.core.accounts.retrieve(accountId, {
      include: ['configuration.recipient'],
    });
    const balance = account.configuration?.recipient?.capabilities?.stripe_balance;
    return (
      !account.closed &&
      balance?.stripe_transfers?.status === 'active' &&
      balance.payouts?.status === 'active'
    );
  }

  /** The latest payout from a seller's balance that came to an end, if their bank refused it. */
  async failedPayoutOf(accountId: string): Promise<FailedPayout | undefined> {
    const { data } = await this.stripe.v1.payouts.list({ limit: 20 }, { stripeAccount: accountId });
    const latest = data.find(({ status }) => status === 'failed' || status === 'paid');
    if (latest?.status !== 'failed') return undefined;
    return { id: latest.id, reason: latest.failure_message ?? 'The bank gave no reason.' };
  }
}
