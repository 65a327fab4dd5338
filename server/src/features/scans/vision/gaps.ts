import {
  boxQuad,
  centreOf,
  distance,
  mapQuad,
  partOf,
  sizeOf,
  type Point,
  type Quad,
} from '@vitrine/domain/collections/quads';
import { SCAN_LIMITS } from '@vitrine/domain/collections/scans';
import { collide, examine, medianOf, type Candidate } from './candidates.ts';
import type { Picture } from './pixels.ts';
import { sharedArea } from './polygons.ts';

const LEAST_IN_PHOTO = 0.7;
const REACH = 0.09;
/** Of the typical card's quality. A place that the grid predicts needs less proof than one merely beside a card. */
const PROOF = { inGrid: 0.4, beside: 0.75 };
const LEAST_PRINT = 0.55;

interface Guess {
  quad: Quad;
  proof: number;
}

function neighboursOf(card: Candidate, cards: readonly Candidate[]): Candidate[] {
  const { width, height } = sizeOf(card.quad);
  const apart = (other: Candidate): number => distance(centreOf(card.quad), centreOf(other.quad));
  return cards
    .filter(
      (other) =>
        other !== card && other.lying === card.lying && apart(other) < 1.45 * Math.max(width, height),
    )
    .sort((a, b) => apart(a) - apart(b))
    .slice(0, 4);
}

/** Where cards would be if the ones found belong to a grid. */
function guessesAround(card: Candidate, cards: readonly Candidate[]): Guess[] {
  const [x, y] = centreOf(card.quad);
  const neighbours = neighboursOf(card, cards);
  const steps = neighbours.map(({ quad }): Point => [centreOf(quad)[0] - x, centreOf(quad)[1] - y]);
  const moved = (quad: Quad, [byX, byY]: Point): Quad => mapQuad(quad, ([x, y]) => [x + byX, y + byY]);
  const inGrid = steps.flatMap((step, index) => [
    moved(card.quad, [-step[0], -step[1]]),
    ...neighbours.filter((_, other) => other !== index).map(({ quad }) => moved(quad, step)),
  ]);
  const beside = [1.06, 1.2, -1.06, -1.2].flatMap((by) => [
    partOf(card.quad, boxQuad(by, 0, by + 1, 1)),
    partOf(card.quad, boxQuad(0, by, 1, by + 1)),
  ]);
  return [
    ...inGrid.map((quad) => ({ quad, proof: PROOF.inGrid })),
    ...beside.map((quad) => ({ quad, proof: PROOF.beside })),
  ];
}

/** Adds the cards that glare or a clear sleeve hid, by looking for faint edges where the others say one should be. */
export function fillGaps(picture: Picture, found: readonly Candidate[]): Candidate[] {
  const cards = [...found];
  const typical = {
    quality: medianOf(found.map((card) => card.quality)),
    printed: medianOf(found.map((card) => card.printed)),
  };
  const photo = boxQuad(0, 0, picture.width, picture.height);
  const isFree = ({ quad }: Guess, area: number): boolean =>
    sharedArea(quad, photo) > LEAST_IN_PHOTO * area &&
    cards.every((card) => sharedArea(quad, card.quad) < 0.25 * area);

  for (let before = 0; before < cards.length && cards.length < SCAN_LIMITS.cuts;) {
    before = cards.length;
    const proven = cards.flatMap((card) =>
      guessesAround(card, cards)
        .filter((guess) => isFree(guess, card.area))
        .flatMap(({ quad, proof }) => {
          const seen = examine(picture, quad, Math.sqrt(card.area) * REACH);
          const convincing =
            seen.quality > proof * typical.quality && seen.printed > LEAST_PRINT * typical.printed;
          return convincing ? [seen] : [];
        }),
    );
    for (const seen of proven.sort((a, b) => b.quality - a.quality)) {
      if (!cards.some((card) => collide(seen, card))) cards.push(seen);
    }
  }
  return cards;
}
