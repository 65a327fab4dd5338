import type { SubjectKind } from '@vitrine/domain/core/notification_kinds';
import type { CommentPreview } from '@vitrine/domain/social/comments';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { personVisible } from '#features/people/public.ts';

export const commentExcerpt = sql<string>`regexp_replace(regexp_replace(comments.text, '\\s+', ' ', 'g'), '^(.{140}).+', '\\1…')`;

/**
 * Which rows of `comments` someone who may see their subject sees. What the subject's owner cannot see, and so could
 * not delete, nobody sees. Replies are hidden with the comment that they answer.
 */
export function commentVisible(viewerId: string | null): RawBuilder<boolean> {
  const shown = (author: string): RawBuilder<boolean> =>
    sql`${personVisible(viewerId, author)} and ${personVisible(sql.ref('comments.ownerId'), author)}`;
  return sql`(${shown('comments.authorId')} and (comments.parent_id is null or (
    select ${shown('parent.authorId')} from comments parent where parent.id = comments.parent_id
  )))`;
}

export function commentPreview(
  viewerId: string | null,
  kind: SubjectKind,
  id: Expression<unknown> | string,
): RawBuilder<CommentPreview> {
  const shown = sql`from comments where ${sql.ref(`comments.${kind}Id`)} = ${id} and ${commentVisible(viewerId)}`;
  return sql`json_build_object('commentCount', (select count(*) ${shown}), 'latestComment', (
    select json_build_object('handle', (select handle from users where id = comments.author_id), 'text', ${commentExcerpt})
    ${shown} and parent_id is null order by thread_id desc limit 1
  ))`;
}
