import { sql } from 'kysely';
import { itemInStock, visibleCollections, type CollectionRow } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

type Follow = Tables['collectionFollows'];

export async function saveFollow(db: Db, follow: Follow): Promise<void> {
  await db
    .insertInto('collectionFollows')
    .values(follow)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'collectionId']).doUpdateSet({ linkKey: follow.linkKey }),
    )
    .execute();
}

export async function saveVisit(
  db: Db,
  { userId, collectionId, ...visit }: Omit<Follow, 'createdAt'>,
): Promise<void> {
  await db
    .updateTable('collectionFollows')
    .set(visit)
    .where((eb) => eb.and({ userId, collectionId }))
    .execute();
}

export async function deleteFollow(db: Db, userId: string, collectionId: string): Promise<void> {
  await db
    .deleteFrom('collectionFollows')
    .where((eb) => eb.and({ userId, collectionId }))
    .execute();
}

export async function deleteFollowsOfOwner(db: Db, userId: string, ownerId: string): Promise<void> {
  await db
    .deleteFrom('collectionFollows')
    .where('userId', '=', userId)
    .where('collectionId', 'in', db.selectFrom('collections').select('id').where('ownerId', '=', ownerId))
    .execute();
}

const newItemCount = sql<number>`(
  select count(*) from items where collection_id = collections.id and ${itemInStock} and arrived_at > follow.visited_at
)`;

export function listFollowed(
  db: Db,
  viewerId: string,
  { after, take }: Slice<string>,
): Promise<(CollectionRow & { newItemCount: number })[]> {
  return visibleCollections(db, { viewerId })
    .innerJoin('collectionFollows as follow', 'follow.collectionId', 'collections.id')
    .select(newItemCount.as('newItemCount'))
    .where('follow.userId', '=', viewerId)
    .$if(after !== undefined, (query) => query.where('follow.collectionId', '<', after ?? ''))
    .orderBy('follow.collectionId', 'desc')
    .limit(take)
    .execute();
}
