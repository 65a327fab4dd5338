import { PHOTO_SIZES, type PhotoSize } from '@vitrine/domain/core/media';
import { fileStore } from '#adapters/file_store.ts';
import { DAY, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { defineResource } from '#platform/resources.ts';
import { mediaFolder, mediaKey } from './file_keys.ts';
import { damagedPhoto, readPhoto, type PhotoFile } from './photo_reading.ts';
import { renderLargerSizes, renderThumb } from './photo_sizes.ts';
import {
  finishFrom,
  insertMedia,
  leaseUnfinished,
  markFinished,
  putOffDiscarding,
  type MediaRow,
} from './repository.ts';
import { requireStorageRoom } from './storage_limit.ts';

export const UNATTACHED_LIFETIME = 7 * DAY;

/** For photos that have just lost their last reference, in this transaction. */
export function keepAsUploads(ctx: Context, ids: string[]): Promise<void> {
  return putOffDiscarding(ctx.db, ids, ctx.clock.after(UNATTACHED_LIFETIME));
}

/** The upload as it came. It is never served, and is deleted once the larger sizes exist. */
const SOURCE = 'source';

const arrivals = defineResource(() => ({ underWay: 0 }));

/** Makes the thumbnail now and leaves the larger sizes for later, so that the uploader waits less. */
export function storePhoto(ctx: Context, uploaderId: string, upload: PhotoFile): Promise<MediaRow> {
  arrivals(ctx).underWay++;
  return storeSourceAndThumb(ctx, uploaderId, upload).finally(() => arrivals(ctx).underWay--);
}

async function storeSourceAndThumb(ctx: Context, uploaderId: string, upload: PhotoFile): Promise<MediaRow> {
  await requireStorageRoom(ctx, uploaderId);
  const { bytes, width, height } = await readPhoto(ctx, uploaderId, upload, PHOTO_SIZES.large);
  const { thumb, placeholder } = await renderThumb(bytes).catch(() => Promise.reject(damagedPhoto(upload)));
  const id = newId();
  const scale = Math.min(1, PHOTO_SIZES.large / Math.max(width, height));
  const files = fileStore(ctx);
  // The row comes first, so that the files of an interrupted upload are discarded with it.
  const row = await insertMedia(ctx.db, {
    id,
    uploaderId,
    kind: 'photo',
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
    placeholder,
    bytes: bytes.length + thumb.length,
    finishAt: ctx.clock.after(MINUTE),
    discardAt: ctx.clock.after(UNATTACHED_LIFETIME),
    createdAt: ctx.clock.now(),
  });
  try {
    await Promise.all([files.put(mediaKey(id, SOURCE), bytes), files.put(mediaKey(id, 'thumb'), thumb)]);
  } catch (error) {
    await files.removeFolder(mediaFolder(id));
    throw error;
  }
  await finishFrom(ctx.db, id, ctx.clock.now());
  return row;
}

async function storeLargerSizes(ctx: Context, id: string): Promise<void> {
  const files = fileStore(ctx);
  const source = await files.read(mediaKey(id, SOURCE));
  let growth = 0;
  if (source) {
    const sizes = Object.entries(await renderLargerSizes(source));
    await Promise.all(sizes.map(([size, bytes]) => files.put(mediaKey(id, size), bytes)));
    await files.remove(mediaKey(id, SOURCE));
    growth = sizes.reduce((sum, [, bytes]) => sum + bytes.length, -source.length);
  }
  if (!(await markFinished(ctx.db, id, growth))) await files.removeFolder(mediaFolder(id));
}

const finisher = defineResource((ctx) => {
  const running = new Map<string, Promise<void>>();
  return (id: string): Promise<void> => {
    const finishing = running.get(id) ?? storeLargerSizes(ctx, id).finally(() => running.delete(id));
    running.set(id, finishing);
    return finishing;
  };
});

/** Gives way, for up to a minute, to uploads that someone is waiting for. */
export async function finishDuePhotos(ctx: Context): Promise<number> {
  const dueBy = ctx.clock.after(arrivals(ctx).underWay > 0 ? -MINUTE : 0);
  const ids = await leaseUnfinished(ctx.db, dueBy, ctx.clock.after(MINUTE), 4);
  for (const id of ids)
    await finisher(ctx)(id).catch((err: unknown) =>
      ctx.log.error({ err, id }, 'a photo could not be finished'),
    );
  return ids.length;
}

/** A stored photo as WebP. It checks no access. A size that is not made yet is made now. */
export async function readStoredPhoto(
  ctx: Context,
  id: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const stored = await fileStore(ctx).read(mediaKey(id, size));
  if (stored) return stored;
  await finisher(ctx)(id);
  return fileStore(ctx).read(mediaKey(id, size));
}
