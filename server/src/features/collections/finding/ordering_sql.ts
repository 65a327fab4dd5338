import { CONDITIONS } from '@vitrine/domain/collections/conditions';
import type { ItemSort, SortOrder } from '@vitrine/domain/collections/sorts';
import { sql, type RawBuilder } from 'kysely';
import type { Slice } from '#platform/http/paging.ts';

export type SortValue = string | number | null;
export type SortKey = [value: SortValue, id: string];

export interface Ordering {
  sort: ItemSort;
  order: SortOrder;
  /** Amounts are grouped by currency, and those in this one come first. */
  homeCurrency?: string;
}

export const SORT_VALUES: Record<ItemSort, RawBuilder<unknown>> = {
  pocket: sql`pockets.pocket`,
  added: sql`items.id`,
  title: sql`items.title_key`,
  set: sql`(nullif(items.piece_set, '') || ' ' || coalesce(items.number_key, '~'))`,
  number: sql`items.number_key`,
  year: sql`items.year`,
  condition: sql`array_position(array[${sql.join(CONDITIONS.map((name) => sql.lit(name)))}], items.condition)`,
  quantity: sql`items.quantity`,
  // A price that Display Only hides must not show in the order either.
  asking: sql`(case when items.asking_price_cents is not null
    and (select mode = 'for_sale' from collections where id = items.collection_id) then items.asking_price_cents end)`,
  paid: sql`(amount_key(items.private, items.paid_key) collate "C")`,
  value: sql`(amount_key(items.private, items.value_key) collate "C")`,
  location: sql`(natural_key(items.private ->> 'location') collate "C")`,
};

const NEVER_MISSING: readonly ItemSort[] = ['added', 'title', 'quantity'];

/** The tables that a sort reads, and the id that its index can give. */
export function sortedRows(sort: ItemSort): Record<'source' | 'id', RawBuilder<unknown>> {
  if (sort !== 'pocket') return { source: sql`items`, id: sql`items.id` };
  return {
    source: sql`items join pockets on (pockets.item_id, pockets.collection_id) = (items.id, items.collection_id)`,
    id: sql`pockets.item_id`,
  };
}

/** A stretch of a list that one scan of an index gives in order. */
interface Run {
  range: RawBuilder<unknown>;
  holds(value: SortValue): boolean;
}

/** Items without a value come last in both orders, and the home currency first, which no one scan gives. */
function runsOf({ sort, order, homeCurrency }: Ordering): Run[] {
  const value = SORT_VALUES[sort];
  if (NEVER_MISSING.includes(sort)) return [{ range: sql`true`, holds: () => true }];
  const missing: Run = { range: sql`${value} is null`, holds: (key) => key === null };
  if (!homeCurrency || (sort !== 'paid' && sort !== 'value'))
    return [{ range: sql`${value} is not null`, holds: (key) => key !== null }, missing];
  const between = (low: string, high: string): Run => ({
    range: sql`${value} > ${low} and ${value} < ${high}`,
    holds: (key) => key !== null && key > low && key < high,
  });
  const others = [between('', homeCurrency), between(`${homeCurrency}~`, '~')];
  return [
    between(homeCurrency, `${homeCurrency}~`),
    ...(order === 'asc' ? others : others.reverse()),
    missing,
  ];
}

/** The rows `(run, value, id)` of one page. */
export function pageKeys(
  matches: RawBuilder<boolean>,
  ordering: Ordering,
  { after, take }: Slice<SortKey>,
): RawBuilder<unknown> {
  const { sort, order } = ordering;
  const [value, direction, beyond] = [
    SORT_VALUES[sort],
    sql.raw(order),
    sql.raw(order === 'asc' ? '>' : '<'),
  ];
  const { source, id } = sortedRows(sort);
  const past = (key: SortKey): RawBuilder<unknown> =>
    sort === 'added' || key[0] === null
      ? sql`${id} ${beyond} ${key[1]}`
      : sql`(${value}, ${id}) ${beyond} (${sql.join(key)})`;
  const runs = runsOf(ordering);
  const reached = after ? runs.findIndex(({ holds }) => holds(after[0])) : 0;
  const reads = runs.slice(reached).map(
    ({ range }, run) => sql`(
      select ${sql.lit(run)} as run, ${value} as value, items.id from ${source}
      where ${matches} and ${range} and ${after && run === 0 ? past(after) : sql`true`}
      order by ${value} ${direction}, ${id} ${direction} limit ${take})`,
  );
  return reads.length > 1 ? sql`(${sql.join(reads, sql` union all `)} limit ${take})` : sql.join(reads);
}
