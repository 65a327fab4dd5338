import { POST_LIMITS, type Pickups } from '@vitrine/domain/social/posts';
import { sql, type RawBuilder } from 'kysely';
import { visibleItems, wantedBy, type ItemRow } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import { isPickup, newestPickups } from './visibility_sql.ts';

export interface PickupsRow extends Omit<Pickups, 'items'> {
  items: (Omit<Pickups['items'][number], 'photoUrls' | 'placeholders'> & {
    photos: MediaLink[];
    setKey: string;
  })[];
}

/** How many of a card's newest pieces are checked against the viewer's wants. */
const CHECKED_FOR_WANTS = 60;

/** What the card that a row of `posts` is shows now, or null for a written post. */
export function pickupsOfPost(viewerId: string): RawBuilder<PickupsRow | null> {
  const shown = sql`
    select * from (
      select id, title, category, details, photo_ids, piece_set, arrived_at, ${wantedBy(viewerId)} as wanted
      ${newestPickups} limit ${sql.lit(CHECKED_FOR_WANTS)}
    ) newest order by wanted desc, arrived_at desc, id desc limit ${sql.lit(POST_LIMITS.shownPickups)}`;
  return sql`(
    select json_build_object('collectionId', collections.id, 'name', collections.name, 'mode', collections.mode,
      'count', (select count(*) from items where ${isPickup}),
      'items', array(
        select json_build_object('id', id, 'title', title, 'category', category, 'details', details, 'setKey', piece_set,
          'wanted', shown.wanted, 'photos', ${mediaLinks(sql`photo_ids[1:1]`)})
        from (${shown}) shown
      ))
    from collections where collections.id = posts.pickups_collection_id
  )`;
}

export type ArrivalKey = [arrivedAt: string, id: string];

/** For a card that has passed an access check. */
export function listPickups(
  db: Db,
  viewerId: string,
  postId: string,
  { after, take }: Slice<ArrivalKey>,
): Promise<(ItemRow & { arrivedAt: Date })[]> {
  const past = after ? sql`(arrived_at, id) < (${sql.join(after)})` : sql`true`;
  return visibleItems(db, { viewerId })
    .select('items.arrivedAt')
    .where(
      sql<boolean>`items.id = any((
        select array(select id from (select id, arrived_at ${newestPickups}) card where ${past} limit ${take})
        from posts where posts.id = ${postId})::uuid[])`,
    )
    .orderBy('items.arrivedAt', 'desc')
    .orderBy('items.id', 'desc')
    .execute();
}
