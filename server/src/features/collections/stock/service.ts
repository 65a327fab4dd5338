import { BLANK_FACTS, type NewFacts, type PieceFacts } from '@vitrine/domain/collections/item_facts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { requireOwnCollection } from '../access.ts';
import { insertItems } from '../importing/repository.ts';

type Purchase = PieceFacts & Pick<NewFacts, 'photoIds' | 'quantity' | 'private'>;

/** Resolves to the new items' ids, in the same order. */
export async function addPurchases(
  ctx: Context,
  ownerId: string,
  collectionId: string,
  purchases: Purchase[],
): Promise<string[]> {
  await requireOwnCollection(ctx, ownerId, collectionId);
  const items = purchases.map((purchase) => ({ ...BLANK_FACTS, ...purchase, id: newId(), collectionId }));
  await insertItems(ctx.db, ownerId, items, ctx.clock.now());
  return items.map((item) => item.id);
}
