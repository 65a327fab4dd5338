/** One line of a benchmark's table. */
export type Figure = Record<string, string | number>;

/** The default export of each `bench/<name>.bench.ts`. `npm run bench -- <name>` runs it alone. */
export type Benchmark = () => Promise<Figure[]>;

export function percentile(samples: readonly number[], fraction: number): number {
  const sorted = samples.toSorted((a, b) => a - b);
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))] ?? Number.NaN;
}

export function rounded(value: number): number {
  return Number(value.toPrecision(3));
}

export async function elapsedMs(work: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await work();
  return performance.now() - start;
}

/** The median of `runs` calls, one after another, after a few to warm up. */
export async function medianMs(work: () => Promise<unknown>, runs = 21): Promise<number> {
  const samples: number[] = [];
  for (let run = -3; run < runs; run++) {
    const took = await elapsedMs(work);
    if (run >= 0) samples.push(took);
  }
  return rounded(percentile(samples, 0.5));
}
