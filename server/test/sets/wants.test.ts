import { expect, test, vi } from 'vitest';
import { becomeSeller } from '#local/market_client.ts';
import { ok, serverForFile } from '#test/server.ts';
import { idsOf, refusal } from '../arranging/support.ts';
import { card, collector, NAMES, newSetName } from './support.ts';

const server = await serverForFile();
const pair = async () => [await collector(server), await collector(server), newSetName()];
const sellers = async (me, query = '') =>
  (await me.list(`/wants/matches${query}`)).map(({ seller, count, totalCents }) => [
    seller.id,
    count,
    totalCents,
  ]);

test('a piece is wanted once, however it is asked for', async () => {
  const me = await collector(server);
  const list = await me.makeList({ code: 'ONCE' });
  await me.add(me.binder, card(list.name, 1));
  const typed = await me.want({ ...card('once', 2), maxCents: 300 });
  expect((await ok(me.post(`/checklists/${list.id}/want-missing`))).ids).toHaveLength(4);
  expect((await ok(me.post(`/checklists/${list.id}/want-missing`))).ids).toEqual([]);
  expect(await me.want({ ...card(list.name, 2), note: 'Centred' })).toMatchObject({
    id: typed.id,
    maxCents: 300,
    note: 'Centred',
  });
  expect(await me.wanted()).toEqual(NAMES.slice(1));
  expect((await me.entries(list))[1].wantId).toBe(typed.id);
  expect(await refusal((await collector(server)).delete(`/wants/${typed.id}`))).toBe('404 not_found');
  await ok(me.delete(`/wants/${typed.id}`));
  expect(await me.read(`/checklists/${list.id}/summary`)).toMatchObject({ missing: 5, wanted: 4 });
});

test('a want closes when its piece is added or named, and opens again with Undo or the Trash', async () => {
  const [me, , set] = await pair();
  const socket = await server.connect(me);
  const wants = [await me.want(card(set, 1)), await me.want(card(set, 2, { variant: 'Holo' }))];
  const first = await me.add(me.binder, card(set, 1, { variant: 'Foil', language: 'German' }));
  const second = await me.add(me.binder, card(set, 2));
  expect(await me.wanted()).toEqual(['Dune Golem']);
  await server.advance(1);
  await vi.waitFor(
    () =>
      expect(socket.received).toContainEqual({
        event: 'wants:closed',
        payload: { ids: [wants[0].id], title: 'Reef King' },
      }),
    20_000,
  );
  await me.edit(second, { details: { variant: 'Holofoil' } });
  expect(await me.list('/wants/closed')).toHaveLength(2);

  await ok(me.post('/wants/reopen', { ids: [wants[0].id] }));
  await me.edit(first, { tags: ['kept'] });
  expect(await me.wanted()).toEqual(['Reef King']);
  await ok(me.delete(`/items/${second.id}`));
  await me.edit(first, { quantity: 2 });
  expect(await me.wanted()).toEqual(['Dune Golem']);
  await ok(me.delete(`/collections/${me.binder.id}`));
  expect(await me.wanted()).toEqual(['Reef King', 'Dune Golem']);
});

test('sellers come with the most first, each with the cheapest piece that meets the terms', async () => {
  const [me, mara] = await pair();
  const kai = await collector(server);
  const list = await me.makeList({ code: 'WHO' });
  await me.want({ ...card(list.name, 4), maxCents: 500 });
  await me.want({ ...card(list.name, 5), leastCondition: 'near_mint' });
  await ok(me.post(`/checklists/${list.id}/want-missing`));
  for (const [number, askingPriceCents, condition = 'mint'] of [
    [1, 900],
    [1, 200],
    [2, 350],
    [3, null],
    [4, 501],
    [5, 100, 'good'],
  ])
    await mara.add(mara.shop, { ...card('WHO', number), askingPriceCents, condition });
  await mara.add(mara.binder, card(list.name, 6));
  const listed = await kai.add(kai.shop, { ...card(list.name, 1), askingPriceCents: 999 });
  await becomeSeller(kai);
  const listing = await ok(
    kai.post('/listings', { itemId: listed.id, type: 'buy_now', priceCents: 150, shippingCents: 0 }),
  );

  expect(await sellers(me)).toEqual([
    [mara.id, 3, 550],
    [kai.id, 1, 150],
  ]);
  const { nextCursor, items } = await me.read('/wants/matches?limit=1');
  expect(items[0]).toMatchObject({ unpriced: 1, items: [{ askingPriceCents: 200 }, {}, {}] });
  expect(await me.list(`/wants/matches?cursor=${nextCursor}`)).toMatchObject([
    { picks: [{ listingId: listing.id }] },
  ]);
  expect(await sellers(me, `?checklistId=${list.id}&userId=${mara.id}`)).toEqual([[mara.id, 5, 1151]]);
  expect((await me.entries(list)).map(({ forSale }) => forSale?.lowestCents)).toEqual([
    150,
    350,
    null,
    501,
    100,
    undefined,
  ]);
  await ok(mara.put(`/users/${me.id}/block`));
  expect(await sellers(me)).toEqual([[kai.id, 1, 150]]);
  expect(await me.read(`/checklists/${list.id}/summary`)).toMatchObject({ missing: 6, forSale: 1 });
});

