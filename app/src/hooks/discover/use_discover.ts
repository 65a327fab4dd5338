import type { UseQueryResult } from '@tanstack/react-query';
import {
  discoverRoutes,
  type SearchFilters,
  type SearchResults,
  type Shelves,
} from '@vitrine/domain/social/discover';
import { useApiQuery } from '@/hooks/use_api';

export function useSearch(filters: SearchFilters, limit: number): UseQueryResult<SearchResults> {
  return useApiQuery(discoverRoutes.search, { query: { ...filters, limit } }, { keepPrevious: true });
}

export function useShelves(): UseQueryResult<Shelves> {
  return useApiQuery(discoverRoutes.shelves, {});
}
