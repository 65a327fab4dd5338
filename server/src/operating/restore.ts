import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { openFileStore } from '#adapters/file_store.ts';
import type { FileStore } from '#adapters/store_contract.ts';
import { requestAgain, writeDeletion, type Deletions } from '#features/deletion/public.ts';
import { updateInstallation } from '#platform/database/installation_repository.ts';
import type { Config } from '#platform/startup/config.ts';
import { openDataDir } from '#platform/startup/data_dir.ts';
import { migrate, migrationNames } from '#platform/database/migrate.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import { checkArchive, FILES, readArchive, tableEntry, type Entry, type Manifest } from './archive.ts';
import { connect } from './connection.ts';
import type { Connection } from './dump_repository.ts';
import * as dump from './dump_repository.ts';
import { learnDeletions } from './known_deletions.ts';
import { placeOf } from './store_place.ts';

export interface RestoreReport {
  manifest: Manifest;
  files: number;
  deletedAgain: number;
  /** Where later deletions would be recorded, if that could not be read. */
  unread?: string;
}

/** A freshly made volume holds `lost+found`. */
async function contentsOf(folder: string): Promise<string[]> {
  return (await readdir(folder).catch(() => [])).filter((name) => name !== 'lost+found');
}

async function requireEmpty(config: Config, store: FileStore): Promise<void> {
  if ((await contentsOf(config.DATA_DIR)).length > 0)
    throw new StartupError(`${config.DATA_DIR} is not empty. Set DATA_DIR to a new or empty folder.`);
  for await (const key of store.keys())
    throw new StartupError(
      `The bucket ${config.S3_BUCKET} is not empty: it holds ${key}. Restore into an empty one.`,
    );
}

async function requireKnown({ migrations }: Manifest, file: string): Promise<void> {
  const known = await migrationNames();
  const newer = migrations.find((name) => !known.includes(name));
  if (newer) throw new StartupError(`${file} comes from a later release (it has ${newer}). Upgrade Vitrine.`);
}

/** Builds the schema that the backup had, and loads its rows and files as they were. Call it in a transaction. */
export async function loadAsStored(
  connection: Connection,
  manifest: Manifest,
  entries: AsyncIterable<Entry>,
  put: FileStore['put'],
): Promise<void> {
  const tables = new Map(manifest.tables.map((table) => [tableEntry(table.name), table]));
  await migrate(connection.db, manifest.migrations);
  await dump.replaceRows(connection, async () => {
    for await (const { name, content } of entries) {
      const table = tables.get(name);
      if (table) await pipeline(content, createGunzip(), dump.writeTable(connection, table));
      else if (name.startsWith(FILES)) await put(name.slice(FILES.length), Readable.from(content));
    }
  });
  await dump.restoreSequencesAndJobs(connection.db, manifest);
}

/** Loads the backup and brings it up to date, in one transaction. Resolves to how many accounts it deleted again. */
function load(
  config: Config,
  { db, client }: Connection,
  { file, manifest, deletions }: { file: string; manifest: Manifest; deletions: Deletions },
  put: FileStore['put'],
): Promise<number> {
  return db.transaction().execute(async (db) => {
    await loadAsStored({ db, client }, manifest, readArchive(file, config.BACKUP_PASSPHRASE), put);
    await migrate(db);
    await dump.renewCredentials(db);
    await updateInstallation(db, { store: placeOf(config) });
    for (const [mark, requestedAt] of deletions) await writeDeletion({ put }, mark, requestedAt);
    return requestAgain(db, deletions);
  });
}

/** A restore that fails leaves the folder, the database and the bucket empty, as it found them. */
export async function restore(
  config: Config,
  file: string,
  cleanup: AsyncDisposableStack,
): Promise<RestoreReport> {
  const store = await openFileStore(config);
  await requireEmpty(config, store);
  const manifest = await checkArchive(file, config.BACKUP_PASSPHRASE);
  await requireKnown(manifest, file);
  const { deletions, unread } = await learnDeletions(config, file, manifest);

  const keys: string[] = [];
  let mustUndo = false;
  cleanup.defer(async () => {
    if (!mustUndo) return;
    for (const key of keys) await store.remove(key);
    for (const name of await contentsOf(config.DATA_DIR))
      await rm(path.join(config.DATA_DIR, name), { recursive: true });
  });
  // Checking a large archive takes long enough for a server to have been started here.
  await requireEmpty(config, store);
  const databaseUrl = await openDataDir(config, cleanup);
  mustUndo = true;
  const connection = await connect(databaseUrl, cleanup);
  if ((await dump.listTables(connection.db)).length > 0)
    throw new StartupError('The database at DATABASE_URL is not empty. Restore into a new one.');
  const loading = load(config, connection, { file, manifest, deletions }, (key, content) => {
    if (cleanup.disposed) throw new Error('The restore was stopped.');
    keys.push(key);
    return store.put(key, content);
  });
  // After a signal, nothing may still be writing while the undoing runs.
  cleanup.defer(async () => void (await loading.catch(() => undefined)));
  const deletedAgain = await loading;
  mustUndo = false;
  return { manifest, files: keys.length - deletions.size, deletedAgain, unread };
}
