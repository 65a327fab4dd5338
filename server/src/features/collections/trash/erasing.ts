import type { Context } from '#platform/context.ts';
import { defineHook, runHook } from '#platform/hooks.ts';
import { workThrough } from '../bulk/progress.ts';
import { deleteItems } from '../bulk/rewrite_repository.ts';
import { inBatches } from '../bulk/rewriting.ts';
import * as doomed from './erasing_repository.ts';

/** The items' rows are about to go for good: remove whatever else holds their private facts. */
export const erasingItems = defineHook<{ ownerId: string; itemIds: readonly string[] }>('erasingItems');

/** Every way of deleting items for good ends here. It checks no access, and needs the caller's transaction. */
export async function eraseForGood(ctx: Context, ownerId: string, itemIds: readonly string[]): Promise<void> {
  await runHook(ctx, erasingItems, { ownerId, itemIds });
  await workThrough(
    ctx,
    inBatches(itemIds),
    () => ownerId,
    (batch) => deleteItems(ctx.db, batch),
  );
}

export async function eraseAll(ctx: Context, items: { id: string; ownerId: string }[]): Promise<number> {
  for (const [ownerId, theirs] of Map.groupBy(items, (item) => item.ownerId)) {
    const ids = theirs.map(({ id }) => id);
    await eraseForGood(ctx, ownerId, ids);
  }
  return items.length;
}

/** Takes a batch of an expired collection's items, and the collection with the last of them. */
export async function eraseFromCollection(ctx: Context, id: string): Promise<void> {
  await eraseAll(ctx, await doomed.listSomeItemsIn(ctx.db, id));
  await doomed.deleteCollectionIfEmpty(ctx.db, id);
}
