import type { ListingQuery, ListingSort } from '@vitrine/domain/market/listings';
import { sql, type RawBuilder } from 'kysely';
import {
  CHOICE_VALUES,
  exactThenTypos,
  itemInStock,
  textMatch,
  wantedBy,
} from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { visibleListings, type ListingRow } from './repository.ts';
import type { ChoicesQuery } from '@vitrine/domain/market/listing_choices';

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
  {
    q,
    category,
    type,
    minCents,
    maxCents,
    sellerId,
    sort,
    order,
    set,
    condition,
    grade,
    wanted,
  }: ListingQuery,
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
  if (condition) query = query.where('items.condition', '=', condition);
  if (set)
    query = query.where(
      sql<boolean>`items.piece_set = set_key(${set}) and items.piece_set <> '' and ${itemInStock}`,
    );
  if (grade)
    query = query.where(
      sql<boolean>`starts_with(fold(${CHOICE_VALUES.grade}) || ' ', fold(${grade}) || ' ')`,
    );
  if (wanted)
    query = query
      .where(viewerId ? wantedBy(viewerId) : sql<boolean>`false`)
      .where('listings.sellerId', '<>', viewerId);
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

/** Counted over the newest listings that match, so that the cost is the same in any size of market. */
export async function listChoices(
  db: Db,
  viewerId: string | null,
  { of, q }: ChoicesQuery,
): Promise<{ values: string[] }> {
  const value = CHOICE_VALUES[of];
  const newest = visibleListings(db, viewerId)
    .clearSelect()
    .select(value.as('value'))
    .where(
      sql<boolean>`listings.status = 'active' and ${value} is not null and ${textMatch(sql`fold(${value})`, q)}`,
    )
    .orderBy('listings.createdAt', 'desc')
    .limit(2000);
  const { rows } = await sql<{ value: string }>`
    select mode() within group (order by value) as value from ${newest.as('newest')}
    group by ${of === 'set' ? sql`set_key(value)` : sql`fold(value)`} order by count(*) desc, 1 limit 30`.execute(
    db,
  );
  return { values: rows.map((row) => row.value) };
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
