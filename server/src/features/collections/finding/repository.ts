import type { ItemFilters } from '@vitrine/domain/collections/item_search';
import { sql, type SelectQueryBuilder } from 'kysely';
import { batchedRead } from '#platform/database/batched_sql.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { shownItems, type ShownItem } from '../items/repository.ts';
import type { DirectScope } from '../scope.ts';
import { collectionVisible } from '../visibility_sql.ts';
import {
  hasWords,
  inPlace,
  matchesSearch,
  nothingAsTyped,
  passesFilters,
  type Place,
} from './filters_sql.ts';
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

/** The owner of a collection that the viewer may open. */
export const findVisibleOwner = batchedRead<DirectScope & { collectionId: string }, { ownerId: string }>(
  (asked) => sql`
    select owner_id as "ownerId" from collections where id = ${asked('collectionId')}::uuid
    and ${collectionVisible({ viewerId: sql`${asked('viewerId')}::uuid`, key: asked('key') })}`,
);

/** Only the keys: this query must be planned for each search, so it is kept small. */
export function listKeys(
  db: Db,
  place: Place,
  query: ItemFilters & Ordering,
  slice: Slice<SortKey>,
): Promise<SortKey[]> {
  const direction = sql.raw(query.order);
  return exactThenTypos(query.q, async (typos) => {
    const matches = allOf([
      inPlace(place),
      passesFilters(query),
      hasWords(place, query.q, typos),
      ...(typos ? [nothingAsTyped(place, query)] : []),
    ]);
    const { rows } = await sql<{ keys: SortKey[] | null }>`
      select json_agg(json_build_array(value, id) order by run, value ${direction}, id ${direction}) as keys
      from ${pageKeys(matches, query, slice)} as page`.execute(db);
    return rows[0]?.keys ?? [];
  });
}

/** In the order given, less any that left the collection since its key was read. */
export async function readItems(
  db: Db,
  { collectionId, visitor }: Place,
  ids: string[],
): Promise<ShownItem[]> {
  if (ids.length === 0) return [];
  const rows = await shownItems(db, ids, visitor?.id);
  const stayed = rows.filter((row) => !collectionId || row.collectionId === collectionId);
  const byId = new Map(stayed.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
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
