import { areaOf, distance, isConvex, sizeOf, type Quad } from '@vitrine/domain/collections/quads';
import { printedShare, snapToEdges } from './edges.ts';
import { findOutlines } from './outlines.ts';
import type { Picture } from './pixels.ts';
import { realAspect, sharedArea } from './polygons.ts';

/** Short side over long. Slabs are 0.6, comics 0.65, cards 0.72 and top loaders 0.76. */
const USUAL_SHAPE = { narrowest: 0.62, widest: 0.77, tolerance: 0.11 };
const LEAST_SUPPORT = 0.35;
const LEAST_PRINT = 0.06;
const MOST_CANDIDATES = 800;

export interface Candidate {
  quad: Quad;
  /** In pixels. */
  area: number;
  lying: boolean;
  /** From 0 to 1: card-shaped, edged all round, and printed. */
  quality: number;
  printed: number;
}

function shapeScore(quad: Quad, picture: Picture): number {
  if (!isConvex(quad)) return 0;
  const [a, b, c, d] = quad;
  const { width, height } = sizeOf(quad);
  const misfit = (aspect: number): number => {
    const shape = Math.min(aspect, 1 / aspect);
    return Math.max(0, USUAL_SHAPE.narrowest - shape, shape - USUAL_SHAPE.widest) / USUAL_SHAPE.tolerance;
  };
  const ratio = (first: number, second: number): number => Math.abs(Math.log(first / second));
  const tapers = [ratio(distance(a, b), distance(d, c)), ratio(distance(a, d), distance(b, c))];
  const squareness = areaOf(quad) / (width * height);
  const faults = [
    Math.min(misfit(width / height), misfit(realAspect(quad, picture)) + 0.3),
    Math.max(...tapers) / 0.6,
    Math.min(...tapers) / 0.2,
    (1 - squareness) / 0.12,
  ];
  return Math.exp(-faults.reduce((sum, fault) => sum + fault ** 2, 0));
}

/** Snaps a guess to the edges within `reach` pixels of it, and rates the result. */
export function examine(picture: Picture, guess: Quad, reach: number): Candidate {
  const { quad, support } = snapToEdges(picture, guess, reach);
  const { width, height } = sizeOf(quad);
  const edged = Math.max(0, (support - LEAST_SUPPORT) / (1 - LEAST_SUPPORT));
  const outlined = edged * shapeScore(quad, picture);
  const printed = outlined > 0 ? printedShare(picture, quad) : 0;
  const quality = printed < LEAST_PRINT ? 0 : outlined * Math.min(1, 0.4 + printed * 2);
  return { quad, area: areaOf(quad), lying: width > height, quality, printed };
}

export function findCandidates(picture: Picture, smallestShare: number, { alone = false } = {}): Candidate[] {
  const distinct: Quad[] = [];
  for (const quad of findOutlines(picture, smallestShare, alone)) {
    const near = 1 + Math.sqrt(areaOf(quad)) * 0.02;
    const repeats = (other: Quad): boolean =>
      other.every((corner, at) => distance(corner, quad[at] ?? corner) < near);
    if (shapeScore(quad, picture) > 0.15 && !distinct.some(repeats)) distinct.push(quad);
  }
  return distinct
    .map((quad) => examine(picture, quad, 2 + Math.sqrt(areaOf(quad)) * 0.02))
    .filter(({ quality }) => quality > 0.1)
    .sort((a, b) => b.quality - a.quality)
    .slice(0, MOST_CANDIDATES);
}

const MOST_OVERLAP = 0.12;

export function collide(first: Candidate, second: Candidate): boolean {
  return sharedArea(first.quad, second.quad) > MOST_OVERLAP * Math.min(first.area, second.area);
}

/** Takes each candidate, in order, that collides with none taken so far. */
export function withoutCollisions(
  candidates: readonly Candidate[],
  taken: readonly Candidate[] = [],
): Candidate[] {
  const kept = [...taken];
  for (const candidate of candidates)
    if (!kept.some((other) => collide(candidate, other))) kept.push(candidate);
  return kept;
}

export function medianOf(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
