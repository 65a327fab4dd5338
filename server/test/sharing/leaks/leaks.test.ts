import { beforeAll, describe, expect, test, vi } from 'vitest';
import { newModerator } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { markersIn, SECRET, SECRET_COLOR } from './markers.ts';
import { listOperations, walk, walkOperation } from './walk.ts';
import { createWorld, OUTSIDERS } from './world.ts';

vi.setConfig({ testTimeout: 600_000, hookTimeout: 600_000 });

const UNUSED_ID = '01900000-0000-7000-8000-000000000000';
const ROLES = Object.keys(OUTSIDERS);

const server = await serverForFile();
const world = await createWorld(server);
const { owner, publicIds, hiddenIds, photoIds } = world;
// That switch would cut the processor off, and the payment routes would then be walked in vain.
const operations = (await listOperations(server.nobody)).filter(
  ({ path }) => path !== '/local/payments/outage',
);
const reads = operations.filter(({ method }) => method === 'GET');
const readsOf = (pattern) => reads.filter(({ path }) => pattern.test(path));
const PUBLIC_PAGES = /^\/[ciu]\//;

const clients = {};
const sockets = {};
const before = {};

const leaks = (replies) =>
  replies.flatMap(({ request, text }) =>
    markersIn(text, world.markers(), request).map((marker) => `${request} gave ${marker}`),
  );
const crashes = (replies) => replies.filter(({ status }) => status >= 500).map(({ request }) => request);
function changed(earlier, later) {
  const digests = new Map(later.map(({ request, digest }) => [request, digest]));
  return earlier
    .filter(({ request, digest }) => digests.get(request) !== digest)
    .map(({ request }) => request);
}

/** The replies for an id that never was, once for each hidden id. */
function asIfHidden(replies) {
  // As a cursor, an id is only a place in time.
  const unused = replies.filter(
    ({ request }) => request.includes(UNUSED_ID) && !/(cursor|until)=/.test(request),
  );
  return hiddenIds.flatMap((id) =>
    unused.map((reply) => ({ ...reply, request: reply.request.replaceAll(UNUSED_ID, id) })),
  );
}

let ownersReplies;
const ownersWalk = () => (ownersReplies ??= walk(owner, reads, [...publicIds, ...hiddenIds], photoIds));

beforeAll(async () => {
  for (const role of ROLES) clients[role] = await OUTSIDERS[role](server, world);
  // Someone who keeps what the owner keeps in secret would be the first to get a telling suggestion.
  await clients.stranger.addItem((await clients.stranger.addCollection()).id, { category: 'toys' });
  for (const role of ROLES) {
    before[role] = await walk(clients[role], reads, publicIds, photoIds);
    if (role !== 'nobody') sockets[role] = await server.connect(clients[role]);
  }
  await world.plantSecrets();
});

describe.each(ROLES)('reading as %s', (role) => {
  let replies;
  beforeAll(async () => {
    replies = await walk(clients[role], reads, [...publicIds, ...hiddenIds, UNUSED_ID], photoIds);
  });

  test('gives no marker', () => {
    expect(leaks(replies)).toEqual([]);
    expect(crashes(replies)).toEqual([]);
  });

  test('gives what it gave before there were secrets, so none can be inferred', () => {
    expect(changed(before[role], replies)).toEqual([]);
  });

  test('answers for what is hidden as for what never was', () => {
    expect(changed(asIfHidden(replies), replies)).toEqual([]);
  });
});

test('the owner gets no marker from a public page, from Discover or when viewing as a visitor', async () => {
  const replies = await ownersWalk();
  const isOutward = ({ request }) =>
    PUBLIC_PAGES.test(request.slice('GET '.length)) ||
    request.includes('as=visitor') ||
    request.startsWith('GET /search');
  // A listing is its seller's own wherever it turns up, reserve included.
  expect(
    leaks(replies.filter(isOutward)).filter((leak) => !/^GET \/search.* gave :7654321$/.test(leak)),
  ).toEqual([]);

  // The same walk does find the secrets where they belong, in JSON and inside archives.
  const found = leaks(replies);
  const expected = [
    ...['note', 'fieldname', 'privatetitle', 'linktag', 'street', 'message', 'file'].map(
      (name) => `gave ${SECRET}${name}`,
    ),
    `export?format=xlsx gave ${SECRET}note`,
    `export?format=zip gave ${SECRET_COLOR}`,
    'gave :7654321',
    '/sales gave :5432198',
  ];
  expect(expected.filter((ending) => !found.some((leak) => leak.endsWith(ending)))).toEqual([]);
});

