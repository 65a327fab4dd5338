import decodeHeic from 'heic-decode';

export interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** libheif applies the file's own rotation, so the pixels come out upright. */
export default async function decode(buffer: Uint8Array): Promise<Pixels> {
  const { data, width, height } = await decodeHeic({ buffer });
  return { data, width, height };
}
