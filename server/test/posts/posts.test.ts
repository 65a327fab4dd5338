import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function authorAndFan() {
  const [author, fan] = [await server.signUp(), await server.signUp()];
  await ok(fan.put(`/users/${author.id}/follow`));
  return { author, fan };
}

const photo = (url) => ({ url, kind: 'photo' });

test("the feed has followed people's posts, newest first, in pages", async () => {
  const { author, fan } = await authorAndFan();
  await ok((await server.signUp()).post('/posts', { caption: 'stranger' }));
  for (const caption of ['one', 'two', 'three']) await ok(author.post('/posts', { caption }));
  const first = await ok(fan.get('/feed?limit=2'));
  const second = await ok(fan.get(`/feed?limit=2&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map((post) => post.caption)).toEqual(['three', 'two', 'one']);
  expect(second.nextCursor).toBeNull();
});

test('a post takes up to 10 of your own photos, and tags only your own items', async () => {
  const { author, fan } = await authorAndFan();
  const url = await author.addPhoto();
  const item = await author.addItem((await author.addCollection()).id);
  const status = async (who, post) => (await who.post('/posts', { caption: 'Mail day', ...post })).status;
  expect(await status(author, { media: Array(10).fill(photo(url)) })).toBe(201);
  expect(await status(author, { media: Array(11).fill(photo(url)) })).toBe(422);
  expect(await status(author, { media: [photo(url), { url, kind: 'video' }] })).toBe(422);
  expect(await status(author, { caption: 'x'.repeat(501) })).toBe(422);
  expect(await status(author, { caption: ' ' })).toBe(422);
  expect(await status(fan, { media: [photo(url)] })).toBe(422);
  expect(await status(fan, { taggedItemIds: [item.id] })).toBe(403);
});

test('tags are checked for each viewer when read', async () => {
  const { author, fan } = await authorAndFan();
  const collection = await author.addCollection({ name: 'Safe deposit' });
  const item = await author.addItem(collection.id, { private: { note: 'under the stairs' } });
  const { id } = await ok(
    author.post('/posts', { caption: 'Look', taggedItemIds: [item.id], taggedCollectionId: collection.id }),
  );
  const seen = await ok(fan.get(`/posts/${id}`));
  expect(seen).toMatchObject({
    taggedItems: [{ title: item.title }],
    taggedCollection: { name: 'Safe deposit' },
  });
  expect(JSON.stringify(seen)).not.toContain('stairs');

  await ok(author.patch(`/collections/${collection.id}`, { visibility: 'private' }));
  expect(await ok(fan.get(`/posts/${id}`))).toMatchObject({
    taggedItemIds: [],
    taggedItems: [],
    taggedCollection: null,
  });
  expect((await ok(author.get(`/posts/${id}`))).taggedItemIds).toEqual([item.id]);
});

test('likes count once, and only the author deletes, which ends the photo', async () => {
  const { author, fan } = await authorAndFan();
  const { id, media } = await ok(author.post('/posts', { media: [photo(await author.addPhoto())] }));
  await Promise.all([ok(fan.put(`/posts/${id}/like`)), ok(fan.put(`/posts/${id}/like`))]);
  expect(await ok(fan.get(`/posts/${id}`))).toMatchObject({ likeCount: 1, likedByMe: true });
  await ok(fan.delete(`/posts/${id}/like`));
  expect((await ok(fan.get(`/posts/${id}`))).likeCount).toBe(0);

  expect((await fan.delete(`/posts/${id}`)).status).toBe(403);
  expect((await fan.get(media[0].url)).status).toBe(200);
  await ok(author.delete(`/posts/${id}`));
  expect((await fan.get(media[0].url)).status).toBe(404);
});

test.each([
  ['a block', ({ author, fan }) => ok(author.put(`/users/${fan.id}/block`))],
  ['suspension', ({ author }) => server.sql('update users set suspended = true where id = $1', [author.id])],
])('%s hides posts and stories', async (_, hide) => {
  const { author, fan } = await authorAndFan();
  const post = await ok(author.post('/posts', { caption: 'Hello' }));
  const story = await ok(author.post('/stories', { mediaUrl: await author.addPhoto(), kind: 'photo' }));
  await hide({ author, fan });
  for (const list of ['/feed', '/stories']) expect((await ok(fan.get(list))).items).toEqual([]);
  for (const path of [`/posts/${post.id}`, `/users/${author.id}/posts`, `/users/${author.id}/stories`])
    expect((await fan.get(path)).status).toBe(404);
  for (const path of [`/posts/${post.id}/like`, `/stories/${story.id}/seen`])
    expect((await fan.put(path)).status).toBe(404);
});
