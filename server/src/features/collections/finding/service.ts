import type { Page, PageQuery } from '@vitrine/domain/common';
import type { Item } from '@vitrine/domain/items';
import type { Context } from '#platform/context.ts';
import { pageById } from '#platform/paging.ts';
import { requireVisibleCollection } from '../access.ts';
import { itemView } from '../items/views.ts';
import type { Scope } from '../scope.ts';
import { listItems } from './repository.ts';

export async function findInCollection(
  ctx: Context,
  scope: Scope,
  collectionId: string,
  query: PageQuery,
): Promise<Page<Item>> {
  await requireVisibleCollection(ctx, scope, collectionId);
  return pageById(
    query,
    (slice) => listItems(ctx.db, scope, collectionId, slice),
    (row) => itemView(ctx, scope.viewerId, row),
  );
}
