import type { Item } from './items.ts';

/** What a file can say about an item. Photos travel apart. */
export const ITEM_FACTS = [
  'title',
  'category',
  'condition',
  'year',
  'notes',
  'quantity',
  'tags',
  'details',
  'grade',
  'barcode',
  'askingPriceCents',
  'private',
] as const;

export type ItemFacts = Pick<Required<Item>, (typeof ITEM_FACTS)[number]>;

export interface IdentifiedFacts extends ItemFacts {
  id: string;
}

export interface Replacement extends IdentifiedFacts {
  /** It applies only while the item has this many pieces. A sale takes one, and is no edit. */
  whileQuantity: number;
}

export interface NewFacts extends IdentifiedFacts {
  collectionId: string;
  photoIds?: string[];
}

export interface OwnedItem extends IdentifiedFacts {
  collectionId: string;
  photoIds: string[];
  listingId: string | null;
}
