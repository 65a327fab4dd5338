import type { PairingSort } from '@vitrine/domain/collections/imports';
import { sql, type RawBuilder } from 'kysely';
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

export interface PhotoPair {
  itemId: string;
  photoId?: string;
}

const pairRows = (pairs: PhotoPair[]): RawBuilder<unknown> =>
  sql`json_to_recordset(${JSON.stringify(pairs)}) as pair ("itemId" uuid, "photoId" uuid)`;

/** Resolves to the items that got their photo. One that has it already counts. */
export async function giveFirstPhotos(
  db: Db,
  { ownerId, collectionId }: { ownerId: string; collectionId?: string },
  pairs: PhotoPair[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`update items set photo_ids = array[pair."photoId"], updated_at = ${now}
    from ${pairRows(pairs)}
    where id = pair."itemId" and owner_id = ${ownerId} and trashed_at is null
      and collection_id = coalesce(${collectionId ?? null}::uuid, collection_id)
      and (photo_ids = '{}' or photo_ids = array[pair."photoId"])
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

/** Resolves to the photos that came off. A held item keeps its own, which buyers have seen. */
export async function takeOffPhotos(
  db: Db,
  ownerId: string,
  pairs: PhotoPair[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    update items set photo_ids = array_remove(photo_ids, pair."photoId"), updated_at = ${now}
    from ${pairRows(pairs)}
    where id = pair."itemId" and owner_id = ${ownerId} and held_pieces = 0 and pair."photoId" = any(photo_ids)
    returning pair."photoId" as id`.execute(db);
  return rows.map(({ id }) => id);
}
