import { DECK_SECTION } from '../vocabulary/values.ts';
import type { Row } from './row.ts';

/** At most two digits, so that "1952 Topps" and "100 Bullets" are never counts. */
const COUNTED = /^([1-9]\d?)( ?[x×])?[ \u00a0]+(\S.*)$/;
/** "Opt (XLN) 65 *F*", as deck builders write it. */
const PRINTING = /^(.+) \(([A-Za-z0-9]{3,5})\) ([\w★-]+)(?: \*([A-Z])\*)?$/;
const FINISHES: Record<string, string> = { F: 'Foil', E: 'Etched' };
const LONGEST_LINE = 200;
const PLAYSET = 4;

/** Counts are mostly small and keep repeating, which the numbers of a checklist or in titles do not. */
export function lookLikeCounts(numbers: number[]): boolean {
  const distinct = new Set(numbers).size;
  const mostlySmall = numbers.filter((number) => number <= PLAYSET).length >= numbers.length * 0.7;
  return numbers.length >= 3 && mostlySmall && distinct <= numbers.length * 0.75;
}

/** Whether the lines are a list such as "4 Lightning Bolt" or "4x Lightning Bolt". */
export function isCountedList(lines: string[]): boolean {
  const entries = lines.filter((line) => !DECK_SECTION.test(line));
  const counted = entries.map((line) => COUNTED.exec(line)).filter((match) => match !== null);
  if (counted.length <= entries.length * 0.8) return false;
  return (
    counted.every(([, , times]) => times) ||
    entries.length < lines.length ||
    counted.every(([, , , name = '']) => name.length < LONGEST_LINE && PRINTING.test(name)) ||
    lookLikeCounts(counted.map(([, count]) => Number(count)))
  );
}

function cellsOf(line: string): string[] {
  const [, count = '', , name = line] = COUNTED.exec(line) ?? [];
  const [, card, set = '', number = '', finish = ''] =
    (name.length < LONGEST_LINE && PRINTING.exec(name)) || [];
  return card ? [count, card, set, number, FINISHES[finish] ?? finish] : [count, name];
}

/** Gives a counted list the columns that it implies, under a header. Other lists come back as they are. */
export function withCountsApart(lines: Row[]): Row[] {
  if (!isCountedList(lines.map(({ cells }) => cells.join()))) return lines;
  const rows = lines.map(({ number, cells: [line = ''], notAnItem }): Row => ({
    number,
    cells: cellsOf(line),
    notAnItem: DECK_SECTION.test(line) ? 'A section heading' : notAnItem,
  }));
  const ofCards = rows.some(({ cells, notAnItem }) => notAnItem ?? cells.length > 2);
  const header = ['Quantity', ofCards ? 'Card name' : 'Name', 'Set', 'Number', 'Finish'];
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  return [{ number: 0, cells: header.slice(0, width) }, ...rows];
}
