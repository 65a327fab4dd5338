import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, idsOf } from '../arranging/support.ts';
import { finish, manyRows, upload } from '../imports/support.ts';

const server = await serverForFile();
const HOUR = 3600;

const feedOf = async (person) => (await ok(person.get('/feed'))).items;
const countsFor = async (person) => (await feedOf(person)).map(({ pickups }) => pickups.count);

async function followed(facts = {}) {
  const [owner, fan] = [await arranger(server), await server.signUp()];
  await ok(fan.put(`/users/${owner.id}/follow`));
  const shelf = await owner.addCollection({ name: 'Tides master set', ...facts });
  return { owner, fan, shelf, change: (changes) => ok(owner.patch(`/collections/${shelf.id}`, changes)) };
}

test("an hour's additions are one card, among the posts, for followers of the collection or of its owner", async () => {
  const { owner, fan, shelf } = await followed();
  const [ofShelf, ofBoth] = [await server.signUp(), await server.signUp()];
  for (const person of [ofShelf, ofBoth]) await ok(person.put(`/collections/${shelf.id}/follow`));
  await ok(ofBoth.put(`/users/${owner.id}/follow`));
  const first = await owner.add(shelf);
  await server.advance(HOUR - 300);
  const second = await owner.add(shelf);
  const post = await ok(owner.post('/posts', { caption: 'Mail day' }));
  await server.advance(301);
  await owner.add(shelf);

  expect(await feedOf(fan)).toMatchObject([
    { authorId: owner.id, pickups: { count: 1 } },
    { id: post.id },
    {
      pickups: {
        collectionId: shelf.id,
        name: shelf.name,
        count: 2,
        items: [{ id: second.id }, { id: first.id }],
      },
    },
  ]);
  expect(await feedOf(ofBoth)).toEqual(await feedOf(fan));
  expect(await countsFor(ofShelf)).toEqual([1, 2]);
  expect(idsOf(await feedOf(owner))).toEqual([post.id]);
  expect(idsOf((await ok(fan.get(`/users/${owner.id}/posts`))).items)).toEqual([post.id]);
});

test('pieces added at the same moment share a card, which lists them all in pages', async () => {
  const { owner, fan, shelf } = await followed();
  const added = await Promise.all(Array.from({ length: 14 }, () => owner.add(shelf)));
  expect(await countsFor(fan)).toEqual([14]);
  const path = `/posts/${(await feedOf(fan))[0].id}/items?limit=8`;
  const page = await ok(fan.get(path));
  const rest = await ok(fan.get(`${path}&cursor=${page.nextCursor}`));
  expect(idsOf(page.items, rest.items).sort()).toEqual(idsOf(added).sort());
});

test('a piece that is trashed, hidden or sold leaves the card, and the last one takes the card along', async () => {
  const { owner, fan, shelf } = await followed();
  const [trashed, hidden, sold] = [await owner.add(shelf), await owner.add(shelf), await owner.add(shelf)];
  const [card] = await feedOf(fan);
  await ok(owner.delete(`/items/${trashed.id}`));
  await owner.edit(hidden, { collectionId: (await owner.addCollection({ visibility: 'private' })).id });
  expect(await feedOf(fan)).toMatchObject([{ pickups: { count: 1, items: [{ id: sold.id }] } }]);
  await ok(owner.post(`/items/${sold.id}/sales`, {}));
  expect(await feedOf(fan)).toEqual([]);
  expect((await fan.get(`/posts/${card.id}`)).status).toBe(404);
  await ok(owner.bulk({ ids: [trashed.id], action: 'restore' }));
  expect(idsOf(await feedOf(fan))).toEqual([card.id]);
});

test.each([
  [{ visibility: 'private' }, { visibility: 'community' }],
  [{ visibility: 'link' }, { visibility: 'community' }],
  [{ pickups: false }, { pickups: true }],
])('what is added under %o is never announced', async (quiet, loud) => {
  const { owner, fan, shelf, change } = await followed(quiet);
  await owner.add(shelf);
  await change(loud);
  expect(await feedOf(fan)).toEqual([]);
  const announced = await owner.add(shelf);
  await change(quiet);
  await owner.add(shelf);
  expect(await feedOf(fan)).toEqual([]);
  await change(loud);
  const later = await owner.add(shelf);
  expect((await feedOf(fan)).flatMap(({ pickups }) => idsOf(pickups.items))).toEqual(idsOf(later, announced));
});

test('an import is one card, a bulk move is one card, and its Undo is none', async () => {
  const { owner, fan, shelf } = await followed();
  await finish(server, owner, (await ok(upload(owner, manyRows(2500)))).id, { collectionId: shelf.id });
  const before = await feedOf(fan);
  expect(await countsFor(fan)).toEqual([2500]);
  await server.advance(2 * HOUR);
  const { id: collectionId } = await owner.addCollection();
  const move = await ok(owner.bulk({ ids: idsOf(await owner.itemsIn(shelf)), action: 'move', collectionId }));
  expect(await countsFor(fan)).toEqual([100, 2400]);
  await ok(owner.undo(move));
  expect(await feedOf(fan)).toEqual(before);
});

test('any mix of posts, pickups and hidden cards pages in order, with none lost or repeated', async () => {
  const fan = await server.signUp();
  const sources = [];
  for (let index = 0; index < 9; index++) {
    const owner = await arranger(server);
    await ok(fan.put(`/users/${owner.id}/follow`));
    sources.push(owner);
  }
  const deed = fc.tuple(
    fc.constantFrom(...sources),
    fc.constantFrom('post', 'pickup', 'hidden', 'hidden', 'hidden'),
  );
  const expected = [];
  for (const [owner, kind] of await fc.sample(deed, { seed: 18, numRuns: 60 })) {
    if (kind === 'post') {
      expected.unshift((await ok(owner.post('/posts', { caption: 'Hello' }))).id);
      continue;
    }
    const item = await owner.add(await owner.addCollection());
    if (kind === 'hidden') await ok(owner.delete(`/items/${item.id}`));
    else expected.unshift(item.id);
  }
  for (const limit of [1, 7]) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(fan.get(`/feed?limit=${limit}&cursor=${cursor}`));
      seen.push(...page.items.map(({ id, pickups }) => pickups?.items[0].id ?? id));
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(expected);
  }
});

test("a card has the set's progress in public pieces, and leads with what each viewer wants", async () => {
  const { owner, fan, shelf } = await followed();
  const category = 'trading_cards';
  const { id } = await ok(
    owner.post('/checklists', { name: 'Tides', category, shared: true, range: '1-102' }),
  );
  const card = (number) => ({ title: 'Reef King', details: { set: 'Tides', number: String(number) } });
  await owner.add(await owner.addCollection({ visibility: 'private' }), card(50));
  const wanted = await owner.add(shelf, card(1));
  for (let number = 2; number <= 14; number++) await owner.add(shelf, card(number));
  await ok(fan.post('/wants', { ...card(1), category }));

  const [{ id: postId, pickups }] = await feedOf(fan);
  expect(pickups.set).toEqual({ id, name: 'Tides', owned: 14, total: 102 });
  expect(pickups.items.slice(0, 2)).toMatchObject([{ id: wanted.id, wanted: true }, { wanted: false }]);
  const others = await ok((await server.signUp()).get(`/posts/${postId}`));
  expect(others.pickups.items.filter((item) => item.wanted)).toEqual([]);
});
