import { FINISH_COUNTS, PLAIN_COUNTS } from '../vocabulary/headers.ts';
import { keys } from '../vocabulary/words.ts';
import { readFlag, readQuantity } from './cells.ts';
import type { RowCells } from './row_cells.ts';
import { columnFor, type Column, type Table } from './table.ts';

const PLAIN_KEYS = keys(PLAIN_COUNTS);

/** Under a finish, a checklist's tick is one copy. */
export function copiesIn(cell: string, key: string): number | undefined {
  const tick =
    /\D/.test(cell) && (PLAIN_KEYS.includes(key) || FINISH_COUNTS.test(key)) ? readFlag(cell) : undefined;
  return tick === undefined ? readQuantity(cell) : Number(tick);
}

/** The columns that count foils and holos. A bare "Foil" counts only beside a "Normal": elsewhere it is a tick. */
export function finishCounts(table: Table): Column[] {
  const quantity = columnFor(table, 'quantity');
  if (table.own || !quantity) return [];
  return table.columns.filter(({ key, sample }) => {
    const [, finish, saysCount] = FINISH_COUNTS.exec(key) ?? [];
    return (
      finish &&
      (saysCount || PLAIN_KEYS.includes(quantity.key)) &&
      sample.every((cell) => copiesIn(cell, key) !== undefined)
    );
  });
}

/** Under such a header a blank means none, where under "Quantity" it means one. */
export function isCountOfOwned(column: Column | undefined): boolean {
  return Boolean(column?.sample.length && [...PLAIN_KEYS, 'have', 'owned'].includes(column.key));
}

/** The 2 of "2 (1 sealed)". */
export function countBeforeRemark(cell = ''): number | undefined {
  return readQuantity(cell.replace(/ ?\([^()]*\)$/, ''));
}

/** A row's copies in all. Where they are of several finishes, each column's count is also left over. */
export function readCopies(cells: RowCells, finishes: Column[]): { quantity?: number; finish?: string } {
  const under = (column: Column): number => copiesIn(cells.under(column), column.key) ?? 0;
  const readPlain = (cell = ''): number | undefined => copiesIn(cell, cells.key('quantity'));
  const held = finishes.filter(under);
  const plain = readPlain(cells.peek('quantity'));
  // A Count or a Total may already include the foils.
  if (held.length === 0 || (plain && !PLAIN_KEYS.includes(cells.key('quantity'))))
    return { quantity: cells.take('quantity', readPlain) ?? countBeforeRemark(cells.peek('quantity')) };
  const total = held.reduce((sum, column) => sum + under(column), plain ?? 0);
  return {
    quantity: readQuantity(String(total)),
    finish: plain || held.length > 1 ? undefined : held[0]?.header.replace(/\W*(count|qty|quantity)\W*/i, ''),
  };
}
