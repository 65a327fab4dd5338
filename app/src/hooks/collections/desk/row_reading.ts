import { itemSearchRoutes, type OrderQuery } from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import type { RouteInput } from '@vitrine/domain/core/route';
import { call } from '@/services/api/http';

const READS_AT_A_TIME = 3;

export async function fetchOrder(query: OrderQuery, signal: AbortSignal): Promise<string[]> {
  const { items, nextCursor } = await call(itemSearchRoutes.order, { query }, { signal });
  return nextCursor ? items.concat(await fetchOrder({ ...query, cursor: nextCursor }, signal)) : items;
}

/** With no other filter, since a row that was edited out of the search keeps its place. */
export const byIds = (id: string[], sold: boolean | undefined): RouteInput<typeof itemSearchRoutes.own> => ({
  query: { id, sold, limit: id.length },
});

export async function fetchItems(
  ids: readonly string[],
  sold: boolean | undefined,
): Promise<Map<string, Item>> {
  const [waiting, items] = [[...ids], new Map<string, Item>()];
  async function readOn(): Promise<void> {
    while (waiting.length > 0) {
      const page = await call(itemSearchRoutes.own, byIds(waiting.splice(0, MAX_PAGE_SIZE), sold));
      for (const item of page.items) items.set(item.id, item);
    }
  }
  await Promise.all(Array.from({ length: READS_AT_A_TIME }, readOn));
  return items;
}
