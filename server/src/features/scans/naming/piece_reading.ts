import { areaOf, boxQuad, partOf, sizeOf, turnQuad, type Quad } from '@vitrine/domain/collections/quads';
import { findLines } from '#adapters/text_reader/line_finding.ts';
import type { Picture } from '#adapters/text_reader/sampling.ts';
import { sharedArea } from '../vision/polygons.ts';
import { cardNumberIn } from './clues/card_number.ts';
import { stripsSuffice } from './clues/clues.ts';
import { directionOf, directionOfPrint, facing, lengthOf, readEitherWay, reversed } from './direction.ts';
import { frameAround, type Frame } from './frame.ts';
import type { Line, Reading } from './lines.ts';

/** How finely a whole piece is searched for lines. Lettering as large as a comic's title shows only when coarse. */
const PIXELS = { coarse: 70_000, middle: 220_000, card: 480_000, fine: 700_000 };
/** How much print is read, in line heights. Time goes by this. */
const LENGTH = { strips: 48, corner: 16, whole: 240 };
/** Where a card has its name, and its number. */
const STRIPS = [boxQuad(0, 0, 1, 0.24), boxQuad(0, 0.81, 1, 1)];
const NARROWEST_FOR_NUMBER = 330;
const NUMBER_CORNER = boxQuad(0, 0.79, 0.5, 1);
const NUMBER_BANDS = [0.9, 0.885, 0.87, 0.855].map((y) => boxQuad(0.1, y - 0.016, 0.4, y + 0.016));

async function readWithin(
  picture: Picture,
  found: readonly Quad[],
  frame: Frame,
  length: number,
): Promise<Line[]> {
  // Names and numbers are short lines near the top or the bottom. Rules and stories are long ones between.
  function costOf(line: Quad): number {
    const { y, height } = frame.placeOf(line);
    return (Math.max(0.02, Math.min(y / 3, 1 - y)) * (2 + lengthOf(line))) / Math.max(height, 0.04);
  }
  const lines: Line[] = [];
  let unspent = length;
  for (const line of found
    .map((line) => facing(line, frame.direction))
    .sort((a, b) => costOf(a) - costOf(b))) {
    if (lengthOf(line) > unspent) continue;
    unspent -= 0.5 + lengthOf(line);
    const words = await readEitherWay(picture, line, frame.direction);
    if (words.text) lines.push({ ...words, ...frame.placeOf(line) });
  }
  return lines.sort((a, b) => a.y - b.y);
}

function turnsOf(region: Quad, direction: number): number {
  return (Math.round((directionOf(region) - direction) / (Math.PI / 2)) + 8) % 4;
}

/** `first`, and whichever of `second` they do not cover. */
function together(first: readonly Quad[], second: readonly Quad[]): Quad[] {
  const isNew = (line: Quad): boolean =>
    first.reduce((sum, other) => sum + sharedArea(line, other), 0) < 0.4 * areaOf(line);
  return [...first, ...second.filter(isNew)];
}

async function readWhole(picture: Picture, region: Quad, pixels: number): Promise<Reading> {
  let found = together(
    await findLines(picture, region, pixels),
    await findLines(picture, region, PIXELS.coarse),
  );
  if (found.length === 0) return { lines: [], turns: 0 };
  const direction = await directionOfPrint(picture, found);
  const { surroundings } = frameAround(found, direction);
  // Straightened and at another size, lines show that did not at first.
  const fillsRegion = areaOf(surroundings) > 0.6 * areaOf(region);
  if (!fillsRegion) found = together(await findLines(picture, surroundings, pixels), found);
  found = together(found, await findLines(picture, surroundings, PIXELS.middle));
  const lines = await readWithin(picture, found, frameAround(found, direction), LENGTH.whole);
  return { lines, turns: turnsOf(region, direction) };
}

async function findInStrips(picture: Picture, card: Quad): Promise<Quad[]> {
  const found = [];
  for (const strip of STRIPS)
    found.push(...(await findLines(picture, partOf(card, strip), PIXELS.card * areaOf(strip))));
  return found;
}

/** Small print on foil can escape the search. So the usual corner is searched more finely, and then read unsearched. */
async function lookAgainForNumber(picture: Picture, card: Quad, frame: Frame): Promise<Line[]> {
  const found = await findLines(picture, partOf(card, NUMBER_CORNER), PIXELS.fine * areaOf(NUMBER_CORNER));
  const lines = await readWithin(picture, found, frame, LENGTH.corner);
  for (const band of NUMBER_BANDS) {
    if (cardNumberIn(lines)) break;
    lines.push(...(await readWithin(picture, [partOf(card, band)], frame, LENGTH.corner)));
  }
  return lines.filter(({ text }) => /\d/.test(text));
}

/** A photo of one piece, which may fill only a part of it and lie any way up. */
export function readPhoto(picture: Picture): Promise<Reading> {
  return readWhole(picture, boxQuad(0, 0, picture.width, picture.height), PIXELS.fine);
}

/** Most pieces on a page are game cards, of which two strips say enough. Any other is then read whole. */
export async function readCut(picture: Picture, outline: Quad): Promise<Reading> {
  let card = lengthOf(outline) > 1 ? turnQuad(outline) : outline;
  let found = await findInStrips(picture, card);
  if (Math.cos((await directionOfPrint(picture, found)) - directionOf(card)) < -0.5) {
    card = reversed(card);
    found = await findInStrips(picture, card);
  }
  const direction = directionOf(card);
  const frame = frameAround([card], direction);
  const lines = await readWithin(picture, found, frame, LENGTH.strips);
  if (!stripsSuffice(lines)) return readWhole(picture, outline, PIXELS.card);
  if (!cardNumberIn(lines) && sizeOf(card).width > NARROWEST_FOR_NUMBER)
    lines.push(...(await lookAgainForNumber(picture, card, frame)));
  return { lines, turns: turnsOf(outline, direction) };
}
