import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { Tinypool } from 'tinypool';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import { FairQueue } from '#platform/work/fair_queue.ts';
import type * as BarcodeTasks from './barcode_worker.ts';
import type * as TextTasks from './text_worker.ts';
import type * as VisionTasks from './vision_worker.ts';

const MOST_WAITING = { ofOnePerson: 100, inAll: 300 };

/** Workers start on first use and end when idle, so a server that scans nothing pays nothing. */
const ON_DEMAND = { minThreads: 0, idleTimeout: 10 * MINUTE };

type Tasks = Record<string, (input: never) => Promise<unknown>>;

export type Workers<Exported extends Tasks> = <Name extends keyof Exported & string>(
  ctx: Context,
  userId: string,
  name: Name,
  input: Parameters<Exported[Name]>[0],
) => Promise<Awaited<ReturnType<Exported[Name]>>>;

interface Pool {
  run(input: unknown, options: { name: string }): Promise<unknown>;
  destroy(): Promise<void>;
}

function defineWorkers<Exported extends Tasks>(
  file: URL,
  maxThreads: number,
  createPool = (options: { filename: string; maxThreads: number }): Pool => new Piscina(options),
): Workers<Exported> {
  const workersOf = defineResource(
    () => ({
      pool: createPool({ ...ON_DEMAND, filename: file.href, maxThreads }),
      queue: new FairQueue(maxThreads),
    }),
    ({ pool }) => pool.destroy(),
  );
  return async (ctx, userId, name, input) => {
    const { pool, queue } = workersOf(ctx);
    if (queue.waitingFor(userId) >= MOST_WAITING.ofOnePerson || queue.waiting >= MOST_WAITING.inAll) {
      throw new ApiError(429, 'too_often', 'Many photos are being read right now. Try again in a moment.');
    }
    return (await queue.run(userId, () => pool.run(input, { name }))) as never;
  };
}

export type VisionWorkers = Workers<typeof VisionTasks>;

const visionFile = new URL('./vision_worker.ts', import.meta.url);
export const VISION_THREADS = Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2)));

/** For work that someone is waiting for. */
export const vision = defineWorkers<typeof VisionTasks>(visionFile, VISION_THREADS);

/** One thread that gives way to everything else on the machine. */
export const idleVision = defineWorkers<typeof VisionTasks>(
  visionFile,
  1,
  (options) => new Piscina({ ...options, niceIncrement: 10 }),
);

export const barcodeWorkers = defineWorkers<typeof BarcodeTasks>(
  new URL('./barcode_worker.ts', import.meta.url),
  1,
);

/** A reader takes and frees blocks of a few megabytes all the time, so the allocator should keep those. */
const READER_SETTINGS = { MALLOC_MMAP_THRESHOLD_: '16777216', MALLOC_TRIM_THRESHOLD_: '67108864' };

/** Processes, since the ONNX runtime's binding can be loaded by only one thread of each. */
export const textReaders = defineWorkers<typeof TextTasks>(
  new URL('./text_worker.ts', import.meta.url),
  Math.min(2, VISION_THREADS),
  (options) =>
    new Tinypool({ ...options, runtime: 'child_process', serialization: 'advanced', env: READER_SETTINGS }),
);
