import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useEffect, useEffectEvent, type RefObject } from 'react';
import type { Browse } from '../browsing/use_browse';
import type { Grid, Place } from './use_grid';

const READ_AHEAD = 30;

interface VisibleRows {
  /** Those on screen, and the cursor's, which may hold an editor. */
  drawn: number[];
  first: number;
}

const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(value, most));

/** Scrolls a cell clear of the header and the pinned title, with a row to spare below it for a message. */
function reveal(view: HTMLElement, { row, column }: Place, rowHeight: number): void {
  const [picture, ...headers] = view.querySelectorAll<HTMLElement>('[role=columnheader]');
  const [title, cell] = [headers[0], headers[column]];
  if (!picture || !title || !cell) return;
  const pinned = picture.offsetWidth + title.offsetWidth;
  view.scrollTo({
    top: clamp(view.scrollTop, (row + 3) * rowHeight - view.clientHeight, row * rowHeight),
    left:
      column &&
      clamp(view.scrollLeft, cell.offsetLeft + cell.offsetWidth - view.clientWidth, cell.offsetLeft - pinned),
  });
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
    // Drawing new rows and painting them are then two short tasks, and not one long one.
    useFlushSync: false,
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

  const { row, column } = corner ?? {};
  useEffect(() => {
    if (row === undefined || column === undefined) return undefined;
    const frame = requestAnimationFrame(
      () => element.current && reveal(element.current, { row, column }, rowHeight),
    );
    return () => cancelAnimationFrame(frame);
  }, [element, row, column, rowHeight]);

  const startOver = useEffectEvent(() => {
    table.resetCellSelection(true);
    element.current?.scrollTo({ top: 0 });
  });
  const asked = JSON.stringify([browse.filters, browse.sort, browse.order]);
  useEffect(() => startOver(), [asked]);
  return { drawn, first };
}
