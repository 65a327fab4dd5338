import type { SuggestedField } from '@vitrine/domain/collections/adding/adding';
import { ITEM_LIMITS, type Item } from '@vitrine/domain/collections/items';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { updateItem } from '../items/repository.ts';
import { getItem, lockOwnItem } from '../items/service.ts';
import { noteRecounts } from '../values/recounting.ts';
import { earlierValues } from './repository.ts';

export async function suggestValues(
  ctx: Context,
  ownerId: string,
  field: SuggestedField,
): Promise<{ values: string[] }> {
  return { values: await earlierValues(ctx.db, ownerId, field) };
}

/** Counts from the stored quantity, so that two copies found in a row are both added. */
export function addCopy(ctx: Context, ownerId: string, id: string): Promise<Item> {
  return transaction(ctx, async (ctx) => {
    const { quantity } = await lockOwnItem(ctx, ownerId, id);
    if (quantity >= ITEM_LIMITS.quantity)
      throw conflict('quantity_limit', 'This item has the largest quantity there is.');
    await updateItem(ctx.db, id, { quantity: quantity + 1, updatedAt: ctx.clock.now() });
    await noteRecounts(ctx, [{ id, from: quantity, to: quantity + 1 }]);
    return getItem(ctx, { viewerId: ownerId }, id);
  });
}
