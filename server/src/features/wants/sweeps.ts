import { countOf } from '@vitrine/domain/core/wording';
import { WANT_LIMITS, wantsClosed } from '@vitrine/domain/market/wants';
import { getAccount } from '#features/accounts/public.ts';
import { notify } from '#features/notifications/public.ts';
import { DAY, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { claimArrivals, recordNews } from './alert_repository.ts';
import { claimUntold, deleteClosedBefore } from './repository.ts';

/** Pieces that a seller puts up with shorter pauses than this are one piece of news. */
const ONE_SITTING = 15 * MINUTE;

export function tellWanters(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const arrivals = await claimArrivals(ctx.db);
    if (!arrivals) return 0;
    const { sellerId, itemIds } = arrivals;
    const news = await recordNews(ctx.db, sellerId, itemIds, ctx.clock.now(), ctx.clock.after(-ONE_SITTING));
    const fresh = news.filter(({ toldLately }) => !toldLately);
    if (fresh.length === 0) return 1;
    const { handle } = await getAccount(ctx, sellerId);
    for (const { userId, count, title, itemIds } of fresh) {
      const what = count === 1 ? `${title}, which you want` : `${countOf(count, 'piece')} that you want`;
      await notify(ctx, {
        userId,
        kind: 'wanted',
        refId: sellerId,
        actorId: sellerId,
        itemIds,
        text: `@${handle} is selling ${what}.`,
      });
    }
    return 1;
  });
}

/** However the piece was added, the app hears of it here and offers Undo. */
export async function tellOfClosedWants(ctx: Context): Promise<number> {
  const closed = await claimUntold(ctx.db, ctx.clock.now());
  for (const [userId, wants] of Map.groupBy(closed, (want) => want.userId))
    await emit(ctx, userRoom(userId), wantsClosed, {
      ids: wants.map(({ id }) => id),
      title: wants[0]?.title ?? '',
    });
  return closed.length;
}

export function forgetClosedWants(ctx: Context): Promise<number> {
  return deleteClosedBefore(ctx.db, ctx.clock.after(-WANT_LIMITS.undoDays * DAY));
}
