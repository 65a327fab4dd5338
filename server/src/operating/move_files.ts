import { Readable } from 'node:stream';
import { openFileStore } from '#adapters/file_store.ts';
import { readInstallation, updateInstallation } from '#platform/database/installation_repository.ts';
import { migrate } from '#platform/database/migrate.ts';
import type { Config } from '#platform/startup/config.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import { connectToStopped } from './connection.ts';
import { sampleMediaIds } from './dump_repository.ts';
import { describePlace, earlierStore, holdsAny, placeOf } from './store_place.ts';

const COPIES_AT_ONCE = 8;

/**
 * Copies every file to the store that the settings name, and then has the database use it. A second run goes on where
 * the first stopped. It deletes nothing, since two addresses can lead to one bucket.
 */
export async function moveFiles(
  config: Config,
  cleanup: AsyncDisposableStack,
): Promise<{ files: number; from: string; to: string }> {
  const { db } = await connectToStopped(config, cleanup);
  await migrate(db);
  const earlier = earlierStore(config, (await readInstallation(db)).store);
  const from = describePlace(earlier);
  const target = await openFileStore(config);
  const source = await openFileStore(earlier).catch(() => {
    throw new StartupError(
      `The files are in ${from}, which cannot be reached. Give its keys as FROM_S3_ACCESS_KEY_ID and FROM_S3_SECRET_ACCESS_KEY.`,
    );
  });

  let files = 0;
  await Readable.from(source.keys()).forEach(
    async (key: string) => {
      if ((await target.size(key)) === (await source.size(key))) return;
      await target.put(key, await source.stream(key));
      files++;
    },
    { concurrency: COPIES_AT_ONCE },
  );
  const sample = await sampleMediaIds(db);
  if (sample.length > 0 && !(await holdsAny(target, sample)))
    throw new StartupError(
      `The files are not in ${from}. Say where they are with FROM_S3_BUCKET or FROM_DATA_DIR.`,
    );
  await updateInstallation(db, { store: placeOf(config) });
  return { files, from, to: describePlace(config) };
}
