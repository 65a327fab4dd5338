import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { ViewQuery } from './collections.ts';
import { Id, IdParams, MAX_PAGE_SIZE, pageOf, PageQuery, text } from '../core/common.ts';
import { Condition } from './conditions.ts';
import { Item, ITEM_LIMITS } from './items.ts';
import { defineRoutes } from '../core/route.ts';
import { ItemSort, SortOrder } from './sorts.ts';

export { ItemSort, SortOrder, SORTS } from './sorts.ts';

const MAX_CHOICES = 50;

/** A query string gives one value bare, and several as a list. */
function oneOrMore<Value extends z.ZodType>(
  value: Value,
  most = MAX_CHOICES,
): z.ZodOptional<z.ZodUnion<readonly [Value, z.ZodArray<Value>]>> {
  return z.union([value, z.array(value).max(most)]).optional();
}

const Flag = z.union([z.boolean(), z.stringbool()]).optional();
const Year = z.union([z.number(), z.string().transform(Number)]).pipe(z.int().min(0).max(9999));

/** Reads a query string or JSON. An item passes every filter, and any one of a filter's values. */
export const ItemFilters = z.object({
  q: text(200).optional(),
  category: oneOrMore(Category),
  condition: oneOrMore(Condition),
  year: oneOrMore(Year),
  tag: oneOrMore(text(100)),
  /** The set, series or line. */
  set: oneOrMore(text(ITEM_LIMITS.detail)),
  variant: oneOrMore(text(ITEM_LIMITS.detail)),
  /** With its grader, as in "PSA 9". */
  grade: oneOrMore(text(ITEM_LIMITS.detail)),
  language: oneOrMore(text(ITEM_LIMITS.detail)),
  graded: Flag,
  /** Two or more pieces. */
  duplicates: Flag,
  listed: Flag,
  needsPhoto: Flag,
  /** Sold-out items in place of those in stock. For the owner only. */
  sold: Flag,
  /** For a visitor: only the pieces that they want, or that they do not own. */
  wanted: Flag,
  lacking: Flag,
});
export type ItemFilters = z.output<typeof ItemFilters>;

export const CHOICE_FILTERS = [
  'category',
  'condition',
  'set',
  'variant',
  'grade',
  'language',
  'year',
  'tag',
] as const;
export type ChoiceFilter = (typeof CHOICE_FILTERS)[number];
export const FLAG_FILTERS = ['graded', 'duplicates', 'listed', 'needsPhoto', 'sold'] as const;
export type FlagFilter = (typeof FLAG_FILTERS)[number];
export const VISITOR_FILTERS = ['wanted', 'lacking'] as const;
export const SWITCH_FILTERS = [...VISITOR_FILTERS, ...FLAG_FILTERS];
export type SwitchFilter = (typeof SWITCH_FILTERS)[number];

export function chosenValues(filters: ItemFilters, filter: ChoiceFilter): string[] {
  return [filters[filter] ?? []].flat().filter(Boolean).map(String);
}

export const ItemQuery = ItemFilters.extend({
  ...PageQuery.shape,
  sort: ItemSort.optional(),
  order: SortOrder.optional(),
});
export type ItemQuery = z.output<typeof ItemQuery>;

export const OwnItemQuery = ItemQuery.extend({ id: oneOrMore(Id, MAX_PAGE_SIZE) });
export type OwnItemQuery = z.output<typeof OwnItemQuery>;

export const ORDER_PART_SIZE = 10_000;

export const OrderQuery = ItemQuery.omit({ limit: true }).extend({ collectionId: Id.optional() });
export type OrderQuery = z.output<typeof OrderQuery>;

export const MAX_FACET_VALUES = 500;

export const ItemCount = z.object({
  items: z.int(),
  pieces: z.int(),
  /** For the owner only: one line for each currency, the largest first. */
  totals: z
    .array(z.object({ currency: z.string(), paidCents: z.number(), valueCents: z.number() }))
    .optional(),
});
export type ItemCount = z.infer<typeof ItemCount>;

