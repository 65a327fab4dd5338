import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function showcase(fields = {}) {
  const [owner, fan] = [await server.signUp(), await server.signUp()];
  const collection = await owner.addCollection(fields);
  return {
    owner,
    fan,
    collection,
    item: await owner.addItem(collection.id),
    path: `/collections/${collection.id}`,
  };
}
const news = async (fan) =>
  (await ok(fan.get('/me/followed-collections'))).items.map((entry) => entry.newItemCount);
const reactions = (viewer, item) => ok(viewer.get(`/items/${item.id}/reactions`));

test('a follow counts the items added since the last visit', async () => {
  const { owner, fan, collection, path } = await showcase();
  await ok(fan.put(`${path}/follow`));
  expect(await news(fan)).toEqual([0]);
  await server.advance(60);
  await owner.addItem(collection.id);
  await owner.addItem(collection.id);
  await ok(owner.delete(`/items/${(await owner.addItem(collection.id)).id}`));
  await ok(fan.put(`${path}/follow`));
  expect(await news(fan)).toEqual([2]);
  expect(await ok(fan.get(path))).toMatchObject({ followerCount: 1, followedByMe: true });
  await ok(fan.put(`${path}/visit`));
  expect(await news(fan)).toEqual([0]);
  await ok(fan.delete(`${path}/follow`));
  expect(await news(fan)).toEqual([]);
  expect((await owner.put(`${path}/follow`)).status).toBe(422);
});

test('a follow remembers the key until it is renewed', async () => {
  const { owner, fan, collection, path } = await showcase({ visibility: 'link' });
  expect((await fan.put(`${path}/follow`)).status).toBe(404);
  await ok(fan.put(`${path}/follow${new URL(collection.shareUrl).search}`));
  expect((await fan.get(path)).status).toBe(200);
  const renewed = await ok(owner.post(`${path}/link`));
  for (const reply of [await fan.get(path), await fan.put(`${path}/visit`), await fan.put(`${path}/follow`)])
    expect(reply.status).toBe(404);
  expect(await news(fan)).toEqual([]);
  await ok(fan.put(`${path}/visit${new URL(renewed.shareUrl).search}`));
  expect(await news(fan)).toEqual([0]);
});

test('following a public collection is no key to it', async () => {
  const { owner, fan, path } = await showcase();
  await ok(fan.put(`${path}/follow`));
  await ok(owner.patch(path, { visibility: 'link' }));
  expect((await fan.get(path)).status).toBe(404);
  expect(await news(fan)).toEqual([]);
});

test('a person has one like and one vote, and none on their own item', async () => {
  const { owner, fan, item } = await showcase();
  for (const rarity of ['grail', 'rare']) {
    await ok(fan.put(`/items/${item.id}/like`));
    await ok(fan.put(`/items/${item.id}/rarity`, { rarity }));
  }
  const rarityVotes = { common: 0, uncommon: 0, rare: 1, grail: 0 };
  expect(await reactions(fan, item)).toEqual({ likeCount: 1, likedByMe: true, rarityVotes, myVote: 'rare' });
  expect(await reactions(owner, item)).toEqual({ likeCount: 1, likedByMe: false, rarityVotes, myVote: null });
  expect((await owner.put(`/items/${item.id}/like`)).status).toBe(403);
  expect((await owner.put(`/items/${item.id}/rarity`, { rarity: 'grail' })).status).toBe(403);
  await ok(fan.delete(`/items/${item.id}/like`));
  await ok(fan.delete(`/items/${item.id}/rarity`));
  expect(await reactions(fan, item)).toMatchObject({ likeCount: 0, myVote: null, rarityVotes: { rare: 0 } });
});

test('votes can be turned off, and come back when turned on', async () => {
  const { owner, fan, item, path } = await showcase();
  await ok(fan.put(`/items/${item.id}/rarity`, { rarity: 'rare' }));
  await ok(owner.patch(path, { rarityVotes: false }));
  expect(await reactions(fan, item)).toMatchObject({ rarityVotes: null, myVote: null });
  expect((await fan.put(`/items/${item.id}/rarity`, { rarity: 'common' })).status).toBe(409);
  await ok(owner.patch(path, { rarityVotes: true }));
  expect((await reactions(fan, item)).rarityVotes.rare).toBe(1);
});

test.each(['owner', 'fan'])(
  'a block by the %s ends follows, and hides likes and votes while it stands',
  async (who) => {
    const { owner, fan, item, path } = await showcase();
    await ok(fan.put(`${path}/follow`));
    await ok(fan.put(`/items/${item.id}/like`));
    await ok(fan.put(`/items/${item.id}/rarity`, { rarity: 'common' }));
    const [blocker, blocked] = who === 'owner' ? [owner, fan] : [fan, owner];
    await ok(blocker.put(`/users/${blocked.id}/block`));
    expect((await fan.put(`/items/${item.id}/like`)).status).toBe(404);
    expect(await reactions(server.nobody, item)).toMatchObject({ likeCount: 0, rarityVotes: { common: 0 } });
    await ok(blocker.delete(`/users/${blocked.id}/block`));
    expect(await news(fan)).toEqual([]);
    expect(await reactions(owner, item)).toMatchObject({ likeCount: 1, rarityVotes: { common: 1 } });
  },
);
