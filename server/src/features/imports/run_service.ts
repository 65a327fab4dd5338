import { availableParallelism } from 'node:os';
import { json } from 'node:stream/consumers';
import { fileStore } from '#adapters/file_store.ts';
import { insertItems, listOwnCollections, refreshItemStatistics } from '#features/collections/public.ts';
import { SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { afterCommit, transaction } from '#platform/database/transaction.ts';
import { storeArchivedPhoto } from './archive_photos.ts';
import { planKey, workFolder } from './file_keys.ts';
import { firstRowsOf, rememberRows } from './memory_repository.ts';
import type { Batch } from './planning/plan_file.ts';
import { leaseDueImport, lockProgress, updateImport, type ProgressRow } from './repository.ts';
import type { StoredPlan } from './tables.ts';
import { awaitTurn, holdTurn } from './turns_repository.ts';
import { countAdded } from './undo_repository.ts';
import { completeAdditions, writeChanges } from './writing.ts';

/** A batch that outlasts it may be tried twice, and still commits once. */
const LEASE = 10 * SECOND;
const MAX_SIDE_BY_SIDE = 4;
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

/** Another server, an undo or the failure of an earlier batch has made this one void. */
class OutOfTurn extends Error {}

interface Turn {
  /** Resolves once the batch before holds its turn, so that there is something to wait for. */
  earlierHeld?: Promise<void>;
  onHeld(): void;
  beforeDone?: Promise<unknown>;
}

/** Its rows are stored beside those of other batches. What follows from them, such as pockets, happens in file order. */
async function applyBatch(ctx: Context, planned: ProgressRow, plan: StoredPlan, turn: Turn): Promise<void> {
  const { id, ownerId, batchesDone: position } = planned;
  const batch = await readBatch(ctx, planned, plan);
  const photosLost = await storePhotos(ctx, planned, batch);
  await turn.earlierHeld;
  await transaction(ctx, async (ctx) => {
    await holdTurn(ctx.db, id, position);
    turn.onHeld();
    await insertItems(ctx.db, ownerId, batch.added, ctx.clock.now(), {
      beside: firstRowsOf(batch.added),
      beforeTriggers: awaitTurn(id, position),
    });
    const run = await lockProgress(ctx.db, id);
    if (run?.status !== 'running' || run.batchesDone !== position) throw new OutOfTurn();
    const changed = await writeChanges(ctx, run, batch.changed, new Date(plan.plannedAt));
    await rememberRows(ctx.db, batch.remembered ?? []);
    await completeAdditions(ctx, run, batch.added);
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
    });
    if (position + 1 < plan.batchEnds.length) return;
    await turn.beforeDone;
    await endRun(ctx, id, 'done');
  });
}

async function applyBatches(ctx: Context, run: ProgressRow, plan: StoredPlan): Promise<void> {
  const live = new Set((await listOwnCollections(ctx.db, run.ownerId)).map(({ id }) => id));
  if (!plan.collectionIds.every((id) => live.has(id)))
    return ifStillDue(ctx, run, (ctx) => endRun(ctx, run.id, 'failed'));
  const left = plan.batchEnds.length - run.batchesDone;
  const width = Math.min(
    MAX_SIDE_BY_SIDE,
    availableParallelism(),
    Math.floor(ctx.config.DATABASE_POOL_SIZE / 4),
  );
  // The last round takes at most a third, so that statistics which are drawn beside it see most of the items.
  const count = Math.max(1, Math.min(width, left * 3 <= plan.batchEnds.length ? left : left - 1));
  // Before the import shows as done, which is when its owner opens the collection.
  const needsStatistics = count >= left && (await countAdded(ctx.db, run.id)) >= MANY_ITEMS;
  const beforeDone = needsStatistics ? refreshItemStatistics(ctx.db) : undefined;
  const held = Array.from({ length: count }, () => Promise.withResolvers<void>());
  const batches = held.map(({ resolve: onHeld, reject }, step) =>
    applyBatch(ctx, { ...run, batchesDone: run.batchesDone + step }, plan, {
      earlierHeld: held[step - 1]?.promise,
      onHeld,
      beforeDone,
    }).catch((error: unknown) => {
      reject(error);
      throw error;
    }),
  );
  for (const outcome of await Promise.allSettled([
    ...batches,
    ...held.map(({ promise }) => promise),
    beforeDone,
  ]))
    if (outcome.status === 'rejected' && !(outcome.reason instanceof OutOfTurn)) throw outcome.reason;
  const next = { ...run, batchesDone: run.batchesDone + count };
  await ifStillDue(ctx, next, (ctx) => updateImport(ctx.db, run.id, { dueAt: ctx.clock.now() }));
}

/** Writes a few batches, each with its progress in one transaction. Imports take turns, and a restart goes on from the last. */
export async function advanceImports(ctx: Context): Promise<number> {
  const run = await leaseDueImport(ctx.db, ctx.clock.now(), ctx.clock.after(LEASE));
  if (!run?.plan) return 0;
  try {
    await applyBatches(ctx, run, run.plan);
  } catch (err) {
    ctx.log.warn({ err, importId: run.id }, 'import batch failed');
    const failures = run.failures + 1;
    await ifStillDue(ctx, run, (ctx) =>
      failures < MAX_FAILURES ? updateImport(ctx.db, run.id, { failures }) : endRun(ctx, run.id, 'failed'),
    );
  }
  return 1;
}
