import { readQuantity } from './cells.ts';
import { copiesIn, countBeforeRemark, PLAIN_KEYS } from './copies.ts';
import type { RowCells } from './row_cells.ts';
import type { Column } from './table.ts';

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
