import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

// Changing an item's value records it by itself. These are for values of another day, and for items that part or join.

export interface DatedValue {
  itemId: string;
  on: string;
  valueCents: number | null;
  currency: string | null;
}

const given = (values: readonly DatedValue[]): RawBuilder<unknown> =>
  sql`json_to_recordset(${JSON.stringify(values)}) as given ("itemId" uuid, "on" date, "valueCents" bigint, currency text)`;

/** The whole history of items that were just added, oldest first. */
export async function insertValues(
  db: Db,
  values: readonly DatedValue[],
  now: Date,
  sourceId: string | null = null,
): Promise<void> {
  if (values.length === 0) return;
  await sql`insert into item_values (item_id, noted_at, as_of, value_cents, currency, source_id)
    select "itemId", ${now}, "on", "valueCents", currency, ${sourceId} from ${given(values)}
    where not exists (
      select from item_values known where item_id = "itemId" and as_of = "on"
      and (known.value_cents, known.currency) is not distinct from ("valueCents", given.currency)
    )`.execute(db);
}

/**
 * Call it before the items take these values. A value that an item was added with counts as older than any export.
 * Resolves to the items that have a later value, which they should keep.
 */
export async function recordValues(
  db: Db,
  values: readonly DatedValue[],
  now: Date,
  sourceId: string,
): Promise<Set<string>> {
  await sql`insert into item_values (item_id, noted_at, as_of, value_cents, currency)
    select id, created_at, case when "on" <= created_at::date then "on" - 1 end,
      (private ->> 'valueCents')::bigint, private ->> 'currency'
    from ${given(values)} join items on id = "itemId"
    where private ? 'valueCents' and not exists (select from item_values where item_id = id)`.execute(db);
  await insertValues(db, values, now, sourceId);
  const { rows } = await sql<{ id: string }>`
    select "itemId" as id from ${given(values)}
    where exists (select from item_values where item_id = "itemId" and coalesce(as_of, noted_at::date) > "on")`.execute(
    db,
  );
  return new Set(rows.map(({ id }) => id));
}

/** Call it before the items get their earlier values back. */
export async function forgetValuesFrom(db: Db, sourceId: string, itemIds: readonly string[]): Promise<void> {
  await db
    .deleteFrom('itemValues')
    .where('sourceId', '=', sourceId)
    .where(sql<boolean>`item_id = any(${itemIds})`)
    .execute();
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

export function listValuesIn(db: Db, collectionIds: readonly string[]): Promise<DatedValue[]> {
  return db
    .selectFrom('itemValues')
    .innerJoin('items', 'items.id', 'itemId')
    .select([
      'itemId',
      sql<string>`coalesce(as_of, noted_at::date)`.as('on'),
      'valueCents',
      'itemValues.currency',
    ])
    .where(sql<boolean>`collection_id = any(${collectionIds})`)
    .where('trashedAt', 'is', null)
    .orderBy('itemValues.position')
    .execute();
}
