import { MINUTE, SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import { transaction } from '../database/transaction.ts';
import { defineResource } from '../resources.ts';
import type { Sweep } from './sweeper.ts';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = 5 * MINUTE;

interface Setback {
  pauseMs: number;
  retryAt: Date;
}

/**
 * A sweep that claims a batch of rows and handles each, in one transaction. A row that fails is set aside, for longer
 * each time, and the batch runs again without it. So `claim` must leave out the ids in `setAside`.
 */
export function sweepRows<Row extends { id: string }>(
  name: string,
  claim: (ctx: Context, setAside: string[]) => Promise<Row[]>,
  handle: (ctx: Context, row: Row) => Promise<unknown>,
): Sweep {
  const setbacksOf = defineResource(() => new Map<string, Setback>());

  return async (ctx) => {
    const setbacks = setbacksOf(ctx);
    const setAside: string[] = [];
    for (const [id, { retryAt }] of setbacks) {
      if (retryAt > ctx.clock.now()) setAside.push(id);
      else if (retryAt < ctx.clock.after(-LONGEST_PAUSE)) setbacks.delete(id);
    }

    let inHand: string | undefined;
    return transaction(ctx, async (ctx) => {
      inHand = undefined;
      const rows = await claim(ctx, setAside);
      for (const row of rows) {
        inHand = row.id;
        await handle(ctx, row);
      }
      return rows.length;
    }).catch((err: unknown) => {
      if (!inHand) throw err;
      const earlier = setbacks.get(inHand);
      const pauseMs = earlier ? Math.min(earlier.pauseMs * 2, LONGEST_PAUSE) : FIRST_PAUSE;
      setbacks.set(inHand, { pauseMs, retryAt: ctx.clock.after(pauseMs) });
      ctx.log.error({ err, sweep: name, id: inHand }, 'a due row failed, and is set aside');
      return 1;
    });
  };
}
