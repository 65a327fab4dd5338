import { ITEM_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { pick } from '@vitrine/domain/core/records';
import {
  insertLaterPieces,
  insertSales,
  insertValues,
  lockFacts,
  noteRecounts,
  placeItems,
  recordValues,
  updateFacts,
} from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { rememberRows, rowsOfItems } from './memory_repository.ts';
import type { ArchivedLaterPieces } from './own_format.ts';
import type { Addition, ItemChange } from './planning/plan_file.ts';
import type { ProgressRow } from './repository.ts';
import { insertBatch, insertChanges } from './undo_repository.ts';

function notAfter(now: Date, day: string): string {
  return Date.parse(day) > now.getTime() ? now.toISOString().slice(0, 10) : day;
}

/**
 * Notes values under the day that their file names. An item that has a later value keeps that.
 * Resolves to the items whose history has grown.
 */
async function dateValues(
  ctx: Context,
  importId: string,
  steps: { item: ItemFacts; change: ItemChange }[],
): Promise<Set<string>> {
  const now = ctx.clock.now();
  const values = steps.flatMap(({ item, change }) => {
    const { valueCents = null, currency = null } = change.private;
    if (!change.confirmsValue && change.private.valueCents === item.private.valueCents) return [];
    const on = change.valueOn && notAfter(now, change.valueOn);
    return { itemId: change.id, on, valueCents, currency: valueCents === null ? null : currency };
  });
  if (values.length === 0) return new Set();
  const { noted, outdated } = await recordValues(ctx.db, values, now, importId);
  for (const { item, change } of steps)
    if (outdated.has(change.id) && change.private.currency === item.private.currency)
      change.private.valueCents = item.private.valueCents;
  return noted;
}

/** An archive restores no orders, so an item may have fewer pieces than it once gained. */
function laterPiecesOf({ id, quantity, sales = [], laterPieces = [] }: Addition): ArchivedLaterPieces[] {
  let room = sales.reduce((sum, sale) => sum + sale.quantity, quantity);
  return laterPieces.toReversed().flatMap((lot) => {
    const pieces = Math.min(lot.pieces, room);
    room -= pieces;
    return pieces > 0 ? { itemId: id, on: lot.on, pieces } : [];
  });
}

/** Writes what comes with items that have just been inserted. */
export async function completeAdditions(ctx: Context, run: ProgressRow, added: Addition[]): Promise<void> {
  if (added.length === 0) return;
  const now = ctx.clock.now();
  const sales = added.flatMap(({ id, sales = [] }) =>
    sales.map((sale) => ({ ...sale, id: newId(), itemId: id, createdAt: now })),
  );
  if (sales.length > 0) await insertSales(ctx.db, sales);
  const values = added.flatMap(({ id, values = [] }) =>
    values.map((value) => ({ ...value, itemId: id, on: notAfter(now, value.on) })),
  );
  await insertValues(ctx.db, values, now);
  await insertLaterPieces(ctx.db, added.flatMap(laterPiecesOf), now);
  const placed = added.flatMap(({ id, collectionId, pocket }) =>
    pocket === undefined ? [] : { itemId: id, collectionId, pocket },
  );
  for (const [collectionId, moves] of Map.groupBy(placed, (item) => item.collectionId))
    await placeItems(ctx, run.ownerId, collectionId, moves);
  await insertBatch(ctx.db, {
    importId: run.id,
    position: run.batchesDone,
    addedIds: added.map(({ id }) => id),
    appliedAt: now,
  });
}

/** Passes over items that have been held, sold from or edited since `plannedAt`. Resolves to the changes made. */
export async function writeChanges(
  ctx: Context,
  run: ProgressRow,
  changed: ItemChange[],
  plannedAt: Date,
): Promise<ItemChange[]> {
  if (changed.length === 0) return [];
  const byId = new Map(changed.map((change) => [change.id, change]));
  const due = (await lockFacts(ctx.db, run.ownerId, [...byId.keys()]))
    .map((item) => ({ item, change: byId.get(item.id) as ItemChange }))
    .filter(
      ({ item, change }) =>
        (item.heldPieces === 0 || change.evenIfHeld) &&
        item.updatedAt <= plannedAt &&
        item.quantity === change.whileQuantity,
    );
  const noted = await dateValues(ctx, run.id, due);
  const undoable = due.filter(({ change }) => !change.confirmsValue || noted.has(change.id));
  const steps = due.filter(({ change }) => !change.confirmsValue);
  const made = steps.map(({ change }) => change);
  const known = Map.groupBy(await rowsOfItems(ctx.db, [...byId.keys()]), ({ itemId }) => itemId);
  const appliedAt = ctx.clock.now();
  await updateFacts(
    ctx.db,
    steps.map(({ item, change }) => ({ before: item, after: change })),
    appliedAt,
  );
  await noteRecounts(
    ctx,
    steps.map(({ item, change }) => ({ id: item.id, from: item.quantity, to: change.quantity })),
  );
  await rememberRows(
    ctx.db,
    made.flatMap(({ remembered = [] }) => remembered),
  );
  await insertChanges(
    ctx.db,
    undoable.map(({ item, change }) => ({
      importId: run.id,
      itemId: item.id,
      before: pick(item, ITEM_FACTS),
      after: pick(change, ITEM_FACTS),
      piecesAdded: change.quantity - item.quantity,
      rowsBefore: (change.remembered ?? []).map(({ rowKey, said }) => ({
        rowKey,
        said: known.get(item.id)?.find((row) => row.rowKey === rowKey)?.said,
        quantityAfter: said.quantity,
      })),
      appliedAt,
    })),
  );
  return made;
}
