import { perspectiveOf, sizeOf, type Quad } from '@vitrine/domain/collections/quads';

/** Upright pixels, three bytes each. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
}

/** What the models take: a blue, a green and a red plane, each from -1 to 1. */
export interface Planes {
  values: Float32Array;
  width: number;
  height: number;
}

const MOST_SAMPLES_ACROSS = 3;

const MOST_GAIN = 3;

/** A sleeve's haze and a dim room both flatten the print. */
function stretched(values: Float32Array): Float32Array {
  let [darkest, palest] = [1, -1];
  for (const value of values) {
    if (value < darkest) darkest = value;
    if (value > palest) palest = value;
  }
  const [middle, gain] = [(darkest + palest) / 2, Math.min(MOST_GAIN, 2 / (palest - darkest))];
  for (let at = 0; at < values.length; at++) values[at] = ((values[at] as number) - middle) * gain;
  return values;
}

/** What lies inside a quad, seen from straight above. Where it shrinks, several samples make each pixel. */
export function planesOf(picture: Picture, quad: Quad, width: number, height: number): Planes {
  const { a, b, c, d, e, f, g, h } = perspectiveOf(quad);
  const { data } = picture;
  const across = Math.min(MOST_SAMPLES_ACROSS, Math.max(1, Math.round(sizeOf(quad).height / height - 0.2)));
  const [plane, stride, weight] = [width * height, picture.width * 3, 1 / (127.5 * across ** 2)];
  const values = new Float32Array(3 * plane).fill(-1);
  for (let row = 0; row < height * across; row++) {
    const v = (row + 0.5) / (height * across);
    const rowStart = Math.floor(row / across) * width;
    for (let column = 0; column < width * across; column++) {
      const u = (column + 0.5) / (width * across);
      const depth = g * u + h * v + 1;
      const x = Math.max(0, Math.min(picture.width - 1.001, (a * u + b * v + c) / depth - 0.5));
      const y = Math.max(0, Math.min(picture.height - 1.001, (d * u + e * v + f) / depth - 0.5));
      const right = x - (x | 0);
      const down = y - (y | 0);
      const pixel = rowStart + ((column / across) | 0);
      for (let channel = 0, at = (y | 0) * stride + (x | 0) * 3; channel < 3; channel++, at++) {
        const upper = (data[at] ?? 0) * (1 - right) + (data[at + 3] ?? 0) * right;
        const lower = (data[at + stride] ?? 0) * (1 - right) + (data[at + stride + 3] ?? 0) * right;
        (values[(2 - channel) * plane + pixel] as number) += (upper * (1 - down) + lower * down) * weight;
      }
    }
  }
  return { values: stretched(values), width, height };
}
