import { z } from 'zod';
import { requiredText, text } from '../core/common.ts';

export const ITEM_LIMITS = {
  title: 80,
  photos: 10,
  notes: 5000,
  detail: 200,
  tags: 30,
  tag: 40,
  quantity: 1_000_000,
  ownFields: 200,
  ownFieldName: 200,
  ownFieldValue: 5000,
} as const;

/** "#First Print" and "first-print" are one tag. */
export function normaliseTag(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/^[#\s]+/, '')
    .trim()
    .toLowerCase()
    .replace(/\s+/g, '-');
}

/** Commas part tags, and so does a # that starts one: "#holo#rare" is two, and "c#" is one. */
export function splitTags(typed: string): string[] {
  return typed.split(/[,;、，\n]|\s#|[#＃](?=[\p{L}\p{N}])/u).filter((tag) => tag.trim());
}

export const textOrNumber = (max: number): z.ZodType<string, string | number> =>
  z.union([z.string(), z.number().transform(String)]).pipe(text(max));

export const Tags = z
  .array(z.string().transform(normaliseTag).pipe(text(ITEM_LIMITS.tag)))
  .max(ITEM_LIMITS.tags, `Use at most ${ITEM_LIMITS.tags} tags.`)
  .transform((tags) => [...new Set(tags.filter(Boolean))]);

export const Grade = z.object({ grader: z.string(), grade: z.string() });
export type Grade = z.infer<typeof Grade>;

export const OwnFields = z
  .record(requiredText(ITEM_LIMITS.ownFieldName, 'Name the field.'), textOrNumber(ITEM_LIMITS.ownFieldValue))
  .refine(
    (fields) => Object.keys(fields).length <= ITEM_LIMITS.ownFields,
    `Use at most ${ITEM_LIMITS.ownFields} fields of your own.`,
  );
