import { finishPostponedRemovals } from '#adapters/file_store.ts';
import { shareRelayWithOtherServers } from '#adapters/live_relay.ts';
import type { Area } from '#platform/area.ts';
import type { Context } from '#platform/context.ts';
import { hasAny, takeRestoredJobs } from '#platform/database/backup_repository.ts';
import { transaction } from '#platform/database/transaction.ts';
import { enqueue } from '#platform/work/jobs.ts';

async function queueRestoredJobs(ctx: Context): Promise<number> {
  if (!(await hasAny(ctx.db, 'restoredJobs'))) return 0;
  return transaction(ctx, async (ctx) => {
    const jobs = await takeRestoredJobs(ctx.db);
    for (const { name, payload } of jobs) await enqueue<object>(ctx, { name }, payload);
    return jobs.length;
  });
}

/** A running server's part in backups, and in working beside other servers. */
export const operatingArea: Area = {
  sweeps: [finishPostponedRemovals, queueRestoredJobs],
  start: shareRelayWithOtherServers,
};
