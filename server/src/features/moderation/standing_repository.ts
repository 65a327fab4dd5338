import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import type { Tables } from '#platform/database/tables.ts';

/** Gives the role, or with `role` set to `user` takes it away. False when nobody has that handle. */
export async function makeModerator(
  db: Db,
  handle: string,
  role: 'moderator' | 'user' = 'moderator',
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role })
    .where(sql<boolean>`lower(handle) = lower(${handle.trim().replace(/^@/, '')})`)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export function listSuspended(
  db: Db,
  { after, take }: Slice<string>,
): Promise<{ id: string; person: UserSummaryRow }[]> {
  const suspended = db
    .selectFrom('users')
    .select(['id', userSummary('users.id').as('person')])
    .where(sql<boolean>`suspended`)
    .orderBy('id')
    .limit(take);
  return (after ? suspended.where('id', '>', after) : suspended).execute();
}

type Notice = Tables['suspensionNotices'];

export async function insertNotice(db: Db, notice: Notice): Promise<void> {
  await db.insertInto('suspensionNotices').values(notice).execute();
}

export function findNotice(db: Db, userId: string): Promise<Notice | undefined> {
  return db.selectFrom('suspensionNotices').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function deleteNotice(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('suspensionNotices').where('userId', '=', userId).execute();
}
