import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { wentIntoTwin } from '../twins/repository.ts';

type Doomed = { id: string; ownerId: string }[];

const BATCH_SIZE = 1000;

export function lockExpiredItems(db: Db, oldest: Date): Promise<Doomed> {
  return db
    .selectFrom('items')
    .select(['id', 'ownerId'])
    .where('trashedAt', '<=', oldest)
    .where(sql<boolean>`not ${wentIntoTwin}`)
    .orderBy('trashedAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
}

export function lockExpiredCollection(db: Db, oldest: Date): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('collections')
    .select('id')
    .where('trashedAt', '<=', oldest)
    .orderBy('trashedAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export function listSomeItemsIn(db: Db, collectionId: string): Promise<Doomed> {
  return db
    .selectFrom('items')
    .select(['id', 'ownerId'])
    .where('collectionId', '=', collectionId)
    .limit(BATCH_SIZE)
    .execute();
}

export async function deleteCollectionIfEmpty(db: Db, id: string): Promise<void> {
  await db
    .deleteFrom('collections')
    .where('id', '=', id)
    .where(sql<boolean>`not exists (select from items where collection_id = ${id})`)
    .execute();
}
