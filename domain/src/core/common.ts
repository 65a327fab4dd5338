import { z } from 'zod';

/** Lower-cased, so that two spellings of one id compare equal. */
export const Id = z.guid().toLowerCase();
export const IdParams = z.object({ id: Id });
export const Timestamp = z.string().meta({ format: 'date-time' });

export const MAX_CENTS = 99_999_999_999;
export const Cents = z
  .int()
  .min(0, 'An amount cannot be negative.')
  .max(MAX_CENTS, 'That amount is too large.');
export const Currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as USD.');

export function text(max: number): z.ZodString {
  return z.string().trim().max(max, `Use at most ${max} characters.`);
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return z.string(whenEmpty).trim().min(1, whenEmpty).max(max, `Use at most ${max} characters.`);
}

export const MAX_PAGE_SIZE = 100;
export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof PageQuery>;

export interface Page<Entry> {
  items: Entry[];
  nextCursor: string | null;
}

export function pageOf<Entry extends z.ZodType>(
  entry: Entry,
): z.ZodObject<{ items: z.ZodArray<Entry>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(entry), nextCursor: z.string().nullable() });
}

export const ErrorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** What is wrong with each field of a 422 or 409, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
