import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { listingRoutes, type Listing, type ListingQuery } from '@vitrine/domain/market/listings';
import type { Route } from '@vitrine/domain/core/route';
import { announceError } from '@/hooks/feedback';
import {
  queryKeyOf,
  useApiMutation,
  useApiPages,
  useApiQuery,
  useRefresh,
  type ApiMutation,
  type PagedQuery,
} from '@/hooks/use_api';
import { call } from '@/services/api/http';

/** What a change to a listing or an order outdates: items carry their listing's price and lose sold pieces. */
export const MARKET_AREAS: Route['area'][] = [
  'listings',
  'orders',
  'offers',
  'activity',
  'collections',
  'discover',
];

export function useListings(query: Partial<ListingQuery>, keepPrevious = false): PagedQuery<Listing> {
  return useApiPages(listingRoutes.list, { query }, { staleTime: 0, keepPrevious });
}

export function useListing(id: string | undefined): UseQueryResult<Listing> {
  return useApiQuery(listingRoutes.get, id ? { params: { id } } : null, { staleTime: 0 });
}

export function useMarketMutation<R extends Route>(route: R): ApiMutation<R> {
  return useApiMutation(route, MARKET_AREAS);
}

/** Shows the new state at once, and goes back if the server refuses. */
export function useListingMark(
  listing: Listing,
  mark: 'saved' | 'watching',
): [marked: boolean, toggle: () => void] {
  const client = useQueryClient();
  const { save, unsave, watch, unwatch } = listingRoutes;
  const input = { params: { id: listing.id } };
  const show = (marked: boolean): unknown =>
    client.setQueryData<Listing>(
      queryKeyOf(listingRoutes.get, input),
      (known) => known && { ...known, [mark]: marked },
    );
  const refresh = useRefresh();
  const { mutate } = useMutation({
    scope: { id: `${mark}:${listing.id}` },
    mutationFn: (marked: boolean) =>
      call(mark === 'saved' ? (marked ? save : unsave) : marked ? watch : unwatch, input),
    onMutate: show,
    onSuccess: () => void refresh('activity'),
    onError(error, marked) {
      show(!marked);
      announceError(error);
    },
  });
  return [listing[mark], () => mutate(!listing[mark])];
}
