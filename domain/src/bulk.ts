import { z } from 'zod';
import { Id } from './common.ts';
import { defineRoutes } from './route.ts';

export const MAX_BULK_IDS = 10_000;

const ids = z.array(Id).min(1, 'Select an item.').max(MAX_BULK_IDS, `Select at most ${MAX_BULK_IDS} items.`);

export const BulkAction = z.discriminatedUnion('action', [
  z.object({ action: z.literal('move'), ids, collectionId: Id }),
  z.object({ action: z.literal('trash'), ids }),
  z.object({ action: z.literal('restore'), ids }),
]);
export type BulkAction = z.output<typeof BulkAction>;

export const bulkRoutes = defineRoutes('collections', {
  apply: {
    method: 'POST',
    path: '/items/bulk',
    summary: 'Move, trash or restore many items, all or nothing',
    access: 'member',
    body: BulkAction,
    response: z.object({ count: z.int() }),
  },
});
