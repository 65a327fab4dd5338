import Stripe from 'stripe';
import { ProcessorRefusal } from './processor_refusal.ts';

export const idOf = (object: string | { id: string } | null | undefined): string | undefined =>
  typeof object === 'string' ? object : object?.id;

/** 402 is a valid request that a bank turned down. A reused key says nothing about what its first request did. */
export function explainRefusal(error: unknown): never {
  const isRefusal =
    error instanceof Stripe.errors.StripeError &&
    [400, 402].includes(error.statusCode ?? 0) &&
    error.type !== 'StripeIdempotencyError';
  if (isRefusal) throw new ProcessorRefusal((error.raw as { message?: string }).message ?? error.message);
  throw error;
}
