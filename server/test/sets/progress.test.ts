import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { refusal } from '../arranging/support.ts';
import { card, collector, ENTRIES } from './support.ts';

const server = await serverForFile();

test('a range makes numbered entries, which items fill however they spell the number', async () => {
  const me = await collector(server);
  const list = await me.makeList({ range: '1-102' });
  expect(list).toMatchObject({ total: 102, owned: 0, tracked: true, shared: false });
  for (const number of ['004/102', '#4', '5', '103'])
    await me.add(me.binder, { details: { set: list.name, number } });
  await me.add(me.binder, { title: 'Star Moth #6', details: { set: list.name.toUpperCase() } });
  expect(await me.progress(list)).toBe('3 of 102');
  expect(await me.entries(list, '?show=owned')).toMatchObject([
    { number: '4', pieces: 2, spares: 1, item: { photoUrl: expect.stringContaining('/media/') } },
    { number: '5', pieces: 1, spares: 0 },
    { number: '6', pieces: 1 },
  ]);
  const first = await me.read(`/checklists/${list.id}/entries?show=missing&limit=60`);
  const rest = await me.entries(list, `?show=missing&limit=60&cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...rest].map(({ number }) => number)).size).toBe(99);
  expect(await refusal(me.post('/checklists', { name: 'x', category: 'toys', range: '9-1' }))).toBe(
    '422 invalid',
  );
});

test('numbers count in any variant, and entries only in their own', async () => {
  const me = await collector(server);
  const variants = [
    [1, 'Standard'],
    [1, 'Reverse Holo'],
    [2, 'Normal'],
    [2, 'Reverse Holo'],
    [3, 'Holo'],
    [4],
  ];
  const list = await me.makeList({
    entries: variants.map(([n, variant]) => ({ ...ENTRIES[n - 1], variant })),
  });
  for (const [number, variant] of [
    [1, 'Holofoil'],
    [2, 'Reverse Holofoil'],
    [3, 'Holofoil'],
    [4, 'Foil'],
    [4],
  ])
    await me.add(me.binder, card(list.name, number, { variant }));
  expect(await me.read(`/checklists/${list.id}`)).toMatchObject({
    owned: 4,
    total: 4,
    withVariants: { owned: 4, total: 6 },
  });
  expect((await me.entries(list)).map(({ pieces }) => pieces)).toEqual([1, 0, 0, 1, 1, 2]);
  expect((await me.entries(list, '?variants=false')).map(({ pieces }) => pieces)).toEqual([1, 1, 1, 2]);
  expect(await me.read(`/checklists/${list.id}/summary`)).toMatchObject({ missing: 2, owned: 4, spares: 0 });
});

test("a set is known by its code, its aliases and the collector's own spelling, but not under another title", async () => {
  const me = await collector(server);
  const list = await me.makeList({ name: '151', code: 'MEW', aliases: ['First Region'] });
  for (const [at, set] of ['SV: 151', 'mew', 'First Region', 'my best set'].entries())
    await me.add(me.binder, card(set, at + 1));
  await me.add(me.binder, { ...card('151', 5), title: 'Iron Crab' });
  await me.add(me.binder, { ...card('151', 5), category: 'toys' });
  expect(await me.progress(list)).toBe('3 of 6');
  await ok(me.put(`/checklists/${list.id}/spellings`, { spellings: ['My Best Set'] }));
  await me.add(me.binder, { title: 'Frost Wing', details: { set: '151' } });
  expect(await me.entries(list, '?show=missing')).toMatchObject([{ name: 'Star Moth' }]);
});

test('a code that two games share is settled by the names', async () => {
  const [maker, me] = [await collector(server), await collector(server)];
  const right = await maker.makeList({ code: 'LTR', shared: true });
  await maker.makeList({ code: 'LTR', shared: true, entries: [{ number: '1', name: 'Glass Owl' }] });
  await me.add(me.binder, card('ltr', 1));
  for (const number of [1, 2, 5]) await me.add(me.binder, card('Unlisted', number));
  expect(await me.read('/me/sets/untracked')).toMatchObject({
    known: [{ id: right.id, owned: 1 }],
    loose: [{ name: 'Unlisted', items: 3, gaps: { first: 1, last: 5, count: 2, text: '3-4' } }],
  });
  await ok(me.post('/me/sets', { ids: [right.id] }));
  expect((await me.read('/me/sets/untracked')).known).toEqual([]);
});

test.each([
  [{ name: 'Night Owl (1963)' }, { name: 'Night Owl (2018)' }],
  [
    { name: 'Night Owl', year: 1963 },
    { name: 'Night Owl', year: 2018 },
  ],
])('two series of one name stay apart: %o', async (older, newer) => {
  const me = await collector(server);
  const first = await me.makeList({ ...older, category: 'comics', range: '1-441' });
  const second = await me.makeList({ ...newer, category: 'comics', range: '1-93' });
  for (const [series, issue, year] of [
    ['Night Owl', '1', 1963],
    ['Night Owl', '50A', 1967],
    ['The Night Owl (1963)', '3'],
    ['Night Owl', '2', 2018],
  ])
    await me.add(me.binder, {
      title: `${series} #${issue}`,
      category: 'comics',
      year,
      details: { series, issue },
    });
  expect([await me.progress(first), await me.progress(second)]).toEqual(['3 of 441', '1 of 93']);
});

