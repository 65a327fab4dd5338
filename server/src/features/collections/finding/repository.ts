import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/paging.ts';
import { visibleItems, type ItemRow } from '../items/repository.ts';
import type { Scope } from '../scope.ts';
import { itemInStock } from '../visibility_sql.ts';

export function listItems(
  db: Db,
  scope: Scope,
  collectionId: string,
  { after, take }: Slice<string>,
): Promise<ItemRow[]> {
  const newestFirst = visibleItems(db, scope)
    .where('items.collectionId', '=', collectionId)
    .where(itemInStock)
    .orderBy('items.id', 'desc')
    .limit(take);
  return (after ? newestFirst.where('items.id', '<', after) : newestFirst).execute();
}
