import { sql } from 'kysely';
import { collectionVisible, itemVisible } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';

const ANYONE = { viewerId: null };

/** Ends the URLs of a deleted thing's files, except those that its owner still shows to everyone somewhere else. */
export async function withdrawMedia(db: Db, ownerId: string, ids: string[]): Promise<void> {
  await sql`select revoke_media(array(
    select id from media where id = any(${ids}::uuid[]) and (reference_count = 0 or not exists (
      select from users where users.id = ${ownerId} and avatar_id = media.id
      union all select from posts where author_id = ${ownerId} and media.id = any(media_ids)
      union all select from stories where author_id = ${ownerId} and media_id = media.id
      union all select from collections where owner_id = ${ownerId} and cover_id = media.id and ${collectionVisible(ANYONE)}
      union all select from items join collections on collections.id = items.collection_id
        where collections.owner_id = ${ownerId} and media.id = any(items.photo_ids) and ${itemVisible(ANYONE)}
    ))
  ))`.execute(db);
}
