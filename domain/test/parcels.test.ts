import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareOut } from '../src/market/offer_rules.ts';
import { parcelPostage, sumOf } from '../src/market/postage.ts';

const piece = fc.record({
  category: fc.constantFrom('trading_cards', 'toys'),
  shippingCents: fc.constantFrom(0, 100, 450, 900),
});
const parcel = fc.array(piece, { minLength: 1 });
const further = fc.option(fc.nat(1000));

test('postage does not depend on the order of picking, and never rises when a piece is taken out', () => {
  fc.assert(
    fc.property(parcel, further, (pieces, cents) => {
      const postage = parcelPostage(pieces, cents);
      expect(parcelPostage(pieces.toReversed(), cents)).toBe(postage);
      expect(parcelPostage(pieces.slice(1), cents)).toBeLessThanOrEqual(postage);
      expect(parcelPostage(pieces.slice(0, 1), cents)).toBe(pieces[0].shippingCents);
    }),
    { seed: 1 },
  );
});

test('an offer’s money is shared among its lines to the cent', () => {
  const line = fc.record({ quantity: fc.integer({ min: 1, max: 1e6 }), askingCents: fc.option(fc.nat(1e9)) });
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.array(line, { minLength: 1 }), (cents, lines) => {
      const parts = shareOut(cents, lines);
      expect(sumOf(parts, (part) => part)).toBe(cents);
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
  expect(
    shareOut(
      1000,
      [200, 600].map((askingCents) => ({ askingCents, quantity: 1 })),
    ),
  ).toEqual([250, 750]);
});
