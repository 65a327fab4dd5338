import type { SubjectKind } from '@vitrine/domain/core/notification_kinds';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { collectionVisible, itemInStock, itemVisible } from '#features/collections/public.ts';
import { newestPickups, postVisible } from '#features/posts/public.ts';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';

/** What people comment on and react to. */
export interface SubjectRow {
  ownerId: string;
  /** It fits after "commented on". */
  title: string;
  photo: MediaLink | null;
  collectionId: string | null;
  /** Set when it is link-only. */
  linkKey: string | null;
}

interface Reader {
  viewerId: string | null;
  key?: Expression<string> | string;
}

const keyIfNeeded = sql`case when collections.visibility = 'link' then collections.link_key end`;

const SUBJECTS: Record<SubjectKind, (reader: Reader, id: unknown) => RawBuilder<unknown>> = {
  item: (reader, id) => sql`
    select items.owner_id, items.title, items.photo_ids[1], collections.id, ${keyIfNeeded}
    from items join collections on collections.id = items.collection_id where items.id = ${id} and ${itemVisible(reader)}`,
  collection: (reader, id) => sql`
    select owner_id, name, coalesce(shown_cover(collections), (
      select photo_ids[1] from items where collection_id = collections.id and photo_ids <> '{}' and ${itemInStock} order by id limit 1
    )), id, ${keyIfNeeded}
    from collections where collections.id = ${id} and ${collectionVisible(reader)}`,
  post: ({ viewerId }, id) => sql`
    select author_id,
      case when author_id = ${viewerId} then 'your' else (select handle || '’s' from users where id = author_id) end
        || coalesce((select ' pickups in ' || name from collections where id = pickups_collection_id), ' post'),
      coalesce((select id from media where id = media_ids[1] and placeholder <> ''), (select photo_ids[1] ${newestPickups} limit 1)),
      pickups_collection_id, null::text
    from posts where posts.id = ${id} and ${postVisible(viewerId)}`,
};

/** Null for one that is gone, or that the reader may not see. */
export function visibleSubject(
  reader: Reader,
  kind: SubjectKind,
  id: Expression<unknown> | string,
): RawBuilder<SubjectRow | null> {
  return sql`(
    select json_build_object('ownerId', owner_id, 'title', title, 'photo', ${mediaLink('shown.photoId')},
      'collectionId', collection_id, 'linkKey', shown.link_key)
    from (${SUBJECTS[kind](reader, id)}) shown (owner_id, title, photo_id, collection_id, link_key)
  )`;
}
