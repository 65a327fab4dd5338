import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Collection, Mode } from '../collections/collections.ts';
import { MAX_PAGE_SIZE } from '../core/common.ts';
import { Item } from '../collections/items.ts';
import { Listing, ListingFilters } from '../market/listings.ts';
import { User } from './people.ts';
import { defineRoutes } from '../core/route.ts';

export const SearchFilters = ListingFilters.extend({ mode: Mode.optional() });
export type SearchFilters = z.output<typeof SearchFilters>;

export const SearchQuery = SearchFilters.extend({
  /** For each kind of result. */
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(20),
});
export type SearchQuery = z.output<typeof SearchQuery>;

export const FoundItem = Item.omit({ private: true }).extend({ owner: UserSummary });
export type FoundItem = z.infer<typeof FoundItem>;

export const SearchResults = z.object({
  people: z.array(User),
  collections: z.array(Collection),
  items: z.array(FoundItem),
  listings: z.array(Listing),
});
export type SearchResults = z.infer<typeof SearchResults>;

export const Shelves = z.object({ fresh: z.array(Collection), popular: z.array(Collection) });
export type Shelves = z.infer<typeof Shelves>;

export const discoverRoutes = defineRoutes('discover', {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Search people, collections, items and listings',
    access: 'anyone',
    query: SearchQuery,
    response: SearchResults,
  },
  shelves: {
    method: 'GET',
    path: '/shelves',
    summary: "Fresh and popular collections in the caller's interests",
    access: 'member',
    response: Shelves,
  },
});
