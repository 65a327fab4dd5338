import {
  boxQuad,
  distance,
  edgesOf,
  mapQuad,
  partOf,
  type Point,
  type Quad,
} from '@vitrine/domain/collections/quads';
import type { Picture } from './pixels.ts';
import { between, crossing } from './polygons.ts';

const STRETCHES = 8;
const SAMPLES_PER_STRETCH = 5;
/** The step in colour, on a square-root scale, at which a stretch counts as half an edge. */
const HALF_CONTRAST = 0.7;
/** A card that runs off the photo has no edge there, for or against. */
const BORDER_SUPPORT = 0.5;
const SHIFT_COST = 0.08;
const STEEPEST_TILT = 0.06;

// On this scale a black border on a dark mat counts about as much as a white one on a pale table.
const TONE = Float32Array.from({ length: 256 }, (_, value) => Math.sqrt(value + 8));

type Side = [Point, Point];

/** How much one stretch of a side looks like an edge, at each offset. Texture cancels along it; an edge adds up. */
function supportAcross(
  { data, width, height }: Picture,
  [from, to]: Side,
  normal: Point,
  reach: number,
): Float32Array {
  const steps = 2 * reach + 4;
  const tones = new Float32Array(steps * 3);
  const offPhoto = new Uint8Array(steps);
  for (let sample = 0; sample < SAMPLES_PER_STRETCH; sample++) {
    const [baseX, baseY] = between(from, to, (sample + 0.5) / SAMPLES_PER_STRETCH);
    for (let step = 0; step < steps; step++) {
      const x = Math.floor(baseX + normal[0] * (step - reach - 1.5));
      const y = Math.floor(baseY + normal[1] * (step - reach - 1.5));
      if (x < 0 || y < 0 || x >= width || y >= height) offPhoto[step] = 1;
      else {
        for (let channel = 0; channel < 3; channel++) {
          const tone = TONE[data[(y * width + x) * 3 + channel] ?? 0] ?? 0;
          tones[step * 3 + channel] = (tones[step * 3 + channel] ?? 0) + tone / SAMPLES_PER_STRETCH;
        }
      }
    }
  }
  const support = new Float32Array(2 * reach + 1);
  for (let step = 0; step < support.length; step++) {
    let squared = 0;
    for (let at = step * 3; at < step * 3 + 3; at++)
      squared += ((tones[at] ?? 0) - (tones[at + 9] ?? 0)) ** 2 / 3;
    const contrast = Math.sqrt(squared);
    support[step] =
      offPhoto[step] || offPhoto[step + 3] ? BORDER_SUPPORT : contrast / (contrast + HALF_CONTRAST);
  }
  return support;
}

function snapSide(picture: Picture, [from, to]: Side, reach: number): { side: Side; support: number } {
  const length = distance(from, to);
  const normal: Point = [(to[1] - from[1]) / length, (from[0] - to[0]) / length];
  // The ends are left out, since corners are rounded.
  const along = (stretch: number): number => 0.06 + (0.88 * stretch) / STRETCHES;
  const stretches = Array.from({ length: STRETCHES }, (_, stretch) =>
    supportAcross(
      picture,
      [between(from, to, along(stretch)), between(from, to, along(stretch + 1))],
      normal,
      reach,
    ),
  );
  const tilt = Math.ceil(length * STEEPEST_TILT);
  let best = { start: 0, end: 0, support: 0, worth: -1 };
  for (let start = -reach; start <= reach; start++) {
    for (let end = Math.max(-reach, start - tilt); end <= Math.min(reach, start + tilt); end++) {
      let support = 0;
      for (let stretch = 0; stretch < STRETCHES; stretch++) {
        const offset = Math.round(start + (end - start) * along(stretch + 0.5));
        support += (stretches[stretch]?.[offset + reach] ?? 0) / STRETCHES;
      }
      const worth = support - (SHIFT_COST * (Math.abs(start) + Math.abs(end))) / (2 * reach);
      if (worth > best.worth) best = { start, end, support, worth };
    }
  }
  const shifted = ([x, y]: Point, by: number): Point => [x + normal[0] * by, y + normal[1] * by];
  return { side: [shifted(from, best.start), shifted(to, best.end)], support: best.support };
}

export interface Snapped {
  quad: Quad;
  /** From 0 to 1: how clearly all four sides are edges. */
  support: number;
}

/** Moves each side, by up to `reach` pixels, onto the straight edge nearby. */
export function snapToEdges(picture: Picture, quad: Quad, reach: number): Snapped {
  const snapped = edgesOf(quad).map((side) => snapSide(picture, side, Math.max(1, Math.round(reach))));
  const supports = snapped.map(({ support }) => support);
  return {
    quad: mapQuad(quad, (corner, index) => {
      const [before, after] = [snapped.at(index - 1), snapped[index]];
      return before && after ? crossing(before.side, after.side) : corner;
    }),
    support: supports.reduce((sum, support) => sum + support) / 8 + Math.min(...supports) / 2,
  };
}

const PRINT_GRID = 16;
const PRINT_CONTRAST = 0.6;

/** The share of a quad's inside where the colour changes. An empty pocket has next to none. */
export function printedShare({ data, width, height }: Picture, quad: Quad): number {
  const [a, b, c, d] = partOf(quad, boxQuad(0.12, 0.12, 0.88, 0.88));
  const toneAt = (column: number, row: number, channel: number): number => {
    const [x, y] = between(
      between(a, b, column / PRINT_GRID),
      between(d, c, column / PRINT_GRID),
      row / PRINT_GRID,
    );
    const within = (value: number, limit: number): number =>
      Math.min(limit - 1, Math.max(0, Math.floor(value)));
    return TONE[data[(within(y, height) * width + within(x, width)) * 3 + channel] ?? 0] ?? 0;
  };
  let printed = 0;
  for (let cell = 0; cell < PRINT_GRID ** 2; cell++) {
    const [column, row] = [cell % PRINT_GRID, Math.floor(cell / PRINT_GRID)];
    const changes = (channel: number): boolean =>
      Math.abs(toneAt(column, row, channel) - toneAt(column + 1, row + 1, channel)) > PRINT_CONTRAST;
    if (changes(0) || changes(1) || changes(2)) printed++;
  }
  return printed / PRINT_GRID ** 2;
}
