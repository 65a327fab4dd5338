import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';

const FORMATS: Record<string, PhotoFormat | undefined> = {
  jpg: 'jpeg',
  png: 'png',
  apng: 'png',
  webp: 'webp',
  heic: 'heic',
  avif: 'avif',
  gif: 'gif',
  tif: 'tiff',
  bmp: 'bmp',
};

export type PhotoFormat = 'jpeg' | 'png' | 'webp' | 'heic' | 'avif' | 'gif' | 'tiff' | 'bmp';

export interface PhotoHeader {
  /** When upright. */
  width: number;
  height: number;
  hasAlpha: boolean;
  /** About how much memory decoding holds. It is 0 where a few rows are read at a time. */
  bytesPerPixel: number;
}

export async function photoFormatOf(bytes: Buffer): Promise<PhotoFormat | undefined> {
  return FORMATS[(await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext ?? ''];
}

function bytesPerPixel(format: PhotoFormat, { isProgressive, channels, depth }: Metadata): number {
  const pixel = channels * (depth === 'uchar' ? 1 : depth === 'ushort' ? 2 : 4);
  if (format === 'jpeg') return isProgressive ? 2 * pixel : 0;
  if (format === 'png') return isProgressive ? pixel : 0;
  if (format === 'tiff') return pixel;
  return format === 'avif' ? 12 + 2 * pixel : 6;
}

/** Decodes no pixel. */
export async function readHeader(bytes: Buffer, format: PhotoFormat): Promise<PhotoHeader> {
  if (format === 'bmp') {
    const [width, height] = [bytes.readUInt32LE(18), Math.abs(bytes.readInt32LE(22))];
    return { width, height, hasAlpha: false, bytesPerPixel: 8 };
  }
  const metadata = await sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata();
  return {
    ...metadata.autoOrient,
    hasAlpha: metadata.hasAlpha,
    bytesPerPixel: bytesPerPixel(format, metadata),
  };
}
