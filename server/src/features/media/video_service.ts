import { createReadStream } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import { Piscina } from 'piscina';
import { COMPRESSION_TIMEOUT, ffmpeg } from '#adapters/ffmpeg.ts';
import { fileStore } from '#adapters/file_store.ts';
import { HOUR, MINUTE, SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { invalid } from '#platform/http/errors.ts';
import { scratchPath } from '#platform/http/upload.ts';
import { newId } from '#platform/ids.ts';
import { defineJob, enqueue } from '#platform/work/jobs.ts';
import { defineResource } from '#platform/resources.ts';
import { mediaFolder, mediaKey } from './file_keys.ts';
import { UNATTACHED_LIFETIME } from './photo_service.ts';
import { renderLargerSizes, renderThumb } from './photo_sizes.ts';
import { findMedia, insertMedia, markCompressed, takeDueOriginals, type MediaRow } from './repository.ts';
import type { Inspection } from './video_worker.ts';
import { requireStorageRoom } from './storage_limit.ts';

/** Two names, so that the bytes behind a URL never change under a player that is seeking. */
export const VIDEO_FILES = { original: 'video', compressed: 'compressed' } as const;

export const videoCompression = defineJob<{ id: string }>('compress-video', {
  timeoutSeconds: (COMPRESSION_TIMEOUT + MINUTE) / SECOND,
});

const videoWorkers = defineResource(
  () =>
    new Piscina<{ source: string; target: string }, Inspection>({
      filename: new URL('./video_worker.ts', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 10_000,
      resourceLimits: { maxOldGenerationSizeMb: 256 },
    }),
  (pool) => pool.destroy(),
);

function refuseAsDamaged(): never {
  throw invalid('damaged_video', 'This video cannot be read. Use a whole MP4, MOV or WebM file.');
}

function scratchFile(ctx: Context): AsyncDisposable & { path: string } {
  const path = scratchPath(ctx);
  return { path, [Symbol.asyncDispose]: () => rm(path, { force: true }) };
}

/** The first frame in a photo's sizes. Without ffmpeg there is none. */
async function renderPoster(
  ctx: Context,
  video: string,
): Promise<{ placeholder: string; sizes: Record<string, Buffer> }> {
  const frame = await ffmpeg(ctx)?.firstFrame(video).catch(refuseAsDamaged);
  if (!frame) return { placeholder: '', sizes: {} };
  const { thumb, placeholder } = await renderThumb(frame).catch(refuseAsDamaged);
  return { placeholder, sizes: { thumb, ...(await renderLargerSizes(frame)) } };
}

/** The video can be played at once. Compression follows as a job. */
export async function storeVideo(ctx: Context, uploaderId: string, source: string): Promise<MediaRow> {
  await requireStorageRoom(ctx, uploaderId);
  await using stripped = scratchFile(ctx);
  const facts = await videoWorkers(ctx)
    .run({ source, target: stripped.path }, { signal: AbortSignal.timeout(2 * MINUTE) })
    .catch(refuseAsDamaged);
  if ('code' in facts) throw invalid(facts.code, facts.message);
  const { placeholder, sizes } = await renderPoster(ctx, stripped.path);
  const id = newId();
  const files = fileStore(ctx);
  // The row comes first, so that the files of an interrupted upload are discarded with it.
  const row = await insertMedia(ctx.db, {
    ...facts,
    id,
    uploaderId,
    kind: 'video',
    bytes: (await stat(stripped.path)).size,
    placeholder,
    discardAt: ctx.clock.after(UNATTACHED_LIFETIME),
    createdAt: ctx.clock.now(),
  });
  try {
    for (const [size, bytes] of Object.entries(sizes)) await files.put(mediaKey(id, size), bytes);
    await files.put(mediaKey(id, VIDEO_FILES.original), createReadStream(stripped.path));
    if (ffmpeg(ctx)) await enqueue(ctx, videoCompression, { id });
  } catch (error) {
    await files.removeFolder(mediaFolder(id));
    throw error;
  }
  return row;
}

export async function compressVideo(ctx: Context, { id }: { id: string }): Promise<void> {
  const [video] = await findMedia(ctx.db, [id], ctx.clock.now());
  const encoder = ffmpeg(ctx);
  if (!video || video.compressed || !encoder) return;
  const files = fileStore(ctx);
  await using source = scratchFile(ctx);
  await using target = scratchFile(ctx);
  await writeFile(source.path, await files.stream(mediaKey(id, VIDEO_FILES.original)));
  await encoder.compress(source.path, target.path);
  await files.put(mediaKey(id, VIDEO_FILES.compressed), createReadStream(target.path));
  if (!(await markCompressed(ctx.db, id, ctx.clock.after(HOUR)))) await files.removeFolder(mediaFolder(id));
}

export function dropDueOriginals(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const ids = await takeDueOriginals(ctx.db, ctx.clock.now());
    await Promise.all(ids.map((id) => fileStore(ctx).remove(mediaKey(id, VIDEO_FILES.original))));
    return ids.length;
  });
}
