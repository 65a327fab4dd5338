import { rm, writeFile } from 'node:fs/promises';
import type { ImportChoices } from '@vitrine/domain/collections/imports';
import { listOwnCollections, pagesOfItems, requireOwnCollection } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { scratchPath } from '#platform/http/upload.ts';
import { findKnownSets } from '../lists/known_sets.ts';
import { homesOfImported, pastsOf } from '../memory_repository.ts';
import { inWorker } from '../workers.ts';
import { collectionWithMostOf } from './overlap_repository.ts';
import type { FinishedPlan, PlanTask } from './plan_task.ts';

export function scratchFile(ctx: Context): AsyncDisposable & { path: string } {
  const path = scratchPath(ctx);
  return { path, [Symbol.asyncDispose]: () => rm(path, { force: true }) };
}

async function* itemLines(ctx: Context, collectionIds: string[]): AsyncGenerator<string> {
  for (const id of collectionIds)
    for await (const page of pagesOfItems(ctx.db, id)) {
      const pasts = await pastsOf(
        ctx.db,
        page.map((item) => item.id),
      );
      yield `${JSON.stringify(page.map((item) => ({ ...item, ...pasts.get(item.id) })))}\n`;
    }
}

interface Upload extends Pick<PlanTask, 'uploadPath' | 'stepsPath' | 'fileName' | 'toRun'> {
  choices: ImportChoices;
  /** Its rows have Vitrine IDs, whose items may be anywhere by now. */
  hasIds?: boolean;
}

/** The collections, among `ids`, whose items the file may update. */
async function updatableAmong(
  ctx: Context,
  ownerId: string,
  ids: string[],
  { choices, hasIds }: Upload,
): Promise<string[]> {
  if (!choices.collectionId) return choices.updateSameNamed || choices.valuesOnly ? ids : [];
  if (hasIds) return ids;
  const homes = new Set([
    choices.collectionId,
    ...(await homesOfImported(ctx.db, ownerId, choices.collectionId)),
  ]);
  return ids.filter((id) => homes.has(id));
}

/** Reads the file in a worker thread, beside the items that it may update. */
export async function planUpload(ctx: Context, ownerId: string, upload: Upload): Promise<FinishedPlan> {
  const { collectionId } = upload.choices;
  if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
  const collections = (await listOwnCollections(ctx.db, ownerId)).map(({ id, name, visibility }) => ({
    id,
    name,
    visibility,
  }));
  const updatable = await updatableAmong(
    ctx,
    ownerId,
    collections.map(({ id }) => id),
    upload,
  );
  await using existing = scratchFile(ctx);
  await writeFile(existing.path, itemLines(ctx, updatable));
  const task = { ...upload, collections, existingPath: existing.path, marketCurrency: ctx.config.CURRENCY };
  const first = await inWorker(ctx, ownerId, 'planFile', task);
  // Only a reading of the file shows which checklists it needs.
  const knownSets = await findKnownSets(ctx, ownerId, first.setsSought);
  const plan = knownSets ? await inWorker(ctx, ownerId, 'planFile', { ...task, knownSets }) : first;
  const mostlyIn = await collectionWithMostOf(ctx.db, ownerId, plan.sample);
  return { ...plan, preview: { ...plan.preview, mostlyIn } };
}
