import type { Context } from '../context.ts';
import { defineResource } from '../resources.ts';

/** For each key, the ends of its latest turns. */
const lines = defineResource(() => new Map<string, Promise<unknown>[]>());

/**
 * Runs writes to one busy row in the order that they came, `atOnce` at a time. Waiting on its lock instead, they would
 * be served in no order and hold every connection of the pool. So call it outside any transaction.
 */
export function inTurn<Result>(
  ctx: Context,
  key: string,
  atOnce: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const line = lines(ctx).get(key) ?? [];
  lines(ctx).set(key, line);
  const ahead = line.length < atOnce ? undefined : line.shift();
  const turn: Promise<Result> = (ahead ?? Promise.resolve()).then(work, work).finally(() => {
    if (line.includes(turn)) void line.splice(line.indexOf(turn), 1);
    if (line.length === 0) lines(ctx).delete(key);
  });
  line.push(turn);
  return turn;
}
