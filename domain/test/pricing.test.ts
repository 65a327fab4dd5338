import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceForm } from '../src/collections/price_form.ts';
import { newPrice, roundPrice } from '../src/collections/price_rules.ts';
import { Rounding } from '../src/collections/pricing.ts';

test('rounding keeps prices in order and above nothing, and leaves a round price alone', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      fc.nat(300),
      fc.constantFrom(...Rounding.options),
      (cents, more, rounding) => {
        const rounded = roundPrice(cents / 10, rounding);
        return (
          rounded > 0 &&
          roundPrice(rounded, rounding) === rounded &&
          roundPrice(cents / 10 + more, rounding) >= rounded
        );
      },
    ),
    { seed: 5, numRuns: 1000 },
  ));

test.each([
  [{ way: 'up', percent: '+15 %' }, 1162],
  [{ way: 'down', percent: '12,5', rounding: 'half' }, 900],
  [{ way: 'down', percent: '-90', floor: '$2' }, 200],
  [{ way: 'fixed', price: '4,20', rounding: 'whole', floor: '9' }, 420],
  [{ way: 'up', percent: '-10' }, 'percent'],
  [{ way: 'down', percent: '100' }, 'percent'],
  [{ way: 'fixed', price: '€5' }, 'price'],
])('%o on 10.10 gives %s', (typed, expected) => {
  const { data, error } = priceForm('USD').safeParse({
    price: '',
    percent: '',
    rounding: 'cent',
    floor: '',
    ...typed,
  });
  const item = { forSale: true, askingCents: 1010, valueCents: null, valueCurrency: null, listing: null };
  expect(data ? newPrice(item, data, 'USD').cents : error.issues[0].path[0]).toBe(expected);
});
