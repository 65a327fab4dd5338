import { sql } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { notSetAside } from '#platform/database/due_sql.ts';
import type { StoredListing } from './repository.ts';

export async function insertBid(db: Db, bid: Tables['bids']): Promise<void> {
  await db.insertInto('bids').values(bid).execute();
}

export function findBid(db: Db, id: string): Promise<Tables['bids'] | undefined> {
  return db.selectFrom('bids').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function seesSeller(db: Db, viewerId: string, listingId: string): Promise<boolean> {
  const row = await db
    .selectFrom('listings')
    .select('id')
    .where('id', '=', listingId)
    .where(personVisible(viewerId, 'listings.sellerId'))
    .executeTakeFirst();
  return row !== undefined;
}

export function claimEndedAuctions(db: Db, now: Date, setAside: string[]): Promise<StoredListing[]> {
  return db
    .selectFrom('listings')
    .selectAll()
    .where(sql<boolean>`status = 'active'`)
    .where('endsAt', '<=', now)
    .where(notSetAside('id', setAside))
    .orderBy('endsAt')
    .limit(20)
    .forUpdate()
    .skipLocked()
    .execute();
}

interface EndingAlert {
  userId: string;
  listingId: string;
  sellerId: string;
  title: string;
  durationDays: number;
}

/** Marks the watchers and bidders who are owed an ending-soon alert as having had it, and returns them. */
export async function claimEndingAlerts(db: Db, now: Date, until: Date): Promise<EndingAlert[]> {
  const { rows } = await sql<EndingAlert>`
    with claimed as (
      insert into listing_marks (user_id, listing_id, kind)
      select person.id, listings.id, 'alerted' from listings, lateral (
        select bidder_id as id from bids where listing_id = listings.id
        union select user_id from listing_marks where listing_id = listings.id and kind = 'watching'
        except select user_id from listing_marks where listing_id = listings.id and kind = 'alerted'
      ) person
      where listings.status = 'active' and listings.ends_at > ${now} and listings.ends_at <= ${until}
      order by 2, 1 limit 200
      on conflict do nothing returning user_id, listing_id
    )
    select claimed.*, listings.seller_id, listings.duration_days, items.title from claimed
    join listings on listings.id = claimed.listing_id join items on items.id = listings.item_id`.execute(db);
  return rows;
}

/** Removes the user's bids from running auctions, and works each one's price out again. Returns those auctions. */
export async function voidBids(db: Db, bidderId: string): Promise<string[]> {
  const auctions = await db
    .selectFrom('listings')
    .select('id')
    .where('status', '=', 'active')
    .where('id', 'in', db.selectFrom('bids').select('listingId').where('bidderId', '=', bidderId))
    .orderBy('id')
    .forUpdate()
    .execute();
  const ids = auctions.map((auction) => auction.id);
  await sql`delete from bids where bidder_id = ${bidderId} and listing_id = any(${ids})`.execute(db);
  await sql`update listings set
      (current_bid_cents, leader_id) = (select amount_cents, bidder_id from bids where listing_id = listings.id order by 1 desc limit 1),
      bid_count = (select count(*) from bids where listing_id = listings.id)
    where id = any(${ids})`.execute(db);
  return ids;
}

export async function forgetEndingAlerts(db: Db, listingId: string): Promise<void> {
  await db
    .deleteFrom('listingMarks')
    .where('listingId', '=', listingId)
    .where('kind', '=', 'alerted')
    .execute();
}

/** Those of its bidders who can still see its seller. */
export async function bidderIds(db: Db, { id, sellerId }: StoredListing): Promise<string[]> {
  const rows = await db
    .selectFrom('bids')
    .select('bidderId')
    .distinct()
    .where('listingId', '=', id)
    .where(personVisible(sellerId, 'bids.bidderId'))
    .execute();
  return rows.map((row) => row.bidderId);
}
