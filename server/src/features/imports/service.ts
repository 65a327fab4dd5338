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
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import type { Upload } from '#platform/http/upload.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { importFolder, planKey, skippedKey, uploadKey } from './file_keys.ts';
import type { FinishedPlan, PlanTask } from './planning/plan_task.ts';
import { planUpload, scratchFile } from './planning/planner.ts';
import { readyPlanOf } from './planning/ready_plan.ts';
import * as imports from './repository.ts';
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

export async function requireWaiting(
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

/** Keeps what a preview has worked out, for its download and its run. */
async function keepPreview(ctx: Context, id: string, plan: FinishedPlan, stepsPath: string): Promise<void> {
  const readyPlan = readyPlanOf(ctx, plan);
  await fileStore(ctx).put(skippedKey(id), Buffer.from(plan.skippedCsv));
  if (readyPlan) await fileStore(ctx).put(planKey(id), createReadStream(stepsPath));
  await imports.updateImport(ctx.db, id, { readyPlan });
}

export async function uploadImport(ctx: Context, ownerId: string, file: Upload): Promise<Import> {
  await using steps = scratchFile(ctx);
  const plan = await planUpload(ctx, ownerId, {
    uploadPath: file.path,
    fileName: file.name,
    choices: {},
    stepsPath: steps.path,
  });
  const now = ctx.clock.now();
  // The row comes first, so that no file is ever without a row that ends it.
  const row = await imports.insertImport(ctx.db, {
    id: newId(),
    ownerId,
    fileName: file.name,
    fileBytes: file.bytes,
    status: 'preview',
    preview: plan.preview,
    discardAt: ctx.clock.after(PREVIEW_LIFETIME),
    createdAt: now,
  });
  try {
    await fileStore(ctx).put(uploadKey(row.id), createReadStream(file.path));
    await keepPreview(ctx, row.id, plan, steps.path);
  } catch (error) {
    await removeImports(ctx, { id: row.id });
    throw error;
  }
  await imports.expireExcessPreviews(ctx.db, ownerId, IMPORT_LIMITS.archiveBytes, now);
  return importView(row);
}

export async function planAgain(
  ctx: Context,
  row: imports.ImportRow,
  how: Pick<PlanTask, 'choices' | 'stepsPath' | 'toRun'>,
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
    ...how,
    hasIds: row.preview.columns.some(({ target }) => target === 'id'),
  });
}

export async function previewImport(
  ctx: Context,
  ownerId: string,
  id: string,
  choices: ImportChoices,
): Promise<Import> {
  await using steps = scratchFile(ctx);
  const plan = await planAgain(ctx, await requireWaiting(ctx, ownerId, id), {
    choices,
    stepsPath: steps.path,
  });
  const { preview } = plan;
  return await transaction(ctx, async (ctx) => {
    const row = await requireWaiting(ctx, ownerId, id, true);
    await keepPreview(ctx, id, plan, steps.path);
    await imports.updateImport(ctx.db, id, { preview, choices });
    return importView({ ...row, preview, choices });
  });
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
