import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, fill, idsOf, refusal } from './support.ts';

const server = await serverForFile();
const owner = await arranger(server);

/** A collection with an item for each letter. */
async function binderOf(letters, facts = {}) {
  const collection = await owner.addCollection(facts);
  const path = `/collections/${collection.id}/pockets`;
  const items = Object.create(null);
  for (const title of letters) items[title] = await owner.add(collection, { title });
  return {
    ...collection,
    items,
    path,
    move: (title, pocket) => ok(owner.put(path, { moves: [{ itemId: items[title].id, pocket }] })),
    rearrange: (body) => ok(owner.post(path, body)),
  };
}

/** Each pocket's title, or a dot for a gap. */
async function drawn({ id }, viewer = owner) {
  const { items } = await ok(viewer.get(`/collections/${id}/items?sort=pocket&limit=100`));
  return items.reduce((line, { pocket, title }) => line.padEnd(pocket, '.') + title, '');
}

test('new items take the next pocket, or the empty one that they ask for', async () => {
  const binder = await binderOf('ab');
  expect(binder.items.b.pocket).toBe(1);
  expect((await owner.add(binder, { title: 'c', pocket: 4 })).pocket).toBe(4);
  expect((await owner.add(binder, { title: 'd', pocket: 0 })).pocket).toBe(5);
  expect(await drawn(binder, server.nobody)).toBe('ab..cd');
  expect(await owner.read(`/collections/${binder.id}`)).toMatchObject({ itemCount: 4, pocketCount: 6 });
});

test('items added, moved in and rearranged at the same moment get a pocket each', async () => {
  const [binder, other] = [await binderOf('ab'), await binderOf('cdef')];
  await Promise.all([
    ...[...'ghijkl'].map((title) => owner.add(binder, { title })),
    ...[...'cdef'].map((title) => owner.edit(other.items[title], { collectionId: binder.id })),
    binder.move('a', 1),
    binder.rearrange({ action: 'sort', sort: 'title' }),
  ]);
  expect([...(await drawn(binder))].sort().join('')).toBe('abcdefghijkl');
});

test('each rearrangement does what it says, and is undone', async () => {
  const binder = await binderOf('abcde');
  const insert = (title, pocket) =>
    binder.rearrange({ action: 'insert', itemId: binder.items[title].id, pocket });
  const steps = {
    cbade: () => binder.move('a', 2),
    'c.ade.b': () => binder.move('b', 6),
    'ecad..b': () => insert('e', 0),
    'caed..b': () => insert('e', 2),
    'c.aed..b': () => binder.rearrange({ action: 'open_gap', pocket: 1 }),
    'c.aed.b': () => binder.rearrange({ action: 'close_gap', pocket: 5 }),
    caedb: () => binder.rearrange({ action: 'sort', sort: 'pocket' }),
    edcba: () => binder.rearrange({ action: 'sort', sort: 'title', order: 'desc' }),
  };
  const history = [];
  for (const [expected, step] of Object.entries(steps)) {
    history.unshift([await drawn(binder), await step()]);
    expect(await drawn(binder)).toBe(expected);
  }
  for (const [before, done] of history) {
    await ok(owner.undo(done));
    expect(await drawn(binder)).toBe(before);
  }
  expect(await refusal(owner.undo(history[0][1]))).toBe('409 already_undone');
});

test('an undo leaves what was moved since', async () => {
  const binder = await binderOf('abc');
  const swap = await binder.move('a', 1);
  await binder.move('b', 4);
  expect(await ok(owner.undo(swap))).toMatchObject({ count: 1, kept: 1 });
  expect(await drawn(binder)).toBe('a.c.b');
});

