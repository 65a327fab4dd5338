import type { Arrangement } from '@vitrine/domain/collections/collections';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { requireOwnCollection } from '../access.ts';
import { listOwnCollectionIds, saveOrder } from './repository.ts';
import { lockCollections, waitForTurn } from '../bulk/selection_repository.ts';

export function arrangeCollections(ctx: Context, ownerId: string, arrangement: Arrangement): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await waitForTurn(ctx.db, ownerId);
    const own = new Set(await listOwnCollectionIds(ctx.db, ownerId));
    const stranger = arrangement.ids.find((id) => !own.has(id));
    // Refuses, as missing or as another's.
    if (stranger) await requireOwnCollection(ctx, ownerId, stranger);
    const order = [...new Set([...arrangement.ids, ...own])];
    await lockCollections(ctx.db, ownerId, order);
    await saveOrder(ctx.db, order, arrangement);
  });
}
