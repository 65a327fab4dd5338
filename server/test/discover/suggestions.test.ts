import { afterEach, beforeEach, expect, test } from 'vitest';
import { ok, startTestServer } from '#test/server.ts';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.stop());

const MINE = { interests: ['comics', 'games', 'toys'] };
const UNLIKE = { interests: ['trading_cards', 'vinyl_figures', 'other'] };
const suggested = async (viewer) =>
  (await ok(viewer.get('/suggestions'))).items.map(({ handle, reason }) => `${handle}: ${reason}`);
const keep = async (collector, category, visibility = 'community') =>
  collector.addItem((await collector.addCollection({ visibility })).id, { category });

test('interests, kinds kept and follows each count, and the reason is given', async () => {
  const me = await server.signUp('mara', MINE);
  const tovi = await server.signUp('tovi', MINE);
  const twin = await server.signUp('twin', MINE);
  const keeper = await server.signUp('keeper', UNLIKE);
  const friend = await server.signUp('friend', UNLIKE);
  const fan = await server.signUp('fan', UNLIKE);
  const secretive = await server.signUp('secretive', UNLIKE);
  await server.signUp('near', { interests: ['comics', 'other', 'vinyl_figures'] });
  await keep(me, 'comics');
  await keep(keeper, 'comics');
  await keep(secretive, 'comics', 'private');
  await keep(secretive, 'comics', 'link');
  for (const [follower, followee] of [
    [me, tovi],
    [tovi, friend],
    [fan, tovi],
  ])
    await ok(follower.put(`/users/${followee.id}/follow`));

  const expected = [
    'twin: 3 shared interests',
    'friend: Followed by tovi',
    'keeper: Also keeps comics',
    'near: 1 shared interest',
    'fan: Also follows tovi',
    'secretive: Collects other kinds',
  ];
  expect(await suggested(me)).toEqual(expected);

  const first = await ok(me.get('/suggestions?limit=4'));
  const rest = await ok(me.get(`/suggestions?cursor=${first.nextCursor}`));
  expect(rest.items.map(({ handle }) => handle)).toEqual(['fan', 'secretive']);

  await ok(me.put(`/users/${twin.id}/block`));
  await ok(friend.put(`/users/${me.id}/block`));
  await server.sql('update users set suspended = true where id = $1', [keeper.id]);
  expect(await suggested(me)).toEqual(expected.slice(3));
});

test('an early member with the same interests is found among thousands of later ones', async () => {
  await server.signUp('veteran', MINE);
  await server.sql(`insert into users (id, auth_id, handle, display_name, interests, created_at)
    select uuidv7(), uuidv7(), 'later_' || n, 'Later', '{comics,other,vinyl_figures}', now() from generate_series(1, 3000) n`);
  expect((await suggested(await server.signUp('mara', MINE)))[0]).toBe('veteran: 3 shared interests');
});

test('sets that one tracks or owns suggest collectors and collections, by what is on public show', async () => {
  const me = await server.signUp('mara', MINE);
  await ok(me.post('/checklists', { name: 'Tides', category: 'trading_cards', range: '1-102' }));
  async function show(collector, set, visibility = 'community') {
    const { id } = await collector.addCollection({ name: `${collector.handle} ${visibility}`, visibility });
    return collector.addItem(id, { details: { set, number: '4' } });
  }
  const person = (handle) => server.signUp(handle, UNLIKE);
  await show(me, 'Embers', 'private');
  await show(await person('tidal'), 'TIDES');
  const followed = await show(await person('ember'), 'Embers');
  const [secretive, seller, pest] = [await person('secretive'), await person('seller'), await person('pest')];
  for (const visibility of ['private', 'link']) await show(secretive, 'Tides', visibility);
  await ok(seller.delete(`/items/${(await show(seller, 'Tides')).id}`));
  await show(pest, 'Tides');
  await ok(pest.put(`/users/${me.id}/block`));

  expect((await suggested(me)).filter((line) => line.includes('Also'))).toEqual([
    'ember: Also collects Embers',
    'tidal: Also collects Tides',
  ]);
  const collections = async () =>
    (await ok(me.get('/suggestions/collections'))).collections.map(
      ({ name, reason }) => `${name}: ${reason}`,
    );
  expect(await collections()).toEqual([
    'tidal community: Has Tides, which you track',
    'ember community: Has Embers, which you collect',
  ]);
  await ok(me.put(`/collections/${followed.collectionId}/follow`));
  expect(await collections()).toHaveLength(1);
});
