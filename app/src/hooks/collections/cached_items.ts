import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import type { Page } from '@vitrine/domain/core/common';
import { queryKeyOf } from '@/hooks/use_api';

export const ITEM_LISTS = [itemSearchRoutes.inCollection, itemSearchRoutes.own];

/** Puts what the server answered in place of the owner's cached copies. No row moves, and nothing is read again. */
export function showSavedItems(client: QueryClient, saved: readonly Item[]): void {
  const byId = new Map(saved.map((item) => [item.id, item]));
  const fresh = (item: Item): Item => (item.private && byId.get(item.id)) ?? item;
  const freshPage = (page: Page<Item>): Page<Item> =>
    page.items.some(({ id }) => byId.has(id)) ? { ...page, items: page.items.map(fresh) } : page;
  // Undefined leaves a query as it is, and as stale as it is.
  for (const route of ITEM_LISTS) {
    client.setQueriesData<InfiniteData<Page<Item>>>({ queryKey: queryKeyOf(route) }, (list) => {
      const pages = list?.pages?.map(freshPage);
      return list && pages?.some((page, at) => page !== list.pages[at]) ? { ...list, pages } : undefined;
    });
  }
  client.setQueriesData<Item>(
    { queryKey: queryKeyOf(itemRoutes.get) },
    (item) => item?.private && byId.get(item.id),
  );
}
