import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import {
  IMPORT_LIMITS,
  type Import,
  type ImportChoices,
  type ImportSummary,
} from '@vitrine/domain/collections/imports';
import { fileStore } from '#adapters/file_store.ts';
import { storeChecklists, trackChecklists } from '#features/checklists/public.ts';
import { createPrivateCollection, type CollectionSeed } from '#features/collections/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { afterCommit, transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import type { Upload } from '#platform/http/upload.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { wakeSweep } from '#platform/work/sweeper.ts';
import { storeArchivedPhoto } from './archive_photos.ts';
import { importFolder, planKey, skippedKey, uploadKey } from './file_keys.ts';
import type { FinishedPlan } from './planning/plan_task.ts';
import { planUpload, scratchFile } from './planning/planner.ts';
import * as imports from './repository.ts';
import { advanceImports } from './run_service.ts';
import { describeStays, hasSomethingToUndo } from './undo_repository.ts';
import { importView, summaryView } from './views.ts';

const PREVIEW_LIFETIME = 2 * DAY;

export async function requireImport(
  ctx: Context,
  ownerId: string,
  id: string,
  lock = false,
): Promise<imports.ImportRow> {
  return found(await imports.findImport(ctx.db, ownerId, id, lock), 'import');
}

async function requireWaiting(
  ctx: Context,
  ownerId: string,
  id: string,
  lock = false,
): Promise<imports.ImportRow> {
  const row = await requireImport(ctx, ownerId, id, lock);
  if (row.status !== 'preview') throw conflict('already_started', 'This import has already been started.');
  return row;
}

export async function getImport(ctx: Context, ownerId: string, id: string): Promise<Import> {
  const row = await requireImport(ctx, ownerId, id);
  return {
    ...importView(row),
    undoable: !row.undone && (row.status === 'running' || (await hasSomethingToUndo(ctx.db, id))),
    staying: await describeStays(ctx.db, row.stayed ?? []),
  };
}

