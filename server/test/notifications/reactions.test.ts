import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { alertsOf, say, showcase } from '../comments/support.ts';

const server = await serverForFile();
const WEEK = 7 * 86_400;

async function readAll(person) {
  await ok(
    person.post('/notifications/read', { upToId: (await ok(person.get('/notifications'))).items[0].id }),
  );
}

test('likes of a piece share one alert, which shows it, opens it, and moves up with each', async () => {
  const { owner, ann, bob, item, paths } = await showcase(server);
  const socket = await server.connect(owner);
  await Promise.all([ann, bob].map((fan) => ok(fan.put(`${paths.item}/like`))));
  await ok(ann.put(`${paths.collection}/follow`));
  await ok((await server.signUp()).put(`${paths.item}/like`));
  expect((await ok(owner.get('/notifications'))).items).toMatchObject([
    { text: '3 people liked Reef King', refId: item.id, link: paths.item, photoUrl: item.photoUrls[0] },
    { text: `${ann.handle} followed Tides`, link: paths.collection },
  ]);
  expect(await ok(owner.get('/notifications/unread'))).toEqual({ count: 2 });
  await expect.poll(() => socket.received.at(-1)?.payload.text).toBe('3 people liked Reef King');
});

test('liking or following again, after taking it back, does not alert again', async () => {
  const { owner, ann, bob, paths } = await showcase(server);
  const gestures = [`${paths.item}/like`, `${paths.pickups}/like`, `${paths.collection}/follow`];
  for (const path of gestures) await ok(ann.put(path));
  await readAll(owner);
  for (const path of gestures) for (const method of ['DELETE', 'PUT']) await ok(ann.send(method, path));
  await ok(owner.put(`${paths.post}/like`));
  expect(await ok(owner.get('/notifications/unread'))).toEqual({ count: 0 });
  await ok(bob.put(`${paths.pickups}/like`));
  expect((await alertsOf(owner))[0]).toBe(`${bob.handle} liked your pickups in Tides`);
});

test('one comment alerts each person once, and each kind has its switch', async () => {
  const { owner, ann, bob, paths } = await showcase(server);
  const first = await say(owner, paths.post, 'Ask me anything');
  const everything = async () => {
    await say(ann, paths.post, `@${owner.handle} @${bob.handle} hello`, first);
    await say(ann, paths.item, `@${owner.handle} this one`);
    await say(ann, paths.collection, 'All of it');
    await ok(ann.put(`${paths.item}/like`));
    await ok(ann.put(`${paths.collection}/follow`));
  };
  const kinds = ['collection_follow', 'like', 'comment', 'mention', 'reply'];
  const turn = (on) =>
    ok(owner.patch('/notifications/settings', Object.fromEntries(kinds.map((kind) => [kind, on]))));
  await turn(false);
  await everything();
  expect(await alertsOf(owner)).toEqual([]);
  await turn(true);
  await everything();
  expect((await ok(owner.get('/notifications'))).items.map(({ kind }) => kind)).toEqual(kinds);
  expect(await alertsOf(bob)).toEqual([`${ann.handle} mentioned you on ${owner.handle}’s post`]);
});

test('likes and comments are mailed only in a weekly digest that is turned on, each once', async () => {
  const { owner, ann, bob, paths } = await showcase(server);
  const outbox = async () => (await ok(owner.get('/local/outbox'))).items;
  await ok(bob.put(`${paths.collection}/follow`));
  await server.advance(WEEK + 1);
  expect(await outbox()).toEqual([]);

  await readAll(owner);
  await ok(owner.patch('/notifications/mail', { digest: true }));
  for (const fan of [ann, bob]) await ok(fan.put(`${paths.item}/like`));
  await say(ann, paths.post, 'Nice');
  await server.advance(WEEK - 3600);
  expect(await outbox()).toEqual([]);
  await server.advance(3601);
  await server.advance(WEEK + 1);
  const [digest, ...more] = await outbox();
  expect(more).toEqual([]);
  expect(digest.text.split('\n').filter((line) => line && !line.startsWith('http'))).toEqual([
    `${ann.handle} commented on your post`,
    '2 people liked Reef King',
    'To stop these emails:',
  ]);
  await fetch(server.url + /\/unsubscribe\/\S+/.exec(digest.text)[0], { method: 'POST' });
  expect(await ok(owner.get('/notifications/mail'))).toMatchObject({ alerts: true, digest: false });
});
