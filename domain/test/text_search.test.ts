import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, searchTexts } from '../src/collections/text_search.ts';

const finds = (text, search) => searchTexts([{ text: fold(text) }], search).length === 1;
const letter = fc.constantFrom(...'abcdeéñжカ');

test('a word is found with any one letter wrong, extra, missing or swapped', () => {
  const slips = (word, at, other) => [
    word.toSpliced(at, 1, other),
    word.toSpliced(at, 0, other),
    word.toSpliced(at, 1),
    word.toSpliced(at, 2, ...word.slice(at, at + 2).reverse()),
  ];
  fc.assert(
    fc.property(fc.array(letter, { minLength: 5, maxLength: 14 }), fc.nat(), letter, (word, place, other) =>
      slips(word, place % word.length, other).every((typed) =>
        finds(`The ${word.join('')} #4`, typed.join('')),
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('numbers, short words and two slips are not guessed at', () => {
  expect([finds('1999', '1998'), finds('cat', 'car'), finds('drifter', 'drxftxr')]).toEqual([
    false,
    false,
    false,
  ]);
});

test('any text is found by itself, whatever characters it has', () => {
  const signs = fc.string({ unit: fc.constantFrom(..."#%_\\.*+?()[]{}|^$-' 01aÉ"), maxLength: 12 });
  fc.assert(
    fc.property(fc.oneof(signs, fc.string({ unit: 'grapheme' })), (text) => finds(text, text)),
    { seed: 1, numRuns: 2000 },
  );
});

test("a comic's add-on tells its issues apart", () => {
  const [bare, first, second] = ['036000291452', '03600029145200111', '03600029145200211'];
  expect([bare, first, second].map((stored) => finds(stored, first))).toEqual([true, true, false]);
  expect(finds(second, bare)).toBe(true);
});
