import { useQueries } from '@tanstack/react-query';
import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { pocketRoutes } from '@vitrine/domain/collections/pockets';
import type { RouteInput } from '@vitrine/domain/core/route';
import { queryKeyOf, useApiQuery } from '@/hooks/use_api';
import { call } from '@/services/api/http';

const route = pocketRoutes.page;

export const pageInput = (id: string, { key, as }: ViewQuery, page?: number): RouteInput<typeof route> => ({
  params: { id },
  query: { key, as, page },
});

export function useBinderPage(
  id: string,
  view: ViewQuery,
  page: number,
): ReturnType<typeof useApiQuery<typeof route>> {
  return useApiQuery(route, pageInput(id, view, page));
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
