import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type UnknownRow,
} from 'kysely';
import pg from 'pg';
import { retryDeadlocks } from './deadlocks.ts';
import { statementNamer } from './prepared_sql.ts';
import type { Tables } from './tables.ts';

export type Db = Kysely<Tables>;

// Counts and cents are far below 2^53, and a date has no time zone to be moved by.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** For a pool's `onConnect`. A pooler such as PgBouncer refuses settings that come with the connection itself. */
export function withSettings(settings: string[]): (client: pg.ClientBase) => unknown {
  return (client) => client.query(settings.map((setting) => `set ${setting}`).join(';'));
}

export function createPool(connectionString: string, max: number, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 15_000,
    onConnect: withSettings(['jit=off']),
  });
  // While the server stops, its own PostgreSQL may close connections that are still saying goodbye.
  pool.on('error', (error) => {
    if (!pool.ending) onError(error);
  });
  // A connection that breaks while lent out fails its query; unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', () => null));
  return pool;
}

/** Columns are snake_case in SQL and camelCase in TypeScript. Keys inside JSON values are left alone. */
class CamelCaseColumns extends CamelCasePlugin {
  protected override mapRow(row: UnknownRow): UnknownRow {
    const renamed: UnknownRow = {};
    for (const column in row) renamed[this.camelCase(column)] = row[column];
    return renamed;
  }
}

function poolForKysely(pool: pg.Pool): PostgresPool {
  const nameOf = statementNamer();
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // Without the overload for cursors, which nothing here streams with.
      return {
        query(text: string, values: unknown[]) {
          const send = (): Promise<unknown> => client.query({ text, values, name: nameOf(text) });
          const standsAlone = client.getTransactionStatus() === 'I';
          return standsAlone ? retryDeadlocks(send) : send();
        },
        release: (discard?: boolean) => client.release(discard),
      } as unknown as PostgresPoolClient;
    },
  };
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: poolForKysely(pool) }),
    plugins: [new CamelCaseColumns()],
  });
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraint;
}
