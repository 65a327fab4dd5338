import type { Context } from '../context.ts';
import { countUse, deleteUses, uncountUse } from '../database/rate_limit_repository.ts';
import { ApiError } from './errors.ts';
import { sign } from '../signing.ts';
import { runQueued } from '../work/queue.ts';

export interface RateLimit {
  name: string;
  limit: number;
  windowMs: number;
  message: string;
}

/** Subjects are addresses and ids; only their signature is stored. */
const keyOf = (ctx: Context, { name }: RateLimit, subject: string): string =>
  sign(ctx, `rate_limit:${name}:${subject}`);

/** A rush by one subject would otherwise fill the pool with waits for its row. */
function inTurn<Result>(ctx: Context, key: string, count: () => Promise<Result>): Promise<Result> {
  return ctx.pending ? count() : runQueued(ctx, key, 2, count);
}

/** Counts one use by `subject`, across all servers, and answers 429 past the limit. */
export async function enforceRateLimit(ctx: Context, rateLimit: RateLimit, subject: string): Promise<void> {
  const now = ctx.clock.now();
  const key = keyOf(ctx, rateLimit, subject);
  const { uses, resetsAt } = await inTurn(ctx, key, () =>
    countUse(ctx.db, key, now, ctx.clock.after(rateLimit.windowMs)),
  );
  if (uses > rateLimit.limit) {
    const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / 1000);
    throw new ApiError(429, 'too_often', rateLimit.message, { retryAfterSeconds });
  }
}

export function resetRateLimit(ctx: Context, rateLimit: RateLimit, subject: string): Promise<void> {
  return deleteUses(ctx.db, keyOf(ctx, rateLimit, subject));
}

/** Gives back one use, for an attempt that turned out not to count. */
export function refundRateLimit(ctx: Context, rateLimit: RateLimit, subject: string): Promise<void> {
  const key = keyOf(ctx, rateLimit, subject);
  return inTurn(ctx, key, () => uncountUse(ctx.db, key));
}
