import type { Category } from '@vitrine/domain/categories';

import { IMPORT_LIMITS, TARGET_LABELS, type Target } from '@vitrine/domain/imports';
import { EXPORTED } from '../own_format.ts';
import { FALSE_FRIENDS, KIND_RETARGETS, SET_CODES, TITLE_STAND_INS } from '../vocabulary/headers.ts';
import { CARD_BRANDS, GAMES_AND_SPORTS, GRADERS, NOT_OWNED } from '../vocabulary/values.ts';
import { folded, keyOf, keys } from '../vocabulary/words.ts';
import { readAmount, readCurrency, readDate, readFlag, readKind, readQuantity, readYear } from './cells.ts';
import { conditionOfWords } from './conditions.ts';
import { meaningsOf } from './headers.ts';
import { columnFor, share, type Column, type Table } from './table.ts';

const most = (passes: (cell: string) => unknown) => (column: Column) => share(column, passes) >= 0.5;
const hasWords = (cell: string): boolean => /\p{L}/u.test(cell) && !/^https?:|^[0-9a-f-]{36}$/i.test(cell);
const isAmount = (cell: string): boolean => readAmount(cell, '.') !== undefined;
const isFlag = (cell: string): boolean => readFlag(cell) !== undefined;
const isCondition = (cell: string): unknown =>
  conditionOfWords(cell, 'general') ?? (GRADERS.test(cell) && /\d/.test(cell));
const variety = ({ sample }: Column): number => new Set(sample).size;

/** What a column's values must look like for its header to be believed. */
const FITS: Partial<Record<Target, (column: Column) => boolean>> = {
  title: (column) => share(column, hasWords) >= 0.3 || /name|title/.test(column.key),
  quantity: (column) =>
    most((cell) => readQuantity(cell) !== undefined)(column) &&
    // An Owned column of ones and zeros is a tick box, and an Amount with decimals is money.
    !(/^(owned|have)$/.test(column.key) && column.sample.every((cell) => Number(cell) <= 1)) &&
    !(column.key === 'amount' && column.sample.some((cell) => /[.,]/.test(cell))),
  number: (column) =>
    !most((cell) => /^\d{11,}$/.test(cell))(column) &&
    (column.key !== 'card' || most((cell) => /\d/.test(cell))(column)),
  year: most(readYear),
  paid: most(isAmount),
  value: most(isAmount),
  askingPrice: most(isAmount),
  currency: most((cell) => readCurrency(cell, 'USD')),
  acquiredOn: (column) => share(column, (cell) => readDate(cell, 'day_first')) >= 0.3,
  category: (column) =>
    most(readKind)(column) &&
    !most((cell) => GAMES_AND_SPORTS.test(folded(cell)) && !/card/i.test(cell))(column),
  game: (column) =>
    /^(sport|tcg|productline)$/.test(column.key) ||
    most((cell) => GAMES_AND_SPORTS.test(folded(cell)))(column),
  condition: (column) => !/^(state|shape|estado|quality)$/.test(column.key) || share(column, isCondition) > 0,
  grade: (column) => !most((cell) => /\D/.test(cell) && isFlag(cell))(column),
  grader: (column) => /grad/.test(column.key) || most((cell) => GRADERS.test(cell))(column),
  location: (column) => !most((cell) => /\D/.test(cell) && isFlag(cell))(column),
  collection: (column) => !most((cell) => /\D/.test(cell) && isFlag(cell))(column),
  status: (column) => column.sample.some((cell) => NOT_OWNED.has(keyOf(cell))) || /status/.test(column.key),
  owned: most(isFlag),
  wanted: most(isFlag),
};

