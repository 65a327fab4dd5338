import {
  CHOICE_FILTERS,
  FLAG_FILTERS,
  MAX_FACET_VALUES,
  type ChoiceFilter,
  type Facets,
  type FlagFilter,
  type ItemCount,
  type ItemFilters,
} from '@vitrine/domain/collections/item_search';
import { mayHaveTypo } from '@vitrine/domain/collections/text_search';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import {
  CHOICE_VALUES,
  FLAG_TESTS,
  hasWords,
  inPlace,
  needsTypos,
  passesFilters,
  type Place,
} from './filters_sql.ts';
import { allOf } from './text_search_sql.ts';
import { ITEM_CURRENCY, TOTALS } from './totals_sql.ts';

/** Settles first whether typos are allowed for, so that the count itself can use the text indexes. */
async function searched(db: Db, place: Place, filters: ItemFilters): Promise<RawBuilder<boolean>> {
  const { typos } = mayHaveTypo(filters.q ?? '')
    ? await db.selectNoFrom(needsTypos(place, filters).as('typos')).executeTakeFirstOrThrow()
    : { typos: false };
  return allOf([inPlace(place), hasWords(place, filters.q, typos)]);
}

export async function countItems(db: Db, place: Place, filters: ItemFilters): Promise<ItemCount> {
  const perCurrency = await db
    .selectFrom('items')
    .select([ITEM_CURRENCY.as('currency'), ...TOTALS])
    .where(await searched(db, place, filters))
    .where(passesFilters(filters))
    .groupBy('currency')
    .orderBy('valueCents', (order) => order.desc().nullsLast())
    .orderBy('paidCents', (order) => order.desc().nullsLast())
    .execute();
  const totals = perCurrency.flatMap(({ currency, paidCents, valueCents }) =>
    currency && (paidCents || valueCents)
      ? [{ currency, paidCents: paidCents ?? 0, valueCents: valueCents ?? 0 }]
      : [],
  );
  return {
    items: perCurrency.reduce((sum, row) => sum + row.items, 0),
    pieces: perCurrency.reduce((sum, row) => sum + row.pieces, 0),
    totals: place.asOwner ? totals : undefined,
  };
}

/** Twins are looked for once, and not again for each count. */
const FACET_TESTS = { ...FLAG_TESTS, duplicates: sql<boolean>`items.is_duplicate` };

function valueCounts(filters: ItemFilters, filter: ChoiceFilter): RawBuilder<unknown> {
  return sql`${sql.lit(filter)}, array(
    select json_build_object('value', value::text, 'count', count(*))
    from (select ${CHOICE_VALUES[filter]} as value from items where ${passesFilters(filters, filter, FACET_TESTS)}) as chosen
    where value is not null group by value order by count(*) desc, value limit ${MAX_FACET_VALUES})`;
}

function flagCount(filters: ItemFilters, filter: FlagFilter): RawBuilder<unknown> {
  return sql`${sql.lit(filter)}, count(*) filter (where ${FACET_TESTS[filter]} and ${passesFilters(filters, filter, FACET_TESTS)})`;
}

export async function countFacets(db: Db, place: Place, filters: ItemFilters): Promise<Facets> {
  const flags = FLAG_FILTERS.filter((filter) => place.asOwner || filter !== 'sold');
  // The search runs once. Its result takes the table's name, so that the filters read it unchanged.
  const { rows } = await sql<Facets>`
    with items as materialized (
      select id, category, condition, year, tags, details, grade, quantity, held_pieces, photo_ids,
        ${FLAG_TESTS.duplicates} as is_duplicate
      from items where ${await searched(db, place, filters)}
    )
    select
      json_build_object(${sql.join(CHOICE_FILTERS.map((filter) => valueCounts(filters, filter)))}) as choices,
      json_build_object(${sql.join(flags.map((filter) => flagCount(filters, filter)))}) as flags
    from items`.execute(db);
  return rows[0] as Facets;
}
