import { sql, type RawBuilder } from 'kysely';
import { piecesSoldOf } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { ItemPast, RememberedRow } from './planning/known_items.ts';
import type { Addition } from './planning/plan_file.ts';

export async function pastsOf(db: Db, ids: string[]): Promise<Map<string, ItemPast>> {
  const { rows } = await sql<ItemPast & { id: string }>`
    select items.id, coalesce(remembered.rows, '[]') as rows,
      array(select id from item_joins where item_id = items.id) as former_ids,
      (select true from item_splits where item_id = items.id) is true as is_spare,
      case when remembered.rows is null then ${piecesSoldOf('items')} + (
        select coalesce(sum(spare.quantity + ${piecesSoldOf('spare')}), 0)
        from item_splits join items spare on spare.id = item_id where root_id = items.id and spare.trashed_at is null
      ) else 0 end::integer as pieces_gone
    from items, lateral (
      select json_agg(json_build_object('itemId', item_id, 'rowKey', row_key, 'collectionId', collection_id, 'said', said)) as rows
      from imported_rows where item_id = items.id
    ) remembered where items.id = any(${ids}::uuid[])`.execute(db);
  return new Map(rows.map((past) => [past.id, past]));
}

/** Where the items are now that were imported into this collection. */
export async function homesOfImported(db: Db, ownerId: string, collectionId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct items.collection_id as id from items join imported_rows on item_id = items.id
    where owner_id = ${ownerId} and items.collection_id <> ${collectionId} and imported_rows.collection_id = ${collectionId}`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

export function rowsOfItems(db: Db, ids: string[]): Promise<RememberedRow[]> {
  return db
    .selectFrom('importedRows')
    .selectAll()
    .where(sql<boolean>`item_id = any(${ids}::uuid[])`)
    .execute();
}

/** Passes over items that are gone. */
export async function rememberRows(db: Db, rows: RememberedRow[]): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    insert into imported_rows (item_id, row_key, collection_id, said)
    select * from json_to_recordset(${JSON.stringify(rows)}) as given ("itemId" uuid, "rowKey" text, "collectionId" uuid, said json)
    where (select true from items where id = given."itemId")
    on conflict (item_id, row_key) do update set said = excluded.said`.execute(db);
}

/** A statement that remembers the rows of new items. */
export function firstRowsOf(added: Addition[]): RawBuilder<unknown> {
  const rows = added.map(
    ({ id, collectionId, photos, photoIds, sales, pocket, values, laterPieces, ...said }) => ({
      id,
      collectionId,
      said,
    }),
  );
  return sql`insert into imported_rows (item_id, row_key, collection_id, said)
    select id, id, "collectionId", said from json_to_recordset(${JSON.stringify(rows)}) as given (id uuid, "collectionId" uuid, said json)
    returning 1`;
}

export async function forgetRows(db: Db, rows: Pick<RememberedRow, 'itemId' | 'rowKey'>[]): Promise<void> {
  await sql`
    delete from imported_rows using json_to_recordset(${JSON.stringify(rows)}) as given ("itemId" uuid, "rowKey" text)
    where item_id = given."itemId" and row_key = given."rowKey"`.execute(db);
}
