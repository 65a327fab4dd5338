import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { pocketRoutes, type BinderPages } from '@vitrine/domain/collections/pockets';
import type { RouteInput } from '@vitrine/domain/core/route';
import { answeredWith, queryKeyOf, useApiQuery } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { pageOfPocket } from '@vitrine/domain/collections/pocket_rules';
import { useMemo } from 'react';
import { useStoredCopy } from '../browsing/use_stored_copy';
import { useUnanswered } from '../browsing/use_unanswered';

const route = pocketRoutes.page;

export const pageInput = (id: string, { key, as }: ViewQuery, page?: number): RouteInput<typeof route> => ({
  params: { id },
  query: { key, as, page },
});

/** With no signal, one's own binder is read from the device's copy of one's items. */
export function useBinderPage(
  id: string,
  view: ViewQuery,
  page: number,
  perPage: number,
): UseQueryResult<BinderPages> {
  const query = useApiQuery(route, pageInput(id, view, page));
  const copy = useStoredCopy(useUnanswered(query) && !view.as);
  const stored = useMemo(
    () => copy?.entries.flatMap(({ item }) => (item.collectionId === id ? item : [])),
    [copy, id],
  );
  if (!stored?.length) return query;
  const items = stored.filter(({ pocket }) => pocket !== null && pageOfPocket(pocket, perPage) === page);
  return answeredWith(query, { items, neighbours: [] });
}

function inPocketOrder(pages: { data?: Record<'items' | 'neighbours', Item[]> }[]): Item[] {
  const items = pages.flatMap(({ data }) => (data ? [...data.neighbours, ...data.items] : []));
  return [...new Map(items.map((item) => [item.id, item])).values()].sort(
    (one, other) => Number(one.pocket) - Number(other.pocket),
  );
}

/** What is on these pages, and the nearest item beyond each end, however many empty pages away. */
export function useItemsAround(id: string, view: ViewQuery, pages: number[]): Item[] {
  return useQueries({
    queries: pages.map((page) => {
      const input = pageInput(id, view, page);
      return { queryKey: queryKeyOf(route, input), queryFn: () => call(route, input) };
    }),
    combine: inPocketOrder,
  });
}
