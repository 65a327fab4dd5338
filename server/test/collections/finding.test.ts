import { fold } from '@vitrine/domain/collections/text_search';
import { describe, expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { shelvesOn } from './shelf.ts';

const server = await serverForFile();
const stranger = await server.signUp();

const shelf = shelvesOn(server);
const sellOut = (item) => server.sql('update items set quantity = 0 where id = $1', [item.id]);

describe('sorting', () => {
  test('numbers sort as numbers, in a title or in the number field', async () => {
    const { titles } = await shelf(['#10', '#2', '#1', '#2A']);
    for (const sort of ['title', 'number']) {
      expect(await titles({ sort })).toEqual(['#1', '#2', '#2A', '#10']);
      expect(await titles({ sort, order: 'desc' })).toEqual(['#10', '#2A', '#2', '#1']);
    }
    const fields = await shelf([
      { title: 'none' },
      { title: 'hundred', details: { number: '100/102' } },
      { title: 'point', details: { issue: '23.1A' } },
      { title: 'seven', details: { boxNumber: '#007' } },
      { title: 'whole', details: { issue: '23' } },
    ]);
    expect(await fields.titles({ sort: 'number' })).toEqual(['seven', 'whole', 'point', 'hundred', 'none']);
  });

  test('titles sort without regard to case or accents, and missing values come last both ways', async () => {
    const { titles } = await shelf([
      { title: 'zebra', private: { pricePaidCents: 900 } },
      { title: 'Étagère' },
      { title: 'Apple', private: { pricePaidCents: 10_000 } },
    ]);
    expect(await titles({ sort: 'title' })).toEqual(['Apple', 'Étagère', 'zebra']);
    expect(await titles({ sort: 'paid' })).toEqual(['Apple', 'zebra', 'Étagère']);
    expect(await titles({ sort: 'paid', order: 'asc' })).toEqual(['zebra', 'Apple', 'Étagère']);
  });

  test('a title that grows when folded can be stored and paged past', async () => {
    const { get, titles } = await shelf(['ﷺ'.repeat(80), '1 '.repeat(39) + '1']);
    const { nextCursor: cursor } = await ok(get('items', { sort: 'title', order: 'desc', limit: 1 }));
    expect(await titles({ sort: 'title', order: 'desc', cursor })).toHaveLength(1);
  });
});

describe('searching', async () => {
  const { titles, get } = await shelf([
    'Étagère',
    'ピカチュウ 初版',
    'ヒカリ',
    '100% Holo',
    '1000 Suns',
    'a_b',
    'axb',
    'back\\slash',
    'Mario',
    'Maria',
    "Farfetch'd",
    'Søren Straße',
    { title: 'Tide Drifter #2', tags: ['Holo', 'Première'], details: { set: 'Deep Water' } },
    { title: 'Tide Drifter #20', barcode: '036000291452' },
    {
      title: 'Reef King',
      details: { number: '002' },
      private: { location: 'Attic crate', fields: { From: 'Okafor' } },
    },
  ]);

  test.each([
    ['etagere', ['Étagère']],
    ['ÉTAGÈRE', ['Étagère']],
    ['ピカチュウ', ['ピカチュウ 初版']],
    ['ﾋﾟｶ', ['ピカチュウ 初版']],
    ['初', ['ピカチュウ 初版']],
    ['100%', ['100% Holo']],
    ['１００％', ['100% Holo']],
    ['a_b', ['a_b']],
    ['\\', ['back\\slash']],
    ['Farfetch’d', ["Farfetch'd"]],
    ['soren strasse', ['Søren Straße']],
    ['water tide', ['Tide Drifter #2']],
    ['#holo', ['Tide Drifter #2']],
    ['#premiere', ['Tide Drifter #2']],
    ['#2', ['Reef King', 'Tide Drifter #2']],
    ['#2(', []],
    ['0 36000 29145 2', ['Tide Drifter #20']],
    ['0036000291452', ['Tide Drifter #20']],
    ['mario', ['Mario']],
    ['marie', ['Maria', 'Mario']],
    ['etagree', ['Étagère']],
    ['drfiter 20', ['Tide Drifter #20']],
    ['reef attic', ['Reef King']],
    ['okafor', ['Reef King']],
    ['submarine', []],
  ])('%s', async (q, expected) => {
    expect(await titles({ q, sort: 'title' })).toEqual(expected);
    expect((await ok(get('count', { q }))).items).toBe(expected.length);
  });

  test('a filter that hides the exact match does not bring in near misses', async () => {
    const own = await shelf([
      { title: 'Mario', year: 1985 },
      { title: 'Maria', year: 1990 },
    ]);
    expect(await own.titles({ q: 'mario', year: 1990 })).toEqual([]);
  });

  test('the app folds text as the database does', async () => {
    const samples = ['ÀÉÎÕÜ İı ẞß Øø Łł Đđ', 'ΟΔΟΣ οδός', 'ЁЙ', 'ｶﾞ ガ 한국어', 'ﬁ ½ Ⅳ ™ ‘it’s’ 🃏'];
    const rows = await server.sql('select fold(sample) from unnest($1::text[]) as sample', [samples]);
    expect(rows.map((row) => row.fold)).toEqual(samples.map(fold));
  });
});

describe('filters', async () => {
  const { titles, get, added, owner, collection } = await shelf([
    {
      title: 'A',
      year: 1999,
      tags: ['holo', 'slab'],
      details: { set: 'Orbit' },
      grade: { grader: 'PSA', grade: '9' },
    },
    { title: 'B', year: 1999, tags: ['holo'], quantity: 3, condition: 'good' },
    { title: 'C', year: 2001, category: 'comics', details: { series: 'Orbit' } },
    { title: 'D', tags: ['gone'], year: 1950 },
    { title: 'E', tags: ['binned'] },
  ]);
  await sellOut(added[3]);
  await ok(owner.delete(`/items/${added[4].id}`));
  await server.sql("update items set photo_ids = '{}' where id = $1", [added[2].id]);

  test.each([
    ['', 'ABC'],
    ['category=comics', 'C'],
    ['condition=good', 'B'],
    ['year=1999&year=2001', 'ABC'],
    ['year=1999&tag=%23Slab', 'A'],
    ['set=Orbit', 'AC'],
    ['graded=true', 'A'],
    ['graded=false', 'BC'],
    ['duplicates=1', 'B'],
    ['needsPhoto=true', 'C'],
    ['listed=true', ''],
    ['sold=true', 'D'],
    ['q=&tag=&year=', 'ABC'],
  ])('%s', async (query, expected) => {
    expect((await titles(`${query}&sort=title`)).join('')).toBe(expected);
  });

  test('each count is what choosing that value shows', async () => {
    const { choices, flags } = await ok(get('facets', { year: 1999 }));
    expect(choices.year).toEqual([
      { value: '1999', count: 2 },
      { value: '2001', count: 1 },
    ]);
    expect(choices.tag).toEqual([
      { value: 'holo', count: 2 },
      { value: 'slab', count: 1 },
    ]);
    expect(flags).toEqual({ graded: 1, duplicates: 1, listed: 0, needsPhoto: 0, sold: 0 });
    expect((await ok(get('facets'))).flags.sold).toBe(1);
    expect(await ok(get('count', { year: 1999 }))).toEqual({ items: 2, pieces: 4, totals: [] });
    expect((await ok(get('facets', { q: 'submarine' }))).choices.tag).toEqual([]);
  });

  test('a visitor learns nothing of what is sold or trashed', async () => {
    const facets = await ok(get('facets', {}, stranger));
    expect(JSON.stringify(facets)).not.toMatch(/gone|binned|1950|sold/);
    for (const what of ['items', 'count', 'facets'])
      expect((await get(what, { sold: true }, stranger)).status).toBe(403);
  });

  test.each(['year=soon', 'year=1e99', 'sort=price', 'graded=maybe', 'cursor=x', `q=${'a'.repeat(201)}`])(
    'refuses %.20s',
    async (query) =>
      expect((await owner.get(`/collections/${collection.id}/items?${query}`)).status).toBe(422),
  );

  test("one sort's cursor is refused by another", async () => {
    const { nextCursor: cursor } = await ok(get('items', { sort: 'title', limit: 1 }));
    expect((await get('items', { sort: 'year', cursor })).status).toBe(422);
  });
});

describe('visitors', () => {
  test('private text gives no hit, and does not change whether typos are allowed for', async () => {
    const { titles, get, owner } = await shelf([
      { title: 'Reef King', private: { note: 'mario zanzibar' } },
      { title: 'Maria' },
    ]);
    for (const [query, as] of [
      [{}, stranger],
      [{}, server.nobody],
      [{ as: 'visitor' }, owner],
    ]) {
      expect(await titles({ ...query, q: 'zanzibar' }, as)).toEqual([]);
      expect(await titles({ ...query, q: 'mario' }, as)).toEqual(['Maria']);
      expect((await ok(get('count', { ...query, q: 'zanzibar' }, as))).items).toBe(0);
      expect((await ok(get('facets', { ...query, q: 'zanzibar' }, as))).choices.category).toEqual([]);
      expect((await ok(get('items', query, as))).items.map((item) => item.private)).toEqual([
        undefined,
        undefined,
      ]);
      for (const sort of ['paid', 'value'])
        expect((await get('items', { ...query, sort }, as)).status).toBe(403);
    }
  });

  test('totals multiply by quantity, keep currencies apart, and reach only the owner', async () => {
    const { get } = await shelf([
      { quantity: 2, private: { valueCents: 2000 } },
      { quantity: 2, private: { valueCents: 200 } },
      { private: { pricePaidCents: 500, currency: 'EUR' } },
    ]);
    expect((await ok(get('count'))).totals).toEqual([
      { currency: 'USD', paidCents: 0, valueCents: 4400 },
      { currency: 'EUR', paidCents: 500, valueCents: 0 },
    ]);
    expect(await ok(get('count', {}, stranger))).toEqual({ items: 3, pieces: 5 });
  });

  test('an asking price shows in For Sale only', async () => {
    const { get, owner, collection } = await shelf([{ askingPriceCents: 4200 }], { mode: 'for_sale' });
    const price = async () => (await ok(get('items', {}, stranger))).items[0].askingPriceCents;
    expect(await price()).toBe(4200);
    await ok(owner.patch(`/collections/${collection.id}`, { mode: 'display_only' }));
    expect(await price()).toBeNull();
  });

  test('a hidden collection answers 404, and a link-only one opens with its key', async () => {
    const { get, collection } = await shelf(['A'], { visibility: 'link' });
    const key = new URL(collection.shareUrl).searchParams.get('key');
    for (const what of ['items', 'count', 'facets']) {
      expect((await get(what, { sold: true }, stranger)).status).toBe(404);
      expect((await get(what, { key }, stranger)).status).toBe(200);
    }
  });
});

describe("all of one's own", async () => {
  const { owner, added } = await shelf(
    [
      {
        title: 'Reef King',
        quantity: 2,
        details: { set: 'Tides', number: '14' },
        private: { location: 'Attic' },
      },
      'Reef Sold',
    ],
    { name: 'Binder' },
  );
  await sellOut(added[1]);
  const [hidden, trashed] = [
    await owner.addCollection({ visibility: 'private' }),
    await owner.addCollection(),
  ];
  const queen = await owner.addItem(hidden.id, { title: 'Reef Queen' });
  await owner.addItem(trashed.id, { title: 'Reef Knave' });
  await ok(owner.delete(`/collections/${trashed.id}`));

  test("spans collections, but not the trash or other people's", async () => {
    const { items } = await ok(owner.get('/me/items?q=reef&sort=title'));
    expect(items.map((item) => item.title)).toEqual(['Reef King', 'Reef Queen']);
    expect(await ok(owner.get('/me/items/count'))).toMatchObject({ items: 2, pieces: 3 });
    expect((await ok(owner.get('/me/items/facets'))).choices.set).toEqual([{ value: 'Tides', count: 1 }]);
    expect((await ok(stranger.get('/me/items?q=reef'))).items).toEqual([]);
    expect((await ok(stranger.get('/me/items/index'))).shelves).toEqual([]);
  });

  test('all that match can be selected, by their owner only', async () => {
    expect((await ok(owner.get('/me/items/ids?q=quene'))).ids).toEqual([queen.id]);
    const inBinder = `/me/items/ids?collectionId=${added[0].collectionId}`;
    expect((await ok(owner.get(inBinder))).ids).toEqual([added[0].id]);
    expect((await stranger.get(inBinder)).status).toBe(403);
  });

  test('a list gives its order, and its items are read by id, to their owner only', async () => {
    const order = async (query) => (await ok(owner.get(`/me/items/order?${query}`))).items;
    expect(await order('sort=title&order=desc')).toEqual([queen.id, added[0].id]);
    expect(await order('q=quene')).toEqual([queen.id]);
    const inBinder = `sort=pocket&collectionId=${added[0].collectionId}`;
    expect(await order(inBinder)).toEqual([added[0].id]);
    expect((await stranger.get(`/me/items/order?${inBinder}`)).status).toBe(403);
    const byId = `/me/items?id=${queen.id}&id=${added[1].id}`;
    expect((await ok(owner.get(byId))).items).toMatchObject([{ id: queen.id }]);
    expect((await ok(owner.get(`${byId}&sold=true`))).items).toMatchObject([{ id: added[1].id }]);
    expect((await ok(stranger.get(byId))).items).toEqual([]);
  });

  test('the offline index holds what is in stock, and is sent again only when it changed', async () => {
    const { shelves, version, nextCursor } = await ok(owner.get('/me/items/index'));
    expect(shelves).toMatchObject([
      { name: 'Binder', rows: [[added[0].id, 'Reef King', 2, 'Tides', '14', '', '', 'Attic']] },
      { collectionId: hidden.id },
    ]);
    expect(nextCursor).toBeNull();
    expect((await ok(owner.get(`/me/items/index?have=${version}`))).shelves).toBeNull();
    await ok(owner.patch(`/items/${queen.id}`, { quantity: 5 }));
    expect((await ok(owner.get(`/me/items/index?have=${version}`))).shelves[1].rows[0][2]).toBe(5);
  });
});
