import { sql, type RawBuilder } from 'kysely';
import { visibleCollections, type CollectionRow } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { inOrder, isDiscoverable } from './discoverable_sql.ts';

const SHELF_SIZE = 12;
/** Popularity goes by the latest follows, so that it fades, and costs the same however many there are. */
const LATEST_FOLLOWS = 5000;

const interestsOf = (viewerId: string): RawBuilder<unknown> =>
  sql`select unnest(interests) as kind from users where id = ${viewerId}`;

const worthShowing = (viewerId: string): RawBuilder<boolean> =>
  sql`owner_id <> ${viewerId} and item_count > 0 and ${isDiscoverable(viewerId)}`;

async function shelfOf(db: Db, viewerId: string, ranking: RawBuilder<unknown>): Promise<CollectionRow[]> {
  const { rows } = await sql<{ id: string }>`${ranking} limit ${SHELF_SIZE}`.execute(db);
  return inOrder(
    visibleCollections(db, { viewerId, listed: true }),
    'collections.id',
    rows.map(({ id }) => id),
  );
}

export function listFresh(db: Db, viewerId: string): Promise<CollectionRow[]> {
  return shelfOf(
    db,
    viewerId,
    sql`
    select newest.id from (${interestsOf(viewerId)}) interest, lateral (
      select id from collections where category = interest.kind and ${worthShowing(viewerId)} order by id desc limit ${SHELF_SIZE}
    ) newest order by newest.id desc`,
  );
}

export function listPopular(db: Db, viewerId: string): Promise<CollectionRow[]> {
  return shelfOf(
    db,
    viewerId,
    sql`
    select id from collections join (
      select collection_id, count(*) as follows
      from (select collection_id from collection_follows order by created_at desc limit ${LATEST_FOLLOWS}) latest group by 1
    ) followed on collection_id = id
    where category in (${interestsOf(viewerId)}) and ${worthShowing(viewerId)} order by followed.follows desc, id desc`,
  );
}
