import sharp, { type Sharp } from 'sharp';

// Each photo is read once or twice, so libvips' cache would only hold memory.
sharp.cache(false);

export function shrunkTo(image: Sharp, longEdge: number): Sharp {
  return image.resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });
}

/** Upright, within `longEdge`, and with no metadata. */
export function fitWithin(bytes: Buffer, longEdge: number): Sharp {
  return shrunkTo(sharp(bytes, { failOn: 'error' }).autoOrient(), longEdge);
}

/** A file that can be decoded again a few rows at a time. */
export function asOrdinaryFile(image: Sharp, hasAlpha: boolean): Promise<Buffer> {
  return (hasAlpha ? image.png({ compressionLevel: 1 }) : image.jpeg({ quality: 95 })).toBuffer();
}

const PROFILE_BYTES_PER_SEGMENT = 65_000;

/** sharp can only convert to a profile. These pixels are in it already, so it is written into the file as it is. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const count = Math.ceil(profile.length / PROFILE_BYTES_PER_SEGMENT);
  const segments = Array.from({ length: count }, (_, index) => {
    const part = profile.subarray(index * PROFILE_BYTES_PER_SEGMENT, (index + 1) * PROFILE_BYTES_PER_SEGMENT);
    const head = Buffer.from([0xff, 0xe2, 0, 0, ...Buffer.from('ICC_PROFILE\0'), index + 1, count]);
    head.writeUInt16BE(head.length - 2 + part.length, 2);
    return [head, part];
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments.flat(), jpeg.subarray(2)]);
}

/** Gives a JPEG of bare pixels the colour profile and the EXIF turn of the file that they came from. */
export async function describedAs(
  plain: Buffer,
  profile: Buffer | undefined,
  orientation = 1,
): Promise<Buffer> {
  const jpeg = profile ? withProfile(plain, profile) : plain;
  return orientation === 1 ? jpeg : asOrdinaryFile(sharp(jpeg).withMetadata({ orientation }), false);
}
