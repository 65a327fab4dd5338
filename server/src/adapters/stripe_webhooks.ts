import type Stripe from 'stripe';
import { idOf } from './stripe_replies.ts';

export type WebhookKind = 'payments' | 'accounts' | 'payouts';
export type WebhookSecrets = Record<WebhookKind, string | undefined>;

/** What a webhook is about. Nothing else in it is believed: the object is read again. */
export interface WebhookSubject {
  paymentId?: string;
  orderId?: string;
  accountId?: string;
}

export class StripeWebhooks {
  private readonly stripe: Stripe;
  private readonly secrets: WebhookSecrets;

  constructor(stripe: Stripe, secrets: WebhookSecrets) {
    this.stripe = stripe;
    this.secrets = secrets;
  }

  /** Null when the signature is wrong, or older than five minutes. */
  read(kind: WebhookKind, body: Buffer, signature: string): WebhookSubject | null {
    const secret = this.secrets[kind];
    if (!secret) return null;
    try {
      if (kind === 'accounts') {
        const notice = this.stripe.parseEventNotification(body, signature, secret);
        const account = 'related_object' in notice ? notice.related_object : null;
        return { accountId: account && 'id' in account ? String(account.id) : undefined };
      }
      const event = this.stripe.webhooks.constructEvent(body, signature, secret);
      if (kind === 'payouts') return { accountId: event.account };
      const subject = event.data.object as
        Stripe.PaymentIntent | Stripe.Transfer | Stripe.Charge | Stripe.Refund | Stripe.Dispute;
      if (subject.object === 'payment_intent') return { paymentId: subject.id };
      if (subject.object === 'transfer') return { orderId: subject.transfer_group ?? undefined };
      return { paymentId: idOf(subject.payment_intent) };
    } catch {
      return null;
    }
  }
}
