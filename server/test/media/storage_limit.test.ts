import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { drawArtwork } from '#local/artwork.ts';
import { DAY } from '#test/market.ts';
import { serverForFile } from '#test/server.ts';

const server = await serverForFile({ ACCOUNT_STORAGE_GB: '2' });

test('an account counts what its files take, is refused at its limit, and has room again once they go', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const used = async () =>
    (await server.sql('select bytes from storage_use where user_id = $1', [ann.id]))[0].bytes;
  await Promise.all([ann.addPhoto(), ann.addPhoto()]);
  await server.advance(120);
  const files = fileStore(server.ctx);
  const sizes = await Array.fromAsync(files.keys(), (key) => files.size(key));
  expect(await used()).toBe(sizes.reduce((sum, size) => sum + size));

  await server.sql('update media set bytes = 1e9');
  const clip = await readFile(new URL('../fixtures/clip.mp4', import.meta.url));
  for (const file of [await drawArtwork(1), clip])
    expect(await ann.upload('/media', file)).toMatchObject({
      status: 413,
      body: { code: 'account_storage_full', message: expect.stringContaining('limit of 2 GB') },
    });
  await bob.addPhoto();

  await server.advance(8 * DAY);
  expect(await used()).toBe(0);
  await ann.addPhoto();
});
