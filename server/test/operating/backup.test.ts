import { randomBytes } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { mediaKey } from '#features/media/file_keys.ts';
import { videoCompression } from '#features/media/video_service.ts';
import { Collector } from '#local/api_client.ts';
import { drawArtwork } from '#local/artwork.ts';
import { addSampleCommunity } from '#local/samples/community.ts';
import { enqueue } from '#platform/work/jobs.ts';
import { backUpTo, emptyTarget, everythingIn, restoreInto, serving } from '#test/operating.ts';
import { newDataDir, ok, startTestServer } from '#test/server.ts';
import { entryOf, MANIFEST, readArchive, tableEntry, writeArchive } from '../../src/operating/archive.ts';

const newFile = () => `${newDataDir()}.tar`;

/** A whole archive again, with `change` applied to each entry's bytes. */
async function rewritten(file, change) {
  async function* entries() {
    for await (const { name, content } of readArchive(file)) {
      const bytes = await buffer(content);
      if (name !== 'SHA256SUMS') yield entryOf(name, change(name, bytes) ?? bytes);
    }
  }
  const copy = newFile();
  await writeArchive(entries(), createWriteStream(copy));
  return copy;
}

const withManifest = (file, change) =>
  rewritten(file, (name, bytes) =>
    name === MANIFEST ? Buffer.from(JSON.stringify(change(JSON.parse(bytes)))) : undefined,
  );

describe('a backup of the sample community', () => {
  const job = { id: crypto.randomUUID() };
  let file, source, owner, item, photo;

  beforeAll(async () => {
    const server = await startTestServer();
    const [handle] = (await addSampleCommunity(server)).split('@');
    owner = await Collector.signUp(server.url, handle);
    item = await owner.addItem((await owner.addCollection()).id, { notes: 'Tab\t, \\N, \\. and\n日本語' });
    photo = await ok(owner.get(item.photoUrls[0]));
    await ok(owner.upload('/imports', 'Title\nReef King\n', 'waiting.csv'));
    await fileStore(server.ctx).put('large/file', randomBytes(17 * 1024 * 1024));
    await server.sql(`select setval('fingerprint_serial', 5000000000)`);
    await server.ctx.boss.offWork(videoCompression.name, { wait: true });
    await enqueue(server.ctx, videoCompression, job);
    await server.stop();
    [file, source] = [newFile(), server.settings];
    await backUpTo(source, file);
  });

  test('restores all but its sessions and its key, and its jobs go on', async () => {
    const target = await emptyTarget();
    await restoreInto(target, file);
    const [before, after] = [await everythingIn(source), await everythingIn(target)];
    expect(before.tables.items.length).toBeGreaterThan(40);
    expect(after.tables.restored_jobs.join()).toContain(job.id);
    const renewed = {
      sessions: [],
      rate_limits: [],
      installation: expect.anything(),
      restored_jobs: expect.anything(),
    };
    expect(after).toEqual({ ...before, tables: { ...before.tables, ...renewed } });

    const server = await serving(target);
    expect((await new Collector(server.url, owner.token, owner).get('/me')).status).toBe(401);
    expect((await server.nobody.get(item.photoUrls[0])).status).toBe(404);
    const again = await server.signUp(owner.handle);
    const restored = await ok(again.get(`/items/${item.id}`));
    expect(restored).toMatchObject({ notes: item.notes, title: item.title });
    expect(await ok(server.nobody.get(restored.photoUrls[0]))).toEqual(photo);
    await again.addItem(item.collectionId);
    expect((await ok(again.get(`/collections/${item.collectionId}`))).itemCount).toBe(2);
    const states = () => server.sql('select state from pgboss.job where data = $1', [job]);
    await expect.poll(states).toEqual([{ state: 'completed' }]);
  });

  test('restores as a database user who is no superuser', async () => {
    const target = await emptyTarget();
    const [admin, role] = [new pg.Client(target.DATABASE_URL), `owner_${randomBytes(4).toString('hex')}`];
    await admin.connect();
    await admin.query(`create role ${role} login; alter database ${admin.database} owner to ${role}`);
    await admin.end();
    await restoreInto({ ...target, DATABASE_URL: target.DATABASE_URL.replace('vitrine@', `${role}@`) }, file);
    expect((await everythingIn(target)).tables.items).toEqual((await everythingIn(source)).tables.items);
  });

  test('is refused by a folder or a database that holds anything, which stays as it was', async () => {
    const target = await emptyTarget();
    await mkdir(target.DATA_DIR);
    await writeFile(`${target.DATA_DIR}/notes.txt`, 'mine');
    await expect(restoreInto(target, file)).rejects.toThrow('is not empty');
    expect(await readdir(target.DATA_DIR)).toEqual(['notes.txt']);
    const before = await everythingIn(source);
    await expect(restoreInto({ ...source, DATA_DIR: newDataDir() }, file)).rejects.toThrow(
      'DATABASE_URL is not empty',
    );
    expect(await everythingIn(source)).toEqual(before);
  });

  test('is refused when it is cut short, has a changed byte, or is something else', async () => {
    const whole = await readFile(file);
    const flipped = (at) => Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1);
    const last = whole.lastIndexOf('SHA256SUMS');
    const damaged = [
      ...[0, 600, whole.length >> 1, last, last + 600].map((length) => whole.subarray(0, length)),
      ...[3, whole.indexOf('createdAt') + 13, whole.length >> 1, last + 520].map(flipped),
      await drawArtwork(1),
    ];
    const target = await emptyTarget();
    for (const bytes of damaged) {
      await writeFile(`${file}.damaged`, bytes);
      await expect(restoreInto(target, `${file}.damaged`)).rejects.toThrow(
        'is damaged, or is not a Vitrine backup',
      );
    }
    expect(existsSync(target.DATA_DIR)).toBe(false);
  });

  test('is refused when a later release made it', async () => {
    const target = await emptyTarget();
    const laterFormat = await withManifest(file, () => ({ formatVersion: 3 }));
    await expect(restoreInto(target, laterFormat)).rejects.toThrow(
      'format version 3, and this release reads up to 2',
    );
    const laterSchema = await withManifest(file, (manifest) => ({
      ...manifest,
      migrations: ['999_later.sql'],
    }));
    await expect(restoreInto(target, laterSchema)).rejects.toThrow('comes from a later release');
  });

  test('leaves the target empty when it fails at the very end', async () => {
    const ownerless = await rewritten(file, (name) =>
      name === tableEntry('users') ? gzipSync('') : undefined,
    );
    const target = await emptyTarget();
    await expect(restoreInto(target, ownerless)).rejects.toThrow('foreign key');
    expect(await readdir(target.DATA_DIR)).toEqual([]);
    expect((await everythingIn(target)).tables).toEqual({});
  });

  test('never replaces a file, and is not made without its photos', async () => {
    await expect(backUpTo(source, file)).rejects.toThrow('already exists');
    const unmade = newFile();
    await expect(backUpTo({ ...source, DATA_DIR: newDataDir() }, unmade)).rejects.toThrow(
      'photos were found',
    );
    expect(existsSync(unmade)).toBe(false);
  });
});

