import { followListings } from '@vitrine/domain/market/listings';
import { hideUser } from '#features/accounts/public.ts';
import { followJoins } from '#features/collections/public.ts';
import { userBlocked } from '#features/people/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { onEvent } from '#platform/realtime/realtime.ts';
import { voidBidsOf } from './bidding.ts';
import { closeEndedAuctions, sendEndingAlerts } from './closing.ts';
import { withdrawListingsOf } from './lifecycle.ts';
import { followOnly, relayChanges, stopFollowingSeller } from './rooms.ts';
import { followItemPrices } from './repricing.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const listingsArea: Area = {
  policies,
  routes,
  events: [
    onEvent(followListings, ({ ctx, viewer, socket, payload }) =>
      followOnly(ctx, viewer.id, socket, payload.ids),
    ),
  ],
  start: relayChanges,
  sweeps: [closeEndedAuctions, sendEndingAlerts],
  listeners: [
    followItemPrices,
    ...followJoins('listings', 'id'),
    on(hideUser, async (ctx, { userId }) => {
      await withdrawListingsOf(ctx, userId);
      await voidBidsOf(ctx, userId);
    }),
    on(userBlocked, async (ctx, { blockerId, blockedId }) => {
      await stopFollowingSeller(ctx, blockerId, blockedId);
      await stopFollowingSeller(ctx, blockedId, blockerId);
    }),
  ],
};
