import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openFileStore } from '#adapters/file_store.ts';
import { readConfig } from '#platform/startup/config.ts';
import { scratchDir } from '#platform/startup/data_dir.ts';
import { startS3 } from '#test/s3.ts';
import { newDataDir } from '#test/server.ts';
import { lacks } from '#test/programs.ts';

async function onDisk() {
  const DATA_DIR = newDataDir();
  await mkdir(scratchDir(DATA_DIR), { recursive: true });
  return { DATA_DIR };
}

/** More than one part of a multipart upload. */
const LARGE = randomBytes(11 * 1024 * 1024);

function contract(newSettings) {
  let store;
  const keys = async () => (await Array.fromAsync(store.keys())).sort();
  beforeEach(async () => {
    store = await openFileStore(readConfig(await newSettings()));
  });

  test('gives back what was last put, whole or by range', async () => {
    await store.put('a/text', Buffer.from('first'));
    await store.put('a/text', Buffer.from('0123456789'));
    await store.put('a/empty', Readable.from([]));
    await store.put('a/large', Readable.from([LARGE.subarray(0, 99), LARGE.subarray(99)]));
    expect(String(await store.read('a/text'))).toBe('0123456789');
    expect(await text(await store.stream('a/text', { start: 2, end: 4 }))).toBe('234');
    expect([await store.size('a/text'), await store.size('a/empty')]).toEqual([10, 0]);
    expect(await store.read('a/empty')).toHaveLength(0);
    expect((await buffer(await store.stream('a/large'))).equals(LARGE)).toBe(true);
  });

  test('has nothing under a missing key, and removes it without complaint', async () => {
    expect([await store.read('a/none'), await store.size('a/none')]).toEqual([undefined, undefined]);
    await expect(store.stream('a/none').then(buffer)).rejects.toThrow();
    await store.remove('a/none');
    await store.removeFolder('a');
    expect(await keys()).toEqual([]);
  });

  test('keeps the old file when a write breaks off', async () => {
    await store.put('a/file', Buffer.from('old'));
    async function* breaking() {
      yield LARGE;
      throw new Error('cut short');
    }
    await expect(store.put('a/file', Readable.from(breaking()))).rejects.toThrow('cut short');
    expect(String(await store.read('a/file'))).toBe('old');
    expect(await keys()).toEqual(['a/file']);
  });

  test('removes a folder with all below it, and not its namesakes', async () => {
    for (const key of ['a/b/one', 'a/b/c/two', 'a/bb/three', 'a/bb/four'])
      await store.put(key, Buffer.from(key));
    await store.removeFolder('a/b');
    await store.remove('a/bb/four');
    expect(await keys()).toEqual(['a/bb/three']);
  });

  test('lists more files than one page holds', async () => {
    const many = Array.from({ length: 1010 }, (_, index) => `a/${index % 101}/${index}`);
    for (let start = 0; start < many.length; start += 101)
      await Promise.all(many.slice(start, start + 101).map((key) => store.put(key, Buffer.alloc(0))));
    expect(await keys()).toEqual(many.sort());
  });
}

describe('the disk store', () => contract(onDisk));

describe.skipIf(lacks('weed'))('the S3 store (needs SeaweedFS)', () => {
  let s3;
  beforeAll(async () => {
    s3 = await startS3();
  });
  afterAll(() => s3?.stop());

  contract(() => s3.newBucket());

  test('names a missing bucket or a wrong key as it opens', async () => {
    const settings = await s3.newBucket();
    const opening = (change) => openFileStore(readConfig({ ...settings, ...change }));
    await expect(opening({ S3_BUCKET: 'absent' })).rejects.toThrow('absent cannot be reached (HTTP 404)');
    await expect(opening({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow('(HTTP 403)');
  });
});

test('half of the S3 settings are refused, not taken to mean the disk', () => {
  for (const settings of [{ S3_BUCKET: 'photos' }, { S3_ENDPOINT: 'http://127.0.0.1:1' }])
    expect(() => readConfig(settings)).toThrow('set S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY');
});
