import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import type * as BarcodeTasks from './barcode_worker.ts';
import type * as VisionTasks from './vision_worker.ts';

const MOST_WAITING = 100;

type Tasks = Record<string, (input: never) => Promise<unknown>>;

export type Workers<Exported extends Tasks> = <Name extends keyof Exported & string>(
  ctx: Context,
  name: Name,
  input: Parameters<Exported[Name]>[0],
) => Promise<Awaited<ReturnType<Exported[Name]>>>;

/** Threads start on first use and end when idle, so a server that scans nothing pays nothing. */
function defineWorkers<Exported extends Tasks>(
  file: URL,
  options: { maxThreads: number; niceIncrement?: number },
): Workers<Exported> {
  const poolOf = defineResource(
    () => new Piscina({ filename: file.href, minThreads: 0, idleTimeout: 10 * MINUTE, ...options }),
    (pool) => pool.destroy(),
  );
  return async (ctx, name, input) => {
    const pool = poolOf(ctx);
    if (pool.queueSize >= MOST_WAITING) {
      throw new ApiError(429, 'too_often', 'Many photos are being read right now. Try again in a moment.');
    }
    return pool.run(input, { name });
  };
}

export type VisionWorkers = Workers<typeof VisionTasks>;

const visionFile = new URL('./vision_worker.ts', import.meta.url);
export const VISION_THREADS = Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2)));

/** For work that someone is waiting for. */
export const vision = defineWorkers<typeof VisionTasks>(visionFile, { maxThreads: VISION_THREADS });

/** One thread that gives way to everything else on the machine. */
export const idleVision = defineWorkers<typeof VisionTasks>(visionFile, { maxThreads: 1, niceIncrement: 10 });

export const barcodeWorkers = defineWorkers<typeof BarcodeTasks>(
  new URL('./barcode_worker.ts', import.meta.url),
  { maxThreads: 1 },
);
