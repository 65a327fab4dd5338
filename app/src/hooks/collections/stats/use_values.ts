import type { UseQueryResult } from '@tanstack/react-query';
import {
  valueRoutes,
  type ItemValue,
  type PeriodQuery,
  type Returns,
  type WorthPoint,
} from '@vitrine/domain/collections/values';
import { MAX_PAGE_SIZE, type Page } from '@vitrine/domain/core/common';
import { useEffect } from 'react';
import { useApiPages, useApiQuery } from '@/hooks/use_api';

export type Period = Omit<PeriodQuery, 'utcOffset'>;

const here = (): { utcOffset: number } => ({ utcOffset: -new Date().getTimezoneOffset() });

export function useWorthHistory(period: Period): UseQueryResult<Page<WorthPoint>> {
  return useApiQuery(valueRoutes.history, { query: { ...period, ...here() } }, { keepPrevious: true });
}

export function useReturns(period: Period): UseQueryResult<Returns> {
  return useApiQuery(valueRoutes.returns, { query: { ...period, ...here() } }, { keepPrevious: true });
}

/** All of them, or none while some are still to come. */
export function useItemValues(id: string): ItemValue[] {
  const input = { params: { id }, query: { limit: MAX_PAGE_SIZE, ...here() } };
  const { data = [], hasNextPage, fetchNextPage } = useApiPages(valueRoutes.ofItem, input);
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [data.length, hasNextPage, fetchNextPage]);
  return hasNextPage ? [] : data;
}
