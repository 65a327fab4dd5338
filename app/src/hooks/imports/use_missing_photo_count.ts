import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { useApiQuery } from '@/hooks/use_api';

export function useMissingPhotoCount(id: string): number | undefined {
  return useApiQuery(itemSearchRoutes.countInCollection, { params: { id }, query: { needsPhoto: true } }).data
    ?.items;
}
