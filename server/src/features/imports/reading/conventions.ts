import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { dateOrderShownBy, formatDate, parseDate, type DateOrder } from '@vitrine/domain/core/dates';
import { NO_CURRENCY } from '@vitrine/domain/core/money';
import type { CodePage } from '../files/encodings.ts';
import { COMMON_CURRENCIES } from '../vocabulary/values.ts';
import {
  decimalMarkShownBy,
  isDoubtfulAmount,
  readAmount,
  readCurrency,
  readKind,
  shorten,
  type DecimalMark,
} from './cells.ts';
import type { Interview } from './interview.ts';
import { columnFor, MONEY, type Column, type Table } from './table.ts';

/** What holds for a whole table: found in its cells, or else asked. */
export interface Conventions {
  kind?: Category;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  currency?: string;
}

const SHOWN_CELLS = 3;

/** Readings that spell the same, or that leave holes, are not worth a place among the options. */
export function askEncoding(codePages: CodePage[], interview: Interview, chosen?: string): void {
  const offered = codePages.filter(
    ({ id, cells }, index) =>
      index === 0 ||
      id === chosen ||
      (!/[\ufffd\x80-\x9f\ue000-\uf8ff]/.test(cells.join()) &&
        codePages.findIndex((other) => other.cells.join() === cells.join()) === index),
  );
  const labelOf = ({ id, name, cells }: CodePage): string =>
    `${cells
      .slice(0, SHOWN_CELLS)
      .map((cell) => shorten(cell, 30))
      .join(', ')} · ${name} (${id})`;
  if (offered.length > 0)
    interview.ask(
      'encoding',
      'This file does not say which alphabet it uses. Which of these reads right?',
      new Map(offered.map((codePage) => [codePage.id, labelOf(codePage)])),
    );
}

function cellsOf(table: Table, column: Column | undefined): string[] {
  if (!column) return [];
  return [
    ...new Set(table.rows.map(({ cells, notAnItem }) => (notAnItem ? '' : (cells[column.index] ?? '')))),
  ].filter(Boolean);
}

function onlyOne<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinct = new Set(values.filter((value) => value !== undefined));
  return distinct.size === 1 ? [...distinct][0] : undefined;
}

export function settleKind(
  table: Table,
  evident: Category | undefined,
  interview: Interview,
): Category | undefined {
  const column = columnFor(table, 'category');
  const everyRowSays =
    column &&
    table.rows.every((row) => row.notAnItem || row.cells[column.index]) &&
    cellsOf(table, column).every(readKind);
  if (evident || everyRowSays) return evident;
  const subject = column
    ? `the rows that “${column.name}” leaves unclear`
    : table.name
      ? `“${table.name}”`
      : 'this file';
  return interview.ask('kind', `What kind of collectible is in ${subject}?`, CATEGORY_LABELS, table.name);
}

function settleDateOrder(table: Table, interview: Interview): DateOrder | undefined {
  const column = columnFor(table, 'acquiredOn');
  const dates = cellsOf(table, column);
  for (const typed of dates) {
    const parsed = parseDate(typed);
    if (!('readings' in parsed) || !parsed.readings) continue;
    const elsewhere = table.columns.flatMap(({ sample }) =>
      sample.filter((cell) => /^\d+[/-]\d+[/-]\d{4}/.test(cell)),
    );
    const { month_first, day_first } = parsed.readings;
    return (
      onlyOne(dates.map(dateOrderShownBy)) ??
      onlyOne(elsewhere.map(dateOrderShownBy)) ??
      interview.ask('dateOrder', `“${column?.name}” holds ${shorten(typed, 30)}. Which is it?`, {
        month_first: formatDate(month_first, 'long'),
        day_first: formatDate(day_first, 'long'),
      })
    );
  }
  return undefined;
}

function settleDecimalMark(table: Table, amounts: string[], interview: Interview): DecimalMark | undefined {
  const shown = onlyOne(amounts.map(decimalMarkShownBy)) ?? table.decimalMark;
  const doubtful = amounts.find((cell) => cell.length < 30 && isDoubtfulAmount(cell));
  if (shown || !doubtful) return shown;
  const answer = interview.ask('decimalMark', `A price is written ${doubtful}. What does the dot mark?`, {
    thousands: 'Thousands',
    decimals: 'Decimals',
  });
  return answer && (answer === 'decimals' ? '.' : ',');
}

function settleCurrency(table: Table, marketCurrency: string, interview: Interview): string | undefined {
  const prices = table.columns.filter(({ target }) => MONEY.includes(target));
  const currencies = columnFor(table, 'currency');
  const named = (text = ''): string | undefined => readCurrency(text, marketCurrency);
  const unstated = prices.find(
    ({ index, header }) =>
      !named(header) &&
      table.rows.some(({ cells, notAnItem }) => {
        const cell = cells[index];
        return (
          cell &&
          !notAnItem &&
          !(currencies && cells[currencies.index]) &&
          !named(cell) &&
          readAmount(cell, '.')
        );
      }),
  );
  if (!unstated) return undefined;
  const stated = [
    ...prices.flatMap((column) => [column.header, ...cellsOf(table, column)]),
    ...cellsOf(table, currencies),
  ].map(named);
  const offered = [
    ...new Set([marketCurrency, ...stated.filter((code) => code !== undefined), ...COMMON_CURRENCIES]),
  ];
  return (
    onlyOne(stated) ??
    interview.ask(
      'currency',
      `Which currency is “${unstated.name}” in?`,
      Object.fromEntries(offered.map((code) => [code, code])),
    ) ??
    NO_CURRENCY
  );
}

export function settleConventions(
  table: Table,
  marketCurrency: string,
  interview: Interview,
): Omit<Conventions, 'kind'> {
  const amounts = table.columns
    .filter(({ target }) => MONEY.includes(target))
    .flatMap((column) => cellsOf(table, column));
  return {
    dateOrder: settleDateOrder(table, interview),
    decimalMark: settleDecimalMark(table, amounts, interview),
    currency: settleCurrency(table, marketCurrency, interview),
  };
}
