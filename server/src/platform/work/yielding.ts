import { setImmediate as breathe } from 'node:timers/promises';

const LONGEST_RUN_MS = 10;

/** Like `flatMap`, for work on a whole collection: other requests are served in between. */
export async function flatMapYielding<Entry, Result>(
  entries: Iterable<Entry>,
  work: (entry: Entry) => Result[],
): Promise<Result[]> {
  const results: Result[][] = [];
  let since = performance.now();
  for (const entry of entries) {
    results.push(work(entry));
    if (performance.now() - since < LONGEST_RUN_MS) continue;
    await breathe();
    since = performance.now();
  }
  return results.flat();
}
