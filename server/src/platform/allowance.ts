import type { Context } from './context.ts';
import { countUse } from './database/allowance_repository.ts';
import { ApiError } from './errors.ts';
import { sign } from './signing.ts';

export interface Allowance {
  name: string;
  limit: number;
  windowMs: number;
  message: string;
}

/** Counts one use by `subject`, across all servers, and answers 429 past the limit. */
export async function spend(ctx: Context, allowance: Allowance, subject: string): Promise<void> {
  const now = ctx.clock.now();
  // Subjects are addresses and ids; only their signature is stored.
  const key = sign(ctx, `allowance:${allowance.name}:${subject}`);
  const { uses, resetsAt } = await countUse(ctx.db, key, now, ctx.clock.after(allowance.windowMs));
  if (uses > allowance.limit) {
    const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / 1000);
    throw new ApiError(429, 'too_often', allowance.message, { retryAfterSeconds });
  }
}
