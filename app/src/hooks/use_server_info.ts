import type { UseQueryResult } from '@tanstack/react-query';
import { serverRoutes, type ServerInfo } from '@vitrine/domain/core/server_info';
import { useApiQuery } from './use_api';

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useApiQuery(serverRoutes.info, {}, { staleTime: 10 * 60_000 });
}

/** The marketplace's one currency, which asking prices are in too. */
export function useCurrency(): string {
  return useServerInfo().data?.currency ?? 'USD';
}
