import type { BulkResult } from '@vitrine/domain/collections/bulk';
import type { Item } from '@vitrine/domain/collections/items';
import { firstPocketOf } from '@vitrine/domain/collections/pocket_rules';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { lockOwnCollection, requireVisibleCollection } from '../access.ts';
import { viewItems } from '../items/page_views.ts';
import type { StoredCollection } from '../repository.ts';
import type { Scope } from '../scope.ts';
import { record } from '../undo/journal.ts';
import { replacePlacements } from './placing.ts';
import type { PocketPlan } from './plans.ts';
import { idsAround } from './repository.ts';
import type { BinderPages } from '@vitrine/domain/collections/pockets';

/** The items on `pages` pages from `page` on, in the order of their pockets. */
export async function getBinderPages(
  ctx: Context,
  scope: Scope,
  id: string,
  page: number,
  pages = 1,
): Promise<BinderPages> {
  const { ownerId, pocketsPerPage } = await requireVisibleCollection(ctx, scope, id);
  const first = firstPocketOf(page, pocketsPerPage);
  const last = first + pages * pocketsPerPage - 1;
  const rows = await viewItems(ctx, ownerId, scope.viewerId, await idsAround(ctx.db, id, first, last));
  const isBeyond = ({ pocket }: Item): boolean => Number(pocket) < first || Number(pocket) > last;
  const all = rows
    .filter((row) => row.collectionId === id && row.pocket !== null)
    .sort((one, other) => Number(one.pocket) - Number(other.pocket));
  return { items: all.filter((item) => !isBeyond(item)), neighbours: all.filter(isBeyond) };
}

/** Carries out a plan, which is made while the collection is locked, and keeps its Undo. */
export function rearrangePockets(
  ctx: Context,
  ownerId: string,
  collectionId: string,
  plan: (ctx: Context, collection: StoredCollection) => Promise<PocketPlan>,
): Promise<BulkResult> {
  return transaction(ctx, async (ctx) => {
    const { description, before, after } = await plan(
      ctx,
      await lockOwnCollection(ctx, ownerId, collectionId),
    );
    const changes = await replacePlacements(ctx, before, after);
    return record(ctx, ownerId, { description, changes: [], pockets: { collectionId, changes } });
  });
}
