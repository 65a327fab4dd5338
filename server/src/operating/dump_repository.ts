import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type pg from 'pg';
import {
  from as copyFrom,
  to as copyTo,
  type CopyStreamQuery,
  type CopyToStreamQuery,
} from 'pg-copy-streams';
import type { Db } from '#platform/database/connection.ts';
import type { Manifest } from './archive.ts';

/** One connection under two names, so that COPY joins Kysely's transaction. */
export interface Connection {
  db: Db;
  client: pg.PoolClient;
}

type Table = Manifest['tables'][number];

const rowsOf = async <Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> => (await query.execute(db)).rows;

async function exists(db: Db, table: string): Promise<boolean> {
  return (await rowsOf(db, sql`select 1 where to_regclass(${table}) is not null`)).length > 0;
}

export const isInstalled = (db: Db): Promise<boolean> => exists(db, 'installation');

/** Read from the catalogue, so that a new table cannot be forgotten. Generated columns are computed again. */
export function listTables(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    sql<Table>`
      select relname as name, array(
        select attname::text from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum
      ) as columns
      from pg_class
      where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname not like 'kysely%'
        and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
      order by relname`,
  );
}

export async function listMigrations(db: Db): Promise<string[]> {
  const rows = await rowsOf(db, sql<{ name: string }>`select name from kysely_migration order by name`);
  return rows.map(({ name }) => name);
}

export function listSequences(db: Db): Promise<Manifest['sequences']> {
  return rowsOf(
    db,
    sql`select sequencename as name, last_value::text from pg_sequences
        where schemaname = current_schema() and last_value is not null`,
  );
}

/** Only a job's name and payload are kept, so that a backup does not depend on the queue's own schema. */
export async function listUnfinishedJobs(db: Db): Promise<Manifest['jobs']> {
  if (!(await exists(db, 'pgboss.job'))) return [];
  return rowsOf(
    db,
    sql`select id, name, coalesce(data, '{}') as payload from pgboss.job where state < 'completed' order by created_on`,
  );
}

export async function listMediaIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('media').select('id').execute()).map(({ id }) => id);
}

/** A few of the oldest, whose uploads are surely over. */
export async function sampleMediaIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('media').select('id').orderBy('id').limit(20).execute()).map(({ id }) => id);
}

function copyTarget({ client }: Connection, { name, columns }: Table): string {
  return `${client.escapeIdentifier(name)} (${columns.map(client.escapeIdentifier).join(', ')})`;
}

/** They let someone in, or are worth nothing without the signing key. */
const CREDENTIAL_TABLES = ['sessions', 'sign_in_codes', 'rate_limits'];

/** Without the signing key or any other credential. */
export function readTable({ client }: Connection, { name, columns }: Table): CopyToStreamQuery {
  const shown = columns.map((column) =>
    name === 'installation' && column === 'secret' ? "''" : client.escapeIdentifier(column),
  );
  const rows = `select ${shown.join()} from ${client.escapeIdentifier(name)} where ${!CREDENTIAL_TABLES.includes(name)}`;
  return client.query(copyTo(`copy (${rows}) to stdout`));
}

/** A backup of format 1 holds them all, so whoever has seen one could otherwise get in. */
export async function renewCredentials(db: Db): Promise<void> {
  for (const table of CREDENTIAL_TABLES) await sql`delete from ${sql.table(table)}`.execute(db);
  await db
    .updateTable('installation')
    .set({ secret: randomBytes(32) })
    .execute();
}

export function writeTable(connection: Connection, table: Table): CopyStreamQuery {
  return connection.client.query(copyFrom(`copy ${copyTarget(connection, table)} from stdin`));
}

/**
 * Empties the tables and runs `load` with no triggers, since the rows already hold the counts that those keep,
 * and with no foreign keys, which are checked as they are put back. It needs only to own the tables.
 */
export async function replaceRows({ db, client }: Connection, load: () => Promise<void>): Promise<void> {
  const tables = (await listTables(db)).map(({ name }) => client.escapeIdentifier(name));
  const keys = await rowsOf(
    db,
    sql<{ drop: string; add: string }>`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace order by oid`,
  );
  const triggers = (switched: string): string[] =>
    tables.map((table) => `alter table ${table} ${switched} trigger user`);
  await client.query(
    [...keys.map((key) => key.drop), ...triggers('disable'), `truncate ${tables.join()}`].join(';'),
  );
  await load();
  await client.query(
    [...keys.map((key) => key.add), ...triggers('enable'), `analyze ${tables.join()}`].join(';'),
  );
}

export async function restoreSequencesAndJobs(db: Db, { sequences, jobs }: Manifest): Promise<void> {
  for (const { name, lastValue } of sequences)
    await sql`select setval(quote_ident(${name}), ${lastValue}::bigint)`.execute(db);
  await sql`
    insert into restored_jobs (id, name, payload)
    select * from jsonb_to_recordset(${JSON.stringify(jobs)}) as job (id uuid, name text, payload jsonb)`.execute(
    db,
  );
}
