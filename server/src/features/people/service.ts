import type { Me, ProfileChanges, UserSummary } from '@vitrine/domain/core/accounts';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { FollowSide, User } from '@vitrine/domain/social/people';
import { changeAccount, userSummaryView } from '#features/accounts/public.ts';
import { claimPhotoId } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found, invalid, notFound } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { pageById } from '#platform/http/paging.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { userBlocked, userFollowed } from './hooks.ts';
import * as people from './repository.ts';
import { personView } from './views.ts';

export async function requireVisiblePerson(ctx: Context, viewerId: string | null, id: string): Promise<void> {
  if (!(await people.isPersonVisible(ctx.db, viewerId, id))) throw notFound('collector');
}

export async function getPerson(ctx: Context, viewerId: string | null, id: string): Promise<User> {
  return personView(ctx, found(await people.findPerson(ctx.db, viewerId, id), 'collector'));
}

export async function editProfile(
  ctx: Context,
  viewer: Viewer,
  { avatarUrl, displayName, ...changes }: ProfileChanges,
): Promise<Me> {
  return changeAccount(ctx, viewer.id, {
    ...changes,
    displayName: displayName === '' ? viewer.handle : displayName,
    avatarId: await claimPhotoId(ctx, viewer.id, avatarUrl),
  });
}

export async function listFollows(
  ctx: Context,
  viewerId: string | null,
  userId: string,
  side: FollowSide,
  query: PageQuery,
): Promise<Page<User>> {
  await requireVisiblePerson(ctx, viewerId, userId);
  return pageById(
    query,
    (slice) => people.listFollows(ctx.db, viewerId, userId, side, slice),
    (row) => personView(ctx, row),
  );
}

export function follow(ctx: Context, viewer: Viewer, followeeId: string): Promise<void> {
  if (followeeId === viewer.id) throw invalid('own_account', 'You cannot follow yourself.');
  return transaction(ctx, async (ctx) => {
    await people.lockPair(ctx.db, viewer.id, followeeId);
    await requireVisiblePerson(ctx, viewer.id, followeeId);
    const isNew = await people.insertFollow(ctx.db, {
      followerId: viewer.id,
      followeeId,
      createdAt: ctx.clock.now(),
    });
    if (isNew) await runHook(ctx, userFollowed, { follower: viewer, followeeId });
  });
}

export function unfollow(ctx: Context, viewer: Viewer, followeeId: string): Promise<void> {
  return people.deleteFollow(ctx.db, viewer.id, followeeId);
}

export function block(ctx: Context, viewer: Viewer, blockedId: string): Promise<void> {
  if (blockedId === viewer.id) throw invalid('own_account', 'You cannot block yourself.');
  return transaction(ctx, async (ctx) => {
    await people.lockPair(ctx.db, viewer.id, blockedId);
    await people.insertBlock(ctx.db, { blockerId: viewer.id, blockedId, createdAt: ctx.clock.now() });
    await people.deleteFollow(ctx.db, viewer.id, blockedId);
    await people.deleteFollow(ctx.db, blockedId, viewer.id);
    await runHook(ctx, userBlocked, { blockerId: viewer.id, blockedId });
  });
}

export function unblock(ctx: Context, viewer: Viewer, blockedId: string): Promise<void> {
  return people.deleteBlock(ctx.db, viewer.id, blockedId);
}

export function listBlocked(ctx: Context, viewer: Viewer, query: PageQuery): Promise<Page<UserSummary>> {
  return pageById(
    query,
    (slice) => people.listBlocked(ctx.db, viewer.id, slice),
    (row) => userSummaryView(ctx, row),
  );
}
