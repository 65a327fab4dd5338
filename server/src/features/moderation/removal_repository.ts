import type { Db } from '#platform/database/connection.ts';

export type ItemsOf = { id: string } | { collectionId: string };

/** Trashed ones too. Nothing can list them until the caller's transaction ends. */
export function lockDoomedItems(
  db: Db,
  which: ItemsOf,
): Promise<{ id: string; ownerId: string; photoIds: string[] }[]> {
  return db
    .selectFrom('items')
    .select(['id', 'ownerId', 'photoIds'])
    .where((eb) => eb.and(which))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export function lockDoomedCollection(db: Db, id: string): Promise<{ coverId: string | null } | undefined> {
  return db.selectFrom('collections').select('coverId').where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function deleteCollection(db: Db, id: string): Promise<void> {
  await db.deleteFrom('collections').where('id', '=', id).execute();
}
