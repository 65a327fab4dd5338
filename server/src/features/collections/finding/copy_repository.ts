import { COPY_PART_SIZE, type CopyQuery } from '@vitrine/domain/collections/item_search';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { itemRows } from '../items/repository.ts';
import { inPlace } from './filters_sql.ts';

/** A part of wordy items ends early, so that a phone can store it as one value. */
const PART_TEXT_BYTES = 500_000;

interface PartOutline {
  ids: string[];
  version: string;
  nextCursor: string | null;
}

/** Oldest first, so that adding items changes only the last part. A row's `xmin` changes with every write to it. */
export async function outlineCopyPart(
  db: Db,
  ownerId: string,
  { cursor, until }: CopyQuery,
): Promise<PartOutline> {
  const candidates = itemRows(db)
    .select([
      sql`items.xmin::text`.as('written'),
      sql`octet_length(items.search_text) + octet_length(items.private::text)`.as('bytes'),
    ])
    .where(inPlace({ ownerId, asOwner: true }))
    .$if(cursor !== undefined, (rows) => rows.where('items.id', '>', cursor ?? ''))
    .$if(until !== undefined, (rows) => rows.where('items.id', '<=', until ?? ''))
    .orderBy('items.id')
    .limit(COPY_PART_SIZE + 1);
  const { rows } = await sql<PartOutline>`
    with part as (
      select id, concat_ws(' ', id, written, mode, pocket, listing) as state,
        row_number() over so_far <= ${COPY_PART_SIZE} and sum(bytes) over so_far - bytes < ${PART_TEXT_BYTES} as fits
      from ${candidates} as candidates window so_far as (order by id)
    )
    select coalesce(json_agg(id order by id) filter (where fits), '[]') as ids,
      md5(coalesce(string_agg(state, ',' order by id) filter (where fits), '')) as version,
      case when bool_or(not fits) then max(id::text) filter (where fits) else ${until ?? null} end as next_cursor
    from part`.execute(db);
  return rows[0] as PartOutline;
}
