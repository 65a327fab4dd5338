import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { importFile } from '../imports/support.ts';
import { card, collector, newSetName } from './support.ts';

const server = await serverForFile();
const combine = (me) => ok(me.post(`/collections/${me.binder.id}/combine`));

test('a want for one more copy outlives moving, combining and correcting those already owned', async () => {
  const [me, piece] = [await collector(server), card(newSetName(), 1)];
  const item = await me.add(me.binder, { ...piece, quantity: 4 });
  await me.add(me.binder, piece);
  await me.want(piece);
  const ids = [item.id];
  for (const act of [
    () => ok(me.bulk({ ids, action: 'move', collectionId: me.shop.id, pieces: 2 })),
    () => ok(me.bulk({ ids, action: 'edit', changes: { year: 1999 } })),
    () => combine(me),
  ]) {
    const done = await act();
    expect([done.count, await me.wanted()], done.description).toEqual([1, ['Reef King']]);
    await ok(me.undo(done));
    expect(await me.wanted(), `Undo of ${done.description}`).toEqual(['Reef King']);
  }
  await me.edit(item, { quantity: 5 });
  expect(await me.wanted()).toEqual([]);
});

test('a closed want follows its piece through an undone edit, a combining and its collection’s trashing', async () => {
  const [me, set] = [await collector(server), newSetName()];
  await me.want(card(set, 1));
  const [first, second] = [
    await me.add(me.binder, card('Other', 1)),
    await me.add(me.binder, card('Other', 1)),
  ];
  const refile = ({ id }) => ok(me.bulk({ ids: [id], action: 'edit', changes: { details: { set } } }));
  const edit = await refile(second);
  expect(await me.wanted()).toEqual([]);
  await ok(me.undo(edit));
  expect(await me.wanted()).toEqual(['Reef King']);

  for (const item of [second, first]) await refile(item);
  await combine(me);
  expect(await me.wanted()).toEqual([]);
  await ok(me.delete(`/items/${first.id}`));
  expect(await me.wanted()).toEqual(['Reef King']);

  await ok(me.bulk({ ids: [first.id], action: 'restore' }));
  await ok(me.delete(`/collections/${me.binder.id}`));
  expect(await me.wanted()).toEqual(['Reef King']);
  await ok(me.post(`/collections/${me.binder.id}/restore`));
  expect(await me.wanted()).toEqual([]);
});

test('an alert is neither shown nor mailed once its piece is hidden', async () => {
  const [me, seller, piece] = [await collector(server), await collector(server), card(newSetName(), 1)];
  await me.want(piece);
  await seller.add(seller.shop, piece);
  expect(await me.alerts()).toHaveLength(1);
  await ok(seller.patch(`/collections/${seller.shop.id}`, { mode: 'display_only', visibility: 'private' }));
  await server.advance(3600);
  expect([await me.alerts(), await me.list('/local/outbox')]).toEqual([[], []]);
  expect(await me.read('/notifications/unread')).toEqual({ count: 0 });
});

test('a piece that replaces a withdrawn one in the same sitting gets its own alert', async () => {
  const [me, seller, set] = [await collector(server), await collector(server), newSetName()];
  for (const number of [1, 2]) await me.want(card(set, number));
  const { id } = await seller.add(seller.shop, card(set, 1));
  expect(await me.alerts()).toHaveLength(1);
  await ok(seller.delete(`/items/${id}`));
  await seller.add(seller.shop, card(set, 2));
  expect(await me.alerts()).toEqual([`@${seller.handle} is selling Dune Golem, which you want.`]);
});

test('set and number are enough for a piece that is not in English, but for a bare code', async () => {
  const [me, seller] = [await collector(server), await collector(server)];
  const list = await me.makeList({ code: 'TDS', game: 'Tide Wars' });
  const translated = (set, number, details) => ({ ...card(set, number, details), title: 'Glurak' });
  await ok(me.post(`/checklists/${list.id}/want-missing`));
  await me.add(me.binder, translated(list.name, 1, { language: 'German' }));
  await me.add(me.binder, translated('TDS', 2, { language: 'de', game: 'Tide Wars' }));
  await me.add(me.binder, translated('TDS', 3, { language: 'de' }));
  await me.add(me.binder, translated(list.name, 4, { language: 'English' }));
  await me.add(me.binder, translated(list.name, 5));
  expect((await me.entries(list, '?show=owned')).map(({ number }) => number)).toEqual(['1', '2']);
  expect(await me.wanted()).toHaveLength(4);
  await seller.add(seller.shop, translated(list.name, 6, { language: 'German' }));
  expect(await me.list('/wants/matches')).toMatchObject([{ count: 1 }]);
});

test('a piece for sale with no number meets the want that has its name, and no other', async () => {
  const [wanter, seller] = [await collector(server), await collector(server)];
  const set = await wanter.makeList();
  await ok(wanter.post(`/checklists/${set.id}/want-missing`));
  const unnumbered = { ...card(set.name, 2), details: { set: set.name } };
  const piece = await seller.add(seller.shop, unnumbered);
  await seller.add(seller.shop, { ...unnumbered, title: 'Stray Imp' });
  await seller.add(seller.shop, { ...card(set.name, 3), details: { set: 'Another set' } });

  const [match] = await wanter.list(`/wants/matches?userId=${seller.id}`);
  expect(match.picks.map(({ itemId }) => itemId)).toEqual([piece.id]);
  const forSale = (await wanter.entries(set)).filter((entry) => entry.forSale);
  expect(forSale.map(({ number }) => number)).toEqual(['2']);
});

test('a want that a raised quantity closed reopens when that is taken back, and not on a sale', async () => {
  const [me, set] = [await collector(server), newSetName()];
  const sheet = (quantity) =>
    importFile(server, me, `Card name,Set,Number,Qty\nReef King,${set},1,${quantity}`, {
      collectionId: me.binder.id,
    });
  const [item] = (await sheet(1)).items;
  await me.want(card(set, 1));
  for (const [raise, takeBack] of [
    [() => sheet(3), ({ id }) => ok(me.post(`/imports/${id}/undo`))],
    [
      () => ok(me.bulk({ ids: [item.id], action: 'edit', changes: { quantity: 3 } })),
      (done) => ok(me.undo(done)),
    ],
    [() => me.edit(item, { quantity: 2 }), () => me.edit(item, { quantity: 1 })],
  ]) {
    const done = await raise();
    expect(await me.wanted()).toEqual([]);
    await takeBack(done);
    expect(await me.wanted()).toEqual(['Reef King']);
  }
  for (const quantity of [3, 2]) await me.edit(item, { quantity });
  await ok(me.post(`/items/${item.id}/sales`, {}));
  expect(await me.wanted()).toEqual([]);
});
