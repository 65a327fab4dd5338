import type { Category } from '@vitrine/domain/core/categories';
import type { Mode, Visibility } from '@vitrine/domain/collections/collections';
import type { Condition } from '@vitrine/domain/collections/conditions';
import type { Details } from '@vitrine/domain/collections/item_fields';
import type { Grade, PrivateFacts } from '@vitrine/domain/collections/items';
import type { Generated, GeneratedAlways } from 'kysely';

/** Named, so that the folders which add search and sort columns can extend it. */
export interface ItemsTable {
  id: string;
  ownerId: string;
  collectionId: string;
  title: string;
  category: Category;
  condition: Condition | null;
  year: number | null;
  notes: Generated<string>;
  photoIds: Generated<string[]>;
  quantity: Generated<number>;
  tags: Generated<string[]>;
  details: Generated<Details>;
  grade: Grade | null;
  barcode: string | null;
  askingPriceCents: number | null;
  private: Generated<PrivateFacts>;
  listingId: string | null;
  trashedAt: Date | null;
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
