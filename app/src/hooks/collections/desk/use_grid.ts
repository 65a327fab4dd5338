import {
  cellSelectionFeature,
  tableFeatures,
  useTable,
  type CellSelectionBounds,
  type ReactTable,
} from '@tanstack/react-table';
import type { Column } from '@vitrine/domain/collections/table/columns';
import { useMemo } from 'react';

const features = tableFeatures({ cellSelectionFeature });
export type GridFeatures = typeof features;

export interface Place {
  row: number;
  column: number;
}

export interface Grid {
  table: ReactTable<GridFeatures, object>;
  /** The cell that typing goes into, and the corner of the selection across from it. */
  cursor: Place | undefined;
  corner: Place | undefined;
  range: CellSelectionBounds | undefined;
  select(cursor: Place, corner?: Place): void;
}

/** The table's rows are only places, made this many at a time, so that neither an edit nor a page rebuilds them. */
const ROWS_AT_A_TIME = 1000;

export function useGrid(rowCount: number, columns: readonly Column[]): Grid {
  const length = (Math.floor(rowCount / ROWS_AT_A_TIME) + 1) * ROWS_AT_A_TIME;
  const table = useTable<GridFeatures, object>({
    features,
    data: useMemo(() => Array<object>(length).fill({}), [length]),
    columns: useMemo(() => columns.map((_column, at) => ({ id: String(at) })), [columns]),
    autoResetCellSelection: false,
    enableMultiCellRangeSelection: false,
  });
  const [selection] = table.state.cellSelection;
  const [range] = table.getCellSelectionBounds();
  const isLive = selection && range && range.maxRowIndex < rowCount;
  const columnId = ({ column }: Place): string => String(Math.max(0, Math.min(column, columns.length - 1)));
  return {
    table,
    cursor: isLive
      ? { row: Number(selection.anchorRowId), column: Number(selection.anchorColumnId) }
      : undefined,
    corner: isLive
      ? { row: Number(selection.focusRowId), column: Number(selection.focusColumnId) }
      : undefined,
    range: isLive ? range : undefined,
    select: (cursor, corner = cursor) =>
      table.selectCellRange({
        anchorRowId: String(cursor.row),
        anchorColumnId: columnId(cursor),
        focusRowId: String(corner.row),
        focusColumnId: columnId(corner),
      }),
  };
}
