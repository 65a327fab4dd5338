import { kindsMailed } from '@vitrine/domain/core/notification_kinds';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { newsVisible, type NotificationRow } from '../repository.ts';

export type LeasedAlert = NotificationRow & { visible: boolean };

const isUrgent = sql`(kind = any(${kindsMailed('at_once')}))`;

/**
 * Takes the alerts that are due, with those of the same people that can share their mail. They fall due again, later
 * with each try, in case the mail is not sent. The lock keeps two servers from splitting one person's mail.
 */
export async function leaseDueAlerts(db: Db, now: Date, limit: number): Promise<LeasedAlert[]> {
  const { rows } = await sql<LeasedAlert>`
    with due as materialized (
      select user_id, ${isUrgent} as urgent from notifications where mail_at <= ${now} order by mail_at limit ${limit}
    )
    update notifications set mail_tries = mail_tries + 1, mail_at = ${now}::timestamptz + interval '1 minute' * 2 ^ mail_tries
    where (user_id, ${isUrgent}) in (
        select user_id, urgent from due where pg_try_advisory_xact_lock(hashtextextended('mail:' || user_id, 0)))
      and not read and mail_at is not null and (mail_at <= ${now} or mail_tries = 0)
    returning *, ${newsVisible(sql.ref('notifications.userId'))} as visible`.execute(db);
  return rows;
}

export async function finishMail(db: Db, ids: string[]): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ mailAt: null })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export async function cancelMailAbout(db: Db, userId: string, refId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ mailAt: null })
    .where((eb) => eb.and({ userId, refId, read: false }))
    .where('mailAt', 'is not', null)
    .execute();
}
