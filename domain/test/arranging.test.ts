import { expect, test } from 'vitest';
import { BulkChanges } from '../src/collections/bulk.ts';
import { bulkFieldForm, bulkFieldsFor, changedFieldLabels } from '../src/collections/bulk_fields.ts';
import { CATEGORIES } from '../src/core/categories.ts';
import { shelvesOf } from '../src/collections/shelves.ts';

const read = (field, value, name = '') => bulkFieldForm(field, 'USD').safeParse({ name, value });

test.each([
  ['year', '1999', { year: 1999 }],
  ['year', ' ', { year: null }],
  ['askingPriceCents', '$1,200', { askingPriceCents: 120_000 }],
  ['details.set', ' Tides ', { details: { set: 'Tides' } }],
  ['details.set', '', { details: { set: '' } }],
  ['private.pricePaidCents', '4,50', { private: { pricePaidCents: 450 } }],
  ['private.valueCents', '4,50 €', { private: { valueCents: 450, currency: 'EUR' } }],
  ['private.acquiredOn', '12 Mar 2024', { private: { acquiredOn: '2024-03-12' } }],
  ['private.currency', 'gbp', { private: { currency: 'GBP' } }],
])('%s typed as "%s" changes that field alone', (field, value, changes) => {
  expect(read(field, value).data).toEqual(changes);
});

test("a grade and a field of one's own come with a name", () => {
  expect(read('grade', '9.8', 'CGC').data).toEqual({ grade: { grader: 'CGC', grade: '9.8' } });
  expect(read('private.fields', 'Okafor', 'Artist').data).toEqual({
    private: { fields: { Artist: 'Okafor' } },
  });
  expect(read('private.fields', 'Okafor').error.issues[0]).toMatchObject({ path: ['name'] });
});

test.each([
  ['year', 'soon', 'Enter a year, such as 1999.'],
  ['quantity', '', 'This field cannot be left empty.'],
  ['askingPriceCents', '5 €', 'That is in EUR. Enter the amount in USD.'],
])('%s typed as "%s" is refused beside the field', (field, value, message) => {
  expect(read(field, value).error.issues).toMatchObject([{ path: ['value'], message }]);
});

test('every field on offer gives a change that the server takes, and has a name', () => {
  const samples = {
    year: '1999',
    category: 'toys',
    condition: 'good',
    'private.currency': 'EUR',
    'private.acquiredOn': '2024-03-12',
  };
  for (const field of bulkFieldsFor(CATEGORIES, true)) {
    const changes = BulkChanges.parse(read(field, samples[field] ?? '12', 'Name').data);
    expect(changedFieldLabels(changes), field).toEqual([expect.any(String)]);
  }
  expect(bulkFieldsFor(['comics'], false)).toEqual(expect.not.arrayContaining(['askingPriceCents']));
  expect(bulkFieldsFor(['comics'], false).filter((field) => field.startsWith('details.'))).toHaveLength(4);
});

test('pinned collections have the first shelf, and kinds follow the order of their first collection', () => {
  const [keys, robots, promos, annuals] = ['comics', 'toys', 'trading_cards', 'comics'].map(
    (category, index) => ({ category, index, pinned: category === 'toys' }),
  );
  expect(shelvesOf([keys, robots, promos, annuals])).toEqual([
    { id: 'pinned', collections: [robots] },
    { id: 'comics', collections: [keys, annuals] },
    { id: 'trading_cards', collections: [promos] },
  ]);
});
