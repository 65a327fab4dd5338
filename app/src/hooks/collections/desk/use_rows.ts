import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import type { Page } from '@vitrine/domain/core/common';
import { startTransition, useMemo, useState } from 'react';
import { queryKeyOf, useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { inStretches } from '@/utils/next_task';
import { useUnsentEdits } from '../adding/use_unsent_edits';
import type { Browse } from '../browsing/use_browse';
import { PAGE_SIZE } from '../browsing/use_windowed_pages';
import { ITEM_LISTS } from '../cached_items';
import { byIds, fetchItems, fetchOrder } from './row_reading';

const READ_AHEAD = 25;
const NONE: Item[] = [];
/** What leaves the screen is forgotten, so that it cannot come back stale. */
const ONLY_WHILE_SHOWN = { gcTime: 0, persister: undefined };

export interface Rows {
  /** Changes with the search, the filters and the sort. */
  asked: string;
  /** Of every row, once they are `complete`. Until then, of the first ones. */
  ids: readonly string[];
  complete: boolean;
  /** The items on and around the screen and the cursor, in order. */
  near: readonly Item[];
  at(row: number): Item | undefined;
  /** Any rows' items, from the server where they are not near. */
  read(ids: readonly string[]): Promise<Item[]>;
  watch(first: number, last: number, cursor: number | undefined): void;
  failed: boolean;
  retry(): void;
}

function blocksAround(...spans: [first: number, last: number][]): number[] {
  const blockOf = (row: number): number => Math.max(0, Math.floor(row / PAGE_SIZE));
  const blocks = spans.flatMap(([first, last]) =>
    Array.from({ length: blockOf(last) - blockOf(first) + 1 }, (_, at) => blockOf(first) + at),
  );
  return [...new Set(blocks)].sort((a, b) => a - b);
}

function together(blocks: UseQueryResult<Page<Item>>[]): {
  items: Item[];
  pending: boolean;
  failed: boolean;
} {
  return {
    items: blocks.flatMap(({ data }) => data?.items ?? []),
    pending: blocks.some(({ data }) => !data),
    failed: blocks.some(({ isError }) => isError),
  };
}

const byId = (items: Item[]): Map<string, Item> => new Map(items.map((item) => [item.id, item]));

/**
 * A list in which any row can be reached at once. It holds the order of all ids, and only the items near the screen,
 * so a refresh costs the same however long the list is.
 */
export function useRows({ query: list, offline, source, filters, sort, order }: Browse): Rows {
  const refresh = useRefresh();
  const withUnsent = useUnsentEdits();
  const [blocks, setBlocks] = useState([0]);
  const { data: listed = NONE, hasNextPage, isPlaceholderData } = list;
  const isLong = !offline && !isPlaceholderData && (hasNextPage || listed.length > PAGE_SIZE);
  const question = { ...filters, sort, order, collectionId: source.collectionId };
  const ordered = useQuery({
    queryKey: queryKeyOf(itemSearchRoutes.order, { query: question }),
    queryFn: ({ signal }) => fetchOrder(question, signal),
    enabled: isLong,
    ...ONLY_WHILE_SHOWN,
  });
  const allIds = isLong ? ordered.data : undefined;
  const ids = useMemo(() => allIds ?? listed.map(({ id }) => id), [allIds, listed]);
  const given = useMemo(() => byId(allIds ? listed.slice(0, PAGE_SIZE) : listed), [allIds, listed]);
  const wanted = useMemo(
    () => blocks.map((block) => ids.slice(block * PAGE_SIZE, (block + 1) * PAGE_SIZE)),
    [blocks, ids],
  );

  const fetched = useQueries({
    queries: wanted
      .filter((block) => block.some((id) => !given.has(id)))
      .map((block) => ({
        queryKey: queryKeyOf(itemSearchRoutes.own, byIds(block, filters.sold)),
        async queryFn({ signal }: { signal: AbortSignal }) {
          const page = await call(itemSearchRoutes.own, byIds(block, filters.sold), { signal });
          // One was sold or deleted elsewhere.
          if (page.items.length < block.length) void refresh(itemSearchRoutes.order);
          return page;
        },
        ...ONLY_WHILE_SHOWN,
      })),
    combine: together,
  });
  // A new order cuts new blocks. The rows on screen stay until those have come.
  const [lastRead, setLastRead] = useState(fetched.items);
  if (!fetched.pending && lastRead !== fetched.items) setLastRead(fetched.items);
  const held = useMemo(
    () => byId([...lastRead, ...fetched.items].map(withUnsent)),
    [lastRead, fetched.items, withUnsent],
  );
  const itemOf = (id = ''): Item | undefined => held.get(id) ?? given.get(id);

  async function read(some: readonly string[]): Promise<Item[]> {
    const missing = some.filter((id) => !itemOf(id));
    if (missing.length === 0) return some.flatMap((id) => itemOf(id) ?? []);
    const far = await fetchItems(missing, filters.sold);
    const items = await inStretches(some, (id) => {
      const item = far.get(id);
      return item ? withUnsent(item) : itemOf(id);
    });
    if (items.every((item) => item !== undefined)) return items;
    void refresh(itemSearchRoutes.order);
    throw new Error('One of these items has been sold or deleted. Try again.');
  }

  return {
    asked: JSON.stringify(question),
    ids,
    complete: allIds !== undefined || !hasNextPage,
    near: wanted.flat().flatMap((id) => itemOf(id) ?? []),
    at: (row) => itemOf(ids[row]),
    read,
    watch(first, last, cursor) {
      const row = cursor ?? first;
      const next = blocksAround([first - READ_AHEAD, last + READ_AHEAD], [row - 1, row + 1]);
      if (next.join() !== blocks.join()) startTransition(() => setBlocks(next));
    },
    failed: list.isError || (isLong && ordered.isError) || fetched.failed,
    retry: () => void refresh(itemSearchRoutes.order, ...ITEM_LISTS),
  };
}
