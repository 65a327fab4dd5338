import { purgeUser } from '#features/accounts/hooks.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { finishDuePhotos } from './photo_service.ts';
import { discardUnattached } from './repository.ts';
import { routes } from './routes.ts';
import { discardDueMedia } from './service.ts';

export const mediaArea: Area = {
  routes,
  sweeps: [finishDuePhotos, discardDueMedia],
  listeners: [on(purgeUser, (ctx, { userId }) => discardUnattached(ctx.db, userId))],
};
