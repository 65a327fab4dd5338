import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_TOTAL_CENTS, minimumBid, platformFee } from '../src/market/market_rules.ts';

test.each([
  [null, 700],
  [1999, 2099],
  [2000, 2250],
  [9999, 10_249],
  [10_000, 10_500],
  [49_999, 50_499],
  [50_000, 51_000],
])('after a bid of %s the minimum is %s', (currentBidCents, minimum) =>
  expect(minimumBid({ startBidCents: 700, currentBidCents })).toBe(minimum),
);

test('the fee is 8% to the nearest cent', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: MAX_TOTAL_CENTS }),
      (cents) => BigInt(platformFee(cents)) === (BigInt(cents) * 8n + 50n) / 100n,
    ),
    { seed: 8, numRuns: 2000 },
  );
});
