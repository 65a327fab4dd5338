import { z } from 'zod';
import { ViewQuery } from '../collections/collections.ts';
import { ITEM_LIMITS } from '../collections/item_values.ts';
import { Item } from '../collections/items.ts';
import { Category } from '../core/categories.ts';
import { Id, IdParams, pageOf, PageQuery, text } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import {
  Checklist,
  CHECKLIST_LIMITS,
  ChecklistChanges,
  ChecklistUpdate,
  Entry,
  EntrySuggestion,
  LooseSet,
  NewChecklist,
  SetSummary,
  Spellings,
  StatedEntry,
} from './checklists.ts';

const Flag = z.union([z.boolean(), z.stringbool()]).optional();
const Typed = text(ITEM_LIMITS.detail).optional();

/** With `variants=false` each number comes once, and a piece of any variant fills it. */
export const VariantsQuery = z.object({ variants: Flag });
const ShowQuery = VariantsQuery.extend({ show: z.enum(['all', 'missing', 'owned', 'spares']).optional() });
export type ShowQuery = z.output<typeof ShowQuery>;

const WhoseQuery = z.object({ userId: Id.optional() });
export const EntryQuery = z.object({ ...PageQuery.shape, ...ShowQuery.shape, ...WhoseQuery.shape });
export type EntryQuery = z.output<typeof EntryQuery>;

export const ChecklistQuery = PageQuery.extend({ q: Typed, category: Category.optional(), shared: Flag });
export type ChecklistQuery = z.output<typeof ChecklistQuery>;

export const EntryLookup = z.object({ category: Category.optional(), set: Typed, number: Typed, q: Typed });
export type EntryLookup = z.output<typeof EntryLookup>;

const Checklists = z.object({ checklists: z.array(Checklist) });
const one = { access: 'member', params: IdParams } as const;

export const checklistRoutes = defineRoutes('checklists', {
  create: {
    method: 'POST',
    path: '/checklists',
    summary: 'Make a checklist from entries or a range, and track it',
    access: 'member',
    body: NewChecklist,
    response: Checklist,
    status: 201,
  },
  fromCollection: {
    ...one,
    method: 'GET',
    path: '/collections/:id/entries',
    summary: 'The pieces of your collection as entries, set by set, to make a checklist from',
    response: z.object({
      sets: z.array(z.object({ name: z.string(), category: Category, entries: z.array(StatedEntry) })),
    }),
    lengthy: true,
  },
  list: {
    method: 'GET',
    path: '/checklists',
    summary: 'Your own checklists and the shared ones, most tracked first',
    access: 'member',
    query: ChecklistQuery,
    response: pageOf(Checklist),
  },
  get: {
    ...one,
    method: 'GET',
    path: '/checklists/:id',
    summary: "A checklist, with your progress or as much of another's as you may see",
    access: 'anyone',
    query: WhoseQuery,
    response: Checklist,
  },
  edit: {
    ...one,
    method: 'PATCH',
    path: '/checklists/:id',
    summary: 'Change or share your checklist',
    body: ChecklistChanges,
    response: Checklist,
  },
  remove: {
    ...one,
    method: 'DELETE',
    path: '/checklists/:id',
    summary: 'Delete your checklist. Those who track it keep it',
  },
  copy: {
    ...one,
    method: 'POST',
    path: '/checklists/:id/copy',
    summary: 'Make your own copy, and track that in its place',
    response: Checklist,
    status: 201,
  },
  entries: {
    ...one,
    method: 'GET',
    path: '/checklists/:id/entries',
    summary: 'Its entries in order, with the pieces that fill them',
    access: 'anyone',
    query: EntryQuery,
    response: pageOf(Entry),
  },
  text: {
    ...one,
    method: 'GET',
    path: '/checklists/:id/text',
    summary: 'All of its entries at once, as words only: to edit, print or keep offline',
    query: ShowQuery,
    response: z.object({ entries: z.array(StatedEntry) }),
  },
  summary: {
    ...one,
    method: 'GET',
    path: '/checklists/:id/summary',
    summary: 'How many entries are missing, owned, spare, for sale and wanted',
    query: VariantsQuery,
    response: SetSummary,
  },
  tick: {
    ...one,
    method: 'POST',
    path: '/checklists/:id/tick',
    summary: 'Add an item that is named after an entry, with no photo or condition',
    body: z.object({ entryId: Id, collectionId: Id }),
    response: Item,
    status: 201,
  },
  suggest: {
    method: 'GET',
    path: '/me/checklist-entries',
    summary: "Entries of your own, tracked and the operator's checklists, by set and number or by name",
    access: 'member',
    query: EntryLookup,
    response: z.object({ suggestions: z.array(EntrySuggestion) }),
  },
});

export const trackingRoutes = defineRoutes('checklists', {
  track: { ...one, method: 'PUT', path: '/checklists/:id/track', summary: 'Track a set' },
  untrack: { ...one, method: 'DELETE', path: '/checklists/:id/track', summary: 'Stop tracking a set' },
  trackMany: {
    method: 'POST',
    path: '/me/sets',
    summary: 'Track several sets',
    access: 'member',
    body: z.object({ ids: z.array(Id).min(1).max(CHECKLIST_LIMITS.tracked) }),
  },
  spell: {
    ...one,
    method: 'PUT',
    path: '/checklists/:id/spellings',
    summary: 'Say what your items call this set, and track it',
    body: z.object({ spellings: Spellings }),
    response: Checklist,
  },
  update: {
    ...one,
    method: 'GET',
    path: '/checklists/:id/update',
    summary: "Its maker's changes that wait for your yes",
    response: ChecklistUpdate,
  },
  acceptUpdate: {
    ...one,
    method: 'POST',
    path: '/checklists/:id/update',
    summary: 'Accept those changes',
    body: z.object({ revision: z.int32() }),
    response: Checklist,
  },
  tracked: {
    method: 'GET',
    path: '/me/sets',
    summary: 'All the sets that you track, nearest to done first',
    access: 'member',
    response: Checklists,
    lengthy: true,
  },
  untracked: {
    method: 'GET',
    path: '/me/sets/untracked',
    summary: 'The other sets that your items name: those with a checklist, and those without',
    access: 'member',
    response: z.object({ known: z.array(Checklist), loose: z.array(LooseSet) }),
    lengthy: true,
  },
  shown: {
    ...one,
    method: 'GET',
    path: '/users/:id/sets',
    summary: "A collector's progress in shared sets, counting only what you may see",
    access: 'anyone',
    query: ViewQuery.pick({ as: true }),
    response: Checklists,
  },
});

const sheet = { method: 'GET', access: 'member', produces: 'text/csv; charset=utf-8' } as const;

export const listExportRoutes = defineRoutes('imports', {
  checklist: {
    ...sheet,
    path: '/checklists/:id/export',
    summary: 'A checklist, or what you lack of it, as CSV',
    params: IdParams,
    query: ShowQuery,
  },
  wants: { ...sheet, path: '/wants/export', summary: 'Your wants as CSV', access: 'account' },
});
