import { MAX_CENTS } from './common.ts';
import { currencyOfMark, partsThousands } from './currencies.ts';

export type ParsedAmount = { cents: number } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 4.50.' };
const CURRENCY_MARK = /^(?:[A-Za-z]{0,3}[$€£¥₹₩]|[A-Za-z]{3}|kr\.?)|(?:[$€£¥₹₩]|[A-Za-z]{3}|kr\.?|zł)$/gi;
const AMOUNT = /^(\d*|[1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/;

/** The number alone, for a caller that has settled the currency and the marks. Three digits after a mark are thousands. */
export function parseFigure(typed: string): ParsedAmount {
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

/** `currency` is there only where the text names one. */
export type ParsedMoney = { cents: number; currency?: string } | { problem: string };

const LONE_SEPARATOR = /^\D*(\d{1,3})([.,])(\d{3})[^\d.,]*$/;

/**
 * Reads a price as people type it: "4,50", "$1,200", "1.234,50 €". `usual` is the currency of a bare number.
 * It, and then `nearby`, settles a sign that several share.
 */
export function parseMoney(typed: string, usual: string, nearby = usual): ParsedMoney {
  const figure = parseFigure(typed);
  if ('problem' in figure) return figure;
  const text = typed.normalize('NFKC').trim();
  let currency: string | undefined;
  // The last mark goes first, as the code in "$5 CAD" settles its sign.
  for (const mark of [...(text.match(CURRENCY_MARK) ?? [])].reverse()) {
    const named = currencyOfMark(mark, [currency ?? usual, nearby]);
    if (!named)
      return { problem: `Which currency is “${mark}”? Leave it out, or use a code such as ${nearby}.` };
    if (currency && named !== currency)
      return { problem: `Is that in ${named} or ${currency}? Name only one.` };
    currency = named;
  }
  const [, whole, separator, rest = ''] = LONE_SEPARATOR.exec(text) ?? [];
  if (separator && !partsThousands(separator, currency ?? usual))
    return {
      problem: `Is that ${whole}${rest} or ${whole}${separator}${rest.slice(0, 2)}? Type one of the two.`,
    };
  return currency ? { ...figure, currency } : figure;
}

/** Reads a price that can be in only one currency, and refuses any other. */
export function parseAmount(typed: string, currency: string): ParsedAmount {
  const money = parseMoney(typed, currency);
  if ('problem' in money) return money;
  return money.currency && money.currency !== currency
    ? { problem: `That is in ${money.currency}. Enter the amount in ${currency}.` }
    : { cents: money.cents };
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
