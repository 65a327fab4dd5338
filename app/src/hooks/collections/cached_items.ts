import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import type { Page } from '@vitrine/domain/core/common';
import { queryKeyOf } from '@/hooks/use_api';

export const ITEM_LISTS = [itemSearchRoutes.inCollection, itemSearchRoutes.own];

type List = Page<Item> | InfiniteData<Page<Item>>;
type Cached = Item | List | undefined;

/** In the lists that are open. A preview as a visitor never borrows the owner's copy, nor the other way round. */
export function findListed(
  client: QueryClient,
  id: string | undefined,
  as: ViewQuery['as'],
): Item | undefined {
  return ITEM_LISTS.flatMap((route) =>
    client.getQueriesData<List>({ queryKey: queryKeyOf(route), type: 'active' }),
  )
    .filter(([[, , input]]) => (input as { query?: ViewQuery } | undefined)?.query?.as === as)
    .flatMap(([, list]) => (list && 'pages' in list ? list.pages : (list ?? [])))
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Shows a write in the owner's cached copies, by id. No row moves, and nothing is read again. */
export function changeCachedItems(
  client: QueryClient,
  changes: ReadonlyMap<string, (item: Item) => Item>,
): void {
  const changed = (item: Item): Item | undefined => item.private && changes.get(item.id)?.(item);
  const isTouched = (page: Page<Item>): boolean => page.items.some(({ id }) => changes.has(id));
  const changedPage = (page: Page<Item>): Page<Item> =>
    isTouched(page) ? { ...page, items: page.items.map((item) => changed(item) ?? item) } : page;
  // Undefined leaves a query as it is.
  function update(data: Cached): Cached {
    if (!data || 'id' in data) return data && changed(data);
    if ('items' in data) return isTouched(data) ? changedPage(data) : undefined;
    return data.pages.some(isTouched) ? { ...data, pages: data.pages.map(changedPage) } : undefined;
  }
  for (const route of [...ITEM_LISTS, itemRoutes.get]) {
    for (const query of client.getQueryCache().findAll({ queryKey: queryKeyOf(route) })) {
      const apply = (): void => void client.setQueryData<Cached>(query.queryKey, update);
      apply();
      // A next page that is on its way brings back the pages as they were when it was asked for.
      if (query.state.fetchStatus !== 'idle')
        query.promise?.then(
          () => setTimeout(apply),
          () => undefined,
        );
    }
  }
}

export function showSavedItem(client: QueryClient, saved: Item): void {
  changeCachedItems(client, new Map([[saved.id, () => saved]]));
}
