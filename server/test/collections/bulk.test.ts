import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const [owner, stranger] = [await server.signUp(), await server.signUp()];
const pieces = async ({ id }) => (await ok(owner.get(`/collections/${id}`))).pieceCount;
const bulk = (body) => owner.post('/items/bulk', body);

test('counts follow a move, a trash and a restore', async () => {
  const [from, to] = [await owner.addCollection(), await owner.addCollection()];
  const ids = [(await owner.addItem(from.id, { quantity: 3 })).id, (await owner.addItem(from.id)).id];
  await ok(bulk({ action: 'move', ids, collectionId: to.id }));
  expect([await pieces(from), await pieces(to)]).toEqual([0, 4]);
  await ok(bulk({ action: 'trash', ids }));
  expect(await pieces(to)).toBe(0);
  await ok(bulk({ action: 'restore', ids }));
  expect(await pieces(to)).toBe(4);
});

test("one item that is missing or another's changes nothing", async () => {
  const [mine, theirs] = [await owner.addCollection(), await stranger.addCollection()];
  const [own, other] = [await owner.addItem(mine.id), await stranger.addItem(theirs.id)];
  expect((await bulk({ action: 'trash', ids: [own.id, other.id] })).status).toBe(403);
  expect((await bulk({ action: 'trash', ids: [own.id, crypto.randomUUID()] })).status).toBe(404);
  expect((await bulk({ action: 'move', ids: [own.id], collectionId: theirs.id })).status).toBe(403);
  expect(await pieces(mine)).toBe(1);
});
