import type { Import } from '@vitrine/domain/collections/imports';
import { replaceFacts, trashImported } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { countUndoable, deleteBatches, listBatches, updateImport } from './repository.ts';
import { endRun } from './run_service.ts';
import { getImport, requireImport } from './service.ts';

export async function previewUndo(
  ctx: Context,
  ownerId: string,
  id: string,
): ReturnType<typeof countUndoable> {
  await requireImport(ctx, ownerId, id);
  return countUndoable(ctx.db, id);
}

/** What it added goes to the trash. What it changed changes back, unless it was edited since. A running import stops. */
export function undoImport(ctx: Context, ownerId: string, id: string): Promise<Import> {
  return transaction(ctx, async (ctx) => {
    const { plan, status, undone } = await requireImport(ctx, ownerId, id, true);
    if (!plan)
      throw conflict('not_started', 'This import has not been started, so there is nothing to undo.');
    if (!undone) {
      const batches = await listBatches(ctx.db, id);
      await trashImported(
        ctx,
        ownerId,
        batches.flatMap(({ addedIds }) => addedIds),
        plan.createdIds,
      );
      for (const { replaced, appliedAt } of batches) await replaceFacts(ctx, ownerId, replaced, appliedAt);
      await deleteBatches(ctx.db, id);
      await updateImport(ctx.db, id, { undone: true });
      if (status === 'running') await endRun(ctx, id, 'failed');
    }
    return getImport(ctx, ownerId, id);
  });
}
