import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { ViewQuery } from './collections.ts';
import { Cents, Currency, Id, IdParams, requiredText, text, Timestamp } from '../core/common.ts';
import { Condition, CONDITION_LABELS } from './conditions.ts';
import { DETAIL_KEYS } from './item_fields.ts';
import { MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';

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

const textOrNumber = (max: number): z.ZodType<string, string | number> =>
  z.union([z.string(), z.number().transform(String)]).pipe(text(max));

export const Tags = z
  .array(z.string().transform(normaliseTag).pipe(text(ITEM_LIMITS.tag)))
  .max(ITEM_LIMITS.tags, `Use at most ${ITEM_LIMITS.tags} tags.`)
  .transform((tags) => [...new Set(tags.filter(Boolean))]);

export const Grade = z.object({ grader: z.string(), grade: z.string() });
export type Grade = z.infer<typeof Grade>;

/** Only the owner ever receives this. Prices are per piece. */
export const PrivateFacts = z
  .object({
    pricePaidCents: z.int(),
    valueCents: z.int(),
    currency: z.string(),
    acquiredOn: z.string(),
    location: z.string(),
    note: z.string(),
    certificate: z.string(),
    fields: z.record(z.string(), z.string()),
  })
  .partial();
export type PrivateFacts = z.infer<typeof PrivateFacts>;

export const Item = z.object({
  id: Id,
  ownerId: Id,
  collectionId: Id,
  title: z.string(),
  category: Category,
  condition: Condition.nullable(),
  year: z.int().nullable(),
  notes: z.string(),
  photoUrls: z.array(z.string()),
  /** A ThumbHash for each photo, in base64. */
  placeholders: z.array(z.string()),
  /** 0 means sold out. */
  quantity: z.int(),
  tags: z.array(z.string()),
  details: z.partialRecord(z.enum(DETAIL_KEYS), z.string()),
  grade: Grade.nullable(),
  barcode: z.string().nullable(),
  /** In the marketplace's currency. Always null in a Display Only collection. */
  askingPriceCents: z.int().nullable(),
  /** The listing that holds the item, with its present price. */
  listing: z.object({ id: Id, type: z.enum(['auction', 'buy_now']), priceCents: z.int() }).nullable(),
  private: PrivateFacts.optional(),
  createdAt: Timestamp,
});
export type Item = z.infer<typeof Item>;

/** "PSA 9" for a graded item, else "Near mint". */
export function conditionText({ grade, condition }: Pick<Item, 'grade' | 'condition'>): string | undefined {
  if (grade) return `${grade.grader} ${grade.grade}`.trim();
  return condition ? CONDITION_LABELS[condition] : undefined;
}

export const PrivateChanges = z.strictObject({
  pricePaidCents: Cents.nullish(),
  valueCents: Cents.nullish(),
  currency: Currency.nullish(),
  acquiredOn: z.iso.date('Enter a date, such as 2024-03-12.').nullish(),
  location: text(ITEM_LIMITS.detail).nullish(),
  note: text(ITEM_LIMITS.notes).nullish(),
  certificate: text(ITEM_LIMITS.detail).nullish(),
  fields: z
    .record(
      requiredText(ITEM_LIMITS.ownFieldName, 'Name the field.'),
      textOrNumber(ITEM_LIMITS.ownFieldValue),
    )
    .refine(
      (fields) => Object.keys(fields).length <= ITEM_LIMITS.ownFields,
      `Use at most ${ITEM_LIMITS.ownFields} fields of your own.`,
    )
    .nullish(),
});

const YEAR_HINT = 'Enter a year, such as 1999.';

export const NewItem = z.object({
  collectionId: z.guid('Choose a collection.'),
  title: requiredText(ITEM_LIMITS.title, 'Give the item a title.'),
  category: Category,
  condition: Condition,
  photoUrls: z
    .array(MediaUrl, 'Add a photo.')
    .min(1, 'Add a photo.')
    .max(ITEM_LIMITS.photos, `Use at most ${ITEM_LIMITS.photos} photos.`),
  year: z.int(YEAR_HINT).min(1, YEAR_HINT).max(2200, YEAR_HINT).nullish(),
  notes: text(ITEM_LIMITS.notes).optional(),
  quantity: z
    .int('Enter a whole number.')
    .min(1, 'The quantity is at least 1.')
    .max(ITEM_LIMITS.quantity)
    .optional(),
  tags: Tags.optional(),
  details: z.partialRecord(z.enum(DETAIL_KEYS), textOrNumber(ITEM_LIMITS.detail).nullable()).optional(),
  grade: z.object({ grader: text(40), grade: textOrNumber(40) }).nullish(),
  barcode: text(40).nullish(),
  askingPriceCents: Cents.nullish(),
  private: PrivateChanges.optional(),
});
export type NewItem = z.output<typeof NewItem>;

/** `details` and `private` merge key by key; null or an empty text clears a key. */
export const ItemChanges = NewItem.partial();
export type ItemChanges = z.output<typeof ItemChanges>;

export const itemRoutes = defineRoutes('collections', {
  create: {
    method: 'POST',
    path: '/items',
    summary: 'Add an item',
    access: 'member',
    body: NewItem,
    response: Item,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/items/:id',
    summary: 'An item',
    access: 'anyone',
    params: IdParams,
    query: ViewQuery,
    response: Item,
  },
  edit: {
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Change an item',
    access: 'member',
    params: IdParams,
    body: ItemChanges,
    response: Item,
  },
  trash: {
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Move an item to the trash',
    access: 'member',
    params: IdParams,
  },
});
