import { boxQuad, mapQuad, partOf, sizeOf, type Point, type Quad } from '@vitrine/domain/collections/quads';
import { textChances } from './models.ts';
import { planesOf, type Picture } from './sampling.ts';

const SIZE_STEP = 32;
const MOST_ENLARGEMENT = 1.8;
const LEAST_CHANCE = { pixel: 0.2, line: 0.4 };
const LEAST_PIXELS = 12;
/** The model marks a line's core. This is how far, in area over perimeter, the letters reach beyond it. */
const REACH = 1.7;

/** Each patch of touching pixels that may be text. */
function* patchesOf(chances: Float32Array, width: number): Generator<Point[]> {
  const open = chances.slice();
  for (let start = 0; start < open.length; start++) {
    if ((open[start] as number) < LEAST_CHANCE.pixel) continue;
    const patch = [start];
    open[start] = 0;
    for (const at of patch) {
      const x = at % width;
      for (const next of [at - width, at + width, x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at]) {
        if ((open[next] ?? 0) < LEAST_CHANCE.pixel) continue;
        open[next] = 0;
        patch.push(next);
      }
    }
    const chance = patch.reduce((sum, at) => sum + (chances[at] as number), 0) / patch.length;
    if (patch.length >= LEAST_PIXELS && chance >= LEAST_CHANCE.line)
      yield patch.map((at) => [(at % width) + 0.5, Math.floor(at / width) + 0.5]);
  }
}

/** The direction in which a patch is longest. One that is nearly round, such as a lone digit, counts as level. */
function slantOf(points: readonly Point[]): number {
  const mean = (of: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const [midX, midY] = [mean(([x]) => x), mean(([, y]) => y)];
  const [wide, tall] = [mean(([x]) => (x - midX) ** 2), mean(([, y]) => (y - midY) ** 2)];
  const skew = 2 * mean(([x, y]) => (x - midX) * (y - midY));
  return Math.hypot(skew, wide - tall) < 0.6 * (wide + tall) ? 0 : Math.atan2(skew, wide - tall) / 2;
}

function boxAround(points: readonly Point[]): Quad {
  const slant = slantOf(points);
  const [cos, sin] = [Math.cos(slant), Math.sin(slant)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const margin = 0.5 + (REACH * (right - left) * (bottom - top)) / (2 * (right - left + bottom - top));
  return mapQuad(boxQuad(left - margin, top - margin, right + margin, bottom + margin), ([along, down]) => [
    along * cos - down * sin,
    along * sin + down * cos,
  ]);
}

/** The lines of text in a region, which is searched at about `pixels` pixels. Quads are in the picture's pixels. */
export async function findLines(picture: Picture, region: Quad, pixels: number): Promise<Quad[]> {
  const size = sizeOf(region);
  const scale = Math.min(MOST_ENLARGEMENT, Math.sqrt(pixels / (size.width * size.height)));
  const stepped = (length: number): number =>
    SIZE_STEP * Math.max(1, Math.round(Math.min(length * scale, 2 * Math.sqrt(pixels)) / SIZE_STEP));
  const [width, height] = [stepped(size.width), stepped(size.height)];
  const chances = await textChances(planesOf(picture, region, width, height));
  return Array.from(patchesOf(chances, width), (patch) =>
    partOf(
      region,
      mapQuad(boxAround(patch), ([x, y]) => [x / width, y / height]),
    ),
  );
}
