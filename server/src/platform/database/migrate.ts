import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { MIGRATIONS_DIR } from '../package_files.ts';
import { StartupError } from '../startup/startup_error.ts';
import type { Db } from './connection.ts';

export async function migrationNames(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith('.sql'));
}

function migrationsOf(names: string[]): Record<string, Migration> {
  const up = (name: string) => async (db: Kysely<unknown>) => {
    await sql.raw(await readFile(path.join(MIGRATIONS_DIR, name), 'utf8')).execute(db);
  };
  return Object.fromEntries(names.map((name) => [name, { up: up(name) }]));
}

/** Applies what is missing, in one transaction and under a lock that other servers wait for. */
export async function migrate(db: Db, only?: string[]): Promise<void> {
  const { error, results } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => migrationsOf(only ?? (await migrationNames())) },
  }).migrateToLatest();
  if (!error) return;
  const failed = results?.find((result) => result.status === 'Error')?.migrationName;
  const cause = error instanceof Error ? error.message || error.name : 'unknown cause';
  throw new StartupError(`The database could not be prepared${failed ? ` (${failed})` : ''}: ${cause}`);
}
