import { z } from 'zod';
import { formatDate, parseDate } from './dates.ts';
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

/** Today is already tomorrow somewhere. */
const latestToday = (): string => new Date(Date.now() + 14 * 3_600_000).toISOString().slice(0, 10);

/** The date of something that has happened. */
export function readPastDate(typed: string, ctx: z.RefinementCtx): string {
  const date = readDate(typed, ctx);
  return typeof date === 'string' && date > latestToday()
    ? refuse(ctx, `${formatDate(date)} is in the future. Check the year.`)
    : date;
}

export function readDate(typed: string, ctx: z.RefinementCtx): string {
  const read = parseDate(typed);
  return 'date' in read ? read.date : refuse(ctx, read.problem);
}

/** The year in which a piece was made. Cover dates run into the next one. */
export function readYear(typed: string, ctx: z.RefinementCtx): number {
  const digits = typed.replace(/^['’]/, '');
  const [year, latest] = [wholeNumber(digits), Number(latestToday().slice(0, 4)) + 1];
  if (year > latest) return refuse(ctx, `${year} is in the future. Check the year.`);
  if (Number.isNaN(year) || digits.length >= 4) return year;
  const likely = year < 100 ? `Is that ${2000 + year > latest ? 1900 + year : 2000 + year}? ` : '';
  return refuse(ctx, `${likely}Write four digits, or ${digits.padStart(4, '0')} for an ancient piece.`);
}
