import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { paginateListObjectsV2, S3, S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { MINUTE, SECOND } from '#platform/clock.ts';
import type { Config } from '#platform/startup/config.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import type { FileStore } from './store_contract.ts';

function unlessMissing(error: unknown): undefined {
  if (error instanceof S3ServiceException && ['NoSuchKey', 'NotFound'].includes(error.name)) return undefined;
  throw error;
}

function createClient(config: Config): S3 {
  // A paused video holds a connection, so a limit would make photos queue behind players.
  const agent = { maxSockets: Infinity };
  return new S3({
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    },
    // Not every compatible store knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      httpAgent: agent,
      httpsAgent: agent,
      connectionTimeout: 5 * SECOND,
      requestTimeout: MINUTE,
      throwOnRequestTimeout: true,
    },
  });
}

export async function openS3Store(config: Config): Promise<FileStore> {
  const s3 = createClient(config);
  const Bucket = config.S3_BUCKET;
  await s3.headBucket({ Bucket }).catch((error: NodeJS.ErrnoException) => {
    const cause =
      error instanceof S3ServiceException
        ? `HTTP ${error.$metadata.httpStatusCode}`
        : (error.code ?? error.name);
    throw new StartupError(`The bucket ${Bucket} cannot be reached (${cause}). Check the S3_ settings.`);
  });

  async function* keysUnder(Prefix?: string): AsyncIterable<string> {
    for await (const page of paginateListObjectsV2({ client: s3 }, { Bucket, Prefix })) {
      // Some stores list folders too.
      for (const { Key } of page.Contents ?? []) if (Key && !Key.endsWith('/')) yield Key;
    }
  }

  const store: FileStore = {
    async put(Key, Body) {
      await new Upload({ client: s3, params: { Bucket, Key, Body } }).done();
    },
    read: (key) => store.stream(key).then(buffer, unlessMissing),
    size: (Key) => s3.headObject({ Bucket, Key }).then((head) => head.ContentLength, unlessMissing),
    async stream(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await s3.getObject({ Bucket, Key, Range })).Body as Readable;
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
    async removeFolder(folder) {
      for await (const key of store.keys(folder)) await store.remove(key);
    },
    keys: (folder) => keysUnder(folder && `${folder}/`),
  };
  return store;
}
