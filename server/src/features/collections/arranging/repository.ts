import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { ItemRowChanges, StoredItem } from '../items/repository.ts';
import { itemVisible } from '../visibility_sql.ts';

export interface SelectedItem extends Pick<StoredItem, 'ownerId' | 'title' | 'listingId' | 'trashedAt'> {
  collectionTrashedAt: Date | null;
}

const among = (ids: readonly string[]): RawBuilder<boolean> => sql`items.id = any(${ids}::uuid[])`;

/** The user's own items, trashed ones too, and others' that they can see. Locks in id order, against deadlock. */
export function lockItems(db: Db, userId: string, ids: readonly string[]): Promise<SelectedItem[]> {
  return db
    .selectFrom('items')
    .innerJoin('collections', (join) => join.onRef('collections.id', '=', 'items.collectionId'))
    .select([
      'items.ownerId',
      'items.title',
      'items.listingId',
      'items.trashedAt',
      'collections.trashedAt as collectionTrashedAt',
    ])
    .where(among(ids))
    .where(sql<boolean>`(items.owner_id = ${userId} or ${itemVisible({ viewerId: userId })})`)
    .orderBy('items.id')
    .forUpdate('items')
    .execute();
}

export async function updateItems(db: Db, ids: readonly string[], changes: ItemRowChanges): Promise<void> {
  await db.updateTable('items').set(changes).where(among(ids)).execute();
}
