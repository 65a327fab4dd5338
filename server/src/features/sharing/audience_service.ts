import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { User } from '@vitrine/domain/social/people';
import { findItem, owned, requireOwnCollection } from '#features/collections/public.ts';
import { personView } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { pageById } from '#platform/http/paging.ts';
import * as audience from './audience_repository.ts';
import { deleteFollow } from './follow_repository.ts';

export async function listLikers(
  ctx: Context,
  ownerId: string,
  id: string,
  query: PageQuery,
): Promise<Page<User>> {
  owned(await findItem(ctx.db, { viewerId: ownerId }, id), ownerId, 'item');
  return pageById(
    query,
    (slice) => audience.listLikers(ctx.db, ownerId, id, slice),
    (row) => personView(ctx, row),
  );
}

export async function listFollowers(
  ctx: Context,
  ownerId: string,
  id: string,
  query: PageQuery,
): Promise<Page<User>> {
  await requireOwnCollection(ctx, ownerId, id);
  return pageById(
    query,
    (slice) => audience.listFollowers(ctx.db, ownerId, id, slice),
    (row) => personView(ctx, row),
  );
}

export async function removeFollower(
  ctx: Context,
  ownerId: string,
  id: string,
  userId: string,
): Promise<void> {
  await requireOwnCollection(ctx, ownerId, id);
  await deleteFollow(ctx.db, userId, id);
}

export async function listLinksFollowed(
  ctx: Context,
  ownerId: string,
  userId: string,
): Promise<{ collections: { id: string; name: string }[] }> {
  return { collections: await audience.listLinksFollowed(ctx.db, ownerId, userId) };
}
