import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCount } from '../src/core/wording.ts';

test('a count reads as Intl writes it, with or without a formatter', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), (count) => {
      expect(formatCount(count)).toBe(count.toLocaleString('en-US'));
    }),
    { seed: 7, examples: [[999], [1000], [-1000], [1 / 3]] },
  );
});
