import { boxQuad, scaleQuad, turnQuad, WHOLE_PHOTO, type Quad } from '@vitrine/domain/collections/quads';
import { LAYOUT_BYTES, LAYOUT_SIDE, type Probe } from '../layouts.ts';
import { straighten } from './picture.ts';
import { type Picture } from './pixels.ts';

const FINE = 4;
const COLOUR_WEIGHT = 0.45;
const LAYOUT_LENGTH = 700;

function scaled(values: number[], length: number, floor: number): number[] {
  const own = Math.hypot(...values, floor);
  return values.map((value) => (value * length) / own);
}

function centred(values: number[]): number[] {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return values.map((value) => value - mean);
}

function cellsOf(view: Picture, part: Quad, side: number): [number, number, number][] {
  const { data } = straighten(view, scaleQuad(part, view.width, view.height), side, side);
  return Array.from({ length: side * side }, (_, at) => [
    data[at * 3] ?? 0,
    data[at * 3 + 1] ?? 0,
    data[at * 3 + 2] ?? 0,
  ]);
}

/** Each cell against those around it, so that uneven light and glare change little. */
function localContrast(light: number[]): number[] {
  return light.map((value, cell) => {
    const [column, row] = [cell % LAYOUT_SIDE, Math.floor(cell / LAYOUT_SIDE)];
    let [sum, squares, count] = [0, 0, 0];
    for (let y = Math.max(0, row - 2); y <= Math.min(LAYOUT_SIDE - 1, row + 2); y++) {
      for (let x = Math.max(0, column - 2); x <= Math.min(LAYOUT_SIDE - 1, column + 2); x++) {
        const around = light[y * LAYOUT_SIDE + x] ?? 0;
        [sum, squares, count] = [sum + around, squares + around ** 2, count + 1];
      }
    }
    const mean = sum / count;
    return (value - mean) / (Math.sqrt(Math.max(0, squares / count - mean ** 2)) + 8);
  });
}

function layoutOfPart(view: Picture, part: Quad): Int8Array {
  const light = localContrast(
    cellsOf(view, part, LAYOUT_SIDE).map(([r, g, b]) => 0.3 * r + 0.59 * g + 0.11 * b),
  );
  const colours = cellsOf(view, part, LAYOUT_SIDE / 2);
  const tints = [
    ...centred(colours.map(([r, g, b]) => (r - g) / (r + g + b + 90))),
    ...centred(colours.map(([r, g, b]) => ((r + g) / 2 - b) / (r + g + b + 90))),
  ];
  const layout = scaled(
    [...scaled(light, 1, 0.1), ...scaled(tints, COLOUR_WEIGHT, 0.1)],
    LAYOUT_LENGTH,
    0.01,
  );
  return Int8Array.from({ length: LAYOUT_BYTES }, (_, at) =>
    Math.max(-127, Math.min(127, Math.round(layout[at] ?? 0))),
  );
}

function reduced(view: Picture): Picture {
  return straighten(view, boxQuad(0, 0, view.width, view.height), LAYOUT_SIDE * FINE, LAYOUT_SIDE * FINE);
}

/** The rim is left out: it is where sleeves and imperfect cuts differ. */
function trimmed(trim: number, right = 0, down = 0): Quad {
  const [left, top] = [0.05 + trim + right, 0.05 + trim + down];
  return boxQuad(left, top, left + 0.9 - 2 * trim, top + 0.9 - 2 * trim);
}

export function layoutOf(view: Picture): Int8Array {
  return layoutOfPart(reduced(view), trimmed(0));
}

const VARIATIONS = [
  ...[-0.05, -0.025, 0.025, 0.05].map((trim) => trimmed(trim)),
  ...[-0.025, 0.025].flatMap((by) => [trimmed(0, by, 0), trimmed(0, 0, by)]),
];

/** Views stand upright, so one can only be upside down, unless it is nearly square. */
export function probesOf(view: Picture, index: number): Probe[] {
  const small = reduced(view);
  const sideways = turnQuad(WHOLE_PHOTO);
  const turns = [WHOLE_PHOTO, turnQuad(sideways)];
  if (view.width / view.height > 0.85) turns.push(sideways, turnQuad(turnQuad(sideways)));
  return turns.map((turn) => {
    const turned = straighten(small, scaleQuad(turn, small.width, small.height), small.width, small.height);
    return {
      view: index,
      layout: layoutOfPart(turned, trimmed(0)),
      variations: VARIATIONS.map((part) => layoutOfPart(turned, part)),
    };
  });
}
