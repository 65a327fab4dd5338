import { requireSelling } from '#adapters/payments.ts';
import { releaseHolds, takeHeldPieces, type Hold } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, forbidden } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { closeListings, successorsOf, type EndedStatus } from './ending_repository.ts';
import { listingsWithdrawn } from './hooks.ts';
import {
  lockGoodStanding,
  lockOpenListings,
  openListingIds,
  updateListings,
  type LockedListing,
  type StoredListing,
} from './repository.ts';
import { announceChanges } from './rooms.ts';

export async function requireGoodStanding(ctx: Context, userId: string): Promise<void> {
  if (!(await lockGoodStanding(ctx.db, userId)))
    throw forbidden('suspended', 'This account can no longer buy or sell.');
}

/** What a bid and a purchase both need. Call it with the listing locked. */
export function requireOpenTo(ctx: Context, buyerId: string, listing: LockedListing, now: Date): void {
  requireSelling(ctx);
  if (listing.sellerId === buyerId)
    throw forbidden('own_listing', 'You cannot bid on or buy your own listing.');
  if (listing.status !== 'active' || (listing.endsAt && listing.endsAt <= now))
    throw conflict(
      'listing_ended',
      listing.status === 'sold' ? 'This item has been sold.' : 'This listing has ended.',
    );
  if (!listing.sellerPayable)
    throw conflict('seller_unavailable', 'This seller cannot take payments at the moment.');
}

export const holdOf = ({ id, itemId }: Pick<StoredListing, 'id' | 'itemId'>): Hold => ({
  holderKind: 'listing',
  holderId: id,
  itemId,
  pieces: 1,
});

/** Gives Buy Now listings to a checkout or, with no order, frees them again. */
export async function setBeingPurchased(ctx: Context, ids: string[], orderId: string | null): Promise<void> {
  await updateListings(ctx.db, ids, { orderId, beingPurchased: orderId !== null });
  await announceChanges(ctx, ids);
}

/** Lets go of the items, taking one piece from each if the listings are sold. */
export async function endListings(ctx: Context, ids: string[], status: EndedStatus): Promise<void> {
  await closeListings(ctx.db, ids, status);
  await (status === 'sold' ? takeHeldPieces : releaseHolds)(ctx.db, ids);
  await announceChanges(ctx, ids);
}

async function withdraw(ctx: Context, ids: string[]): Promise<void> {
  const openIds = await lockOpenListings(ctx.db, ids);
  await runHook(ctx, listingsWithdrawn, { listingIds: ids });
  await endListings(ctx, openIds, 'cancelled');
}

/** For a moderator: cancels them with their unpaid orders, and hides them from all but their seller. A paid order carries on. */
export function takeDownListings(ctx: Context, ids: string[]): Promise<void> {
  return transaction(ctx, async (ctx) => {
    // First, so that one which a deal took over does not return when that deal is dropped.
    await updateListings(ctx.db, ids, { takenDown: true });
    await withdraw(ctx, ids);
  });
}

/** With those that have taken its place since it was reported. */
export async function takeDownListing(ctx: Context, id: string): Promise<void> {
  await takeDownListings(ctx, [id, ...(await successorsOf(ctx.db, id))]);
}

export async function withdrawListingsOf(ctx: Context, sellerId: string): Promise<void> {
  await withdraw(ctx, await openListingIds(ctx.db, sellerId));
}
