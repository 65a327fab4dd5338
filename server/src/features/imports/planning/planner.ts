import { rm, stat, writeFile } from 'node:fs/promises';
import type { ImportChoices } from '@vitrine/domain/collections/imports';
import { Piscina } from 'piscina';
import { listOwnCollections, pagesOfItems, requireOwnCollection } from '#features/collections/public.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError, tooLarge } from '#platform/http/errors.ts';
import { scratchPath } from '#platform/http/upload.ts';
import { defineResource } from '#platform/resources.ts';
import type { FinishedPlan, PlanOutcome, PlanTask } from './plan_worker.ts';

const LARGE_FILE_BYTES = 2 * 1024 * 1024;

function definePool(
  maxThreads: number,
  idleTimeout: number,
): (ctx: Context) => Piscina<PlanTask, PlanOutcome> {
  return defineResource(
    () =>
      new Piscina<PlanTask, PlanOutcome>({
        filename: new URL('./plan_worker.ts', import.meta.url).href,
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

export function scratchFile(ctx: Context): AsyncDisposable & { path: string } {
  const path = scratchPath(ctx);
  return { path, [Symbol.asyncDispose]: () => rm(path, { force: true }) };
}

async function* itemLines(ctx: Context, collectionIds: string[]): AsyncGenerator<string> {
  for (const id of collectionIds)
    for await (const page of pagesOfItems(ctx.db, id)) yield `${JSON.stringify(page)}\n`;
}

interface Upload extends Pick<PlanTask, 'uploadPath' | 'stepsPath' | 'fileName'> {
  choices: ImportChoices;
}

/** Reads the file in a worker thread, beside the items that it may update. */
export async function planUpload(ctx: Context, ownerId: string, upload: Upload): Promise<FinishedPlan> {
  const { collectionId, updateSameNamed } = upload.choices;
  if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
  const collections = (await listOwnCollections(ctx.db, ownerId)).map(({ id, name, visibility }) => ({
    id,
    name,
    visibility,
  }));
  const updatable = collectionId ? [collectionId] : updateSameNamed ? collections.map(({ id }) => id) : [];
  await using existing = scratchFile(ctx);
  await writeFile(existing.path, itemLines(ctx, updatable));
  const workers =
    (await stat(upload.uploadPath)).size > LARGE_FILE_BYTES ? largeFileWorker : smallFileWorkers;
  const outcome = await workers(ctx)
    .run({ ...upload, collections, existingPath: existing.path, marketCurrency: ctx.config.CURRENCY })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? tooLarge('This file has too many cells to read. Split it, and import each part.')
        : error;
    });
  if ('refusal' in outcome)
    throw new ApiError(outcome.status, outcome.refusal.code, outcome.refusal.message, outcome.refusal);
  return outcome;
}
