import { COMMENT_LIMITS } from '@vitrine/domain/social/comments';
import { expect, test } from 'vitest';
import { newModerator } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { decide, report } from '../moderation/support.ts';
import { alertsOf, say, showcase, textsAt } from './support.ts';

const server = await serverForFile();
const threadAt = (person, path) => textsAt(person, `${path}/comments`);
const tryToSay = async (person, path, body = { text: 'Hello' }) =>
  (await person.post(`${path}/comments`, body)).status;

test.each(['item', 'collection', 'post', 'pickups'])(
  '%s: comments have one level of replies',
  async (kind) => {
    const { owner, ann, bob, paths } = await showcase(server);
    const path = paths[kind];
    const first = await say(ann, path, 'So clean');
    await say(bob, path, "<b>Trade?</b> '; -- =1+1");
    const reply = await say(owner, path, 'Thanks', first);
    expect((await say(ann, path, 'Welcome', reply)).parentId).toBe(first.id);

    const page = await ok(bob.get(`${path}/comments?limit=2`));
    expect(page.items).toMatchObject([
      { text: 'So clean', author: { handle: ann.handle } },
      { text: 'Thanks' },
    ]);
    expect(await textsAt(bob, `${path}/comments?cursor=${page.nextCursor}`)).toEqual([
      'Welcome',
      "<b>Trade?</b> '; -- =1+1",
    ]);
    const preview = { commentCount: 4, latestComment: { handle: bob.handle } };
    expect(await ok(bob.get(`${path}/comments/summary`))).toMatchObject(preview);
    if (path.startsWith('/posts')) expect(await ok(bob.get(path))).toMatchObject(preview);
  },
);

test('a comment is 1 to 1,000 characters, answers one on the same subject, and is made once when retried', async () => {
  const { ann, paths } = await showcase(server);
  const elsewhere = await say(ann, paths.post, 'x'.repeat(1000));
  for (const text of [' \n', 'x'.repeat(1001), Array.from({ length: 11 }, (_, n) => `@person${n}`).join(' ')])
    expect(await tryToSay(ann, paths.item, { text })).toBe(422);
  expect(await tryToSay(ann, paths.item, { text: 'Hi', parentId: elsewhere.id })).toBe(404);
  const send = () => ann.post(`${paths.item}/comments`, { text: 'Once' }, { 'idempotency-key': 'one' });
  await Promise.all([send(), send()]);
  expect(await threadAt(ann, paths.item)).toEqual(['Once']);
});

test('comments are rate-limited, across subjects', async () => {
  const { owner, paths } = await showcase(server);
  for (let count = 0; count < COMMENT_LIMITS.perHour; count++) await say(owner, paths.post, 'Again');
  expect(await tryToSay(owner, paths.item)).toBe(429);
  await server.advance(3601);
  expect(await tryToSay(owner, paths.item)).toBe(201);
});

test.each([
  ['made private', (owner, path) => owner.patch(path, { visibility: 'private' })],
  ['made link-only', (owner, path) => owner.patch(path, { visibility: 'link' })],
  ['trashed', (owner, path) => owner.delete(path)],
])('comments and alerts go when the collection is %s', async (_, hide) => {
  const { owner, ann, paths } = await showcase(server);
  const subjects = [paths.item, paths.collection, paths.pickups];
  for (const path of subjects) await say(owner, path, 'Thanks', await say(ann, path, 'So clean'));
  expect(await alertsOf(ann)).toHaveLength(3);
  await ok(hide(owner, paths.collection));
  for (const path of subjects)
    expect([(await ann.get(`${path}/comments`)).status, await tryToSay(ann, path)]).toEqual([404, 404]);
  expect([await alertsOf(ann), await ok(ann.get('/notifications/unread'))]).toEqual([[], { count: 0 }]);
});

test("a block hides comments between the two, and the owner's block hides them from everyone", async () => {
  const { owner, ann, bob, paths } = await showcase(server);
  await say(owner, paths.item, 'No', await say(ann, paths.item, 'Fake'));
  await say(bob, paths.item, 'Lovely');
  await ok(ann.put(`/users/${bob.id}/block`));
  expect([await threadAt(ann, paths.item), await threadAt(bob, paths.item)]).toEqual([
    ['Fake', 'No'],
    ['Lovely'],
  ]);
  await ok(owner.put(`/users/${ann.id}/block`));
  expect(await threadAt(server.nobody, paths.item)).toEqual(['Lovely']);
  expect(await alertsOf(owner)).toEqual([`${bob.handle} commented on Reef King`]);
});

