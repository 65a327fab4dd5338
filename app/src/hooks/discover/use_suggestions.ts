import {
  suggestionRoutes,
  type SuggestedCollection,
  type SuggestedUser,
} from '@vitrine/domain/social/suggestions';
import { useApiPages, useApiQuery, type PagedQuery } from '@/hooks/use_api';

export function useSuggestions(): PagedQuery<SuggestedUser> {
  return useApiPages(suggestionRoutes.list, { query: { limit: 20 } });
}

export function useSuggestedCollections(): SuggestedCollection[] {
  return useApiQuery(suggestionRoutes.collections, {}).data?.collections ?? [];
}
