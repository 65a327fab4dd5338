import { bulkProgressed } from '@vitrine/domain/collections/bulk';
import type { Context } from '#platform/context.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';

/** Between batches, tells the owner how far it has got. That promises nothing, so it does not wait for the commit. */
export async function workThrough<Entry>(
  ctx: Context,
  batches: readonly Entry[][],
  findOwner: () => string | Promise<string>,
  work: (batch: Entry[]) => Promise<void>,
): Promise<void> {
  const total = batches.reduce((sum, batch) => sum + batch.length, 0);
  let done = 0;
  for (const batch of batches) {
    if (done > 0)
      await emit(ctx.pending?.outside ?? ctx, userRoom(await findOwner()), bulkProgressed, { done, total });
    await work(batch);
    done += batch.length;
  }
}
