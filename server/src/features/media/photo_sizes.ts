import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { fitWithin, shrunkTo } from './ordinary_file.ts';

const WEBP = { quality: 80, effort: 2 };
const PLACEHOLDER_EDGE = 24;

/** Decodes once, and returns a function that starts a pipeline at any smaller size. */
async function decode(bytes: Buffer, longEdge: number): Promise<(longEdge: number) => Sharp> {
  const { data, info } = await fitWithin(bytes, longEdge)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return (edge) => shrunkTo(sharp(data, { raw }), edge);
}

export async function renderThumb(bytes: Buffer): Promise<{ thumb: Buffer; placeholder: string }> {
  const at = await decode(bytes, PHOTO_SIZES.thumb);
  const [thumb, tiny] = await Promise.all([
    at(PHOTO_SIZES.thumb).webp(WEBP).toBuffer(),
    at(PLACEHOLDER_EDGE).ensureAlpha().raw().toBuffer({ resolveWithObject: true }),
  ]);
  return {
    thumb,
    placeholder: Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString(
      'base64',
    ),
  };
}

export async function renderLargerSizes(bytes: Buffer): Promise<Record<'medium' | 'large', Buffer>> {
  const at = await decode(bytes, PHOTO_SIZES.large);
  return {
    medium: await at(PHOTO_SIZES.medium).webp(WEBP).toBuffer(),
    large: await at(PHOTO_SIZES.large).webp(WEBP).toBuffer(),
  };
}
