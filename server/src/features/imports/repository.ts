import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export type ImportRow = Selectable<Tables['imports']>;

const SUMMARY = [
  'id',
  'fileName',
  'status',
  'imported',
  'itemsWritten',
  'pieces',
  'undone',
  'createdAt',
] as const;
export type SummaryRow = Pick<ImportRow, (typeof SUMMARY)[number]>;

const PROGRESS = [
  'id',
  'ownerId',
  'status',
  'plan',
  'batchesDone',
  'failures',
  'imported',
  'itemsWritten',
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

export interface Run {
  id: string;
  running: boolean;
  collectionIds: string[];
}

export function listRuns(db: Db, ownerId: string): Promise<Run[]> {
  return db
    .selectFrom('imports')
    .select([
      'id',
      sql<boolean>`status = 'running'`.as('running'),
      sql<string[]>`plan -> 'collectionIds'`.as('collectionIds'),
    ])
    .where('ownerId', '=', ownerId)
    .where('plan', 'is not', null)
    .execute();
}

/** One collector's imports start one at a time. */
export async function waitToStart(db: Db, ownerId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports:${ownerId}`}, 0))`.execute(db);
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
