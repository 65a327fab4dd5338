import {
  areaOf,
  centreOf,
  clampPoint,
  distance,
  inReadingOrder,
  mapQuad,
  scaleQuad,
  sizeOf,
  WHOLE_PHOTO,
  type Quad,
} from '@vitrine/domain/collections/quads';
import { canBeCut, SCAN_LIMITS } from '@vitrine/domain/collections/scans';
import { findCandidates, medianOf, withoutCollisions, type Candidate } from './candidates.ts';
import { printedShare } from './edges.ts';
import { fillGaps } from './gaps.ts';
import { outlineOfPrint } from './outlines.ts';
import { cardAround } from './panels.ts';
import { imageOf, pixelsOf, type Picture } from './pixels.ts';
import { sharedArea } from './polygons.ts';
import { slabAround } from './slabs.ts';

/** The long edge that is searched, and the smallest piece looked for, as a share of the photo. */
const PAGE_SEARCH = { edge: 900, smallest: 0.003 };
const PIECE_SEARCH = { edge: 400, smallest: 0.03 };

const CLEAR_QUALITY = 0.7;
const GOOD_QUALITY = 0.35;
const LEAST_QUALITY = 0.2;
const LIKE_SIZE = 1.45;
/** A card's art box has a card's shape too, but lies on its side. */
const LYING_WEIGHT = 0.85;

/** A page, a mat or a row of cards: something that holds several card shapes. */
function holdsCards(outer: Candidate, candidates: readonly Candidate[]): boolean {
  const isInside = ({ quad, area, quality }: Candidate): boolean =>
    quality > GOOD_QUALITY &&
    area < 0.52 * outer.area &&
    area > 0.02 * outer.area &&
    sharedArea(quad, outer.quad) > 0.9 * area;
  const held = withoutCollisions(
    candidates.filter(isInside).sort((a, b) => b.area * b.quality - a.area * a.quality),
  );
  const alike = held.filter(({ area }) => area * LIKE_SIZE > (held[0]?.area ?? 0));
  const covered = alike.reduce((sum, { area }) => sum + area, 0) / outer.area;
  // Two that fill most of it may be a card's art and text.
  const isPair = covered < 0.5 && alike.filter(({ lying }) => !lying).length === 2;
  return covered > 0.15 && (alike.length >= 3 || isPair);
}

function worthOf({ quality, area, lying }: Candidate): number {
  return quality * area ** 0.9 * (lying ? LYING_WEIGHT : 1);
}

function totalWorth(cards: readonly Candidate[]): number {
  return cards.reduce((sum, card) => sum + worthOf(card), 0);
}

/** The strongest set of separate outlines of like size, and then any clear ones of another size. */
function choose(all: readonly Candidate[]): Candidate[] {
  const candidates = all
    .filter((candidate) => candidate.quality > LEAST_QUALITY && !holdsCards(candidate, all))
    .sort((a, b) => worthOf(b) - worthOf(a));
  const sizes = new Set(candidates.map(({ area }) => 1.15 ** Math.round(Math.log(area) / Math.log(1.15))));
  let best: Candidate[] = [];
  for (const size of sizes) {
    const cards = withoutCollisions(
      candidates.filter(({ area }) => area < size * LIKE_SIZE && area > size / LIKE_SIZE),
    );
    if (cards.some(({ quality }) => quality > GOOD_QUALITY) && totalWorth(cards) > totalWorth(best))
      best = cards;
  }
  return best;
}

/** An outline with a much clearer one of the same shape well inside it is a pocket or a holder. */
function tightened(card: Candidate, all: readonly Candidate[]): Candidate {
  const isHeld = ({ quad, area, quality, lying }: Candidate): boolean =>
    lying === card.lying &&
    quality > 1.1 * card.quality &&
    area > 0.58 * card.area &&
    area < 0.8 * card.area &&
    sharedArea(quad, card.quad) > 0.95 * area;
  return all.find(isHeld) ?? card;
}

function withOtherSizes(cards: readonly Candidate[], all: readonly Candidate[]): Candidate[] {
  const [area, quality] = [
    medianOf(cards.map((card) => card.area)),
    medianOf(cards.map((card) => card.quality)),
  ];
  const clear = all.filter(
    (other) =>
      other.quality > Math.max(GOOD_QUALITY, 0.8 * quality) &&
      other.area > area * (other.lying ? 0.55 : 0.1) &&
      !holdsCards(other, all),
  );
  return withoutCollisions(
    clear.sort((a, b) => worthOf(b) - worthOf(a)),
    cards,
  );
}

