import { useRef, type MouseEvent } from 'react';
import type { Grid, Place } from './use_grid';

/** ARIA counts from 1, and counts the header and the pictures. */
function placeOf({ target }: MouseEvent): Place | undefined {
  const cell = (target as Element).closest('[role=gridcell]:not(.editing)');
  if (!cell) return undefined;
  return { row: Number(cell.parentElement?.ariaRowIndex) - 2, column: Number(cell.ariaColIndex) - 2 };
}

/** A press selects a cell, and a drag or Shift a range. */
export function useGridMouse({
  cursor,
  select,
}: Grid): Record<'onMouseDown' | 'onMouseOver', (event: MouseEvent) => void> {
  const dragging = useRef(false);
  return {
    onMouseDown(event) {
      const place = placeOf(event);
      if (!place || event.button !== 0) return;
      select((event.shiftKey && cursor) || place, place);
      dragging.current = true;
      document.addEventListener('mouseup', () => (dragging.current = false), { once: true });
    },
    onMouseOver(event) {
      const place = dragging.current && placeOf(event);
      if (place && cursor) select(cursor, place);
    },
  };
}
