import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { pieceFacts, type StoredListing } from './repository.ts';

export type EndedStatus = 'sold' | 'ended_unsold' | 'cancelled';

/** Each keeps a copy of what it advertised, since its item is about to be free to change. */
export async function closeListings(db: Db, ids: string[], status: EndedStatus): Promise<void> {
  await sql`update listings set status = ${status}, being_purchased = false, facts = ${pieceFacts}, photo_ids = items.photo_ids
    from items where items.id = listings.item_id and listings.id = any(${ids})`.execute(db);
}

const hasFreePiece = sql<boolean>`items.quantity > items.held_pieces
  and not exists (select from holds where holds.item_id = items.id and holds.holder_kind = 'listing')`;

/** Of cancelled listings, makes those active again whose item has a piece for them. */
export function reactivateListings(db: Db, ids: string[]): Promise<StoredListing[]> {
  return db
    .updateTable('listings')
    .from('items')
    .set({ status: 'active', facts: null, photoIds: [] })
    .whereRef('items.id', '=', 'listings.itemId')
    .where(
      sql<boolean>`listings.id = any(${ids}) and listings.status = 'cancelled' and not listings.taken_down`,
    )
    .where(hasFreePiece)
    .returningAll('listings')
    .execute();
}

export function listingsToKeep(db: Db, soldIds: string[]): Promise<StoredListing[]> {
  return db
    .selectFrom('listings')
    .innerJoin('items', 'items.id', 'listings.itemId')
    .selectAll('listings')
    .where(sql<boolean>`listings.id = any(${soldIds}) and listings.keep_listed and listings.type = 'buy_now'`)
    .where(hasFreePiece)
    .execute();
}

/** The later listings that kept a sold one's item listed, advertising just what it did. */
export async function successorsOf(db: Db, soldId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select next.id from listings sold
    join listings next on next.item_id = sold.item_id and next.id > sold.id and next.status <> 'draft'
    join items on items.id = sold.item_id
    where sold.id = ${soldId} and sold.keep_listed and coalesce(next.facts, ${pieceFacts}) = sold.facts
      and sold.photo_ids = case when next.facts is null then items.photo_ids else next.photo_ids end`.execute(
    db,
  );
  return rows.map((row) => row.id);
}

/** The buyer's own marks stay with what they bought. */
export async function passOnMarks(db: Db, from: string[], to: string[], buyerId: string): Promise<void> {
  await sql`update listing_marks set listing_id = next.id
    from unnest(${from}::uuid[], ${to}::uuid[]) as next (sold_id, id)
    where listing_id = next.sold_id and user_id <> ${buyerId}`.execute(db);
}
