import { isDeepStrictEqual } from 'node:util';
import { FROZEN_FACTS } from '@vitrine/domain/collections/item_facts';
import type { Item, ItemChanges, NewItemInPocket } from '@vitrine/domain/collections/items';
import { fieldOrderIn } from '@vitrine/domain/collections/own_fields';
import { claimMedia } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { owned, requireOwnCollection } from '../access.ts';
import { lockCollections } from '../bulk/selection_repository.ts';
import { refuseIfHeld, requireHeldToStay } from '../holds.ts';
import type { Scope } from '../scope.ts';
import { mergeFacts, mergePrivate } from '@vitrine/domain/collections/fact_merging';
import { findVisibleOwner } from '../repository.ts';
import { noteRecounts } from '../values/recounting.ts';
import { insertItem } from './insert_repository.ts';
import { findItem, updateItem, type ItemRow } from './repository.ts';
import { itemView } from './views.ts';

export async function getItem(ctx: Context, scope: Scope, id: string): Promise<Item> {
  return itemView(ctx, scope.viewerId, found(await findItem(ctx.db, scope, id), 'item'));
}

export async function lockOwnItem(ctx: Context, ownerId: string, id: string): Promise<ItemRow> {
  return owned(await findItem(ctx.db, { viewerId: ownerId }, id, true), ownerId, 'item');
}

/** Each step is batched, so that a rush of new items takes the round trips of one. */
export async function createItem(
  ctx: Context,
  ownerId: string,
  { photoUrls, ...input }: NewItemInPocket,
): Promise<Item> {
  const collection = await findVisibleOwner(ctx.db, { viewerId: ownerId, collectionId: input.collectionId });
  const { mode } = owned(collection, ownerId, 'collection');
  const photos = await claimMedia(ctx, ownerId, photoUrls);
  const item = {
    ...input,
    id: newId(),
    ownerId,
    photoIds: photos.map((photo) => photo.id),
    fieldOrder: fieldOrderIn(input),
    details: mergeFacts({}, input.details),
    private: mergePrivate({}, input.private, ctx.config.CURRENCY),
    createdAt: ctx.clock.now(),
  };
  const stored = await insertItem(ctx.db, item);
  return itemView(ctx, ownerId, { ...stored, mode, photos, listing: null });
}

export function editItem(
  ctx: Context,
  ownerId: string,
  id: string,
  { photoUrls, ...input }: ItemChanges,
): Promise<Item> {
  return transaction(ctx, async (ctx) => {
    const current = await lockOwnItem(ctx, ownerId, id);
    if (input.collectionId && input.collectionId !== current.collectionId) {
      // Or the target could be hidden, deleted or taken off sale between this check and the move.
      await lockCollections(ctx.db, ownerId, [current.collectionId, input.collectionId]);
      const target = await requireOwnCollection(ctx, ownerId, input.collectionId);
      if (target.mode !== 'for_sale') await refuseIfHeld(ctx.db, [current], 'move it out of For Sale');
      // The caller was shown no price, and must not publish one unawares.
      else if (current.mode !== 'for_sale') input.askingPriceCents ??= null;
    }
    const photos =
      photoUrls && (await claimMedia(ctx, ownerId, photoUrls, { alreadyHeld: current.photoIds }));
    const changes = {
      ...input,
      photoIds: photos?.map((photo) => photo.id),
      fieldOrder: fieldOrderIn(input),
      details: mergeFacts(current.details, input.details),
      private: mergePrivate(current.private, input.private, ctx.config.CURRENCY),
    };
    if (
      FROZEN_FACTS.some(
        (fact) => changes[fact] !== undefined && !isDeepStrictEqual(changes[fact], current[fact]),
      )
    ) {
      await refuseIfHeld(ctx.db, [current], 'change what buyers see');
    }
    const { quantity = current.quantity } = input;
    await requireHeldToStay(ctx.db, current, quantity);
    await updateItem(ctx.db, id, { ...changes, updatedAt: ctx.clock.now() });
    await noteRecounts(ctx, [{ id, from: current.quantity, to: quantity }]);
    return getItem(ctx, { viewerId: ownerId }, id);
  });
}

export function trashItem(ctx: Context, ownerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await refuseIfHeld(ctx.db, [await lockOwnItem(ctx, ownerId, id)], 'delete it');
    await updateItem(ctx.db, id, { trashedAt: ctx.clock.now() });
  });
}
