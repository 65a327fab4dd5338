import type { TrashEntry } from '@vitrine/domain/trash';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/paging.ts';

export type TrashRow = Omit<TrashEntry, 'goneAt'> & { trashedAt: Date };

/** Items of a trashed collection are left out until it is back. */
export async function listTrash(
  db: Db,
  ownerId: string,
  { after, take }: Slice<string>,
): Promise<TrashRow[]> {
  const { rows } = await sql<TrashRow>`
    select * from (
      select id, 'collection' as kind, name, trashed_at from collections where owner_id = ${ownerId} and trashed_at is not null
      union all
      select items.id, 'item', title, items.trashed_at from items join collections on collections.id = collection_id
      where items.owner_id = ${ownerId} and items.trashed_at is not null and collections.trashed_at is null
    ) trash ${after ? sql`where id < ${after}` : sql``} order by id desc limit ${take}`.execute(db);
  return rows;
}

export function untrashCollection(db: Db, ownerId: string, id: string): Promise<{ id: string } | undefined> {
  return db
    .updateTable('collections')
    .set({ trashedAt: null })
    .where((eb) => eb.and({ id, ownerId }))
    .returning('id')
    .executeTakeFirst();
}
