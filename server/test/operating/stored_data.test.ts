import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { emptyTarget, restoreInto, ROOT } from '#test/operating.ts';
import { ok, query, startTestServer } from '#test/server.ts';
import { lasting, MEDIA_URL } from '../upgrade/old_release.ts';

const STORED = `${ROOT}/server/test/fixtures/stored`;

test.each(readdirSync(STORED))('what release %s stored opens whole', async (release) => {
  const { handle, replies } = JSON.parse(await readFile(`${STORED}/${release}/replies.json`, 'utf8'));
  const target = await emptyTarget();
  const { manifest } = await restoreInto(target, `${STORED}/${release}/backup.tar`);
  // Back to its own day, before its story and its auction ended.
  await query(target.DATABASE_URL, 'update installation set clock_offset_ms = $1', [
    Date.parse(manifest.createdAt) - Date.now(),
  ]);
  const server = await startTestServer(target);
  onTestFinished(() => server.stop());
  const owner = await server.signUp(handle);

  const read = {};
  for (const path of Object.keys(replies)) read[path] = await ok(owner.get(path));
  // Later releases may add fields.
  expect(lasting(read)).toMatchObject(lasting(replies));
  const urls = new Set(JSON.stringify(read).match(MEDIA_URL));
  expect(urls.size).toBeGreaterThan(1);
  for (const url of urls) expect((await ok(server.nobody.get(url))).length).toBeGreaterThan(0);
});
