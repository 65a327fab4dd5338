import type { Context } from '../context.ts';
import { defineResource } from '../resources.ts';

/** For each key, its latest writes. */
const queues = defineResource(() => new Map<string, Promise<unknown>[]>());

/**
 * Runs writes to one busy row in the order that they came, `atOnce` at a time. Waiting on its lock instead, they would
 * be served in no order and hold every connection of the pool. So call it outside any transaction.
 */
export function runQueued<Result>(
  ctx: Context,
  key: string,
  atOnce: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const queue = queues(ctx).get(key) ?? [];
  queues(ctx).set(key, queue);
  const ahead = queue.length < atOnce ? undefined : queue.shift();
  const write: Promise<Result> = (ahead ?? Promise.resolve()).then(work, work).finally(() => {
    if (queue.includes(write)) void queue.splice(queue.indexOf(write), 1);
    if (queue.length === 0) queues(ctx).delete(key);
  });
  queue.push(write);
  return write;
}
