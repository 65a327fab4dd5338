import type { Order } from '@vitrine/domain/market/orders';
import Stripe from 'stripe';
import { ProcessorRefusal } from './processor_refusal.ts';

export type WebhookKind = 'payments' | 'accounts';

export interface StripeAccess {
  secretKey: string;
  webhookSecrets: Record<WebhookKind, string>;
  /** Where the stand-in listens, in local mode. */
  loopbackPort?: number;
}

export interface Payment {
  id: string;
  state: 'open' | 'succeeded' | 'cancelled';
  amountCents: number;
  currency: string;
  clientSecret: string | null;
  chargeId: string | null;
}

export interface Amount {
  orderId: string;
  amountCents: number;
  currency: string;
}

/** A payment's refunds, whoever made them. */
export interface Refunds {
  /** Of those that have not failed. */
  cents: number;
  pending: boolean;
  count: number;
}

/** An order's transfers, after reversals. */
export interface Transfers {
  netCents: number;
  standing: { id: string; cents: number }[];
  reversedByHandCents: number;
  /** How many transfers there are, and reversals made by this server. */
  ourMoves: number;
}

/** What a webhook is about. Nothing else in it is believed: the object is read again. */
export interface WebhookSubject {
  paymentId?: string;
  orderId?: string;
  accountId?: string;
}

/** Tells our reversals from those made in the dashboard. */
const OURS = { made_by: 'vitrine' };
/** The longest page, which is more than one order can have. */
const ALL = { limit: 100 };

const sumOf = (objects: { amount: number }[]): number => objects.reduce((sum, { amount }) => sum + amount, 0);
const hasFailed = ({ status }: Stripe.Refund): boolean => status === 'failed' || status === 'canceled';

const idOf = (object: string | { id: string } | null | undefined): string | undefined =>
  typeof object === 'string' ? object : object?.id;

function paymentOf(intent: Stripe.PaymentIntent): Payment {
  return {
    id: intent.id,
    state: intent.status === 'succeeded' ? 'succeeded' : intent.status === 'canceled' ? 'cancelled' : 'open',
    amountCents: intent.amount,
    currency: intent.currency.toUpperCase(),
    clientSecret: intent.client_secret,
    chargeId: idOf(intent.latest_charge) ?? null,
  };
}

function explainRefusal(error: unknown): never {
  if (error instanceof Stripe.errors.StripeInvalidRequestError && error.statusCode === 400)
    throw new ProcessorRefusal((error.raw as { message?: string }).message ?? error.message);
  throw error;
}

/** Stripe Connect with separate charges and transfers. */
export class StripeProcessor {
  private readonly stripe: Stripe;
  private readonly webhookSecrets: StripeAccess['webhookSecrets'];
  private country: string | undefined;

  constructor({ secretKey, webhookSecrets, loopbackPort }: StripeAccess) {
    this.webhookSecrets = webhookSecrets;
    this.stripe = new Stripe(secretKey, {
      telemetry: false,
      timeout: 8000,
      ...(loopbackPort && { host: '127.0.0.1', port: loopbackPort, protocol: 'http', maxNetworkRetries: 0 }),
    });
  }

  async merchantCountry(): Promise<string | null> {
    this.country ??= (await this.stripe.v1.accounts.retrieveCurrent()).country;
    return this.country ?? null;
  }

