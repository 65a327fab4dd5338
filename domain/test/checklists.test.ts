import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { entryLine, parseEntryLines } from '../src/checklists/entry_lines.ts';
import { gapsBetween, parseRange } from '../src/checklists/ranges.ts';

const seeded = { seed: 15, numRuns: 300 };

test.each([
  ['1-3, 75, A1-A3', '1 2 3 75 A1 A2 A3'],
  [' #1 – #3;\n2 to 4 ', '1 2 3 4'],
  ['TG08-10', 'TG08 TG09 TG10'],
  ['OP01-001-OP01-002', 'OP01-001 OP01-002'],
  ['RA-1-RA-2, RA-9, 4.5', 'RA-1 RA-2 RA-9 4.5'],
])('the range %j holds %s', (typed, numbers) => {
  expect(parseRange(typed)).toEqual({ numbers: numbers.split(' ') });
});

test.each([
  ['', 'Enter a range'],
  ['9-1', 'backwards'],
  ['A1-B9', 'same letters'],
  ['1-', 'not a number'],
  ['1-2-3', 'not a number'],
  ['all', 'not a number'],
  ['1-9999999', 'at most 10,000'],
  ['1-6000, A1-A6000', 'at most 10,000'],
])('the range %j is refused', (typed, words) => {
  expect(parseRange(typed).problem).toContain(words);
});

test('numbers and their gaps make up the whole run', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 1 }), (numbers) => {
      const { first, last, count, text } = gapsBetween(numbers);
      const gaps = (parseRange(text).numbers ?? []).map(Number);
      expect(gaps).toHaveLength(count);
      expect([...numbers, ...gaps].sort((a, b) => a - b).map(String)).toEqual(
        parseRange(`${first}-${last}`).numbers,
      );
    }),
    seeded,
  );
});

test.each([
  ['4 Reef King', '4', 'Reef King'],
  ['004/102 - Reef King', '004/102', 'Reef King'],
  ['4. Reef King', '4', 'Reef King'],
  ['4.1 Reef King', '4.1', 'Reef King'],
  ['RA-AR Ash Reed', 'RA-AR', 'Ash Reed'],
  ['Number,Name\r\n4,Reef King\r\n', '4', 'Reef King'],
  ['Reef King\t4', '4', 'Reef King'],
  ['Reef King', '', 'Reef King'],
])('the pasted line %j is read', (line, number, name) => {
  expect(parseEntryLines(line)).toEqual([{ number, name }]);
});

test('an entry survives being written as a line and read again', async () => {
  const entry = fc.record({
    number: fc.constantFrom('', '4', '#4', '004/102', 'RA-AR', 'SV 1', '?', '4.'),
    name: fc.constantFrom('Reef King', '7 Wonders', 'Owl [A]', 'Ash, Warden', '- Moth'),
    variant: fc.constantFrom('', 'Holo', '[Odd]'),
  });
  await fc.assert(
    fc.property(entry, (given) => {
      const [{ variant = '', ...read }] = parseEntryLines(entryLine(given));
      expect({ ...read, variant }).toEqual({ ...given });
    }),
    seeded,
  );
});
