import sharp, { type Sharp } from 'sharp';
import type { Picture } from '#adapters/text_reader/sampling.ts';

export type { Picture };

sharp.cache(false);

export async function pixelsOf(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function imageOf({ data, width, height }: Picture): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Undefined for a file that cannot be decoded. */
export function decode(bytes: Uint8Array, longEdge: number): Promise<Picture | undefined> {
  const image = sharp(bytes, { failOn: 'error' }).autoOrient();
  return pixelsOf(image.resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })).catch(
    () => undefined,
  );
}
