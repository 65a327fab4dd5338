import { boxQuad, centreOf, mapQuad, sizeOf, type Point, type Quad } from '@vitrine/domain/collections/quads';
import type { Line } from './lines.ts';

/** The box around some quads, seen so that `direction` runs to the right. */
export interface Frame {
  direction: number;
  /** With a margin, in the picture's pixels. */
  surroundings: Quad;
  placeOf(line: Quad): Omit<Line, 'text' | 'confidence'>;
}

function turned(quad: Quad, angle: number): Quad {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return mapQuad(quad, ([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

function span(corners: readonly Point[], axis: 0 | 1): [number, number] {
  const values = corners.map((corner) => corner[axis]);
  return [Math.min(...values), Math.max(...values)];
}

export function frameAround(quads: readonly Quad[], direction: number): Frame {
  const corners = quads.flatMap((quad) => turned(quad, -direction));
  const [[left, right], [top, lowest]] = [span(corners, 0), span(corners, 1)];
  // A cover may have print only at its top, which must not be taken for the whole of it.
  const bottom = Math.max(lowest, top + 0.65 * (right - left));
  const margin = 0.15 * Math.max(right - left, bottom - top);
  return {
    direction,
    surroundings: turned(boxQuad(left - margin, top - margin, right + margin, bottom + margin), direction),
    placeOf(line) {
      const level = turned(line, -direction);
      const [from, to] = span(level, 0);
      return {
        left: (from - left) / (right - left),
        right: (to - left) / (right - left),
        y: (centreOf(level)[1] - top) / (bottom - top),
        height: sizeOf(line).height / (bottom - top),
      };
    },
  };
}