test('a backup holds one instant, though the server goes on adding and removing', async () => {
  const server = await serving();
  const owner = await server.signUp();
  const item = await owner.addItem((await owner.addCollection()).id);
  const [{ id: photoId }] = await server.sql('select id from media');
  const photo = await ok(owner.get(item.photoUrls[0]));
  const isStored = async () => (await fileStore(server.ctx).size(mediaKey(photoId, 'thumb'))) !== undefined;

  // The backup stops at this table, after its snapshot has begun and before it has copied any file.
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; create table a_gate (id int); commit; begin; lock a_gate');
  const file = newFile();
  const backingUp = backUpTo(server.settings, file);
  await expect
    .poll(() => server.sql(`select 1 from pg_locks where relation = 'a_gate'::regclass and not granted`))
    .toHaveLength(1);

  await ok(owner.patch(`/items/${item.id}`, { title: 'Changed', photoUrls: [await owner.addPhoto()] }));
  await server.advance(60);
  expect(await server.sql('select from media where id = $1', [photoId])).toEqual([]);
  expect(await isStored()).toBe(true);
  await blocker.end();
  await backingUp;
  await expect.poll(isStored).toBe(false);

  const target = await emptyTarget();
  const withoutGate = (manifest) => ({
    ...manifest,
    tables: manifest.tables.filter(({ name }) => name !== 'a_gate'),
  });
  await restoreInto(target, await withManifest(file, withoutGate));
  expect(Object.keys((await everythingIn(target)).files).filter((key) => !key.includes(photoId))).toEqual([]);
  const again = await (await serving(target)).signUp(owner.handle);
  const { title, photoUrls } = await ok(again.get(`/items/${item.id}`));
  expect([title, await ok(again.get(photoUrls[0]))]).toEqual([item.title, photo]);
});
