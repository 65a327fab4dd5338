import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { postVisible } from './visibility_sql.ts';

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const MAX_CANDIDATES = 400;

/**
 * The newest posts of many authors or collections. Each costs one look into an index, for its newest. Only the few
 * with the newest of those can have anything on the page, so only they are read further.
 */
function newestOf(
  sources: RawBuilder<unknown>,
  column: string,
  before: string,
  count: number,
): RawBuilder<unknown> {
  // As a range of pairs, which only the index of both columns can answer. By id alone, a quiet source is a long walk.
  const source = sql.ref(column);
  const newest = sql`select id from posts where ${source} >= source_id and (${source}, id) < (source_id, ${before})
    order by ${source} desc, id desc`;
  return sql`
    select post.id from (
      select source_id from (${sources}) sources (source_id) order by (${newest} limit 1) desc nulls last limit ${count}
    ) lively, lateral (${newest} limit ${count}) post`;
}

async function listCandidates(
  db: Db,
  viewerId: string,
  before: string,
  count: number,
): Promise<{ id: string; visible: boolean | null }[]> {
  const people = sql`select followee_id from follows where follower_id = ${viewerId}`;
  const collections = sql`select collection_id from collection_follows where user_id = ${viewerId}`;
  const { rows } = await sql<{ id: string; visible: boolean | null }>`
    select id, (select ${postVisible(viewerId)} from posts where posts.id = candidate.id) as visible from (
      ${newestOf(people, 'authorId', before, count)}
      union ${newestOf(collections, 'pickupsCollectionId', before, count)}
      union (select id from posts where author_id = ${viewerId} and pickups_collection_id is null and id < ${before}
        order by id desc limit ${count})
      order by id desc limit ${count}
    ) candidate order by id desc`.execute(db);
  return rows;
}

/** One's own posts, with the posts and pickups of what one follows. Nothing is written per follower. */
export async function listFeedIds(
  db: Db,
  viewerId: string,
  { after, take }: Slice<string>,
): Promise<string[]> {
  const ids: string[] = [];
  let before: string | undefined = after ?? LAST_ID;
  // A few to spare, since some will be hidden.
  for (let count = take + 5; before && ids.length < take; count = Math.min(count * 4, MAX_CANDIDATES)) {
    const candidates = await listCandidates(db, viewerId, before, count);
    ids.push(...candidates.flatMap(({ id, visible }) => (visible ? id : [])));
    before = candidates[count - 1]?.id;
  }
  return ids.slice(0, take);
}
