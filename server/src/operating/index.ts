import { finishPostponedRemovals } from '#adapters/file_store.ts';
import { shareRelayWithOtherServers } from '#adapters/live_relay.ts';
import type { Area } from '#platform/area.ts';
import type { Context } from '#platform/context.ts';
import { hasAny, takeRestoredJobs } from '#platform/database/backup_repository.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
import { enqueue } from '#platform/work/jobs.ts';

const requeue = sweepRows(
  'queueRestoredJobs',
  (ctx, setAside) => takeRestoredJobs(ctx.db, setAside),
  (ctx, { name, payload }) => enqueue<object>(ctx, { name }, payload),
);

async function queueRestoredJobs(ctx: Context): Promise<number> {
  return (await hasAny(ctx.db, 'restoredJobs')) ? requeue(ctx) : 0;
}

/** A running server's part in backups, and in working beside other servers. */
export const operatingArea: Area = {
  sweeps: [finishPostponedRemovals, queueRestoredJobs],
  start: shareRelayWithOtherServers,
};