test('the author or the owner deletes a comment, with its replies and alerts', async () => {
  const { owner, ann, bob, paths } = await showcase(server);
  const [hers, his] = [await say(ann, paths.item, 'One'), await say(bob, paths.item, 'Two')];
  await say(bob, paths.item, 'Reply', hers);
  expect((await bob.delete(`/comments/${hers.id}`)).status).toBe(403);
  await ok(ann.delete(`/comments/${hers.id}`));
  await ok(owner.delete(`/comments/${his.id}`));
  expect([await threadAt(owner, paths.item), await alertsOf(owner), await alertsOf(ann)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('the owner closes comments on one thing, or on a collection with all that is in it', async () => {
  const { owner, ann, paths } = await showcase(server);
  const tries = () =>
    Promise.all([paths.item, paths.collection, paths.pickups, paths.post].map((path) => tryToSay(ann, path)));
  await say(ann, paths.item, 'Before');
  expect((await ann.put(`${paths.item}/comments/closed`)).status).toBe(403);
  await ok(owner.put(`${paths.item}/comments/closed`));
  expect(await tries()).toEqual([409, 201, 201, 201]);
  expect(await threadAt(ann, paths.item)).toEqual(['Before']);
  await ok(owner.delete(`${paths.item}/comments/closed`));
  expect(await tries()).toEqual([201, 201, 201, 201]);
  await ok(owner.put(`${paths.collection}/comments/closed`));
  expect(await tries()).toEqual([409, 409, 409, 201]);
});

test.each(['remove', 'suspend'])(
  'a reported comment is gone when a moderator decides to %s',
  async (action) => {
    const { ann, bob, paths } = await showcase(server);
    const { id } = await say(ann, paths.item, 'Buy followers');
    const filed = await ok(report(bob, 'comment', id));
    const moderator = await newModerator(server);
    expect((await ok(moderator.get('/moderation/reports'))).items).toMatchObject([
      { content: { text: 'Buy followers' } },
    ]);
    await ok(decide(moderator, filed, action, 'Spam'));
    expect(await threadAt(bob, paths.item)).toEqual([]);
  },
);

test('a mention reaches only someone who can open the subject, then or later', async () => {
  const { owner, ann, paths } = await showcase(server, { visibility: 'private' });
  const comment = await say(owner, paths.item, `For @${ann.handle.toUpperCase()} and @nobody_at_all`);
  expect(comment.mentions).toEqual([{ id: ann.id, handle: ann.handle }]);
  await ok(owner.patch(paths.collection, { visibility: 'community' }));
  expect(await alertsOf(ann)).toEqual([]);
  await say(owner, paths.item, `Now look, @${ann.handle}!`);
  expect(await alertsOf(ann)).toEqual([`${owner.handle} mentioned you on Reef King`]);
});

test('someone who came by link hears of an answer until the link is renewed, and a mention hands out no key', async () => {
  const { owner, ann, bob, shelf, item, paths } = await showcase(server, { visibility: 'link' });
  const key = new URL(shelf.shareUrl).search;
  const hers = await ok(ann.post(`${paths.item}/comments${key}`, { text: `@${bob.handle} look` }));
  await say(owner, paths.item, 'Thanks', hers);
  expect((await ok(ann.get('/notifications'))).items).toMatchObject([
    { link: `/comments/item/${item.id}${key}` },
  ]);
  expect(await alertsOf(bob)).toEqual([]);
  await ok(owner.post(`${paths.collection}/link`));
  expect(await alertsOf(ann)).toEqual([]);
});

test('comments follow an item into its twin, and back with their replies on Undo', async () => {
  const { owner, ann, shelf, paths } = await showcase(server);
  const twin = `/items/${(await owner.addItem(shelf.id, { title: 'Reef King' })).id}`;
  await say(ann, paths.item, 'On the first');
  const second = await say(ann, twin, 'On the second');
  const { undoId } = await ok(owner.post(`${paths.collection}/combine`));
  await say(owner, paths.item, 'Answer', second);
  await ok(owner.post(`/me/bulk-actions/${undoId}/undo`));
  expect([await threadAt(ann, paths.item), await threadAt(ann, twin)]).toEqual([
    ['On the first'],
    ['On the second', 'Answer'],
  ]);
});
