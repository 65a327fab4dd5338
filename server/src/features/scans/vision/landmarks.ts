import { areaOf, boxQuad, isConvex, mapQuad, type Quad } from '@vitrine/domain/collections/quads';
import { cv, withMemory } from './opencv.ts';
import { matOf } from './picture.ts';
import { type Picture } from './pixels.ts';

/** Eight words of ORB description, then one of position. */
const WORDS = 9;
export const LANDMARK_BYTES = WORDS * 4;
export const MOST_LANDMARKS = 400;

const MARGIN = 16;
const SPREAD_CELL = 48;
const POSITION_STEPS = 16;

/** Corners that can be recognised again, spread over the view so that a block of text cannot take them all. */
export function landmarksOf(view: Picture): Uint32Array {
  return withMemory((keep) => {
    const [grey, descriptions] = [keep(new cv.Mat()), keep(new cv.Mat())];
    cv.cvtColor(matOf(view, keep), grey, cv.COLOR_RGB2GRAY);
    cv.normalize(grey, grey, 0, 255, cv.NORM_MINMAX);
    // ORB ignores a rim as wide as its patch.
    cv.copyMakeBorder(grey, grey, MARGIN, MARGIN, MARGIN, MARGIN, cv.BORDER_REPLICATE);
    const orb = keep(new cv.ORB(MOST_LANDMARKS * 3, 1.25, 4, MARGIN + 3));
    // The package's types lack this setter.
    (orb as unknown as { setFastThreshold(contrast: number): void }).setFastThreshold(10);
    const points = keep(new cv.KeyPointVector());
    orb.detectAndCompute(grey, keep(new cv.Mat()), points, descriptions);

    const taken = new Map<number, number>();
    const chosen = Array.from({ length: points.size() }, (_, row) => ({ row, ...points.get(row) }))
      .sort((a, b) => b.response - a.response)
      .map(({ row, pt }) => {
        const cell = Math.floor(pt.y / SPREAD_CELL) * 100 + Math.floor(pt.x / SPREAD_CELL);
        taken.set(cell, (taken.get(cell) ?? 0) + 1);
        return { row, pt, rank: taken.get(cell) ?? 0 };
      })
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MOST_LANDMARKS);
    const landmarks = new Uint32Array(chosen.length * WORDS);
    const words = new Uint32Array(chosen.length > 0 ? descriptions.data.slice().buffer : []);
    const steps = (value: number): number => Math.max(0, Math.round((value - MARGIN) * POSITION_STEPS));
    chosen.forEach(({ row, pt }, index) => {
      landmarks.set(
        [...words.subarray(row * 8, row * 8 + 8), (steps(pt.x) << 16) | steps(pt.y)],
        index * WORDS,
      );
    });
    return landmarks;
  });
}

const FARTHEST = 70;
const DISTINCTNESS = 0.9;

function differingBits(first: Uint32Array, a: number, second: Uint32Array, b: number): number {
  let perByte = 0;
  for (let word = 0; word < 8; word++) {
    let bits = (first[a + word] as number) ^ (second[b + word] as number);
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    perByte += (bits + (bits >>> 4)) & 0x0f0f0f0f;
  }
  return (perByte & 255) + ((perByte >>> 8) & 255) + ((perByte >>> 16) & 255) + (perByte >>> 24);
}

function pairsOf(stored: Uint32Array, asked: Uint32Array): { from: number[]; to: number[] } {
  const pairs = { from: [] as number[], to: [] as number[] };
  const position = (word = 0): number[] => [(word >>> 16) / POSITION_STEPS, (word & 0xffff) / POSITION_STEPS];
  const used = new Set<number>();
  for (let a = 0; a < stored.length; a += WORDS) {
    let nearest = 0;
    let least = Infinity;
    let second = Infinity;
    for (let b = 0; b < asked.length; b += WORDS) {
      const bits = differingBits(stored, a, asked, b);
      if (bits >= second) continue;
      second = Math.max(bits, least);
      if (bits < least) nearest = b;
      least = Math.min(bits, least);
    }
    if (least > FARTHEST || least > DISTINCTNESS * second || used.has(nearest)) continue;
    used.add(nearest);
    pairs.from.push(...position(stored[a + 8]));
    pairs.to.push(...position(asked[nearest + 8]));
  }
  return pairs;
}

const LEAST_AGREEING = 10;

/** Where the stored view's corners fall in the asked one, if enough landmarks agree on it. */
export function align(
  stored: Uint32Array,
  asked: Uint32Array,
  size: { width: number; height: number },
): Quad | undefined {
  const { from, to } = pairsOf(stored, asked);
  if (from.length < 2 * LEAST_AGREEING) return undefined;
  return withMemory((keep) => {
    const points = (values: number[]): InstanceType<typeof cv.Mat> =>
      keep(cv.matFromArray(values.length / 2, 1, cv.CV_32FC2, values));
    const agreeing = keep(new cv.Mat());
    const warp = keep(cv.findHomography(points(from), points(to), cv.RANSAC, 3, agreeing, 250, 0.99));
    if (warp.empty() || cv.countNonZero(agreeing) < LEAST_AGREEING) return undefined;
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] = warp.data64F;
    const quad = mapQuad(boxQuad(-0.5, -0.5, size.width - 0.5, size.height - 0.5), ([x, y]) => [
      (a * x + b * y + c) / (g * x + h * y + 1) + 0.5,
      (d * x + e * y + f) / (g * x + h * y + 1) + 0.5,
    ]);
    const growth = areaOf(quad) / (size.width * size.height);
    return isConvex(quad) && growth > 0.2 && growth < 4 ? quad : undefined;
  });
}