test('a deleted or sold-out item leaves a gap, and returns to it unless it was filled', async () => {
  const binder = await binderOf('abcd');
  const { a, b, c } = binder.items;
  await ok(owner.bulk({ action: 'trash', ids: idsOf(a, b) }));
  await server.sql('update items set quantity = 0 where id = $1', [c.id]);
  expect(await drawn(binder)).toBe('...d');
  expect((await owner.read(`/collections/${binder.id}/items?sort=pocket&sold=true`)).items).toMatchObject([
    { pocket: null },
  ]);
  await binder.move('d', 0);
  await owner.edit(c, { quantity: 1 });
  await ok(owner.bulk({ action: 'restore', ids: idsOf(a, b) }));
  expect(await drawn(binder)).toBe('dbca');
});

test.each([
  [
    'move',
    (source, target) =>
      owner.bulk({ action: 'move', matching: { collectionId: source.id }, collectionId: target.id }),
  ],
  ['merge', (source, target) => owner.merge(source, target)],
])('a %s keeps the order, and its undo the very pockets', async (_name, send) => {
  const [source, target] = [await binderOf('abc'), await binderOf('x')];
  await source.move('a', 4);
  const done = await ok(send(source, target));
  expect(await drawn(target)).toBe('xbca');
  await ok(owner.undo(done));
  expect([await drawn(source), await drawn(target)]).toEqual(['.bc.a', 'x']);
});

test('a merge of thousands keeps their order', async () => {
  const [source, target] = [await binderOf(''), await binderOf('')];
  await fill(server, source, 4500);
  await source.rearrange({ action: 'sort', sort: 'title' });
  await ok(owner.merge(source, target));
  const inPlace = `select count(*)::int from pockets join items on id = item_id
    where pockets.collection_id = $1 and title = 'Card ' || pocket + 1`;
  expect(await server.sql(inPlace, [target.id])).toEqual([{ count: 4500 }]);
});

test('split pieces get a pocket, and the rest keep theirs', async () => {
  const [source, target] = [await binderOf('ab'), await binderOf('x')];
  await owner.edit(source.items.a, { quantity: 3 });
  const done = await ok(
    owner.bulk({ action: 'move', ids: idsOf(source.items.a), pieces: 2, collectionId: target.id }),
  );
  expect([await drawn(source), await drawn(target)]).toEqual(['ab', 'xa']);
  await ok(owner.undo(done));
  expect([await drawn(source), await drawn(target)]).toEqual(['ab', 'x']);
});

test('a page holds as many pockets as the owner chose', async () => {
  const binder = await binderOf('abcdef');
  await binder.move('e', 7);
  const shown = { view: 'binder', pocketsPerPage: 4, sort: 'title', sortOrder: 'desc' };
  expect(await ok(owner.patch(`/collections/${binder.id}`, shown))).toMatchObject(shown);
  const { items } = await ok(server.nobody.get(`${binder.path}?page=2`));
  expect(items.map(({ title, pocket }) => title + pocket)).toEqual(['f5', 'e7']);
  expect(await ok(server.nobody.get(`${binder.path}?page=3`))).toMatchObject({
    items: [],
    neighbours: [{ title: 'e' }],
  });
  expect((await owner.patch(`/collections/${binder.id}`, { sort: 'value' })).status).toBe(422);
});

test('a refused rearrangement changes nothing', async () => {
  const [binder, hidden] = [await binderOf('ab'), await binderOf('x', { visibility: 'private' })];
  const stranger = await server.signUp();
  const moves = [{ itemId: binder.items.a.id, pocket: 1 }];
  expect(await refusal(stranger.put(binder.path, { moves }))).toBe('403 not_owner');
  expect(await refusal(stranger.get(hidden.path))).toBe('404 not_found');
  expect(
    await refusal(owner.put(binder.path, { moves: [...moves, { itemId: hidden.items.x.id, pocket: 3 }] })),
  ).toBe('404 not_found');
  expect(await refusal(owner.post(binder.path, { action: 'close_gap', pocket: 1 }))).toBe('409 pocket_taken');
  expect((await owner.put(binder.path, { moves: [{ ...moves[0], pocket: -1 }] })).status).toBe(422);
  expect(await drawn(binder)).toBe('ab');
});
