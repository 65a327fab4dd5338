import type { Context } from '#platform/context.ts';
import { runHook } from '#platform/hooks.ts';
import { workThrough } from '../bulk/progress.ts';
import { inBatches } from '../bulk/rewriting.ts';
import { lockItems, selected } from '../bulk/selection_repository.ts';
import { oldestInTrash } from '../trash/service.ts';
import { carryLaterPieces } from '../values/later_pieces_repository.ts';
import { copyValues } from '../values/recording_repository.ts';
import { itemsJoined, itemsParted } from './hooks.ts';
import { pairTwins } from './pairing.ts';
import { joinsOfAction, lookalikesOfKin, writeJoins, writePartings, type Lookalike } from './repository.ts';
import type { Join } from './tables.ts';

/** Locks the lookalikes, and reads them again once none of them can change. */
export async function lockLookalikes(
  ctx: Context,
  ownerId: string,
  read: () => Promise<Lookalike[]>,
): Promise<Lookalike[]> {
  const ids = (await read()).map(({ id }) => id);
  if (ids.length === 0) return [];
  const locked = new Set((await lockItems(ctx.db, selected(ctx.db, ownerId, { ids }))).ids);
  return (await read()).filter(({ id }) => locked.has(id));
}

/** For items that have just moved: how they rejoin the pieces that they were once split from. */
export async function findRejoins(ctx: Context, ownerId: string, moved: { id: string }[]): Promise<Join[]> {
  const ids = moved.map(({ id }) => id);
  const kin = await lockLookalikes(ctx, ownerId, () => lookalikesOfKin(ctx.db, ids));
  return (await pairTwins(kin, new Set(ids))).flatMap(({ joins }) => joins);
}

/** With the id of an action, its Undo parts them again. */
export async function joinItems(
  ctx: Context,
  ownerId: string,
  joins: Join[],
  actionId: string | null,
): Promise<void> {
  await workThrough(
    ctx,
    inBatches(joins),
    () => ownerId,
    async (batch) => {
      await writeJoins(ctx.db, batch, { actionId, now: ctx.clock.now(), expiredAt: oldestInTrash(ctx) });
      const ids = batch.map(({ id }) => id);
      await carryLaterPieces(ctx.db, ids);
      await copyValues(
        ctx.db,
        batch.map(({ id, itemId }) => ({ fromId: id, toId: itemId })),
      );
      await runHook(ctx, itemsJoined, { ownerId, ids });
    },
  );
}

/** Gives back as many pieces as are still there. Resolves to the items that are back. */
export async function partItems(ctx: Context, ownerId: string, actionId: string): Promise<string[]> {
  const taken = new Map<string, number>();
  const partings = (await joinsOfAction(ctx.db, actionId)).flatMap((join) => {
    const before = taken.get(join.itemId) ?? 0;
    const pieces = Math.min(join.pieces, join.free - before);
    if (pieces <= 0) return [];
    taken.set(join.itemId, before + pieces);
    return { ...join, pieces };
  });
  await workThrough(
    ctx,
    inBatches(partings),
    () => ownerId,
    async (batch) => {
      await runHook(ctx, itemsParted, { ownerId, ids: batch.map(({ id }) => id) });
      await writePartings(ctx.db, batch, ctx.clock.now());
    },
  );
  return partings.map(({ id }) => id);
}
