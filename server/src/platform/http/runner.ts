import type { Context } from '../context.ts';
import { groupTransaction } from '../database/group_commit.ts';
import { transaction } from '../database/transaction.ts';
import { withinFairShare } from '../work/fair_share.ts';
import type { RouteHandler } from './handler.ts';
import type { Session } from './viewer.ts';

export type Runner = <Result>(work: (ctx: Context) => Promise<Result>) => Promise<Result>;

/** How a request's work meets the database. It is the same with and without an Idempotency-Key. */
export function runnerFor(
  ctx: Context,
  { route, sharesCommit }: RouteHandler,
  session: Session | undefined,
): Runner {
  const writes = route.method !== 'GET' && !route.slow;
  const admit = <Result>(work: () => Promise<Result>): Promise<Result> =>
    session && (route.lengthy ?? writes) ? withinFairShare(ctx, session.authId, route, work) : work();
  if (!writes || !session || route.access === 'anyone') return (work) => admit(() => work(ctx));
  if (sharesCommit) return (work) => groupTransaction(ctx, `${session.authId} ${route.path}`, admit, work);
  return (work) => admit(() => transaction(ctx, work));
}
