import type { UseQueryResult } from '@tanstack/react-query';
import { offerRoutes, type Offer } from '@vitrine/domain/market/offers';
import { useApiQuery } from '@/hooks/use_api';

export function useOffer(id: string | undefined): UseQueryResult<Offer> {
  return useApiQuery(offerRoutes.get, id ? { params: { id } } : null, { staleTime: 0 });
}
