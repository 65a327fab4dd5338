import { boxQuad, partOf, sizeOf } from '@vitrine/domain/collections/quads';
import { examine, type Candidate } from './candidates.ts';
import type { Picture } from './pixels.ts';

const CARD_SHAPE = 0.7;
/** The card's width, in widths of the panel. */
const WIDTHS = [1, 1.1, 1.2];
const POSITIONS = 7;
const REACH = 0.05;

/**
 * Glare or a dark table can break a card's outline and leave that of its art or its text, which lies across it.
 * This tries the cards that such a panel could be part of, and gives the one whose edges are best seen.
 */
export function cardAround(picture: Picture, panel: Candidate): Candidate | undefined {
  const { width, height } = sizeOf(panel.quad);
  const guesses = WIDTHS.flatMap((wide) => {
    const tall = (wide * width) / CARD_SHAPE / height;
    return Array.from({ length: POSITIONS }, (_, position) => {
      const top = ((1 - tall) * position) / (POSITIONS - 1);
      return partOf(panel.quad, boxQuad((1 - wide) / 2, top, (1 + wide) / 2, top + tall));
    });
  });
  return guesses
    .map((guess) => examine(picture, guess, width * REACH))
    .filter(({ lying, area }) => !lying && area > panel.area)
    .sort((a, b) => b.quality - a.quality)[0];
}
