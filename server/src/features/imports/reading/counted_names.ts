import { ANY_COUNT, CLEAR_COUNT } from '../vocabulary/counts.ts';
import { shorten } from './cells.ts';
import type { Interview } from './interview.ts';
import { columnFor, share, type Table } from './table.ts';

/** How names end in their counts, in a table that has no column for them. */
export function countsInNames(table: Table, interview: Interview): RegExp | undefined {
  const title = columnFor(table, 'title');
  if (table.own || !title || columnFor(table, 'quantity')?.sample.length) return undefined;
  const isDoubtful = (cell: string): boolean => ANY_COUNT.test(cell) && !CLEAR_COUNT.test(cell);
  // Someone who writes "x4" does not also write "X2".
  if (share(title, isDoubtful) < 0.2 || title.sample.some((cell) => CLEAR_COUNT.test(cell)))
    return CLEAR_COUNT;
  const answer = interview.ask(
    'counts',
    `Does “${shorten(title.sample.find(isDoubtful) ?? '', 60)}” end in how many you have?`,
    { counts: 'Yes, that is the quantity', names: 'No, it is part of the name' },
    table.name,
  );
  return answer === 'counts' ? ANY_COUNT : CLEAR_COUNT;
}

export function withCountApart(cell: string, pattern?: RegExp): { name: string; count?: number } {
  const match = pattern?.exec(cell);
  if (!match?.index) return { name: cell };
  return {
    name:
      cell.slice(0, match.index).trimEnd().replace(/,$/, '') + cell.slice(match.index + match[0].length) ||
      cell,
    count: Number(match[1] ?? match[2] ?? match[3]),
  };
}