/** In a picture that is already one card, edge to edge, the outlines are its art and text boxes. */
function isPartOfCard({ quad, lying, area }: Candidate, { width, height }: Picture): boolean {
  const shape = Math.min(width, height) / Math.max(width, height);
  if (shape < 0.58 || shape > 0.8 || lying === width > height) return false;
  const [x, y] = centreOf(quad);
  const offCentre = lying ? Math.abs(y / height - 0.5) : Math.abs(x / width - 0.5);
  const { width: across, height: down } = sizeOf(quad);
  return (
    Math.max(across, down) > 0.65 * Math.min(width, height) && offCentre > 0.08 && area < 0.5 * width * height
  );
}

function searchable(picture: Picture, edge: number): Promise<Picture> {
  return pixelsOf(imageOf(picture).resize(edge, edge, { fit: 'inside' }));
}

function asFractions(quad: Quad, { width, height }: Picture): Quad {
  return mapQuad(scaleQuad(quad, 1 / width, 1 / height), clampPoint);
}

/** Pieces cover much of a photo or are very clear. Letters and patches of one piece's art are small and ragged. */
function areDetails(outlines: readonly Candidate[], picture: Picture): boolean {
  const photo = picture.width * picture.height;
  const quality = medianOf(outlines.map((outline) => outline.quality));
  const size = medianOf(outlines.map(({ area }) => area)) / photo;
  const covered = outlines.reduce((sum, outline) => sum + outline.quality * outline.area, 0) / photo;
  if (outlines.length === 1 && outlines.some((outline) => isPartOfCard(outline, picture))) return true;
  return (covered < 0.06 && quality < CLEAR_QUALITY) || (size < 0.025 && quality < 0.45);
}

/** The outlines of the cards, comics or boxes in a photo, from 0 to 1 and in reading order. */
export async function findPieces(photo: Picture): Promise<Quad[]> {
  const picture = await searchable(photo, PAGE_SEARCH.edge);
  const candidates = findCandidates(picture, PAGE_SEARCH.smallest);
  const chosen = choose(candidates);
  const whole = scaleQuad(WHOLE_PHOTO, picture.width, picture.height);
  if (chosen.length === 0) return printedShare(picture, whole) > 0.1 ? [WHOLE_PHOTO] : [];
  if (areDetails(chosen, picture)) return [WHOLE_PHOTO];
  const cards = withOtherSizes(fillGaps(picture, chosen), candidates);
  const outlines = inReadingOrder(cards, (card) => card.quad).map((card) => tightened(card, candidates).quad);
  return outlines
    .map((outline) => asFractions(slabAround(picture, outline, outlines) ?? outline, picture))
    .filter(canBeCut)
    .slice(0, SCAN_LIMITS.cuts);
}

const SMALLEST_SUBJECT = 0.06;

/** The outline of the one piece that a photo is of, if it has a table or a hand around it. */
export async function findSubject(photo: Picture): Promise<Quad | undefined> {
  const picture = await searchable(photo, PIECE_SEARCH.edge);
  const { width, height } = picture;
  const offCentre = ({ quad }: Candidate): number => distance(centreOf(quad), [width / 2, height / 2]);
  const candidates = findCandidates(picture, PIECE_SEARCH.smallest, { alone: true }).filter(
    (card) => !isPartOfCard(card, picture),
  );
  const [subject] = choose(candidates)
    .filter(({ area }) => area > SMALLEST_SUBJECT * width * height)
    .sort((a, b) => offCentre(a) - offCentre(b));
  const card = subject?.lying ? cardAround(picture, subject) : undefined;
  const best = card && card.quality > GOOD_QUALITY ? card : subject;
  // People aim at what they photograph, so a patch off to one side is a detail of a picture that fills the photo.
  const isAside = best && offCentre(best) > Math.sqrt(best.area);
  const outlined = isAside ? undefined : best;
  if (outlined && (!outlined.lying || width > height)) return asFractions(outlined.quad, picture);
  const print = outlineOfPrint(picture);
  const printed = print ? areaOf(print) : 0;
  // What lies across an upright photo, amid much more print, is a window or a face.
  if (outlined && printed < 3 * outlined.area) return asFractions(outlined.quad, picture);
  return print && printed < 0.6 * width * height ? asFractions(print, picture) : undefined;
}
