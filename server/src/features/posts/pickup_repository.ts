import type { Pickups } from '@vitrine/domain/social/posts';
import { POST_LIMITS } from '@vitrine/domain/social/posts';
import { sql } from 'kysely';
import { itemRows, type ItemRow } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import { isPickup, newestPickups } from './visibility_sql.ts';

export interface PickupsRow extends Omit<Pickups, 'items'> {
  items: (Omit<Pickups['items'][number], 'photoUrls' | 'placeholders'> & { photos: MediaLink[] })[];
}

/** What the card that a row of `posts` is shows now, or null for a written post. */
export const pickupsOfPost = sql<PickupsRow | null>`(
  select json_build_object('collectionId', collections.id, 'name', collections.name, 'mode', collections.mode,
    'count', (select count(*) from items where ${isPickup}),
    'items', array(
      select json_build_object('id', items.id, 'title', items.title, 'category', items.category, 'details', items.details,
        'photos', ${mediaLinks(sql`items.photo_ids[1:1]`)})
      ${newestPickups} limit ${sql.lit(POST_LIMITS.shownPickups)}
    ))
  from collections where collections.id = posts.pickups_collection_id
)`;

export type ArrivalKey = [arrivedAt: string, id: string];

/** For a card that has passed an access check. */
export function listPickups(
  db: Db,
  postId: string,
  { after, take }: Slice<ArrivalKey>,
): Promise<(ItemRow & { arrivedAt: Date })[]> {
  const past = after ? sql`(arrived_at, id) < (${sql.join(after)})` : sql`true`;
  return itemRows(db)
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
