import { FINISH_COUNTS, PLAIN_COUNTS } from '../vocabulary/headers.ts';
import { keys } from '../vocabulary/words.ts';
import { readFlag, readQuantity } from './cells.ts';
import { columnFor, type Column, type Table } from './table.ts';

export const PLAIN_KEYS = keys(PLAIN_COUNTS);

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
