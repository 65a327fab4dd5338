/** Lets the screen respond between two stretches of long work. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

const LONGEST_STRETCH_MS = 10;

/** Maps a list of any length, and lets the screen respond meanwhile. */
export async function inStretches<Entry, Result>(
  entries: readonly Entry[],
  work: (entry: Entry, at: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = -Infinity;
  for (const entry of entries) {
    if (performance.now() - since > LONGEST_STRETCH_MS) {
      await nextTask();
      since = performance.now();
    }
    results.push(work(entry, results.length));
  }
  return results;
}
