import type { ItemFacts, OwnedItem } from '@vitrine/domain/collections/item_facts';

/** A row as it was read, with the answers given. */
export interface Said extends ItemFacts {
  exportedId?: string;
  exportStamp?: string;
  /** Its quantity is the number of its rows, so that a single row next time means one. */
  countsRows?: boolean;
}

export interface RememberedRow {
  itemId: string;
  rowKey: string;
  collectionId: string;
  said: Said;
}

/** What is known of an item beside its facts. */
export interface ItemPast {
  rows: RememberedRow[];
  /** The ids of the items that went into it. */
  formerIds: string[];
  /** Sold, or moved out as spares. Counted only where no row is remembered. */
  piecesGone: number;
  /** It was split from another item. */
  isSpare: boolean;
}

export type KnownItem = OwnedItem & ItemPast;
