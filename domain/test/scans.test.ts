import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { agreedCode, formatBarcode, parseBarcode } from '../src/collections/barcodes.ts';
import { areaOf, boxQuad, gridQuads, inReadingOrder, mapQuad } from '../src/collections/quads.ts';

const seeded = { seed: 1 };
const digits = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
const wobble = fc.array(fc.double({ min: -0.15, max: 0.15, noNaN: true }), { minLength: 8, maxLength: 8 });

test('exactly one check digit completes a UPC, which is the same code as its EAN', () => {
  fc.assert(
    fc.property(digits(11), fc.oneof(digits(0), digits(5)), (body, addOn) => {
      const valid = [...'0123456789'].map((check) => body + check).filter(parseBarcode);
      expect(valid).toHaveLength(1);
      expect(formatBarcode(parseBarcode(`0${valid[0]} ${addOn}`))).toBe(valid[0] + addOn);
    }),
    seeded,
  );
});

test('frames must agree, and a bare code waits for an add-on that was glimpsed', () => {
  const [bare, whole] = ['036000291452', '03600029145200111'];
  expect(agreedCode([whole])).toBeUndefined();
  expect(agreedCode([whole, bare, whole])).toBe(whole);
  expect(agreedCode(Array(4).fill(bare))).toBe(bare);
  expect(agreedCode([whole, ...Array(4).fill(bare)])).toBeUndefined();
});

test('a grid covers its page in any perspective', () => {
  fc.assert(
    fc.property(wobble, fc.constantFrom(2, 3), (by, side) => {
      const page = mapQuad(boxQuad(0, 0, 1, 1), ([x, y], at) => [x + by[at], y + by[at + 4]]);
      expect(gridQuads(page, side).reduce((sum, pocket) => sum + areaOf(pocket), 0)).toBeCloseTo(
        areaOf(page),
      );
    }),
    seeded,
  );
});

test('reading order survives a tilt', () => {
  const order = [0, 1, 2, 3, 4, 5, 6, 7, 8];
  fc.assert(
    fc.property(
      fc.double({ min: -0.7, max: 0.7, noNaN: true }),
      fc.shuffledSubarray(order, { minLength: 9 }),
      (tilt, shuffled) => {
        const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
        const pockets = gridQuads(
          mapQuad(boxQuad(0, 0, 500, 700), ([x, y]) => [x * cos - y * sin, x * sin + y * cos]),
          3,
        );
        expect(inReadingOrder(shuffled, (at) => pockets[at])).toEqual(order);
      },
    ),
    seeded,
  );
});
