import { FINISH_COUNTS, PLAIN_COUNTS } from '../vocabulary/headers.ts';
import { keys } from '../vocabulary/words.ts';
import { readQuantity } from './cells.ts';
import type { RowCells } from './row_cells.ts';
import { columnFor, type Column, type Table } from './table.ts';

const PLAIN_KEYS = keys(PLAIN_COUNTS);

/** The columns that count foils and holos. A bare "Foil" counts only beside a "Normal": elsewhere it is a tick. */
export function finishCounts(table: Table): Column[] {
  const quantity = columnFor(table, 'quantity');
  if (table.own || !quantity) return [];
  return table.columns.filter(({ key, sample }) => {
    const [, finish, saysCount] = FINISH_COUNTS.exec(key) ?? [];
    return (
      finish && (saysCount || PLAIN_KEYS.includes(quantity.key)) && sample.every((cell) => /^\d+$/.test(cell))
    );
  });
}

/** Under such a header a blank means none, where under "Quantity" it means one. */
export function isCountOfOwned(column: Column | undefined): boolean {
  return Boolean(column?.sample.length && [...PLAIN_KEYS, 'have', 'owned'].includes(column.key));
}

/** A row's copies in all. Where they are of several finishes, each column's count is also left over. */
export function readCopies(cells: RowCells, finishes: Column[]): { quantity?: number; finish?: string } {
  const held = finishes.filter((column) => readQuantity(cells.under(column)));
  const plain = readQuantity(cells.peek('quantity') ?? '');
  // A Count or a Total may already include the foils.
  if (held.length === 0 || (plain && !PLAIN_KEYS.includes(cells.key('quantity'))))
    return { quantity: cells.take('quantity', readQuantity) };
  const total = held.reduce((sum, column) => sum + Number(readQuantity(cells.under(column))), plain ?? 0);
  return {
    quantity: readQuantity(String(total)),
    finish: plain || held.length > 1 ? undefined : held[0]?.header.replace(/\W*(count|qty|quantity)\W*/i, ''),
  };
}
