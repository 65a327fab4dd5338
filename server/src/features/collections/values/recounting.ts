import type { Context } from '#platform/context.ts';
import { defineHook, runHook } from '#platform/hooks.ts';
import type { Change } from '../bulk/facts.ts';
import { insertLaterPieces, takeLaterPieces } from './later_pieces_repository.ts';

/** A quantity that was edited or imported, or an Undo of that. Sales, splits and joins are none. */
export interface Recount {
  id: string;
  from: number;
  to: number;
}

/** The items are all one owner's. */
export const itemsRecounted = defineHook<Recount[]>('itemsRecounted');

export function recountOf({ id, before, after }: Change): Recount {
  return { id, from: before.quantity ?? 0, to: after.quantity ?? 0 };
}

/** More pieces come today, and fewer correct the past. Call it once the quantities are written. */
export async function noteRecounts(ctx: Context, recounts: readonly Recount[]): Promise<void> {
  const changed = recounts.filter(({ from, to }) => from !== to);
  if (changed.length === 0) return;
  const more = changed.flatMap(({ id, from, to }) => (to > from ? { itemId: id, pieces: to - from } : []));
  const fewer = changed.flatMap(({ id, from, to }) => (to < from ? { fromId: id, pieces: from - to } : []));
  await insertLaterPieces(ctx.db, more, ctx.clock.now());
  await takeLaterPieces(ctx.db, fewer);
  await runHook(ctx, itemsRecounted, changed);
}

/** The pieces that an Undo gives back were there all along. */
export function noteUndoneRecounts(ctx: Context, recounts: readonly Recount[]): Promise<void> {
  return noteRecounts(
    ctx,
    recounts.filter(({ from, to }) => to < from),
  );
}
