import { formatDate, parseDate } from '@vitrine/domain/core/dates';
import type { Interview } from './interview.ts';
import type { Column, Table } from './table.ts';

const DATE =
  /\d{4}[-_ /]\d\d[-_ /]\d\d|\d\d?[./-]\d\d?[./-]\d{2,4}|\d\d?(?:st|nd|rd|th|\.)? \p{L}{3,9}\.? \d{4}|\p{L}{3,9}\.? \d\d?(?:st|nd|rd|th)?,? \d{4}/u;
const DATES_PRICES = /\b(?:as of|as at|prices|values|stand)\b/i;

const parseWritten = (written: string): ReturnType<typeof parseDate> =>
  parseDate(written.replace(/^(\d{4}).(\d\d)./, '$1-$2-'));

/** Of columns that give the values of different days. Where a date is unclear, the last counts as the newest. */
export function newestOf(columns: Column[]): Column | undefined {
  const dated = columns.flatMap((column) => {
    const written = DATE.exec(column.header)?.[0];
    const parsed = written && parseWritten(written);
    return parsed ? { column, day: 'date' in parsed ? parsed.date : '' } : [];
  });
  if (dated.every(({ day }) => day)) dated.sort((a, b) => a.day.localeCompare(b.day));
  return dated.at(-1)?.column;
}

export const withoutDate = ({ header }: Column): string => header.replace(DATE, '').trim().toLowerCase();

/** The day that a header such as "Market price (as of 2026-08-26)" gives its values, or a line above it does. */
export function settleValueDate(table: Table, interview: Interview): string | undefined {
  const headers = table.columns.filter(({ target }) => target === 'value').map(({ header }) => header);
  if (headers.length === 0) return undefined;
  const written = DATE.exec(
    [...headers, DATES_PRICES.test(table.caption) ? table.caption : ''].join('\n'),
  )?.[0];
  if (!written) return undefined;
  const parsed = parseWritten(written);
  if ('date' in parsed) return parsed.date;
  if (!parsed.readings) return undefined;
  const { month_first, day_first } = parsed.readings;
  const order = interview.ask('valueDate', `The values are as of ${written}. Which day is that?`, {
    month_first: formatDate(month_first, 'long'),
    day_first: formatDate(day_first, 'long'),
  });
  return order && parsed.readings[order];
}
