import { expect, test } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const share = async (author) =>
  ok(author.post('/stories', { mediaUrl: await author.addPhoto(), kind: 'photo' }));

test('after 24 hours a story is hidden and its files are deleted', async () => {
  const [author, fan] = [await server.signUp(), await server.signUp()];
  await ok(fan.put(`/users/${author.id}/follow`));
  const story = await share(author);
  expect(Date.parse(story.expiresAt) - Date.parse(story.createdAt)).toBe(86_400_000);
  await server.advance(86_400 - 600);
  expect((await ok(fan.get('/stories'))).items).toMatchObject([
    { author: { id: author.id }, stories: [{ id: story.id }] },
  ]);
  await server.advance(600);
  expect((await ok(fan.get('/stories'))).items).toEqual([]);
  expect((await fan.get(story.mediaUrl)).status).toBe(404);
  expect(await Array.fromAsync(fileStore(server.ctx).keys())).toEqual([]);
});

test('the tray groups by author, latest first, and remembers what was seen', async () => {
  const [one, two, stranger, fan] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  for (const author of [one, two]) await ok(fan.put(`/users/${author.id}/follow`));
  const [first, second, third] = [
    await share(one),
    await share(two),
    await share(one),
    await share(stranger),
  ];
  await ok(fan.put(`/stories/${first.id}/seen`));
  const page = await ok(fan.get('/stories?limit=1'));
  expect(page.items).toMatchObject([
    {
      stories: [
        { id: first.id, seenByMe: true },
        { id: third.id, seenByMe: false },
      ],
    },
  ]);
  expect(await ok(fan.get(`/stories?cursor=${page.nextCursor}`))).toMatchObject({
    items: [{ stories: [{ id: second.id }] }],
    nextCursor: null,
  });

  expect((await fan.delete(`/stories/${second.id}`)).status).toBe(403);
  await ok(two.delete(`/stories/${second.id}`));
  expect((await ok(fan.get('/stories'))).items).toHaveLength(1);
});
