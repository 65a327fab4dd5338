import type { Context } from '../context.ts';
import { runQueued } from './queue.ts';

const IN_ONE_AREA = 6;
/** A lengthy write holds locks that its owner's other writes there would only wait on. */
const BESIDE_LENGTHY = 2;

/**
 * Keeps one account's work to half of the pool's connections. The rest of it waits here, where waiting costs other
 * people nothing. Each area has its own line, so that a bid does not wait behind edits.
 */
export function withinFairShare<Result>(
  ctx: Context,
  authId: string,
  { area, lengthy }: { area: string; lengthy?: true },
  work: () => Promise<Result>,
): Promise<Result> {
  return runQueued(ctx, `${authId} in ${area}`, lengthy ? BESIDE_LENGTHY : IN_ONE_AREA, () =>
    runQueued(ctx, `${authId} in all`, Math.floor(ctx.config.DATABASE_POOL_SIZE / 2), work),
  );
}
