import type { Context } from '../context.ts';
import { defineResource } from '../resources.ts';

interface Turn {
  atOnce: number;
  begin(): void;
}

interface Queue {
  running: Set<Turn>;
  waiting: Set<Turn>;
}

const queues = defineResource(() => new Map<string, Queue>());

function admit({ running, waiting }: Queue): void {
  for (const next of waiting) {
    if ([next, ...running].some(({ atOnce }) => running.size >= atOnce)) return;
    waiting.delete(next);
    running.add(next);
    next.begin();
  }
}

/**
 * Starts the work of one key in the order that it came, and never runs this piece among more than `atOnce`. Waiting
 * on a row's lock instead, it would be served in no order and hold every connection of the pool. So call it outside
 * any transaction.
 */
export async function runQueued<Result>(
  ctx: Context,
  key: string,
  atOnce: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const queue = queues(ctx).get(key) ?? { running: new Set(), waiting: new Set() };
  queues(ctx).set(key, queue);
  const { promise: admitted, resolve: begin } = Promise.withResolvers<void>();
  const turn = { atOnce, begin };
  queue.waiting.add(turn);
  admit(queue);
  await admitted;
  try {
    return await work();
  } finally {
    queue.running.delete(turn);
    admit(queue);
    if (queue.running.size === 0) queues(ctx).delete(key);
  }
}
