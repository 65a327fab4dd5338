import type { ListingQuery, ListingSort } from '@vitrine/domain/market/listings';
import { sql, type RawBuilder } from 'kysely';
import { exactThenTypos, textMatch } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { visibleListings, type ListingRow } from './repository.ts';

/** Buy Now never ends, so it follows every auction. */
export const NEVER = '9999-01-01T00:00:00Z';

const SORTED_BY: Record<ListingSort, RawBuilder<unknown>> = {
  ending_soon: sql`coalesce(listings.ends_at, ${sql.lit(NEVER)})`,
  newest: sql`listings.created_at`,
  price: sql`listings.present_cents`,
};

export type BrowseKey = [value: string | number, id: string];

/** Without `typos`, they are allowed only if nothing matches as typed. */
export function browseListings(
  db: Db,
  viewerId: string | null,
  { q, category, type, minCents, maxCents, sellerId, sort, order }: ListingQuery,
  { after, take }: Slice<BrowseKey>,
  typos?: boolean,
): Promise<ListingRow[]> {
  const direction = order ?? (sort === 'newest' ? 'desc' : 'asc');
  let query = visibleListings(db, viewerId)
    .orderBy(SORTED_BY[sort], direction)
    .orderBy('listings.id', direction)
    .limit(take);
  if (sellerId !== viewerId) query = query.where(sql<boolean>`listings.status = 'active'`);
  if (sellerId) query = query.where('listings.sellerId', '=', sellerId);
  if (category) query = query.where('items.category', '=', category);
  if (type) query = query.where('listings.type', '=', type);
  if (minCents !== undefined)
    query = query.where(sql<boolean>`listings.present_cents >= ${minCents}::bigint`);
  if (maxCents !== undefined)
    query = query.where(sql<boolean>`listings.present_cents <= ${maxCents}::bigint`);
  if (after)
    query = query.where(
      sql<boolean>`(${SORTED_BY[sort]}, listings.id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(after)})`,
    );
  if (!q) return query.execute();
  const find = (typos: boolean): Promise<ListingRow[]> =>
    query.where(textMatch('items.searchText', q, { typos, ofItem: true })).execute();
  return typos === undefined ? exactThenTypos(q, find) : find(typos);
}

export function listingsOfInterest(
  db: Db,
  userId: string,
  interest: 'bids' | 'saved' | 'watching',
  { after, take }: Slice<string>,
): Promise<ListingRow[]> {
  const ids =
    interest === 'bids'
      ? db.selectFrom('bids').select('listingId').where('bidderId', '=', userId)
      : db
          .selectFrom('listingMarks')
          .select('listingId')
          .where('userId', '=', userId)
          .where('kind', '=', interest);
  const query = visibleListings(db, userId)
    .where('listings.id', 'in', ids)
    .orderBy('listings.id', 'desc')
    .limit(take);
  return (after ? query.where('listings.id', '<', after) : query).execute();
}
