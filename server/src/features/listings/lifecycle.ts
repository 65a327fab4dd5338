import { requireSelling } from '#adapters/payments.ts';
import { releaseHolds, takeHeldPieces, type Hold } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, forbidden } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { closeListings, type EndedStatus } from './ending_repository.ts';
import { listingWithdrawn } from './hooks.ts';
import {
  lockGoodStanding,
  lockListing,
  openListingIds,
  updateListing,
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

async function withdraw(ctx: Context, id: string): Promise<StoredListing | undefined> {
  const listing = await lockListing(ctx.db, id);
  if (listing?.status === 'active' || listing?.status === 'ended_sold') {
    await runHook(ctx, listingWithdrawn, { listingId: id });
    await endListings(ctx, [id], 'cancelled');
  }
  return listing;
}

/** For a moderator: cancels it with its unpaid order, and hides it from all but its seller. A paid order carries on. */
export function takeDownListing(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    if (await withdraw(ctx, id)) await updateListing(ctx.db, id, { takenDown: true });
  });
}

export async function withdrawListingsOf(ctx: Context, sellerId: string): Promise<void> {
  for (const id of await openListingIds(ctx.db, sellerId)) await withdraw(ctx, id);
}
