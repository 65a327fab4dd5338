import type { TargetKind } from '@vitrine/domain/safety/moderation';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { changeAccount, lockUser } from '#features/accounts/public.ts';
import { removeMessage } from '#features/chat/public.ts';
import { takeDownListing } from '#features/listings/public.ts';
import { removeLive } from '#features/live/public.ts';
import { revokeMedia } from '#features/media/public.ts';
import { removePost } from '#features/posts/public.ts';
import { removeStory } from '#features/stories/public.ts';
import {
  deleteCollection,
  deleteItems,
  lockDoomedCollection,
  lockDoomedItems,
  type ItemsOf,
} from './removal_repository.ts';

async function clearProfile(ctx: Context, id: string): Promise<void> {
  const { handle, avatarId } = found(await lockUser(ctx.db, id), 'collector');
  await changeAccount(ctx, id, { displayName: handle, bio: '', avatarId: null });
  if (avatarId) await revokeMedia(ctx.db, [avatarId]);
}

/** They are deleted, never trashed, so that their owner cannot restore them. */
async function removeItems(ctx: Context, which: ItemsOf): Promise<void> {
  const items = await lockDoomedItems(ctx.db, which);
  for (const { listingId } of items) if (listingId) await takeDownListing(ctx, listingId);
  await revokeMedia(
    ctx.db,
    items.flatMap((item) => item.photoIds),
  );
  await deleteItems(ctx.db, which);
}

async function removeCollection(ctx: Context, id: string): Promise<void> {
  const collection = await lockDoomedCollection(ctx.db, id);
  if (collection?.coverId) await revokeMedia(ctx.db, [collection.coverId]);
  await removeItems(ctx, { collectionId: id });
  await deleteCollection(ctx.db, id);
}

/** Each runs in the caller's transaction, and does nothing to what is gone already. */
export const REMOVE: Record<TargetKind, (ctx: Context, id: string) => Promise<void>> = {
  user: clearProfile,
  collection: removeCollection,
  item: (ctx, id) => removeItems(ctx, { id }),
  listing: takeDownListing,
  post: removePost,
  story: removeStory,
  live: removeLive,
  message: removeMessage,
};
