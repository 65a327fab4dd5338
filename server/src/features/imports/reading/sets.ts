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
  id: string;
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
  bySpelling: Map<string, KnownSet[]>;
}

/** What to look up among the collector's checklists: how the file spells its sets, or else some of its numbers. */
export interface SetsSought {
  spellings: string[];
  numbers: string[];
}

/** For a table of numbers without names, and for one that is ticked off like a checklist. */
export interface SetReading extends SetsSought {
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

const SAMPLED_NUMBERS = 40;

/** Two games may share a code. Names settle which is meant, or else the collector does. */
function chooseSet(
  table: Table,
  spelling: string,
  sets: KnownSet[],
  interview: Interview,
): KnownSet | undefined {
  const names = columnFor(table, 'title')?.sample;
  const hasSomeName = (set: KnownSet): boolean =>
    [...set.names.values()].some((name) => !name || names?.includes(name));
  if (names) return sets.find(hasSomeName) ?? (sets.length === 1 ? sets[0] : undefined);
  const labels = new Map(
    sets.map(({ name, game, year }) => [name, `${name} (${game ?? year ?? 'another'})`]),
  );
  if (labels.size < 2) return sets[0];
  const answer = interview.ask('code', `Which set is “${spelling}”?`, labels, spelling);
  return sets.find(({ name }) => name === answer);
}

export function settleSet(
  table: Table,
  { fileName, knownSets }: { fileName: string; knownSets?: KnownSets },
  interview: Interview,
): SetReading | undefined {
  const numbered = numberColumn(table);
  if (table.own || !numbered) return undefined;
  const [unnamed, ticked] = [!hasNames(table), isTicked(table)];
  if (!unnamed && !ticked) return undefined;
  const group = GROUPS.map((target) => columnFor(table, target)).find((column) => column?.sample.length);
  const asks = !group && (unnamed || numbered.target !== 'issue');
  const ownName = shorten(setNameIn(table.name, fileName), ITEM_LIMITS.title);
  const { likely = [], bySpelling } = knownSets ?? {};
  const offered = bySpelling?.get(ownName)?.length || !unnamed ? [ownName, ...likely] : [...likely, ownName];
  const question = unnamed
    ? 'These rows have numbers but no names. Which set are they from?'
    : 'Which set is this?';
  const assumed = asks
    ? (interview.ask('set', question, new Map(offered.map((name) => [name, name])), table.name) ?? ownName)
    : undefined;
  const written = group
    ? itemRows(table).map(({ cells }) => cells[group.index])
    : [assumed, assumed && ownName];
  const spellings = [...new Set(written)].flatMap((spelling) => spelling || []);
  const known = new Map<string, KnownSet>();
  for (const spelling of assumed ? [assumed] : spellings) {
    const set = chooseSet(table, spelling, bySpelling?.get(spelling) ?? [], interview);
    if (set) known.set(spelling, set);
  }
  const numbers = asks
    ? [...new Set(numbered.sample.map((cell) => numberKey(cell)))].slice(-SAMPLED_NUMBERS)
    : [];
  return { unnamed, ticked, assumed, known, spellings, numbers, kind: [...known.values()][0]?.category };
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
