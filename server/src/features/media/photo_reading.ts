import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS, PHOTO_FORMATS } from '@vitrine/domain/core/media';
import { Piscina } from 'piscina';
import type { Context } from '#platform/context.ts';
import { invalid, tooLarge, type ApiError } from '#platform/http/errors.ts';
import type { Upload } from '#platform/http/upload.ts';
import { defineResource } from '#platform/resources.ts';
import { FairQueue } from '#platform/work/fair_queue.ts';
import type { Conversion } from './conversion_worker.ts';
import { asOrdinaryFile, fitWithin } from './ordinary_file.ts';
import { DECODING_BYTES, photoFormatOf, readHeader, type PhotoHeader } from './photo_header.ts';

/** So that Node's other threads stay free for everyone's files and ordinary photos. */
const MOST_LARGE_DECODES = 2;
const THREAD_BYTES = 100_000_000;
/** A photo within both of these waits for nothing. */
const ORDINARY = { pixels: 26_000_000, bytes: 26_000_000 };

const largeDecodes = defineResource(() => new FairQueue(DECODING_BYTES));

export type PhotoFile = Upload | Buffer;

export interface Photo {
  /** A file that is cheap for sharp to decode. It may still be sideways and hold a location. */
  bytes: Buffer;
  /** When upright. */
  width: number;
  height: number;
}

function nameOf(file?: PhotoFile): string {
  return file && 'name' in file && file.name ? `“${file.name}”` : 'This file';
}

export function damagedPhoto(file?: PhotoFile): ApiError {
  return invalid(
    'damaged_photo',
    `${nameOf(file)} is damaged or was cut short. Choose it again, or take a new photo.`,
  );
}

export function notAPhoto(file: PhotoFile, code = 'not_a_photo'): ApiError {
  return invalid(code, `${nameOf(file)} is not a ${PHOTO_FORMATS} photo.`);
}

const bytesOf = async (file: PhotoFile): Promise<Buffer> => ('path' in file ? readFile(file.path) : file);

async function inspect(file: PhotoFile): Promise<PhotoHeader> {
  const bytes = await bytesOf(file);
  const format = await photoFormatOf(bytes);
  if (!format) throw notAPhoto(file);
  const header = await readHeader(bytes, format).catch(() => Promise.reject(damagedPhoto(file)));
  const mostPixels = Math.min(MAX_PHOTO_PIXELS, DECODING_BYTES / header.bytesPerPixel);
  if (header.width * header.height > mostPixels)
    throw tooLarge(
      `${nameOf(file)} has more than ${Math.floor(mostPixels / 1e6)} megapixels. Save it smaller.`,
    );
  return header;
}

/** Each has a thread of its own, since WebAssembly gives memory back only when its thread ends. */
async function convertInThread(name: string, conversion: Conversion): Promise<Buffer> {
  const filename = new URL('./conversion_worker.ts', import.meta.url).href;
  const thread = new Piscina<Conversion, Uint8Array>({ filename, minThreads: 0, maxThreads: 1 });
  return Buffer.from(await thread.run(conversion, { name }).finally(() => thread.destroy()));
}

/**
 * Checks a file by its content. One that is costly to decode waits on disk until there is memory for its pixels,
 * and is then decoded once, into an ordinary file within `longEdge`.
 */
export async function readPhoto(
  ctx: Context,
  userId: string,
  file: PhotoFile,
  longEdge: number,
): Promise<Photo> {
  const { conversion, width, height, hasAlpha, bytesPerPixel } = await inspect(file);
  const held = width * height * bytesPerPixel;
  if (!conversion && width * height <= ORDINARY.pixels && held <= ORDINARY.bytes)
    return { bytes: await bytesOf(file), width, height };

  async function convert(): Promise<Photo> {
    const bytes = conversion
      ? await convertInThread(conversion, { bytes: await bytesOf(file), longEdge })
      : await asOrdinaryFile(fitWithin(await bytesOf(file), longEdge), hasAlpha);
    const { width, height } = await inspect(bytes);
    return { bytes, width, height };
  }
  const cost = Math.max(held + (conversion ? THREAD_BYTES : 0), DECODING_BYTES / MOST_LARGE_DECODES);
  return largeDecodes(ctx)
    .run(userId, convert, cost)
    .catch(() => Promise.reject(damagedPhoto(file)));
}
