import { bidPlaced, outbid, type Bid } from '@vitrine/domain/market/listings';
import { MAX_TOTAL_CENTS, minimumBid, SOFT_CLOSE_MINUTES } from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { notify } from '#features/notifications/public.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { ApiError, conflict, found, invalid, invalidField } from '#platform/http/errors.ts';
import { idFrom, newId } from '#platform/ids.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { runQueued } from '#platform/work/queue.ts';
import { findBid, insertBid, seesSeller, voidBids } from './auction_repository.ts';
import { requireGoodStanding, requireOpenTo } from './lifecycle.ts';
import { lockVisibleListing, updateListing, type LockedListing } from './repository.ts';
import { announceChange, listingRoom } from './rooms.ts';
import { bidding } from './views.ts';

function requireAcceptable(listing: LockedListing, amountCents: number): void {
  if (listing.type !== 'auction')
    throw conflict('not_an_auction', 'This listing is Buy Now, and takes no bids.');
  const minimumCents = minimumBid(listing);
  if (amountCents < minimumCents)
    throw invalid('bid_too_low', `The minimum bid is ${formatMoney(minimumCents, listing.currency)}.`, {
      minimumCents,
    });
  const most = MAX_TOTAL_CENTS - listing.shippingCents;
  if (amountCents > most)
    throw invalidField('amountCents', `The highest possible bid is ${formatMoney(most, listing.currency)}.`);
}

type Offer = Omit<Bid, 'createdAt'>;

async function acceptBid(ctx: Context, offer: Offer): Promise<Bid> {
  const { bidderId, listingId, amountCents } = offer;
  const before = found(await lockVisibleListing(ctx.db, bidderId, listingId), 'listing');
  const now = ctx.clock.now();
  requireOpenTo(ctx, bidderId, before, now);
  requireAcceptable(before, amountCents);
  await requireGoodStanding(ctx, bidderId);

  const bid = { ...offer, createdAt: now };
  await insertBid(ctx.db, bid);
  const after = await updateListing(ctx.db, listingId, {
    currentBidCents: amountCents,
    bidCount: before.bidCount + 1,
    leaderId: bidderId,
    endsAt: new Date(Math.max(before.endsAt?.getTime() ?? 0, now.getTime() + SOFT_CLOSE_MINUTES * MINUTE)),
  });

  const news = { listingId, placedAt: now.toISOString(), ...bidding(after) };
  const rooms = [listingRoom(listingId), userRoom(before.sellerId), userRoom(bidderId)];
  const { leaderId } = before;
  if (leaderId && leaderId !== bidderId && (await seesSeller(ctx.db, leaderId, listingId))) {
    rooms.push(userRoom(leaderId));
    const text = `You were outbid on “${before.title}”. The bid is now ${formatMoney(amountCents, before.currency)}.`;
    if (
      await notify(ctx, {
        userId: leaderId,
        kind: 'outbid',
        refId: listingId,
        actorId: before.sellerId,
        text,
      })
    )
      await emit(ctx, userRoom(leaderId), outbid, news);
  }
  await emit(ctx, rooms, bidPlaced, news);
  return { ...bid, createdAt: now.toISOString() };
}

/** A bid commits before its reply is stored. Its id comes from the caller's key, so that a retry after a crash finds it. */
export function placeBid(
  ctx: Context,
  bidderId: string,
  listingId: string,
  amountCents: number,
  retryKey?: string,
): Promise<Bid> {
  const id = retryKey ? idFrom([bidderId, listingId, amountCents, retryKey].join()) : newId();
  const offer = { id, listingId, bidderId, amountCents };
  return runQueued(ctx, listingId, 1, () => transaction(ctx, (ctx) => acceptBid(ctx, offer))).catch(
    async (error: unknown) => {
      const placed = retryKey && error instanceof ApiError && (await findBid(ctx.db, id));
      if (!placed) throw error;
      return { ...offer, createdAt: placed.createdAt.toISOString() };
    },
  );
}

export async function voidBidsOf(ctx: Context, bidderId: string): Promise<void> {
  for (const id of await voidBids(ctx.db, bidderId)) await announceChange(ctx, id);
}
