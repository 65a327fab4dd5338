import { pieceFactsOf } from '@vitrine/domain/collections/item_facts';
import type { Item } from '@vitrine/domain/collections/items';
import type { Shelving } from '@vitrine/domain/market/orders';
import { addPurchases, getItem } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { requireSide } from './access.ts';
import { withOrder } from './changes.ts';
import { linesOf, markAdded } from './line_repository.ts';
import { getOrder } from './service.ts';

/** Adds the lines that arrived, but for those whose item the buyer still has. */
export function addToCollection(
  ctx: Context,
  userId: string,
  id: string,
  { collectionId, acquiredOn }: Shelving,
): Promise<Item> {
  return withOrder(ctx, id, async (ctx, order) => {
    requireSide(order, userId, 'buyer');
    const { currency, paidAt } = order;
    if (order.status !== 'delivered' || !paidAt)
      throw conflict('wrong_status', 'You can add a purchase once it is delivered.');
    const shown = (await getOrder(ctx, userId, id)).lines;
    const lines = (await linesOf(ctx.db, id)).filter(
      ({ position, refundCents }) => refundCents === null && !shown[position]?.addedItemId,
    );
    if (lines.length === 0) throw conflict('already_added', 'This purchase is already in your collections.');
    const purchases = lines.map(({ facts, photoIds, quantity, priceCents }) => ({
      ...pieceFactsOf(facts),
      photoIds,
      quantity,
      private: {
        ...(order.itemCents > 0 && { pricePaidCents: Math.round(priceCents / quantity), currency }),
        acquiredOn: acquiredOn ?? paidAt.toISOString().slice(0, 10),
      },
    }));
    const addedIds = await addPurchases(ctx, userId, collectionId, purchases);
    await markAdded(
      ctx.db,
      id,
      lines.map((line) => line.position),
      addedIds,
    );
    return getItem(ctx, { viewerId: userId }, found(addedIds[0], 'item'));
  });
}
