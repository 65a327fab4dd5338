import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { changeAccount, lockUser } from '#features/accounts/public.ts';
import { eraseAll, holdsOn } from '#features/collections/public.ts';
import { takeDownListings } from '#features/listings/public.ts';
import { revokeMedia } from '#features/media/public.ts';
import { dropUnpaidDeal } from '#features/orders/public.ts';
import {
  deleteCollection,
  lockDoomedCollection,
  lockDoomedItems,
  type ItemsOf,
} from './removal_repository.ts';

export async function clearProfile(ctx: Context, id: string): Promise<void> {
  const { handle, avatarId } = found(await lockUser(ctx.db, id), 'collector');
  await changeAccount(ctx, id, { displayName: handle, bio: '', avatarId: null });
  if (avatarId) await revokeMedia(ctx.db, [avatarId]);
}

/** They are deleted, never trashed, so that their owner cannot restore them. */
export async function removeItems(ctx: Context, which: ItemsOf): Promise<void> {
  const items = await lockDoomedItems(ctx.db, which);
  const holds = await holdsOn(
    ctx.db,
    items.map((item) => item.id),
  );
  const { listing = [], offer = [] } = Object.groupBy(holds, (hold) => hold.holderKind);
  for (const offerId of new Set(offer.map((hold) => hold.holderId))) await dropUnpaidDeal(ctx, offerId);
  await takeDownListings(
    ctx,
    listing.map((hold) => hold.holderId),
  );
  await revokeMedia(
    ctx.db,
    items.flatMap((item) => item.photoIds),
  );
  await eraseAll(ctx, items);
}

export async function removeCollection(ctx: Context, id: string): Promise<void> {
  const collection = await lockDoomedCollection(ctx.db, id);
  if (collection?.coverId) await revokeMedia(ctx.db, [collection.coverId]);
  await removeItems(ctx, { collectionId: id });
  await deleteCollection(ctx.db, id);
}
