import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { StoredCollection } from '../repository.ts';
import type { MergeRecord } from '../undo/tables.ts';

/** Those who follow the source, and can still open it, follow the target too. Resolves to the new followers. */
export async function carryFollows(db: Db, source: StoredCollection, targetId: string): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    insert into collection_follows (user_id, collection_id, visited_at, created_at)
    select user_id, ${targetId}, visited_at, created_at from collection_follows
    where collection_id = ${source.id} and (${source.visibility === 'community'} or link_key = ${source.linkKey})
    on conflict do nothing returning user_id`.execute(db);
  return rows.map((row) => row.userId);
}

export async function dropCarriedFollows(db: Db, { targetId, followerIds }: MergeRecord): Promise<void> {
  await db
    .deleteFrom('collectionFollows')
    .where('collectionId', '=', targetId)
    .where(sql<boolean>`user_id = any(${followerIds}::uuid[])`)
    .execute();
}
