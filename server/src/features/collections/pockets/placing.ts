import type { UndoResult } from '@vitrine/domain/collections/bulk';
import { swapped, type Placement } from '@vitrine/domain/collections/pocket_rules';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { lockOwnCollection } from '../access.ts';
import { placedAround, writePockets } from './repository.ts';
import type { PocketChange, PocketRecord } from './tables.ts';

/** Writes what differs. The collection must have been locked before `before` was read. */
export async function replacePlacements(
  ctx: Context,
  before: readonly Placement[],
  after: readonly Placement[],
): Promise<PocketChange[]> {
  const pocketOf = new Map(before.map(({ itemId, pocket }) => [itemId, pocket]));
  const changes = after
    .map(({ itemId, pocket }): PocketChange => [itemId, pocketOf.get(itemId) ?? pocket, pocket])
    .filter(([, from, to]) => from !== to);
  await writePockets(ctx.db, changes);
  return changes;
}

/** Moves with no Undo of their own, as for an import. Items that have no pocket here are passed over. */
export function placeItems(
  ctx: Context,
  ownerId: string,
  collectionId: string,
  moves: readonly Placement[],
): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await lockOwnCollection(ctx, ownerId, collectionId);
    const before = await placedAround(ctx.db, collectionId, moves);
    await replacePlacements(ctx, before, swapped(before, moves));
  });
}

/** Items that were moved again stay. One that has since taken a pocket that is needed back swaps. */
export async function revertPockets(
  ctx: Context,
  ownerId: string,
  { collectionId, changes }: PocketRecord,
): Promise<UndoResult> {
  await lockOwnCollection(ctx, ownerId, collectionId);
  const wayBack = ([itemId, pocket]: PocketChange): Placement => ({ itemId, pocket });
  const now = await placedAround(ctx.db, collectionId, changes.map(wayBack));
  const pocketOf = new Map(now.map(({ itemId, pocket }) => [itemId, pocket]));
  const moves = changes.filter(([itemId, , after]) => pocketOf.get(itemId) === after).map(wayBack);
  await replacePlacements(ctx, now, swapped(now, moves));
  return { count: moves.length, kept: changes.length - moves.length };
}
