import { matchReasons } from '@vitrine/domain/collections/searched_fields';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { shelvesOn } from './shelf.ts';

const server = await serverForFile();
const shelf = shelvesOn(server);

test('a # and a number mean the item’s number, and no other digit', async () => {
  const numbered = ['1', '001', '1A', '1/102', '1/64', '10', '1.5', 'TG01', '7/1'];
  const { titles } = await shelf([
    ...numbered.map((number) => ({ title: `Card ${number}`, details: { number } })),
    { title: 'Tides #1' },
    {
      title: 'Other',
      notes: '1 crease',
      details: { set: 'Base 1', number: '7' },
      private: { fields: { Trade: '1' } },
    },
  ]);
  const found = (q) => titles({ q, order: 'asc' });
  expect(await found('#1')).toEqual(['Card 1', 'Card 001', 'Card 1A', 'Card 1/102', 'Card 1/64', 'Tides #1']);
  expect(await found('card #001/102')).toEqual(['Card 1', 'Card 001', 'Card 1/102']);
  expect(await found('#tg1')).toEqual(['Card TG01']);
});

test('a match on a field that its row does not show can say why', async () => {
  const { get } = await shelf([
    { title: 'Reef King', tags: ['holo'], details: { number: '4' }, private: { location: 'Attic crate' } },
  ]);
  const why = async (q) =>
    matchReasons((await ok(get('items', { q }))).items[0], q).map(({ label, value }) => `${label}: ${value}`);
  expect(await why('reef')).toEqual([]);
  expect(await why('reef attci')).toEqual(['Kept in: Attic crate']);
  expect(await why('#holo#4')).toEqual(['Tags: holo', 'Number: 4']);
});

test('amounts sort within their currency, with the marketplace’s first, across pages', async () => {
  const { get } = await shelf([
    ...['500 JPY', '400 USD', '9 EUR', '5 USD', '7 ZAR', '10 EUR'].map((title) => ({
      title,
      private: { valueCents: parseInt(title) * 100, currency: title.slice(-3) },
    })),
    'None',
  ]);
  async function walk(order, cursor = '') {
    const { items, nextCursor } = await ok(get('items', { sort: 'value', order, limit: 3, cursor }));
    return [...items.map((item) => item.title), ...(nextCursor ? await walk(order, nextCursor) : [])];
  }
  expect(await walk('desc')).toEqual(['400 USD', '5 USD', '7 ZAR', '500 JPY', '10 EUR', '9 EUR', 'None']);
  expect(await walk('asc')).toEqual(['5 USD', '400 USD', '9 EUR', '10 EUR', '500 JPY', '7 ZAR', 'None']);
});

test('the order of a Display Only collection does not give its asking prices away', async () => {
  const { titles } = await shelf(
    [300, 100, 200].map((askingPriceCents, at) => ({ title: `${at}`, askingPriceCents })),
  );
  expect(await titles({ sort: 'asking', order: 'asc' }, server.nobody)).toEqual(['0', '1', '2']);
});

test('variant, grade and language are filters, with counts', async () => {
  const { titles, get } = await shelf([
    { title: 'A', details: { variant: 'Holo', language: 'German' } },
    { title: 'B', details: { variant: 'Holo' }, grade: { grader: 'PSA', grade: '9' } },
  ]);
  expect(await titles({ variant: 'Holo', language: 'German' })).toEqual(['A']);
  expect(await titles({ grade: 'PSA 9' })).toEqual(['B']);
  expect((await ok(get('facets'))).choices.variant).toEqual([{ value: 'Holo', count: 2 }]);
});

test('own fields come back in their order, and only to their owner', async () => {
  const fields = { 'Where from': 'A fair', Artist: '', Box: '2' };
  const {
    owner,
    added: [{ id }],
    get,
  } = await shelf([{ private: { fields } }]);
  await ok(owner.patch(`/items/${id}`, { private: { note: 'Kept' } }));
  expect(Object.entries((await ok(get('items'))).items[0].private.fields)).toEqual(Object.entries(fields));
  expect(await ok(server.nobody.get(`/items/${id}`))).not.toHaveProperty('fieldOrder');
});
