import { formatMoney } from '@vitrine/domain/core/money';
import { namesOf } from '@vitrine/domain/core/wording';
import { CHECKOUT_MINUTES, MAX_OPEN_CHECKOUTS, MAX_TOTAL_CENTS } from '@vitrine/domain/market/market_rules';
import { parcelPostage, sumOf } from '@vitrine/domain/market/postage';
import {
  findShop,
  lockVisibleListings,
  requireGoodStanding,
  requireOpenTo,
  setBeingPurchased,
  type LockedListing,
} from '#features/listings/public.ts';
import { HOUR, MINUTE, SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError, conflict, found, invalidField } from '#platform/http/errors.ts';
import { createOrder, lineOf } from './creating.ts';
import { unpaidCheckouts, type StoredOrder } from './repository.ts';

/** A checkout keeps pieces from everyone else for nothing, so nobody may do it to one seller all day. */
const ABANDONED = { limit: 10, windowMs: 6 * HOUR };

function requireAllOnSale(ids: string[], listings: LockedListing[]): void {
  const byId = new Map(listings.map((listing) => [listing.id, listing]));
  const gone = ids.flatMap((id) => {
    const listing = byId.get(id);
    const isOnSale = listing?.status === 'active' && listing.type === 'buy_now' && !listing.orderId;
    return isOnSale ? [] : { id, title: listing?.title };
  });
  if (gone.length === 0) return;
  const titles = gone.flatMap(({ title }) => title ?? []);
  const named = titles.length > 0 ? namesOf(titles, gone.length) : 'Part of this basket';
  throw conflict('pieces_gone', `${named} can no longer be bought, so nothing is held for you.`, { gone });
}

async function requireRoom(ctx: Context, buyerId: string, sellerId: string): Promise<void> {
  const unpaid = await unpaidCheckouts(ctx.db, buyerId, ctx.clock.after(-ABANDONED.windowMs));
  if (unpaid.filter((order) => order.status === 'awaiting_payment').length >= MAX_OPEN_CHECKOUTS)
    throw conflict(
      'too_many_checkouts',
      `You have ${MAX_OPEN_CHECKOUTS} checkouts open. Pay or cancel one in Activity, under Purchases.`,
    );
  const abandoned = unpaid.filter((order) => order.status === 'cancelled' && order.sellerId === sellerId);
  const decisive = abandoned.at(-ABANDONED.limit);
  if (!decisive) return;
  const waitMs = decisive.createdAt.getTime() - ctx.clock.after(-ABANDONED.windowMs).getTime();
  const message = 'You have left many checkouts with this seller unpaid. Try again in a few hours.';
  throw new ApiError(429, 'too_often', message, { retryAfterSeconds: Math.ceil(waitMs / SECOND) });
}

/** Takes all the listings for one order, or none. The order is the lock. */
export async function claimListings(ctx: Context, buyerId: string, ids: string[]): Promise<StoredOrder> {
  const position = new Map(ids.map((id, index) => [id, index]));
  const listings = (await lockVisibleListings(ctx.db, buyerId, ids)).sort(
    (a, b) => (position.get(a.id) ?? 0) - (position.get(b.id) ?? 0),
  );
  const first = found(listings[0], 'listing');
  const { sellerId, currency } = first;
  if (listings.some((listing) => listing.sellerId !== sellerId || listing.currency !== currency))
    throw invalidField('listingIds', 'A basket holds the pieces of one seller, in one currency.');
  if (ids.length > 1) requireAllOnSale(ids, listings);
  requireOpenTo(ctx, buyerId, first, ctx.clock.now());
  if (first.type === 'auction')
    throw conflict('not_buy_now', 'This is an auction. Only its winner checks out.');
  if (first.orderId)
    throw conflict('being_purchased', 'Being purchased by someone else. Try again in a few minutes.');
  await requireGoodStanding(ctx, buyerId);
  await requireRoom(ctx, buyerId, sellerId);

  const { furtherPieceCents } = await findShop(ctx.db, sellerId);
  const shippingCents = parcelPostage(listings, furtherPieceCents);
  if (sumOf(listings, (listing) => listing.presentCents) + shippingCents > MAX_TOTAL_CENTS)
    throw invalidField('listingIds', `One payment can be at most ${formatMoney(MAX_TOTAL_CENTS, currency)}.`);
  const order = await createOrder(
    ctx,
    { listingType: 'buy_now', buyerId, sellerId, shippingCents, furtherPieceCents, currency },
    listings.map(lineOf),
    CHECKOUT_MINUTES * MINUTE,
  );
  await setBeingPurchased(ctx, ids, order.id);
  return order;
}
