import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { idsOf } from '../arranging/support.ts';
import { card, collector, newSetName } from './support.ts';

const server = await serverForFile();

test("others' items say what they are to the viewer, and a collection filters by it", async () => {
  const [me, other] = [await collector(server), await collector(server)];
  const { name } = await me.makeList({ code: 'MRK' });
  await me.add(me.binder, card('mrk', 1));
  await me.add(me.binder, card(name, 3, { variant: 'Foil' }));
  await me.want(card(name, 2));
  const items = [];
  for (const number of [1, 2, 3]) items.push(await other.add(other.binder, card(name, number)));
  const path = `/collections/${other.binder.id}`;
  const marks = async (client, query = '') =>
    (await ok(client.get(`${path}/items?sort=number${query}`))).items.map(({ mark }) => mark);
  expect(await marks(me)).toEqual(['owned', 'wanted', undefined]);
  expect([...(await marks(other)), ...(await marks(server.nobody))].filter(Boolean)).toEqual([]);
  expect(await marks(me, '&wanted=true')).toEqual(['wanted']);
  expect(await marks(me, '&lacking=true')).toEqual(['wanted', undefined]);
  expect(await me.read(`${path}/count?lacking=true`)).toMatchObject({ items: 2 });
  expect((await me.read(`${path}/facets?wanted=true`)).choices.set).toEqual([{ value: name, count: 1 }]);
  expect(await me.item(items[1])).toMatchObject({ mark: 'wanted' });
  expect((await me.read(`/search?q=reef king ${name}`)).items).toContainEqual(
    expect.objectContaining({ id: items[0].id, mark: 'owned' }),
  );
});

test('two items of one piece are duplicates, and the lesser is a spare', async () => {
  const [me, set] = [await collector(server), newSetName()];
  const worn = await me.add(me.binder, { ...card(set, 1, { number: '001/102' }), condition: 'fair' });
  const best = await me.add(me.binder, card(set, 1, { variant: 'Normal' }));
  await me.add(me.binder, card(set, 1, { variant: 'Reverse Holo' }));
  expect(idsOf(await me.list('/me/items?duplicates=true'))).toEqual(idsOf(best, worn));
  const moved = await ok(
    me.bulk({
      action: 'move',
      matching: { collectionId: me.binder.id },
      collectionId: me.shop.id,
      sparesOnly: true,
    }),
  );
  expect(moved.description).toBe(`Moved 1 spare to ${me.shop.name}`);
  expect(idsOf(await me.itemsIn(me.shop))).toEqual([worn.id]);
});

test('two German copies are duplicates, whichever language their titles are in', async () => {
  const [me, set] = [await collector(server), newSetName()];
  const german = card(set, 1, { language: 'German' });
  const first = await me.add(me.binder, german);
  const second = await me.add(me.binder, { ...german, title: 'Riffkönig' });
  await me.add(me.binder, card(set, 1));
  expect(idsOf(await me.list('/me/items?duplicates=true'))).toEqual(idsOf(second, first));
});
