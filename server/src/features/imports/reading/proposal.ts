import type { Category } from '@vitrine/domain/core/categories';
import { IMPORT_LIMITS, TARGET_LABELS, type Target } from '@vitrine/domain/collections/imports';
import { EXPORTED } from '../own_format.ts';
import {
  FALSE_FRIENDS,
  GROUP_NAMES,
  KIND_RETARGETS,
  SET_CODES,
  SHARED_TARGETS,
  TITLE_STAND_INS,
} from '../vocabulary/headers.ts';
import { keyOf, keys } from '../vocabulary/words.ts';
import { readKind } from './cells.ts';
import {
  FITS,
  hasWords,
  holdsCardNumbers,
  holdsCounts,
  holdsFinishes,
  holdsLabels,
  holdsSetNumbers,
  isFlag,
  isOwnPrice,
  LOOKS_LIKE,
  most,
  numbersTheRows,
  SPEAK_FOR_THEMSELVES,
  variety,
} from './column_values.ts';
import { finishCounts } from './copies.ts';
import { meaningsOf, withoutFiller } from './headers.ts';
import { columnFor, hasNames, numberColumn, share, type Column, type Table } from './table.ts';
import { newestOf, withoutDate } from './value_date.ts';

const LIST_TITLES: readonly Target[] = ['collection', 'location', 'note'];

const unassigned = (table: Table): Column[] => table.columns.filter(({ target }) => target === 'field');

function assign(table: Table, column: Column | undefined, target: Target): void {
  if (column && !columnFor(table, target)) column.target = target;
}

function assignByHeader(table: Table): void {
  const misleads = ({ key, sample }: Column): boolean =>
    !sample.some((cell) => /[.,$€£]/.test(cell)) &&
    FALSE_FRIENDS.some(
      ({ header, beside }) =>
        header === withoutFiller(key) && table.columns.some((other) => beside.test(other.key)),
    );
  const isEmpty = (column: Column): number => Number(column.sample.length === 0);
  const candidates = table.columns
    .filter((column) => !misleads(column))
    .flatMap((column) => meaningsOf(column.key).map((meaning) => ({ column, ...meaning })))
    .filter(({ column, target }) => (isEmpty(column) ? target !== 'owned' : (FITS[target]?.(column) ?? true)))
    .map((candidate) => ({
      ...candidate,
      countsRows: Number(
        candidate.target === 'number' && candidate.column.index === 0 && numbersTheRows(candidate.column),
      ),
      // Of a name in two languages, the one that more rows have.
      names: candidate.target === 'title' ? candidate.column.sample.length : 0,
    }))
    .toSorted(
      (a, b) =>
        isEmpty(a.column) - isEmpty(b.column) ||
        a.countsRows - b.countsRows ||
        a.rank - b.rank ||
        b.names - a.names,
    );
  for (const { column, target } of candidates) {
    if (column.target !== 'field') continue;
    if (SHARED_TARGETS.includes(target) && !isEmpty(column)) column.target = target;
    else assign(table, column, target);
  }
  for (const column of unassigned(table).filter(isOwnPrice)) column.target = 'value';
  for (const [target, fits] of SPEAK_FOR_THEMSELVES) assign(table, unassigned(table).find(fits), target);
  for (const column of finishCounts(table)) column.target = 'field';
}

/** A column may be headed only "As of 2026-08-26", and a sheet may gain one for each day that it was priced. */
function settleDatedValues(table: Table): void {
  const proposed = table.columns.find((column) => column.target === 'value' && !isOwnPrice(column));
  const isAlike = (column: Column): boolean =>
    proposed ? withoutDate(column) === withoutDate(proposed) : /^as (?:of|at)\b/.test(withoutDate(column));
  const newest = newestOf(
    table.columns.filter(
      (column) =>
        (column === proposed || column.target === 'field') && isAlike(column) && FITS.value?.(column),
    ),
  );
  if (!newest) return;
  if (proposed) proposed.target = 'field';
  newest.target = 'value';
}

