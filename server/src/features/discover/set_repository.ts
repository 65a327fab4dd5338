import type { Details } from '@vitrine/domain/collections/item_fields';
import { sql } from 'kysely';
import { checklistsFor } from '#features/checklists/public.ts';
import { itemInStock } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { isDiscoverable } from './discoverable_sql.ts';

const SETS_ASKED = 20;
const COLLECTIONS_PER_SET = 12;

/** A Public collection that shows a piece of one of the viewer's sets. */
export interface SetMatch {
  collectionId: string;
  ownerId: string;
  /** Of a tracked checklist. An untracked set is named by `details`, those of a piece of the viewer's own. */
  name: string | null;
  details: Details | null;
}

/** Tracked sets first, then the newest collections. What the viewer already follows is left out. */
export async function listSetMatches(db: Db, viewerId: string): Promise<SetMatch[]> {
  const stamped = sql`set_stamps stamped join collections on collections.id = stamped.collection_id`;
  // A stamp outlasts the pieces that made it.
  const aPiece = sql`(
    select details from items
    where items.piece_set = stamped.piece_set and items.piece_set <> '' and items.owner_id = collections.owner_id
      and items.collection_id = collections.id and ${itemInStock} limit 1)`;
  const { rows } = await sql<SetMatch>`
    with mine as materialized (
      (select set_keys, name, null::jsonb as details from ${checklistsFor(viewerId)} where tracked order by id desc limit ${SETS_ASKED})
      union all
      (select array[piece_set], null, ${aPiece} from ${stamped}
        where owner_id = ${viewerId} and trashed_at is null order by collection_id desc, piece_set limit ${SETS_ASKED})
    )
    select shown.*, mine.name, mine.details from mine, unnest(set_keys) as wanted (set_key), lateral (
      select collection_id, owner_id from ${stamped}
      where stamped.piece_set = wanted.set_key and owner_id <> ${viewerId} and ${isDiscoverable(viewerId)}
        and not exists (select from follows where follower_id = ${viewerId} and followee_id = owner_id)
        and not exists (select from collection_follows where user_id = ${viewerId} and collection_id = collections.id)
        and ${aPiece} is not null
      order by collection_id desc limit ${COLLECTIONS_PER_SET}
    ) shown
    where mine.name is not null or (mine.details is not null
      and not exists (select from mine tracked where tracked.name is not null and tracked.set_keys @> mine.set_keys))
    order by mine.name is null, collection_id desc, wanted.set_key`.execute(db);
  return rows;
}
