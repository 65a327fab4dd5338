import { boxQuad, partOf, scaleQuad, type Quad } from '@vitrine/domain/collections/quads';
import { SCAN_LIMITS } from '@vitrine/domain/collections/scans';
import type { Reading } from './naming/lines.ts';
import { readCut, readPhoto } from './naming/piece_reading.ts';
import { decode, type Picture } from './vision/pixels.ts';

/** A cut can follow the frame inside a dark border, and the number is printed on that border. */
const WITH_BORDER = boxQuad(-0.04, -0.05, 1.04, 1.05);

/** The pieces of a page come one after another, and decoding it costs as much as reading one. */
let latest: { bytes: Uint8Array; picture?: Picture } | undefined;

/** Without an outline, the photo is of one piece. Undefined for a file that cannot be decoded. */
export async function readPiece({
  bytes,
  outline,
}: {
  bytes: Uint8Array;
  outline?: Quad;
}): Promise<Reading | undefined> {
  if (!latest || Buffer.compare(latest.bytes, bytes) !== 0)
    latest = { bytes, picture: await decode(bytes, SCAN_LIMITS.pageEdge) };
  const { picture } = latest;
  if (!picture) return undefined;
  if (!outline) return readPhoto(picture);
  return readCut(picture, scaleQuad(partOf(outline, WITH_BORDER), picture.width, picture.height));
}
