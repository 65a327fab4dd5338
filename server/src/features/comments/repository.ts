import type { Comment } from '@vitrine/domain/social/comments';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import { commentVisible } from '#features/posts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import type { Subject, SubjectRef } from './subject_repository.ts';

export interface CommentRow extends Selectable<Tables['comments']> {
  author: UserSummaryRow;
  mentions: Comment['mentions'];
}
export type ThreadKey = [threadId: string, id: string];

function visibleComments(
  db: Db,
  viewerId: string | null,
  { kind, id }: SubjectRef,
): SelectQueryBuilder<Tables, 'comments', CommentRow> {
  return db
    .selectFrom('comments')
    .selectAll()
    .select([
      userSummary('comments.authorId').as('author'),
      sql<Comment['mentions']>`to_json(array(
        select json_build_object('id', users.id, 'handle', handle) from users
        where users.id = any(mentioned_ids) and ${personVisible(viewerId, 'users.id')}
      ))`.as('mentions'),
    ])
    .where(`${kind}Id`, '=', id)
    .where(commentVisible(viewerId));
}

export function findComment(
  db: Db,
  viewerId: string,
  subject: Subject,
  id: string,
): Promise<CommentRow | undefined> {
  return visibleComments(db, viewerId, subject).where('id', '=', id).executeTakeFirst();
}

export function listComments(
  db: Db,
  viewerId: string | null,
  subject: Subject,
  { after, take }: Slice<ThreadKey>,
): Promise<CommentRow[]> {
  const inOrder = visibleComments(db, viewerId, subject).orderBy('threadId').orderBy('id').limit(take);
  return (after ? inOrder.where(sql<boolean>`(thread_id, id) > (${sql.join(after)})`) : inOrder).execute();
}

/** It checks no access. */
export function locateComment(
  db: Db,
  id: string,
): Promise<{ authorId: string; ownerId: string; subject: SubjectRef } | undefined> {
  const subject = sql<SubjectRef>`json_build_object('id', coalesce(item_id, post_id, collection_id),
    'kind', case when item_id is not null then 'item' when post_id is not null then 'post' else 'collection' end)`;
  return db
    .selectFrom('comments')
    .select(['authorId', 'ownerId', subject.as('subject')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function findMentioned(db: Db, authorId: string, handles: string[]): Promise<string[]> {
  const people = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`lower(handle) = any(${handles})`)
    .where(personVisible(authorId, 'users.id'))
    .execute();
  return people.map(({ id }) => id);
}

/** The key with which this person last commented on the subject. */
export async function findKeyUsed(
  db: Db,
  authorId: string,
  { kind, id }: SubjectRef,
): Promise<string | undefined> {
  const latest = await db
    .selectFrom('comments')
    .select('linkKey')
    .where(`${kind}Id`, '=', id)
    .where('authorId', '=', authorId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.linkKey ?? undefined;
}

export async function insertComment(db: Db, comment: Insertable<Tables['comments']>): Promise<void> {
  await db.insertInto('comments').values(comment).execute();
}

export async function deleteComment(db: Db, id: string): Promise<void> {
  await db.deleteFrom('comments').where('id', '=', id).execute();
}

/** Brings along the replies that these items' comments got while they were on another item. */
export async function reuniteThreads(db: Db, itemIds: string[]): Promise<void> {
  await sql`update comments reply set item_id = parent.item_id from comments parent
    where parent.item_id = any(${itemIds}) and reply.parent_id = parent.id and reply.item_id <> parent.item_id`.execute(
    db,
  );
}
