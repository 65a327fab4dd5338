import { sql, type RawBuilder } from 'kysely';
import { collectionVisible, itemInStock } from '#features/collections/public.ts';
import { personVisible } from '#features/people/public.ts';

/** Whether a row of `items` is on the pickups card that a row of `posts` is. */
export const isPickup = sql<boolean>`(items.collection_id = posts.pickups_collection_id and ${itemInStock}
  and items.arrived_at >= posts.created_at and items.arrived_at < posts.pickups_until)`;

export const newestPickups = sql`from items where ${isPickup} order by items.arrived_at desc, items.id desc`;

/** Who may see a row of `posts`. A pickups card needs a Public collection that announces, and a piece to show. */
export function postVisible(viewerId: string | null): RawBuilder<boolean> {
  return sql`(${personVisible(viewerId, 'posts.authorId')} and (posts.pickups_collection_id is null or (
    select collections.pickups and ${collectionVisible({ viewerId: null, listed: true })}
      and (select true ${newestPickups} limit 1)
    from collections where collections.id = posts.pickups_collection_id
  )))`;
}
