import { sql, type RawBuilder } from 'kysely';
import { itemInStock, type Scope } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { checklistsFor, entriesOfItem, heldInList, shelvesOf } from './checklist_sql.ts';

/** For each set key, a value that changes whenever the pieces that the viewer may see of it do. */
export type Stamps = Record<string, number>;

export interface Owned {
  numbers: number;
  entries: number;
}

function stampsOf(scope: Scope, ownerId: string): RawBuilder<Stamps> {
  return sql`(select coalesce(json_object_agg(piece_set, stamp), '{}') from (
    select piece_set, bit_xor(stamp) as stamp from set_stamps
    where collection_id = any(${shelvesOf(scope, ownerId)}) group by piece_set) stamped)`;
}

export async function readStamps(db: Db, scope: Scope, ownerId: string): Promise<Stamps> {
  return (await db.selectNoFrom(stampsOf(scope, ownerId).as('stamps')).executeTakeFirstOrThrow()).stamps;
}

export interface Counted extends Owned {
  id: string;
  revision: number;
  digest: string;
  entryCount: number;
  setKeys: string[];
}

/** One statement, so that the counts come with exactly the stamps and revisions that they are true of. */
export function countOwned(
  db: Db,
  scope: Scope,
  ownerId: string,
  ids: readonly string[],
): Promise<{ stamps: Stamps; counts: Counted[] }> {
  const counts = sql<Counted[]>`(select coalesce(json_agg(counted), '[]') from (
    select list.id, list.revision, list.digest, list.entry_count as "entryCount", list.set_keys as "setKeys", owned.*
    from ${checklistsFor(scope.viewerId, ownerId)}, lateral (
      select count(distinct filled.slot) as numbers, count(distinct filled.id) filter (where filled.exact) as entries
      from ${heldInList(ownerId, shelvesOf(scope, ownerId))}
    ) owned where list.id = any(${ids}::uuid[])) counted)`;
  return db
    .selectNoFrom([stampsOf(scope, ownerId).as('stamps'), counts.as('counts')])
    .executeTakeFirstOrThrow();
}

/** For each item that the viewer may see, a checklist that its owner tracks, that the viewer may see, and that it is in. */
export async function findSetsOfItems(
  db: Db,
  scope: Scope,
  itemIds: readonly string[],
): Promise<{ itemId: string; ownerId: string; checklistId: string }[]> {
  const { rows } = await sql<{ itemId: string; ownerId: string; checklistId: string }>`
    select items.id as item_id, items.owner_id, home.id as checklist_id from items, lateral (
      select list.id from checklist_trackers theirs, ${checklistsFor(scope.viewerId, sql`items.owner_id`)}, ${entriesOfItem}
      where theirs.user_id = items.owner_id and list.id = theirs.checklist_id and items.piece_set = any(list.set_keys)
      order by list.id limit 1
    ) home
    where items.id = any(${itemIds}::uuid[]) and items.piece_set <> '' and ${itemInStock}
      and items.collection_id = any(${shelvesOf(scope, sql`items.owner_id`)})`.execute(db);
  return rows;
}

export async function listSetKeysIn(db: Db, collectionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('items')
    .select('pieceSet')
    .distinct()
    .where('collectionId', '=', collectionId)
    .where(itemInStock)
    .execute();
  return rows.map(({ pieceSet }) => pieceSet);
}
