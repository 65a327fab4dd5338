import type { ItemFilters } from '@vitrine/domain/collections/item_search';
import type { TrashCounts, TrashEntry, TrashFilters, TrashKind } from '@vitrine/domain/collections/trash';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import { hasWords, passesFilters } from '../finding/filters_sql.ts';
import { allOf, textMatch } from '../finding/text_search_sql.ts';

export interface TrashRow extends Omit<TrashEntry, 'goneAt' | 'daysLeft' | 'photoUrl'> {
  trashedAt: Date;
  photo: MediaLink | null;
}
export type TrashKey = [trashedAtMs: number, id: string];

/** Items of a trashed collection are left out until it is back. */
export function trashedItemMatches(
  ownerId: string,
  since: Date,
  { collectionId, ...filters }: ItemFilters & TrashFilters,
): RawBuilder<boolean> {
  return allOf([
    sql`items.owner_id = ${ownerId} and items.trashed_at > ${since}`,
    sql`items.collection_id in (select id from collections where owner_id = ${ownerId} and trashed_at is null)`,
    collectionId ? sql`items.collection_id = ${collectionId}` : sql`true`,
    passesFilters(filters, filters.sold ? undefined : 'sold'),
    hasWords({ ownerId, asOwner: true }, filters.q),
  ]);
}

function trashedCollectionMatches(
  ownerId: string,
  since: Date,
  { q = '', collectionId }: TrashFilters,
): RawBuilder<boolean> {
  return sql`(owner_id = ${ownerId} and trashed_at > ${since} and ${!collectionId} and ${textMatch(sql`fold(name)`, q)})`;
}

export async function listTrash(
  db: Db,
  ownerId: string,
  since: Date,
  { kind, ...filters }: TrashFilters & { kind?: TrashKind },
  { after, take }: Slice<TrashKey>,
): Promise<TrashRow[]> {
  const past = after ? sql`(trashed_at, id) < (${new Date(after[0])}, ${after[1]})` : sql`true`;
  const newest = sql`order by trashed_at desc, id desc limit ${take}`;
  const { rows } = await sql<TrashRow>`
    select trash.*, ${mediaLink('trash.photoId')} as photo, (select name from collections where id = home_id) as home
    from (
      (select id, 'item' as kind, title as name, category, quantity as size, trashed_at, collection_id as home_id, photo_ids[1] as photo_id
      from items where ${kind !== 'collection'} and ${trashedItemMatches(ownerId, since, filters)} and ${past} ${newest})
      union all
      (select id, 'collection', name, category, item_count, trashed_at, null, coalesce(cover_id, (
        select photo_ids[1] from items
        where collection_id = collections.id and photo_ids <> '{}' and trashed_at is null and quantity > 0 order by id limit 1))
      from collections where ${kind !== 'item'} and ${trashedCollectionMatches(ownerId, since, filters)} and ${past} ${newest})
    ) trash ${newest}`.execute(db);
  return rows;
}

export function countTrash(
  db: Db,
  ownerId: string,
  since: Date,
  filters: TrashFilters,
): Promise<TrashCounts> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from items where ${trashedItemMatches(ownerId, since, filters)})`.as(
        'item',
      ),
      sql<number>`(select count(*) from collections where ${trashedCollectionMatches(ownerId, since, filters)})`.as(
        'collection',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** One of the owner's that has not expired, whether it is in the trash or not. */
export function lockUnexpiredCollection(
  db: Db,
  ownerId: string,
  id: string,
  since: Date,
): Promise<Pick<Tables['collections'], 'name' | 'trashedAt'> | undefined> {
  return db
    .selectFrom('collections')
    .select(['name', 'trashedAt'])
    .where((eb) => eb.and({ id, ownerId }))
    .where(sql<boolean>`(trashed_at <= ${since}) is not true`)
    .forUpdate()
    .executeTakeFirst();
}
