import { shelvesOf } from '@vitrine/domain/collections/shelves';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const handlesAt = async (client, path) => (await ok(client.get(path))).items.map(({ handle }) => handle);

test('only the owner sees who liked a piece, in pages', async () => {
  const [owner, ann, bob] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const { id } = await owner.addItem((await owner.addCollection()).id);
  for (const fan of [ann, bob]) await ok(fan.put(`/items/${id}/like`));
  expect(await handlesAt(owner, `/items/${id}/likes`)).toEqual([bob.handle, ann.handle]);
  const { nextCursor } = await ok(owner.get(`/items/${id}/likes?limit=1`));
  expect(await handlesAt(owner, `/items/${id}/likes?cursor=${nextCursor}`)).toEqual([ann.handle]);
  expect((await ann.get(`/items/${id}/likes`)).status).toBe(403);
  await ok(bob.put(`/users/${owner.id}/block`));
  expect(await handlesAt(owner, `/items/${id}/likes`)).toEqual([ann.handle]);
});

test('followers are those who can still get in, and the owner can remove one', async () => {
  const [owner, ann, bob] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const { id, name } = await owner.addCollection();
  const path = `/collections/${id}`;
  const followers = async () => [
    (await ok(owner.get(path))).followerCount,
    ...(await handlesAt(owner, `${path}/followers`)),
  ];
  const linksOf = async (fan) => (await ok(owner.get(`/users/${fan.id}/followed-links`))).collections;
  await ok(ann.put(`${path}/follow`));
  expect(await followers()).toEqual([1, ann.handle]);

  const key = new URL((await ok(owner.patch(path, { visibility: 'link' }))).shareUrl).search;
  await ok(bob.put(`${path}/follow${key}`));
  expect(await followers()).toEqual([1, bob.handle]);
  expect([await linksOf(ann), await linksOf(bob)]).toEqual([[], [{ id, name }]]);

  expect((await bob.get(`${path}/followers`)).status).toBe(403);
  expect((await bob.delete(`${path}/followers/${ann.id}`)).status).toBe(403);
  await ok(owner.delete(`${path}/followers/${bob.id}`));
  expect(await followers()).toEqual([0]);
  expect((await bob.get(path)).status).toBe(404);
});

test('visitors and the public page get the shelves in the order that their owner sees', async () => {
  const owner = await server.signUp();
  const add = (name, category, visibility = 'community') =>
    owner.addCollection({ name, category, visibility });
  const saved = [
    await add('Vault', 'toys', 'private'),
    await add('Silver age', 'comics'),
    await add('Robots', 'toys'),
    await add('Bronze age', 'comics'),
    await add('Grails', 'games'),
  ];
  await ok(owner.put('/me/collections/order', { ids: saved.map(({ id }) => id), pinnedIds: [saved[4].id] }));
  async function shelved(client) {
    const all = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(client.get(`/users/${owner.id}/collections?limit=2&cursor=${cursor}`));
      all.push(...page.items);
      cursor = page.nextCursor;
    }
    return shelvesOf(all).flatMap(({ collections }) => collections.map(({ name }) => name));
  }
  const shown = ['Grails', 'Robots', 'Silver age', 'Bronze age'];
  expect(await shelved(owner)).toEqual(shown.toSpliced(1, 0, 'Vault'));
  expect(await shelved(server.nobody)).toEqual(shown);
  const page = String(await ok(server.nobody.get(`/u/${owner.id}`)));
  expect([...new Set(page.match(new RegExp(shown.join('|'), 'g')))]).toEqual(shown);
});

test('a link that is narrowed to a tag is previewed with the items that have it', async () => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  for (const tags of [['holo'], [], []]) await owner.addItem(id, { tags });
  const page = String(await ok(server.nobody.get(`/c/${id}?tag=holo`)));
  expect(page).toMatch(/og:description" content="1 item tagged #holo/);
  expect(page).toContain(`/c/${id}/share.jpg?tag=holo`);
  const picture = (query) => ok(server.nobody.get(`/c/${id}/share.jpg${query}`));
  expect((await picture('?tag=holo')).equals(await picture(''))).toBe(false);
});

test('a category alone finds the people who collect it', async () => {
  const { handle } = await server.signUp('meeple', { interests: ['games', 'toys', 'comics'] });
  expect((await ok(server.nobody.get('/search?category=games'))).people).toMatchObject([{ handle }]);
});
