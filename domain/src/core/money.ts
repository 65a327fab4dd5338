import { MAX_CENTS } from './common.ts';

export type ParsedAmount = { cents: number } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 4.50.' };
const CURRENCY_MARK = /^(?:[A-Za-z]{0,3}[$€£¥₹₩]|[A-Za-z]{3})|(?:[$€£¥₹₩]|[A-Za-z]{3}|kr\.?|zł)$/g;
const AMOUNT = /^(\d*|[1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/;

/** Reads a price as people type it: "4,50", "$1,200", "1.234,50 €". Three digits after a mark are thousands. */
export function parseAmount(typed: string): ParsedAmount {
  const bare = typed.normalize('NFKC').trim().replace(CURRENCY_MARK, '').trim();
  // A space or an apostrophe can only part thousands: "4 50" is not 450.
  const digits = bare.replace(/[\s'’](?=\d{3}(?!\d))/g, '');
  const match = /\d/.test(digits) ? AMOUNT.exec(digits) : null;
  if (!match) return NOT_AN_AMOUNT;
  const [, whole = '', thousandsMark, decimalMark, fraction = ''] = match;
  if (thousandsMark && thousandsMark === decimalMark) return NOT_AN_AMOUNT;
  const cents = Number(whole.replace(/[.,]/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return cents > MAX_CENTS ? { problem: 'That amount is too large.' } : { cents };
}

const SIGNS: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  ZŁ: 'PLN',
  US$: 'USD',
  C$: 'CAD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  NZ$: 'NZD',
  R$: 'BRL',
  '¥': 'JPY',
  'CN¥': 'CNY',
};

/** The currency that a typed price names. A bare $ or kr names none, since many share them. */
export function currencyNamedIn(typed: string): string | undefined {
  const mark = typed.normalize('NFKC').trim().match(CURRENCY_MARK)?.[0].toUpperCase() ?? '';
  return SIGNS[mark] ?? /^[A-Z]{3}/.exec(mark)?.[0];
}

/** ISO 4217's code for no currency: that of an imported price whose currency nobody has said. */
export const NO_CURRENCY = 'XXX';

const formats = new Map<string, Intl.NumberFormat>();

/** Amounts are hundredths of the unit in every currency, yen included. */
export function formatMoney(cents: number, currency: string): string {
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat(
      'en-US',
      currency === NO_CURRENCY ? { minimumFractionDigits: 2 } : { style: 'currency', currency },
    );
  formats.set(currency, format);
  return format.format(cents / 100);
}

/** An amount as it stands in a field that is being edited. */
export function amountText(cents: number | null | undefined): string {
  return cents == null ? '' : (cents / 100).toFixed(2);
}
