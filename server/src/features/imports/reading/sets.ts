import { numberKey } from '@vitrine/domain/collections/identity_keys';
import { GROUP_DETAIL, groupOf, type Details } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import type { Category } from '@vitrine/domain/core/categories';
import { readFlag, shorten } from './cells.ts';
import { isCountOfOwned } from './copies.ts';
import type { Interview } from './interview.ts';
import { setNameIn } from './list_name.ts';
import type { RowCells } from './row_cells.ts';
import { columnFor, hasNames, itemRows, numberColumn, type Table } from './table.ts';

/** A checklist, as far as it names rows. */
export interface KnownSet {
  name: string;
  category: Category;
  game?: string;
  year?: number;
  /** By `numberKey`. */
  names: Map<string, string>;
}

export interface KnownSets {
  /** The names of checklists that have the file's numbers, the likeliest first. */
  likely: string[];
  bySpelling: Map<string, KnownSet>;
}

/** For a table of numbers without names, and for one that is ticked off like a checklist. */
export interface SetReading {
  unnamed: boolean;
  ticked: boolean;
  /** The set of the rows that name none. */
  assumed?: string;
  kind?: Category;
  known: Map<string, KnownSet>;
}

const GROUPS = ['set', 'series', 'line'] as const;

function isTicked(table: Table): boolean {
  const rows = itemRows(table);
  const [owned, wanted, counts] = (['owned', 'wanted', 'quantity'] as const).map((target) =>
    columnFor(table, target),
  );
  const isNone = (cell = ''): boolean => cell === '0' || (!cell && isCountOfOwned(counts));
  const lacking = rows.filter(
    ({ cells }) =>
      (owned && !readFlag(cells[owned.index] ?? '')) ||
      (wanted && !wanted.header && readFlag(cells[wanted.index] ?? '')) ||
      (counts && isNone(cells[counts.index])),
  );
  // A stock list may have a few zeros.
  return lacking.length > (owned || wanted || isCountOfOwned(counts) ? 0 : Math.max(1, rows.length / 10));
}

export function settleSet(
  table: Table,
  { fileName, knownSets }: { fileName: string; knownSets?: KnownSets },
  interview: Interview,
): SetReading | undefined {
  if (table.own || !numberColumn(table)) return undefined;
  const reading = {
    unnamed: !hasNames(table),
    ticked: isTicked(table),
    known: knownSets?.bySpelling ?? new Map(),
  };
  if (!reading.unnamed && !reading.ticked) return undefined;
  if (numberColumn(table)?.target === 'issue' && !reading.unnamed) return reading;
  const [named] = GROUPS.flatMap((target) => columnFor(table, target)?.sample[0] ?? []);
  if (named) return { ...reading, kind: knownSets?.bySpelling.get(named)?.category };
  const ownName = shorten(setNameIn(table.name, fileName), ITEM_LIMITS.title);
  const answer = interview.ask(
    'set',
    reading.unnamed ? 'These rows have numbers but no names. Which set are they from?' : 'Which set is this?',
    new Map([...(knownSets?.likely ?? []), ownName].map((name) => [name, name])),
    table.name,
  );
  const known = knownSets?.bySpelling.get(answer ?? ownName);
  return { ...reading, assumed: answer ?? ownName, kind: known?.category };
}

export const setIn = (cells: RowCells, { assumed }: SetReading): string | undefined =>
  GROUPS.map((target) => cells.peek(target)).find(Boolean) ?? assumed;

export const numberIn = (cells: RowCells): string | undefined =>
  cells.peek('number') ?? cells.peek('issue') ?? cells.peek('boxNumber');

/** The name that its checklist gives a row, or else "Tides #2". */
export function nameByNumber(cells: RowCells, sets?: SetReading): string | undefined {
  if (!sets?.unnamed) return undefined;
  const [set, number] = [setIn(cells, sets), numberIn(cells)];
  if (!set || !number) return undefined;
  const known = sets.known.get(set);
  return known?.names.get(numberKey(number)) || `${known?.name ?? set} #${number.replace(/^#/, '')}`;
}

export function addSetFacts(
  facts: { details: Details; year?: number | null },
  cells: RowCells,
  sets: SetReading,
  kind: Category = 'other',
): void {
  const set = setIn(cells, sets);
  if (!set) return;
  const known = sets.known.get(set);
  if (!groupOf(facts.details)) facts.details[GROUP_DETAIL[kind] ?? 'set'] = known?.name ?? set;
  if (!sets.unnamed) return;
  facts.year ??= known?.year;
  if (known?.game) facts.details.game ??= known.game;
}
