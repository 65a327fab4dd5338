import { formatDate, parseDate } from '@vitrine/domain/core/dates';
import type { Interview } from './interview.ts';
import type { Table } from './table.ts';

const DATE =
  /\d{4}[-_ /]\d\d[-_ /]\d\d|\d\d?[./-]\d\d?[./-]\d{2,4}|\d\d? \p{L}{3,9}\.? \d{4}|\p{L}{3,9}\.? \d\d?,? \d{4}/u;
const DATES_PRICES = /\b(?:as of|as at|prices|values|stand)\b/i;

/** The day that a header such as "Market price (as of 2026-08-26)" gives its values, or a line above it does. */
export function settleValueDate(table: Table, interview: Interview): string | undefined {
  const headers = table.columns.filter(({ target }) => target === 'value').map(({ header }) => header);
  if (headers.length === 0) return undefined;
  const written = DATE.exec(
    [...headers, DATES_PRICES.test(table.caption) ? table.caption : ''].join('\n'),
  )?.[0];
  if (!written) return undefined;
  const parsed = parseDate(written.replace(/^(\d{4}).(\d\d)./, '$1-$2-'));
  if ('date' in parsed) return parsed.date;
  if (!parsed.readings) return undefined;
  const { month_first, day_first } = parsed.readings;
  const order = interview.ask('valueDate', `The values are as of ${written}. Which day is that?`, {
    month_first: formatDate(month_first, 'long'),
    day_first: formatDate(day_first, 'long'),
  });
  return order && parsed.readings[order];
}
