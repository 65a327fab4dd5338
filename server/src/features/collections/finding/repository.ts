import type { ItemFilters } from '@vitrine/domain/collections/item_search';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { hasWords, inPlace, matchesSearch, needsTypos, passesFilters, type Place } from './filters_sql.ts';
import { pageKeys, SORT_VALUES, sortedRows, type Ordering, type SortKey } from './ordering_sql.ts';
import { allOf, exactThenTypos } from './text_search_sql.ts';

/** All that is in stock in a collection. Those that tie keep the order of their pockets. */
export async function allIdsInOrder(
  db: Db,
  collectionId: string,
  { sort, order }: Ordering,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select items.id from ${sortedRows('pocket').source} where items.collection_id = ${collectionId} and pocket is not null
    order by ${SORT_VALUES[sort]} ${sql.raw(order)} nulls last, pocket`.execute(db);
  return rows.map(({ id }) => id);
}

/** Only the keys: this query must be planned for each search, so it is kept small. */
export function listKeys(
  db: Db,
  place: Place,
  query: ItemFilters & Ordering & { id?: string | string[] },
  slice: Slice<SortKey>,
): Promise<SortKey[]> {
  const direction = sql.raw(query.order);
  return exactThenTypos(query.q, async (typos) => {
    const matches = allOf([
      inPlace(place),
      passesFilters(query),
      hasWords(place, query.q, typos),
      ...(query.id ? [sql<boolean>`items.id = any(${[query.id].flat()}::uuid[])`] : []),
      ...(typos ? [needsTypos(place, query)] : []),
    ]);
    const { rows } = await sql<{ keys: SortKey[] | null }>`
      select json_agg(json_build_array(value, id) order by run, value ${direction}, id ${direction}) as keys
      from ${pageKeys(matches, query, slice)} as page`.execute(db);
    return rows[0]?.keys ?? [];
  });
}

/**
 * The ids of the viewer's own items that a list with these filters shows, to run or to nest in another query.
 * Without a collection, it looks through all of theirs.
 */
export function matchingItemIds(
  db: Db,
  { viewerId: ownerId }: { viewerId: string },
  collectionId: string | undefined,
  filters: ItemFilters,
): SelectQueryBuilder<Tables, 'items', { id: string }> {
  const place = { ownerId, collectionId, asOwner: true };
  return db
    .selectFrom('items')
    .select('items.id')
    .where(allOf([inPlace({ ownerId, asOwner: true }), inPlace(place)]))
    .where(allOf([passesFilters(filters), matchesSearch(place, filters)]));
}
