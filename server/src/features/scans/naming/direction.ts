import { areaOf, boxQuad, partOf, sizeOf, turnQuad, type Quad } from '@vitrine/domain/collections/quads';
import { readLine, type Words } from '#adapters/text_reader/line_reading.ts';
import type { Picture } from '#adapters/text_reader/sampling.ts';

const CLEAR = 0.93;
const MOST_TRIED = 5;
const DECISIVE_LEAD = 6;

/** In line heights. */
export const lengthOf = (line: Quad): number => sizeOf(line).width / sizeOf(line).height;
export const directionOf = ([from, to]: Quad): number => Math.atan2(to[1] - from[1], to[0] - from[0]);
export const reversed = (line: Quad): Quad => turnQuad(turnQuad(line));

const worthOf = ({ text, confidence }: Words): number => text.length * confidence ** 4;

/** The same line, turned to run as nearly as it can in `direction`. */
export function facing(line: Quad, direction: number): Quad {
  const ways = [line, reversed(line)];
  if (lengthOf(line) < 1.6) ways.push(...ways.map(turnQuad));
  const fit = (way: Quad): number => Math.cos(directionOf(way) - direction);
  return ways.reduce((best, way) => (fit(way) > fit(best) ? way : best));
}

/** Most lines share an axis. Which way along it they run shows when a few are read both ways. */
export async function directionOfPrint(picture: Picture, lines: readonly Quad[]): Promise<number> {
  const total = (of: (angle: number) => number): number =>
    lines.reduce((sum, line) => sum + of(2 * directionOf(line)) * Math.max(0, lengthOf(line) - 1), 0);
  const roughly = Math.atan2(total(Math.sin), total(Math.cos)) / 2;
  const offAxis = (line: Quad): number => Math.sin(directionOf(line) - roughly);
  const along = lines
    .filter((line) => lengthOf(line) > 2)
    .map((line) => facing(line, roughly))
    .filter((line) => Math.abs(offAxis(line)) < 0.4);
  const axis = roughly + Math.asin(along.map(offAxis).sort((a, b) => a - b)[along.length >> 1] ?? 0);
  // Most photos are the right way up.
  let lead = 2 * Math.cos(axis);
  for (const line of along.sort((a, b) => areaOf(b) - areaOf(a)).slice(0, MOST_TRIED)) {
    const start = partOf(line, boxQuad(0, 0, Math.min(1, 4 / lengthOf(line)), 1));
    const forwards = await readLine(picture, start);
    const isPlain = forwards.confidence > CLEAR && forwards.text.length > 5;
    lead += worthOf(forwards) - (isPlain ? 0 : worthOf(await readLine(picture, reversed(start))));
    if (Math.abs(lead) > DECISIVE_LEAD) break;
  }
  return lead < 0 ? axis + Math.PI : axis;
}

/** A line that runs across the others, as a name up a card's side does, may run either way. */
export async function readEitherWay(picture: Picture, line: Quad, direction: number): Promise<Words> {
  const words = await readLine(picture, line);
  const runsAcross = Math.cos(directionOf(line) - direction) < 0.5;
  if (!runsAcross || words.confidence > CLEAR) return words;
  const other = await readLine(picture, reversed(line));
  return worthOf(other) > worthOf(words) ? other : words;
}
