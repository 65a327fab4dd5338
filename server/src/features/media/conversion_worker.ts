import { decode as decodeBmp } from 'bmp-ts';
import sharp from 'sharp';
import { convertHeic } from './heic.ts';
import { splitPlanes } from './jpeg_planes.ts';
import { asOrdinaryFile, describedAs, shrunkTo } from './ordinary_file.ts';

export interface Conversion {
  bytes: Uint8Array;
  longEdge: number;
}

const bufferOf = ({ buffer, byteOffset, length }: Uint8Array): Buffer =>
  Buffer.from(buffer, byteOffset, length);

export function heic({ bytes, longEdge }: Conversion): Promise<Uint8Array> {
  return convertHeic(bufferOf(bytes), longEdge);
}

export function bmp({ bytes, longEdge }: Conversion): Promise<Uint8Array> {
  const { data, width, height, bitPP } = decodeBmp(bufferOf(bytes), { toRGBA: true });
  const hasAlpha = bitPP === 32;
  // The decoder leaves a missing fourth channel at 0, which would mean clear.
  if (!hasAlpha) for (let at = 3; at < data.length; at += 4) data[at] = 255;
  return asOrdinaryFile(shrunkTo(sharp(data, { raw: { width, height, channels: 4 } }), longEdge), hasAlpha);
}

export async function jpegInPlanes({ bytes, longEdge }: Conversion): Promise<Uint8Array> {
  const planes = [];
  for (const file of splitPlanes(bufferOf(bytes))) {
    const plane = shrunkTo(sharp(file, { failOn: 'error' }), longEdge).toColourspace('b-w');
    planes.push(await plane.raw().toBuffer({ resolveWithObject: true }));
  }
  const [light, blue, red] = planes.map(({ data }) => data);
  const { width = 0, height = 0 } = planes[0]?.info ?? {};
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let at = 0; at < width * height; at++) {
    const [y, cb, cr] = [light?.[at] ?? 0, (blue?.[at] ?? 0) - 128, (red?.[at] ?? 0) - 128];
    pixels[at * 3] = y + 1.402 * cr;
    pixels[at * 3 + 1] = y - 0.344136 * cb - 0.714136 * cr;
    pixels[at * 3 + 2] = y + 1.772 * cb;
  }
  const { icc, orientation } = await sharp(bytes, { failOn: 'error' }).metadata();
  return describedAs(
    await asOrdinaryFile(sharp(pixels, { raw: { width, height, channels: 3 } }), false),
    icc,
    orientation,
  );
}
