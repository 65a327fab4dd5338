import { purgeUser } from '#features/accounts/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { work } from '#platform/work/jobs.ts';
import { finishDuePhotos } from './photo_service.ts';
import { discardUnattached } from './repository.ts';
import { routes } from './routes.ts';
import { discardDueMedia } from './service.ts';
import { compressVideo, dropDueOriginals, videoCompression } from './video_service.ts';
import { policies } from './policies.ts';

export const mediaArea: Area = {
  policies,
  routes,
  sweeps: [finishDuePhotos, discardDueMedia, dropDueOriginals],
  jobs: [work(videoCompression, compressVideo)],
  listeners: [on(purgeUser, (ctx, { userId }) => discardUnattached(ctx.db, userId))],
};
