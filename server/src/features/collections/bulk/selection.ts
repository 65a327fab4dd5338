import type { ItemSelection, SelectionSummary } from '@vitrine/domain/collections/bulk';
import type { Context } from '#platform/context.ts';
import { conflict, forbidden, notFound } from '#platform/http/errors.ts';
import { requireOwnCollection } from '../access.ts';
import type { StoredCollection } from '../repository.ts';
import { oldestInTrash } from '../trash/service.ts';
import * as selections from './selection_repository.ts';

export interface Locked {
  ids: string[];
  /** The collections that the items are in. */
  homes: StoredCollection[];
}

async function requireAllOwn(ctx: Context, ownerId: string, asked: string[], own: string[]): Promise<void> {
  const owned = new Set(own);
  const others = [...new Set(asked)].filter((id) => !owned.has(id));
  if (others.length === 0) return;
  if ((await selections.countVisibleItems(ctx.db, ownerId, others)) < others.length) throw notFound('item');
  throw forbidden('not_owner', 'Only its owner can do that with this item.');
}

async function requireOwnPlace(ctx: Context, ownerId: string, { matching }: ItemSelection): Promise<void> {
  if (matching?.collectionId) await requireOwnCollection(ctx, ownerId, matching.collectionId);
}

async function lock(
  ctx: Context,
  ownerId: string,
  selection: ItemSelection,
  { trashedSince, targetId }: { trashedSince?: Date; targetId?: string },
): Promise<Locked & { trashed: number }> {
  await selections.waitForTurn(ctx.db, ownerId);
  await requireOwnPlace(ctx, ownerId, selection);
  const which = selections.selected(ctx.db, ownerId, selection, trashedSince);
  const { ids, collectionIds, trashed } = await selections.lockItems(ctx.db, which);
  await requireAllOwn(ctx, ownerId, selection.ids ?? [], ids);
  const involved = await selections.lockCollections(ctx.db, ownerId, collectionIds.concat(targetId ?? []));
  return { ids, trashed, homes: involved.filter(({ id }) => collectionIds.includes(id)) };
}

/** Holds the items, their collections and `targetId` until the commit. */
export async function lockLiveItems(
  ctx: Context,
  ownerId: string,
  selection: ItemSelection,
  targetId?: string,
): Promise<Locked> {
  const locked = await lock(ctx, ownerId, selection, { targetId });
  if (locked.trashed > 0 || locked.homes.some((home) => home.trashedAt)) throw notFound('item');
  return locked;
}

/** Items named by id need not be in the trash: `trashed` says how many are. */
export async function lockTrashedItems(
  ctx: Context,
  ownerId: string,
  selection: ItemSelection,
): Promise<Locked & { trashed: number }> {
  const locked = await lock(ctx, ownerId, selection, { trashedSince: oldestInTrash(ctx) });
  if (locked.homes.some((home) => home.trashedAt))
    throw conflict(
      'collection_trashed',
      'The collection that held these items is in the Trash. Restore it first.',
    );
  return locked;
}

export async function summarise(
  ctx: Context,
  ownerId: string,
  selection: ItemSelection,
): Promise<SelectionSummary> {
  await requireOwnPlace(ctx, ownerId, selection);
  return selections.summariseItems(ctx.db, selections.selected(ctx.db, ownerId, selection));
}
