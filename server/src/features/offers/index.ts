import { hideUser } from '#features/accounts/public.ts';
import { userBlocked } from '#features/people/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { endOffersOf, reviewDueOffers } from './ending.ts';
import { policies } from './policies.ts';
import { routes } from './routes.ts';

export const offersArea: Area = {
  policies,
  routes,
  sweeps: [reviewDueOffers],
  listeners: [
    on(userBlocked, (ctx, { blockerId, blockedId }) => endOffersOf(ctx, blockerId, blockedId)),
    on(hideUser, (ctx, { userId }) => endOffersOf(ctx, userId)),
  ],
};
