import { existsSync } from 'node:fs';
import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { openFileStore } from '#adapters/file_store.ts';
import type { FileStore } from '#adapters/store_contract.ts';
import { readDeletions, type Deletions } from '#features/deletion/public.ts';
import type { Config } from '#platform/startup/config.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import type { Manifest } from './archive.ts';
import { describePlace, earlierStore } from './store_place.ts';

const listBeside = (backup: string): string => path.join(path.dirname(backup), 'vitrine-deletions.txt');

async function readList(file: string): Promise<Deletions> {
  const written = existsSync(file) ? await readFile(file, 'utf8') : '';
  return new Map([...written.matchAll(/^(\w{64}) (\S+Z)/gm)].map(([, mark = '', at = '']) => [mark, at]));
}

/** So that an earlier backup in the same folder learns of them, even when the server's disk is lost. */
export async function noteDeletionsBeside(backup: string, store: FileStore): Promise<void> {
  const added = await readDeletions(store, await readList(listBeside(backup)));
  const lines = [...added].map((deletion) => `${deletion.join(' ')}\n`);
  if (lines.length > 0) await appendFile(listBeside(backup), lines.join(''), { mode: 0o600, flush: true });
}

/** From the list beside the backup, and from its server's own store. `unread` names that store if it is gone. */
export async function learnDeletions(
  config: Config,
  backup: string,
  manifest: Manifest,
): Promise<{ deletions: Deletions; unread?: string }> {
  const listed = await readList(listBeside(backup));
  const earlier = earlierStore(config, manifest.store);
  const isThere = earlier.S3_BUCKET ?? (earlier.DATA_DIR !== config.DATA_DIR && existsSync(earlier.DATA_DIR));
  const stored =
    isThere &&
    (await openFileStore(earlier)
      .then(readDeletions)
      .catch(() => undefined));
  if (stored) return { deletions: new Map([...listed, ...stored]) };
  if (config.FROM_DATA_DIR ?? config.FROM_S3_BUCKET)
    throw new StartupError(`Deletions cannot be read from ${describePlace(earlier)}. Nothing was restored.`);
  return { deletions: listed, unread: manifest.store ? describePlace(earlier) : "the old server's files" };
}
