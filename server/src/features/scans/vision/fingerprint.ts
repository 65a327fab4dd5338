import { scaleQuad, turnQuad, WHOLE_PHOTO, type Quad } from '@vitrine/domain/collections/quads';
import sharp from 'sharp';
import { findSubject } from './cutting.ts';
import { LANDMARK_BYTES, landmarksOf } from './landmarks.ts';
import { layoutOf } from './layout.ts';
import { straighten } from './picture.ts';
import { imageOf, pixelsOf, type Picture } from './pixels.ts';
import { realAspect } from './polygons.ts';

const VIEW_EDGE = 352;
const MOST_PICTURE_BYTES = 16_000;
const HEADER_BYTES = 8;

export interface Fingerprint {
  /** One for each view, to make a shortlist. */
  layouts: Uint8Array;
  /** The first view's size, landmarks and pixels, to decide. */
  detail: Uint8Array;
}

export interface Detail {
  width: number;
  height: number;
  landmarks: Uint32Array;
  picture(): Promise<Picture>;
}

/** A part of a photo, straightened, at a fixed size, and standing on a short side. */
export function viewOf(photo: Picture, corners: Quad): Picture {
  const quad = scaleQuad(corners, photo.width, photo.height);
  const aspect = realAspect(quad, photo);
  const width = Math.max(VIEW_EDGE / 4, Math.round(VIEW_EDGE * Math.min(aspect, 1 / aspect)));
  return straighten(photo, aspect > 1 ? turnQuad(quad) : quad, width, VIEW_EDGE);
}

/** The piece alone, if its outline is found, and then the whole photo, in case that outline is wrong. */
export async function viewsOf(photo: Picture): Promise<[Picture, ...Picture[]]> {
  const subject = await findSubject(photo);
  const whole = viewOf(photo, WHOLE_PHOTO);
  return subject ? [viewOf(photo, subject), whole] : [whole];
}

async function compress(view: Picture, quality = 60): Promise<Buffer> {
  const jpeg = await imageOf(view).jpeg({ quality }).toBuffer();
  return jpeg.length <= MOST_PICTURE_BYTES || quality < 4 ? jpeg : compress(view, Math.floor(quality * 0.66));
}

export async function detailOf(view: Picture): Promise<Uint8Array> {
  const landmarks = new Uint8Array(landmarksOf(view).buffer);
  const header = Uint16Array.of(view.width, view.height, landmarks.length / LANDMARK_BYTES, 0);
  return Buffer.concat([new Uint8Array(header.buffer), landmarks, await compress(view)]);
}

export function readDetail(stored: Uint8Array): Detail {
  const { buffer } = new Uint8Array(stored);
  const [width = 0, height = 0, count = 0] = new Uint16Array(buffer, 0, HEADER_BYTES / 2);
  return {
    width,
    height,
    landmarks: new Uint32Array(buffer, HEADER_BYTES, (count * LANDMARK_BYTES) / 4),
    picture: () => pixelsOf(sharp(stored.subarray(HEADER_BYTES + count * LANDMARK_BYTES))),
  };
}

export async function fingerprintOf(photo: Picture): Promise<Fingerprint> {
  const views = await viewsOf(photo);
  return {
    layouts: Buffer.concat(views.map((view) => new Uint8Array(layoutOf(view).buffer))),
    detail: await detailOf(views[0]),
  };
}
