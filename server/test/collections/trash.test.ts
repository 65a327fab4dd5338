import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const DAY = 86_400;

test('the trash restores for its owner for 30 days, and then lets go of rows and photos', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const [kept, lost] = [await owner.addCollection(), await owner.addCollection()];
  const item = await owner.addItem(kept.id);
  await owner.addItem(lost.id);
  for (const path of [`/items/${item.id}`, `/collections/${kept.id}`, `/collections/${lost.id}`])
    await ok(owner.delete(path));

  await server.advance(29 * DAY);
  expect((await ok(stranger.get('/trash'))).items).toEqual([]);
  expect((await stranger.post(`/collections/${kept.id}/restore`)).status).toBe(404);
  await ok(owner.post(`/collections/${kept.id}/restore`));
  expect((await ok(owner.get('/trash'))).items.map(({ id }) => id)).toEqual([item.id, lost.id]);

  await server.advance(2 * DAY);
  expect(await server.sql('select id from collections')).toEqual([{ id: kept.id }]);
  expect(await server.sql('select id from items union select id from media')).toEqual([]);
});
