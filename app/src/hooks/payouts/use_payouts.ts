import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  payoutRoutes,
  type OnboardingRequest,
  type PaymentSetup,
  type PayoutStatus,
} from '@vitrine/domain/market/payouts';
import { useEffect } from 'react';
import { refreshMe, useMe } from '@/hooks/accounts/use_session';
import { useApiQuery, useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { ONBOARDING_RETURNS_TO, openOnboarding } from '@/services/device/onboarding_page';

export function usePaymentSetup(): UseQueryResult<PaymentSetup> {
  return useApiQuery(payoutRoutes.setup, {}, { staleTime: 10 * 60_000 });
}

/** Also brings `payoutsEnabled` on the signed-in account up to date. */
export function usePayoutStatus(): UseQueryResult<PayoutStatus> {
  const query = useApiQuery(payoutRoutes.status, {}, { staleTime: 0 });
  const known = useMe().payoutsEnabled;
  const latest = query.data?.payoutsEnabled ?? known;
  useEffect(() => {
    if (latest !== known) void refreshMe();
  }, [latest, known]);
  return query;
}

/** Its `data` is the address of a page that the caller must show in a webview, if any. */
export function useOnboarding(
  isTest: boolean,
): UseMutationResult<string | null, Error, Omit<OnboardingRequest, 'returnTo'>> {
  const refresh = useRefresh();
  return useMutation({
    async mutationFn(request) {
      const { url } = await call(payoutRoutes.link, {
        body: { ...request, returnTo: ONBOARDING_RETURNS_TO },
      });
      return openOnboarding(url, isTest);
    },
    onSuccess: () => void refresh(payoutRoutes.status),
  });
}
