import { sql, type RawBuilder } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { ExportedRows, TablePolicy } from '#platform/database/policies.ts';

const BATCH = 1000;

export type Row = Record<string, unknown>;

export interface Selection extends ExportedRows<string> {
  table: string;
  where: RawBuilder<unknown>;
}

export interface Column {
  name: string;
  isKey: boolean;
  isComputed: boolean;
  namesMedia: boolean;
  namesPerson: boolean;
}

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();
const camelCase = (name: string): string =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** A table's rows that its policy gives to this user, if it gives any. */
export function selectionOf(
  policies: Record<string, TablePolicy>,
  table: string,
  user: { id: string; authId: string },
): Selection | undefined {
  const rule = policies[table]?.inExport;
  if (typeof rule !== 'object' || 'leftOut' in rule) return undefined;
  const column = (name: string): RawBuilder<unknown> => sql.ref(`${table}.${name}`);
  const theirs =
    'by' in rule
      ? sql.join(
          rule.by.map((name) => sql`${column(name)} in (${user.id}, ${user.authId})`),
          sql` or `,
        )
      : sql`${column(rule.on)} in (select id from ${sql.table(rule.under)} where ${selectionOf(policies, rule.under, user)?.where ?? false})`;
  const shown = rule.from
    ? sql`(${column(rule.from)} is null or ${personVisible(user.id, `${table}.${rule.from}`)})`
    : true;
  return { ...rule, table, where: sql`(${theirs}) and ${shown}` };
}

export function trashOf(ownerId: string): Selection[] {
  const collections = sql`owner_id = ${ownerId} and trashed_at is not null`;
  const items = sql`owner_id = ${ownerId} and (trashed_at is not null or collection_id in (select id from collections where ${collections}))`;
  const ofItems = sql`item_id in (select id from items where ${items})`;
  return Object.entries({ collections, items, itemSales: ofItems, itemValues: ofItems }).map(
    ([table, where]) => ({ table, where }),
  );
}

export async function columnsOf(db: Db, table: string): Promise<Column[]> {
  const { rows } = await sql<Column>`
    select attname as name, attgenerated <> '' as is_computed,
      exists (select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and contype = 'p') as is_key,
      exists (select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass) as names_person,
      exists (select from pg_trigger where tgrelid = attrelid and tgname = attname || '_dropped') as names_media
    from pg_attribute where attrelid = ${snakeCase(table)}::regclass and attnum > 0 and not attisdropped order by attnum`.execute(
    db,
  );
  return rows.map((column) => ({ ...column, name: camelCase(column.name) }));
}

/** The keys are read first, so that no connection is held while a download waits. */
export async function* batchesOf(
  db: Db,
  { table, where }: Selection,
  columns: Column[],
): AsyncIterable<Row[]> {
  const key = sql.join(columns.filter(({ isKey }) => isKey).map(({ name }) => sql.ref(name)));
  const { rows: keys } = await sql<{ json: string }>`
    select to_json(chosen)::text as json from (select ${key} from ${sql.table(table)} where ${where}) chosen order by ${key}`.execute(
    db,
  );
  for (let start = 0; start < keys.length; start += BATCH) {
    const batch = `[${keys
      .slice(start, start + BATCH)
      .map(({ json }) => json)
      .join()}]`;
    const { rows } = await sql<Row>`
      select * from ${sql.table(table)}
      where (${key}) in (select ${key} from json_populate_recordset(null::${sql.table(table)}, ${batch})) order by ${key}`.execute(
      db,
    );
    yield rows;
  }
}

export function listNamed(db: Db, viewerId: string, ids: string[]): Promise<Row[]> {
  return db
    .selectFrom('users')
    .select(['id', 'handle', 'displayName'])
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .where(personVisible(viewerId, 'users.id'))
    .execute();
}
