import { createReadStream } from 'node:fs';
import { IMPORT_LIMITS, type Import, type ImportChoices } from '@vitrine/domain/collections/imports';
import { fileStore } from '#adapters/file_store.ts';
import { storeChecklists, trackChecklists } from '#features/checklists/public.ts';
import { createPrivateCollection, type CollectionSeed } from '#features/collections/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { afterCommit, transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { wakeSweep } from '#platform/work/sweeper.ts';
import { storeArchivedPhoto } from './archive_photos.ts';
import { planKey, skippedKey } from './file_keys.ts';
import type { TickedSets } from './lists/ticked_sets.ts';
import { scratchFile } from './planning/planner.ts';
import { readyPlanFor } from './planning/ready_plan.ts';
import * as imports from './repository.ts';
import { advanceImports } from './run_service.ts';
import { getImport, planAgain, requireWaiting } from './service.ts';
import type { StoredPlan } from './tables.ts';

async function trackTicked(
  ctx: Context,
  ownerId: string,
  ticked: TickedSets,
): Promise<Pick<StoredPlan, 'checklistIds' | 'madeChecklistIds'>> {
  // Ids rise with time, which tells a new checklist from one that was only updated.
  const before = newId();
  const stored = ticked.made.length > 0 ? await storeChecklists(ctx, ownerId, ticked.made) : [];
  const checklistIds = [...stored.map(({ id }) => id), ...ticked.knownIds];
  if (checklistIds.length > 0) await trackChecklists(ctx, ownerId, checklistIds);
  return { checklistIds, madeChecklistIds: checklistIds.filter((id) => id > before) };
}

/** Resolves to a test, for the moment of starting, of whether another import has written to the same collections since now. */
async function watchForRivals(
  ctx: Context,
  ownerId: string,
): Promise<(ctx: Context, overlaps: (id: string) => boolean) => Promise<boolean>> {
  const over = new Set(
    (await imports.listRuns(ctx.db, ownerId)).flatMap((run) => (run.running ? [] : run.id)),
  );
  return async ({ db }, overlaps) => {
    await imports.waitToStart(db, ownerId);
    const rivals = (await imports.listRuns(db, ownerId)).filter(
      (run) => !over.has(run.id) && run.collectionIds.some(overlaps),
    );
    if (rivals.some(({ running }) => running))
      throw conflict(
        'import_running',
        'Another import into this collection is still running. Try again when it is done.',
      );
    return rivals.length > 0;
  };
}

export async function startImport(
  ctx: Context,
  ownerId: string,
  id: string,
  given: ImportChoices,
): Promise<Import> {
  const row = await requireWaiting(ctx, ownerId, id);
  const choices = { ...row.choices, ...given };
  const hadRival = await watchForRivals(ctx, ownerId);
  const plannedAt = ctx.clock.now().toISOString();
  await using steps = scratchFile(ctx);
  const planned =
    (await readyPlanFor(ctx, row, choices)) ??
    (await planAgain(ctx, row, { choices, stepsPath: steps.path, toRun: true }));
  const { preview, newCollections, batchEnds } = planned;
  const seeds: CollectionSeed[] = [];
  for (const { cover, ...seed } of newCollections)
    seeds.push({ ...seed, coverId: (await storeArchivedPhoto(ctx, row, cover)) ?? null });
  const collectionIds = preview.destinations.map((destination) => destination.id);

  const started = await transaction(ctx, async (ctx) => {
    const { readyPlan } = await requireWaiting(ctx, ownerId, id, true);
    const overlaps = (other: string): boolean => choices.updateSameNamed || collectionIds.includes(other);
    if ((await hadRival(ctx, overlaps)) || readyPlan?.id !== row.readyPlan?.id) return undefined;
    for (const seed of seeds) await createPrivateCollection(ctx, ownerId, seed);
    const plan: StoredPlan = {
      batchEnds,
      collectionIds,
      createdIds: seeds.map((seed) => seed.id),
      plannedAt,
    };
    if ('ticked' in planned) {
      Object.assign(plan, await trackTicked(ctx, ownerId, planned.ticked));
      await fileStore(ctx).put(planKey(id), createReadStream(steps.path));
      await fileStore(ctx).put(skippedKey(id), Buffer.from(planned.skippedCsv));
    }
    await imports.updateImport(ctx.db, id, {
      status: 'running',
      choices,
      preview,
      plan,
      readyPlan: null,
      dueAt: ctx.clock.now(),
      discardAt: ctx.clock.after(IMPORT_LIMITS.undoDays * DAY),
    });
    await afterCommit(ctx, (ctx) => wakeSweep(ctx, advanceImports));
    return getImport(ctx, ownerId, id);
  });
  // Otherwise the plan went out of date while it was made.
  return started ?? (await startImport(ctx, ownerId, id, given));
}
