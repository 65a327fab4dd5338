import type { Db } from '#platform/database/connection.ts';
import type { PayoutAccount } from './tables.ts';

export function findAccount(
  db: Db,
  by: { userId: string } | { accountId: string },
): Promise<PayoutAccount | undefined> {
  return db
    .selectFrom('payoutAccounts')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

/** Of two requests at once, both get the account that was stored first. */
export function storeAccount(db: Db, account: PayoutAccount): Promise<PayoutAccount> {
  return db
    .insertInto('payoutAccounts')
    .values(account)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId: account.userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function findSignInEmail(db: Db, userId: string): Promise<string | undefined> {
  const login = await db
    .selectFrom('logins')
    .innerJoin('users', 'users.authId', 'logins.authId')
    .select('address')
    .where('users.id', '=', userId)
    .where('channel', '=', 'email')
    .executeTakeFirst();
  return login?.address;
}

/** False when it was noted before, or the seller's account is gone. */
export async function noteFailedPayout(db: Db, userId: string, failedPayoutId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('payoutAccounts')
    .set({ failedPayoutId })
    .where('userId', 'in', db.selectFrom('users').select('id').where('id', '=', userId))
    .where('failedPayoutId', 'is distinct from', failedPayoutId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
