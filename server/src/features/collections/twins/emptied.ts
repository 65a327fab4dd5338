import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { deleteItems } from '../bulk/rewrite_repository.ts';
import { oldestInTrash } from '../trash/service.ts';
import { forgetItems } from '../undo/journal_repository.ts';
import { lockEmptied } from './repository.ts';

/** Items are about to be erased. Those that went into them hold the same facts, and go too. */
export async function forgetErased(ctx: Context, ownerId: string, itemIds: readonly string[]): Promise<void> {
  const emptied = (await lockEmptied(ctx.db, { into: itemIds })).map(({ id }) => id);
  await forgetItems(ctx.db, ownerId, [...itemIds, ...emptied]);
  await deleteItems(ctx.db, emptied);
}

/** Their facts live on in their twins, so this is no erasing. */
export function sweepEmptied(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const emptied = await lockEmptied(ctx.db, { expiredBy: oldestInTrash(ctx) });
    for (const [ownerId, items] of Map.groupBy(emptied, (item) => item.ownerId)) {
      const ids = items.map(({ id }) => id);
      await forgetItems(ctx.db, ownerId, ids);
      await deleteItems(ctx.db, ids);
    }
    return emptied.length;
  });
}
