import { userBlocked } from '#features/people/public.ts';
import { followJoins } from '#features/collections/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { deleteFollowsOfOwner } from './follow_repository.ts';
import { pageRoutes } from './pages/routes.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const sharingArea: Area = {
  policies,
  routes: [...routes, ...pageRoutes],
  listeners: [
    ...followJoins('itemLikes', 'userId'),
    ...followJoins('itemRarityVotes', 'userId'),
    on(userBlocked, async (ctx, { blockerId, blockedId }) => {
      await deleteFollowsOfOwner(ctx.db, blockerId, blockedId);
      await deleteFollowsOfOwner(ctx.db, blockedId, blockerId);
    }),
  ],
};
