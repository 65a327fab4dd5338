import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import type { NewPost, Post } from '@vitrine/domain/social/posts';
import { z } from 'zod';
import { findCollection, findItem, itemView, owned } from '#features/collections/public.ts';
import { claimMedia } from '#features/media/public.ts';
import { notifyOfReaction } from '#features/notifications/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageById, pageByKey } from '#platform/http/paging.ts';
import { listFeedIds } from './feed_repository.ts';
import { listPickups, type ArrivalKey } from './pickup_repository.ts';
import { withSets } from './pickup_sets.ts';
import * as posts from './repository.ts';
import { postView } from './views.ts';
import { withdrawMedia } from './withdrawal_repository.ts';

const POSTING: RateLimit = {
  name: 'posts',
  limit: 300,
  windowMs: HOUR,
  message: 'You have posted a lot in the last hour. Try again later.',
};

async function readPosts(ctx: Context, viewerId: string, ids: string[]): Promise<posts.PostRow[]> {
  return ids.length > 0 ? withSets(ctx, viewerId, await posts.findPosts(ctx.db, viewerId, ids)) : [];
}

export async function getPost(ctx: Context, viewerId: string, id: string): Promise<Post> {
  const [row] = await readPosts(ctx, viewerId, [id]);
  return postView(ctx, found(row, 'post'));
}

/** Checks that what is tagged is the author's. Resolves to its photos, which a seller may have uploaded. */
async function photosOfTagged(ctx: Context, viewerId: string, post: NewPost): Promise<(string | null)[]> {
  const photoIds: (string | null)[] = [];
  for (const id of post.taggedItemIds)
    photoIds.push(...owned(await findItem(ctx.db, { viewerId }, id), viewerId, 'item').photoIds);
  if (!post.taggedCollectionId) return photoIds;
  const collection = await findCollection(ctx.db, { viewerId }, post.taggedCollectionId);
  const { coverId, mosaic } = owned(collection, viewerId, 'collection');
  return [...photoIds, coverId, ...mosaic.map((photo) => photo.id)];
}

export function createPost(ctx: Context, authorId: string, post: NewPost): Promise<Post> {
  return transaction(ctx, async (ctx) => {
    await enforceRateLimit(ctx, POSTING, authorId);
    const media = await claimMedia(
      ctx,
      authorId,
      post.media.map((file) => file.url),
      {
        kinds: post.media.map((file) => file.kind),
        alreadyHeld: await photosOfTagged(ctx, authorId, post),
      },
    );
    const id = newId();
    await posts.insertPost(ctx.db, {
      id,
      authorId,
      caption: post.caption,
      mediaIds: media.map((file) => file.id),
      taggedItemIds: post.taggedItemIds,
      taggedCollectionId: post.taggedCollectionId ?? null,
      createdAt: ctx.clock.now(),
    });
    return getPost(ctx, authorId, id);
  });
}

export function listFeed(ctx: Context, viewerId: string, query: PageQuery): Promise<Page<Post>> {
  return pageById(
    query,
    async (slice) => readPosts(ctx, viewerId, await listFeedIds(ctx.db, viewerId, slice)),
    (row) => postView(ctx, row),
  );
}

export async function listPickedUp(
  ctx: Context,
  viewerId: string,
  id: string,
  query: PageQuery,
): Promise<Page<Item>> {
  await getPost(ctx, viewerId, id);
  return pageByKey(query, {
    key: z.tuple([z.iso.datetime().startsWith('2'), Id]),
    fetch: (slice) => listPickups(ctx.db, viewerId, id, slice),
    keyOf: (row): ArrivalKey => [row.arrivedAt.toISOString(), row.id],
    view: (row) => itemView(ctx, viewerId, row),
  });
}

export async function listPosts(
  ctx: Context,
  viewerId: string,
  authorId: string,
  query: PageQuery & Pick<ViewQuery, 'as'>,
): Promise<Page<Post>> {
  await requireVisiblePerson(ctx, viewerId, authorId);
  return pageById(
    query,
    (slice) => posts.listPosts(ctx.db, viewerId, authorId, slice, query.as ? null : viewerId),
    (row) => postView(ctx, row),
  );
}

/** It checks no access. */
export function removePost(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const post = await posts.deletePost(ctx.db, id);
    if (post) await withdrawMedia(ctx.db, post.authorId, post.mediaIds);
  });
}

export async function deleteOwnPost(ctx: Context, userId: string, id: string): Promise<void> {
  owned({ ownerId: (await getPost(ctx, userId, id)).authorId }, userId, 'post');
  await removePost(ctx, id);
}

export async function setLiked(ctx: Context, userId: string, postId: string, liked: boolean): Promise<void> {
  const { authorId } = await getPost(ctx, userId, postId);
  if (!liked) return posts.deleteLike(ctx.db, { postId, userId });
  await posts.insertLike(ctx.db, { postId, userId });
  await notifyOfReaction(ctx, {
    userId: authorId,
    kind: 'like',
    subject: { kind: 'post', id: postId },
    actorId: userId,
  });
}
