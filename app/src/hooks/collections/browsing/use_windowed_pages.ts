import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@vitrine/domain/core/common';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { PagedQuery } from '@/hooks/use_api';
import { useOnline } from '@/hooks/use_online';

export const PAGE_SIZE = 50;
/** A stale page is read again while it is still this many entries above the screen. */
const READ_BEHIND = 20;

type Cursor = string | undefined;

/** `stale` marks a page that a refresh passed over. */
export type WindowedData<Entry> = InfiniteData<Page<Entry> & { stale?: boolean }, Cursor>;

interface Options<Entry> {
  queryKey: QueryKey;
  fetchPage(cursor: Cursor, signal: AbortSignal): Promise<Page<Entry>>;
  /** Kept on the device, for opening offline. */
  persisted: boolean;
  /** What is shown of an entry. Keep its identity. */
  view(entry: Entry): Entry;
}

export interface WindowedPages<Entry> {
  query: PagedQuery<Entry>;
  /** How many entries, from the first, only hold their places until they are read again. */
  outdated: number;
  /** Tells it which entries are on screen, by index. */
  watch(first: number, last: number): void;
}

function countStale(data: WindowedData<unknown> | undefined): number {
  return data?.pages.reduce((sum, { stale, items }) => sum + (stale ? items.length : 0), 0) ?? 0;
}

/**
 * A paged list whose refresh costs a few requests however far it has been scrolled. Pages above the screen stay
 * as they are, which keeps the scroll position, and are read again when they come back into view. Pages below it
 * are dropped.
 */
export function useWindowedPages<Entry>({
  queryKey,
  fetchPage,
  persisted,
  view,
}: Options<Entry>): WindowedPages<Entry> {
  // It reads the cache as it renders, which the compiler cannot see.
  'use no memo';
  const client = useQueryClient();
  const online = useOnline();
  const shown = useRef({ first: 0, last: 0 });
  const cached = (): WindowedData<Entry> | undefined => client.getQueryData(queryKey);

  const query = useInfiniteQuery({
    queryKey,
    initialPageParam: undefined as Cursor,
    async queryFn({ pageParam, signal }) {
      const at = cached()?.pageParams.indexOf(pageParam) ?? -1;
      const old = cached()?.pages[at];
      if (old?.nextCursor && at < shown.current.first) return { ...old, stale: true };
      const page = await fetchPage(pageParam, signal);
      // All that was on screen has gone, so the pages above are likely to have gone too.
      if (old && at > 0 && at === shown.current.first && page.items.length === 0) {
        shown.current = { first: 0, last: 0 };
        void client.resetQueries({ queryKey, exact: true });
      }
      return page;
    },
    getNextPageParam(page, pages) {
      const refreshing = pages.length < (cached()?.pages.length ?? 0);
      return refreshing && pages.length > shown.current.last + 1 ? undefined : (page.nextCursor ?? undefined);
    },
    select: useCallback(
      (data: WindowedData<Entry>) => data.pages.flatMap((page) => page.items.map(view)),
      [view],
    ),
    // Offline, the last list would pass for the answer to the new search.
    placeholderData: online ? keepPreviousData : undefined,
    ...(!persisted && { persister: undefined }),
  });

  function readShown(): void {
    const pagesShown = cached()?.pages.slice(shown.current.first, shown.current.last + 1) ?? [];
    if (online && pagesShown.some((page) => page.stale)) void query.refetch({ cancelRefetch: false });
  }

  function watch(firstEntry: number, lastEntry: number): void {
    const [first, last] = [
      Math.floor(Math.max(0, firstEntry - READ_BEHIND) / PAGE_SIZE),
      Math.floor(lastEntry / PAGE_SIZE),
    ];
    shown.current = { first, last };
    readShown();
  }

  // The list may have been scrolled back during the read that has just ended.
  const catchUp = useEffectEvent(readShown);
  useEffect(() => catchUp(), [query.dataUpdatedAt]);

  return { query, watch, outdated: online && !query.isError ? countStale(cached()) : 0 };
}
