import { ENDING_SOON_MINUTES, meetsReserve } from '@vitrine/domain/market/market_rules';
import { notify } from '#features/notifications/public.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { runHook } from '#platform/hooks.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
import { bidderIds, claimEndedAuctions, claimEndingAlerts, seesSeller } from './auction_repository.ts';
import { auctionWon } from './hooks.ts';
import { endListings } from './lifecycle.ts';
import { findListing, updateListing, type StoredListing } from './repository.ts';
import { announceChange } from './rooms.ts';

async function endUnsold(ctx: Context, auction: StoredListing): Promise<void> {
  const { id, sellerId, bidCount } = auction;
  await endListings(ctx, [id], 'ended_unsold');
  const title = (await findListing(ctx.db, sellerId, id))?.facts.title;
  const text = `“${title}” ended unsold: ${bidCount > 0 ? 'its reserve was not met' : 'nobody bid'}.`;
  const news = { kind: 'unsold', refId: id } as const;
  await notify(ctx, { ...news, userId: sellerId, text: `${text} You can list it again.` });
  for (const userId of await bidderIds(ctx.db, auction))
    await notify(ctx, { ...news, userId, actorId: sellerId, text });
}

export const closeEndedAuctions = sweepRows(
  'closeEndedAuctions',
  (ctx, setAside) => claimEndedAuctions(ctx.db, ctx.clock.now(), setAside),
  async (ctx, auction) => {
    if (auction.leaderId && meetsReserve(auction)) {
      const listing = await updateListing(ctx.db, auction.id, { status: 'ended_sold' });
      await runHook(ctx, auctionWon, { listing, winnerId: auction.leaderId });
      await announceChange(ctx, auction.id);
    } else await endUnsold(ctx, auction);
  },
);

export function sendEndingAlerts(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const owed = await claimEndingAlerts(
      ctx.db,
      ctx.clock.now(),
      ctx.clock.after(ENDING_SOON_MINUTES * MINUTE),
    );
    for (const { userId, listingId, sellerId, title, durationDays } of owed) {
      const text = `The ${durationDays}-day auction of “${title}” ends within ${ENDING_SOON_MINUTES} minutes.`;
      if (await seesSeller(ctx.db, userId, listingId))
        await notify(ctx, { userId, kind: 'ending_soon', refId: listingId, actorId: sellerId, text });
    }
    return owed.length;
  });
}
