import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

// Changing an item's value records it by itself. These are for values of another day, and for items that part or join.

export interface DatedValue {
  itemId: string;
  /** Without it, today. */
  on?: string;
  valueCents: number | null;
  currency: string | null;
}

const given = (values: readonly DatedValue[]): RawBuilder<unknown> =>
  sql`json_to_recordset(${JSON.stringify(values)}) as given ("itemId" uuid, "on" date, "valueCents" bigint, currency text)`;

/** Of a row of `item_values` or `later_pieces`. */
export const NOTED_DAY = sql<string>`coalesce(as_of, noted_at::date)`;

/** Oldest first. Passes over what a day says already, and resolves to the items that got a value. */
export async function insertValues(
  db: Db,
  values: readonly DatedValue[],
  now: Date,
  sourceId: string | null = null,
): Promise<Set<string>> {
  if (values.length === 0) return new Set();
  const { rows } = await sql<{ itemId: string }>`
    insert into item_values (item_id, noted_at, as_of, value_cents, currency, source_id)
    select "itemId", ${now}, "on", "valueCents", currency, ${sourceId} from ${given(values)}
    where (
      select (known.value_cents, known.currency) is not distinct from ("valueCents", given.currency)
      from item_values known where item_id = "itemId" and as_of = "on" order by position desc limit 1
    ) is not true returning item_id`.execute(db);
  return new Set(rows.map(({ itemId }) => itemId));
}

/**
 * Call it before the items take these values. A value that an item was added with counts as older than any export.
 * The `outdated` items have a later value, which they should keep.
 */
export async function recordValues(
  db: Db,
  values: readonly DatedValue[],
  now: Date,
  sourceId: string,
): Promise<{ noted: Set<string>; outdated: Set<string> }> {
  await sql`insert into item_values (item_id, noted_at, as_of, value_cents, currency)
    select id, created_at, case when "on" <= created_at::date then "on" - ((private ->> 'valueCents')::bigint <> "valueCents")::integer end,
      (private ->> 'valueCents')::bigint, private ->> 'currency'
    from ${given(values)} join items on id = "itemId"
    where private ? 'valueCents' and not exists (select from item_values where item_id = id)`.execute(db);
  const noted = await insertValues(db, values, now, sourceId);
  const { rows } = await sql<{ id: string }>`
    select "itemId" as id from ${given(values)}
    where exists (select from item_values where item_id = "itemId" and ${NOTED_DAY} > "on")`.execute(db);
  return { noted, outdated: new Set(rows.map(({ id }) => id)) };
}

/** For each item that an import gave a value: the latest that it has from elsewhere. */
export async function valuesWithout(db: Db, sourceId: string): Promise<Map<string, DatedValue>> {
  const { rows } = await sql<DatedValue>`
    select own.item_id, other.* from item_values own left join lateral (
      select value_cents, currency from item_values where item_id = own.item_id and source_id is distinct from own.source_id
      order by ${NOTED_DAY} desc, position desc limit 1
    ) other on true where source_id = ${sourceId}`.execute(db);
  return new Map(rows.map((value) => [value.itemId, value]));
}

/** An item that is left with the value that it was added with has no history, and getting that back begins none. */
async function forgetValues(db: Db, itemIds: readonly string[], which: RawBuilder<boolean>): Promise<void> {
  if (itemIds.length === 0) return;
  const ofItems = sql`item_id = any(${itemIds}::uuid[])`;
  await sql`delete from item_values entry where ${ofItems} and ${which}`.execute(db);
  await sql`delete from item_values entry using items where ${ofItems} and id = item_id and as_of is null and noted_at = created_at
    and not exists (select from item_values other where other.item_id = id and other.position <> entry.position)`.execute(
    db,
  );
  await sql`select set_config('vitrine.taking_values_back', 'on', true)`.execute(db);
}

/** Call it in the Undo of an import, before the items get their earlier values back. */
export function forgetValuesFrom(db: Db, sourceId: string, itemIds: readonly string[]): Promise<void> {
  return forgetValues(db, itemIds, sql`source_id = ${sourceId}`);
}

/** Call it in the Undo of an edit, before the items get their earlier values back. */
export function forgetLastValues(db: Db, itemIds: readonly string[]): Promise<void> {
  const last = sql`(select max(position) from item_values where item_id = entry.item_id and as_of is null)`;
  return forgetValues(db, itemIds, sql`source_id is null and position = ${last}`);
}

/** For pieces that leave one item for another which has no history yet. */
export async function copyValues(db: Db, moves: readonly { fromId: string; toId: string }[]): Promise<void> {
  await sql`insert into item_values (item_id, noted_at, as_of, value_cents, currency, source_id)
    select "toId", noted_at, as_of, value_cents, currency, source_id
    from (
      select distinct on ("toId") * from json_to_recordset(${JSON.stringify(moves)}) as move ("fromId" uuid, "toId" uuid)
      where exists (select from item_values where item_id = "fromId") and not exists (select from item_values where item_id = "toId")
    ) move join item_values on item_id = "fromId" order by position`.execute(db);
}

/** Oldest first, with the one value of an item that has never had another. */
export async function listValuesIn(db: Db, collectionIds: readonly string[]): Promise<DatedValue[]> {
  const { rows } = await sql<DatedValue>`
    select id as item_id, coalesce(${NOTED_DAY}, created_at::date) as "on",
      case when item_id is null then (private ->> 'valueCents')::bigint else value_cents end as value_cents,
      case when item_id is null then private ->> 'currency' else entry.currency end as currency
    from items left join item_values entry on item_id = id
    where collection_id = any(${collectionIds}) and trashed_at is null and (item_id is not null or private ? 'valueCents')
    order by id, entry.position`.execute(db);
  return rows;
}
