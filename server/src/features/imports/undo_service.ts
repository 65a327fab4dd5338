import { isDeepStrictEqual } from 'node:util';
import { mergeFacts } from '@vitrine/domain/collections/fact_merging';
import type { UndoPreview } from '@vitrine/domain/collections/import_undo';
import type { Import } from '@vitrine/domain/collections/imports';
import { ITEM_FACTS, type IdentifiedFacts, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { pick } from '@vitrine/domain/core/records';
import { deleteChecklistsOf } from '#features/checklists/public.ts';
import {
  forgetValuesFrom,
  inBatches,
  lockFacts,
  noteUndoneRecounts,
  reverted,
  trashImported,
  updateFacts,
  valuesWithout,
  waitForTurn,
  type DatedValue,
  type LockedFacts,
} from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { forgetRows, rememberRows, rowsOfItems } from './memory_repository.ts';
import type { RememberedRow } from './planning/known_items.ts';
import { updateImport } from './repository.ts';
import { endRun } from './run_service.ts';
import { getImport, requireImport } from './service.ts';
import type { Stay } from './tables.ts';
import * as records from './undo_repository.ts';

interface Undoing {
  trashed: { id: string; edited: boolean }[];
  reverts: { change: records.StoredChange; before: ItemFacts; after: IdentifiedFacts }[];
  /** With those whose only change was a value in their history. */
  revertedIds: string[];
  stays: Stay[];
}

/** Other imports may have come or been undone since, so the value goes by the history. */
function withValue(facts: ItemFacts, latest?: DatedValue): ItemFacts {
  if (!latest || (latest.currency && latest.currency !== facts.private.currency)) return facts;
  return { ...facts, private: mergeFacts(facts.private, { valueCents: latest.valueCents }) };
}

/** An item without what the import wrote, and with what was written since. Or else why it stays as it is. */
function takenBack(
  change: records.StoredChange,
  item: LockedFacts,
  value?: DatedValue,
): ItemFacts | Stay['reason'] {
  const now = pick(item, ITEM_FACTS);
  const after = change.after ?? (item.updatedAt <= change.appliedAt ? now : undefined);
  const quantity = item.quantity - change.piecesAdded;
  if (!after || quantity > ITEM_LIMITS.quantity) return 'edited';
  if (change.piecesAdded > 0 && quantity < Math.min(change.before.quantity, 1)) return 'sold';
  const before = pick({ ...now, ...change.before }, ITEM_FACTS);
  const facts = withValue({ ...now, ...reverted([before, after, now]), quantity }, value);
  return item.heldPieces > 0 && !isDeepStrictEqual({ ...facts, private: now.private }, now)
    ? 'listed'
    : facts;
}

async function planUndo(ctx: Context, ownerId: string, id: string): Promise<Undoing> {
  const added = await records.listAdded(ctx.db, id);
  const trashed = added.filter(({ mixed }) => !mixed);
  const stays = new Map((await records.listOffshoots(ctx.db, id)).map((stay) => [stay.id, stay.reason]));
  for (const item of added) {
    if (item.mixed) stays.set(item.id, 'combined');
    else stays.delete(item.id);
  }
  const reverts: Undoing['reverts'] = [];
  const revertedIds: string[] = [];
  const values = await valuesWithout(ctx.db, id);
  for (const changes of inBatches(await records.listChanges(ctx.db, id))) {
    const byItem = new Map(changes.map((change) => [change.itemId, change]));
    for (const item of await lockFacts(ctx.db, ownerId, [...byItem.keys()])) {
      const change = byItem.get(item.id) as records.StoredChange;
      const facts = takenBack(change, item, values.get(item.id));
      if (typeof facts === 'string') {
        stays.set(item.id, facts);
        continue;
      }
      revertedIds.push(item.id);
      if (!isDeepStrictEqual(facts, pick(item, ITEM_FACTS)))
        reverts.push({ change, before: item, after: { ...facts, id: item.id } });
    }
  }
  return { trashed, reverts, revertedIds, stays: [...stays].map(([id, reason]) => ({ id, reason })) };
}

/** Items forget what this import said, so that the same file would change them again. */
async function revertMemory(ctx: Context, changes: records.StoredChange[]): Promise<void> {
  const byItem = new Map(changes.map(({ itemId, rowsBefore }) => [itemId, rowsBefore]));
  const [restored, forgotten]: [RememberedRow[], RememberedRow[]] = [[], []];
  for (const row of await rowsOfItems(ctx.db, [...byItem.keys()])) {
    const before = byItem.get(row.itemId)?.find(({ rowKey }) => rowKey === row.rowKey);
    if (!before) continue;
    // What later imports have added stays counted.
    const later = row.said.quantity - before.quantityAfter;
    if (before.said)
      restored.push({ ...row, said: { ...before.said, quantity: before.said.quantity + later } });
    else forgotten.push(row);
  }
  await rememberRows(ctx.db, restored);
  await forgetRows(ctx.db, forgotten);
}

export async function previewUndo(ctx: Context, ownerId: string, id: string): Promise<UndoPreview> {
  await requireImport(ctx, ownerId, id);
  const { trashed, reverts, stays } = await planUndo(ctx, ownerId, id);
  return {
    added: trashed.length,
    edited: trashed.filter(({ edited }) => edited).length,
    changed: reverts.length,
    staying: await records.describeStays(ctx.db, stays),
  };
}

/** What it added goes to the trash, and what it changed changes back. A running import stops. */
export function undoImport(ctx: Context, ownerId: string, id: string): Promise<Import> {
  return transaction(ctx, async (ctx) => {
    await waitForTurn(ctx.db, ownerId);
    const { plan, status, undone } = await requireImport(ctx, ownerId, id, true);
    if (!plan)
      throw conflict('not_started', 'This import has not been started, so there is nothing to undo.');
    if (!undone) {
      const { trashed, reverts, revertedIds, stays } = await planUndo(ctx, ownerId, id);
      await forgetValuesFrom(ctx.db, id, revertedIds);
      await trashImported(
        ctx,
        ownerId,
        trashed.map((item) => item.id),
        plan.createdIds,
      );
      for (const batch of inBatches(reverts)) {
        await updateFacts(ctx.db, batch, ctx.clock.now());
        await noteUndoneRecounts(
          ctx,
          batch.map(({ before, after }) => ({ id: after.id, from: before.quantity, to: after.quantity })),
        );
        await revertMemory(
          ctx,
          batch.map(({ change }) => change),
        );
      }
      if (plan.madeChecklistIds?.length) await deleteChecklistsOf(ctx, ownerId, plan.madeChecklistIds);
      await records.deleteUndoRecords(ctx.db, id);
      await updateImport(ctx.db, id, { undone: true, stayed: JSON.stringify(stays) });
      if (status === 'running') await endRun(ctx, id, 'failed');
    }
    return getImport(ctx, ownerId, id);
  });
}
