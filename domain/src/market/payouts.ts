import { z } from 'zod';
import { Email } from '../core/accounts.ts';
import { defineRoutes } from '../core/route.ts';

export const Country = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as US.');

export const PaymentSetup = z.object({
  /** `test` is the local stand-in, and `off` a deployment with no Stripe keys, or whose currency Stripe does not settle. */
  processor: z.enum(['stripe', 'test', 'off']),
  publishableKey: z.string().nullable(),
  /** Where the operator's Stripe account is, which the wallets on phones need. */
  merchantCountry: z.string().nullable(),
  /** Where a seller's bank may be. Empty while the processor cannot be reached. */
  payableCountries: z.array(z.string()),
});
export type PaymentSetup = z.infer<typeof PaymentSetup>;

export const PayoutStatus = z.object({
  country: z.string().nullable(),
  payoutsEnabled: z.boolean(),
  /** Why the seller's bank refused the latest payout from their balance. */
  bankProblem: z.string().optional(),
});
export type PayoutStatus = z.infer<typeof PayoutStatus>;

export const OnboardingRequest = z.object({
  country: Country,
  email: Email.optional(),
  /** Where onboarding ends: in the web app, or on a page that a phone closes. */
  returnTo: z.enum(['web', 'phone']).default('web'),
});
export type OnboardingRequest = z.output<typeof OnboardingRequest>;

export const payoutRoutes = defineRoutes('payouts', {
  setup: {
    method: 'GET',
    path: '/payments/setup',
    summary: 'How this server takes payments',
    access: 'account',
    response: PaymentSetup,
    slow: true,
  },
  status: {
    method: 'GET',
    path: '/payouts',
    summary: "The caller's payout account, read again from the processor",
    access: 'account',
    response: PayoutStatus,
    slow: true,
  },
  link: {
    method: 'POST',
    path: '/payouts/link',
    summary: 'A one-use link to payout onboarding',
    // A suspended or leaving seller may still be owed money.
    access: 'account',
    body: OnboardingRequest,
    response: z.object({ url: z.string() }),
    slow: true,
  },
  returned: {
    method: 'GET',
    path: '/payouts/return',
    summary: 'The page on which onboarding ends on a phone',
    access: 'anyone',
    produces: 'text/html; charset=utf-8',
  },
});

/** Served in local mode only. */
export const testPaymentRoutes = defineRoutes('payouts', {
  completeOnboarding: {
    method: 'POST',
    path: '/local/payouts/complete',
    summary: "Finish the caller's onboarding, as the test page does",
    access: 'member',
    response: PayoutStatus,
    slow: true,
  },
  confirm: {
    method: 'POST',
    path: '/local/payments/confirm',
    summary: 'Pay with a test card; a decline is 402',
    access: 'anyone',
    body: z.object({
      clientSecret: z.string().max(200),
      cardNumber: z
        .string()
        .max(40)
        .transform((typed) => typed.replace(/[\s-]/g, '')),
      /** Passes the 3-D Secure check of a card that asks for one. */
      authenticated: z.boolean().optional(),
    }),
    response: z.object({ status: z.enum(['succeeded', 'requires_action']) }),
    slow: true,
  },
});
