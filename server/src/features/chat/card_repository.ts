import { visibleItems, type ItemRow } from '#features/collections/items/repository.ts';
import { visibleCollections, type CollectionRow } from '#features/collections/repository.ts';
import type { Scope } from '#features/collections/scope.ts';
import { visibleListings, type ListingRow } from '#features/listings/repository.ts';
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
