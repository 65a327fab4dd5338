import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useEffect, useEffectEvent, type RefObject } from 'react';
import type { Browse } from '../browsing/use_browse';
import type { Grid } from './use_grid';

const READ_AHEAD = 30;

interface VisibleRows {
  /** Those on screen, and the cursor's, which may hold an editor. */
  drawn: number[];
  first: number;
}

/** Keeps the selection in view, and reads the list as far as it is scrolled. */
export function useVisibleRows(
  element: RefObject<HTMLElement | null>,
  browse: Browse,
  { table, cursor, corner }: Grid,
  rowHeight: number,
): VisibleRows {
  const { data: items = [], hasNextPage, isError, isFetching, fetchNextPage } = browse.query;
  const cursorRow = cursor?.row;
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => element.current,
    estimateSize: () => rowHeight,
    overscan: 4,
    scrollMargin: rowHeight,
    scrollPaddingStart: rowHeight,
    scrollPaddingEnd: rowHeight,
    rangeExtractor: useCallback(
      (range: Parameters<typeof defaultRangeExtractor>[0]) =>
        [...new Set(defaultRangeExtractor(range).concat(cursorRow ?? []))].sort((a, b) => a - b),
      [cursorRow],
    ),
  });
  const drawn = virtualizer.getVirtualIndexes();
  const { startIndex: first = 0, endIndex: last = 0 } = virtualizer.range ?? {};

  const watch = useEffectEvent(() => browse.watch(first, last));
  useEffect(() => watch(), [first, last]);
  const needsMore = hasNextPage && !isError && !isFetching && last + READ_AHEAD >= items.length;
  useEffect(() => void (needsMore && fetchNextPage({ cancelRefetch: false })), [needsMore, fetchNextPage]);

  const showCorner = useEffectEvent(() => {
    if (!corner) return;
    virtualizer.scrollToIndex(corner.row);
    const head = element.current?.querySelectorAll<HTMLElement>('[role=columnheader]') ?? [];
    const [view, title, cell] = [element.current, head[1], head[corner.column + 1]];
    if (!view || !title || !cell) return;
    const [least, most] = [
      cell.offsetLeft + cell.offsetWidth - view.clientWidth,
      cell.offsetLeft - title.offsetWidth - (head[0]?.offsetWidth ?? 0),
    ];
    view.scrollTo({ left: cell === title ? 0 : Math.max(least, Math.min(view.scrollLeft, most)) });
  });
  useEffect(() => showCorner(), [corner?.row, corner?.column]);

  const startOver = useEffectEvent(() => {
    table.resetCellSelection(true);
    element.current?.scrollTo({ top: 0 });
  });
  const asked = JSON.stringify([browse.filters, browse.sort, browse.order]);
  useEffect(() => startOver(), [asked]);
  return { drawn, first };
}
