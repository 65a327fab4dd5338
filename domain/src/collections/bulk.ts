import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { Visibility } from './collections.ts';
import { Id, IdParams, pageOf, PageQuery, Timestamp } from '../core/common.ts';
import { pick } from '../core/records.ts';
import { BULK_FACTS } from './item_facts.ts';
import { ItemFilters } from './item_search.ts';
import { ItemChanges, NewItem, Tags } from './items.ts';
import type { ServerEvent } from '../core/event.ts';
import { defineRoutes } from '../core/route.ts';

export const MAX_BULK_IDS = 10_000;
export const UNDO_HOURS = 24;
/** In characters. Each is written to every selected item. */
const MAX_CHANGES_LENGTH = 16_000;

const Ids = z.array(Id).max(MAX_BULK_IDS, `Name at most ${MAX_BULK_IDS} items. For more, send “matching”.`);

/** Strict, because a misspelt filter that was ignored would select everything. */
export const Matching = z.strictObject({
  ...ItemFilters.shape,
  /** Without it, all of the caller's collections. */
  collectionId: Id.optional(),
  except: Ids.optional(),
});
export type Matching = z.output<typeof Matching>;

const selection = { ids: Ids.min(1, 'Select an item.').optional(), matching: Matching.optional() };
const isOneSelection = ({ ids, matching }: { ids?: unknown; matching?: unknown }): boolean =>
  !ids !== !matching;
const ONE_SELECTION = { path: ['ids'], message: 'Send either “ids” or “matching”.' };

export const ItemSelection = z.object(selection).refine(isOneSelection, ONE_SELECTION);
export type ItemSelection = z.output<typeof ItemSelection>;

/** As in an edit of one item, except that the collector's own fields also merge one by one. */
export const BulkChanges = z
  .strictObject(pick(ItemChanges.shape, BULK_FACTS))
  .refine((changes) => Object.keys(changes).length > 0, 'Choose a field to change.')
  .refine(
    (changes) => JSON.stringify(changes).length <= MAX_CHANGES_LENGTH,
    'Change fewer long fields at a time.',
  );
export type BulkChanges = z.output<typeof BulkChanges>;

const common = {
  ...selection,
  /** Passes over the items that a listing holds, where they would refuse the whole action. */
  skipListed: z.boolean().optional(),
};

const Move = z
  .object({
    action: z.literal('move'),
    ...common,
    collectionId: Id,
    /** How many of one item's pieces go. The rest stay. */
    pieces: NewItem.shape.quantity,
    /** One piece of each item stays. */
    sparesOnly: z.boolean().optional(),
  })
  .refine(({ pieces, ids, sparesOnly }) => !pieces || (ids?.length === 1 && !sparesOnly), {
    path: ['pieces'],
    message: 'A number of pieces goes with one id, and without “sparesOnly”.',
  });
export type Move = z.output<typeof Move>;

const Retag = z
  .object({ action: z.literal('tag'), ...common, add: Tags.optional(), remove: Tags.optional() })
  .refine(({ add = [], remove = [] }) => add.length + remove.length > 0, {
    path: ['add'],
    message: 'Name a tag to add or to remove.',
  });

export const BulkAction = z
  .discriminatedUnion('action', [
    Move,
    Retag,
    z.object({ action: z.literal('edit'), ...common, changes: BulkChanges }),
    z.object({ action: z.literal('trash'), ...common }),
    // These two choose among the items in the trash.
    z.object({ action: z.literal('restore'), ...common }),
    z.object({ action: z.literal('erase'), ...common }),
  ])
  .refine(isOneSelection, ONE_SELECTION);
export type BulkAction = z.output<typeof BulkAction>;

export const BulkResult = z.object({
  /** How many items changed. */
  count: z.int(),
  description: z.string(),
  /** Null when nothing changed, and after `erase`. */
  undoId: Id.nullable(),
});
export type BulkResult = z.infer<typeof BulkResult>;

export const UndoResult = z.object({
  count: z.int(),
  /** Items left as they are, because they were changed again or are gone. */
  kept: z.int(),
});
export type UndoResult = z.infer<typeof UndoResult>;

export const PastAction = z.object({
  id: Id,
  description: z.string(),
  undone: z.boolean(),
  createdAt: Timestamp,
});
export type PastAction = z.infer<typeof PastAction>;

export const SelectionSource = z.object({
  id: Id,
  visibility: Visibility,
  items: z.int(),
  pieces: z.int(),
  /** Items of two or more pieces. */
  withSpares: z.int(),
  spares: z.int(),
  /** Items whose asking price shows nowhere now, and would in a For Sale collection. */
  hiddenPrices: z.int(),
});
export type SelectionSource = z.infer<typeof SelectionSource>;

export const SelectionSummary = z.object({
  items: z.int(),
  /** The collections that the items are in. */
  sources: z.array(SelectionSource),
  categories: z.array(Category),
  /** The commonest first. */
  tags: z.array(z.object({ tag: z.string(), count: z.int() })),
});
export type SelectionSummary = z.infer<typeof SelectionSummary>;

export const CombinePreview = z.object({
  /** So many items would become so many. */
  items: z.int(),
  into: z.int(),
  /** The first of those, each under the id that it keeps. */
  groups: z.array(
    z.object({ id: Id, title: z.string(), facts: z.string(), items: z.int(), pieces: z.int() }),
  ),
});
export type CombinePreview = z.infer<typeof CombinePreview>;

const BulkProgress = z.object({ done: z.int(), total: z.int() });
/** To their owner, while thousands of items change. */
export const bulkProgressed: ServerEvent<typeof BulkProgress> = {
  name: 'bulk:progress',
  payload: BulkProgress,
};

const write = { method: 'POST', access: 'member', lengthy: true } as const;

export const bulkRoutes = defineRoutes('collections', {
  apply: {
    ...write,
    path: '/items/bulk',
    summary: 'Move, tag, edit, trash, restore or erase many items, all or nothing',
    body: BulkAction,
    response: BulkResult,
  },
  summarise: {
    method: 'POST',
    path: '/items/bulk/summary',
    summary: 'What a selection holds. Changes nothing',
    access: 'member',
    body: ItemSelection,
    response: SelectionSummary,
  },
  merge: {
    ...write,
    path: '/collections/:id/merge',
    summary: "Move all of a collection's items into another, and put it in the trash",
    params: IdParams,
    body: z.object({ intoId: Id }),
    response: BulkResult,
  },
  combinePreview: {
    method: 'GET',
    path: '/collections/:id/combine',
    summary: 'The identical items in a collection, as they would be combined',
    access: 'member',
    params: IdParams,
    response: CombinePreview,
  },
  combine: {
    ...write,
    path: '/collections/:id/combine',
    summary: 'Combine the items that agree in every fact, adding up their pieces',
    params: IdParams,
    response: BulkResult,
  },
  history: {
    method: 'GET',
    path: '/me/bulk-actions',
    summary: 'Your recent bulk actions and merges, newest first',
    access: 'member',
    query: PageQuery,
    response: pageOf(PastAction),
  },
  undo: {
    ...write,
    path: '/me/bulk-actions/:id/undo',
    summary: 'Undo a bulk action or a merge, keeping what was changed since',
    params: IdParams,
    response: UndoResult,
  },
});
