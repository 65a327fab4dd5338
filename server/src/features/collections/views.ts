import { Presentation, publicPath, type Collection } from '@vitrine/domain/collections/collections';
import { userSummaryView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { CollectionRow } from './repository.ts';
import { keysOf, pick } from '@vitrine/domain/core/records';

function shareUrl(ctx: Context, { id, visibility, linkKey }: CollectionRow): string | null {
  if (visibility === 'private') return null;
  return ctx.origin() + publicPath('collection', id, visibility === 'link' ? linkKey : null);
}

export function collectionView(ctx: Context, row: CollectionRow): Collection {
  const { id, ownerId, name, description, mode, visibility, category, chosenCategory, pinned, rarityVotes } =
    row;
  const { itemCount, pieceCount, followerCount, followedByMe } = row;
  return {
    id,
    ownerId,
    name,
    description,
    mode,
    visibility,
    category,
    chosenCategory,
    pinned,
    rarityVotes,
    itemCount,
    pieceCount,
    pocketCount: row.pocketCount,
    ...pick(row, keysOf(Presentation.shape)),
    followerCount,
    followedByMe,
    pickups: row.pickups,
    owner: userSummaryView(ctx, row.owner),
    coverUrl: row.cover && mediaUrl(ctx, row.cover),
    mosaicUrls: row.mosaic.map((photo) => mediaUrl(ctx, photo)),
    shareUrl: shareUrl(ctx, row),
    createdAt: row.createdAt.toISOString(),
  };
}
