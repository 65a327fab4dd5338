import { hideUser, purgeUser, reportable } from '#features/accounts/public.ts';
import { userBlocked } from '#features/people/public.ts';
import type { Area } from '#platform/area.ts';
import type { Context } from '#platform/context.ts';
import { on } from '#platform/hooks.ts';
import { announceCounts, dropAbsentViewers, leave, turnAway } from './audience_service.ts';
import { events, routes } from './routes.ts';
import { endAbandonedLives, endLiveOf, getLive, removeLive } from './service.ts';
import { cutOffStrangers } from './stream_service.ts';
import { policies } from './policies.ts';

async function takeOffAir(ctx: Context, { userId }: { userId: string }): Promise<void> {
  await endLiveOf(ctx, userId);
  await leave(ctx, { userId });
}

export const liveArea: Area = {
  policies,
  routes,
  events,
  sweeps: [endAbandonedLives, dropAbsentViewers, announceCounts, cutOffStrangers],
  listeners: [
    reportable('live', {
      async read(ctx, { viewerId }, id) {
        const { hostId, title } = await getLive(ctx, viewerId, id);
        return { authorId: hostId, title };
      },
      remove: removeLive,
    }),
    on(hideUser, takeOffAir),
    on(purgeUser, takeOffAir),
    on(userBlocked, async (ctx, { blockerId, blockedId }) => {
      await turnAway(ctx, blockerId, blockedId);
      await turnAway(ctx, blockedId, blockerId);
    }),
  ],
};
