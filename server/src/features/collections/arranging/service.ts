import type { BulkAction } from '@vitrine/domain/bulk';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, notFound } from '#platform/errors.ts';
import { lockOwnCollection, owned } from '../access.ts';
import { refuseIfHeld } from '../holds.ts';
import { TRASH_MS } from '../trash/service.ts';
import { lockItems, updateItems, type SelectedItem } from './repository.ts';

async function lockOwnItems(ctx: Context, ownerId: string, ids: readonly string[]): Promise<SelectedItem[]> {
  const items = await lockItems(ctx.db, ownerId, ids);
  if (items.length !== new Set(ids.map((id) => id.toLowerCase())).size) throw notFound('item');
  return items.map((item) => owned(item, ownerId, 'item'));
}

async function lockLiveItems(ctx: Context, ownerId: string, ids: readonly string[]): Promise<SelectedItem[]> {
  const items = await lockOwnItems(ctx, ownerId, ids);
  if (items.some((item) => item.trashedAt ?? item.collectionTrashedAt)) throw notFound('item');
  return items;
}

export function trashItems(ctx: Context, ownerId: string, ids: readonly string[]): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const items = await lockLiveItems(ctx, ownerId, ids);
    refuseIfHeld(items, 'delete these items');
    await updateItems(ctx.db, ids, { trashedAt: ctx.clock.now() });
    return items.length;
  });
}

export function restoreItems(ctx: Context, ownerId: string, ids: readonly string[]): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const items = await lockOwnItems(ctx, ownerId, ids);
    const expired = ctx.clock.now().getTime() - TRASH_MS;
    if (items.some(({ trashedAt }) => trashedAt && trashedAt.getTime() <= expired)) throw notFound('item');
    if (items.some((item) => item.collectionTrashedAt))
      throw conflict('collection_trashed', 'The collection that held these items is in the trash.');
    await updateItems(ctx.db, ids, { trashedAt: null });
    return items.length;
  });
}

function moveItems(
  ctx: Context,
  ownerId: string,
  ids: readonly string[],
  collectionId: string,
): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const items = await lockLiveItems(ctx, ownerId, ids);
    const target = await lockOwnCollection(ctx, ownerId, collectionId);
    if (target.mode !== 'for_sale') refuseIfHeld(items, 'move these items out of For Sale');
    await updateItems(ctx.db, ids, { collectionId, updatedAt: ctx.clock.now() });
    return items.length;
  });
}

export function applyBulk(ctx: Context, ownerId: string, bulk: BulkAction): Promise<number> {
  if (bulk.action === 'move') return moveItems(ctx, ownerId, bulk.ids, bulk.collectionId);
  return (bulk.action === 'trash' ? trashItems : restoreItems)(ctx, ownerId, bulk.ids);
}
