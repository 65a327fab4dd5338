import { SAYS_NOTHING, UNGRADED } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';
import { MONEY, type Column, type Table } from './table.ts';

const LONGEST = 12;

/**
 * For each column, the cells that an app writes where it has nothing to say: "false", a price of 0, "Ungraded".
 * A "No" or a 0 among other answers does say something.
 */
export function silentCells({ own, columns, rows }: Table): Map<Column, Set<string>> {
  const silent = new Map<Column, Set<string>>();
  for (const column of own ? [] : columns) {
    const { target, sample, index } = column;
    const isFiller = sample.every((cell) => SAYS_NOTHING.test(cell));
    const zeroIsBlank = isFiller || [...MONEY, 'variant', 'exclusive', 'wanted'].includes(target);
    const isSilent = (cell: string): boolean =>
      /^false$/i.test(cell) ||
      (zeroIsBlank && SAYS_NOTHING.test(cell)) ||
      (target.startsWith('grade') && UNGRADED.has(keyOf(cell)) && !/^loose$/i.test(cell));
    const short = new Set<string>();
    for (const { cells } of rows) if (cells[index] && cells[index].length <= LONGEST) short.add(cells[index]);
    silent.set(column, new Set([...short].filter(isSilent)));
  }
  return silent;
}
