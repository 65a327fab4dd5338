import { expect, test } from 'vitest';
import { barsOf, footnoteOf, measuresOf } from '../src/collections/stat_charts.ts';

const group = (value, items, paidCents = {}) => ({ value, items, pieces: items, paidCents, valueCents: {} });
const [byItems] = measuresOf(group(null, 0));
const labels = (breakdown, groups) => barsOf(breakdown, groups, byItems).map(({ label }) => label);

test('years run in time, conditions from the best, and sets by size', () => {
  expect(labels('year', [group(null, 9), group('2001', 5), group('999', 1)])).toEqual(['999', '2001']);
  expect(labels('condition', [group('poor', 5), group('mint', 1)])).toEqual(['Mint', 'Poor']);
  expect(labels('set', [group(null, 9), group('constructor', 1), group('Tides', 5)])).toEqual([
    'Tides',
    'constructor',
  ]);
});

test('the items with no year are a footnote, and do not shrink the bars', () => {
  const groups = [group(null, 900), group('2001', 5)];
  expect(barsOf('year', groups, byItems)).toMatchObject([{ share: 1 }]);
  expect(footnoteOf('year', groups, byItems)).toBe('With no year: 900.');
});

test('each currency is a measure of its own', () => {
  const measures = measuresOf(group(null, 2, { EUR: 700, USD: 4400 }));
  expect(measures.map(({ label }) => label)).toEqual(['Items', 'Pieces', 'Paid, USD', 'Paid, EUR']);
  const sets = [group('Tides', 1, { USD: 4400 }), group('Orbit', 1, { EUR: 700 })];
  expect(barsOf('set', sets, measures[3])).toMatchObject([
    { label: 'Orbit', figure: '€7.00', share: 1 },
    { label: 'Tides', figure: '€0.00', share: 0 },
  ]);
});
