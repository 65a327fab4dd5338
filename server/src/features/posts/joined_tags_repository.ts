import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

/** A post that tags an item also tags the twin that it went into. The old tag drops out by itself. */
export async function tagTwins(db: Db, authorId: string, joinIds: string[]): Promise<void> {
  await sql`
    with going as (
      select distinct on (posts.id, joined.item_id) joined.id, joined.item_id, posts.id as post_id
      from posts, unnest(tagged_item_ids) as tagged join item_joins joined on joined.id = tagged
      where author_id = ${authorId} and joined.id = any(${joinIds}::uuid[]) and joined.item_id <> all(tagged_item_ids)
    ), noted as (
      insert into item_join_rows (join_id, source, row_key) select id, 'posts', post_id from going
    )
    update posts set tagged_item_ids = tagged_item_ids || array(select item_id from going where post_id = posts.id)
    where id in (select post_id from going)`.execute(db);
}

export async function untagTwins(db: Db, joinIds: string[]): Promise<void> {
  await sql`
    update posts set tagged_item_ids = array(select id from unnest(tagged_item_ids) id where id <> all(twins))
    from (
      select row_key::uuid as post_id, array_agg(item_id) as twins from item_join_rows join item_joins on id = join_id
      where join_id = any(${joinIds}::uuid[]) and source = 'posts' group by row_key
    ) carried where posts.id = carried.post_id`.execute(db);
}
