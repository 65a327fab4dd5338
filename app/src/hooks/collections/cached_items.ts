import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import type { Page } from '@vitrine/domain/core/common';
import { queryKeyOf } from '@/hooks/use_api';

export const ITEM_LISTS = [itemSearchRoutes.inCollection, itemSearchRoutes.own];

type Cached = Item | InfiniteData<Page<Item>> | undefined;

/** Shows a write in the owner's cached copies, by id. No row moves, and nothing is read again. */
export function changeCachedItems(
  client: QueryClient,
  changes: ReadonlyMap<string, (item: Item) => Item>,
): void {
  const changed = (item: Item): Item | undefined => item.private && changes.get(item.id)?.(item);
  const isTouched = (page: Page<Item>): boolean => page.items.some(({ id }) => changes.has(id));
  // Undefined leaves a query as it is.
  function update(data: Cached): Cached {
    if (!data || !('pages' in data)) return data && changed(data);
    if (!data.pages.some(isTouched)) return undefined;
    const pages = data.pages.map((page) =>
      isTouched(page) ? { ...page, items: page.items.map((item) => changed(item) ?? item) } : page,
    );
    return { ...data, pages };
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
