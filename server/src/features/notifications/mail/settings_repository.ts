import { sql, type Insertable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { isDue } from '#platform/database/due_sql.ts';
import type { Tables } from '#platform/database/tables.ts';

export interface Recipient {
  address: string | null;
  alerts: boolean;
  digest: boolean;
}

export function findRecipient(db: Db, userId: string): Promise<Recipient | undefined> {
  return db
    .selectFrom('users')
    .leftJoin('mailSettings', 'mailSettings.userId', 'users.id')
    .select([
      sql<string | null>`(select address from logins where auth_id = users.auth_id and channel = 'email')`.as(
        'address',
      ),
      sql<boolean>`alerts is not false`.as('alerts'),
      sql<boolean>`digest_at is not null`.as('digest'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

export async function saveMailSettings(db: Db, settings: Insertable<Tables['mailSettings']>): Promise<void> {
  await db
    .insertInto('mailSettings')
    .values(settings)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(settings))
    .execute();
}

/** Takes the digests that are due, and makes them due again at `retryAt` in case they are not sent. */
export function leaseDueDigests(
  db: Db,
  now: Date,
  retryAt: Date,
  limit: number,
): Promise<{ userId: string; digestSince: Date }[]> {
  return db
    .updateTable('mailSettings')
    .set({ digestAt: retryAt })
    .where(isDue('mailSettings', 'digestAt', now, limit, 'userId'))
    .returning(['userId', 'digestSince'])
    .execute();
}

/** One that was turned off meanwhile stays off. */
export async function postponeDigest(
  db: Db,
  userId: string,
  next: { digestSince: Date; digestAt: Date },
): Promise<void> {
  await db
    .updateTable('mailSettings')
    .set(next)
    .where('userId', '=', userId)
    .where('digestAt', 'is not', null)
    .execute();
}
