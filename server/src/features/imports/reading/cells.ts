import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { parseDate, type DateOrder } from '@vitrine/domain/core/dates';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { parseFigure } from '@vitrine/domain/core/money';
import { KIND_LABELS, KIND_WORDS } from '../vocabulary/kinds.ts';
import { COUNT_WORDS, CURRENCY_CODES, CURRENCY_MARKS, DOLLARS, NO, YES } from '../vocabulary/values.ts';
import { folded, keyOf, meanings } from '../vocabulary/words.ts';

export type DecimalMark = '.' | ',';

const OUR_KINDS = meanings<Category>(CATEGORY_LABELS);
const LONGEST_NUMBER = 40;

export const isNumeric = (cell = ''): boolean => /\p{Nd}/u.test(cell) && !/\p{L}/u.test(cell);

/** Never cuts a character in two. */
export function cutAt(text: string, max: number): string {
  return text.slice(0, max).replace(/[\ud800-\udbff]$/, '');
}

export function shorten(text: string, max: number): string {
  return text.length <= max ? text : `${cutAt(text, max - 1).trimEnd()}…`;
}

/** In ordinary digits, and with no exponent. */
function plainNumber(cell: string): string {
  return /^\d(\.\d+)?e[+-]\d\d?$/i.test(cell)
    ? String(Number(Number(cell).toFixed(2)))
    : cell.normalize('NFKC');
}

/** Scripts write whole numbers as "12.0". */
export const plainIdentifier = (cell: string): string =>
  /^(?!\w+$)[\p{Nd}.E+]+$/iu.test(cell) ? plainNumber(cell).replace(/^(\d+)\.0$/, '$1') : cell;

/** A spreadsheet that has lost a date's format shows its count of days. */
export function readDate(cell: string, order?: DateOrder): string | undefined {
  if (/^[2-5]\d{4}(\.\d+)?$/.test(cell))
    return new Date(Date.UTC(1899, 11, 30 + Number(cell))).toISOString().slice(0, 10);
  const parsed = parseDate(cell, order);
  return 'date' in parsed ? parsed.date : undefined;
}

/** "3", "3x", "x3", "3.0", "3 pcs", "1,000", "three". */
export function readQuantity(cell: string): number | undefined {
  const spelt = COUNT_WORDS.indexOf(cell.toLowerCase());
  if (spelt >= 0) return spelt;
  const digits =
    /^[x×]? ?(-?\d{1,3}(?:[,. ]\d{3})+|-?\d+)(?:[.,]0{1,2})? ?(?:[x×]|pcs?\.?|stk\.?|copies|copy)?$/i.exec(
      plainNumber(cell),
    )?.[1];
  const quantity = Number(digits?.replace(/^(\d+)\.000$/, '$1').replace(/[,. ]/g, ''));
  return quantity <= ITEM_LIMITS.quantity ? quantity : undefined;
}

/** The year of "1986", "Jan 1986" or "1986-87". */
export function readYear(cell: string): number | undefined {
  const year = /(?<!\d)(?:1[5-9]|2[01])\d\d(?!\d)/.exec(plainNumber(cell))?.[0];
  return year ? Number(year) : undefined;
}

export function readFlag(cell: string): boolean | undefined {
  const key = keyOf(cell);
  if (NO.has(key) || /^[✗✘❌☐]\ufe0f?$/u.test(cell)) return false;
  return YES.has(key) || /^(\d+|[✓✔☑✅√☒]\ufe0f?)$/u.test(cell) ? true : undefined;
}

export function readKind(cell: string): Category | undefined {
  const key = keyOf(cell);
  const text = folded(cell);
  return OUR_KINDS.get(key) ?? KIND_LABELS.get(key) ?? KIND_WORDS.find(([, words]) => words.test(text))?.[0];
}

/** The currency that a cell or a header names. A bare "$" is the marketplace's dollar, if it has one. */
export function readCurrency(text: string, marketCurrency: string): string | undefined {
  if (!/[^\d., ]/.test(text)) return undefined;
  const code = text
    .toUpperCase()
    .match(/(?<![A-Z])[A-Z]{3}(?![A-Z])/g)
    ?.find((word) => CURRENCY_CODES.has(word) && word !== 'ALL' && word !== 'TOP');
  const marked = code ?? CURRENCY_MARKS.find(([mark]) => mark.test(text))?.[1];
  if (marked || !text.includes('$')) return marked;
  return DOLLARS.includes(marketCurrency) ? marketCurrency : 'USD';
}

/** The decimal mark that an amount proves. "1.234" proves none. */
export function decimalMarkShownBy(cell: string): DecimalMark | undefined {
  return /([.,])(?:\d{1,2}|\d{4,})\D*$/.exec(cell.slice(0, LONGEST_NUMBER))?.[1] as DecimalMark | undefined;
}

/** "1.234" is a thousand and more in Berlin, and little over one in Boston. */
export function isDoubtfulAmount(cell: string): boolean {
  return /^\D*[1-9]\d{0,2}\.\d{3}\D*$/.test(cell);
}

/** In cents. Unlike a typed price, a sheet's may have any number of decimals. */
export function readAmount(cell: string, decimalMark?: DecimalMark): number | undefined {
  if (cell.length > LONGEST_NUMBER || (!decimalMark && isDoubtfulAmount(cell))) return undefined;
  const plain = plainNumber(cell)
    .replace(/^(?:~|≈|approx\.?|about|ca\.) ?/i, '')
    .replace(/ ?Ft$/, '')
    .replace(/^([A-Z]{1,3}) \$/, '$1$$')
    .replace(/(?<![\d.,])\d+(?:\.\d\d?)?k$/i, (thousands) => String(Math.round(parseFloat(thousands) * 1000)))
    .replace(/\s*(?:\/? ?ea(?:ch|\.)?|apiece|euros?|円|(?:[.,]-+ ?)?kč|[.,]-+)(?=\s*€?$)/i, '')
    .replace(/(\d+)([.,])(\d{3,})(?![\d.,])/, (all, whole: string, mark: string, fraction: string) => {
      const isFraction = fraction.length > 3 || mark === decimalMark || whole === '0';
      return isFraction
        ? (Math.round(Number(`${whole}.${fraction}e2`)) / 100)
            .toFixed(2)
            .padStart(whole.length + 3, '0')
            .replace('.', mark)
        : all;
    });
  const amount = parseFigure(plain);
  return 'cents' in amount ? amount.cents : undefined;
}
