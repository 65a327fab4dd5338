import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import path from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openFileStore } from '#adapters/file_store.ts';
import { readStorageConfig } from '#platform/startup/config.ts';
import { backUp } from '../../src/operating/backup.ts';
import { restore } from '../../src/operating/restore.ts';
import { createDatabase, newDataDir, startTestServer } from './server.ts';

export const ROOT = path.resolve(import.meta.dirname, '../../..');

/** Runs a script to its end, and resolves to what it printed and its exit code. */
export function runScript(script, args = [], settings = {}) {
  const env = { PATH: process.env.PATH, ...settings };
  return new Promise((resolve) => {
    execFile(process.execPath, [path.resolve(ROOT, script), ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const withCleanup = (command) => async (settings, file, options) => {
  await using cleanup = new AsyncDisposableStack();
  return await command(readStorageConfig(settings), file, cleanup, options);
};
export const backUpTo = withCleanup(backUp);
export const restoreInto = withCleanup(restore);

/** A server that stops when the test ends. */
export async function serving(settings) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.stop());
  return server;
}

export const emptyTarget = async () => ({
  DATA_DIR: newDataDir(),
  DATABASE_URL: await createDatabase('template0'),
});

/** Every row, sequence, constraint, trigger and file. */
export async function everythingIn(settings) {
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  const rows = async (statement) => (await client.query(statement)).rows;
  const tables = {};
  const ours = `schemaname = 'public'`;
  for (const { tablename } of await rows(
    `select * from pg_tables where ${ours} and tablename not like 'kysely%'`,
  ))
    tables[tablename] = (await rows(`select whole::text from ${tablename} as whole order by 1`)).map(
      (row) => row.whole,
    );
  const schema = {
    sequences: await rows(`select sequencename, last_value from pg_sequences where ${ours} order by 1`),
    constraints: await rows(
      `select conname, pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace order by 1, 2`,
    ),
    triggers: await rows(
      `select tgrelid::regclass::text, tgname, tgenabled from pg_trigger where not tgisinternal order by 1, 2`,
    ),
  };
  await client.end();
  const store = await openFileStore(readStorageConfig(settings));
  const files = {};
  for await (const key of store.keys()) files[key] = hash('sha256', await store.read(key));
  return { tables, ...schema, files };
}
