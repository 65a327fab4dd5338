import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONDITIONS, suggestedCondition } from '../src/collections/conditions.ts';
import { carriedForward, changedFields, itemForm } from '../src/collections/adding/item_form.ts';
import { splitTags } from '../src/collections/item_values.ts';
import { suggestionsFor, withSuggestion } from '../src/collections/adding/item_suggestions.ts';
import { NewItem, normaliseTag, Tags } from '../src/collections/items.ts';
import { blankItem } from '../src/collections/adding/typed_item.ts';

const seeded = { seed: 7 };
const blank = blankItem('01900000-0000-7000-8000-000000000001');
const typed = (fields = {}, facts = {}) => ({
  ...blank,
  title: 'Tide Drifter',
  category: 'trading_cards',
  condition: 'good',
  ...fields,
  private: { ...blank.private, ...facts },
});

test('what the editor accepts, the API accepts', () => {
  const fields = itemForm('USD').parse(
    typed({ year: ' １９９９', quantity: '1,200' }, { valueCents: '£3', fields: [{ name: '', value: '' }] }),
  );
  expect(fields).toMatchObject({
    year: 1999,
    quantity: 1200,
    grade: null,
    private: { valueCents: 300, currency: 'GBP', fields: null },
  });
  expect(
    NewItem.safeParse({ ...fields, photoUrls: [`/media/${blank.collectionId}/large`] }).error,
  ).toBeUndefined();
});

test.each([
  ['year', typed({ year: '199x' })],
  ['year', typed({ year: '99' })],
  ['year', typed({ year: '2199' })],
  ['private.acquiredOn', typed({}, { acquiredOn: '1 Jan 2099' })],
  ['quantity', typed({ quantity: '0' })],
  ['condition', typed({ condition: null })],
  ['askingPriceCents', typed({ askingPriceCents: '5 €' })],
  ['tags', typed({ tags: 'x'.repeat(41) })],
  ['private.valueCents', typed({}, { pricePaidCents: '€5', valueCents: '£5' })],
  ['private.valueCents', typed({}, { currency: 'EUR', valueCents: '$30' })],
  ['private.valueCents', typed({}, { valueCents: '50 ish' })],
  ['private.currency', typed({}, { currency: 'ish' })],
  ['private.acquiredOn', typed({}, { acquiredOn: '03/04/2021' })],
  [
    'private.fields.1.name',
    typed(
      {},
      {
        fields: [
          { name: 'A', value: '1' },
          { name: 'A', value: '2' },
        ],
      },
    ),
  ],
])('a mistake in %s is reported there', (path, values) => {
  expect(
    itemForm('USD')
      .safeParse(values)
      .error.issues.map((issue) => issue.path.join('.')),
  ).toEqual([path]);
});

test('an edit sends only what was retyped, and an import needs no condition', () => {
  const before = typed(
    { condition: null, quantity: '0', details: { set: 'Tides', number: '2' } },
    { note: 'Kept' },
  );
  const after = {
    ...before,
    title: 'Renamed',
    details: { set: '', number: '2', variant: undefined },
    private: { ...before.private, valueCents: '2 €' },
  };
  expect(changedFields(before, after, itemForm('USD', before).parse(after))).toEqual({
    title: 'Renamed',
    details: { set: '' },
    private: { valueCents: 200, currency: 'EUR' },
  });
});

test('an ancient year can be typed, and a doubtful value that is stored does not block another edit', () => {
  expect(itemForm('USD').parse(typed({ year: '0099' })).year).toBe(99);
  const stored = typed({ year: '99' }, { acquiredOn: '1 Jan 2099', currency: 'ISH' });
  expect(itemForm('USD', stored).safeParse({ ...stored, title: 'Renamed' }).error).toBeUndefined();
});

test('kind, condition, set and tags are carried forward, and nothing else', () => {
  const last = typed(
    { tags: 'holo', year: '1999', details: { set: 'Tides', number: '2' } },
    { pricePaidCents: '5' },
  );
  expect(carriedForward(last)).toEqual(typed({ title: '', tags: 'holo', details: { set: 'Tides' } }));
});

test.each([
  ['trading_cards', 'GEM MT 10', 'mint'],
  ['trading_cards', '9', 'mint'],
  ['comics', '9,4', 'near_mint'],
  ['toys', '85', null],
  ['comics', 'Authentic', null],
])('%s graded %s suggests %s', (category, grade, condition) =>
  expect(suggestedCondition(category, grade)).toBe(condition),
);

test('a higher grade never suggests a worse condition', () => {
  const tenths = fc.integer({ min: 10, max: 100 });
  fc.assert(
    fc.property(fc.constantFrom('comics', 'trading_cards'), tenths, tenths, (category, a, b) => {
      const rank = (grade) => CONDITIONS.indexOf(suggestedCondition(category, String(grade / 10)));
      return rank(Math.max(a, b)) >= 0 && rank(Math.max(a, b)) <= rank(Math.min(a, b));
    }),
    seeded,
  );
});

test('tags come back the same after being shown in the editor, however they were typed', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aBÉ #,;-1限') });
  fc.assert(
    fc.property(text, (typed) => {
      const tags = Tags.parse(splitTags(typed));
      expect(Tags.parse(splitTags(tags.join(', ')))).toEqual(tags);
      expect(tags.map(normaliseTag)).toEqual(tags);
      expect(tags).not.toContain('');
    }),
    { ...seeded, numRuns: 500 },
  );
  expect(Tags.parse(splitTags('#First Print #HOLO, c#, first-print'))).toEqual(['first-print', 'holo', 'c#']);
  expect(splitTags('#holo#rare#1st')).toEqual(['holo', 'rare', '1st']);
});

test('suggestions ignore case and accents, and complete the last tag', () => {
  expect(suggestionsFor('set', 'ETA', ['Metal', 'Tides', 'Étagère'])).toEqual(['Étagère', 'Metal']);
  expect(suggestionsFor('tags', 'Holo, ', ['holo', 'slab'])).toEqual(['slab']);
  expect(withSuggestion('tags', 'holo #sl', 'slab')).toBe('holo, slab, ');
});
