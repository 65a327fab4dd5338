import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export type ImportRow = Selectable<Tables['imports']>;
export type BatchRow = Selectable<Tables['importBatches']>;

const SUMMARY = ['id', 'fileName', 'status', 'imported', 'pieces', 'undone', 'createdAt'] as const;
export type SummaryRow = Pick<ImportRow, (typeof SUMMARY)[number]>;

const PROGRESS = [
  'id',
  'ownerId',
  'status',
  'plan',
  'batchesDone',
  'failures',
  'imported',
  'pieces',
  'photosLost',
] as const;
export type ProgressRow = Pick<ImportRow, (typeof PROGRESS)[number]>;

export function insertImport(db: Db, row: Insertable<Tables['imports']>): Promise<ImportRow> {
  return db.insertInto('imports').values(row).returningAll().executeTakeFirstOrThrow();
}

export function findImport(
  db: Db,
  ownerId: string,
  id: string,
  lock = false,
): Promise<ImportRow | undefined> {
  const query = db.selectFrom('imports').selectAll().where('id', '=', id).where('ownerId', '=', ownerId);
  return (lock ? query.forUpdate() : query).executeTakeFirst();
}

export function listImports(db: Db, ownerId: string, { after, take }: Slice<string>): Promise<SummaryRow[]> {
  const query = db
    .selectFrom('imports')
    .select(SUMMARY)
    .where('ownerId', '=', ownerId)
    .orderBy('id', 'desc')
    .limit(take);
  return (after ? query.where('id', '<', after) : query).execute();
}

export async function updateImport(
  db: Db,
  id: string,
  changes: Updateable<Tables['imports']>,
): Promise<void> {
  await db.updateTable('imports').set(changes).where('id', '=', id).execute();
}

/** Makes one collector's imports start one at a time, and tells whether one is writing to these collections. */
export async function isAnyRunningInto(db: Db, ownerId: string, collectionIds: string[]): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports:${ownerId}`}, 0))`.execute(db);
  const running = await db
    .selectFrom('imports')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'running')
    .where(sql<boolean>`plan -> 'collectionIds' ?| ${collectionIds}`)
    .executeTakeFirst();
  return running !== undefined;
}

/** The import that has waited longest. No other server takes it before `leaseEnd`. */
export function leaseDueImport(db: Db, now: Date, leaseEnd: Date): Promise<ProgressRow | undefined> {
  const due = db
    .selectFrom('imports')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('imports')
    .set({ dueAt: leaseEnd })
    .where('id', '=', due)
    .returning(PROGRESS)
    .executeTakeFirst();
}

export function lockProgress(db: Db, id: string): Promise<ProgressRow | undefined> {
  return db.selectFrom('imports').select(PROGRESS).where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function insertBatch(db: Db, batch: Insertable<Tables['importBatches']>): Promise<void> {
  await db.insertInto('importBatches').values(batch).execute();
}

export function listBatches(db: Db, importId: string): Promise<BatchRow[]> {
  return db
    .selectFrom('importBatches')
    .selectAll()
    .where('importId', '=', importId)
    .orderBy('position')
    .execute();
}

export async function deleteBatches(db: Db, importId: string): Promise<void> {
  await db.deleteFrom('importBatches').where('importId', '=', importId).execute();
}

export async function countUndoable(
  db: Db,
  importId: string,
): Promise<{ added: number; edited: number; changed: number }> {
  const { rows } = await sql<{ added: number; edited: number; changed: number }>`
    with batches as (select * from import_batches where import_id = ${importId})
    select count(*) as added, count(*) filter (where items.updated_at > applied_at) as edited, (
      select count(*) from batches, json_array_elements(replaced) as was
      join items on items.id = (was ->> 'id')::uuid
      where items.updated_at <= applied_at and held_pieces = 0 and quantity = (was ->> 'whileQuantity')::integer
    ) as changed
    from batches, unnest(added_ids) as added (id) join items using (id) where items.trashed_at is null`.execute(
    db,
  );
  return rows[0] ?? { added: 0, edited: 0, changed: 0 };
}

/** Lets the oldest waiting files go, once one collector's hold more than `maxBytes`. */
export async function expireExcessPreviews(
  db: Db,
  ownerId: string,
  maxBytes: number,
  now: Date,
): Promise<void> {
  await sql`update imports set discard_at = ${now} where id in (
    select id from (
      select id, sum(file_bytes) over (order by id desc) as held from imports where owner_id = ${ownerId} and status = 'preview'
    ) as waiting where held > ${maxBytes}
  )`.execute(db);
}

export type Doomed = { id: string } | { ownerId: string } | { dueBy: Date };

export async function deleteImports(db: Db, doomed: Doomed): Promise<string[]> {
  const all = db.selectFrom('imports').select('id');
  const chosen =
    'dueBy' in doomed
      ? all
          .where('discardAt', '<=', doomed.dueBy)
          .where('status', '<>', 'running')
          .limit(50)
          .forUpdate()
          .skipLocked()
      : all.where((eb) => eb.and(doomed));
  const rows = await db.deleteFrom('imports').where('id', 'in', chosen).returning('id').execute();
  return rows.map(({ id }) => id);
}