/** For columns with no header, or one in a language that the vocabulary lacks. */
const LOOKS_LIKE: readonly (readonly [Target, (column: Column) => boolean])[] = [
  ['year', (column) => share(column, (cell) => /^(19|20)\d\d$/.test(cell)) > 0.8],
  ['condition', (column) => share(column, (cell) => cell.length > 1 && isCondition(cell)) > 0.7],
  ['maker', (column) => share(column, (cell) => cell.length < 20 && CARD_BRANDS.test(folded(cell))) > 0.6],
  ['barcode', (column) => share(column, (cell) => /^\d{12,13}$/.test(cell)) > 0.8],
  ['number', (column) => share(column, (cell) => /^#\w+$|^\d+\/\d+$/.test(cell)) > 0.8],
];

/** Small whole numbers that vary too much for quantities, and do not just count the rows. */
function holdsCardNumbers(column: Column): boolean {
  const numbers = column.sample.map(Number);
  const rises = numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
  return (
    !rises && variety(column) > numbers.length / 2 && share(column, (cell) => /^\d{1,3}$/.test(cell)) > 0.9
  );
}

const unassigned = (table: Table): Column[] => table.columns.filter(({ target }) => target === 'field');

function assign(table: Table, column: Column | undefined, target: Target): void {
  if (column && !columnFor(table, target)) column.target = target;
}

function assignByHeader(table: Table): void {
  const misleads = ({ key, sample }: Column): boolean =>
    !sample.some((cell) => /[.,$€£]/.test(cell)) &&
    FALSE_FRIENDS.some(
      ({ header, beside }) => header === key && table.columns.some((other) => beside.test(other.key)),
    );
  const isEmpty = (column: Column): number => Number(column.sample.length === 0);
  const candidates = table.columns
    .filter((column) => !misleads(column))
    .flatMap((column) => meaningsOf(column.key).map((meaning) => ({ column, ...meaning })))
    .filter(({ column, target }) => (isEmpty(column) ? target !== 'owned' : (FITS[target]?.(column) ?? true)))
    .toSorted((a, b) => isEmpty(a.column) - isEmpty(b.column) || a.rank - b.rank);
  for (const { column, target } of candidates) if (column.target === 'field') assign(table, column, target);
}

/** A comic is known by its series and issue, so a title beside them is the story's. */
function settleTitle(table: Table): void {
  const title = columnFor(table, 'title');
  const isComic = ['series', 'issue'].every((target) => columnFor(table, target as Target)?.sample.length);
  if (title && (isComic || title.sample.length === 0)) title.target = 'field';
  if (isComic || title?.target === 'title') return;

  const worded = table.columns.filter((column) => share(column, hasWords) >= 0.5);
  const standIn = keys(TITLE_STAND_INS).flatMap((key) => worded.filter((column) => column.key === key))[0];
  // Sheets put the name early, so a later column must be clearly more varied to win.
  const unknown = worded.filter(
    (column) =>
      column.target === 'field' &&
      share(column, (cell) => /\p{L}{3}|[^\0-\u024f]/u.test(cell) && !isFlag(cell)) > 0.7,
  );
  const mostVaried = Math.max(...unknown.map(variety));
  const named = unknown.find(
    (column) => variety(column) >= mostVaried * 0.7 && !/(id|code|url|link|rarity)$/.test(column.key),
  );
  assign(table, standIn ?? named ?? title, 'title');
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
  if (table.knownHeaders < 2)
    for (const [target, looksRight] of LOOKS_LIKE) assign(table, unassigned(table).find(looksRight), target);
  for (const [from, choices] of Object.entries((kind && KIND_RETARGETS[kind]) ?? {})) {
    const column = columnFor(table, from as Target);
    const free = choices.find((target) => !columnFor(table, target));
    if (column && free) column.target = free;
  }
  if (kind === 'trading_cards')
    assign(
      table,
      unassigned(table).find(({ key }) => keys(SET_CODES).includes(key)),
      'set',
    );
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
  settleTitle(table);
  settleBinder(table);
}

export function hasNames(table: Table): boolean {
  return (['title', 'series', 'player'] as const).some((target) => columnFor(table, target)?.sample.length);
}
