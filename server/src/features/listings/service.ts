import { Id, type Page } from '@vitrine/domain/core/common';
import type { Listing, ListingFilters, ListingQuery, ListingSort } from '@vitrine/domain/market/listings';
import { z } from 'zod';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { browseListings, NEVER, type BrowseKey } from './browse_repository.ts';
import { findListing, setMark, type ListingRow } from './repository.ts';
import { listingView } from './views.ts';

const Moment = z.iso.datetime().refine((moment) => moment >= '1970');
const SORT_KEYS: Record<
  ListingSort,
  { value: z.ZodType<string | number>; of(row: ListingRow): string | number }
> = {
  ending_soon: { value: Moment, of: (row) => row.endsAt?.toISOString() ?? NEVER },
  newest: { value: Moment, of: (row) => row.createdAt.toISOString() },
  price: { value: z.int32(), of: (row) => row.presentCents },
};

export async function getListing(ctx: Context, viewerId: string | null, id: string): Promise<Listing> {
  return listingView(ctx, viewerId, found(await findListing(ctx.db, viewerId, id), 'listing'));
}

export function listListings(
  ctx: Context,
  viewerId: string | null,
  query: ListingQuery,
  typos?: boolean,
): Promise<Page<Listing>> {
  const { value, of } = SORT_KEYS[query.sort];
  return pageByKey<BrowseKey, ListingRow, Listing>(query, {
    key: z.tuple([value, Id]),
    fetch: (slice) => browseListings(ctx.db, viewerId, query, slice, typos),
    keyOf: (row) => [of(row), row.id],
    view: (row) => listingView(ctx, viewerId, row),
  });
}

/** Active listings, newest first. */
export async function searchListings(
  ctx: Context,
  viewerId: string | null,
  search: ListingFilters & { limit: number; typos: boolean },
): Promise<Listing[]> {
  const { q, category, type, minCents, maxCents, limit, typos } = search;
  const query = { q, category, type, minCents, maxCents, limit, sort: 'newest' as const };
  return (await listListings(ctx, viewerId, query, typos)).items;
}

export async function markListing(
  ctx: Context,
  userId: string,
  listingId: string,
  kind: 'saved' | 'watching',
  marked: boolean,
): Promise<void> {
  if (marked) found(await findListing(ctx.db, userId, listingId), 'listing');
  await setMark(ctx.db, { userId, listingId, kind }, marked);
}
