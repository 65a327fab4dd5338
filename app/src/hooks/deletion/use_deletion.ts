import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { deletionRoutes, type DeletionRequest } from '@vitrine/domain/safety/deletion';
import { refreshMe, useMe } from '@/hooks/accounts/use_session';
import { useApiQuery } from '@/hooks/use_api';
import { call } from '@/services/api/http';

export function useDeletionRequest(): UseQueryResult<DeletionRequest> {
  return useApiQuery(deletionRoutes.get, useMe().deletionRequested ? {} : null);
}

export function useRequestDeletion(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await call(deletionRoutes.request, {});
      await refreshMe();
    },
  });
}
