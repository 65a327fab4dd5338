import type { BulkChanges } from '@vitrine/domain/collections/bulk';
import type { StoredItem } from '../items/repository.ts';

/** The columns that a bulk action can rewrite, as JSON holds them. */
export interface Facts extends Pick<StoredItem, keyof BulkChanges | 'collectionId' | 'title'> {
  trashedAt: string | null;
}
export type Fact = keyof Facts;

export type ItemWith<Name extends Fact> = Pick<StoredItem, 'id' | 'title' | 'heldPieces'> & Pick<Facts, Name>;

export interface Change {
  id: string;
  before: Partial<Facts>;
  after: Partial<Facts>;
  /** Set when its Buy Now price changed with it. */
  listing?: { id: string; beforeCents: number; afterCents: number };
  /** Set when the item was made by taking these pieces from another. */
  split?: { originalId: string; pieces: number };
}
