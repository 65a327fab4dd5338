import { TargetKind } from '@vitrine/domain/safety/moderation';
import { expect, test } from 'vitest';
import { findReportable } from '#features/accounts/public.ts';
import { alerts, DAY, newModerator } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { decide, report } from './support.ts';

const server = await serverForFile();
const moderator = await newModerator(server);

const two = () => Promise.all([server.signUp(), server.signUp()]);
const status = async (url) => (await server.nobody.get(url)).status;
const reportsOf = async ({ id }) =>
  (await ok(moderator.get('/moderation/reports?limit=100'))).items.filter(({ targetId }) => targetId === id);
const isStored = async (url) =>
  (await server.sql('select from media where id = $1', [url.split('/')[2]])).length > 0;

test('every kind that can be reported has an area that reads and removes it', async () => {
  for (const kind of TargetKind.options)
    expect(Object.keys(await findReportable(server.ctx, kind)).sort()).toEqual(['read', 'remove']);
});

test('a second report about a live leaves the first, and each waits for its own decision', async () => {
  const [host, fan] = await two();
  const live = await ok(host.post('/lives', { title: 'Mail day', canStream: false }));
  await ok(report(fan, 'live', live.id, { reason: 'They wrote: “I know where you live”' }));
  const second = await ok(report(fan, 'live', live.id, { reason: 'Also spam' }));
  expect(await reportsOf(live)).toMatchObject([
    { reason: 'They wrote: “I know where you live”' },
    { reason: 'Also spam' },
  ]);
  await ok(decide(moderator, second, 'remove', 'It is spam.'));
  expect(await reportsOf(live)).toMatchObject([{ reason: 'They wrote: “I know where you live”' }]);
  expect(await alerts(host, 'removed')).toMatchObject([
    { text: 'A moderator removed your live “Mail day”. It is spam.' },
  ]);
});

const WAYS_TO_GO = {
  async 'an expired story'(author, url) {
    const thing = await ok(author.post('/stories', { mediaUrl: url, kind: 'photo' }));
    return { kind: 'story', thing, go: () => server.advance(DAY) };
  },
  async 'a deleted post'(author, url) {
    const thing = await ok(author.post('/posts', { caption: '', media: [{ url, kind: 'photo' }] }));
    return { kind: 'post', thing, go: () => ok(author.delete(`/posts/${thing.id}`)) };
  },
  async "an item's replaced photo"(author, url) {
    const thing = await author.addItem((await author.addCollection()).id, { photoUrls: [url] });
    const photoUrls = [await author.addPhoto()];
    return { kind: 'item', thing, go: () => ok(author.patch(`/items/${thing.id}`, { photoUrls })) };
  },
};

test.each(Object.keys(WAYS_TO_GO))('%s stays for moderators only, until the decision', async (way) => {
  const [author, reader] = await two();
  const url = await author.addPhoto();
  const { kind, thing, go } = await WAYS_TO_GO[way](author, url);
  const filed = await ok(report(reader, kind, thing.id));
  await go();
  expect(await status(url)).toBe(404);
  await server.advance(40 * DAY);
  const [{ content }] = await reportsOf(thing);
  expect(await status(content.media[0].url)).toBe(200);

  await ok(decide(moderator, filed, 'dismiss'));
  expect(await status(content.media[0].url)).toBe(404);
  await server.advance(1);
  expect(await isStored(url)).toBe(false);
});

test("the author's purge takes the report and its evidence", async () => {
  const [author, reader] = await two();
  const url = await author.addPhoto();
  const { thing } = await WAYS_TO_GO['a deleted post'](author, url);
  await ok(report(reader, 'post', thing.id));
  await ok(author.post('/me/deletion'));
  await server.advance(30 * DAY);
  expect([await reportsOf(thing), await isStored(url)]).toEqual([[], false]);
});

test('a suspension can follow a removal, and the author is told what and why, but not the complaint', async () => {
  const [author, reader] = await two();
  const post = await ok(author.post('/posts', { caption: 'Buy followers' }));
  const filed = await ok(report(reader, 'post', post.id, { reason: 'My neighbour again' }));
  await ok(decide(moderator, filed, 'remove'));
  const log = async () => (await ok(moderator.get('/moderation/actions?limit=2'))).items;
  expect((await log())[0]).toMatchObject({ action: 'remove', reportId: filed.id, canSuspend: true });

  for (let tap = 0; tap < 2; tap++) await ok(decide(moderator, filed, 'suspend', 'It is spam.'));
  expect(await log()).toMatchObject([{ action: 'suspend' }, { action: 'remove', canSuspend: false }]);
  expect(await ok(author.get('/me/suspension'))).toMatchObject({
    about: 'post “Buy followers”',
    reason: 'It is spam.',
  });

  await ok(moderator.delete(`/moderation/suspensions/${author.id}`));
  expect((await author.get('/me/suspension')).status).toBe(404);
  expect((await ok(author.get('/notifications'))).items.map(({ text }) => text)).toEqual([
    'A moderator lifted your suspension.',
    'A moderator suspended your account over your post “Buy followers”. It is spam.',
    "A moderator removed your post “Buy followers”. It was reported, and found to break the community's rules.",
  ]);
});

test.each(['an expired story', 'a deleted post'])(
  "%s leaves a public item's photo URL working, and ends a private item's",
  async (way) => {
    const author = await server.signUp();
    for (const [visibility, expected] of Object.entries({ community: 200, private: 404 })) {
      const { photoUrls } = await author.addItem((await author.addCollection({ visibility })).id);
      await (await WAYS_TO_GO[way](author, photoUrls[0])).go();
      expect(await status(photoUrls[0])).toBe(expected);
    }
  },
);
