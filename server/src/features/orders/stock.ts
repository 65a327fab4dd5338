import { giveBackPieces, releaseHolds, takeHeldPieces } from '#features/collections/public.ts';
import {
  endListings,
  reopenListings,
  sellListings,
  setBeingPurchased,
  updateListings,
} from '#features/listings/public.ts';
import type { Context } from '#platform/context.ts';
import { linesOf, type StoredLine } from './line_repository.ts';
import type { StoredOrder } from './repository.ts';

export const listingIdsOf = (lines: StoredLine[]): string[] => lines.flatMap((line) => line.listingId ?? []);

export async function takePieces(ctx: Context, order: StoredOrder): Promise<void> {
  if (order.offerId) await takeHeldPieces(ctx.db, [order.offerId]);
  await sellListings(ctx, listingIdsOf(await linesOf(ctx.db, order.id)), order.buyerId);
}

/** For an order that was never paid. */
export async function freePieces(ctx: Context, order: StoredOrder): Promise<void> {
  const listingIds = listingIdsOf(await linesOf(ctx.db, order.id));
  if (order.offerId) {
    await releaseHolds(ctx.db, [order.offerId]);
    return reopenListings(ctx, listingIds);
  }
  await setBeingPurchased(ctx, listingIds, null);
  if (order.listingType === 'auction') await endListings(ctx, listingIds, 'ended_unsold');
}

/** Nothing comes back that has been shipped, was missing, or is owed for a parcel that has. */
export async function restock(ctx: Context, order: StoredOrder): Promise<void> {
  if (order.tracking !== null || order.partnerShipped) return;
  const lines = await linesOf(ctx.db, order.id);
  const returned = lines.filter((line) => line.refundCents === null);
  await giveBackPieces(
    ctx.db,
    returned.map(({ itemId, quantity }) => ({ itemId, pieces: quantity })),
  );
  await updateListings(ctx.db, listingIdsOf(lines), { status: 'cancelled' });
}
