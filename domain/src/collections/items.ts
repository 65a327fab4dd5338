import { z } from 'zod';
import { ViewQuery } from './collections.ts';
import { Id, IdParams, text, Timestamp } from '../core/common.ts';
import { conditionLabel, type Kinded } from './played_conditions.ts';
import { GivenFacts, ShownFacts } from './item_facts.ts';
import { ITEM_LIMITS } from './item_values.ts';
import { MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';
import { MAX_POCKET } from './pocket_rules.ts';

export { PrivateChanges, PrivateFacts } from './item_facts.ts';
export { Grade, ITEM_LIMITS, normaliseTag, Tags } from './item_values.ts';

/** What another collector's piece is to the viewer. */
export const Mark = z.enum(['owned', 'wanted']);
export type Mark = z.infer<typeof Mark>;
export const MARK_LABELS: Record<Mark, string> = { owned: 'You own this', wanted: 'You want this' };

export const Item = z.object({
  id: Id,
  ownerId: Id,
  collectionId: Id,
  ...ShownFacts.shape,
  photoUrls: z.array(z.string()),
  /** A ThumbHash for each photo, in base64. */
  placeholders: z.array(z.string()),
  /** The listing that holds the item, with its present price. */
  listing: z.object({ id: Id, type: z.enum(['auction', 'buy_now']), priceCents: z.int() }).nullable(),
  /** Its place in the collection's binder, from 0. Null once it is sold out. */
  pocket: z.int().nullable(),
  /** The order of the owner's own fields, which an object does not keep for names that are numbers. */
  fieldOrder: z.array(z.string()).optional(),
  mark: Mark.optional(),
  createdAt: Timestamp,
});
export type Item = z.infer<typeof Item>;

/** Its listing's price, else what its owner asks. */
export function priceOf({ listing, askingPriceCents }: Item): number | null {
  return listing?.priceCents ?? askingPriceCents;
}

/** "PSA 9" for a graded item, else "Near mint". */
export function conditionText(piece: Pick<Item, 'grade' | 'condition'> & Kinded): string | undefined {
  const { grade, condition } = piece;
  if (grade) return `${grade.grader} ${grade.grade}`.trim();
  return condition ? conditionLabel(condition, piece) : undefined;
}

export const NewItem = z.object({
  collectionId: z.guid('Choose a collection.'),
  ...GivenFacts.shape,
  /** Without it, own fields keep the order in which they are sent. */
  fieldOrder: z.array(text(ITEM_LIMITS.ownFieldName)).max(ITEM_LIMITS.ownFields).optional(),
  photoUrls: z
    .array(MediaUrl, 'Add a photo.')
    .min(1, 'Add a photo.')
    .max(ITEM_LIMITS.photos, `Use at most ${ITEM_LIMITS.photos} photos.`),
});
export type NewItem = z.output<typeof NewItem>;

/** `details` and `private` merge key by key; null or an empty text clears a key. */
export const ItemChanges = NewItem.partial();
export type ItemChanges = z.output<typeof ItemChanges>;

export const Pocket = z.int().min(0).max(MAX_POCKET);

/** Without a pocket, or if that one is taken, the item goes after the last. */
export const NewItemInPocket = NewItem.extend({ pocket: Pocket.nullish() });
export type NewItemInPocket = z.output<typeof NewItemInPocket>;

export const itemRoutes = defineRoutes('collections', {
  create: {
    method: 'POST',
    path: '/items',
    summary: 'Add an item',
    access: 'member',
    body: NewItemInPocket,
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
