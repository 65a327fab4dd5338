import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { bid, DAY, readListing, stall } from '#test/market.ts';
import { backUpTo, emptyTarget, everythingIn, restoreInto, ROOT, serving } from '#test/operating.ts';
import { newDataDir, ok, query, startTestServer } from '#test/server.ts';
import { readArchive } from '../../src/operating/archive.ts';

const BACKUP_PASSPHRASE = 'nine cards to a page';

async function inNewFolder() {
  const folder = newDataDir();
  await mkdir(folder);
  return `${folder}/backup.tar`;
}

async function tablesIn(file) {
  let rows = '';
  for await (const { name, content } of readArchive(file))
    if (name.startsWith('tables/')) rows += gunzipSync(await buffer(content));
  return rows;
}

const credentials = async ({ DATABASE_URL }) =>
  (
    await query(
      DATABASE_URL,
      `select encode(secret, 'hex') as value from installation union all select token_hash from sessions`,
    )
  ).map(({ value }) => value);

describe("a deployment's backup", () => {
  let source;
  beforeAll(async () => {
    const server = await startTestServer();
    const owner = await server.signUp();
    await owner.addItem((await owner.addCollection()).id, { private: { note: 'Under the bed' } });
    await server.stop();
    await server.sql('update installation set deployment = true');
    source = server.settings;
  });

  test('needs a passphrase or --plain, and even then holds no key or session', async () => {
    const file = await inNewFolder();
    await expect(backUpTo(source, file)).rejects.toThrow(/Set BACKUP_PASSPHRASE.*--plain/);
    expect(await readdir(path.dirname(file))).toEqual([]);
    await backUpTo(source, file, { plain: true });
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    const [rows, secrets] = [await tablesIn(file), await credentials(source)];
    expect(rows).toContain('Under the bed');
    expect(secrets.map((secret) => rows.includes(secret))).toEqual([false, false]);
  });

  test('opens with its passphrase only, and only whole', async () => {
    const [file, target] = [await inNewFolder(), await emptyTarget()];
    await backUpTo({ ...source, BACKUP_PASSPHRASE }, file);
    const bytes = await readFile(file);
    expect(['formatVersion', 'WEBP'].filter((word) => bytes.includes(word))).toEqual([]);
    await writeFile(`${file}.cut`, bytes.subarray(0, -1));

    await expect(restoreInto(target, file)).rejects.toThrow('is encrypted. Set BACKUP_PASSPHRASE');
    await expect(restoreInto({ ...target, BACKUP_PASSPHRASE: 'twelve to a page' }, file)).rejects.toThrow(
      'does not open',
    );
    await expect(restoreInto({ ...target, BACKUP_PASSPHRASE }, `${file}.cut`)).rejects.toThrow('is damaged');
    expect(existsSync(target.DATA_DIR)).toBe(false);
    await restoreInto({ ...target, BACKUP_PASSPHRASE }, file);
    const [before, after] = [await everythingIn(source), await everythingIn(target)];
    expect([after.tables.items, after.files]).toEqual([before.tables.items, before.files]);
  });
});

test('the key and the sessions in a backup of format 1 are not restored', async () => {
  const [file, target] = [`${ROOT}/server/test/fixtures/stored/0.1.0/backup.tar`, await emptyTarget()];
  await restoreInto(target, file);
  const [secret, ...sessions] = await credentials(target);
  expect([(await tablesIn(file)).includes(secret), sessions]).toEqual([false, []]);
});

describe('an account deleted after the backup', () => {
  async function deletedSince() {
    const server = await startTestServer();
    const { ann: leaver, listing } = await stall(server, { startBidCents: 1000 });
    await ok(bid(leaver, listing, 1000));
    const file = await inNewFolder();
    await backUpTo(server.settings, file);
    const { purgeAt } = await ok(leaver.post('/me/deletion'));
    await server.stop();
    return { file, leaver, listing, purgeAt, source: server.settings };
  }

  test('is hidden again, loses its bids, and is purged on its own day', async () => {
    const { file, leaver, listing, purgeAt } = await deletedSince();
    const target = await emptyTarget();
    expect(await restoreInto(target, file)).toMatchObject({ deletedAgain: 1, unread: undefined });
    const server = await serving(target);
    const visitor = await server.signUp('visitor');
    expect((await visitor.get(`/users/${leaver.id}`)).status).toBe(404);
    expect((await readListing(visitor, listing)).bidCount).toBe(0);
    expect(await ok((await server.signUp(leaver.handle)).get('/me/deletion'))).toMatchObject({ purgeAt });
    await server.advance(29 * DAY);
    expect(await server.sql('select from users where id = $1', [leaver.id])).toEqual([]);
    const onceMore = { ...(await emptyTarget()), FROM_DATA_DIR: target.DATA_DIR };
    expect((await restoreInto(onceMore, file)).deletedAgain).toBe(1);
  });

  test("is known from a later backup's list once the server's disk is lost, and the loss is reported", async () => {
    const { file, source } = await deletedSince();
    await backUpTo(source, `${file}.later`);
    await rename(source.DATA_DIR, newDataDir());
    const unread = `the folder ${source.DATA_DIR}`;
    expect(await restoreInto(await emptyTarget(), file)).toMatchObject({ deletedAgain: 1, unread });
    await expect(
      restoreInto({ ...(await emptyTarget()), FROM_DATA_DIR: source.DATA_DIR }, file),
    ).rejects.toThrow(`Deletions cannot be read from ${unread}`);
  });
});
