import { MAX_PHOTO_PIXELS } from '@vitrine/domain/core/media';
import { fileTypeFromBuffer } from 'file-type';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import type { Context } from '#platform/context.ts';
import { invalid, tooLarge, type ApiError } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import type { Pixels } from './heic_worker.ts';

// Each photo is read once or twice, so libvips' cache would only hold memory.
sharp.cache(false);

const DIRECT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const HEIC_TYPE = /^image\/hei[cf]/;

const heicWorkers = defineResource(
  () =>
    new Piscina<Uint8Array, Pixels>({
      filename: new URL('./heic_worker.ts', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 10_000,
    }),
  (pool) => pool.destroy(),
);

export function damagedPhoto(): ApiError {
  return invalid(
    'damaged_photo',
    'This photo is damaged or was cut short. Choose it again, or take a new one.',
  );
}

function refuseAsDamaged(): never {
  throw damagedPhoto();
}

export interface Photo {
  /** JPEG, PNG or WebP. It may still be sideways and hold a location. */
  bytes: Buffer;
  /** When upright. */
  width: number;
  height: number;
}

/** Checks a file by its content, before any pixel is decoded. A HEIC comes back as a JPEG. */
export async function readPhoto(ctx: Context, bytes: Buffer): Promise<Photo> {
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? '';
  if (!DIRECT_TYPES.includes(type) && !HEIC_TYPE.test(type)) {
    throw invalid('not_a_photo', 'This file is not a JPEG, PNG, WebP or HEIC photo.');
  }
  const { autoOrient: size } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  if (size.width * size.height > MAX_PHOTO_PIXELS) {
    throw tooLarge(`This photo has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  }
  if (DIRECT_TYPES.includes(type)) return { bytes, ...size };

  const { data, width, height } = await heicWorkers(ctx).run(bytes).catch(refuseAsDamaged);
  return {
    bytes: await sharp(data, { raw: { width, height, channels: 4 } })
      .jpeg({ quality: 95 })
      .toBuffer(),
    width,
    height,
  };
}

/** Upright, within `longEdge`, and with no metadata. */
export function fitWithin(bytes: Buffer, longEdge: number): Sharp {
  return sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });
}
