import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { openFileStore } from '#adapters/file_store.ts';
import type { FileStore } from '#adapters/store_contract.ts';
import { DELETIONS_FOLDER } from '#features/deletion/public.ts';
import { mediaFolder } from '#features/media/public.ts';
import type { Config } from '#platform/startup/config.ts';
import { holdFiles } from '#platform/database/backup_repository.ts';
import { readInstallation } from '#platform/database/installation_repository.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import {
  entryOf,
  FILES,
  FORMAT_VERSION,
  MANIFEST,
  tableEntry,
  writeArchive,
  type Entry,
  type Manifest,
} from './archive.ts';
import { connectToExisting } from './connection.ts';
import type { Connection } from './dump_repository.ts';
import * as dump from './dump_repository.ts';
import { noteDeletionsBeside } from './known_deletions.ts';
import { spool } from './spool.ts';
import { placeOf } from './store_place.ts';

export interface BackupReport {
  manifest: Manifest;
  files: number;
  isEncrypted: boolean;
  /** Photos and videos that have a row, and no file in the store. */
  mediaWithoutFiles: number;
}

const READ_WHOLE_BYTES = 16 * 1024 * 1024;

interface Snapshot {
  manifest: Manifest;
  tables: (() => Entry)[];
  mediaIds: string[];
}

/** Every table as it was at one instant. */
function takeSnapshot(config: Config, { db, client }: Connection, folder: string): Promise<Snapshot> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const manifest: Manifest = {
        formatVersion: FORMAT_VERSION,
        createdAt: new Date().toISOString(),
        deployment: (await readInstallation(db)).deployment,
        store: placeOf(config),
        migrations: await dump.listMigrations(db),
        tables: await dump.listTables(db),
        sequences: await dump.listSequences(db),
        jobs: await dump.listUnfinishedJobs(db),
      };
      const tables = [];
      for (const table of manifest.tables)
        tables.push(await spool(folder, tableEntry(table.name), dump.readTable({ db, client }, table)));
      return { manifest, tables, mediaIds: await dump.listMediaIds(db) };
    });
}

/** Leaves out uploads made since the snapshot: with no row, nothing would ever remove them. */
async function chooseFiles(
  store: FileStore,
  mediaIds: string[],
): Promise<{ keys: string[]; mediaWithoutFiles: number }> {
  const wanted = new Set(mediaIds.map(mediaFolder));
  const unseen = new Set(wanted);
  const keys: string[] = [];
  for await (const key of store.keys()) {
    const folder = path.dirname(key);
    const isMedia = folder === mediaFolder(path.basename(folder));
    if (isMedia ? wanted.has(folder) : folder !== DELETIONS_FOLDER) keys.push(key);
    unseen.delete(folder);
  }
  if (wanted.size > 0 && unseen.size === wanted.size)
    throw new StartupError(
      "None of this database's photos were found. Set DATA_DIR and the S3_ settings as for the server.",
    );
  return { keys, mediaWithoutFiles: unseen.size };
}

/** A small file is read whole, because the server may replace it between two looks. */
async function fileEntry(store: FileStore, key: string): Promise<Entry> {
  const size = (await store.size(key)) ?? 0;
  if (size > READ_WHOLE_BYTES) return { name: FILES + key, size, content: await store.stream(key) };
  const bytes = await store.read(key);
  if (!bytes) throw new StartupError(`The stored file ${key} vanished during the backup. Try again.`);
  return entryOf(FILES + key, bytes);
}

async function* entries(
  manifest: Manifest,
  tables: Snapshot['tables'],
  store: FileStore,
  keys: string[],
): AsyncIterable<Entry> {
  yield entryOf(MANIFEST, Buffer.from(JSON.stringify(manifest)));
  for (const open of tables) yield open();
  for (const key of keys) yield await fileEntry(store, key);
}

/** Servers may keep running. `file` appears only once it is whole. */
export async function backUp(
  config: Config,
  file: string,
  cleanup: AsyncDisposableStack,
  { plain = false } = {},
): Promise<BackupReport> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose a new name.`);
  const folder = await mkdtemp(`${file}.unfinished-`).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`${file} cannot be written (${error.code}).`);
  });
  cleanup.defer(() => rm(folder, { recursive: true, force: true }));
  const store = await openFileStore(config);
  const connection = await connectToExisting(config, cleanup);
  const passphrase = plain ? undefined : config.BACKUP_PASSPHRASE;
  if (!passphrase && !plain && (await readInstallation(connection.db)).deployment) {
    throw new StartupError(
      "A deployment's backup holds everyone's private data. Set BACKUP_PASSPHRASE to encrypt it, and keep that passphrase off this machine, or pass --plain.",
    );
  }

  await holdFiles(connection.db);
  const { manifest, tables, mediaIds } = await takeSnapshot(config, connection, folder);
  const { keys, mediaWithoutFiles } = await chooseFiles(store, mediaIds);
  const unfinished = path.join(folder, 'backup.tar');
  await writeArchive(
    entries(manifest, tables, store, keys),
    createWriteStream(unfinished, { mode: 0o600, flush: true }),
    passphrase,
  );
  // This fails if the connection was lost, and with it the hold on the files.
  await connection.client.query('');
  await noteDeletionsBeside(file, store);
  await rename(unfinished, file);
  return { manifest, files: keys.length, isEncrypted: passphrase !== undefined, mediaWithoutFiles };
}
