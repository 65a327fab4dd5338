import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt, runningTotals, thinned } from '../src/collections/worth.ts';

test('a thinned history keeps its ends, its order and its true totals, in at most the points asked for', () => {
  const days = fc.uniqueArray(fc.integer({ min: 0, max: 20_000 }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(days, (numbers) => {
      const change = { currency: 'USD', pieces: 1, paidCents: 5, valueCents: null, gainCents: null };
      const changes = numbers.sort((a, b) => a - b).map((day) => ({ ...change, on: dayAt(day) }));
      const all = runningTotals(changes, '2027-01-06');
      const few = thinned(all, 10);
      expect(few.length).toBeLessThanOrEqual(10);
      expect(few).toEqual(all.filter((point) => few.includes(point)));
      expect(few[0]).toMatchObject({ on: changes[0].on, pieces: 1 });
      expect(few.at(-1)).toMatchObject({
        on: '2027-01-06',
        pieces: numbers.length,
        paidCents: { USD: 5 * numbers.length },
      });
    }),
    { seed: 20 },
  );
});
