import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellsOnPage } from '../src/collections/page_cells.ts';
import { boxQuad, mapQuad } from '../src/collections/quads.ts';

const photo = { width: 1200, height: 1600 };

function cardIn(cell, pitch = 1.1, tilt = 0) {
  const [x, y] = [((cell % 3) - 1) * 300 * pitch, (Math.floor(cell / 3) - 1) * 420 * pitch];
  return mapQuad(boxQuad(x - 150, y - 210, x + 150, y + 210), ([x, y]) => [
    600 + x * Math.cos(tilt) - y * Math.sin(tilt),
    800 + x * Math.sin(tilt) + y * Math.cos(tilt),
  ]);
}

test('cards keep their pockets, whichever are empty and however the page is tilted', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const filled = fc.subarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 3 });
  const property = fc.property(filled, between(1.03, 1.25), between(-0.2, 0.2), (cells, pitch, tilt) => {
    expect(
      cellsOnPage(
        cells.map((cell) => cardIn(cell, pitch, tilt)),
        photo,
        9,
      ),
    ).toEqual(cells);
  });
  return fc.assert(property, { seed: 1 });
});

test('cards in more rows than a page has are not a page', () => {
  expect(
    cellsOnPage(
      [0, 3, 6, 9].map((cell) => cardIn(cell)),
      photo,
      9,
    ),
  ).toBeUndefined();
});
