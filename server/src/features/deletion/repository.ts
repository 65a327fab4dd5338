import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { isDue } from '#platform/database/due_sql.ts';
import type { Tables } from '#platform/database/tables.ts';

export type StoredRequest = Tables['deletionRequests'];

export async function insertRequest(db: Db, request: StoredRequest): Promise<void> {
  await db.insertInto('deletionRequests').values(request).execute();
}

export function findRequest(db: Db, userId: string): Promise<StoredRequest | undefined> {
  return db.selectFrom('deletionRequests').selectAll().where('userId', '=', userId).executeTakeFirst();
}

/** Takes one due request and puts it off until `retryAt`, so that a purge that fails holds up no other. */
export async function leaseDueRequest(db: Db, now: Date, retryAt: Date): Promise<string | undefined> {
  const leased = await db
    .updateTable('deletionRequests')
    .set({ purgeAt: retryAt })
    .where(isDue('deletionRequests', 'purgeAt', now, 1, 'userId'))
    .returning('userId')
    .executeTakeFirst();
  return leased?.userId;
}

/** Those that name the user or one of their uploads. */
export async function deleteJobs(db: Db, userId: string): Promise<void> {
  await sql`
    delete from pgboss.job where strpos(data::text, ${userId}) > 0
    or data ->> 'id' in (select id::text from media where uploader_id = ${userId})`.execute(db);
}

/** Cascades take all that they made, and triggers then let go of its files. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
