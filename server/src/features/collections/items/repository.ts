import type { Mode } from '@vitrine/domain/collections/collections';
import { ITEM_FACTS } from '@vitrine/domain/collections/item_facts';
import type { Item, Mark } from '@vitrine/domain/collections/items';
import { sql, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { prepared } from '#platform/database/prepared_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import { markFor } from '../identity/marks_sql.ts';
import type { Scope } from '../scope.ts';
import { itemVisible } from '../visibility_sql.ts';
import { arrivalIn } from './arrival_sql.ts';
import { itemPocket } from '../pockets/pockets_sql.ts';

/** Leaves out the columns that exist only to be searched or sorted. */
export const STORED_COLUMNS = [
  'id',
  'ownerId',
  'collectionId',
  ...ITEM_FACTS,
  'fieldOrder',
  'photoIds',
  'heldPieces',
  'trashedAt',
  'createdAt',
] as const;
export const storedColumns = STORED_COLUMNS.map((column) => `items.${column}` as const);

export type StoredItem = Pick<Selectable<Tables['items']>, (typeof STORED_COLUMNS)[number]>;
export type ItemRowChanges = Updateable<Tables['items']>;

export interface ItemRow extends StoredItem {
  mode: Mode;
  pocket: number | null;
  photos: MediaLink[];
  listing: Item['listing'];
  mark?: Mark | null;
}

export const holdingListing = sql<Item['listing']>`case when items.held_pieces > 0 then (
  select json_build_object('id', id, 'type', type, 'priceCents', coalesce(current_bid_cents, start_bid_cents, price_cents))
  from holds join listings on listings.id = holds.holder_id where holds.item_id = items.id and holds.holder_kind = 'listing'
) end`;

/** Items with what `itemView` needs, and no access check: add one, or use `visibleItems`. */
export function itemRows(db: Db): SelectQueryBuilder<Tables, 'items' | 'collections', ItemRow> {
  return db
    .selectFrom('items')
    .innerJoin('collections', 'collections.id', 'items.collectionId')
    .select(storedColumns)
    .select(itemPocket.as('pocket'))
    .select(['collections.mode', mediaLinks('items.photoIds').as('photos'), holdingListing.as('listing')]);
}

export function visibleItems(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'items' | 'collections', ItemRow> {
  return itemRows(db).select(markFor(scope.viewerId).as('mark')).where(itemVisible(scope));
}

export async function findItem(db: Db, scope: Scope, id: string, lock = false): Promise<ItemRow | undefined> {
  if (!lock) return visibleItems(db, scope).where('items.id', '=', id).modifyEnd(prepared).executeTakeFirst();
  const locking = itemRows(db)
    .where(itemVisible(scope))
    .where('items.id', '=', id)
    .forUpdate('items')
    .modifyEnd(prepared);
  // An item that was moved while this waited for its lock is found only by a second look.
  return (await locking.executeTakeFirst()) ?? locking.executeTakeFirst();
}

export async function updateItem(db: Db, id: string, changes: ItemRowChanges): Promise<void> {
  const { collectionId, updatedAt } = changes;
  await db
    .updateTable('items')
    .set({ ...changes, id, ...(collectionId && updatedAt && arrivalIn(collectionId, updatedAt)) })
    .where('id', '=', id)
    .execute();
}
