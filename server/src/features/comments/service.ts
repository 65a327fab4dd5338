import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import {
  COMMENT_LIMITS,
  mentionedHandles,
  type Comment,
  type CommentSummary,
  type NewComment,
} from '@vitrine/domain/social/comments';
import { z } from 'zod';
import { userSummaryView } from '#features/accounts/public.ts';
import { owned, type Scope } from '#features/collections/public.ts';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { conflict, forbidden, found } from '#platform/http/errors.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { newId } from '#platform/ids.ts';
import { alertOfComment } from './alerts.ts';
import * as comments from './repository.ts';
import * as subjects from './subject_repository.ts';

type Member = Scope & { viewerId: string };

const COMMENTING: RateLimit = {
  name: 'comments',
  limit: COMMENT_LIMITS.perHour,
  windowMs: HOUR,
  message: 'You have commented a lot in the last hour. Try again later.',
};

function commentView(ctx: Context, row: comments.CommentRow): Comment {
  return { ...row, author: userSummaryView(ctx, row.author), createdAt: row.createdAt.toISOString() };
}

async function requireSubject(
  ctx: Context,
  scope: Scope,
  ref: subjects.SubjectRef,
): Promise<subjects.Subject> {
  return found(await subjects.findSubject(ctx.db, scope, ref), ref.kind);
}

export async function listComments(
  ctx: Context,
  scope: Scope,
  ref: subjects.SubjectRef,
  query: PageQuery,
): Promise<Page<Comment>> {
  const subject = await requireSubject(ctx, scope, ref);
  return pageByKey(query, {
    key: z.tuple([Id, Id]),
    fetch: (slice) => comments.listComments(ctx.db, scope.viewerId, subject, slice),
    keyOf: (row): comments.ThreadKey => [row.threadId, row.id],
    view: (row) => commentView(ctx, row),
  });
}

export async function summariseComments(
  ctx: Context,
  scope: Scope,
  ref: subjects.SubjectRef,
): Promise<CommentSummary> {
  const subject = await requireSubject(ctx, scope, ref);
  return {
    ...(await subjects.readPreview(ctx.db, scope.viewerId, subject)),
    ownerId: subject.ownerId,
    title: subject.title,
    photoUrl: subject.photo && mediaUrl(ctx, subject.photo),
    closed: await subjects.readClosed(ctx.db, subject),
  };
}

export async function getComment(ctx: Context, scope: Member, id: string): Promise<Comment> {
  const place = await comments.locateComment(ctx.db, id);
  const subject = place && (await subjects.findSubject(ctx.db, scope, place.subject));
  return commentView(
    ctx,
    found(subject && (await comments.findComment(ctx.db, scope.viewerId, subject, id)), 'comment'),
  );
}

export async function addComment(
  ctx: Context,
  scope: Member,
  ref: subjects.SubjectRef,
  { text, parentId }: NewComment,
): Promise<Comment> {
  const authorId = scope.viewerId;
  const subject = await requireSubject(ctx, scope, ref);
  const read = async (id: string): Promise<comments.CommentRow> =>
    found(await comments.findComment(ctx.db, authorId, subject, id), 'comment');
  if (await subjects.readClosed(ctx.db, subject))
    throw conflict('comments_closed', 'The owner has closed comments here.');
  const answered = parentId ? await read(parentId) : undefined;
  await enforceRateLimit(ctx, COMMENTING, authorId);
  const id = newId();
  await comments.insertComment(ctx.db, {
    id,
    [`${ref.kind}Id`]: ref.id,
    ownerId: subject.ownerId,
    authorId,
    parentId: answered?.threadId,
    text,
    mentionedIds: await comments.findMentioned(ctx.db, authorId, mentionedHandles(text)),
    linkKey: subject.linkKey,
    createdAt: ctx.clock.now(),
  });
  const comment = await read(id);
  await alertOfComment(ctx, subject, comment, answered?.authorId);
  return commentView(ctx, comment);
}

/** Its author can take it back even after being shut out of its subject. */
export async function deleteComment(ctx: Context, userId: string, id: string): Promise<void> {
  const place = await comments.locateComment(ctx.db, id);
  if (place?.authorId === userId || place?.ownerId === userId) return comments.deleteComment(ctx.db, id);
  await getComment(ctx, { viewerId: userId }, id);
  throw forbidden('not_owner', 'Only its author, or the owner of what it is on, can delete a comment.');
}

export async function setClosed(
  ctx: Context,
  ownerId: string,
  ref: subjects.SubjectRef,
  closed: boolean,
): Promise<void> {
  owned(await requireSubject(ctx, { viewerId: ownerId }, ref), ownerId, ref.kind);
  await subjects.saveClosed(ctx.db, ref, closed);
}
