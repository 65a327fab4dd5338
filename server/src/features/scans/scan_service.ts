import { mediaIdOf, PHOTO_SIZES, type PhotoSize } from '@vitrine/domain/core/media';
import type { Quad } from '@vitrine/domain/collections/quads';
import { SCAN_LIMITS, type Scan } from '@vitrine/domain/collections/scans';
import {
  claimMedia,
  damagedPhoto,
  fitWithin,
  readPhoto,
  readStoredPhoto,
  storePhoto,
  type Photo,
} from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import type { Upload } from '#platform/http/upload.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { isPhotoOfOwner } from './fingerprint_repository.ts';
import { rememberPage } from './naming/recent_pages.ts';
import { barcodeWorkers, vision } from './workers.ts';

/** With the file that they came in, for a refusal to name. */
export interface AskedBytes {
  bytes: Buffer;
  file?: Upload;
}

export type AskedPhoto = Photo & AskedBytes;

export async function sentPhoto(ctx: Context, userId: string, file: Upload): Promise<AskedPhoto> {
  return { ...(await readPhoto(ctx, userId, file, SCAN_LIMITS.pageEdge)), file };
}

/** One of the asker's uploads, or a photo on one of their items. */
export async function claimAskedPhoto(
  ctx: Context,
  userId: string,
  url: string,
): Promise<{ id: string; width: number; height: number }> {
  const id = mediaIdOf(url) ?? '';
  const alreadyHeld = (await isPhotoOfOwner(ctx.db, { mediaId: id, ownerId: userId })) ? [id] : [];
  return found((await claimMedia(ctx, userId, [url], { alreadyHeld }))[0], 'photo');
}

export async function namedPhoto(ctx: Context, userId: string, url: string, size: PhotoSize): Promise<Photo> {
  const { id, width, height } = await claimAskedPhoto(ctx, userId, url);
  return { bytes: found(await readStoredPhoto(ctx, id, size), 'photo'), width, height };
}

/** Each cut becomes an ordinary upload. The page itself is not stored. */
export async function scanPage(
  ctx: Context,
  userId: string,
  page: AskedPhoto,
  outlines?: Quad[],
): Promise<Scan> {
  const { bytes, width, height } = page;
  const cuts = await vision(ctx, userId, 'cutPage', { bytes, outlines });
  if (!cuts) throw damagedPhoto(page.file);
  const stored = await Promise.all(
    cuts.map(async ({ corners, jpeg }) => ({
      corners,
      media: await storePhoto(ctx, userId, Buffer.from(jpeg)),
    })),
  );
  const isLonePiece = cuts.length === 1 && !outlines;
  rememberPage(ctx, {
    bytes,
    outlines: new Map(stored.map(({ media, corners }) => [media.id, isLonePiece ? undefined : corners])),
  });
  return {
    cuts: stored.map(({ corners, media }) => ({ corners, url: mediaUrl(ctx, media) })),
    width,
    height,
  };
}

export async function readBarcode(ctx: Context, userId: string, photo: AskedBytes): Promise<string | null> {
  const jpeg = await fitWithin(photo.bytes, PHOTO_SIZES.large)
    .flatten({ background: 'white' })
    .jpeg({ quality: 95 })
    .toBuffer()
    .catch(() => Promise.reject(damagedPhoto(photo.file)));
  return (await barcodeWorkers(ctx, userId, 'barcodeIn', jpeg)) ?? null;
}
