import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import { batchedRead } from '#platform/database/batched_sql.ts';
import type { Db } from '#platform/database/connection.ts';
import { prepared } from '#platform/database/prepared_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLink, mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import type { DirectScope, Scope } from './scope.ts';
import { collectionVisible, followAdmits, itemInStock } from './visibility_sql.ts';
import { pocketCount } from './pockets/pockets_sql.ts';

export type StoredCollection = Selectable<Tables['collections']>;

export interface CollectionRow extends StoredCollection {
  owner: UserSummaryRow;
  cover: MediaLink | null;
  mosaic: MediaLink[];
  pocketCount: number;
  followerCount: number;
  followedByMe: boolean;
}

const firstPhotos = sql`array(
  select photo_ids[1] from items where collection_id = collections.id and photo_ids <> '{}' and ${itemInStock} order by id limit 4
)`;

const shownCover = sql<MediaLink | null>`case when collections.cover_item_id is null or shown_cover(collections) is not null
  then ${mediaLink('collections.coverId')} end`;

/** Every collection that the scope may see, with what `collectionView` needs. */
export function visibleCollections(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'collections', CollectionRow> {
  const follows = sql`from collection_follows where collection_id = collections.id and ${followAdmits}`;
  return db
    .selectFrom('collections')
    .selectAll('collections')
    .select([
      userSummary('collections.ownerId').as('owner'),
      shownCover.as('cover'),
      mediaLinks(firstPhotos).as('mosaic'),
      pocketCount.as('pocketCount'),
      sql<number>`(select count(*) ${follows} and ${personVisible(null, 'userId')})`.as('followerCount'),
      sql<boolean>`exists (select ${follows} and user_id = ${scope.viewerId})`.as('followedByMe'),
    ])
    .where(collectionVisible(scope));
}

export function findCollection(db: Db, scope: Scope, id: string): Promise<CollectionRow | undefined> {
  return visibleCollections(db, scope).where('collections.id', '=', id).executeTakeFirst();
}

/** The bare row, for an access check. `lock` holds it against other writers until the commit. */
export function findStoredCollection(
  db: Db,
  scope: Scope,
  id: string,
  lock = false,
): Promise<StoredCollection | undefined> {
  const query = db.selectFrom('collections').selectAll().where('id', '=', id).where(collectionVisible(scope));
  return (lock ? query.forUpdate() : query).modifyEnd(prepared).executeTakeFirst();
}

export type ShelfKey = [unpinned: boolean, shelf: number, position: number, id: string];

/** Shelf by shelf. A shelf's place goes by all that it holds, so that it is the same for every viewer. */
export function listCollectionsOf(
  db: Db,
  scope: Scope,
  ownerId: string,
  { after, take }: Slice<ShelfKey>,
): Promise<(CollectionRow & { shelf: number })[]> {
  const shelf = sql<number>`case when collections.pinned then 0 else ((
    select jsonb_object_agg(category, place) from (
      select category, min(position) as place from collections
      where owner_id = ${ownerId} and trashed_at is null and not pinned group by category) shelves
  ) -> collections.category)::integer end`;
  const order = sql`not collections.pinned, ${shelf}, collections.position, collections.id`;
  const query = visibleCollections(db, { ...scope, listed: true })
    .select(shelf.as('shelf'))
    .where('ownerId', '=', ownerId)
    .orderBy(order)
    .limit(take);
  return (after ? query.where(sql<boolean>`(${order}) > (${sql.join(after)})`) : query).execute();
}

export async function insertCollection(db: Db, collection: Insertable<Tables['collections']>): Promise<void> {
  const last = sql<number>`(select coalesce(max(position), 0) + 1 from collections where owner_id = ${collection.ownerId})`;
  await db
    .insertInto('collections')
    .values({ ...collection, position: last })
    .execute();
}

export async function updateCollection(
  db: Db,
  id: string,
  changes: Updateable<Tables['collections']>,
): Promise<void> {
  await db
    .updateTable('collections')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}

export function listHeldItems(
  db: Db,
  collectionId: string,
): Promise<{ id: string; title: string; heldPieces: number }[]> {
  return db
    .selectFrom('items')
    .select(['id', 'title', 'heldPieces'])
    .where('collectionId', '=', collectionId)
    .where('heldPieces', '>', 0)
    .orderBy('id')
    .execute();
}

export async function showsPhoto(db: Db, collectionId: string, photoId: string): Promise<boolean> {
  const item = await db
    .selectFrom('items')
    .select('id')
    .where('collectionId', '=', collectionId)
    .where(sql<boolean>`${photoId}::uuid = any(photo_ids)`)
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}

/** The owner and mode of a collection that the viewer may open. */
export const findVisibleOwner = batchedRead<
  DirectScope & { collectionId: string },
  Pick<StoredCollection, 'ownerId' | 'mode'>
>(
  (asked) => sql`
    select owner_id as "ownerId", mode from collections where id = ${asked('collectionId')}::uuid
    and ${collectionVisible({ viewerId: sql`${asked('viewerId')}::uuid`, key: asked('key') })}`,
);
