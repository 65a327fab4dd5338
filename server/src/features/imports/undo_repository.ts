import type { Staying } from '@vitrine/domain/collections/import_undo';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Stay } from './tables.ts';

export type StoredChange = Selectable<Tables['importChanges']>;

const SHOWN_STAYS = 20;

const addedBy = (importId: string): unknown =>
  sql`(select unnest(added_ids) as id, applied_at from import_batches where import_id = ${importId})`;

export async function insertBatch(db: Db, batch: Insertable<Tables['importBatches']>): Promise<void> {
  await db.insertInto('importBatches').values(batch).execute();
}

export async function insertChanges(db: Db, changes: StoredChange[]): Promise<void> {
  if (changes.length === 0) return;
  await sql`insert into import_changes (import_id, item_id, before, after, pieces_added, rows_before, applied_at)
    select * from json_to_recordset(${JSON.stringify(changes)}) as given (
      "importId" uuid, "itemId" uuid, before json, after json, "piecesAdded" integer, "rowsBefore" json, "appliedAt" timestamptz
    )`.execute(db);
}

export function listChanges(db: Db, importId: string): Promise<StoredChange[]> {
  return db.selectFrom('importChanges').selectAll().where('importId', '=', importId).execute();
}

export async function deleteUndoRecords(db: Db, importId: string): Promise<void> {
  await db.deleteFrom('importBatches').where('importId', '=', importId).execute();
  await db.deleteFrom('importChanges').where('importId', '=', importId).execute();
}

const IN_USE = sql`items.trashed_at is null and (select trashed_at is null from collections where id = items.collection_id)`;

/** `mixed` ones have taken in pieces that the import did not bring. */
export async function listAdded(
  db: Db,
  importId: string,
): Promise<{ id: string; edited: boolean; mixed: boolean }[]> {
  const { rows } = await sql<{ id: string; edited: boolean; mixed: boolean }>`
    with added as materialized ${addedBy(importId)}, mixed as (
      select item_id from item_joins join added on added.id = item_id
      where not exists (select from added own where own.id = root_id)
    )
    select id, updated_at > applied_at as edited, id in (select item_id from mixed) as mixed
    from added join items using (id) where ${IN_USE}`.execute(db);
  return rows;
}

/** The other items that pieces of its own have gone into. */
export async function listOffshoots(db: Db, importId: string): Promise<Stay[]> {
  const { rows } = await sql<Stay>`
    with touched as materialized (
      select * from ${addedBy(importId)} added
      union all select item_id, applied_at from import_changes where import_id = ${importId}
    )
    select id, reason from (
      select item_id as id, 'spare' as reason from item_splits join touched on touched.id = root_id where split_at >= applied_at
      union all select item_id, 'combined' from item_joins join touched on touched.id = root_id where item_id <> root_id
    ) offshoot join items using (id) where quantity > 0 and ${IN_USE}`.execute(db);
  return rows;
}

export async function hasSomethingToUndo(db: Db, importId: string): Promise<boolean> {
  const { rows } = await sql`
    select from (
      select id from ${addedBy(importId)} added union all select item_id from import_changes where import_id = ${importId}
    ) touched where (select ${IN_USE} from items where items.id = touched.id) limit 1`.execute(db);
  return rows.length > 0;
}

/** Names them as they are now, those that others can see first. */
export async function describeStays(db: Db, stays: Stay[]): Promise<Staying> {
  if (stays.length === 0) return { count: 0, items: [] };
  const { rows } = await sql<Staying['items'][number] & { count: number }>`
    select items.id, title, quantity, reason, name as collection, visibility, count(*) over () as count
    from json_to_recordset(${JSON.stringify(stays)}) as stay (id uuid, reason text)
    join items using (id) join collections on collections.id = collection_id
    where ${IN_USE} order by visibility = 'private', items.id limit ${SHOWN_STAYS}`.execute(db);
  return { count: rows[0]?.count ?? 0, items: rows };
}

export async function countAdded(db: Db, importId: string): Promise<number> {
  const { count } = await db
    .selectFrom('importBatches')
    .select(sql<number>`coalesce(sum(cardinality(added_ids)), 0)`.as('count'))
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
  return count;
}
