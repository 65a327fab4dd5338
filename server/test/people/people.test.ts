import { expect, test, vi } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const pair = async () => [await server.signUp(), await server.signUp()];
const ids = async (viewer, path) => (await ok(viewer.get(path))).items.map(({ id }) => id);

test('a follow shows in both lists and counts, once', async () => {
  const [ann, bo] = await pair();
  await Promise.all([ok(ann.put(`/users/${bo.id}/follow`)), ok(ann.put(`/users/${bo.id}/follow`))]);
  expect(await ok(ann.get(`/users/${bo.id}`))).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    followedByMe: true,
  });
  expect(await ids(server.nobody, `/users/${bo.id}/followers`)).toEqual([ann.id]);
  expect(await ids(server.nobody, `/users/${ann.id}/following`)).toEqual([bo.id]);
  await ok(ann.delete(`/users/${bo.id}/follow`));
  expect(await ids(bo, `/users/${bo.id}/followers`)).toEqual([]);
});

test('nobody follows or blocks themselves', async () => {
  const ann = await server.signUp();
  for (const action of ['follow', 'block'])
    expect((await ann.put(`/users/${ann.id}/${action}`)).status).toBe(422);
});

test('a new follower is announced once, on the socket and in the list', async () => {
  const [ann, bo] = await pair();
  const socket = await server.connect(bo);
  await ok(ann.put(`/users/${bo.id}/follow`));
  await ok(ann.put(`/users/${bo.id}/follow`));
  const alert = { kind: 'new_follower', refId: ann.id };
  expect((await ok(bo.get('/notifications'))).items).toMatchObject([alert]);
  await vi.waitFor(() => expect(socket.received).toMatchObject([{ payload: alert }]), 20_000);
  await ok(bo.put(`/users/${ann.id}/block`));
  expect(await ids(bo, '/notifications')).toEqual([]);
});

test('a block hides both ways, ends follows, and only its maker sees or lifts it', async () => {
  const [ann, bo] = await pair();
  const star = await server.signUp();
  for (const [follower, followee] of [
    [ann, bo],
    [bo, ann],
    [bo, star],
  ])
    await ok(follower.put(`/users/${followee.id}/follow`));
  await ok(ann.put(`/users/${bo.id}/block`));
  await ok(bo.delete(`/users/${ann.id}/block`));

  for (const [viewer, other] of [
    [ann, bo],
    [bo, ann],
  ]) {
    for (const part of ['', '/followers', '/following', '/collections'])
      expect((await viewer.get(`/users/${other.id}${part}`)).status).toBe(404);
    expect((await viewer.put(`/users/${other.id}/follow`)).status).toBe(404);
  }
  expect(await ids(ann, `/users/${star.id}/followers`)).toEqual([]);
  expect(await ids(ann, '/me/blocks')).toEqual([bo.id]);
  expect(await ids(bo, '/me/blocks')).toEqual([]);

  await ok(ann.delete(`/users/${bo.id}/block`));
  expect(await ok(bo.get(`/users/${ann.id}`))).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('a follow that races a block never outlives it', async () => {
  const [ann, bo] = await pair();
  const collection = await ann.addCollection();
  for (let round = 0; round < 10; round++) {
    await Promise.all([
      bo.put(`/users/${ann.id}/follow`),
      bo.put(`/collections/${collection.id}/follow`),
      ann.put(`/users/${bo.id}/block`),
    ]);
    await ok(ann.delete(`/users/${bo.id}/block`));
    expect(await ids(ann, `/users/${ann.id}/followers`)).toEqual([]);
    expect(await ids(bo, '/me/followed-collections')).toEqual([]);
  }
});
