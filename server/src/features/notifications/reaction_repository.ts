import type { ReactionKind, SubjectKind } from '@vitrine/domain/core/notification_kinds';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

export interface Reaction {
  userId: string;
  kind: ReactionKind;
  subject: { kind: SubjectKind; id: string };
  actorId: string;
  commentId?: string;
  /** What lets the user into a link-only subject that they do not follow. */
  linkKey?: string;
}

/**
 * Joins the unread alert of its kind about the subject, which takes `id` and so comes first, or starts one.
 * False for a muted kind, and for a like or a follow that this person has given before.
 */
export async function insertReaction(db: Db, id: string, reaction: Reaction, now: Date): Promise<boolean> {
  const { userId, kind, subject, actorId, commentId = null, linkKey = null } = reaction;
  const isRepeat = commentId
    ? sql`false`
    : sql`exists (select from notification_actors where actor_id = ${actorId} and subject_id = ${subject.id} and comment_id is null)`;
  const { numAffectedRows } = await sql`
    with alert as (
      insert into notifications (id, group_id, user_id, kind, subject, ref_id, link_key, text, created_at)
      select ${id}, ${id}, ${userId}, ${kind}, ${subject.kind}, ${subject.id}, ${linkKey}, '', ${now}
      where not ${isRepeat} and not exists (select from muted_notifications where user_id = ${userId} and kind = ${kind})
      on conflict (user_id, kind, ref_id) where group_id is not null and not read
      do update set id = excluded.id, created_at = excluded.created_at, link_key = excluded.link_key
      returning group_id
    )
    insert into notification_actors (id, group_id, actor_id, subject_id, comment_id)
    select ${id}, group_id, ${actorId}, ${subject.id}, ${commentId} from alert`.execute(db);
  return numAffectedRows === 1n;
}
