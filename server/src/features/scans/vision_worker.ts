import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import { scaleQuad, sizeOf, type Quad } from '@vitrine/domain/collections/quads';
import { SCAN_LIMITS } from '@vitrine/domain/collections/scans';
import { likeliest, type Likeness } from './layouts.ts';
import { compare, type Comparison } from './vision/comparing.ts';
import { findPieces } from './vision/cutting.ts';
import { fingerprintOf, viewsOf, type Fingerprint } from './vision/fingerprint.ts';
import { landmarksOf } from './vision/landmarks.ts';
import { probesOf } from './vision/layout.ts';
import { straighten } from './vision/picture.ts';
import { decode, imageOf, type Picture } from './vision/pixels.ts';
import { realAspect } from './vision/polygons.ts';

function cutOut(page: Picture, corners: Quad): Picture {
  const quad = scaleQuad(corners, page.width, page.height);
  const { width, height } = sizeOf(quad);
  const aspect = realAspect(quad, page);
  const tall = Math.min(Math.max(height, width / aspect), PHOTO_SIZES.large, PHOTO_SIZES.large / aspect);
  return straighten(page, quad, Math.max(1, Math.round(tall * aspect)), Math.max(1, Math.round(tall)));
}

export async function cutPage({
  bytes,
  outlines,
}: {
  bytes: Uint8Array;
  outlines?: Quad[];
}): Promise<{ corners: Quad; jpeg: Uint8Array }[] | undefined> {
  const page = await decode(bytes, SCAN_LIMITS.pageEdge);
  if (!page) return undefined;
  const cuts = [];
  for (const corners of outlines ?? (await findPieces(page))) {
    cuts.push({ corners, jpeg: await imageOf(cutOut(page, corners)).jpeg({ quality: 93 }).toBuffer() });
  }
  return cuts;
}

export async function fingerprint(bytes: Uint8Array): Promise<Fingerprint | undefined> {
  const photo = await decode(bytes, PHOTO_SIZES.medium);
  return photo && fingerprintOf(photo);
}

export async function shortlist({
  bytes,
  layouts,
}: {
  bytes: Uint8Array;
  layouts: Int8Array;
}): Promise<{ views: Picture[]; likely: Likeness[] } | undefined> {
  const photo = await decode(bytes, PHOTO_SIZES.medium);
  const views = photo && (await viewsOf(photo));
  return views && { views, likely: likeliest(layouts, views.flatMap(probesOf)) };
}

/** Once the piece is found, only this many more are tried: other copies of it rank right beside it. */
const TRIES_AFTER_OWNED = 2;

export interface Suspect {
  photo: string;
  /** The asked view whose layout it resembles. */
  view: number;
  detail: Uint8Array;
}

/** The suspects that are the same piece or look like it, best first. */
export async function verify({
  views,
  suspects,
}: {
  views: Picture[];
  suspects: Suspect[];
}): Promise<(Comparison & { photo: string })[]> {
  const asked = views.map((picture) => ({ picture, landmarks: landmarksOf(picture) }));
  const alike: (Comparison & { photo: string })[] = [];
  let triesLeft = suspects.length;
  for (const { photo, view, detail } of suspects) {
    if (triesLeft-- === 0) break;
    for (const side of new Set([asked[0], asked[view]])) {
      const result = side && (await compare(side, detail));
      if (result) alike.push({ ...result, photo });
      if (result?.verdict !== 'owned') continue;
      triesLeft = TRIES_AFTER_OWNED;
      break;
    }
  }
  return alike.sort(
    (a, b) => Number(b.verdict === 'owned') - Number(a.verdict === 'owned') || b.score - a.score,
  );
}
