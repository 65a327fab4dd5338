import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { RARITIES, rarityOf } from '../src/social/sharing.ts';

test('the verdict is the middle vote, or the commoner of the middle two', () => {
  const property = fc.property(fc.array(fc.constantFrom(...RARITIES)), (cast) => {
    const votes = Object.fromEntries(
      RARITIES.map((rarity) => [rarity, cast.filter((vote) => vote === rarity).length]),
    );
    const inOrder = cast.toSorted((a, b) => RARITIES.indexOf(a) - RARITIES.indexOf(b));
    expect(rarityOf(votes)).toBe(inOrder[Math.floor((cast.length - 1) / 2)] ?? null);
  });
  fc.assert(property, { seed: 4 });
});
