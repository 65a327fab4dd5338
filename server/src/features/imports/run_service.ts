import { json } from 'node:stream/consumers';
import { fileStore } from '#adapters/file_store.ts';
import { listOwnCollections, refreshItemStatistics } from '#features/collections/public.ts';
import { SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { afterCommit, transaction } from '#platform/database/transaction.ts';
import { storeArchivedPhoto } from './archive_photos.ts';
import { planKey, workFolder } from './file_keys.ts';
import { rememberRows } from './memory_repository.ts';
import type { Batch } from './planning/plan_file.ts';
import { leaseDueImport, lockProgress, updateImport, type ProgressRow } from './repository.ts';
import type { StoredPlan } from './tables.ts';
import { writeAdditions, writeChanges } from './writing.ts';

/** A batch that outlasts it may be tried twice, and still commits once. */
const LEASE = 10 * SECOND;
const MAX_FAILURES = 5;
/** Fewer items are read quickly by any query plan. */
const MANY_ITEMS = 2000;

export async function endRun(ctx: Context, id: string, status: 'done' | 'failed'): Promise<void> {
  await updateImport(ctx.db, id, { status, dueAt: null });
  await afterCommit(ctx, (ctx) => fileStore(ctx).removeFolder(workFolder(id)));
}

async function readBatch(
  ctx: Context,
  { id, batchesDone }: ProgressRow,
  { batchEnds }: StoredPlan,
): Promise<Batch> {
  const end = batchEnds[batchesDone];
  if (end === undefined) return { added: [], changed: [] };
  return (await json(
    await fileStore(ctx).stream(planKey(id), { start: batchEnds[batchesDone - 1] ?? 0, end: end - 1 }),
  )) as Batch;
}

/** Resolves to how many were missing or damaged. */
async function storePhotos(ctx: Context, run: ProgressRow, { added }: Batch): Promise<number> {
  let lost = 0;
  for (const item of added) {
    if (!item.photos) continue;
    const ids = await Promise.all(item.photos.map((span) => storeArchivedPhoto(ctx, run, span)));
    item.photoIds = ids.filter((id) => id !== undefined);
    lost += ids.length - item.photoIds.length;
  }
  return lost;
}

/** Runs `work` unless another server, or an undo, has got there first. */
function ifStillDue(ctx: Context, run: ProgressRow, work: (ctx: Context) => Promise<void>): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const current = await lockProgress(ctx.db, run.id);
    if (current?.status === 'running' && current.batchesDone === run.batchesDone) await work(ctx);
  });
}

async function applyBatch(ctx: Context, run: ProgressRow, plan: StoredPlan): Promise<void> {
  const batch = await readBatch(ctx, run, plan);
  const photosLost = await storePhotos(ctx, run, batch);
  const isLast = run.batchesDone + 1 >= plan.batchEnds.length;
  // Before the import shows as done, which is when its owner opens the collection.
  if (isLast && run.imported >= MANY_ITEMS) await refreshItemStatistics(ctx.db);
  await ifStillDue(ctx, run, async (ctx) => {
    const live = new Set((await listOwnCollections(ctx.db, run.ownerId)).map(({ id }) => id));
    if (!plan.collectionIds.every((id) => live.has(id))) return endRun(ctx, run.id, 'failed');

    const changed = await writeChanges(ctx, run, batch.changed, new Date(plan.plannedAt));
    await rememberRows(ctx.db, batch.remembered ?? []);
    await writeAdditions(ctx, run, batch.added);
    const quantities = [
      ...batch.added.map(({ quantity }) => quantity),
      ...changed.flatMap((change) => change.quantities ?? change.quantity),
    ];
    await updateImport(ctx.db, run.id, {
      batchesDone: run.batchesDone + 1,
      failures: 0,
      imported: run.imported + quantities.length + (batch.repeats ?? 0),
      itemsWritten: run.itemsWritten + batch.added.length + changed.length,
      pieces: quantities.reduce((sum, quantity) => sum + quantity, run.pieces),
      photosLost: run.photosLost + photosLost,
      dueAt: ctx.clock.now(),
    });
    if (isLast) await endRun(ctx, run.id, 'done');
  });
}

/** Writes one batch, with its progress, in one transaction. Imports take turns, and a restart goes on from the last. */
export async function advanceImports(ctx: Context): Promise<number> {
  const run = await leaseDueImport(ctx.db, ctx.clock.now(), ctx.clock.after(LEASE));
  if (!run?.plan) return 0;
  try {
    await applyBatch(ctx, run, run.plan);
  } catch (err) {
    ctx.log.warn({ err, importId: run.id }, 'import batch failed');
    const failures = run.failures + 1;
    await ifStillDue(ctx, run, (ctx) =>
      failures < MAX_FAILURES ? updateImport(ctx.db, run.id, { failures }) : endRun(ctx, run.id, 'failed'),
    );
  }
  return 1;
}
