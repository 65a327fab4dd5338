import type { BulkResult } from '@vitrine/domain/collections/bulk';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { invalidField } from '#platform/http/errors.ts';
import { requireOwnCollection } from '../access.ts';
import { updateCollection } from '../repository.ts';
import { findRejoins } from '../twins/joining.ts';
import { record } from '../undo/journal.ts';
import { carryFollows } from './repository.ts';
import { rewriteItems } from '../bulk/rewriting.ts';
import { allItemsIn, lockCollections, lockItems, waitForTurn } from '../bulk/selection_repository.ts';

/** Sold and trashed items go too, so that the emptied collection can expire without taking any along. */
export function mergeCollection(
  ctx: Context,
  ownerId: string,
  sourceId: string,
  targetId: string,
): Promise<BulkResult> {
  if (sourceId === targetId) throw invalidField('intoId', 'Choose another collection to merge into.');
  return transaction(ctx, async (ctx) => {
    await waitForTurn(ctx.db, ownerId);
    await lockItems(ctx.db, allItemsIn(ctx.db, ownerId, sourceId));
    await lockCollections(ctx.db, ownerId, [sourceId, targetId]);
    const source = await requireOwnCollection(ctx, ownerId, sourceId);
    const target = await requireOwnCollection(ctx, ownerId, targetId);
    // Again, for any that arrived before the collection was locked.
    const { ids } = await lockItems(ctx.db, allItemsIn(ctx.db, ownerId, sourceId));
    const changes = await rewriteItems(ctx, ids, {
      reads: ['collectionId'],
      next: () => ({ collectionId: targetId }),
      doing: 'merge into a Display Only collection',
      destinations: [target],
    });
    // A follow of a hidden collection would have to come with its key, which the owner has not given out.
    const followerIds = target.visibility === 'community' ? await carryFollows(ctx.db, source, targetId) : [];
    await updateCollection(ctx.db, sourceId, { trashedAt: ctx.clock.now(), merged: true });
    return record(ctx, ownerId, {
      description: `Merged ${source.name} into ${target.name}`,
      changes,
      joins: await findRejoins(ctx, ownerId, changes),
      sources: [source],
      merge: { sourceId, targetId, followerIds },
    });
  });
}
