import type { Item } from '@vitrine/domain/collections/items';
import type { TypedCell } from '@vitrine/domain/collections/table/cell_reading';
import type { Column, ColumnId } from '@vitrine/domain/collections/table/columns';
import { create } from 'zustand';

export interface TypedRow {
  id: string;
  cells: TypedCell[];
}

export type UnsavedRow = Partial<Record<ColumnId, { typed: TypedCell; problem?: string }>>;

/** By item: text that is on its way to the server, or that was refused. It outlives its table. */
export const useUnsavedCells = create<{ rows: ReadonlyMap<string, UnsavedRow> }>(() => ({ rows: new Map() }));

export function cellText(item: Item, column: Column): string {
  return useUnsavedCells.getState().rows.get(item.id)?.[column.id]?.typed.text ?? column.text(item);
}

type Unsaved = UnsavedRow[ColumnId];

function update(typedRows: readonly TypedRow[], next: (typed: TypedCell, now: Unsaved) => Unsaved): void {
  const rows = new Map(useUnsavedCells.getState().rows);
  for (const { id, cells } of typedRows) {
    const row = { ...rows.get(id) };
    for (const typed of cells) row[typed.column.id] = next(typed, row[typed.column.id]);
    if (Object.values(row).some(Boolean)) rows.set(id, row);
    else rows.delete(id);
  }
  useUnsavedCells.setState({ rows });
}

export const showTyped = (rows: readonly TypedRow[]): void => update(rows, (typed) => ({ typed }));

/** Leaves a cell that was typed over meanwhile. With `problem`, the text stays to be corrected. */
export const settleTyped = (rows: readonly TypedRow[], problem?: string): void =>
  update(rows, (typed, now) => (now?.typed !== typed ? now : problem ? { typed, problem } : undefined));

export const dropRefused = (rows: readonly TypedRow[]): void =>
  update(rows, (_typed, now) => (now?.problem ? undefined : now));

export function refusedAmong(ids: readonly string[], unsaved: ReadonlyMap<string, UnsavedRow>): TypedRow[] {
  return [...unsaved].flatMap(([id, row]) => {
    const cells = Object.values(row).flatMap((cell) => (cell?.problem ? cell.typed : []));
    return cells.length > 0 && ids.includes(id) ? { id, cells } : [];
  });
}
