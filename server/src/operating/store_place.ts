import { Readable } from 'node:stream';
import type { FileStore } from '#adapters/store_contract.ts';
import { mediaFolder } from '#features/media/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { readInstallation, updateInstallation } from '#platform/database/installation_repository.ts';
import type { StorePlace } from '#platform/database/tables.ts';
import type { Config } from '#platform/startup/config.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import { sampleMediaIds } from './dump_repository.ts';

export function placeOf({ DATA_DIR, S3_BUCKET, S3_ENDPOINT, S3_REGION }: Config): StorePlace {
  return S3_BUCKET ? { S3_BUCKET, S3_ENDPOINT, S3_REGION } : { DATA_DIR };
}

export function describePlace({ DATA_DIR, S3_BUCKET }: StorePlace): string {
  return S3_BUCKET ? `the bucket ${S3_BUCKET}` : `the folder ${DATA_DIR}`;
}

/** The settings of the store that was used before: the operator's `FROM_` ones, then what was recorded of it. */
export function earlierStore(config: Config, recorded: StorePlace | null | undefined): Config {
  const known = config.FROM_DATA_DIR ? {} : { ...recorded };
  const service = known.S3_BUCKET ? known : config;
  return {
    ...config,
    DATA_DIR: config.FROM_DATA_DIR ?? known.DATA_DIR ?? config.DATA_DIR,
    S3_BUCKET: config.FROM_S3_BUCKET ?? known.S3_BUCKET,
    S3_ENDPOINT: config.FROM_S3_ENDPOINT ?? service.S3_ENDPOINT,
    S3_REGION: config.FROM_S3_REGION ?? service.S3_REGION ?? config.S3_REGION,
    S3_ACCESS_KEY_ID: config.FROM_S3_ACCESS_KEY_ID ?? config.S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: config.FROM_S3_SECRET_ACCESS_KEY ?? config.S3_SECRET_ACCESS_KEY,
  };
}

export async function holdsAny(store: FileStore, mediaIds: string[]): Promise<boolean> {
  for (const id of mediaIds)
    if (await Readable.from(store.keys(mediaFolder(id))).some(() => true)) return true;
  return false;
}

/** Refuses a start that would leave the photos behind. A bucket's address or a folder's path may change freely. */
export async function requireSameStore(db: Db, config: Config, store: FileStore): Promise<void> {
  const { store: recorded } = await readInstallation(db);
  const sample = await sampleMediaIds(db);
  const here = describePlace(config);
  if (sample.length > 0 && recorded && recorded.S3_BUCKET !== config.S3_BUCKET) {
    throw new StartupError(
      `This database's files are in ${describePlace(recorded)}, and these settings name ${here}. Run "vitrine move-files" with these settings, or put the old ones back.`,
    );
  }
  if (sample.length > 0 && (config.S3_BUCKET || !recorded) && !(await holdsAny(store, sample))) {
    throw new StartupError(
      `This database's files are not in ${here}. Run "vitrine move-files" with these settings, or put the old ones back.`,
    );
  }
  await updateInstallation(db, { store: placeOf(config) });
}
