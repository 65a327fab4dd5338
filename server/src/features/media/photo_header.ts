import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';

/** What all large decodes together may hold. */
export const DECODING_BYTES = 440_000_000;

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
  /** Set where sharp cannot decode it, or not within the memory that there is. */
  conversion?: 'heic' | 'bmp' | 'jpegInPlanes';
}

export async function photoFormatOf(bytes: Buffer): Promise<PhotoFormat | undefined> {
  return FORMATS[(await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext ?? ''];
}

function bytesPerPixel(
  format: PhotoFormat,
  { isProgressive, channels, depth, chromaSubsampling = '' }: Metadata,
): number {
  const pixel = channels * (depth === 'uchar' ? 1 : depth === 'ushort' ? 2 : 4);
  // libvips calls any subsampling 4:2:0, so this allows for 4:2:2.
  if (format === 'jpeg') return isProgressive ? ({ '4:2:0': 4 }[chromaSubsampling] ?? 2 * pixel) : 0;
  if (format === 'png') return isProgressive ? pixel : 0;
  if (format === 'tiff') return pixel;
  if (format === 'avif') return 12 + 2 * pixel;
  return format === 'heic' ? 6.8 : 5;
}

/** Decodes no pixel. */
export async function readHeader(bytes: Buffer, format: PhotoFormat): Promise<PhotoHeader> {
  if (format === 'bmp') {
    const [width, height] = [bytes.readUInt32LE(18), Math.abs(bytes.readInt32LE(22))];
    return { width, height, hasAlpha: false, bytesPerPixel: 8, conversion: format };
  }
  const metadata = await sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata();
  const { width, height, hasAlpha, isProgressive, channels, chromaSubsampling } = metadata;
  const header = { ...metadata.autoOrient, hasAlpha, bytesPerPixel: bytesPerPixel(format, metadata) };
  if (
    isProgressive &&
    channels === 3 &&
    chromaSubsampling === '4:4:4' &&
    width * height * header.bytesPerPixel > DECODING_BYTES
  )
    return { ...header, bytesPerPixel: 4, conversion: 'jpegInPlanes' };
  return format === 'heic' ? { ...header, conversion: format } : header;
}
