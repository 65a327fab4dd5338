import type { UseQueryResult } from '@tanstack/react-query';
import { listingRoutes, type Listing, type ListingQuery } from '@vitrine/domain/listings';
import type { Route } from '@vitrine/domain/route';
import { useApiPages, useApiQuery, type PagedQuery } from '@/hooks/use_api';

/** What a change to a listing or an order outdates: items carry their listing's price and lose sold pieces. */
export const MARKET_AREAS: Route['area'][] = ['listings', 'orders', 'activity', 'collections', 'discover'];

export function useListings(query: Partial<ListingQuery>): PagedQuery<Listing> {
  return useApiPages(listingRoutes.list, { query }, { staleTime: 0 });
}

export function useListing(id: string | undefined): UseQueryResult<Listing> {
  return useApiQuery(listingRoutes.get, id ? { params: { id } } : null, { staleTime: 0 });
}
