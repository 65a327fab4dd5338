import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { inserted, pocketLabel, swapped } from '../src/collections/pocket_rules.ts';

const binders = fc
  .uniqueArray(fc.nat(20), { minLength: 1 })
  .map((pockets) => pockets.map((pocket) => ({ itemId: `item ${pocket}`, pocket })));
const inOrder = (placed) =>
  placed.toSorted((one, other) => one.pocket - other.pocket).map(({ itemId }) => itemId);
const pocketsOf = (placed) => new Set(placed.map(({ pocket }) => pocket));

test('a pocket is named by its page', () => {
  expect([0, 8, 9, 103].map((pocket) => pocketLabel(pocket, 9))).toEqual([
    'page 1, pocket 1',
    'page 1, pocket 9',
    'page 2, pocket 1',
    'page 12, pocket 5',
  ]);
});

test('swaps leave each item a pocket of its own, and the last one where it was sent', () => {
  const picks = fc.array(fc.tuple(fc.nat(), fc.nat(24)), { minLength: 1 });
  fc.assert(
    fc.property(binders, picks, (placed, picked) => {
      const moves = picked.map(([index, pocket]) => ({
        itemId: placed[index % placed.length].itemId,
        pocket,
      }));
      const after = swapped(placed, moves);
      expect(pocketsOf(after).size).toBe(placed.length);
      expect(after).toContainEqual(moves.at(-1));
    }),
    { seed: 1 },
  );
});

test('an insert keeps the others in order, and moves none by more than one', () => {
  fc.assert(
    fc.property(binders, fc.nat(24), (placed, to) => {
      const [item, ...others] = placed;
      const moves = inserted(placed, item, to);
      const [moved, ...after] = placed.map((was) => moves.find(({ itemId }) => itemId === was.itemId) ?? was);
      expect(moved.pocket).toBe(to);
      expect(pocketsOf([moved, ...after]).size).toBe(placed.length);
      expect(inOrder(after)).toEqual(inOrder(others));
      expect(after.every(({ pocket }, index) => Math.abs(pocket - others[index].pocket) <= 1)).toBe(true);
    }),
    { seed: 1 },
  );
});
