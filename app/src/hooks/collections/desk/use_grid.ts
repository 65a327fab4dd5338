import { useState } from 'react';

export interface Place {
  row: number;
  column: number;
}

export type Range = Record<'top' | 'bottom' | 'left' | 'right', number>;

export interface Grid {
  /** The cell that typing goes into, and the corner of the selection across from it. */
  cursor: Place | undefined;
  corner: Place | undefined;
  range: Range | undefined;
  /** A place beyond an edge stands for that edge. */
  select(cursor: Place, corner?: Place): void;
  deselect(): void;
}

type Chosen = Record<'cursor' | 'corner', Place>;

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(value, most));

const rangeOf = ({ cursor, corner }: Chosen): Range => ({
  top: Math.min(cursor.row, corner.row),
  bottom: Math.max(cursor.row, corner.row),
  left: Math.min(cursor.column, corner.column),
  right: Math.max(cursor.column, corner.column),
});

/** The selection. Until the rows are `complete`, one that reaches past them waits, so that it cannot stop short. */
export function useGrid(rowCount: number, columnCount: number, complete: boolean): Grid {
  const [chosen, setChosen] = useState<Chosen>();
  const within = ({ row, column }: Place): Place => ({
    row: clamp(row, 0, complete ? rowCount - 1 : Infinity),
    column: clamp(column, 0, columnCount - 1),
  });
  const fitted = chosen && { cursor: within(chosen.cursor), corner: within(chosen.corner) };
  const live = fitted && rangeOf(fitted).bottom < rowCount ? fitted : undefined;
  return {
    cursor: live?.cursor,
    corner: live?.corner,
    range: live && rangeOf(live),
    select: (cursor, corner) => setChosen({ cursor: within(cursor), corner: within(corner ?? cursor) }),
    deselect: () => setChosen(undefined),
  };
}
