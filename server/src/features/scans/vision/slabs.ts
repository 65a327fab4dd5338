import { areaOf, boxQuad, partOf, type Quad } from '@vitrine/domain/collections/quads';
import { medianOf } from './candidates.ts';
import { printedShare, snapToEdges } from './edges.ts';
import { straighten } from './picture.ts';
import type { Picture } from './pixels.ts';
import { sharedArea } from './polygons.ts';

/** In heights of the card: how far above it a grader's label may start, and how tall one is. */
const LABEL = { tops: [-0.42, -0.38, -0.34, -0.3], height: 0.24 };
const LEAST = { support: 0.55, printed: 0.4, paleness: 150 };

function paleness(picture: Picture, quad: Quad): number {
  const { data } = straighten(picture, quad, 12, 4);
  return medianOf(Array.from({ length: 48 }, (_, at) => Math.min(...data.subarray(at * 3, at * 3 + 3))));
}

/** A slab is clear, so the card in it is what gets outlined. A pale label just above that card gives the slab away. */
export function slabAround(picture: Picture, card: Quad, others: readonly Quad[]): Quad | undefined {
  const photo = boxQuad(0, 0, picture.width, picture.height);
  const top = LABEL.tops.find((top) => {
    const guess = partOf(card, boxQuad(-0.02, top, 1.02, top + LABEL.height));
    const covers = (quad: Quad): number => sharedArea(guess, quad) / areaOf(guess);
    if (covers(photo) < 0.9 || others.some((other) => covers(other) > 0.1)) return false;
    const { quad, support } = snapToEdges(picture, guess, 0.05 * Math.sqrt(areaOf(card)));
    return (
      support > LEAST.support &&
      printedShare(picture, quad) > LEAST.printed &&
      paleness(picture, quad) > LEAST.paleness
    );
  });
  return top === undefined ? undefined : partOf(card, boxQuad(-0.12, top - 0.04, 1.12, 1.1));
}
