import type { Arrangement } from '@vitrine/domain/collections/collections';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

export async function listOwnCollectionIds(db: Db, ownerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('collections')
    .select('id')
    .where('ownerId', '=', ownerId)
    .orderBy('position')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.id);
}

/** `order` names all of the owner's collections. */
export async function saveOrder(db: Db, order: string[], { ids, pinnedIds }: Arrangement): Promise<void> {
  const pinned = pinnedIds
    ? sql`case when collections.id = any(${ids}::uuid[]) then collections.id = any(${pinnedIds}::uuid[]) else pinned end`
    : sql`pinned`;
  await sql`update collections set position = place.position, pinned = ${pinned}
    from unnest(${order}::uuid[]) with ordinality as place (id, position)
    where collections.id = place.id`.execute(db);
}
