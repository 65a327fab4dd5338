import { itemsJoined, itemsParted } from '#features/collections/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { tagTwins, untagTwins } from './joined_tags_repository.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const postsArea: Area = {
  policies,
  routes,
  listeners: [
    on(itemsJoined, ({ db }, { ownerId, ids }) => tagTwins(db, ownerId, ids)),
    on(itemsParted, ({ db }, { ids }) => untagTwins(db, ids)),
  ],
};
