import type { Target } from '@vitrine/domain/collections/imports';
import { OWN_PRICES, WHEN_OR_FOR_HOW_MUCH } from '../vocabulary/headers.ts';
import {
  CARD_BRANDS,
  FINISHES,
  GAMES_AND_SPORTS,
  GRADERS,
  NOT_OWNED,
  OWNED,
  RARITIES,
} from '../vocabulary/values.ts';
import { folded, keyOf, keys } from '../vocabulary/words.ts';
import {
  plainIdentifier,
  readAmount,
  readCurrency,
  readDate,
  readFlag,
  readKind,
  readYear,
} from './cells.ts';
import { conditionOfWords } from './conditions.ts';
import { copiesIn, countBeforeRemark } from './copies.ts';
import { lookLikeCounts } from './counted_list.ts';
import { numbersInRun } from './number_runs.ts';
import { share, type Column } from './table.ts';

export const most = (passes: (cell: string) => unknown) => (column: Column) => share(column, passes) >= 0.5;
export const hasWords = (cell: string): boolean =>
  /\p{L}/u.test(cell) && !/^https?:|^[0-9a-f-]{36}$/i.test(cell);
/** Some apps write -1 for a price that they do not know. */
const isAmount = (cell: string): boolean => /^-1(\.0+)?$/.test(cell) || readAmount(cell, '.') !== undefined;
/** Among the prices there may be many a "gift" or "traded". */
const holdsAmounts = (column: Column): boolean => share(column, isAmount) >= 0.25;
export const isFlag = (cell: string): boolean => readFlag(cell) !== undefined;
const isCondition = (cell: string): unknown =>
  conditionOfWords(cell, 'general') ?? (GRADERS.test(cell) && /\d/.test(cell));
const holdsTicks = most((cell) => /\D/.test(cell) && isFlag(cell));
const namesCardBrands = most((cell) => CARD_BRANDS.test(folded(cell)));
export const variety = ({ sample }: Column): number => new Set(sample).size;
const OWN_PRICE_KEYS = keys(OWN_PRICES);
export const isOwnPrice = (column: Column): boolean =>
  OWN_PRICE_KEYS.includes(column.key) && holdsAmounts(column);
export const holdsFinishes = (column: Column): boolean =>
  share(column, (cell) => FINISHES.has(keyOf(cell))) > 0.8;