/** A comic is known by its series and issue, so a title beside them is the story's. */
function settleTitle(table: Table, kind: Category | undefined): void {
  const title = columnFor(table, 'title');
  const isComic = ['series', 'issue'].every((target) => columnFor(table, target as Target)?.sample.length);
  if (title && (isComic || title.sample.length === 0)) title.target = 'field';
  if (isComic || title?.target === 'title') return;

  const worded = table.columns.filter((column) => share(column, hasWords) >= 0.5);
  const standIns = [...keys(TITLE_STAND_INS), ...(kind === 'trading_cards' ? [] : keys(GROUP_NAMES))];
  const standIn = standIns.flatMap((key) => worded.filter((column) => column.key === key))[0];
  // Sheets put the name early, so a later column must be clearly more varied to win.
  const unknown = worded.filter(
    (column) =>
      column.target === 'field' &&
      !holdsLabels(column) &&
      // A few words that keep coming back are labels.
      (table.knownHeaders < 2 || variety(column) > column.sample.length / 4) &&
      share(column, (cell) => /\p{L}{3}|[^\0-\u024f]/u.test(cell) && !isFlag(cell)) > 0.7,
  );
  const mostVaried = Math.max(...unknown.map(variety));
  const named = unknown.find(
    (column) => variety(column) >= mostVaried * 0.7 && !/(id|code|url|link|rarity)$/.test(column.key),
  );
  // Over a list of one column, "My binder" is only its title.
  const alone =
    table.columns.length === 1 ? worded.find(({ target }) => LIST_TITLES.includes(target)) : undefined;
  assign(table, standIn ?? named ?? title ?? alone, 'title');
}

/** "Blue, p. 12" is a place in a binder, and makes no collection. */
function settleBinder(table: Table): void {
  const binder = columnFor(table, 'collection');
  if (!binder) return;
  const names = new Set(table.rows.map(({ cells }) => cells[binder.index])).size;
  const isPlace = most((cell) => /^\d+$|\b(p|pg|page|seite|slot|row)\.? ?\d/i.test(cell))(binder);
  if (!isPlace && names <= Math.min(IMPORT_LIMITS.collections, Math.max(10, table.rows.length / 3))) return;
  binder.target = 'field';
  assign(table, binder, 'location');
}

/** Sets the target of each column. */
export function proposeTargets(table: Table, kind: Category | undefined): void {
  if (table.own) {
    for (const target of [...EXPORTED, 'photos'] as const)
      assign(
        table,
        table.columns.find(({ header }) => keyOf(header) === keyOf(TARGET_LABELS[target])),
        target,
      );
    return;
  }
  assignByHeader(table);
  settleDatedValues(table);
  if (table.knownHeaders === 0) assign(table, unassigned(table).find(holdsCounts), 'quantity');
  if (table.knownHeaders < 2 && table.columns.length > 1)
    for (const [target, looksRight] of LOOKS_LIKE) assign(table, unassigned(table).find(looksRight), target);
  for (const [from, choices] of Object.entries((kind && KIND_RETARGETS[kind]) ?? {})) {
    const column = columnFor(table, from as Target);
    const free = choices.find((target) => !columnFor(table, target));
    if (column && free) column.target = free;
  }
  if (kind === 'trading_cards')
    assign(
      table,
      keys(SET_CODES).flatMap((code) => unassigned(table).filter(({ key }) => key === code))[0],
      'set',
    );
  // With no price paid beside it, a comic's bare "Date" is the one on its cover.
  const dated = columnFor(table, 'acquiredOn');
  if (kind === 'comics' && dated?.key === 'date' && !columnFor(table, 'paid')) assign(table, dated, 'year');
  // In a list of figures, the category "Games" is a line of figures.
  const kinds = columnFor(table, 'category');
  if (kind === 'vinyl_figures' && kinds && !kinds.sample.some((cell) => readKind(cell) === kind))
    kinds.target = 'field';
  if (kind === 'vinyl_figures')
    assign(
      table,
      unassigned(table).find(({ key }) => key === 'category'),
      'line',
    );
  if (kind === 'trading_cards' && table.knownHeaders === 0)
    assign(table, unassigned(table).find(holdsCardNumbers), 'number');
  assign(
    table,
    unassigned(table).find((column) => /^(?:typ[eo]?|art|)$/.test(column.key) && holdsFinishes(column)),
    'variant',
  );
  // A publisher's series is numbered in issues.
  if (!kind && columnFor(table, 'series') && columnFor(table, 'publisher') && !columnFor(table, 'title'))
    assign(table, columnFor(table, 'number'), 'issue');
  settleTitle(table, kind);
  if (!hasNames(table) && !numberColumn(table))
    assign(table, unassigned(table).find(holdsSetNumbers), 'number');
  settleBinder(table);
}
