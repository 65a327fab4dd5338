import type { UseQueryResult } from '@tanstack/react-query';
import { collectionRoutes, type Collection, type ViewQuery } from '@vitrine/domain/collections/collections';
import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import { useEffect } from 'react';
import { useApiPages, useApiQuery, type PagedQuery } from '@/hooks/use_api';

export function useCollection(id: string | undefined, query: ViewQuery = {}): UseQueryResult<Collection> {
  return useApiQuery(collectionRoutes.get, id ? { params: { id }, query } : null);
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
