import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, DAY, idsOf, refusal } from './support.ts';

const server = await serverForFile();
const owner = await arranger(server);
const editAll = (items, changes) => ok(owner.bulk({ action: 'edit', ids: idsOf(items), changes }));

test('each item gets its own earlier values back', async () => {
  const shelf = await owner.addCollection();
  const items = [
    await owner.add(shelf, {
      year: 1999,
      tags: ['b', 'a'],
      grade: { grader: 'PSA', grade: '9' },
      details: { set: 'Tides' },
    }),
    await owner.add(shelf, { private: { pricePaidCents: 300, currency: 'GBP', fields: { Box: '1' } } }),
  ];
  const edit = await editAll(items, {
    year: 2005,
    grade: null,
    details: { set: 'Orbit' },
    private: { pricePaidCents: 100, currency: 'EUR', fields: { Box: '2' } },
  });
  const tagging = await ok(owner.bulk({ action: 'tag', ids: idsOf(items), add: ['a', 'c'], remove: ['b'] }));
  await ok(owner.undo(edit));
  await ok(owner.undo(tagging));
  expect(await owner.itemsIn(shelf)).toEqual(items);
  expect(await refusal(owner.undo(edit))).toBe('409 already_undone');
});

test('what was changed since is kept, in the same field or beside it', async () => {
  const shelf = await owner.addCollection();
  const facts = { details: { set: 'Tides' }, tags: ['old'] };
  const [overwritten, extended] = [await owner.add(shelf, facts), await owner.add(shelf, facts)];
  const edit = await editAll([overwritten, extended], { details: { set: 'Orbit' } });
  const tagging = await ok(owner.bulk({ action: 'tag', ids: [extended.id], add: ['new'], remove: ['old'] }));
  await owner.edit(overwritten, { details: { set: 'Dunes' } });
  await owner.edit(extended, { title: 'Renamed', details: { number: '7' }, tags: ['new', 'mine'] });
  expect(await ok(owner.undo(edit))).toEqual({ count: 1, kept: 1 });
  await ok(owner.undo(tagging));
  expect((await owner.itemsIn(shelf)).map(({ title, details, tags }) => [title, details, tags])).toEqual([
    [overwritten.title, { set: 'Dunes' }, ['old']],
    ['Renamed', { set: 'Tides', number: '7' }, ['mine', 'old']],
  ]);
});

test('an amount typed since keeps its currency', async () => {
  const shelf = await owner.addCollection();
  const items = [await owner.add(shelf, { private: { pricePaidCents: 300 } }), await owner.add(shelf)];
  const edit = await editAll(items, { private: { pricePaidCents: 500, currency: 'EUR' } });
  await owner.edit(items[0], { private: { pricePaidCents: 600 } });
  await owner.edit(items[1], { private: { valueCents: 900 } });
  await ok(owner.undo(edit));
  expect((await owner.itemsIn(shelf)).map((item) => item.private)).toEqual([
    { pricePaidCents: 600, currency: 'EUR' },
    { valueCents: 900, currency: 'EUR' },
  ]);
});

test('moved items return to where each came from, unless they were moved on', async () => {
  const [first, second, target, later] = await Promise.all([1, 2, 3, 4].map(() => owner.addCollection()));
  const items = [await owner.add(first), await owner.add(second), await owner.add(first)];
  const moved = await ok(owner.bulk({ action: 'move', ids: idsOf(items), collectionId: target.id }));
  await owner.edit(items[2], { collectionId: later.id });
  expect(await ok(owner.undo(moved))).toEqual({ count: 2, kept: 1 });
  const homes = await Promise.all(items.map(async (item) => (await owner.item(item)).collectionId));
  expect(homes).toEqual(idsOf(first, second, later));
});

test('spares rejoin their item, but one that was edited comes back by itself', async () => {
  const [from, to] = [await owner.addCollection(), await owner.addCollection()];
  const items = [await owner.add(from, { quantity: 3 }), await owner.add(from, { quantity: 4 })];
  const moved = await ok(
    owner.bulk({ action: 'move', ids: idsOf(items), collectionId: to.id, sparesOnly: true }),
  );
  await owner.edit((await owner.itemsIn(to))[1], { condition: 'poor' });
  await ok(owner.undo(moved));
  expect((await owner.itemsIn(from)).map(({ quantity, condition }) => [quantity, condition])).toEqual([
    [3, 'near_mint'],
    [1, 'near_mint'],
    [3, 'poor'],
  ]);
  expect(await owner.counts(to)).toEqual([0, 0]);
});

test('nothing goes back to a collection that is deleted, or that more people now see', async () => {
  const [from, to] = await Promise.all([1, 2].map(() => owner.addCollection({ visibility: 'private' })));
  const moved = await ok(
    owner.bulk({ action: 'move', ids: idsOf(await owner.add(from)), collectionId: to.id }),
  );
  await ok(owner.patch(`/collections/${from.id}`, { visibility: 'community' }));
  expect(await refusal(owner.undo(moved))).toBe('409 audience_widened');
  await ok(owner.patch(`/collections/${from.id}`, { visibility: 'private' }));
  await ok(owner.delete(`/collections/${from.id}`));
  expect(await refusal(owner.undo(moved))).toBe('409 collection_trashed');
  await ok(owner.post(`/collections/${from.id}/restore`));
  expect(await ok(owner.undo(moved))).toEqual({ count: 1, kept: 0 });
});

test('undoing a restore at the last hour does not delete for good', async () => {
  const me = await arranger(server);
  const ids = idsOf(await me.add(await me.addCollection()));
  await ok(me.undo(await ok(me.bulk({ action: 'trash', ids }))));
  expect((await ok(me.bulk({ action: 'trash', ids }))).count).toBe(1);
  await server.advance(30 * DAY - 3600);
  const restored = await ok(me.bulk({ action: 'restore', ids }));
  await server.advance(2 * 3600);
  await ok(me.undo(restored));
  await server.advance(60);
  expect((await me.read('/trash')).items).toMatchObject([{ id: ids[0], daysLeft: 1 }]);
});

test('only its owner sees or undoes an action, and only for a day', async () => {
  const [me, stranger] = [await arranger(server), await arranger(server)];
  const done = await ok(me.bulk({ action: 'trash', ids: idsOf(await me.add(await me.addCollection())) }));
  expect((await me.read('/me/bulk-actions')).items).toMatchObject([
    { id: done.undoId, description: 'Deleted 1 item', undone: false },
  ]);
  expect((await stranger.read('/me/bulk-actions')).items).toEqual([]);
  expect(await refusal(stranger.undo(done))).toBe('404 not_found');
  await server.advance(DAY + 1);
  expect(await refusal(me.undo(done))).toBe('404 not_found');
  expect(await server.sql('select from bulk_batches')).toEqual([]);
});

test('a sale recorded on moved pieces outlasts the Undo of the move', async () => {
  const me = await arranger(server);
  const [from, to] = [await me.addCollection(), await me.addCollection()];
  const ids = idsOf(await me.add(from, { quantity: 3 }));
  const moved = await ok(me.bulk({ action: 'move', ids, collectionId: to.id, pieces: 2 }));
  const [part] = await me.itemsIn(to);
  await ok(me.post(`/items/${part.id}/sales`, { priceCents: 700 }));
  await me.edit(part, { quantity: 2 });
  await ok(me.undo(moved));
  expect((await me.read(`/items/${ids[0]}/sales`)).items).toMatchObject([{ priceCents: 700 }]);
  expect(await me.counts(from)).toEqual([1, 3]);
});
