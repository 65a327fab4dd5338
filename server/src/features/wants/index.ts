import { setsNamed } from '#features/checklists/public.ts';
import { itemsRecounted } from '#features/collections/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { policies } from './policies.ts';
import { followRecounts, respellWants } from './repository.ts';
import { routes } from './routes.ts';
import { forgetClosedWants, tellOfClosedWants, tellWanters } from './sweeps.ts';

export const wantsArea: Area = {
  policies,
  routes,
  listeners: [
    on(setsNamed, (ctx, { userId, ids }) => respellWants(ctx.db, userId, ids)),
    on(itemsRecounted, (ctx, recounts) => followRecounts(ctx.db, recounts)),
  ],
  sweeps: [tellWanters, tellOfClosedWants, forgetClosedWants],
};
