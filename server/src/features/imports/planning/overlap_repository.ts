import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

export type SampledRow = Pick<ItemFacts, 'title' | 'details'>;

/** The owner's collection that has the most of these rows, if it has more than half. */
export async function collectionWithMostOf(
  db: Db,
  ownerId: string,
  sample: SampledRow[],
): Promise<{ id: string; name: string } | undefined> {
  const { rows } = await sql<{ id: string; name: string }>`
    select collections.id, collections.name
    from json_to_recordset(${JSON.stringify(sample)}) as given (title text, details jsonb)
    cross join lateral (
      select distinct collection_id from items
      where piece_name = name_key(given.title) and owner_id = ${ownerId}
        and piece_number = piece_number(given.details, given.title) and trashed_at is null and quantity > 0
    ) homes
    join collections on collections.id = homes.collection_id and collections.trashed_at is null
    group by collections.id having count(*) * 2 > ${sample.length}
    order by count(*) desc, collections.id limit 1`.execute(db);
  return rows[0];
}
