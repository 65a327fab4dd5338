import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { videoLengthProblem } from '@vitrine/domain/core/media';
import {
  STORY_HOURS,
  STORY_VIDEO_SECONDS,
  type NewStory,
  type Story,
  type StoryGroup,
} from '@vitrine/domain/social/stories';
import { userSummaryView } from '#features/accounts/public.ts';
import { owned } from '#features/collections/public.ts';
import { attachmentView, claimMedia } from '#features/media/public.ts';
import { getPerson } from '#features/people/public.ts';
import { withdrawMedia } from '#features/posts/public.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { DAY, HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found, invalid } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
import * as stories from './repository.ts';

const SHARING: RateLimit = {
  name: 'stories',
  limit: 100,
  windowMs: DAY,
  message: 'You can share 100 stories a day. Try again tomorrow.',
};

async function readStories(
  ctx: Context,
  viewerId: string,
  by: 'id' | 'authorId',
  ids: string[],
): Promise<Story[]> {
  const rows = await stories.listStories(ctx.db, viewerId, ctx.clock.now(), by, ids);
  return rows.map(({ id, authorId, seenByMe, media, createdAt, expiresAt }) => {
    const { url, ...file } = attachmentView(ctx, media);
    return {
      ...file,
      id,
      authorId,
      seenByMe,
      mediaUrl: url,
      createdAt: createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    };
  });
}

export async function getStory(ctx: Context, viewerId: string, id: string): Promise<Story> {
  return found((await readStories(ctx, viewerId, 'id', [id]))[0], 'story');
}

export function createStory(ctx: Context, authorId: string, { mediaUrl, kind }: NewStory): Promise<Story> {
  return transaction(ctx, async (ctx) => {
    await enforceRateLimit(ctx, SHARING, authorId);
    const media = found((await claimMedia(ctx, authorId, [mediaUrl], { kinds: [kind] }))[0], 'file');
    const tooLong = videoLengthProblem(media.durationS ?? 0, STORY_VIDEO_SECONDS);
    if (tooLong) throw invalid('video_too_long', tooLong);
    const id = newId();
    const createdAt = ctx.clock.now();
    const expiresAt = new Date(createdAt.getTime() + STORY_HOURS * HOUR);
    await stories.insertStory(ctx.db, { id, authorId, mediaId: media.id, createdAt, expiresAt });
    return getStory(ctx, authorId, id);
  });
}

export async function listTray(ctx: Context, viewerId: string, query: PageQuery): Promise<Page<StoryGroup>> {
  const { items: authors, nextCursor } = await pageById(
    query,
    (slice) => stories.listTrayAuthors(ctx.db, viewerId, ctx.clock.now(), slice),
    (row) => userSummaryView(ctx, row.author),
  );
  const all = await readStories(
    ctx,
    viewerId,
    'authorId',
    authors.map((author) => author.id),
  );
  const byAuthor = Map.groupBy(all, (story) => story.authorId);
  return { items: authors.map((author) => ({ author, stories: byAuthor.get(author.id) ?? [] })), nextCursor };
}

export async function storiesOf(ctx: Context, viewerId: string, authorId: string): Promise<StoryGroup> {
  return {
    author: await getPerson(ctx, viewerId, authorId),
    stories: await readStories(ctx, viewerId, 'authorId', [authorId]),
  };
}

export async function markSeen(ctx: Context, userId: string, storyId: string): Promise<void> {
  await getStory(ctx, userId, storyId);
  await stories.insertView(ctx.db, { storyId, userId });
}

/** It checks no access. The files go with their last reference. */
export function removeStory(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const story = await stories.deleteStory(ctx.db, id);
    if (story) await withdrawMedia(ctx.db, story.authorId, [story.mediaId]);
  });
}

export async function deleteOwnStory(ctx: Context, userId: string, id: string): Promise<void> {
  owned({ ownerId: (await getStory(ctx, userId, id)).authorId }, userId, 'story');
  await removeStory(ctx, id);
}

export const removeExpiredStories = sweepRows(
  'removeExpiredStories',
  (ctx, setAside) => stories.lockExpired(ctx.db, ctx.clock.now(), setAside),
  (ctx, { id }) => removeStory(ctx, id),
);
