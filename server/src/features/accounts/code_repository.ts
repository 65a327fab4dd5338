import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

export async function replaceCode(db: Db, code: Tables['signInCodes']): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(code))
    .execute();
}

/** Counts a try before it is judged, so that parallel guesses share the same five. */
export function spendTry(
  db: Db,
  addressHash: string,
  maxTries: number,
  now: Date,
): Promise<{ codeHash: string } | undefined> {
  return db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('addressHash', '=', addressHash)
    .where('tries', '<', maxTries)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
}

export async function consumeCode(db: Db, addressHash: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where((eb) => eb.and({ addressHash, codeHash }))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

export async function deleteCode(db: Db, addressHash: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('addressHash', '=', addressHash).execute();
}
