import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { Id } from '../core/common.ts';
import { Grade, Item } from './items.ts';

export const MOST_SUGGESTIONS = 3;

export const OwnCopy = z.object({ item: Item, collectionName: z.string(), forSale: z.boolean() });
export type OwnCopy = z.infer<typeof OwnCopy>;

export const Suggestion = z.object({
  title: z.string(),
  category: Category,
  details: Item.shape.details,
  year: z.int().optional(),
  printedTotal: z.int().optional(),
  grade: Grade.optional(),
  certificate: z.string().optional(),
  barcode: z.string().optional(),
  sure: z.boolean(),
  /** The first of `copies`. */
  itemId: Id.optional(),
  /** The asker's items of this identity, in any variant, since a photo does not show foil. */
  copies: z.array(OwnCopy),
  wanted: z.boolean(),
  /** It is missing from a set that the asker tracks. */
  fillsGap: z.boolean(),
});
export type Suggestion = z.infer<typeof Suggestion>;
