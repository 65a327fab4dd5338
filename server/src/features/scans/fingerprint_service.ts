import { readStoredPhoto } from '#features/media/public.ts';
import { MINUTE, SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import { runQueued } from '#platform/work/queue.ts';
import { leaseUnread, newestUnread, saveFingerprint, type OwnedPhoto } from './fingerprint_repository.ts';
import { idleVision, vision, VISION_THREADS, type VisionWorkers } from './workers.ts';

const LONGEST_CATCH_UP = 20 * SECOND;

async function makeFingerprint(ctx: Context, workers: VisionWorkers, photo: OwnedPhoto): Promise<void> {
  const bytes = await readStoredPhoto(ctx, photo.mediaId, 'medium');
  await saveFingerprint(ctx.db, photo, bytes && (await workers(ctx, photo.ownerId, 'fingerprint', bytes)));
}

const backlog = defineResource(
  () => ({ working: false, stopped: false }),
  (state) => (state.stopped = true),
);

async function readBacklog(ctx: Context): Promise<void> {
  while (!backlog(ctx).stopped) {
    const photo = await leaseUnread(ctx.db, ctx.clock.now(), ctx.clock.after(5 * MINUTE));
    if (!photo) return;
    await makeFingerprint(ctx, idleVision, photo);
  }
}

/** Starts the background reader and does not wait for it: a backlog can take minutes, and nothing depends on it. */
export async function startDueFingerprints(ctx: Context): Promise<number> {
  const state = backlog(ctx);
  if (state.working) return 0;
  state.working = true;
  void readBacklog(ctx)
    .catch((err: unknown) => state.stopped || ctx.log.warn({ err }, 'a photo could not be fingerprinted'))
    .finally(() => (state.working = false));
  return 0;
}

async function readUnread(ctx: Context, ownerId: string, deadline: number): Promise<void> {
  const failed = new Set<string>();
  while (performance.now() < deadline) {
    const unread = await newestUnread(ctx.db, ownerId, VISION_THREADS * 2 + failed.size);
    const batch = unread.filter(({ mediaId }) => !failed.has(mediaId));
    if (batch.length === 0) return;
    const reading = batch.map((photo) =>
      makeFingerprint(ctx, vision, photo).catch((err: unknown) => {
        if (err instanceof ApiError) throw err;
        // One bad photo must not fail every search. The background reader tries it again.
        ctx.log.warn({ err }, 'a photo could not be fingerprinted');
        failed.add(photo.mediaId);
      }),
    );
    await Promise.all(reading);
  }
}

/** Reads the owner's photos that the background has not reached, newest first. Their searches queue for it. */
export function catchUp(ctx: Context, ownerId: string): Promise<void> {
  const deadline = performance.now() + LONGEST_CATCH_UP;
  return runQueued(ctx, `fingerprints ${ownerId}`, 1, () => readUnread(ctx, ownerId, deadline));
}
