import { decode as decodeBmp } from 'bmp-ts';
import sharp from 'sharp';
import { convertHeic } from './heic.ts';
import { asOrdinaryFile, shrunkTo } from './ordinary_file.ts';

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
