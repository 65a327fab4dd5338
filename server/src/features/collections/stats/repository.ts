import { MAX_FACET_VALUES } from '@vitrine/domain/collections/item_search';
import {
  BREAKDOWNS,
  type Amounts,
  type Breakdown,
  type Group,
  type Stats,
} from '@vitrine/domain/collections/stats';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { CHOICE_VALUES, inPlace, type Place } from '../finding/filters_sql.ts';
import { ITEM_CURRENCY, TOTALS } from '../finding/totals_sql.ts';
import { hasTwin } from '../identity/twins_sql.ts';
import { itemInStock } from '../visibility_sql.ts';

export interface GroupRow extends Group, Pick<Stats, 'gainCents' | 'comparedPaidCents' | 'itemsWith'> {
  /** Null for the one row that covers everything. */
  breakdown: Breakdown | null;
}

const byCurrency = (column: string): RawBuilder<Amounts> =>
  sql`coalesce(json_object_agg(currency, ${sql.ref(column)} order by currency)
    filter (where currency is not null and ${sql.ref(column)} is not null), '{}')`;

const eachBreakdown = (
  part: (breakdown: Breakdown) => RawBuilder<unknown>,
  between = sql`, `,
): RawBuilder<unknown> => sql.join(BREAKDOWNS.map(part), between);

/** The whole and every breakdown, from one reading of the items. */
export async function listGroups(db: Db, place: Place): Promise<GroupRow[]> {
  const totals = TOTALS.map(({ expression, alias }) => sql`${expression} as ${sql.ref(String(alias))}`);
  const { rows } = await sql<GroupRow>`
    with per_currency as (
      select
        case ${eachBreakdown((by) => sql`when grouping(${CHOICE_VALUES[by]}) = 0 then ${sql.lit(by)}`, sql` `)} end as breakdown,
        coalesce(${eachBreakdown((by) => sql`${CHOICE_VALUES[by]}::text`)}) as value,
        ${ITEM_CURRENCY} as currency,
        ${sql.join(totals)},
        sum((value_key - paid_key) * quantity) as gain_cents,
        sum(paid_key * quantity) filter (where value_key is not null) as compared_paid_cents,
        count(paid_key) as with_paid, count(value_key) as with_value, count(value_key - paid_key) as with_both
      from items where ${inPlace(place)} and ${itemInStock}
      group by ${ITEM_CURRENCY}, grouping sets ((), ${eachBreakdown((by) => sql`(${CHOICE_VALUES[by]})`)})
    ), ranked as (
      select breakdown, value, sum(items) as items, sum(pieces) as pieces,
        ${byCurrency('paidCents')} as paid_cents, ${byCurrency('valueCents')} as value_cents, ${byCurrency('gainCents')} as gain_cents,
        ${byCurrency('comparedPaidCents')} as compared_paid_cents,
        json_build_object('paid', sum(with_paid), 'value', sum(with_value), 'both', sum(with_both)) as items_with,
        row_number() over (partition by breakdown order by sum(items) desc, value) as rank
      from per_currency group by breakdown, value
    )
    select * from ranked where rank <= ${MAX_FACET_VALUES} order by rank`.execute(db);
  return rows;
}

export async function sumSales(db: Db, place: Place): Promise<Stats['soldElsewhere']> {
  const { rows } = await sql<Stats['soldElsewhere']>`
    select coalesce(sum(pieces), 0) as pieces, ${byCurrency('priceCents')} as price_cents from (
      select currency, sum(item_sales.quantity) as pieces, sum(price_cents) as price_cents
      from item_sales join items on items.id = item_sales.item_id where ${inPlace(place)} group by currency
    ) per_currency`.execute(db);
  return rows[0] as Stats['soldElsewhere'];
}

/** The items that are the same piece as an older one in the place. */
export async function countLaterTwins(db: Db, place: Place): Promise<number> {
  const nearby = place.collectionId ? sql`twin.collection_id = items.collection_id` : sql`true`;
  // Twins share these keys, so only the few items that share them are looked up.
  const { rows } = await sql<{ count: number }>`
    with suspects as materialized (
      select unnest(array_agg(id)) as id from items where ${inPlace(place)} and ${itemInStock}
      group by split_part(piece_set, '@', 1), piece_number, case when piece_set = '' or piece_number = '' then piece_name end
      having count(*) > 1
    )
    select count(*) filter (where ${hasTwin(place.ownerId, sql`twin.id < items.id and ${nearby}`)}) as count
    from suspects join items using (id)`.execute(db);
  return rows[0]?.count ?? 0;
}
