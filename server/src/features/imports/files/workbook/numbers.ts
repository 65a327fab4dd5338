import { format, getFormatDateInfo, isDateFormat, isValidFormat } from 'numfmt';

/** How a cell's number is written out. */
export type Spelling = (value: number) => string;

/** A spreadsheet shows 15 digits, which hides the noise of binary fractions. */
const SHOWN_DIGITS = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
const ZERO_PADDED = /^(?:"#"|\\#)?0[0\\ -]*0(?:;@)?$/;
const CURRENCY = /^(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3}|zł|Kč|Ft|円)$/u;

/** Formats that a workbook names by number alone. Those for dates differ by country, but not in being dates. */
export function builtInFormat(id: number): string {
  if ((id >= 14 && id <= 17) || id === 22 || (id >= 27 && id <= 36) || (id >= 50 && id <= 58))
    return 'yyyy-mm-dd';
  return (id >= 18 && id <= 21) || (id >= 45 && id <= 47) ? 'h:mm:ss' : 'General';
}

export const plainly: Spelling = (value) =>
  String(Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS)));

/** Keeps what a format means (a date, leading zeros, a currency), but none of its rounding. */
export function spellingOf(code: string, countsFrom1904: boolean): Spelling {
  if (!isValidFormat(code)) return plainly;
  if (isDateFormat(code)) {
    const { year, month, day } = getFormatDateInfo(code);
    const shift = countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0;
    return (value) => (year || month || day ? format('yyyy-mm-dd', value + shift) : format(code, value));
  }
  if (ZERO_PADDED.test(code))
    return (value) => (Number.isInteger(value) ? format(code, value) : plainly(value));
  const mark = format(code, 1).replace(/[\d\s.,-]/g, '');
  if (!CURRENCY.test(mark)) return plainly;
  return (value) => (/\p{Sc}/u.test(mark) ? `${mark}${plainly(value)}` : `${plainly(value)} ${mark}`);
}
