import { shorten } from './cells.ts';
import type { Interview } from './interview.ts';
import { columnFor, share, type Table } from './table.ts';

/** "x4", "×4", "4x", "(3x)" and "(2 copies)" after a name, but not the end of "Brick 2 x 4" or "Jeep 4x4". */
const COUNT = String.raw`(?:(?: [-–])? [([]?|(?=×))(?:(?:(?<!\d ?)[x×] |(?<!\d)[x×*])([1-9]\d{0,2})|([1-9]\d{0,2}) ?(?:[x×]|copy|copies))[)\]]?`;
/** A remark may follow: "x2 (foil)". */
const AT_END = String.raw`(?=(?: \([^()]{1,40}\))?$)`;
const CLEAR_COUNT = new RegExp(COUNT + AT_END);
/** A capital X or a bare figure is as likely a part of the name: "Pilot X2", "Pilot (2)". */
const ANY_COUNT = new RegExp(String.raw`(?:${COUNT}| \(([1-9]\d?)\))${AT_END}`, 'i');

export const endsInCount = (line: string): boolean => CLEAR_COUNT.test(line);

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