  async createSeller(seller: { country: string; email?: string }, idempotencyKey: string): Promise<string> {
    const account = await this.stripe.v2.core.accounts
      .create(
        {
          contact_email: seller.email,
          identity: { country: seller.country },
          dashboard: 'express',
          defaults: { responsibilities: { fees_collector: 'application', losses_collector: 'application' } },
          configuration: {
            recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
          },
        },
        { idempotencyKey },
      )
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

  async createPayment({ orderId, amountCents, currency }: Amount, idempotencyKey: string): Promise<Payment> {
    const params: Stripe.PaymentIntentCreateParams = {
      amount: amountCents,
      currency: currency.toLowerCase(),
      allowed_payment_method_types: ['card'],
      transfer_group: orderId,
    };
    const intent = await this.stripe.v1.paymentIntents
      .create(params, { idempotencyKey })
      .catch((error: unknown) => {
        // The key would replay its 500 for a day. A payment whose secret nobody got cannot be paid, so a second is safe.
        if (error instanceof Stripe.errors.StripeAPIError && error.statusCode === 500)
          return this.stripe.v1.paymentIntents.create(params);
        throw error;
      })
      .catch(explainRefusal);
    return paymentOf(intent);
  }

  async readPayment(id: string): Promise<Payment> {
    return paymentOf(await this.stripe.v1.paymentIntents.retrieve(id));
  }

  /** Resolves to how the payment ended up, which is `succeeded` if the buyer got there first. */
  cancelPayment(id: string): Promise<Payment> {
    return this.stripe.v1.paymentIntents.cancel(id).then(paymentOf, () => this.readPayment(id));
  }

  async chargebackOf(paymentId: string): Promise<Order['chargeback']> {
    const { data } = await this.stripe.v1.disputes.list({ payment_intent: paymentId });
    if (data.length === 0) return null;
    if (data.some(({ status }) => status === 'lost')) return 'lost';
    return data.every(({ status }) => ['won', 'warning_closed', 'prevented'].includes(status))
      ? 'won'
      : 'open';
  }

  async transfersOf(orderId: string): Promise<Transfers> {
    const { data } = await this.stripe.v1.transfers.list({ transfer_group: orderId, ...ALL });
    const all: Transfers = { netCents: 0, standing: [], reversedByHandCents: 0, ourMoves: data.length };
    for (const { id, amount, amount_reversed } of data) {
      const reversals = amount_reversed ? (await this.stripe.v1.transfers.listReversals(id, ALL)).data : [];
      const byHand = reversals.filter(({ metadata }) => metadata?.made_by !== OURS.made_by);
      const cents = amount - sumOf(reversals);
      if (cents > 0) all.standing.push({ id, cents });
      all.netCents += cents;
      all.reversedByHandCents += sumOf(byHand);
      all.ourMoves += reversals.length - byHand.length;
    }
    return all;
  }

  async createTransfer(
    { orderId, amountCents, currency, accountId, chargeId }: Amount & { accountId: string; chargeId: string },
    idempotencyKey: string,
  ): Promise<void> {
    await this.stripe.v1.transfers
      .create(
        {
          amount: amountCents,
          currency: currency.toLowerCase(),
          destination: accountId,
          transfer_group: orderId,
          source_transaction: chargeId,
        },
        { idempotencyKey },
      )
      .catch(explainRefusal);
  }

  async reverseTransfer(transferId: string, amount: number, idempotencyKey: string): Promise<void> {
    await this.stripe.v1.transfers
      .createReversal(transferId, { amount, metadata: OURS }, { idempotencyKey })
      .catch(explainRefusal);
  }

  async refundsOf(paymentId: string): Promise<Refunds> {
    const { data } = await this.stripe.v1.refunds.list({ payment_intent: paymentId, ...ALL });
    const standing = data.filter((refund) => !hasFailed(refund));
    return {
      cents: sumOf(standing),
      pending: standing.some(({ status }) => status !== 'succeeded'),
      count: data.length,
    };
  }

  /** With no amount, Stripe refunds what earlier refunds have left. */
  async refundRest(paymentId: string, idempotencyKey: string): Promise<void> {
    const refund = await this.stripe.v1.refunds
      .create({ payment_intent: paymentId }, { idempotencyKey })
      .catch(explainRefusal);
    if (hasFailed(refund)) throw new ProcessorRefusal('The refund failed.');
  }

  /** Null when the signature is wrong, or older than five minutes. */
  readWebhook(kind: WebhookKind, body: Buffer, signature: string): WebhookSubject | null {
    try {
      if (kind === 'accounts') {
        const notice = this.stripe.parseEventNotification(body, signature, this.webhookSecrets.accounts);
        const account = 'related_object' in notice ? notice.related_object : null;
        return { accountId: account && 'id' in account ? String(account.id) : undefined };
      }
      const subject = this.stripe.webhooks.constructEvent(body, signature, this.webhookSecrets.payments).data
        .object as Stripe.PaymentIntent | Stripe.Transfer | Stripe.Charge | Stripe.Refund | Stripe.Dispute;
      if (subject.object === 'payment_intent') return { paymentId: subject.id };
      if (subject.object === 'transfer') return { orderId: subject.transfer_group ?? undefined };
      return { paymentId: idOf(subject.payment_intent) };
    } catch {
      return null;
    }
  }
}
