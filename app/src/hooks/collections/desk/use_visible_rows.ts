import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { clamp, type Grid, type Place } from './use_grid';
import type { Rows } from './use_rows';

const SPARE_ROWS = 3;

interface VisibleRows {
  /** Those on screen, and the cursor's, which may hold an editor. */
  drawn: number[];
  first: number;
}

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

/** Keeps the selection in view, and has the rows read that are scrolled to. */
export function useVisibleRows(
  element: RefObject<HTMLElement | null>,
  rows: Rows,
  { cursor, corner, deselect }: Grid,
  rowHeight: number,
): VisibleRows {
  const cursorRow = cursor?.row;
  const [[first, last], setInView] = useState([0, 0] as [number, number]);
  useEffect(() => {
    const view = element.current;
    if (!view) return undefined;
    const measure = (): void => {
      const [top, bottom] = [
        Math.floor(view.scrollTop / rowHeight),
        Math.floor((view.scrollTop + view.clientHeight) / rowHeight) - 1,
      ];
      setInView((before) => (before[0] === top && before[1] === bottom ? before : [top, bottom]));
    };
    const resizing = new ResizeObserver(measure);
    resizing.observe(view);
    view.addEventListener('scroll', measure);
    return () => {
      resizing.disconnect();
      view.removeEventListener('scroll', measure);
    };
  }, [element, rowHeight]);
  const around = Array.from(
    { length: last - first + 1 + 2 * SPARE_ROWS },
    (_, at) => first - SPARE_ROWS + at,
  );
  const drawn = [...new Set(around.concat(cursorRow ?? []))].sort((a, b) => a - b);

  const watch = useEffectEvent(() => rows.watch(first, last, cursorRow));
  useEffect(() => watch(), [first, last, cursorRow]);

  const { row, column } = corner ?? {};
  useEffect(() => {
    if (row === undefined || column === undefined) return undefined;
    const frame = requestAnimationFrame(
      () => element.current && reveal(element.current, { row, column }, rowHeight),
    );
    return () => cancelAnimationFrame(frame);
  }, [element, row, column, rowHeight]);

  const startOver = useEffectEvent(() => {
    deselect();
    element.current?.scrollTo({ top: 0 });
  });
  useEffect(() => startOver(), [rows.asked]);
  return { drawn, first };
}
