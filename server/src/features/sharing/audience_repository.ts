import { sql, type RawBuilder } from 'kysely';
import { followAdmits } from '#features/collections/public.ts';
import { personVisible, visiblePeople, type PersonRow } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';

/** `rows` is a `from … where …` that has a `user_id`. */
function listPeople(
  db: Db,
  viewerId: string,
  rows: RawBuilder<unknown>,
  { after, take }: Slice<string>,
): Promise<PersonRow[]> {
  const page = sql`array(
    select user_id ${rows} and ${personVisible(viewerId, 'userId')} and ${after ? sql`user_id < ${after}` : sql`true`}
    order by user_id desc limit ${take})`;
  return visiblePeople(db, viewerId)
    .where(sql<boolean>`users.id = any(${page})`)
    .orderBy('users.id', 'desc')
    .execute();
}

export function listLikers(
  db: Db,
  viewerId: string,
  itemId: string,
  slice: Slice<string>,
): Promise<PersonRow[]> {
  return listPeople(db, viewerId, sql`from item_likes where item_id = ${itemId}`, slice);
}

export function listFollowers(
  db: Db,
  viewerId: string,
  id: string,
  slice: Slice<string>,
): Promise<PersonRow[]> {
  const follows = sql`from collection_follows join collections on collections.id = collection_id`;
  return listPeople(db, viewerId, sql`${follows} where collection_id = ${id} and ${followAdmits}`, slice);
}

export function listLinksFollowed(
  db: Db,
  ownerId: string,
  userId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('collectionFollows')
    .innerJoin('collections', 'collections.id', 'collectionId')
    .select(['id', 'name'])
    .where((eb) => eb.and({ userId, ownerId, visibility: 'link', trashedAt: null }))
    .where(followAdmits)
    .orderBy('id')
    .execute();
}

export async function findUserOfSession(db: Db, sessionId: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.authId', 'sessions.authId')
    .select('users.id')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return user?.id;
}
