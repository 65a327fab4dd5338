import type { Order } from '@vitrine/domain/market/orders';
import Stripe from 'stripe';
import { cannotSettle, ProcessorRefusal } from './processor_refusal.ts';
import { explainRefusal, idOf } from './stripe_replies.ts';
import { StripeSellers } from './stripe_sellers.ts';
import { StripeWebhooks, type WebhookSecrets } from './stripe_webhooks.ts';

export interface StripeAccess {
  secretKey: string;
  webhookSecrets: WebhookSecrets;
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

export type Dispute = Pick<Order, 'chargeback' | 'partDisputedCents'>;

/** Tells our reversals from those made in the dashboard. */
const OURS = { made_by: 'vitrine' };
/** The longest page. Only an order's refunds can need another. */
const ALL = { limit: 100 };

const sumOf = (objects: { amount: number }[]): number => objects.reduce((sum, { amount }) => sum + amount, 0);
const hasFailed = ({ status }: Stripe.Refund): boolean => status === 'failed' || status === 'canceled';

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

/** A dispute of the whole charge can come to a little less, when exchange rates have moved. */
const WHOLE_SHARE = 0.9;

function disputeOf(all: Stripe.Dispute[], chargedCents: number): Dispute {
  const standing = all.filter(({ status }) => !['won', 'warning_closed', 'prevented'].includes(status));
  const takingMoney = standing.filter(({ status }) => !status.startsWith('warning_'));
  if (takingMoney.length === 0)
    return {
      chargeback: standing.length > 0 ? 'inquiry' : all.length > 0 ? 'won' : null,
      partDisputedCents: 0,
    };
  const state = takingMoney.every(({ status }) => status === 'lost') ? 'lost' : 'open';
  const cents = sumOf(takingMoney);
  return cents < chargedCents * WHOLE_SHARE
    ? { chargeback: `part_${state}`, partDisputedCents: cents }
    : { chargeback: state, partDisputedCents: 0 };
}

/** Stripe Connect with separate charges and transfers. */
export class StripeProcessor {
  private readonly stripe: Stripe;
  readonly sellers: StripeSellers;
  readonly webhooks: StripeWebhooks;

  constructor({ secretKey, webhookSecrets, loopbackPort }: StripeAccess, currency: string) {
    this.stripe = new Stripe(secretKey, {
      telemetry: false,
      timeout: 8000,
      ...(loopbackPort && { host: '127.0.0.1', port: loopbackPort, protocol: 'http', maxNetworkRetries: 0 }),
    });
    this.sellers = new StripeSellers(this.stripe, currency);
    this.webhooks = new StripeWebhooks(this.stripe, webhookSecrets);
  }

  async createPayment({ orderId, amountCents, currency }: Amount, idempotencyKey: string): Promise<Payment> {
    if (!(await this.sellers.platform()).settlesCurrency) throw new ProcessorRefusal(cannotSettle(currency));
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

  async disputeOf(paymentId: string, chargedCents: number): Promise<Dispute> {
    const { data } = await this.stripe.v1.disputes.list({ payment_intent: paymentId });
    return disputeOf(data, chargedCents);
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
    const data = await this.stripe.v1.refunds
      .list({ payment_intent: paymentId, ...ALL })
      .autoPagingToArray({ limit: 10_000 });
    const standing = data.filter((refund) => !hasFailed(refund));
    return {
      cents: sumOf(standing),
      pending: standing.some(({ status }) => status !== 'succeeded'),
      count: data.length,
    };
  }

  async refundPart(paymentId: string, amount: number, idempotencyKey: string): Promise<void> {
    const refund = await this.stripe.v1.refunds
      .create({ payment_intent: paymentId, amount }, { idempotencyKey })
      .catch(explainRefusal);
    if (hasFailed(refund)) throw new ProcessorRefusal('The refund failed.');
  }
}
