import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listingRoutes, type ManyListed } from '@vitrine/domain/market/listings';
import { queryKeyOf } from '@/hooks/use_api';
import { call } from '@/services/api/http';

/** Which of these items would be listed at their asking prices, and why the others would not. */
export function useListingPlan(itemIds: string[]): UseQueryResult<ManyListed> {
  const input = { body: { itemIds, shippingCents: 0, preview: true } };
  return useQuery({
    // Under collections, so that completing an item brings it up to date.
    queryKey: ['collections', ...queryKeyOf(listingRoutes.createMany, input)],
    queryFn: () => call(listingRoutes.createMany, input),
    staleTime: 0,
  });
}
