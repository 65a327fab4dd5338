import type { Pickups, Post } from '@vitrine/domain/social/posts';
import { userSummaryView } from '#features/accounts/public.ts';
import { attachmentView } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { PickupsRow } from './pickup_repository.ts';
import type { PostRow } from './repository.ts';

function pickupsView(ctx: Context, card: PickupsRow): Pickups {
  return {
    ...card,
    items: card.items.map(({ photos, ...item }) => ({
      ...item,
      photoUrls: photos.map((photo) => mediaUrl(ctx, photo)),
      placeholders: photos.map((photo) => photo.placeholder),
    })),
  };
}

export function postView(ctx: Context, { items, collection, pickups, comments, ...post }: PostRow): Post {
  return {
    ...post,
    ...comments,
    pickups: pickups ? pickupsView(ctx, pickups) : undefined,
    author: userSummaryView(ctx, post.author),
    media: post.media.map((file) => attachmentView(ctx, file)),
    taggedItemIds: items.map((item) => item.id),
    taggedItems: items.map(({ id, title, category, tags, photos }) => ({
      id,
      title,
      category,
      tags,
      photoUrls: photos.map((photo) => mediaUrl(ctx, photo)),
    })),
    taggedCollection: collection ?? items[0]?.collection ?? null,
    createdAt: post.createdAt.toISOString(),
  };
}
