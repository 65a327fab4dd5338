import type { NewEntry } from '@vitrine/domain/checklists/checklists';
import { parseEntryLines } from '@vitrine/domain/checklists/entry_lines';
import type { Line } from '../files/sheet.ts';
import { FINISHES } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';

/** An entry, with the set that a column or a title above it names. */
export interface Listed {
  section?: string;
  entry: NewEntry;
}

/** "4", "004/102", "US12", "88BC-1", "RA-AR". */
const NUMBER = /^#?(?:[A-Z]{0,6}-?\d{1,4}[A-Za-z★]{0,2}(?:\/\w+)?|[A-Z\d]{1,8}(?:-[A-Za-z\d]{1,6}){1,2})$/;
const TITLE_ENDING = /(?: set)?(?: check ?list)$|(?<=^base) set$/i;
/** What stands between a title and its cards: "20 cards.", "Parallels:", "Gold – /50 (1:9 packs)". */
const ASIDE = /[.:]$|\/\d|\d:\d|^\d+ cards?\b|^parallels?\b/i;
const SAMPLED_LINES = 2000;
const SAMPLED_COLUMNS = 20;

interface Columns {
  number: number;
  name: number;
  set: number;
  variant: number;
}

function columnsOf(lines: Line[]): Columns | undefined {
  const full = lines.filter(({ cells }) => cells.filter(Boolean).length > 1).slice(0, SAMPLED_LINES);
  const sharesOf = (passes: (cell: string) => boolean): number[] =>
    Array.from(
      { length: SAMPLED_COLUMNS },
      (_, at) => full.filter(({ cells }) => passes(cells[at] ?? '')).length / full.length,
    );
  const number = sharesOf((cell) => NUMBER.test(cell)).findIndex((share) => share > 0.5);
  if (number < 0) return undefined;
  const worded = sharesOf((cell) => /\p{L}{2}/u.test(cell) && !FINISHES.has(keyOf(cell))).map(
    (share) => share > 0.7,
  );
  const variety = (at: number): number => new Set(full.map(({ cells }) => cells[at])).size;
  const [before, after] = [worded.lastIndexOf(true, number - 1), worded.indexOf(true, number + 1)];
  const hasBefore = before >= 0 && before < number;
  const nameComesFirst = hasBefore && (after < 0 || variety(before) > variety(after) * 2);
  return {
    number,
    name: nameComesFirst ? before : after,
    set: hasBefore && !nameComesFirst ? before : -1,
    variant: sharesOf((cell) => FINISHES.has(keyOf(cell))).findIndex((share) => share > 0.5),
  };
}

function entryOf(cells: string[], columns: Columns | undefined): NewEntry | undefined {
  if (!columns) return parseEntryLines(cells.filter(Boolean).join(', '))[0];
  if (cells.filter(Boolean).length < 2) return undefined;
  return {
    number: cells[columns.number],
    name: cells[columns.name]?.replace(/,$/, ''),
    variant: cells[columns.variant],
  };
}

/** A list with no header: columns that are told apart by their cells, or a line for each entry, under titles. */
export function readBareList(lines: Line[]): { listed: Listed[]; hasSetColumn: boolean } {
  const columns = columnsOf(lines);
  const entries = lines.map(({ cells }) => entryOf(cells, columns));
  const areNumbered = entries.filter((entry) => entry?.number).length * 2 > entries.length;
  const listed: Listed[] = [];
  let [section, awaitsTitle]: [string | undefined, boolean] = [undefined, true];
  for (const [at, { cells }] of lines.entries()) {
    const [entry, text] = [entries[at], cells.find(Boolean) ?? ''];
    const isTitle = TITLE_ENDING.test(text);
    if (entry && (columns || !areNumbered || (entry.number && !isTitle && !/^\d+ cards?\.?$/i.test(text)))) {
      listed.push({ entry, section: (columns && cells[columns.set]) || section });
      awaitsTitle = true;
    } else if (isTitle || (awaitsTitle && !ASIDE.test(text)))
      [section, awaitsTitle] = [text.replace(TITLE_ENDING, ''), false];
  }
  return { listed, hasSetColumn: columns !== undefined && columns.set >= 0 };
}
