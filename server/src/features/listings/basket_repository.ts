import { sql } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { visibleListings, type ListingRow } from './repository.ts';

export function basketListings(db: Db, userId: string, sellerId: string): Promise<ListingRow[]> {
  const picked = db
    .selectFrom('listingMarks')
    .select('listingId')
    .where('userId', '=', userId)
    .where('kind', '=', 'basket');
  return visibleListings(db, userId)
    .where('listings.id', 'in', picked)
    .where('listings.sellerId', '=', sellerId)
    .orderBy('listings.itemId')
    .execute();
}

/** Those of the seller's listings that the viewer may see. */
export function sellersListings(
  db: Db,
  viewerId: string,
  sellerId: string,
  ids: string[],
): Promise<ListingRow[]> {
  return visibleListings(db, viewerId)
    .where(sql<boolean>`listings.id = any(${ids})`)
    .where('listings.sellerId', '=', sellerId)
    .execute();
}

export async function putInBasket(db: Db, userId: string, ids: string[]): Promise<void> {
  await sql`insert into listing_marks (user_id, listing_id, kind)
    select ${userId}, unnest(${ids}::uuid[]), 'basket' on conflict do nothing`.execute(db);
}

export async function takeFromBasket(db: Db, userId: string, ids: string[]): Promise<void> {
  await sql`delete from listing_marks where user_id = ${userId} and kind = 'basket' and listing_id = any(${ids})`.execute(
    db,
  );
}

export interface BasketRow {
  id: string;
  seller: UserSummaryRow;
  count: number;
  itemCents: number;
}

/** By seller, counting what is still on sale. */
export async function listBasketRows(
  db: Db,
  userId: string,
  { after, take }: Slice<string>,
): Promise<BasketRow[]> {
  const { rows } = await sql<BasketRow>`
    select seller_id as id, ${userSummary('listings.sellerId')} as seller, count(*), sum(price_cents) as item_cents
    from listing_marks join listings on listings.id = listing_id
    where user_id = ${userId} and kind = 'basket' and status = 'active' and type = 'buy_now'
      and ${personVisible(userId, 'listings.sellerId')} ${after ? sql`and seller_id < ${after}` : sql``}
    group by seller_id order by seller_id desc limit ${take}`.execute(db);
  return rows;
}