test('a moderator gets the reason of a report, which its subject does not, and no other marker', async () => {
  const ids = [...publicIds, ...hiddenIds];
  const replies = await walk(await newModerator(server), reads, ids, photoIds);
  const [{ id }] = await server.sql('select id from reports');
  expect(new Set(leaks(replies).map((leak) => leak.replace(/\?.* gave/, ' gave')))).toEqual(
    new Set([`${SECRET}reason`, id].map((marker) => `GET /moderation/reports gave ${marker}`)),
  );
  expect(leaks(await ownersWalk()).filter((leak) => leak.endsWith(`${SECRET}reason`))).toEqual([]);
});

test('the world holds something for every route that reads by id, so that none is walked in vain', async () => {
  const answered = (await ownersWalk()).filter(({ status }) => status !== 404).map(({ request }) => request);
  // The walk has no signature, without which a file rightly answers nobody.
  const unreached = readsOf(/^(?!\/media\/).*\{id\}/).filter(({ path }) => {
    const pattern = new RegExp(`^GET ${path.replace(/\{\w+\}/g, '[^/]+')}(\\?|$)`);
    return !answered.some((request) => pattern.test(request));
  });
  expect(
    unreached.map(({ path }) => path),
    'add one to createWorld',
  ).toEqual([]);
});

test('the walk fails when something does leak', async () => {
  const [plain] = world.items;
  const rerun = (pattern) => walk(clients.stranger, readsOf(pattern), publicIds, photoIds);
  await server.sql('update collections set cover_id = $1 where id = $2', [photoIds.at(-1), world.shop.id]);
  await server.sql("update items set notes = private ->> 'note' where id = $1", [plain.id]);
  await server.sql('update collections set item_count = item_count + 1 where id = $1', [world.shop.id]);
  expect(leaks(await rerun(PUBLIC_PAGES))).toEqual(
    expect.arrayContaining([
      `GET /c/${world.shop.id}/share.jpg gave ${SECRET_COLOR}`,
      `GET /i/${plain.id} gave ${SECRET}note`,
    ]),
  );
  await server.sql('update collections set cover_id = null where id = $1', [world.shop.id]);
  await server.sql("update items set notes = '' where id = $1", [plain.id]);
  expect(changed(await rerun(/^\/collections\/\{id\}$/), before.stranger)).toContain(
    `GET /collections/${world.shop.id}`,
  );
  await server.sql('update collections set item_count = item_count - 1 where id = $1', [world.shop.id]);
});

test('no socket event carries a marker', async () => {
  await Promise.all(
    Object.values(sockets).map((socket) =>
      socket.emitWithAck('listings:follow', { ids: [...publicIds, ...hiddenIds] }),
    ),
  );
  await ok(clients.follower.post(`/listings/${world.auction.id}/bids`, { amountCents: 1000 }));
  await ok(clients.stranger.post(`/listings/${world.auction.id}/bids`, { amountCents: 2000 }));
  await vi.waitFor(
    () =>
      expect(sockets.follower.received.map(({ event }) => event)).toEqual(
        expect.arrayContaining(['bid:new', 'outbid']),
      ),
    60_000,
  );
  for (const { received } of Object.values(sockets))
    expect(markersIn(JSON.stringify(received), world.markers())).toEqual([]);
});

test.each(ROLES)(
  'no write as %s gives a marker, or tells what is hidden from what never was',
  async (role) => {
    const replies = [];
    for (const operation of operations.filter(({ method }) => method !== 'GET')) {
      // A new person each time, since a write can sign out, block or unfollow.
      const client = await OUTSIDERS[role](server, world);
      replies.push(
        ...(await walkOperation(client, operation, [UNUSED_ID, ...hiddenIds, ...publicIds], photoIds)),
      );
    }
    const statuses = replies.map(({ request, status }) => ({ request, digest: status }));
    expect(changed(asIfHidden(statuses), statuses)).toEqual([]);
    expect(leaks(replies)).toEqual([]);
    expect(crashes(replies)).toEqual([]);
  },
);
