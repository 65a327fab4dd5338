import type { Context } from '#platform/context.ts';
import { conflict } from '#platform/http/errors.ts';
import { randomToken } from '#platform/ids.ts';
import { isUniqueViolation } from '#platform/database/connection.ts';
import { refuseIfHeld } from '../holds.ts';
import { insertCollection, type StoredCollection } from '../repository.ts';
import { trashCollection } from '../service.ts';
import * as items from './repository.ts';

export type CollectionSeed = Pick<
  StoredCollection,
  'id' | 'name' | 'description' | 'chosenCategory' | 'coverId'
> &
  Partial<Pick<StoredCollection, 'view' | 'sort' | 'sortOrder' | 'pocketsPerPage'>>;

export async function createPrivateCollection(
  ctx: Context,
  ownerId: string,
  seed: CollectionSeed,
): Promise<void> {
  await insertCollection(ctx.db, {
    ...seed,
    ownerId,
    mode: 'display_only',
    visibility: 'private',
    linkKey: randomToken(16),
    createdAt: ctx.clock.now(),
  }).catch((error: unknown) => {
    if (!isUniqueViolation(error, 'collections_name_key')) throw error;
    throw conflict('name_taken', `You have just made a collection called “${seed.name}”. Try again.`);
  });
}

/** A collection among `createdIds` that holds nothing else goes to the trash whole, so that it comes back whole. */
export async function trashImported(
  ctx: Context,
  ownerId: string,
  itemIds: string[],
  createdIds: string[],
): Promise<void> {
  const live = await items.lockLiveItems(ctx.db, ownerId, itemIds);
  await refuseIfHeld(ctx.db, live, 'undo this import');
  const byCollection = Map.groupBy(live, ({ collectionId }) => collectionId);
  for (const { id } of await items.listOwnCollections(ctx.db, ownerId)) {
    const imported = byCollection.get(id) ?? [];
    if (createdIds.includes(id) && imported.length === (await items.countLiveItems(ctx.db, id)))
      await trashCollection(ctx, ownerId, id);
    else if (imported.length > 0)
      await items.markTrashed(
        ctx.db,
        imported.map((item) => item.id),
        ctx.clock.now(),
      );
  }
}