test('a typed name matches in any set, and a named language only itself', async () => {
  const [me, seller, set] = await pair();
  await me.want({ title: 'the glass owl', category: 'trading_cards' });
  await me.want(card(set, 1, { language: 'Japanese' }));
  const owl = await seller.add(seller.shop, {
    title: 'Glass Owl (Showcase)',
    details: { set, number: '11' },
  });
  await seller.add(seller.shop, { title: 'Glass Owl', category: 'toys', askingPriceCents: 1 });
  await seller.add(seller.shop, { ...card(set, 1), askingPriceCents: 1 });
  const japanese = await seller.add(seller.shop, card(set, 1, { language: 'JP' }));
  expect(idsOf((await me.list('/wants/matches'))[0].items)).toEqual(idsOf(owl, japanese));
});

test('others see wants only once they are public, and never the top price or the note', async () => {
  const [me, seller, set] = await pair();
  await me.want({ ...card(set, 1), maxCents: 100, note: 'For the gift' });
  await me.add(me.shop, card(set, 2));
  await seller.want(card(set, 2));
  const dear = await seller.add(seller.shop, { ...card(set, 1), askingPriceCents: 5000 });
  const seen = async () => [
    (await seller.get(`/users/${me.id}/wants`)).status,
    (await seller.list('/wants/wanters')).length,
    (await seller.read(`/items/${dear.id}/wants`)).others,
    (await seller.list('/wants/matches'))[0].inReturn,
  ];
  expect(await seen()).toEqual([404, 0, 0, 0]);
  await ok(me.patch('/me', { wantsPublic: true }));
  expect(await seen()).toEqual([200, 1, 1, 1]);
  expect(await seller.list('/wants/wanters')).toMatchObject([
    { collector: { id: me.id }, count: 1, inReturn: 1 },
  ]);
  const [shown] = (await ok(server.nobody.get(`/users/${me.id}/wants`))).items;
  expect(Object.keys(shown).sort()).toEqual([
    'category',
    'createdAt',
    'details',
    'id',
    'leastCondition',
    'title',
    'year',
  ]);
  await ok(me.put(`/users/${seller.id}/block`));
  expect(await seller.list('/wants/wanters')).toEqual([]);
  expect((await seller.read(`/items/${dear.id}/wants`)).others).toBe(0);
});

const displayed = (seller, piece) => seller.add(seller.binder, { ...piece, quantity: 2 });
const move = (seller, { id }, more = {}) =>
  ok(seller.bulk({ action: 'move', ids: [id], collectionId: seller.shop.id, ...more }));

test.each([
  ['added', (_, piece) => piece, (seller, piece) => seller.add(seller.shop, piece)],
  ['moved', displayed, move],
  ['split', displayed, (seller, item) => move(seller, item, { sparesOnly: true })],
  [
    'in a collection that is switched',
    displayed,
    (seller) => ok(seller.patch(`/collections/${seller.binder.id}`, { mode: 'for_sale' })),
  ],
  [
    'named',
    (seller, piece) => seller.add(seller.shop, { ...piece, title: 'Unsorted' }),
    (seller, item) => seller.edit(item, { title: 'Reef King' }),
  ],
  [
    'priced down',
    (seller, piece) => seller.add(seller.shop, { ...piece, askingPriceCents: 900 }),
    (seller, item) => seller.edit(item, { askingPriceCents: 500 }),
  ],
])('the wanter is told when a piece is %s', async (_, prepare, publish) => {
  const [me, seller, set] = await pair();
  await me.want({ ...card(set, 1), maxCents: 500 });
  const prepared = await prepare(seller, card(set, 1));
  expect(await me.alerts()).toEqual([]);
  await publish(seller, prepared);
  expect(await me.alerts()).toEqual([`@${seller.handle} is selling Reef King, which you want.`]);
});

test('500 pieces cause one alert for each person, and putting them on sale again causes none', async () => {
  const [me, seller] = await pair();
  const blocked = await collector(server);
  const list = await me.makeList({ range: '1-502', shared: true });
  for (const wanter of [me, blocked, seller]) await ok(wanter.post(`/checklists/${list.id}/want-missing`));
  await ok(seller.put(`/users/${blocked.id}/block`));
  await server.sql(
    `insert into items (id, owner_id, collection_id, title, category, details, created_at, updated_at)
     select gen_random_uuid(), $1, $2, 'Card', 'trading_cards', jsonb_build_object('set', $3::text, 'number', n::text), now(), now()
     from generate_series(1, 500) n`,
    [seller.id, seller.binder.id, list.name],
  );
  const switchTo = (mode) => ok(seller.patch(`/collections/${seller.binder.id}`, { mode }));
  const addOne = (number) => seller.add(seller.shop, { details: { set: list.name, number } });
  await switchTo('for_sale');
  expect(await me.alerts()).toEqual([`@${seller.handle} is selling 500 pieces that you want.`]);
  await addOne('501');
  expect(await me.alerts()).toHaveLength(1);

  await server.advance(3600);
  await switchTo('display_only');
  await switchTo('for_sale');
  expect(await me.alerts()).toHaveLength(1);
  await addOne('502');
  expect(await me.alerts()).toHaveLength(2);
  expect([...(await blocked.alerts()), ...(await seller.alerts())]).toEqual([]);
});

test('a want learns the other names of its set when the set is tracked or spelt', async () => {
  const [me, seller] = await pair();
  const list = await seller.makeList({ code: 'LATE', shared: true });
  for (const number of [1, 2]) await me.want(card(list.name, number));
  await seller.add(seller.shop, card('late', 1));
  expect(await sellers(me)).toEqual([]);
  await ok(me.put(`/checklists/${list.id}/track`));
  expect(await sellers(me)).toEqual([[seller.id, 1, 0]]);
  await ok(me.put(`/checklists/${list.id}/spellings`, { spellings: ['Blue binder'] }));
  await me.add(me.binder, card('Blue binder', 2));
  expect(await me.wanted()).toEqual(['Reef King']);
});
