import type { ReactionKind } from '@vitrine/domain/core/notification_kinds';
import { notifyOfReaction } from '#features/notifications/public.ts';
import type { Context } from '#platform/context.ts';
import { findComment, findKeyUsed, type CommentRow } from './repository.ts';
import { findSubject, type Subject } from './subject_repository.ts';

/** Each person hears of a comment once, for the closest reason that they have on, and only if they can open it. */
export async function alertOfComment(
  ctx: Context,
  subject: Subject,
  comment: CommentRow,
  answeredId: string | undefined,
): Promise<void> {
  const reasons: [ReactionKind, string[]][] = [
    ['reply', answeredId ? [answeredId] : []],
    ['mention', comment.mentionedIds],
    ['comment', [subject.ownerId]],
  ];
  const about = { subject, actorId: comment.authorId, commentId: comment.id };
  const told = new Set([comment.authorId]);
  for (const [kind, userIds] of reasons) {
    for (const userId of userIds.filter((id) => !told.has(id))) {
      const key = subject.linkKey ? await findKeyUsed(ctx.db, userId, subject) : undefined;
      const theirs = await findSubject(ctx.db, { viewerId: userId, key }, subject);
      if (!theirs || !(await findComment(ctx.db, userId, theirs, comment.id))) continue;
      if (await notifyOfReaction(ctx, { ...about, kind, userId, linkKey: key })) told.add(userId);
    }
  }
}
