import { sql, type Insertable, type Selectable } from 'kysely';
import { batched } from '#platform/database/batched_sql.ts';
import type { Db } from '#platform/database/connection.ts';
import { isDue } from '#platform/database/due_sql.ts';
import { prepared } from '#platform/database/prepared_sql.ts';
import type { Tables } from '#platform/database/tables.ts';

export type MediaRow = Selectable<Tables['media']>;

export function insertMedia(db: Db, media: Insertable<Tables['media']>): Promise<MediaRow> {
  return db.insertInto('media').values(media).returningAll().executeTakeFirstOrThrow();
}

/** Leaves out what is due to be discarded. */
const mediaByIds = batched(async (db, asked: readonly string[][]) => {
  const rows = await db
    .selectFrom('media')
    .selectAll()
    .where(sql<boolean>`id = any(${asked.flat()}::uuid[])`)
    .modifyEnd(prepared)
    .execute();
  return asked.map((ids) => rows.filter(({ id }) => ids.includes(id)));
});

export async function findMedia(db: Db, ids: string[], now: Date): Promise<MediaRow[]> {
  return (await mediaByIds(db, ids)).filter(({ discardAt }) => discardAt === null || discardAt > now);
}

/** Takes the photos whose larger sizes are due, and puts their deadline off in case this server dies. */
export async function leaseUnfinished(db: Db, now: Date, until: Date, limit: number): Promise<string[]> {
  const rows = await db
    .updateTable('media')
    .set({ finishAt: until })
    .where(isDue('media', 'finishAt', now, limit))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** False when the photo was discarded meanwhile. */
export async function markFinished(db: Db, id: string, grownByBytes: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({
      finishAt: null,
      bytes: sql`bytes + case when finish_at is null then 0 else ${grownByBytes}::bigint end`,
    })
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function deleteDiscarded(db: Db, now: Date): Promise<string[]> {
  const rows = await db
    .deleteFrom('media')
    .where(isDue('media', 'discardAt', now, 100))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function discardUnattached(db: Db, uploaderId: string): Promise<void> {
  await db
    .updateTable('media')
    .set({ discardAt: new Date(0) })
    .where('uploaderId', '=', uploaderId)
    .where('referenceCount', '=', 0)
    .execute();
}

export async function putOffDiscarding(db: Db, ids: string[], discardAt: Date): Promise<void> {
  await db
    .updateTable('media')
    .set({ discardAt })
    .where(sql<boolean>`id = any(${ids}::uuid[]) and reference_count = 0`)
    .execute();
}

/** Ends every URL given out so far. */
export async function revokeMedia(db: Db, ids: string[]): Promise<void> {
  await sql`select revoke_media(${ids}::uuid[])`.execute(db);
}

/** False when the video was discarded meanwhile. */
export async function markCompressed(db: Db, id: string, dropOriginalAt: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({ compressed: true, dropOriginalAt })
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function takeDueOriginals(db: Db, now: Date): Promise<string[]> {
  const rows = await db
    .updateTable('media')
    .set({ dropOriginalAt: null })
    .where(isDue('media', 'dropOriginalAt', now, 100))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function finishFrom(db: Db, id: string, finishAt: Date): Promise<void> {
  await db.updateTable('media').set({ finishAt }).where('id', '=', id).execute();
}
