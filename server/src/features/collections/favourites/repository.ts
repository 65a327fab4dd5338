import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { visibleItems, type ItemRow } from '../items/repository.ts';
import type { Scope } from '../scope.ts';
import { itemInStock } from '../visibility_sql.ts';

/** In the order chosen. */
export function listFavourites(db: Db, viewerId: Scope['viewerId'], ownerId: string): Promise<ItemRow[]> {
  return visibleItems(db, { viewerId, listed: true })
    .innerJoin('favourites', 'favourites.itemId', 'items.id')
    .where('favourites.ownerId', '=', ownerId)
    .where(itemInStock)
    .orderBy('favourites.createdAt')
    .orderBy('items.id')
    .execute();
}

export async function insertFavourite(db: Db, favourite: Tables['favourites']): Promise<void> {
  await db.insertInto('favourites').values(favourite).execute();
}

export async function deleteFavourite(db: Db, itemId: string): Promise<void> {
  await db.deleteFrom('favourites').where('itemId', '=', itemId).execute();
}

export async function keepOnlyFavourites(db: Db, ownerId: string, itemIds: string[]): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`item_id <> all(${itemIds}::uuid[])`)
    .execute();
}
