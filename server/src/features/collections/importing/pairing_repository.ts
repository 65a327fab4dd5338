import type { PairingSort } from '@vitrine/domain/collections/imports';
import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { itemRows, type ItemRow } from '../items/repository.ts';
import { itemInStock } from '../visibility_sql.ts';

export type PairingKey = [place: string[], id: string];

const PLACES = {
  added: sql<string[]>`'{}'::text[]`,
  set: sql<string[]>`array[
    natural_key(coalesce(details ->> 'set', details ->> 'series', details ->> 'line', '')), coalesce(number_key, '')
  ] collate "C"`,
};

export function listWithoutPhoto(
  db: Db,
  collectionId: string,
  sort: PairingSort,
  { after, take }: Slice<PairingKey>,
): Promise<(ItemRow & { place: string[] })[]> {
  const place = PLACES[sort];
  const query = itemRows(db)
    .select(place.as('place'))
    .where('items.collectionId', '=', collectionId)
    .where(itemInStock)
    .where(sql<boolean>`photo_ids = '{}'`)
    .orderBy('place')
    .orderBy('items.id')
    .limit(take);
  return (
    after ? query.where(sql<boolean>`(${place}, items.id) > (${after[0]}::text[], ${after[1]}::uuid)`) : query
  ).execute();
}

/** Resolves to how many of the items got their photo. One that has it already counts. */
export async function giveFirstPhotos(
  db: Db,
  collectionId: string,
  pairs: { itemId: string; photoId?: string }[],
  now: Date,
): Promise<number> {
  const { rows } = await sql`update items set photo_ids = array[pair."photoId"], updated_at = ${now}
    from json_to_recordset(${JSON.stringify(pairs)}) as pair ("itemId" uuid, "photoId" uuid)
    where id = pair."itemId" and collection_id = ${collectionId} and trashed_at is null
      and (photo_ids = '{}' or photo_ids = array[pair."photoId"])
    returning id`.execute(db);
  return rows.length;
}
