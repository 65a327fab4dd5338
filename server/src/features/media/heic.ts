import { createRequire } from 'node:module';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { describedAs, shrunkTo } from './ordinary_file.ts';

interface Libheif {
  HeifDecoder: new () => { decode(file: Uint8Array): { handle: unknown; is_primary(): boolean }[] };
  heif_colorspace: Record<string, unknown>;
  heif_chroma: Record<string, unknown>;
  heif_js_decode_image2(
    ...handleSpaceAndChroma: unknown[]
  ): Promise<{ channels: [{ data: Uint8Array; width: number; height: number; stride: number }] }>;
}

const DISPLAY_P3 = 12;

/** The boxes that describe the pictures, which come after the file's type and before its pixels. */
function descriptionOf(file: Buffer): Buffer {
  const start = file.indexOf('meta') - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

/** libheif applies the container's own turn, which EXIF then only repeats. Some cameras write EXIF alone. */
function turnLeftToDo(description: Buffer, exif: Buffer | undefined): number {
  if (!exif || description.includes('irot') || description.includes('imir')) return 1;
  try {
    const orientation = readExif(exif).Image?.Orientation ?? 1;
    return orientation >= 1 && orientation <= 8 ? orientation : 1;
  } catch {
    return 1;
  }
}

/** A file may name its colours by a number, in place of a profile. */
async function namedProfile(description: Buffer): Promise<Buffer | undefined> {
  const at = description.indexOf('colrnclx');
  if (at < 0 || description.readUInt16BE(at + 8) !== DISPLAY_P3) return undefined;
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** Gives a JPEG. The pixels are shrunk straight from the decoder's memory, which is freed when its thread ends. */
export async function convertHeic(file: Buffer, longEdge: number): Promise<Buffer> {
  const libheif = createRequire(import.meta.url)('libheif-js/wasm-bundle') as Libheif;
  const primary = new libheif.HeifDecoder().decode(file).find((image) => image.is_primary());
  const { channels } = await libheif.heif_js_decode_image2(
    primary?.handle,
    libheif.heif_colorspace.heif_colorspace_RGB,
    libheif.heif_chroma.heif_chroma_interleaved_RGBA,
  );
  const [{ data, width, height, stride }] = channels;
  const padded = sharp(data, { raw: { width: stride / 4, height, channels: 4 } });
  const pixels = shrunkTo(padded.extract({ left: 0, top: 0, width, height }), longEdge);
  const plain = await pixels.flatten({ background: 'white' }).jpeg({ quality: 95 }).toBuffer();

  const [description, { icc, exif }] = [descriptionOf(file), await sharp(file).metadata()];
  return describedAs(plain, icc ?? (await namedProfile(description)), turnLeftToDo(description, exif));
}
