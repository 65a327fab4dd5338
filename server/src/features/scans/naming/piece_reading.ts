import {
  boxQuad,
  centreOf,
  mapQuad,
  partOf,
  sizeOf,
  turnQuad,
  areaOf,
  type Point,
  type Quad,
} from '@vitrine/domain/collections/quads';
import { findLines } from '#adapters/text_reader/line_finding.ts';
import { readLine, type Words } from '#adapters/text_reader/line_reading.ts';
import type { Picture } from '#adapters/text_reader/sampling.ts';
import type { Line, Reading } from './lines.ts';

/** How finely a piece is searched, and how much of its print is read, in line heights. */
const EFFORT = { onPage: { pixels: 380_000, length: 110 }, alone: { pixels: 700_000, length: 320 } };
const CLEAR = 0.9;
const LEAST_CONFIDENCE = 0.5;

const lengthOf = (line: Quad): number => sizeOf(line).width / sizeOf(line).height;
const directionOf = ([from, to]: Quad): number => Math.atan2(to[1] - from[1], to[0] - from[0]);
const reversed = (line: Quad): Quad => turnQuad(turnQuad(line));
const worthOf = ({ text, confidence }: Words): number => text.length * confidence ** 4;

function turned([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function facing(line: Quad, direction: number): Quad {
  const ways = [line, reversed(line)];
  if (lengthOf(line) < 1.6) ways.push(...ways.map(turnQuad));
  const fit = (way: Quad): number => Math.cos(directionOf(way) - direction);
  return ways.reduce((best, way) => (fit(way) > fit(best) ? way : best));
}

/** Most lines share an axis. Which way along it they run shows when a few are read both ways. */
async function directionOfPrint(picture: Picture, lines: readonly Quad[]): Promise<number> {
  const total = (of: (angle: number) => number): number =>
    lines.reduce((sum, line) => sum + of(2 * directionOf(line)) * Math.max(0, lengthOf(line) - 1), 0);
  const roughly = Math.atan2(total(Math.sin), total(Math.cos)) / 2;
  const offAxis = (line: Quad): number => Math.sin(directionOf(line) - roughly);
  const along = lines
    .filter((line) => lengthOf(line) > 2.5)
    .map((line) => facing(line, roughly))
    .filter((line) => Math.abs(offAxis(line)) < 0.4);
  const axis = roughly + Math.asin(along.map(offAxis).sort((a, b) => a - b)[along.length >> 1] ?? 0);
  // Most photos are the right way up.
  let lead = Math.cos(axis);
  for (const line of along.sort((a, b) => areaOf(b) - areaOf(a)).slice(0, 5)) {
    const start = partOf(line, boxQuad(0, 0, Math.min(1, 4 / lengthOf(line)), 1));
    lead += worthOf(await readLine(picture, start)) - worthOf(await readLine(picture, reversed(start)));
    if (Math.abs(lead) > 6) break;
  }
  return lead < 0 ? axis + Math.PI : axis;
}

/** Where each line lies among the others, and the region of the picture around them all. */
function layOut(lines: readonly Quad[], direction: number): { placeOf(line: Quad): Place; around: Quad } {
  const level = (line: Quad): Quad => mapQuad(line, (corner) => turned(corner, -direction));
  const span = (corners: readonly Point[], axis: 0 | 1): [number, number] => [
    Math.min(...corners.map((corner) => corner[axis])),
    Math.max(...corners.map((corner) => corner[axis])),
  ];
  const [[left, right], [top, bottom]] = [span(lines.flatMap(level), 0), span(lines.flatMap(level), 1)];
  const margin = 0.15 * Math.max(right - left, bottom - top);
  return {
    around: mapQuad(boxQuad(left - margin, top - margin, right + margin, bottom + margin), (corner) =>
      turned(corner, direction),
    ),
    placeOf(line) {
      const [from, to] = span(level(line), 0);
      return {
        left: (from - left) / (right - left),
        right: (to - left) / (right - left),
        y: (centreOf(level(line))[1] - top) / (bottom - top),
        height: sizeOf(line).height / (bottom - top),
      };
    },
  };
}

type Place = Omit<Line, keyof Words>;

async function readEitherWay(picture: Picture, line: Quad, direction: number): Promise<Words> {
  const words = await readLine(picture, line);
  const runsAcross = Math.cos(directionOf(line) - direction) < 0.5;
  if (!runsAcross || words.confidence > CLEAR) return words;
  const other = await readLine(picture, reversed(line));
  return worthOf(other) > worthOf(words) ? other : words;
}

/** Reads what is printed in a region, whichever way up. A piece that is `alone` may fill only a part of it. */
export async function readRegion(picture: Picture, region: Quad, alone: boolean): Promise<Reading> {
  const effort = EFFORT[alone ? 'alone' : 'onPage'];
  let found = await findLines(picture, region, effort.pixels);
  if (found.length === 0) return { lines: [], turns: 0 };
  const direction = await directionOfPrint(picture, found);
  const { around } = layOut(found, direction);
  if (alone && areaOf(around) < 0.45 * areaOf(region)) {
    const closer = await findLines(picture, around, effort.pixels);
    if (closer.length >= found.length) found = closer;
  }

  const { placeOf } = layOut(found, direction);
  // Names and numbers are short lines near the top or the bottom. Rules and stories are long ones between.
  const costOf = (line: Quad): number => (0.55 - Math.abs(placeOf(line).y - 0.5)) * (6 + lengthOf(line));
  const lines: Line[] = [];
  let unspent = effort.length;
  for (const line of found.map((line) => facing(line, direction)).sort((a, b) => costOf(a) - costOf(b))) {
    if ((unspent -= 1 + lengthOf(line)) < 0) break;
    const words = await readEitherWay(picture, line, direction);
    if (words.confidence >= LEAST_CONFIDENCE) lines.push({ ...words, ...placeOf(line) });
  }
  const quarters = Math.round((directionOf(region) - direction) / (Math.PI / 2));
  return { lines: lines.sort((a, b) => a.y - b.y), turns: ((quarters % 4) + 4) % 4 };
}
