import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from './context.ts';

/** Start `message` with its purpose, so that one kind of signature never passes for another. */
export function sign(ctx: Context, message: string): string {
  return createHmac('sha256', ctx.secret).update(message).digest('base64url').slice(0, 22);
}

export function isSigned(ctx: Context, message: string, signature: string): boolean {
  const expected = Buffer.from(sign(ctx, message));
  const given = Buffer.from(signature);
  return expected.length === given.length && timingSafeEqual(expected, given);
}
