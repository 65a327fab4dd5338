import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { pricingRoutes, type PricePreview, type Pricing } from '@vitrine/domain/collections/pricing';
import { useApiMutation, type ApiMutation } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { call } from '@/services/api/http';
import { sendQueuedEditsFirst } from '../adding/queue';

/** It has data only for the rule as it stands, so that nobody applies one that they have not seen. */
export function usePricePreview(body: Pricing | undefined): UseQueryResult<PricePreview> {
  const asked = JSON.stringify(body ?? null);
  const settled = useDebounced(asked) === asked;
  return useQuery({
    queryKey: [pricingRoutes.previewPrices.path, asked],
    queryFn:
      body && settled ? ({ signal }) => call(pricingRoutes.previewPrices, { body }, { signal }) : skipToken,
    gcTime: 0,
    staleTime: 0,
    persister: undefined,
  });
}

export function useApplyPrices(): ApiMutation<typeof pricingRoutes.applyPrices> {
  return useApiMutation(pricingRoutes.applyPrices, ['collections', 'listings'], sendQueuedEditsFirst);
}
