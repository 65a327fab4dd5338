import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { SuspensionNotice } from '@vitrine/domain/safety/moderation';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { pageById } from '#platform/http/paging.ts';
import { changeStanding, hideUser, lockUser, userSummaryView } from '#features/accounts/public.ts';
import { notify } from '#features/notifications/public.ts';
import { recordAction } from './record_service.ts';
import { deleteNotice, findNotice, insertNotice, listSuspended } from './standing_repository.ts';

/** Call it in a transaction. False for someone who was suspended already. */
export async function suspend(
  ctx: Context,
  userId: string,
  notice: Omit<SuspensionNotice, 'createdAt'>,
): Promise<boolean> {
  const user = found(await lockUser(ctx.db, userId), 'collector');
  // Otherwise one stolen moderator's account could lock out all the others.
  if (user.role === 'moderator')
    throw conflict(
      'is_moderator',
      "A moderator cannot be suspended until the server's operator ends their role.",
    );
  if (user.suspended) return false;
  await changeStanding(ctx, userId, { suspended: true });
  await runHook(ctx, hideUser, { userId, reason: 'suspended' });
  await insertNotice(ctx.db, { ...notice, userId, createdAt: ctx.clock.now() });
  const text = `A moderator suspended your account over your ${notice.about}. ${notice.reason}`;
  await notify(ctx, { userId, kind: 'standing', refId: userId, text });
  return true;
}

export async function getNotice(ctx: Context, userId: string): Promise<SuspensionNotice> {
  const notice = found(await findNotice(ctx.db, userId), 'notice');
  return { ...notice, createdAt: notice.createdAt.toISOString() };
}

export function liftSuspension(ctx: Context, moderatorId: string, userId: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    if (!found(await lockUser(ctx.db, userId), 'collector').suspended) return;
    await changeStanding(ctx, userId, { suspended: false });
    await deleteNotice(ctx.db, userId);
    await notify(ctx, {
      userId,
      kind: 'standing',
      refId: userId,
      text: 'A moderator lifted your suspension.',
    });
    await recordAction(ctx, { moderatorId, subjectId: userId, action: 'lift', targetKind: 'user' });
  });
}

export function listSuspensions(ctx: Context, query: PageQuery): Promise<Page<UserSummary>> {
  return pageById(
    query,
    (slice) => listSuspended(ctx.db, slice),
    (row) => userSummaryView(ctx, row.person),
  );
}
