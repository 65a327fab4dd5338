import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@vitrine/domain/core/common';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { useApiQuery } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';

export function useTaggableItems(id: string, typed: string): UseQueryResult<Page<Item>> {
  const query = { q: useDebounced(typed.trim()) || undefined, limit: 8 };
  return useApiQuery(itemSearchRoutes.inCollection, { params: { id }, query }, { keepPrevious: true });
}
