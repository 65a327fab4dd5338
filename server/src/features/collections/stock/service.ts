import type { Item } from '@vitrine/domain/collections/items';
import type { PieceFacts } from '@vitrine/domain/market/listings';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { requireOwnCollection } from '../access.ts';
import { insertItem } from '../items/repository.ts';
import { getItem } from '../items/service.ts';

interface Purchase {
  facts: PieceFacts;
  photoIds: string[];
  pricePaidCents: number;
  currency: string;
  paidAt: Date;
}

export async function addPurchase(
  ctx: Context,
  ownerId: string,
  collectionId: string,
  { facts, photoIds, pricePaidCents, currency, paidAt }: Purchase,
): Promise<Item> {
  await requireOwnCollection(ctx, ownerId, collectionId);
  const now = ctx.clock.now();
  const { id } = await insertItem(ctx.db, {
    ...facts,
    id: newId(),
    ownerId,
    collectionId,
    photoIds,
    private: { pricePaidCents, currency, acquiredOn: paidAt.toISOString().slice(0, 10) },
    createdAt: now,
    updatedAt: now,
  });
  return getItem(ctx, { viewerId: ownerId }, id);
}
