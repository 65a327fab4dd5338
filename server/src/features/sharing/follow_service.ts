import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { FollowedCollection } from '@vitrine/domain/social/sharing';
import {
  collectionView,
  requireVisibleCollection,
  type StoredCollection,
} from '#features/collections/public.ts';
import { notifyOfReaction } from '#features/notifications/public.ts';
import { lockPair } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { invalid } from '#platform/http/errors.ts';
import { pageById } from '#platform/http/paging.ts';
import * as follows from './follow_repository.ts';

/** Following a public collection earns no key, so making it link-only shuts its followers out too. */
const keyToRemember = ({ visibility, linkKey }: StoredCollection): string | null =>
  visibility === 'link' ? linkKey : null;

export function followCollection(
  ctx: Context,
  userId: string,
  collectionId: string,
  key?: string,
): Promise<void> {
  const scope = { viewerId: userId, key };
  return transaction(ctx, async (ctx) => {
    const { ownerId } = await requireVisibleCollection(ctx, scope, collectionId);
    if (ownerId === userId) throw invalid('own_collection', 'You cannot follow your own collection.');
    // A block that was on its way has landed once the lock is ours, so look again.
    await lockPair(ctx.db, userId, ownerId);
    const linkKey = keyToRemember(await requireVisibleCollection(ctx, scope, collectionId));
    const now = ctx.clock.now();
    await follows.saveFollow(ctx.db, { userId, collectionId, linkKey, visitedAt: now, createdAt: now });
    const subject = { kind: 'collection', id: collectionId } as const;
    await notifyOfReaction(ctx, { userId: ownerId, kind: 'collection_follow', subject, actorId: userId });
  });
}

export function unfollowCollection(ctx: Context, userId: string, collectionId: string): Promise<void> {
  return follows.deleteFollow(ctx.db, userId, collectionId);
}

export async function recordVisit(
  ctx: Context,
  userId: string,
  collectionId: string,
  key?: string,
): Promise<void> {
  const linkKey = keyToRemember(await requireVisibleCollection(ctx, { viewerId: userId, key }, collectionId));
  await follows.saveVisit(ctx.db, { userId, collectionId, linkKey, visitedAt: ctx.clock.now() });
}

export function listFollowed(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<FollowedCollection>> {
  return pageById(
    query,
    (slice) => follows.listFollowed(ctx.db, userId, slice),
    (row) => ({ ...collectionView(ctx, row), newItemCount: row.newItemCount }),
  );
}
