import { expect, test } from 'vitest';
import { directionOf, runsOf } from '#features/sharing/pages/runs.ts';

const font = {};
const fromLeftToRight = (line) =>
  runsOf(line, directionOf(line), () => font).map(({ direction, text }) => `${direction} ${text}`);

test('a right-to-left name starts at the right, with its numbers forwards and its brackets turned', () => {
  expect(fromLeftToRight('אוסף (1999) 🔥')).toEqual(['rtl ( 🔥', 'ltr 1999', 'rtl אוסף )']);
  expect(fromLeftToRight('🔥 بطاقات PSA')).toEqual(['ltr PSA', 'rtl 🔥 بطاقات ']);
});

test('right-to-left words keep their place in a left-to-right name', () => {
  expect(fromLeftToRight('My בית ספר cards')).toEqual(['ltr My ', 'rtl בית ספר', 'ltr  cards']);
});
