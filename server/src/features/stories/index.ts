import { reportable } from '#features/accounts/public.ts';
import type { Area } from '#platform/area.ts';
import { routes } from './routes.ts';
import { getStory, removeExpiredStories, removeStory } from './service.ts';
import { policies } from './policies.ts';

export const storiesArea: Area = {
  policies,
  routes,
  sweeps: [removeExpiredStories],
  listeners: [
    reportable('story', {
      async read(ctx, { viewerId }, id) {
        const { authorId, mediaUrl } = await getStory(ctx, viewerId, id);
        return { authorId, urls: [mediaUrl] };
      },
      remove: removeStory,
    }),
  ],
};
