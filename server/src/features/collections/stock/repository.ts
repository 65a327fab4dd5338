import { sql } from 'kysely';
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

export async function holdItems(db: Db, holds: { itemId: string; listingId: string }[]): Promise<void> {
  await sql`update items set listing_id = hold.listing_id
    from unnest(${holds.map((hold) => hold.itemId)}::uuid[], ${holds.map((hold) => hold.listingId)}::uuid[]) as hold (item_id, listing_id)
    where items.id = hold.item_id`.execute(db);
}

/** Ends the listing's hold, and takes the piece if it was sold. */
export async function endHold(
  db: Db,
  hold: { itemId: string; listingId: string },
  piecesSold: 0 | 1,
): Promise<void> {
  await db
    .updateTable('items')
    .set((eb) => ({ listingId: null, quantity: eb('quantity', '-', piecesSold) }))
    .where('id', '=', hold.itemId)
    .where('listingId', '=', hold.listingId)
    .execute();
}

export async function giveBackPiece(db: Db, itemId: string): Promise<void> {
  await db
    .updateTable('items')
    .set((eb) => ({ quantity: eb('quantity', '+', 1) }))
    .where('id', '=', itemId)
    .execute();
}
