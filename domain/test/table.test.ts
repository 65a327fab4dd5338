import { expect, test } from 'vitest';
import { withChanges } from '../src/collections/fact_merging.ts';
import { BLANK_FACTS } from '../src/collections/item_facts.ts';
import { CellChanges } from '../src/collections/table/cell_edits.ts';
import { rowReader } from '../src/collections/table/cell_reading.ts';
import { tableColumns } from '../src/collections/table/columns.ts';

const columns = tableColumns('USD');
const itemWith = (facts) => ({ ...BLANK_FACTS, ...facts });

function read(facts, typed) {
  const cells = columns.filter(({ id }) => id in typed).map((column) => ({ column, text: typed[column.id] }));
  const row = rowReader('USD')(itemWith(facts), cells);
  return 'changes' in row ? row.changes : row.problem;
}

test('a row that is copied onto a blank item makes the same item', () => {
  const item = itemWith({
    title: 'Reef King',
    category: 'trading_cards',
    condition: 'near_mint',
    quantity: 1200,
    year: 99,
    grade: { grader: 'PSA', grade: 'GEM MT 10' },
    details: { set: 'Tides', number: '004/102', variant: 'Holo' },
    barcode: '036000291452',
    tags: ['holo', 'c#'],
    notes: 'Two\nlines',
    askingPriceCents: 123_450,
    private: {
      pricePaidCents: 120_000,
      valueCents: 50_000,
      currency: 'JPY',
      acquiredOn: '2021-04-03',
      location: 'Attic',
    },
  });
  const changes = read({}, Object.fromEntries(columns.map(({ id, text }) => [id, text(item)])));
  expect(withChanges(itemWith({}), CellChanges.parse(changes), 'USD')).toEqual(item);
});

const euros = { private: { pricePaidCents: 100, currency: 'EUR' } };

test.each([
  [{}, { condition: 'lp' }, { condition: 'good' }],
  [{}, { condition: 'n' }, { condition: 'near_mint' }],
  [{}, { condition: '' }, 'Use one of Mint, Near mint, Good, Fair, Poor.'],
  [{}, { grade: 'Authentic' }, { grade: { grader: '', grade: 'Authentic' } }],
  [
    { category: 'comics' },
    { 'details.set': 'Tides', 'details.number': '4' },
    { details: { series: 'Tides', issue: '4' } },
  ],
  [euros, { 'private.valueCents': '30' }, { private: { valueCents: 3000 } }],
  [euros, { 'private.valueCents': '$30' }, 'This is in USD, but the item’s currency is EUR.'],
  [euros, { 'private.pricePaidCents': '$30' }, { private: { pricePaidCents: 3000, currency: 'USD' } }],
])('on %j, %j reads as %j', (facts, typed, expected) => expect(read(facts, typed)).toEqual(expected));
