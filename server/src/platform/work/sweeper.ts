import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import { defineResource } from '../resources.ts';

/**
 * Handles a batch of rows whose deadline has passed, claiming them with `FOR UPDATE SKIP LOCKED`.
 * Resolves to how many it handled, and is called again until that is 0.
 */
export type Sweep = (ctx: Context) => Promise<number>;

export interface Sweeper {
  /** Resolves once nothing is due, including what one sweep makes due for another. */
  runDue(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

const alarms = defineResource(() => new Map<Sweep, AbortController>());

/** Has this server run a sweep now, for work that someone is waiting on. */
export function wakeSweep(ctx: Context, sweep: Sweep): void {
  alarms(ctx).get(sweep)?.abort();
}

export function createSweeper(ctx: Context, sweeps: Sweep[]): Sweeper {
  const stopping = new AbortController();
  // Each sweep has its own lane, so a slow one never delays the closing of an auction.
  const lanes = sweeps.map((sweep) => ({ sweep, last: Promise.resolve(0) }));
  let loops: Promise<void>[] = [];
  // By the loops too, whose work can also make something due for a lane that `runDue` has passed.
  let handledInAll = 0;

  function run(lane: (typeof lanes)[number]): Promise<number> {
    lane.last = lane.last
      .then(async () => {
        const handled = await lane.sweep(ctx);
        handledInAll += handled;
        return handled;
      })
      .catch((err: unknown) => {
        ctx.log.error({ err, sweep: lane.sweep.name }, 'sweep failed');
        return 0;
      });
    return lane.last;
  }

  return {
    async runDue() {
      for (let before = -1; before !== handledInAll;) {
        before = handledInAll;
        for (const lane of lanes) await run(lane);
      }
    },
    start() {
      loops = lanes.map(async (lane) => {
        while (!stopping.signal.aborted) {
          const alarm = new AbortController();
          alarms(ctx).set(lane.sweep, alarm);
          if ((await run(lane)) === 0) await sleep(SECOND, null, { signal: alarm.signal }).catch(() => null);
        }
      });
    },
    async stop() {
      stopping.abort();
      for (const { sweep } of lanes) wakeSweep(ctx, sweep);
      await Promise.all(loops);
    },
  };
}
