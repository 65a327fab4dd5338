import { z } from 'zod';
import { Id, IdParams, pageOf, PageQuery, Timestamp } from './common.ts';
import { defineRoutes } from './route.ts';

export const TrashEntry = z.object({
  id: Id,
  kind: z.enum(['item', 'collection']),
  name: z.string(),
  goneAt: Timestamp,
});
export type TrashEntry = z.infer<typeof TrashEntry>;

export const trashRoutes = defineRoutes('collections', {
  list: {
    method: 'GET',
    path: '/trash',
    summary: "The caller's trashed items and collections",
    access: 'member',
    query: PageQuery,
    response: pageOf(TrashEntry),
  },
  restoreCollection: {
    method: 'POST',
    path: '/collections/:id/restore',
    summary: 'Take a collection out of the trash',
    access: 'member',
    params: IdParams,
  },
});
