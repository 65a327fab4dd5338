import type { IndexShelf } from '@vitrine/domain/collections/item_search';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { itemInStock } from '../visibility_sql.ts';
import { CHOICE_VALUES, inPlace } from './filters_sql.ts';

export interface StoredIndexPart {
  version: string;
  shelves: IndexShelf[] | null;
  /** Set when the part is full. */
  lastId: string | null;
}

/** Oldest first, so that adding items changes only the last part. The rows stay here if `have` is their version. */
export async function readIndexPart(
  db: Db,
  ownerId: string,
  { after, take }: Slice<string>,
  have: string | undefined,
): Promise<StoredIndexPart> {
  const { rows } = await sql<StoredIndexPart>`
    with part as (
      select items.id, items.collection_id, json_build_array(
        items.id, title, quantity, coalesce(${CHOICE_VALUES.set}, ''),
        coalesce(details ->> 'number', details ->> 'issue', details ->> 'boxNumber', ''),
        coalesce(details ->> 'variant', ''), coalesce(barcode, ''), coalesce(private ->> 'location', '')
      ) as entry
      from items
      where ${inPlace({ ownerId, asOwner: true })} and ${itemInStock} and ${after ? sql`items.id > ${after}` : sql`true`}
      order by items.id limit ${take}
    ), shelved as (
      select to_json(array(
        select json_build_object('collectionId', collections.id, 'name', name, 'rows', json_agg(entry order by part.id))
        from part join collections on collections.id = part.collection_id group by collections.id order by collections.id
      )) as shelves
    ), versioned as materialized (
      select shelves, left(encode(sha256(convert_to(shelves::text, 'UTF8')), 'hex'), 32) as version from shelved
    )
    select version, case when version <> ${have ?? ''} then shelves end as shelves,
      (select id from part order by id offset ${take - 1}) as last_id
    from versioned`.execute(db);
  return rows[0] as StoredIndexPart;
}
