import {
  visibleCollections,
  visibleItems,
  type CollectionRow,
  type ItemRow,
  type Scope,
} from '#features/collections/public.ts';
import { visibleListings, type ListingRow } from '#features/listings/public.ts';
import type { Db } from '#platform/database/connection.ts';

export function findListings(db: Db, scope: Scope, ids: string[]): Promise<ListingRow[]> {
  return visibleListings(db, scope.viewerId).where('listings.id', 'in', ids).execute();
}

export function findItems(db: Db, scope: Scope, ids: string[]): Promise<ItemRow[]> {
  return visibleItems(db, scope).where('items.id', 'in', ids).execute();
}

export function findCollections(db: Db, scope: Scope, ids: string[]): Promise<CollectionRow[]> {
  return visibleCollections(db, scope).where('collections.id', 'in', ids).execute();
}
