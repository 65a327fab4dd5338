import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CENTS } from '../src/core/common.ts';
import { amountText, formatMoney, parseAmount, parseMoney } from '../src/core/money.ts';

const seeded = { seed: 7 };
const cents = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_CENTS }));

test.each([
  ['4,50', 450],
  ['$1,200', 120_000],
  ['1.234,50 €', 123_450],
  ['1 200', 120_000],
  ['.5', 50],
  ['￥１２００', 120_000],
])('%s is %i cents', (typed, expected) =>
  expect(parseMoney(typed, 'USD')).toMatchObject({ cents: expected }),
);

test.each(['', 'free', '-5', '4 50', '1,2,3', '1.200.50', '1e3', '0,500', '9'.repeat(30)])(
  '"%s" is refused',
  (typed) => expect(parseAmount(typed, 'USD')).toHaveProperty('problem'),
);

test('an amount reads back as any of these countries writes it', () => {
  const locale = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'pl-PL');
  const currency = fc.constantFrom('USD', 'EUR', 'GBP', 'CHF');
  return fc.assert(
    fc.property(cents, locale, currency, (cents, locale, currency) => {
      const typed = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
      }).format(cents / 100);
      expect(parseMoney(typed, 'PLN')).toEqual({ cents, currency });
      expect(parseAmount(amountText(cents), currency)).toEqual({ cents });
    }),
    seeded,
  );
});

test('any text gives whole cents within the limit, or a problem', () => {
  return fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $€-e") }), (typed) => {
      const read = parseAmount(typed, 'USD');
      return (
        'problem' in read || (Number.isInteger(read.cents) && read.cents >= 0 && read.cents <= MAX_CENTS)
      );
    }),
    { ...seeded, numRuns: 2000 },
  );
});

test.each([
  ['€5', 'USD', 'That is in EUR. Enter the amount in USD.'],
  ['$30', 'EUR', 'That is in USD. Enter the amount in EUR.'],
  ['$5 CAD', 'USD', 'That is in CAD. Enter the amount in USD.'],
  ['€5 USD', 'USD', 'Is that in EUR or USD? Name only one.'],
  ['50 ish', 'USD', 'Which currency is “ish”? Leave it out, or use a code such as USD.'],
  ['50 top', 'USD', 'Which currency is “top”? Leave it out, or use a code such as USD.'],
  ['50 kr', 'USD', 'Which currency is “kr”? Leave it out, or use a code such as USD.'],
  ['7.999', 'USD', 'Is that 7999 or 7.99? Type one of the two.'],
  ['7,999 €', 'EUR', 'Is that 7999 or 7,99? Type one of the two.'],
])('"%s" is no amount in %s', (typed, currency, problem) =>
  expect(parseAmount(typed, currency)).toEqual({ problem }),
);

test.each([
  ['$30', 'CAD', 3000],
  ['kr. 50', 'DKK', 5000],
  ['5 usd', 'USD', 500],
  ['¥1.200', 'JPY', 120_000],
  ['1.200.000', 'EUR', 120_000_000],
])('"%s" is an amount in %s', (typed, currency, cents) =>
  expect(parseAmount(typed, currency)).toEqual({ cents }),
);

test('an amount reads back as the app shows it, and never as another currency', () => {
  const currency = fc.constantFrom('USD', 'CAD', 'AUD', 'HKD', 'MXN', 'GBP', 'JPY', 'CNY', 'SEK', 'BRL');
  return fc.assert(
    fc.property(fc.nat(99_999), currency, (units, currency) => {
      const shown = formatMoney(units * 100, currency);
      expect(parseMoney(shown, 'EUR')).toEqual({ cents: units * 100, currency });
      expect(parseAmount(shown, 'EUR')).toHaveProperty('problem');
    }),
    seeded,
  );
});