export const holdsLabels = most((cell) => FINISHES.has(keyOf(cell)) || RARITIES.has(keyOf(cell)));
/** "Issues" may also be what is wrong with a piece. */
const holdsRuns = most((cell) => numbersInRun(cell) ?? /^#?\d{1,4}$/.test(cell));

/** As a set numbers its pieces: "7", "007/102", "TG12". An app's product ids are longer. */
export const holdsSetNumbers = (column: Column): boolean =>
  /^(?:(?:card|local)?id|index|n)?$/.test(column.key) &&
  share(column, (cell) => /^#?[A-Z]{0,4}-?\d{1,3}[a-z]?(?:\/\w+)?$/.test(plainIdentifier(cell))) > 0.9 &&
  variety(column) * 4 > column.sample.length;

/** What a column's values must look like for its header to be believed. */
export const FITS: Partial<Record<Target, (column: Column) => boolean>> = {
  title: (column) => share(column, hasWords) >= 0.3 || /name|title/.test(column.key),
  quantity: (column) =>
    most((cell) => (countBeforeRemark(cell) ?? copiesIn(cell, column.key)) !== undefined)(column) &&
    // An Owned column of ones and zeros is a tick box, and an Amount with decimals is money.
    !(/^(owned|have)$/.test(column.key) && column.sample.every((cell) => Number(cell) <= 1)) &&
    !(column.key === 'amount' && column.sample.some((cell) => /[.,]/.test(cell))),
  number: (column) =>
    (!/(?:numbers|nos)$/.test(column.key) || holdsRuns(column)) &&
    !most((cell) => /^\d{11,}$/.test(cell))(column) &&
    (column.key !== 'card' ||
      most((cell) => /\d/.test(cell) && !/ .*\p{L}{3}|\p{L}{4} /u.test(cell))(column)),
  // To a collector of old cards, an issue is a set.
  set: (column) => column.key !== 'issue' || namesCardBrands(column),
  issue: (column) =>
    /(?:s|owned)$/.test(column.key) && column.key !== 'iss' ? holdsRuns(column) : !namesCardBrands(column),
  year: most(readYear),
  paid: (column) =>
    holdsAmounts(column) &&
    (!keys(WHEN_OR_FOR_HOW_MUCH).includes(column.key) ||
      [column.header, ...column.sample].some((text) => readCurrency(text, 'USD'))),
  value: holdsAmounts,
  askingPrice: holdsAmounts,
  currency: most((cell) => readCurrency(cell, 'USD')),
  acquiredOn: (column) => share(column, (cell) => readDate(cell, 'day_first')) >= 0.3,
  category: (column) =>
    most(readKind)(column) &&
    !most((cell) => GAMES_AND_SPORTS.test(folded(cell)) && !/card/i.test(cell))(column),
  game: (column) =>
    /^(sport|tcg|productline)$/.test(column.key) ||
    most((cell) => GAMES_AND_SPORTS.test(folded(cell)))(column),
  condition: (column) => !/^(state|shape|estado|quality)$/.test(column.key) || share(column, isCondition) > 0,
  grade: (column) => !holdsTicks(column),
  grader: (column) =>
    column.key === 'graded'
      ? column.sample.some((cell) => GRADERS.test(cell)) && !column.sample.some((cell) => /\d/.test(cell))
      : /grad/.test(column.key) || most((cell) => GRADERS.test(cell))(column),
  authenticator: (column) => !holdsTicks(column),
  location: (column) => !holdsTicks(column),
  collection: (column) => !holdsTicks(column),
  status: (column) =>
    column.sample.some((cell) => NOT_OWNED.has(keyOf(cell))) ||
    /status/.test(column.key) ||
    NOT_OWNED.has(column.key),
  note: (column) => !most((cell) => /^\d\d?([.,]5)?$/.test(cell))(column),
  player: most(hasWords),
  owned: (column) => most(isFlag)(column) && !column.sample.some((cell) => Number(cell) > 1),
  wanted: most(isFlag),
};

/** Values that say what their column is, whatever its header. */
export const SPEAK_FOR_THEMSELVES: readonly (readonly [Target, (column: Column) => boolean])[] = [
  [
    'status',
    (column) =>
      share(column, (cell) => OWNED.has(keyOf(cell))) > 0.2 &&
      share(column, (cell) => NOT_OWNED.has(keyOf(cell))) > 0,
  ],
  ['grader', (column) => share(column, (cell) => /^(psa|bgs|sgc|cgc|cbcs|raw)$/i.test(cell)) > 0.8],
];

/** For columns with no header, or one in a language that the vocabulary lacks. */
export const LOOKS_LIKE: readonly (readonly [Target, (column: Column) => boolean])[] = [
  ['year', (column) => share(column, (cell) => /^(19|20)\d\d$/.test(cell)) > 0.8],
  ['condition', (column) => share(column, (cell) => cell.length > 1 && isCondition(cell)) > 0.7],
  [
    'maker',
    (column) => share(column, (cell) => /^\D{1,19}$/.test(cell) && CARD_BRANDS.test(folded(cell))) > 0.6,
  ],
  ['quantity', (column) => share(column, (cell) => /^[x×] ?\d{1,3}$|^\d{1,3} ?[x×]$/.test(cell)) > 0.8],
  ['barcode', (column) => share(column, (cell) => /^\d{12,13}$/.test(cell)) > 0.8],
  ['number', (column) => share(column, (cell) => /^#\w+$|^\d+\/\d+$/.test(cell)) > 0.8],
];

/** With no header, counts are believed only where lists put them: before the name. */
export function holdsCounts({ index, sample }: Column): boolean {
  return index === 0 && sample.every((cell) => /^[1-9]\d?$/.test(cell)) && lookLikeCounts(sample.map(Number));
}

/** 1, 2, 3 and so on, in equal steps because the sample takes them. */
export function numbersTheRows({ sample }: Column): boolean {
  const step = Number(sample[1]) - 1;
  return step > 0 && sample.every((cell, index) => Number(cell) === 1 + index * step);
}

/** Small whole numbers that vary too much for quantities, and do not just count the rows. */
export function holdsCardNumbers(column: Column): boolean {
  const numbers = column.sample.map(Number);
  const rises = numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
  return (
    !rises && variety(column) > numbers.length / 2 && share(column, (cell) => /^\d{1,3}$/.test(cell)) > 0.9
  );
}
