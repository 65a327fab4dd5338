import { boxQuad, partOf, type Quad } from '@vitrine/domain/collections/quads';
import { compareBlocks, isFlat, type Block, type BlockSide } from './blocks.ts';
import { medianOf } from './candidates.ts';
import { readDetail } from './fingerprint.ts';
import { align } from './landmarks.ts';
import { straighten } from './picture.ts';
import { type Picture } from './pixels.ts';
import { sharedArea } from './polygons.ts';

const AGREEING_CORRELATION = 0.6;
const OWNED = { agreement: 0.88, seen: 0.5, recoloured: 0.2, contradicted: 0.04 };
const SIMILAR_AGREEMENT = 0.6;
/** In log ratios of the channels: what a lamp can do to a whole picture, and glare or foil to a part. */
const TINT = { lamp: 0.45, local: 0.3 };

export interface View {
  picture: Picture;
  landmarks: Uint32Array;
}

export interface Comparison {
  verdict: 'owned' | 'similar';
  /** From 0 to 1. */
  score: number;
}

function isWashedOut(side: BlockSide, other: BlockSide): boolean {
  const palest = Math.min(...side.colour);
  return palest > 175 && palest > Math.min(...other.colour) && side.contrast < 0.4 * other.contrast;
}

function hasGlare({ sides: [stored, asked] }: Block): boolean {
  return isWashedOut(stored, asked) || isWashedOut(asked, stored);
}

/** Both are sharply printed, and with different things: another name or number, not blur or glare. */
function contradicts({ correlation, sides }: Block): boolean {
  const [weaker = 0, stronger = 0] = sides.map((side) => side.contrast).sort((a, b) => a - b);
  return correlation < AGREEING_CORRELATION && !sides.some(isFlat) && weaker > 0.45 * stronger;
}

/** The share of blocks whose colours differ by more than a change of light explains. */
function recolouredShare(blocks: readonly Block[]): number {
  const tintOf = ({ colour }: BlockSide, channel: 0 | 2): number =>
    Math.log((colour[channel] + 40) / (colour[1] + 40));
  const [reds = [], blues = []] = ([0, 2] as const).map((channel) => {
    const shifts = blocks.map(({ sides }) => tintOf(sides[1], channel) - tintOf(sides[0], channel));
    const lamp = Math.max(-TINT.lamp, Math.min(TINT.lamp, medianOf(shifts)));
    return shifts.map((shift) => shift - lamp);
  });
  return reds.filter((red, at) => Math.hypot(red, blues[at] ?? 0) > TINT.local).length / blocks.length;
}

function judge(stored: Picture, asked: Picture, placed: Quad): Comparison | undefined {
  const { width, height } = asked;
  const isInView = ({ x, y }: Block): boolean =>
    partOf(placed, boxQuad(x - 0.04, y - 0.03, x + 0.04, y + 0.03)).every(
      ([x, y]) => x >= 0 && y >= 0 && x <= width && y <= height,
    );
  const blocks = compareBlocks(stored, straighten(asked, placed, stored.width, stored.height));
  const agrees = (block: Block): boolean => block.correlation > AGREEING_CORRELATION;
  const seen = blocks.filter((block) => isInView(block) && (agrees(block) || !hasGlare(block)));
  const printed = seen.filter((block) => !block.sides.every(isFlat));
  if (printed.length < 8) return undefined;

  const agreement = printed.filter(agrees).length / printed.length;
  if (agreement < SIMILAR_AGREEMENT) return undefined;
  const seenShare = Math.min(
    seen.length / blocks.length,
    sharedArea(placed, boxQuad(0, 0, width, height)) / (width * height),
  );
  const recoloured = recolouredShare(seen);
  const isOwned =
    agreement >= OWNED.agreement &&
    seenShare >= OWNED.seen &&
    recoloured <= OWNED.recoloured &&
    printed.filter(contradicts).length <= OWNED.contradicted * printed.length;
  const closeness = printed.reduce((sum, block) => sum + block.correlation, 0) / printed.length;
  return {
    verdict: isOwned ? 'owned' : 'similar',
    score: ((agreement + closeness) / 2) * (1 - recoloured / 4),
  };
}

/**
 * Landmarks only align the two: cards of one set share a frame, so they always have many in common.
 * The verdict comes from whether the aligned pictures agree everywhere.
 */
export async function compare(asked: View, storedDetail: Uint8Array): Promise<Comparison | undefined> {
  const stored = readDetail(storedDetail);
  const placed = align(stored.landmarks, asked.landmarks, stored);
  return placed && judge(await stored.picture(), asked.picture, placed);
}