/** Each count is under the search and the other filters: it is what choosing that value alone would show. */
export const Facets = z.object({
  choices: z.record(z.enum(CHOICE_FILTERS), z.array(z.object({ value: z.string(), count: z.int() }))),
  flags: z.partialRecord(z.enum(FLAG_FILTERS), z.int()),
});
export type Facets = z.infer<typeof Facets>;

export const INDEX_PART_SIZE = 2000;

/** Id, title, quantity, set, number, variant, barcode and place. A list, because names would double its size. */
export const IndexRow = z.tuple([
  z.string(),
  z.string(),
  z.int(),
  z.string(),
  z.string(),
  z.string(),
  z.string(),
  z.string(),
]);
export type IndexRow = z.infer<typeof IndexRow>;

export const IndexShelf = z.object({ collectionId: z.string(), name: z.string(), rows: z.array(IndexRow) });
export type IndexShelf = z.infer<typeof IndexShelf>;

export const IndexPart = z.object({
  version: z.string(),
  /** Null when the caller already has this version. */
  shelves: z.array(IndexShelf).nullable(),
  nextCursor: z.string().nullable(),
});
export type IndexPart = z.infer<typeof IndexPart>;

export const COPY_PART_SIZE = 500;

/** With the `until` and the version of a part that it has, a device downloads only the parts that changed. */
export const CopyQuery = z.object({ cursor: Id, until: Id, have: z.string().max(64) }).partial();
export type CopyQuery = z.output<typeof CopyQuery>;

export const CopyPart = IndexPart.omit({ shelves: true }).extend({ items: z.array(Item).nullable() });
export type CopyPart = z.infer<typeof CopyPart>;

const inCollection = { method: 'GET', access: 'anyone', params: IdParams } as const;
const own = { method: 'GET', access: 'member' } as const;

export const itemSearchRoutes = defineRoutes('collections', {
  inCollection: {
    ...inCollection,
    path: '/collections/:id/items',
    summary: "Search, filter and sort a collection's items",
    query: ItemQuery.extend(ViewQuery.shape),
    response: pageOf(Item),
  },
  countInCollection: {
    ...inCollection,
    path: '/collections/:id/count',
    summary: "How many of a collection's items match",
    query: ItemFilters.extend(ViewQuery.shape),
    response: ItemCount,
  },
  facetsInCollection: {
    ...inCollection,
    path: '/collections/:id/facets',
    summary: "The values of a collection's filters, with counts",
    query: ItemFilters.extend(ViewQuery.shape),
    response: Facets,
  },
  own: {
    ...own,
    path: '/me/items',
    summary: 'Search, filter and sort all of your items',
    query: OwnItemQuery,
    response: pageOf(Item),
  },
  order: {
    ...own,
    path: '/me/items/order',
    summary: 'The ids of a list of your items, in its order, so that any part of it can be read by id',
    query: OrderQuery,
    response: pageOf(z.string()),
  },
  countOwn: {
    ...own,
    path: '/me/items/count',
    summary: 'How many of your items match',
    query: ItemFilters,
    response: ItemCount,
  },
  facetsOwn: {
    ...own,
    path: '/me/items/facets',
    summary: 'The values of the filters over all of your items, with counts',
    query: ItemFilters,
    response: Facets,
  },
  ids: {
    ...own,
    path: '/me/items/ids',
    summary: 'The ids of all of your items that match, for a bulk action',
    query: ItemFilters.extend({ collectionId: Id.optional() }),
    response: z.object({ ids: z.array(Id) }),
  },
  copy: {
    ...own,
    path: '/me/items/copy',
    summary: 'A part of the copy of your items that a device keeps for use offline',
    query: CopyQuery,
    response: CopyPart,
  },
  index: {
    ...own,
    path: '/me/items/index',
    summary: 'A part of a compact index of your items in stock',
    query: CopyQuery.omit({ until: true }),
    response: IndexPart,
  },
});
