export type DateOrder = 'month_first' | 'day_first';

/** Dates are `YYYY-MM-DD`. `readings` comes with the problem of a date, such as 03/04/2021, that has two. */
export type ParsedDate = { date: string } | { problem: string; readings?: Record<DateOrder, string> };

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

/** How each month starts in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_STARTS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|maer|maa|mrz|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const NOT_A_DATE = { problem: 'Enter a date, such as 12 Mar 2024.' };
const TIME = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const FILLER = /(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:of|de|del)\b|[年月日]/g;
const LAST_SHORT_YEAR_OF_THIS_CENTURY = 49;

function calendarDate(yearText: string, month: number, day: number): string | undefined {
  if (!/^(\d{2}|[12]\d{3})$/.test(yearText)) return undefined;
  const written = Number(yearText);
  const century = yearText.length === 4 ? 0 : written > LAST_SHORT_YEAR_OF_THIS_CENTURY ? 1900 : 2000;
  const date = new Date(Date.UTC(century + written, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** The date under each order. A spelling that leaves no doubt gives the same under both. */
function readings(typed: string): Partial<Record<DateOrder, string>> {
  const text = typed
    .trim()
    .slice(0, 80)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(FILLER, ' ')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  const parts = text.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return {};
  const certain = (date?: string): Partial<Record<DateOrder, string>> => ({
    month_first: date,
    day_first: date,
  });

  const word = parts.find((part) => /\D/.test(part));
  if (word) {
    const [first = '', second = ''] = parts.filter((part) => part !== word);
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return certain(calendarDate(year, MONTH_STARTS.findIndex((start) => start.test(word)) + 1, Number(day)));
  }
  const [first = '', second = '', third = ''] = parts;
  if (first.length === 4) return certain(calendarDate(first, Number(second), Number(third)));
  const dayFirst = calendarDate(third, Number(second), Number(first));
  // Wherever dates are written with dots, the day comes first.
  if (dayFirst && text.includes('.')) return certain(dayFirst);
  return { month_first: calendarDate(third, Number(first), Number(second)), day_first: dayFirst };
}

/** "12 Mar 2024", which `parseDate` reads back. */
export function formatDate(date: string, monthName: 'short' | 'long' = 'short'): string {
  const [year, month = 1, day] = date.slice(0, 10).split('-').map(Number);
  return `${day} ${MONTHS[month - 1]?.slice(0, monthName === 'short' ? 3 : undefined)} ${year}`;
}

/** Reads a date as people type it. `order` settles only the dates that can be read both ways. */
export function parseDate(typed: string, order?: DateOrder): ParsedDate {
  const { month_first, day_first } = readings(typed);
  if (month_first && day_first && month_first !== day_first) {
    const both = { month_first, day_first };
    if (order) return { date: both[order] };
    return {
      problem: `Is that ${formatDate(month_first)} or ${formatDate(day_first)}? Write the month as a word.`,
      readings: both,
    };
  }
  const date = month_first ?? day_first;
  return date ? { date } : NOT_A_DATE;
}

/** The order that a date such as 21/04/2021 proves for its neighbours. */
export function dateOrderShownBy(typed: string): DateOrder | undefined {
  const { month_first, day_first } = readings(typed);
  if (Boolean(month_first) === Boolean(day_first)) return undefined;
  return month_first ? 'month_first' : 'day_first';
}
