import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { Id, IdParams, pageOf, PageQuery, text, Timestamp } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

export const TrashKind = z.enum(['item', 'collection']);
export type TrashKind = z.infer<typeof TrashKind>;

export const TrashEntry = z.object({
  id: Id,
  kind: TrashKind,
  name: z.string(),
  category: Category,
  photoUrl: z.string().nullable(),
  /** An item's pieces, or a collection's items. */
  size: z.int(),
  /** The name of the collection that an item returns to. */
  home: z.string().nullable(),
  goneAt: Timestamp,
  /** By the server's clock, rounded up. */
  daysLeft: z.int(),
});
export type TrashEntry = z.infer<typeof TrashEntry>;

export const TrashFilters = z.object({
  q: text(200).optional(),
  /** Only what was deleted from this collection. */
  collectionId: Id.optional(),
});
export type TrashFilters = z.output<typeof TrashFilters>;

export const TrashQuery = TrashFilters.extend({ ...PageQuery.shape, kind: TrashKind.optional() });
export type TrashQuery = z.output<typeof TrashQuery>;

export const TrashCounts = z.record(TrashKind, z.int());
export type TrashCounts = z.infer<typeof TrashCounts>;

export const trashRoutes = defineRoutes('collections', {
  list: {
    method: 'GET',
    path: '/trash',
    summary: "The caller's trashed items and collections, the last deleted first",
    access: 'member',
    query: TrashQuery,
    response: pageOf(TrashEntry),
  },
  count: {
    method: 'GET',
    path: '/trash/count',
    summary: 'How many items and collections are in the trash',
    access: 'member',
    query: TrashFilters,
    response: TrashCounts,
  },
  restoreCollection: {
    method: 'POST',
    path: '/collections/:id/restore',
    summary: 'Take a collection out of the trash',
    access: 'member',
    params: IdParams,
  },
  eraseCollection: {
    method: 'DELETE',
    path: '/trash/collections/:id',
    summary: 'Delete a trashed collection and its items for good',
    access: 'member',
    params: IdParams,
  },
});
