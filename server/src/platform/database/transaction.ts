import type { Context } from '../context.ts';
import { retryDeadlocks } from './deadlocks.ts';

/**
 * Runs `work` in one transaction, or in the caller's if there is one. It is run again after a deadlock,
 * so anything outside the database belongs in `afterCommit`.
 */
export async function transaction<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.pending) return work(ctx);
  return retryDeadlocks(async () => {
    const pending: Context['pending'] = { outside: ctx, effects: [] };
    const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, pending }));
    for (const effect of pending.effects) await afterCommit(ctx, effect);
    return result;
  });
}

/** Runs at once outside a transaction. A failure is only logged: what must happen is a job. */
export async function afterCommit(ctx: Context, effect: (ctx: Context) => unknown): Promise<void> {
  if (ctx.pending) {
    ctx.pending.effects.push(effect);
    return;
  }
  try {
    await effect(ctx);
  } catch (err) {
    ctx.log.error({ err }, 'effect after commit failed');
  }
}
