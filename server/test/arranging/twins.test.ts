import { expect, test } from 'vitest';
import { becomeSeller, buy } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, DAY, idsOf, refusal } from './support.ts';

const server = await serverForFile();
const owner = await arranger(server, await becomeSeller(await server.signUp()));
const fan = await server.signUp();
const move = (item, to, how) =>
  ok(owner.bulk({ action: 'move', ids: [item.id], collectionId: to.id, ...how }));
const combine = (shelf) => ok(owner.post(`/collections/${shelf.id}/combine`));
const likedItems = async (...items) =>
  (await server.sql('select item_id from item_likes where item_id = any($1) order by 1', [idsOf(items)])).map(
    (row) => row.item_id,
  );
const list = (item) =>
  ok(owner.post('/listings', { itemId: item.id, type: 'buy_now', priceCents: 900, shippingCents: 0 }));

async function withSpares() {
  const [home, stall] = [await owner.addCollection(), await owner.addCollection({ mode: 'for_sale' })];
  const item = await owner.add(home, { quantity: 4 });
  const moved = await move(item, stall, { sparesOnly: true });
  return { home, stall, item, moved, spare: (await owner.itemsIn(stall))[0] };
}

test('priced spares rejoin on Undo, with their likes, tags and posts', async () => {
  const { home, item, moved, spare } = await withSpares();
  await owner.edit(spare, { askingPriceCents: 500, tags: ['trade'] });
  await ok(fan.put(`/items/${spare.id}/like`));
  const post = await ok(
    owner.post('/posts', {
      caption: 'Spare',
      media: [{ url: await owner.addPhoto(), kind: 'photo' }],
      taggedItemIds: [spare.id],
    }),
  );
  await ok(owner.undo(moved));
  await server.sweeper.runDue();
  expect(await owner.itemsIn(home)).toMatchObject([{ id: item.id, quantity: 4, tags: ['trade'] }]);
  expect(await likedItems(item)).toEqual([item.id]);
  expect((await owner.read('/feed')).items.find(({ id }) => id === post.id).taggedItemIds).toEqual([item.id]);
  expect(await server.sql('select from items where id = $1', [spare.id])).toEqual([]);
});

test('spares that are moved back rejoin, and Undo parts them as they were', async () => {
  const { home, stall, item, spare } = await withSpares();
  await owner.edit(spare, { askingPriceCents: 500, tags: ['trade'] });
  await ok(fan.put(`/items/${spare.id}/like`));
  await ok(owner.post(`/items/${spare.id}/sales`, { priceCents: 700 }));
  const back = await move(spare, home);
  await server.sweeper.runDue();
  expect(await owner.counts(home)).toEqual([1, 3]);
  expect((await owner.read(`/items/${item.id}/sales`)).items).toHaveLength(1);
  expect((await owner.read('/trash')).items).toEqual([]);
  expect(await refusal(owner.bulk({ action: 'restore', ids: [spare.id] }))).toBe('404 not_found');

  await ok(owner.undo(back));
  expect(await owner.itemsIn(home)).toMatchObject([{ quantity: 1, tags: [] }]);
  expect(await owner.itemsIn(stall)).toMatchObject([
    { id: spare.id, quantity: 2, askingPriceCents: 500, tags: ['trade'] },
  ]);
  expect(await likedItems(item, spare)).toEqual([spare.id]);
});

test('a refund gives its piece to the item that the sold one has joined', async () => {
  const { home, spare } = await withSpares();
  await buy(fan, (await list(spare)).id);
  await server.sweeper.runDue();
  await move(spare, home);
  const [order] = (await owner.read('/activity?segment=sold')).items;
  await ok(owner.post(`/orders/${order.id}/cancel`));
  await server.sweeper.runDue();
  expect(await owner.counts(home)).toEqual([1, 4]);
});

test('only items that agree in every fact are combined, as previewed', async () => {
  const shelf = await owner.addCollection({ mode: 'for_sale' });
  const ember = { title: 'Ember', details: { set: 'Tides', number: '4' }, askingPriceCents: 500 };
  const twins = [
    await owner.add(shelf, ember),
    await owner.add(shelf, {
      ...ember,
      quantity: 2,
      tags: ['b'],
      details: { set: 'tides', number: '004/102' },
      photoUrls: [await owner.addPhoto()],
    }),
    await owner.add(shelf, { ...ember, askingPriceCents: null }),
  ];
  for (const difference of [
    { condition: 'poor' },
    { grade: { grader: 'PSA', grade: '8' } },
    { private: { pricePaidCents: 1 } },
    { notes: 'Creased' },
    { askingPriceCents: 5000 },
    { details: { ...ember.details, variant: 'Holo' } },
    { details: { ...ember.details, signedBy: 'The artist' } },
  ])
    await owner.add(shelf, { ...ember, ...difference });
  for (const twin of twins.slice(1)) await ok(fan.put(`/items/${twin.id}/like`));
  const state = async () =>
    (await owner.itemsIn(shelf)).map((item) => [
      item.id,
      item.quantity,
      item.tags,
      item.photoUrls.length,
      item.pocket,
    ]);
  const before = await state();

  const path = `/collections/${shelf.id}/combine`;
  expect(await owner.read(path)).toMatchObject({
    items: 3,
    into: 1,
    groups: [{ id: twins[0].id, items: 3, pieces: 4 }],
  });
  expect([(await fan.get(path)).status, (await fan.post(path)).status]).toEqual([403, 403]);
  const done = await combine(shelf);
  expect(await state()).toEqual([[twins[0].id, 4, ['b'], 2, 0], ...before.slice(3)]);
  expect(await likedItems(twins[0])).toHaveLength(1);
  expect(await combine(shelf)).toMatchObject({ count: 0, undoId: null });
  expect(await ok(owner.undo(done))).toEqual({ count: 2, kept: 0 });
  expect(await state()).toEqual(before);
  expect(await likedItems(...twins)).toEqual(idsOf(twins.slice(1)));
});

test('a listed item takes in its twin, and an Undo gives back only what is left', async () => {
  const shelf = await owner.addCollection({ mode: 'for_sale' });
  const [plain, listed] = [
    await owner.add(shelf, { title: 'Tug', quantity: 3 }),
    await owner.add(shelf, { title: 'Tug' }),
  ];
  await list(listed);
  const done = await combine(shelf);
  await ok(owner.post(`/items/${listed.id}/sales`, { quantity: 2 }));
  await ok(owner.undo(done));
  expect(await owner.itemsIn(shelf)).toMatchObject([
    { id: plain.id, quantity: 1 },
    { id: listed.id, quantity: 1 },
  ]);
});

test('an emptied item goes when its Undo does', async () => {
  const { home, spare } = await withSpares();
  await move(spare, home);
  await server.advance(DAY + 1);
  await server.sweeper.runDue();
  expect(await server.sql('select from items where id = $1', [spare.id])).toEqual([]);
  expect(await owner.counts(home)).toEqual([1, 4]);
});
