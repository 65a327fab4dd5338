import { cv, withMemory } from './opencv.ts';
import { matOf } from './picture.ts';
import { type Picture } from './pixels.ts';

const BLOCK = 28;
/** Prints and alignments differ by about this many pixels. */
const SLACK = 2;
const FLAT = 3.5;

/** One square of two aligned pictures. */
export interface Block {
  x: number;
  y: number;
  /** From -1 to 1: how alike their fine patterns are. */
  correlation: number;
  sides: [BlockSide, BlockSide];
}

export interface BlockSide {
  /** The strength of the fine pattern. */
  contrast: number;
  colour: [red: number, green: number, blue: number];
}

/** Grey with the lighting taken out, and the finest noise too. */
function patternOf(picture: Picture): Float32Array {
  return withMemory((keep) => {
    const [grey, light] = [keep(new cv.Mat()), keep(new cv.Mat())];
    cv.cvtColor(matOf(picture, keep), grey, cv.COLOR_RGB2GRAY);
    grey.convertTo(grey, cv.CV_32F);
    cv.blur(grey, light, new cv.Size(13, 13));
    cv.GaussianBlur(grey, grey, new cv.Size(5, 5), 1.2);
    cv.subtract(grey, light, grey);
    return grey.data32F.slice();
  });
}

function product(first: Float32Array, a: number, second: Float32Array, b: number, width: number): number {
  let sum = 0;
  for (let row = 0; row < BLOCK * width; row += width) {
    for (let at = row; at < row + BLOCK; at++) sum += (first[a + at] as number) * (second[b + at] as number);
  }
  return sum / BLOCK ** 2;
}

function colourOf({ data, width }: Picture, start: number): BlockSide['colour'] {
  const mean = (channel: number): number => {
    let sum = 0;
    for (let row = 0; row < BLOCK * width; row += 2 * width) {
      for (let at = row; at < row + BLOCK; at += 2) sum += data[(start + at) * 3 + channel] as number;
    }
    return sum / (BLOCK / 2) ** 2;
  };
  return [mean(0), mean(1), mean(2)];
}

function starts(length: number): number[] {
  const rim = Math.max(SLACK, Math.round(length * 0.04));
  const count = Math.round((length - 2 * rim) / BLOCK);
  return Array.from(
    { length: count },
    (_, at) => rim + Math.floor((at * (length - 2 * rim - BLOCK)) / (count - 1)),
  );
}

export function isFlat(side: BlockSide): boolean {
  return side.contrast < FLAT;
}

/** Compares two pictures of one size, square by square. `x` and `y` are each square's centre, from 0 to 1. */
export function compareBlocks(stored: Picture, asked: Picture): Block[] {
  const { width, height } = stored;
  const [first, second] = [patternOf(stored), patternOf(asked)];
  return starts(height).flatMap((top) =>
    starts(width).map((left): Block => {
      const start = top * width + left;
      const shifted = (by: number): number => product(first, start, second, start + by, width);
      // Climbs to the best small shift, one axis at a time.
      let [shift, best] = [0, shifted(0)];
      for (let step = 0; step < SLACK * 2; step++) {
        const stride = step % 2 ? 1 : width;
        for (const next of [shift - stride, shift + stride]) {
          const score = shifted(next);
          if (score > best) [shift, best] = [next, score];
        }
      }
      const storedContrast = Math.sqrt(product(first, start, first, start, width));
      const askedContrast = Math.sqrt(product(second, start + shift, second, start + shift, width));
      return {
        x: (left + BLOCK / 2) / width,
        y: (top + BLOCK / 2) / height,
        correlation: best / (storedContrast * askedContrast + 0.01),
        sides: [
          { contrast: storedContrast, colour: colourOf(stored, start) },
          { contrast: askedContrast, colour: colourOf(asked, start) },
        ],
      };
    }),
  );
}
