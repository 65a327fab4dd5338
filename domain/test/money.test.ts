import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CENTS } from '../src/core/common.ts';
import { amountText, currencyNamedIn, parseAmount } from '../src/core/money.ts';

const seeded = { seed: 7 };
const cents = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_CENTS }));

test.each([
  ['4,50', 450],
  ['$1,200', 120_000],
  ['1.234,50 €', 123_450],
  ['1 200', 120_000],
  ['.5', 50],
  ['￥１２００', 120_000],
])('%s is %i cents', (typed, expected) => expect(parseAmount(typed)).toEqual({ cents: expected }));

test.each(['', 'free', '-5', '4 50', '1,2,3', '1.200.50', '1e3', '0,500', '9'.repeat(30)])(
  '"%s" is refused',
  (typed) => expect(parseAmount(typed)).toHaveProperty('problem'),
);

test('an amount reads back as any of these countries writes it', () => {
  const locale = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'pl-PL');
  const currency = fc.constantFrom('USD', 'EUR', 'GBP', 'CHF');
  fc.assert(
    fc.property(cents, locale, currency, (cents, locale, currency) => {
      const typed = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
      }).format(cents / 100);
      expect(parseAmount(typed)).toEqual({ cents });
      expect(currencyNamedIn(typed)).toBe(currency === 'USD' ? undefined : currency);
      expect(parseAmount(amountText(cents))).toEqual({ cents });
    }),
    seeded,
  );
});

test('any text gives whole cents within the limit, or a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $€-e") }), (typed) => {
      const read = parseAmount(typed);
      return (
        'problem' in read || (Number.isInteger(read.cents) && read.cents >= 0 && read.cents <= MAX_CENTS)
      );
    }),
    { ...seeded, numRuns: 2000 },
  );
});
