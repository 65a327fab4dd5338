import { suggestionRoutes, type SuggestedUser } from '@vitrine/domain/social/suggestions';
import { useApiPages, type PagedQuery } from '@/hooks/use_api';

export function useSuggestions(): PagedQuery<SuggestedUser> {
  return useApiPages(suggestionRoutes.list, { query: { limit: 20 } });
}
