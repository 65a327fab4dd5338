import type { Db } from '#platform/database/connection.ts';
import { itemRows, type ItemRow } from '../items/repository.ts';
import { itemVisible } from '../visibility_sql.ts';

/** Locks the collections before reading, so that none turns Display Only under a new listing. */
export async function lockItemsForSale(db: Db, viewerId: string, ids: string[]): Promise<ItemRow[]> {
  const theirs = db.selectFrom('items').where('items.id', 'in', ids).where('items.ownerId', '=', viewerId);
  await theirs.select('id').orderBy('id').forUpdate().execute();
  await db
    .selectFrom('collections')
    .select('id')
    .where('id', 'in', theirs.select('collectionId'))
    .orderBy('id')
    .forShare()
    .execute();
  return itemRows(db)
    .where('items.id', 'in', ids)
    .where(itemVisible({ viewerId }))
    .orderBy('items.id')
    .execute();
}
