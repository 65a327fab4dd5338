import { sql, type Expression } from 'kysely';
import type { Db } from './connection.ts';
import { notSetAside } from './due_sql.ts';
import type { Tables } from './tables.ts';

declare module './tables.ts' {
  interface Tables {
    postponedRemovals: { id: string; path: string; isFolder: boolean };
    restoredJobs: { id: string; name: string; payload: object };
  }
}

export type Removal = Omit<Tables['postponedRemovals'], 'id'>;

const FILES_LOCK = sql`hashtextextended('stored files', 0)`;
const BATCH = 100;

/** Waits for removals under way. No file is then removed until this connection closes. */
export async function holdFiles(db: Db): Promise<void> {
  await sql`select pg_advisory_lock(${FILES_LOCK})`.execute(db);
}

/** False during a backup. Otherwise none begins before this transaction ends. */
export async function mayRemoveFiles(db: Db): Promise<boolean> {
  const { free } = await db
    .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock_shared(${FILES_LOCK})`.as('free'))
    .executeTakeFirstOrThrow();
  return free;
}

export async function postponeRemoval(db: Db, removal: Tables['postponedRemovals']): Promise<void> {
  await db.insertInto('postponedRemovals').values(removal).execute();
}

export async function hasAny(db: Db, table: 'postponedRemovals' | 'restoredJobs'): Promise<boolean> {
  return (await db.selectFrom(table).select('id').limit(1).execute()).length > 0;
}

function batchOf(
  db: Db,
  table: 'postponedRemovals' | 'restoredJobs',
  setAside: string[],
): Expression<{ id: string }> {
  return db
    .selectFrom(table)
    .select('id')
    .where(notSetAside('id', setAside))
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
}

export function takePostponedRemovals(db: Db, setAside: string[]): Promise<Tables['postponedRemovals'][]> {
  const batch = batchOf(db, 'postponedRemovals', setAside);
  return db
    .deleteFrom('postponedRemovals')
    .where(sql<boolean>`id in ${batch}`)
    .returningAll()
    .execute();
}

export function takeRestoredJobs(db: Db, setAside: string[]): Promise<Tables['restoredJobs'][]> {
  const batch = batchOf(db, 'restoredJobs', setAside);
  return db
    .deleteFrom('restoredJobs')
    .where(sql<boolean>`id in ${batch}`)
    .returningAll()
    .execute();
}