test('progress follows every change to the items, and others count only what they may see', async () => {
  const [me, visitor] = [await collector(server), await collector(server)];
  const list = await me.makeList({ shared: true });
  const vault = await me.addCollection({ visibility: 'private' });
  const both = async () =>
    [await me.progress(list), await visitor.progress(list, `?userId=${me.id}`)].map((text) => text[0]).join();
  const shown = await me.add(me.binder, card(list.name, 1));
  const hidden = await me.add(vault, card(list.name, 2));
  expect(await both()).toBe('2,1');
  expect(await visitor.entries(list, `?userId=${me.id}&show=owned`)).toHaveLength(1);
  await me.edit(shown, { title: 'Iron Crab' });
  expect(await both()).toBe('1,0');
  expect(await visitor.read(`/users/${me.id}/sets`)).toEqual({ checklists: [] });
  const move = await ok(me.bulk({ action: 'move', ids: [hidden.id], collectionId: me.binder.id }));
  expect(await both()).toBe('1,1');
  await ok(me.undo(move));
  expect(await both()).toBe('1,0');
  await ok(me.patch(`/collections/${vault.id}`, { visibility: 'community' }));
  expect((await ok(server.nobody.get(`/users/${me.id}/sets`))).checklists).toMatchObject([{ owned: 1 }]);
  await ok(me.delete(`/collections/${vault.id}`));
  expect(await both()).toBe('0,0');
  await me.edit(shown, { title: 'Reef King' });
  expect(await both()).toBe('1,1');
  await server.sql('delete from items where id = $1', [shown.id]);
  expect(await both()).toBe('0,0');
  await ok(me.put(`/users/${visitor.id}/block`));
  expect(await refusal(visitor.get(`/checklists/${list.id}?userId=${me.id}`))).toBe('404 not_found');
});

test('a tick adds a named item with no photo or condition, and the nearest set to done comes first', async () => {
  const [me, other] = [await collector(server), await collector(server)];
  const named = await me.makeList({ year: 1999 });
  const bare = await me.makeList({ name: 'Base Set', category: 'vinyl_figures', range: '1-2' });
  const tick = async (list, collectionId = me.binder.id) =>
    me.post(`/checklists/${list.id}/tick`, {
      entryId: (await me.entries(list, '?show=missing'))[0].id,
      collectionId,
    });
  expect(await ok(tick(named))).toMatchObject({
    ...card(named.name, 1),
    year: 1999,
    condition: null,
    photoUrls: [],
  });
  expect(await ok(tick(bare))).toMatchObject({
    title: 'Base Set #1',
    details: { line: 'Base Set', boxNumber: '1' },
  });
  expect(await refusal(tick(bare, other.binder.id))).toBe('403 not_owner');
  expect((await me.read('/me/sets')).checklists).toMatchObject([
    { id: bare.id, owned: 1 },
    { id: named.id, owned: 1 },
  ]);
});

test('a collection gives the entries of each set in it, each piece once', async () => {
  const me = await collector(server);
  for (const [number, details] of [[2], [1], [1, { language: 'de' }], [1, { variant: 'Foil' }]])
    await me.add(me.binder, card('Dunes', number, details));
  const { sets } = await me.read(`/collections/${me.binder.id}/entries`);
  expect(await me.makeList(sets[0])).toMatchObject({
    name: 'Dunes',
    owned: 2,
    total: 2,
    withVariants: { owned: 3, total: 3 },
  });
});

test('an entry that came out in a later year than its set is filled by a card of that year', async () => {
  const owner = await collector(server);
  const entries = [
    { number: '1', name: 'Reef King' },
    { number: '2', name: 'Dune Golem', year: 2003 },
    { number: '3', name: 'Ash Warden' },
  ];
  const set = await owner.makeList({ name: '2001 Harbour', entries });
  for (const [number, year] of [
    [1, 2001],
    [2, 2003],
    [3, 2002],
  ])
    await owner.add(owner.binder, { ...card('Harbour', number), year });

  expect(await owner.progress(set)).toBe('2 of 3');
});