export function listImports(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<ImportSummary>> {
  return pageById(query, (slice) => imports.listImports(ctx.db, ownerId, slice), summaryView);
}

export async function uploadImport(ctx: Context, ownerId: string, file: Upload): Promise<Import> {
  const { preview, skippedCsv } = await planUpload(ctx, ownerId, {
    uploadPath: file.path,
    fileName: file.name,
    choices: {},
  });
  const now = ctx.clock.now();
  // The row comes first, so that no file is ever without a row that ends it.
  const row = await imports.insertImport(ctx.db, {
    id: newId(),
    ownerId,
    fileName: file.name,
    fileBytes: file.bytes,
    status: 'preview',
    preview,
    discardAt: ctx.clock.after(PREVIEW_LIFETIME),
    createdAt: now,
  });
  try {
    await fileStore(ctx).put(uploadKey(row.id), createReadStream(file.path));
    await fileStore(ctx).put(skippedKey(row.id), Buffer.from(skippedCsv));
  } catch (error) {
    await removeImports(ctx, { id: row.id });
    throw error;
  }
  await imports.expireExcessPreviews(ctx.db, ownerId, IMPORT_LIMITS.archiveBytes, now);
  return importView(row);
}

async function planAgain(
  ctx: Context,
  row: imports.ImportRow,
  choices: ImportChoices,
  stepsPath?: string,
): Promise<FinishedPlan> {
  await using upload = scratchFile(ctx);
  try {
    await writeFile(upload.path, await fileStore(ctx).stream(uploadKey(row.id)));
  } catch (error) {
    // Another request may have run or discarded it meanwhile, which removes the file.
    await requireWaiting(ctx, row.ownerId, row.id);
    throw error;
  }
  return await planUpload(ctx, row.ownerId, {
    uploadPath: upload.path,
    fileName: row.fileName,
    choices,
    hasIds: row.preview.columns.some(({ target }) => target === 'id'),
    stepsPath,
  });
}

export async function previewImport(
  ctx: Context,
  ownerId: string,
  id: string,
  choices: ImportChoices,
): Promise<Import> {
  const { preview, skippedCsv } = await planAgain(ctx, await requireWaiting(ctx, ownerId, id), choices);
  return transaction(ctx, async (ctx) => {
    const row = await requireWaiting(ctx, ownerId, id, true);
    await fileStore(ctx).put(skippedKey(id), Buffer.from(skippedCsv));
    await imports.updateImport(ctx.db, id, { preview, choices });
    return importView({ ...row, preview, choices });
  });
}

export async function startImport(
  ctx: Context,
  ownerId: string,
  id: string,
  given: ImportChoices,
): Promise<Import> {
  const row = await requireWaiting(ctx, ownerId, id);
  const choices = { ...row.choices, ...given };
  const over = new Set(
    (await imports.listRuns(ctx.db, ownerId)).flatMap((run) => (run.running ? [] : run.id)),
  );
  const plannedAt = ctx.clock.now().toISOString();
  await using steps = scratchFile(ctx);
  const { preview, skippedCsv, newCollections, batchEnds, ticked } = await planAgain(
    ctx,
    row,
    choices,
    steps.path,
  );
  const seeds: CollectionSeed[] = [];
  for (const { cover, ...seed } of newCollections)
    seeds.push({ ...seed, coverId: (await storeArchivedPhoto(ctx, row, cover)) ?? null });
  const collectionIds = preview.destinations.map((destination) => destination.id);

  const started = await transaction(ctx, async (ctx) => {
    await requireWaiting(ctx, ownerId, id, true);
    await imports.waitToStart(ctx.db, ownerId);
    const rivals = (await imports.listRuns(ctx.db, ownerId)).filter(
      (run) =>
        !over.has(run.id) &&
        (choices.updateSameNamed || run.collectionIds.some((used) => collectionIds.includes(used))),
    );
    if (rivals.some(({ running }) => running))
      throw conflict(
        'import_running',
        'Another import into this collection is still running. Try again when it is done.',
      );
    if (rivals.length > 0) return undefined;
    for (const seed of seeds) await createPrivateCollection(ctx, ownerId, seed);
    const made = ticked.made.length > 0 ? await storeChecklists(ctx, ownerId, ticked.made) : [];
    const madeChecklistIds = made.filter(({ tracked }) => !tracked).map((list) => list.id);
    const checklistIds = [...made.map((list) => list.id), ...ticked.knownIds];
    if (checklistIds.length > 0) await trackChecklists(ctx, ownerId, checklistIds);
    const plan = {
      batchEnds,
      collectionIds,
      createdIds: seeds.map((seed) => seed.id),
      plannedAt,
      checklistIds,
      madeChecklistIds,
    };
    await fileStore(ctx).put(planKey(id), createReadStream(steps.path));
    await fileStore(ctx).put(skippedKey(id), Buffer.from(skippedCsv));
    await imports.updateImport(ctx.db, id, {
      status: 'running',
      choices,
      preview,
      plan,
      dueAt: ctx.clock.now(),
      discardAt: ctx.clock.after(IMPORT_LIMITS.undoDays * DAY),
    });
    await afterCommit(ctx, (ctx) => wakeSweep(ctx, advanceImports));
    return getImport(ctx, ownerId, id);
  });
  // Another import wrote to these collections while this one was planned, so the plan is out of date.
  return started ?? (await startImport(ctx, ownerId, id, given));
}

export async function readSkippedRows(ctx: Context, ownerId: string, id: string): Promise<Buffer> {
  await requireImport(ctx, ownerId, id);
  return found(await fileStore(ctx).read(skippedKey(id)), 'file');
}

/** The rows stay locked until their files are gone. */
export function removeImports(ctx: Context, doomed: imports.Doomed): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const ids = await imports.deleteImports(ctx.db, doomed);
    for (const id of ids) await fileStore(ctx).removeFolder(importFolder(id));
    return ids.length;
  });
}

export function discardImport(ctx: Context, ownerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await requireWaiting(ctx, ownerId, id, true);
    await removeImports(ctx, { id });
  });
}

export function discardOldImports(ctx: Context): Promise<number> {
  return removeImports(ctx, { dueBy: ctx.clock.now() });
}
