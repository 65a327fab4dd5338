import { z } from 'zod';
import { parseDate } from './dates.ts';
import { parseAmount } from './money.ts';

export function refuse(ctx: z.RefinementCtx, message: string, path: (string | number)[] = []): never {
  ctx.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

/** A field that may be left empty. */
export function optional<Value>(
  read: (typed: string, ctx: z.RefinementCtx) => Value,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .trim()
    .transform((typed, ctx) => (typed ? read(typed, ctx) : null));
}

export const wholeNumber = (typed: string): number => {
  const digits = typed.normalize('NFKC').replace(/[,. ](?=\d{3}\b)/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

/** Cents in this currency, or null when it is left empty. */
export function typedAmount(currency: string): z.ZodType<number | null, string> {
  return optional((typed, ctx) => {
    const read = parseAmount(typed, currency);
    return 'cents' in read ? read.cents : refuse(ctx, read.problem);
  });
}

export function readDate(typed: string, ctx: z.RefinementCtx): string {
  const read = parseDate(typed);
  return 'date' in read ? read.date : refuse(ctx, read.problem);
}
