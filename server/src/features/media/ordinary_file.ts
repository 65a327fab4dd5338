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
