import type { Category } from '@vitrine/domain/core/categories';
import type { Mode, Presentation, Visibility } from '@vitrine/domain/collections/collections';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import type { Generated, GeneratedAlways } from 'kysely';

/** An insert may leave out any fact but the title and the kind. */
type FactColumns = {
  [Name in keyof ItemFacts]: Name extends 'title' | 'category' ? ItemFacts[Name] : Generated<ItemFacts[Name]>;
};

/** Named, so that the folders which add search and sort columns can extend it. */
export interface ItemsTable extends FactColumns {
  id: string;
  ownerId: string;
  collectionId: string;
  photoIds: Generated<string[]>;
  fieldOrder: string[] | null;
  heldPieces: GeneratedAlways<number>;
  trashedAt: Date | null;
  movedAt: Date | null;
  arrivedAt: GeneratedAlways<Date>;
  formerCollectionId: string | null;
  formerMovedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
  searchText: GeneratedAlways<string>;
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    collections: {
      id: string;
      ownerId: string;
      name: string;
      description: Generated<string>;
      coverId: string | null;
      coverItemId: string | null;
      mode: Mode;
      visibility: Visibility;
      linkKey: string;
      chosenCategory: Category | null;
      category: GeneratedAlways<Category>;
      categoryCounts: GeneratedAlways<Partial<Record<Category, number>>>;
      itemCount: GeneratedAlways<number>;
      pieceCount: GeneratedAlways<number>;
      pinned: Generated<boolean>;
      position: Generated<number>;
      view: Generated<Presentation['view']>;
      sort: Generated<Presentation['sort']>;
      sortOrder: Generated<Presentation['sortOrder']>;
      pocketsPerPage: Generated<Presentation['pocketsPerPage']>;
      pickups: Generated<boolean>;
      rarityVotes: Generated<boolean>;
      trashedAt: Date | null;
      merged: Generated<boolean>;
      createdAt: Date;
    };
    collectionFollows: {
      userId: string;
      collectionId: string;
      linkKey: string | null;
      visitedAt: Date;
      createdAt: Date;
    };
    items: ItemsTable;
  }
}
