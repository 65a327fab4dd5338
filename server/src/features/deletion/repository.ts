import { PURGE_DAYS } from '@vitrine/domain/safety/deletion';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { isDue, notSetAside } from '#platform/database/due_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Deletions } from './record.ts';

export type StoredRequest = Omit<Tables['deletionRequests'], 'recorded'>;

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

export async function claimUnrecorded(
  db: Db,
  setAside: string[],
): Promise<{ id: string; requestedAt: Date }[]> {
  const { rows } = await sql<{ id: string; requestedAt: Date }>`
    update deletion_requests set recorded = true where user_id = (
      select user_id from deletion_requests where not recorded and ${notSetAside('userId', setAside)} limit 1 for update skip locked
    ) returning user_id as id, requested_at`.execute(db);
  return rows;
}

/** In a restored database, hides the accounts that were deleted since. Resolves to how many. */
export async function requestAgain(db: Db, deletions: Deletions): Promise<number> {
  const { numAffectedRows } = await sql`
    with hidden as (
      update users set deletion_requested = true
      from unnest(${[...deletions.keys()]}::text[], ${[...deletions.values()]}::timestamptz[]) as known (mark, requested_at)
      where encode(sha256(users.id::text::bytea), 'hex') = mark and not deletion_requested
      returning users.id, requested_at
    )
    insert into deletion_requests (user_id, requested_at, purge_at)
    select id, requested_at, requested_at + make_interval(days => ${PURGE_DAYS}) from hidden`.execute(db);
  return Number(numAffectedRows);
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
