import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { edited } from '#features/collections/bulk/edits.ts';
import { reverted } from '#features/collections/undo/reverting.ts';

const RUNS = { seed: 8, numRuns: 1000 };
const some = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const word = fc.constantFrom('a', 'b', 'c', '');
const cents = fc.constantFrom(100, 200, null);

const changes = some({
  year: fc.constantFrom(1999, 2001, null),
  details: some({ set: word, number: word }),
  private: some({
    pricePaidCents: cents,
    valueCents: cents,
    location: word,
    fields: some({ Box: word, Artist: word }),
  }),
});

const BLANK = { year: null, details: {}, private: {} };
const apply = (facts, change) => ({ ...facts, ...edited(facts, change, 'USD') });
const flat = (facts, path = '') =>
  Object.entries(facts).flatMap(([key, value]) =>
    value && typeof value === 'object' ? flat(value, `${path}${key}.`) : [[path + key, value]],
  );

test('an edit that is undone leaves the item as it was', () => {
  fc.assert(
    fc.property(changes, changes, (first, bulk) => {
      const before = apply(BLANK, first);
      const after = apply(before, bulk);
      expect(reverted([before, after, after])).toEqual(before);
    }),
    RUNS,
  );
});

test('after an Undo, each field has what was written since, or else what it had before', () => {
  fc.assert(
    fc.property(changes, changes, changes, (first, bulk, later) => {
      const before = apply(BLANK, first);
      const after = apply(before, bulk);
      const now = apply(after, later);
      const result = reverted([before, after, now]);
      const [was, written, present, undone] = [before, after, now, result].map(
        (facts) => new Map(flat(facts)),
      );
      for (const path of [...was.keys(), ...present.keys()].filter((path) => path !== 'private.currency'))
        expect(undone.get(path), path).toBe(
          (present.get(path) === written.get(path) ? was : present).get(path),
        );
      if (result.private.pricePaidCents ?? result.private.valueCents)
        expect(result.private.currency).toBe('USD');
    }),
    RUNS,
  );
});
