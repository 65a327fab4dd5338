import type { Pool } from 'pg';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Context } from '../context.ts';
import { afterCommit } from '../database/transaction.ts';
import { defineResource } from '../resources.ts';

/** Work that is due now and needs retries. What is due later is a deadline column and a sweep. */
export interface Job<Payload extends object> {
  name: string;
  /** How many one server runs at once. */
  concurrency?: number;
  /** A run that takes longer is retried. */
  timeoutSeconds?: number;
  /** Never set; it carries the payload's type. */
  payload?: Payload;
}

export interface JobWorker {
  job: Job<object>;
  run(ctx: Context, payload: object): Promise<void>;
}

export function defineJob<Payload extends object>(
  name: string,
  options: Pick<Job<Payload>, 'concurrency' | 'timeoutSeconds'> = {},
): Job<Payload> {
  return { name, ...options };
}

/** `run` must be safe to run twice. */
export function work<Payload extends object>(
  job: Job<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<void>,
): JobWorker {
  return { job, run };
}

const workerIds = defineResource(() => new Map<string, string>());

/** Joins the caller's transaction, so the job exists exactly when the change does. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await ctx.boss.send(job.name, payload, { db: fromKysely(ctx.db) });
  await afterCommit(ctx, () => {
    const workerId = workerIds(ctx).get(job.name);
    if (workerId) ctx.boss.notifyWorker(workerId);
  });
}

export function createBoss(pool: Pool): PgBoss {
  return new PgBoss({
    db: { executeSql: (statement, values) => pool.query(statement, values) },
    schedule: false,
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 10,
  });
}

export async function createQueues(ctx: Context, workers: JobWorker[]): Promise<void> {
  ctx.boss.on('error', (err) => ctx.log.error({ err }, 'job queue failed'));
  await ctx.boss.start();
  for (const { job } of workers) {
    await ctx.boss.createQueue(job.name, {
      retryLimit: 12,
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: job.timeoutSeconds ?? 120,
      // Lets another server take over soon after this one is killed.
      heartbeatSeconds: 10,
      deleteAfterSeconds: 60,
    });
  }
}

export async function startWorkers(ctx: Context, workers: JobWorker[]): Promise<void> {
  for (const worker of workers) {
    const { name, concurrency = 1 } = worker.job;
    const options = {
      pollingIntervalSeconds: 1,
      batchSize: 1,
      localConcurrency: concurrency,
      burstWhenBatchFull: true,
    };
    const id = await ctx.boss.work<object>(name, options, async (jobs) => {
      for (const { data } of jobs) {
        await worker.run(ctx, data).catch((err: unknown) => {
          ctx.log.warn({ err, job: name }, 'job failed');
          throw err;
        });
      }
    });
    workerIds(ctx).set(name, id);
  }
}
