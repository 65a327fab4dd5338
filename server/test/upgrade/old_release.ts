import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openFileStore } from '#adapters/file_store.ts';
import { updateInstallation } from '#platform/database/installation_repository.ts';
import { readStorageConfig } from '#platform/startup/config.ts';
import { openDataDir } from '#platform/startup/data_dir.ts';
import { checkArchive, readArchive } from '../../src/operating/archive.ts';
import { connect } from '../../src/operating/connection.ts';
import { loadAsStored } from '../../src/operating/restore.ts';

const FOLDER = path.join(import.meta.dirname, '../fixtures/upgrade/0.1.0');

export const oldFile = (name) => readFileSync(path.join(FOLDER, name));
export const oldWorld = JSON.parse(oldFile('world.json'));

/** Lays the database and the files out as 0.1 left them, unmigrated, and with the clock at that moment. */
export async function layOutOldData(settings) {
  await using cleanup = new AsyncDisposableStack();
  const [config, file] = [readStorageConfig(settings), `${FOLDER}/backup.tar`];
  const { db, client } = await connect(await openDataDir(config, cleanup), cleanup);
  const [manifest, { put }] = [await checkArchive(file), await openFileStore(config)];
  await db.transaction().execute((db) => loadAsStored({ db, client }, manifest, readArchive(file), put));
  await updateInstallation(db, { clockOffsetMs: Date.parse(manifest.createdAt) - Date.now() });
}

export const MEDIA_URL = /\/media\/[^"]+/g;

/** A port and a signature differ from run to run, and a video's name changes once it is compressed. */
export function lasting(reply) {
  const written = JSON.stringify(reply).replaceAll(/localhost:\d+/g, 'localhost');
  return JSON.parse(written.replaceAll(MEDIA_URL, (url) => url.split('/')[2]));
}
