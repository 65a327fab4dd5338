import type { ItemFilters, ItemSort, SortOrder } from '@vitrine/domain/item_search';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/paging.ts';
import { itemRows, type ItemRow } from '../items/repository.ts';
import {
  hasWords,
  inPlace,
  matchesSearch,
  nothingAsTyped,
  passesFilters,
  type Place,
} from './filters_sql.ts';
import { allOf, exactThenTypos } from './text_search_sql.ts';

export type SortValue = string | number | null;
export type SortKey = [value: SortValue, id: string];

export interface Ordering {
  sort: ItemSort;
  order: SortOrder;
}

const SORT_COLUMNS: Record<ItemSort, { column: string; mayBeMissing?: true }> = {
  added: { column: 'items.id' },
  title: { column: 'items.titleKey' },
  quantity: { column: 'items.quantity' },
  number: { column: 'items.numberKey', mayBeMissing: true },
  year: { column: 'items.year', mayBeMissing: true },
  paid: { column: 'items.paidKey', mayBeMissing: true },
  value: { column: 'items.valueKey', mayBeMissing: true },
};

/**
 * The ids of one page. Items without a value come last in both orders, which no one index scan gives, so
 * those with and those without are read as two runs of the same index.
 */
function pageIds(
  matches: RawBuilder<boolean>,
  { sort, order }: Ordering,
  { after, take }: Slice<SortKey>,
): RawBuilder<string[]> {
  const { column, mayBeMissing } = SORT_COLUMNS[sort];
  const [value, direction, beyond] = [sql.ref(column), sql.raw(order), sql.raw(order === 'asc' ? '>' : '<')];
  const run = (range: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select items.id from items where ${matches} and ${range}
    order by ${value} ${direction}, items.id ${direction} limit ${take})`;
  const pastId = after && sql`items.id ${beyond} ${after[1]}`;

  if (sort === 'added') return sql`array${run(pastId ?? sql`true`)}`;
  if (after?.[0] === null) return sql`array${run(sql`${value} is null and ${pastId}`)}`;
  const present = run(
    after ? sql`(${value}, items.id) ${beyond} (${sql.join(after)})` : sql`${value} is not null`,
  );
  if (!mayBeMissing) return sql`array${present}`;
  return sql`array(${present} union all ${run(sql`${value} is null`)} limit ${take})`;
}

export function listItems(
  db: Db,
  place: Place,
  query: ItemFilters & Ordering,
  slice: Slice<SortKey>,
): Promise<(ItemRow & { sortValue: SortValue })[]> {
  const value = sql.ref<SortValue>(SORT_COLUMNS[query.sort].column);
  const direction = sql.raw(query.order);
  return exactThenTypos(query.q, (typos) => {
    const matches = allOf([
      inPlace(place),
      passesFilters(query),
      hasWords(place, query.q, typos),
      ...(typos ? [nothingAsTyped(place, query)] : []),
    ]);
    return itemRows(db)
      .select(value.as('sortValue'))
      .where(sql<boolean>`items.id = any(${pageIds(matches, query, slice)})`)
      .orderBy(sql`${value} ${direction} nulls last, items.id ${direction}`)
      .execute();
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
