import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

type StoredLogin = Tables['logins'];

/** Resolves to the account that holds the address, which is the given one if the address is new. */
export async function ensureLogin(db: Db, login: StoredLogin): Promise<string> {
  const { authId } = await db
    .insertInto('logins')
    .values(login)
    .onConflict((conflict) => conflict.column('address').doUpdateSet({ address: login.address }))
    .returning('authId')
    .executeTakeFirstOrThrow();
  return authId;
}

export function listLogins(db: Db, authId: string): Promise<StoredLogin[]> {
  return db.selectFrom('logins').selectAll().where('authId', '=', authId).execute();
}

export function deleteLogins(
  db: Db,
  which: { authId: string; channel?: StoredLogin['channel'] },
): Promise<StoredLogin[]> {
  return db
    .deleteFrom('logins')
    .where((eb) => eb.and(which))
    .returningAll()
    .execute();
}
