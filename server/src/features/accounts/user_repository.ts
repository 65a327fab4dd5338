import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';

export type UserRow = Selectable<Tables['users']> & { avatar: MediaLink | null };
export type UserChanges = Updateable<Tables['users']>;

export function findUser(db: Db, by: { id: string } | { authId: string }): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .select(mediaLink('users.avatarId').as('avatar'))
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

export async function insertUser(db: Db, user: Insertable<Tables['users']>): Promise<void> {
  await db.insertInto('users').values(user).execute();
}

export async function updateUser(db: Db, id: string, changes: UserChanges): Promise<void> {
  await db
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}

/** Holds off other changes to the account, and its new bids and listings, until the transaction ends. */
export function lockUser(db: Db, id: string): Promise<Selectable<Tables['users']> | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}
