import type { SubjectKind } from '@vitrine/domain/core/notification_kinds';
import type { CommentPreview, CommentSummary } from '@vitrine/domain/social/comments';
import { sql } from 'kysely';
import type { Scope } from '#features/collections/public.ts';
import { commentPreview } from '#features/posts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { visibleSubject, type SubjectRow } from './subject_sql.ts';

export interface SubjectRef {
  kind: SubjectKind;
  id: string;
}
export type Subject = SubjectRef & SubjectRow;

export async function findSubject(db: Db, scope: Scope, { kind, id }: SubjectRef): Promise<Subject | null> {
  const { subject } = await db
    .selectNoFrom(visibleSubject(scope, kind, id).as('subject'))
    .executeTakeFirstOrThrow();
  return subject && { ...subject, kind, id };
}

export async function readPreview(
  db: Db,
  viewerId: string | null,
  { kind, id }: Subject,
): Promise<CommentPreview> {
  return (await db.selectNoFrom(commentPreview(viewerId, kind, id).as('preview')).executeTakeFirstOrThrow())
    .preview;
}

export async function readClosed(
  db: Db,
  { kind, id, collectionId }: Subject,
): Promise<CommentSummary['closed']> {
  const closed = sql<CommentSummary['closed']>`case
    when exists (select from closed_comments where collection_id = ${collectionId} and collection_id <> ${id}) then 'with_collection'
    when exists (select from closed_comments where ${sql.ref(`${kind}Id`)} = ${id}) then 'here'
  end`;
  return (await db.selectNoFrom(closed.as('closed')).executeTakeFirstOrThrow()).closed;
}

export async function saveClosed(db: Db, { kind, id }: SubjectRef, closed: boolean): Promise<void> {
  const column = `${kind}Id` as const;
  const change = closed
    ? db
        .insertInto('closedComments')
        .values({ [column]: id })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('closedComments').where(column, '=', id);
  await change.execute();
}
