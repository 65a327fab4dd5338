import { kindsMailed, SUBJECT_KINDS } from '@vitrine/domain/core/notification_kinds';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { visibleSubject, type SubjectRow } from '#features/comments/public.ts';
import { newsVisible, type NotificationRow } from '#features/notifications/public.ts';
import { personVisible } from '#features/people/public.ts';
import { commentExcerpt, commentVisible } from '#features/posts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { prepared } from '#platform/database/prepared_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export interface AlertRow extends NotificationRow {
  reaction: { about: SubjectRow; people: number; latest: { handle: string; excerpt: string | null } } | null;
}

function subjectOfAlert(viewerId: string): RawBuilder<SubjectRow | null> {
  const reader = { viewerId, key: sql.ref<string>('notifications.linkKey') };
  const cases = SUBJECT_KINDS.map(
    (kind) => sql`when ${sql.lit(kind)} then ${visibleSubject(reader, kind, sql.ref('notifications.refId'))}`,
  );
  return sql`case notifications.subject ${sql.join(cases, sql` `)} end`;
}

const visibleActors = (userId: string): RawBuilder<unknown> => sql`
  from notification_actors actor left join comments on comments.id = actor.comment_id
  where actor.group_id = notifications.group_id and ${personVisible(userId, 'actor.actorId')}
    and (comments.id is null or ${commentVisible(userId)})`;

/** An alert of reactions lasts as long as the user can open its subject and see someone who reacted. */
function visibleAlerts(db: Db, userId: string): SelectQueryBuilder<Tables, 'notifications', object> {
  return db.selectFrom('notifications').where('userId', '=', userId).where(sql<boolean>`case
    when group_id is null then ${newsVisible(userId)}
    else ${subjectOfAlert(userId)} is not null and (select true ${visibleActors(userId)} limit 1)
  end`);
}

function alertRows(db: Db, userId: string): SelectQueryBuilder<Tables, 'notifications', AlertRow> {
  const actors = visibleActors(userId);
  const reaction = sql<AlertRow['reaction']>`case when group_id is not null then json_build_object(
    'about', ${subjectOfAlert(userId)},
    'people', (select count(distinct actor.actor_id) ${actors}),
    'latest', (
      select json_build_object('handle', (select handle from users where id = actor.actor_id), 'excerpt', ${commentExcerpt})
      ${actors} order by actor.id desc limit 1)
  ) end`;
  return visibleAlerts(db, userId)
    .selectAll()
    .select(reaction.as('reaction'))
    .orderBy('id', 'desc')
    .modifyEnd(prepared);
}

export function findAlert(db: Db, userId: string, id: string): Promise<AlertRow | undefined> {
  return alertRows(db, userId).where('id', '=', id).executeTakeFirst();
}

export function listAlerts(db: Db, userId: string, { after, take }: Slice<string>): Promise<AlertRow[]> {
  const newestFirst = alertRows(db, userId).limit(take);
  return (after ? newestFirst.where('id', '<', after) : newestFirst).execute();
}

export function listForDigest(db: Db, userId: string, since: Date): Promise<AlertRow[]> {
  return alertRows(db, userId)
    .where(sql<boolean>`not read`)
    .where('kind', 'in', kindsMailed('digest'))
    .where('createdAt', '>', since)
    .execute();
}

export function countUnread(db: Db, userId: string): Promise<{ count: number }> {
  return visibleAlerts(db, userId)
    .select(sql<number>`count(*)`.as('count'))
    .where(sql<boolean>`not read`)
    .modifyEnd(prepared)
    .executeTakeFirstOrThrow();
}
