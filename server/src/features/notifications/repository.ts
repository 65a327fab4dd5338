import type { NotificationKind } from '@vitrine/domain/core/notification_kinds';
import { sql, type Expression, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

export type NotificationRow = Selectable<Tables['notifications']>;

/** Whether the user may still see the person and the pieces that a row of `notifications` tells of. */
export function newsVisible(userId: Expression<string> | string): RawBuilder<boolean> {
  return sql`((notifications.actor_id is null or ${personVisible(userId, 'notifications.actorId')})
    and (notifications.item_ids is null or exists (
      select from items told where told.id = any(notifications.item_ids) and (
        select mode = 'for_sale' and coalesce(home.trashed_at, told.trashed_at) is null from collections home where home.id = told.collection_id))))`;
}

/**
 * Stores nothing for a muted kind or a user who is gone. An unread twin is replaced, so that a burst is one line,
 * and one of the last day hands over its place in the mail, so that a burst is one mail.
 */
export async function insertUnlessMuted(
  db: Db,
  row: Insertable<Tables['notifications']>,
): Promise<NotificationRow | undefined> {
  const { rows } = await sql<NotificationRow>`
    with twin as (
      delete from notifications
      where user_id = ${row.userId} and kind = ${row.kind} and ref_id = ${row.refId} and text = ${row.text} and not read
      returning mail_at, created_at > ${row.createdAt}::timestamptz - interval '1 day' as is_recent
    )
    insert into notifications (id, user_id, actor_id, kind, ref_id, text, created_at, item_ids, mail_at)
    select ${row.id}, id, ${row.actorId}, ${row.kind}, ${row.refId}, ${row.text}, ${row.createdAt}, ${row.itemIds ?? null},
      (select case when count(*) = 0 then ${row.mailAt} else min(mail_at) end from twin where is_recent)
    from users
    where id = ${row.userId} and not exists (select from muted_notifications where user_id = users.id and kind = ${row.kind})
    returning *`.execute(db);
  return rows[0];
}

export async function markRead(db: Db, userId: string, upToId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true, mailAt: null })
    .where((eb) => eb.and({ userId, read: false }))
    .where('id', '<=', upToId)
    .execute();
}

export async function markReadAbout(
  db: Db,
  about: Pick<NotificationRow, 'userId' | 'kind' | 'refId'>,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true, mailAt: null })
    .where((eb) => eb.and({ ...about, read: false }))
    .execute();
}

export async function listMutedKinds(db: Db, userId: string): Promise<NotificationKind[]> {
  const rows = await db
    .selectFrom('mutedNotifications')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
  return rows.map((row) => row.kind);
}

export async function setMuted(db: Db, mute: Tables['mutedNotifications'], muted: boolean): Promise<void> {
  if (muted)
    await db
      .insertInto('mutedNotifications')
      .values(mute)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  else
    await db
      .deleteFrom('mutedNotifications')
      .where((eb) => eb.and(mute))
      .execute();
}
