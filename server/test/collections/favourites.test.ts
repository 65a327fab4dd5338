import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, refusal } from '../arranging/support.ts';

const server = await serverForFile();

const choose = (person, { id }) => person.put(`/items/${id}/favourite`);
const titles = async (viewer, { id }, query = '') =>
  (await ok(viewer.get(`/users/${id}/favourites${query}`))).items.map(({ title }) => title);

test('six are kept, also when more are chosen at once or one comes back from the Trash', async () => {
  const owner = await arranger(server);
  const shelf = await owner.addCollection();
  const items = await Promise.all([...'abcdefgh'].map((title) => owner.add(shelf, { title })));
  const replies = await Promise.all(items.map((item) => choose(owner, item)));
  const [kept, refused] = [204, 409].map((status) => items.filter((_, at) => replies[at].status === status));
  expect([kept.length, refused.length]).toEqual([6, 2]);
  await ok(choose(owner, kept[0]));
  await ok(owner.delete(`/items/${kept[0].id}`));
  await ok(choose(owner, refused[0]));
  await ok(owner.bulk({ action: 'restore', ids: [kept[0].id] }));
  expect(await titles(owner, owner)).toHaveLength(6);
  await ok(owner.delete(`/items/${refused[0].id}/favourite`));
  expect(await titles(owner, owner)).not.toContain(refused[0].title);
});

test('others see only those in Public collections, and cannot choose them', async () => {
  const [owner, stranger] = [await arranger(server), await server.signUp()];
  const items = [];
  for (const visibility of ['community', 'link', 'private']) {
    items.push(await owner.add(await owner.addCollection({ visibility }), { title: `${visibility} piece` }));
    await ok(choose(owner, items.at(-1)));
  }
  expect(await titles(owner, owner)).toHaveLength(3);
  expect(await titles(stranger, owner)).toEqual(['community piece']);
  expect(await titles(owner, owner, '?as=visitor')).toEqual(['community piece']);
  expect(await refusal(choose(stranger, items[0]))).toBe('403 not_owner');
  await ok(owner.put(`/users/${stranger.id}/block`));
  expect((await stranger.get(`/users/${owner.id}/favourites`)).status).toBe(404);
});
