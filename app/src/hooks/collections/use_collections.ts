import { useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { collectionRoutes, type Collection, type ViewQuery } from '@vitrine/domain/collections/collections';
import { MAX_PAGE_SIZE, type Page } from '@vitrine/domain/core/common';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import { useEffect } from 'react';
import { answeredWith, queryKeyOf, useApiPages, useApiQuery, type PagedQuery } from '@/hooks/use_api';
import { isRefusal } from '@/utils/request_error';

/** With no signal, one that was never opened here is taken from its shelf. */
export function useCollection(id: string | undefined, query: ViewQuery = {}): UseQueryResult<Collection> {
  const client = useQueryClient();
  const answer = useApiQuery(collectionRoutes.get, id ? { params: { id }, query } : null);
  if (answer.data || answer.failureCount === 0 || isRefusal(answer.error) || query.as) return answer;
  const shelved = client
    .getQueriesData<InfiniteData<Page<Collection>>>({ queryKey: queryKeyOf(collectionRoutes.ofUser) })
    .flatMap(([, shelves]) => shelves?.pages.flatMap((page) => page.items) ?? [])
    .find((collection) => collection.id === id);
  return shelved ? answeredWith<UseQueryResult<Collection>>(answer, shelved) : answer;
}

export function useItem(id: string | undefined, query: ViewQuery = {}): UseQueryResult<Item> {
  return useApiQuery(itemRoutes.get, id ? { params: { id }, query } : null);
}

/** All of a collector's collections: shelves and pickers need the whole set. */
export function useCollectionsOf(id: string, as?: ViewQuery['as']): PagedQuery<Collection> {
  const pages = useApiPages(collectionRoutes.ofUser, { params: { id }, query: { limit: MAX_PAGE_SIZE, as } });
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = pages;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);
  return pages;
}
