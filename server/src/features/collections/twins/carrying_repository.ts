import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

const keyOf = (alias: string, key: string[]): RawBuilder<string> =>
  sql`concat_ws(' ', ${sql.join(key.map((column) => sql.ref(`${alias}.${column}`)))})`;

/** A row whose key the twin has already, such as the same person's like, stays behind. */
export async function carryRows(db: Db, table: string, key: string[], joinIds: string[]): Promise<void> {
  const rows = sql.table(table);
  await sql`
    with going as (
      select distinct on (item_id, key) joined.id, joined.item_id, ${keyOf('held', key)} as key
      from item_joins joined join ${rows} held on held.item_id = joined.id
      where joined.id = any(${joinIds}::uuid[]) and not exists (
        select from ${rows} other where other.item_id = joined.item_id and ${keyOf('other', key)} = ${keyOf('held', key)})
    ), moved as (
      update ${rows} held set item_id = going.item_id from going where held.item_id = going.id and ${keyOf('held', key)} = going.key
    )
    insert into item_join_rows (join_id, source, row_key) select id, ${table}, key from going`.execute(db);
}

export async function returnRows(db: Db, table: string, key: string[], joinIds: string[]): Promise<void> {
  await sql`
    update ${sql.table(table)} held set item_id = joined.id
    from item_joins joined join item_join_rows carried on carried.join_id = joined.id and carried.source = ${table}
    where joined.id = any(${joinIds}::uuid[]) and held.item_id = joined.item_id and ${keyOf('held', key)} = carried.row_key`.execute(
    db,
  );
}
