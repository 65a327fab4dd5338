import { BLANK_FACTS, FACT_SQL_TYPES, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { sql } from 'kysely';
import { batched } from '#platform/database/batched_sql.ts';
import { prepared } from '#platform/database/prepared_sql.ts';
import { storedColumns, type StoredItem } from './repository.ts';

type NewRow = Partial<ItemFacts> &
  Pick<StoredItem, 'id' | 'ownerId' | 'collectionId' | 'photoIds' | 'createdAt'> & {
    fieldOrder?: string[] | null;
    pocket?: number | null;
  };
type PocketedItem = StoredItem & { pocket: number };

const COLUMNS = Object.entries({
  id: 'uuid',
  ownerId: 'uuid',
  collectionId: 'uuid',
  photoIds: 'uuid[]',
  fieldOrder: 'text[]',
  createdAt: 'timestamptz',
  ...FACT_SQL_TYPES,
});
const names = sql.join(COLUMNS.map(([name]) => sql.ref(name)));
const typedNames = sql.raw(COLUMNS.map(([name, type]) => `"${name}" ${type}`).join());
const returned = sql.join(storedColumns.map(sql.ref));

/** In the order of their collections, so that two batches lock them alike. */
export const insertItem = batched(async (db, items: readonly NewRow[]) => {
  const given = JSON.stringify(items.map((item) => ({ ...BLANK_FACTS, ...item })));
  const pockets = JSON.stringify(Object.fromEntries(items.map(({ id, pocket }) => [id, pocket])));
  const { rows } = await sql<PocketedItem>`
    insert into items (${names}, updated_at)
    select *, "createdAt" from json_to_recordset(${given}) as given (${typedNames}) order by "collectionId", id
    returning ${returned}, take_pocket(id, collection_id, (${pockets}::jsonb ->> id::text)::integer) as pocket ${prepared}`.execute(
    db,
  );
  return items.map(({ id }) => rows.find((row) => row.id === id) as PocketedItem);
});
