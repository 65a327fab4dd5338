import type { SearchQuery, SearchResults, Shelves } from '@vitrine/domain/social/discover';
import { mayHaveTypo } from '@vitrine/domain/collections/text_search';
import { userSummaryView } from '#features/accounts/public.ts';
import { collectionView, itemView } from '#features/collections/public.ts';
import { searchListings } from '#features/listings/public.ts';
import { personView } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { findCollections, findItems, findPeople, type Search } from './search_repository.ts';
import { listFresh, listPopular } from './shelf_repository.ts';

type CommunityResults = Omit<SearchResults, 'listings'>;

const NOTHING: CommunityResults = { people: [], collections: [], items: [] };

async function searchCommunity(ctx: Context, search: Search): Promise<CommunityResults> {
  const [people, collections, items] = await Promise.all([
    search.mode ? [] : findPeople(ctx.db, search),
    findCollections(ctx.db, search),
    findItems(ctx.db, search),
  ]);
  return {
    people: people.map((row) => personView(ctx, row)),
    collections: collections.map((row) => collectionView(ctx, row)),
    items: items.map((row) => ({ ...itemView(ctx, null, row), owner: userSummaryView(ctx, row.owner) })),
  };
}

/** A filter leaves out every kind of result that it cannot apply to. */
export async function search(
  ctx: Context,
  viewerId: string | null,
  query: SearchQuery,
): Promise<SearchResults> {
  const { q = '', category, mode, limit, type, minCents, maxCents } = query;
  const listingsOnly = [type, minCents, maxCents].some((filter) => filter !== undefined);
  async function find(typos: boolean): Promise<SearchResults> {
    const [community, listings] = await Promise.all([
      listingsOnly ? NOTHING : searchCommunity(ctx, { viewerId, q, category, mode, limit, typos }),
      mode === 'display_only' ? [] : searchListings(ctx, viewerId, { ...query, typos }),
    ]);
    return { ...community, listings };
  }
  // One decision for all kinds, or near misses of one kind would stand above real matches of another.
  const exact = await find(false);
  const foundNothing = Object.values(exact).every((results) => results.length === 0);
  return foundNothing && mayHaveTypo(q) ? find(true) : exact;
}

export async function getShelves(ctx: Context, viewerId: string): Promise<Shelves> {
  const [fresh, popular] = await Promise.all([listFresh(ctx.db, viewerId), listPopular(ctx.db, viewerId)]);
  return {
    fresh: fresh.map((row) => collectionView(ctx, row)),
    popular: popular.map((row) => collectionView(ctx, row)),
  };
}
