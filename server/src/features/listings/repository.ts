import type { Mark } from '@vitrine/domain/collections/items';
import { PIECE_FACTS, type PieceFacts } from '@vitrine/domain/collections/item_facts';
import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { collectionVisible, markFor } from '#features/collections/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { MarkKind } from './tables.ts';

export type StoredListing = Selectable<Tables['listings']>;
export type NewListingRow = Insertable<Tables['listings']>;

export interface ListingRow extends StoredListing {
  facts: PieceFacts;
  photos: MediaLink[];
  seller: UserSummaryRow;
  saved: boolean;
  watching: boolean;
  mark: Mark | null;
  myBidCents: number | null;
  inBasket: boolean;
  /** Its order, if the viewer is a party to that. */
  ownOrderId: string | null;
}

export type ListingsQuery = SelectQueryBuilder<Tables, 'listings' | 'items', ListingRow>;

/** Those of a row of `items`. */
export const pieceFacts = sql<PieceFacts>`jsonb_build_object(${sql.join(
  PIECE_FACTS.flatMap((fact) => [sql.lit(fact), sql.ref(`items.${fact}`)]),
)})`;

/** Who may see a row of `listings`, joined with its item. Once it has ended, it is as visible as that item's collection. */
function listingVisible(viewerId: string | null): RawBuilder<boolean> {
  return sql`(listings.seller_id = ${viewerId} or (
    listings.status <> 'draft' and not listings.taken_down and ${personVisible(viewerId, 'listings.sellerId')}
    and (listings.status = 'active' or (items.trashed_at is null and exists (
      select from collections where collections.id = items.collection_id and ${collectionVisible({ viewerId, listed: true })}
    )))
  ))`;
}

function visibleJoin(
  db: Db,
  viewerId: string | null,
): SelectQueryBuilder<Tables, 'listings' | 'items', object> {
  return db
    .selectFrom('listings')
    .innerJoin('items', 'items.id', 'listings.itemId')
    .where(listingVisible(viewerId));
}

/** The listings that the viewer may see, in any state, with what `listingView` needs. */
export function visibleListings(db: Db, viewerId: string | null): ListingsQuery {
  const marked = (kind: MarkKind): RawBuilder<boolean> =>
    sql`exists (select from listing_marks mark where mark.user_id = ${viewerId} and mark.kind = ${kind} and mark.listing_id = listings.id)`;
  return visibleJoin(db, viewerId)
    .selectAll('listings')
    .select([
      sql<PieceFacts>`coalesce(listings.facts, ${pieceFacts})`.as('facts'),
      mediaLinks(sql`case when listings.facts is null then items.photo_ids else listings.photo_ids end`).as(
        'photos',
      ),
      userSummary('listings.sellerId').as('seller'),
      marked('saved').as('saved'),
      marked('watching').as('watching'),
      markFor(viewerId).as('mark'),
      marked('basket').as('inBasket'),
      sql<
        number | null
      >`(select max(amount_cents) from bids where bidder_id = ${viewerId} and bids.listing_id = listings.id)`.as(
        'myBidCents',
      ),
      sql<string | null>`(select orders.id from orders where orders.id = listings.order_id
        and ${viewerId} in (orders.buyer_id, orders.seller_id))`.as('ownOrderId'),
    ]);
}

export function findListing(db: Db, viewerId: string | null, id: string): Promise<ListingRow | undefined> {
  return visibleListings(db, viewerId).where('listings.id', '=', id).executeTakeFirst();
}

export async function visibleIds(db: Db, viewerId: string, ids: string[]): Promise<string[]> {
  const rows = await visibleJoin(db, viewerId)
    .select('listings.id')
    .where(sql<boolean>`listings.id = any(${ids})`)
    .execute();
  return rows.map((row) => row.id);
}

export type LockedListing = StoredListing &
  Pick<PieceFacts, 'title' | 'category'> & { sellerPayable: boolean };

export function lockVisibleListings(db: Db, viewerId: string, ids: string[]): Promise<LockedListing[]> {
  return visibleJoin(db, viewerId)
    .selectAll('listings')
    .select([
      'items.title',
      'items.category',
      sql<boolean>`(select payouts_enabled from users where users.id = listings.seller_id)`.as(
        'sellerPayable',
      ),
    ])
    .where(sql<boolean>`listings.id = any(${ids})`)
    .orderBy('listings.id')
    .forUpdate('listings')
    .execute();
}

export async function lockVisibleListing(
  db: Db,
  viewerId: string,
  id: string,
): Promise<LockedListing | undefined> {
  return (await lockVisibleListings(db, viewerId, [id]))[0];
}

const OPEN_STATUSES = ['active', 'ended_sold'] as const;

/** Resolves to those of them that still hold their piece. */
export async function lockOpenListings(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('listings')
    .select('id')
    .where(sql<boolean>`id = any(${ids})`)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('id')
    .forUpdate()
    .execute();
  return rows.map((row) => row.id);
}

/** Also holds off a suspension or a deletion until the caller's transaction ends, so that it finds what this one adds. */
export async function lockGoodStanding(db: Db, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select(['suspended', 'deletionRequested'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user !== undefined && !user.suspended && !user.deletionRequested;
}

export async function insertListings(db: Db, listings: NewListingRow[]): Promise<void> {
  await db.insertInto('listings').values(listings).execute();
}

export function updateListing(
  db: Db,
  id: string,
  changes: Updateable<Tables['listings']>,
): Promise<StoredListing> {
  return db
    .updateTable('listings')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateListings(
  db: Db,
  ids: string[],
  changes: Updateable<Tables['listings']>,
): Promise<void> {
  await db
    .updateTable('listings')
    .set(changes)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export async function deleteListing(db: Db, id: string): Promise<void> {
  await db.deleteFrom('listings').where('id', '=', id).execute();
}

export async function openListingIds(db: Db, sellerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('listings')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function setMark(db: Db, mark: Tables['listingMarks'], marked: boolean): Promise<void> {
  if (marked)
    await db
      .insertInto('listingMarks')
      .values(mark)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  else
    await db
      .deleteFrom('listingMarks')
      .where((eb) => eb.and(mark))
      .execute();
}
