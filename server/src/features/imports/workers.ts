import { stat } from 'node:fs/promises';
import { readingProgressed } from '@vitrine/domain/collections/import_progress';
import { Piscina } from 'piscina';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError, tooLarge } from '#platform/http/errors.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { defineResource } from '#platform/resources.ts';
import type { Jobs, Outcome } from './file_worker.ts';
import { newHeadway, progressOf } from './headway.ts';

const REPORT_EVERY_MS = 500;
/** Fewer are read before anyone could read a note about it. */
const MANY_ROWS = 1000;
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

function definePool(maxThreads: number, idleTimeout: number): (ctx: Context) => Piscina<unknown, Outcome> {
  return defineResource(
    () =>
      new Piscina<unknown, Outcome>({
        filename: new URL('./file_worker.ts', import.meta.url).href,
        minThreads: 0,
        maxThreads,
        idleTimeout,
        resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 32 },
      }),
    (pool) => pool.destroy(),
  );
}

const smallFileWorkers = definePool(2, MINUTE);
/** A waiting thread keeps all the memory that it has used, so this one ends at once. */
const largeFileWorker = definePool(1, 0);

/** Tells the user how far it has got, if it takes long. */
export async function inWorker<Job extends keyof Jobs>(
  ctx: Context,
  userId: string,
  job: Job,
  task: Parameters<Jobs[Job]>[0],
): Promise<Awaited<ReturnType<Jobs[Job]>>> {
  const workers = (await stat(task.uploadPath)).size > LARGE_FILE_BYTES ? largeFileWorker : smallFileWorkers;
  const headway = newHeadway();
  const reports = setInterval(() => {
    const progress = progressOf(headway);
    if (progress.rows >= MANY_ROWS) void emit(ctx, userRoom(userId), readingProgressed, progress);
  }, REPORT_EVERY_MS);
  const outcome = await workers(ctx)
    .run({ job, task, headway })
    .finally(() => clearInterval(reports))
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? tooLarge('This file has too many cells to read. Split it, and import each part.')
        : error;
    });
  if ('refusal' in outcome)
    throw new ApiError(outcome.status, outcome.refusal.code, outcome.refusal.message, outcome.refusal);
  return outcome.result as Awaited<ReturnType<Jobs[Job]>>;
}
