import { z } from 'zod';
import { Id, IdParams } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { BulkResult, MAX_BULK_IDS } from './bulk.ts';
import { ViewQuery } from './collections.ts';
import { Item, Pocket } from './items.ts';
import { MAX_POCKET } from './pocket_rules.ts';
import { ItemSort, SortOrder } from './sorts.ts';

const Placement = z.object({ itemId: Id, pocket: Pocket });

export const Rearrangement = z.discriminatedUnion('action', [
  Placement.extend({ action: z.literal('insert') }),
  // Everything from this pocket on moves forward by one.
  z.object({ action: z.literal('open_gap'), pocket: Pocket }),
  // Everything after this empty pocket moves back by one.
  z.object({ action: z.literal('close_gap'), pocket: Pocket }),
  // Leaves no gaps.
  z.object({ action: z.literal('sort'), sort: ItemSort, order: SortOrder.optional() }),
]);
export type Rearrangement = z.output<typeof Rearrangement>;

export const BinderPages = z.object({
  items: z.array(Item),
  /** The nearest item before them and the nearest after, where there are such. */
  neighbours: z.array(Item),
});
export type BinderPages = z.infer<typeof BinderPages>;

const write = { access: 'member', params: IdParams, response: BulkResult, lengthy: true } as const;

export const pocketRoutes = defineRoutes('collections', {
  page: {
    method: 'GET',
    path: '/collections/:id/pockets',
    summary: "The items on one page of a collection's binder",
    access: 'anyone',
    params: IdParams,
    query: ViewQuery.extend({ page: z.coerce.number<number>().int().min(1).max(MAX_POCKET).optional() }),
    response: BinderPages,
  },
  move: {
    ...write,
    method: 'PUT',
    path: '/collections/:id/pockets',
    summary: 'Move items to pockets, in turn. A taken pocket swaps',
    body: z.object({ moves: z.array(Placement).min(1).max(MAX_BULK_IDS) }),
  },
  rearrange: {
    ...write,
    method: 'POST',
    path: '/collections/:id/pockets',
    summary: 'Insert and shift, open or close a gap, or arrange all by a sort',
    body: Rearrangement,
  },
});
