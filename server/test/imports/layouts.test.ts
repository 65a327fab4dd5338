import { expect, test } from 'vitest';
import { read } from './support.ts';

const outcome = (file) => {
  const { items, skipped } = read(file);
  return [
    ...items.map(({ title, quantity }) => `${title} ×${quantity}`),
    ...skipped.map(({ reason }) => reason),
  ];
};

test.each([
  [
    'a checklist that counts what you have',
    'Name,Have,Want to buy\nEmber,3,\nTug,2,1\nKite,,\nReef,,4',
    ['Ember ×3', 'Tug ×2', 'Not owned', 'On the wish list'],
  ],
  [
    'a column for each finish',
    'Normal,Foil,Name\n2,1,Ember\n0,1,Tug\n0,0,Kite',
    ['Ember ×3', 'Tug ×1', 'Quantity 0'],
  ],
  [
    'foils beside a count that may include them',
    'Name,Count,Foil count\nEmber,4,1\nTug,0,2',
    ['Ember ×4', 'Tug ×2'],
  ],
  ['a total beside its parts', 'Total Qty,Reg Qty,Foil Qty,Card\n3,2,1,Ember', ['Ember ×3']],
  ['a foil tick beside a quantity', 'Name,Foil,Quantity\nEmber,1,2', ['Ember ×2']],
  ['a tick under Sold', 'Player,Sold\nAl Reed,No\nBo Park,Yes', ['Al Reed ×1', 'No longer owned']],
  ['a date of sale', 'Player,Date sold\nAl Reed,\nBo Park,3/14/2022', ['Al Reed ×1', 'No longer owned']],
  ['a count of sales', 'Player,Qty,Sold\nAl Reed,3,1', ['Al Reed ×3']],
  [
    'a status under any header',
    'Title,RecordType\nEmber,Owned\nTug,Wishlist',
    ['Ember ×1', 'On the wish list'],
  ],
  ['an annual', 'Series,Issue\nLune,Annual 1\nLune,2', ['Lune Annual 1 ×1', 'Lune #2 ×1']],
])('counts the pieces in %s', (_layout, file, expected) => expect(outcome(file)).toEqual(expected));

test.each([
  [
    'headers with filler words',
    'Card name,Card variant,Card language,Quantity,Total price,Card price\nEmber,Holo,French,3,$10.00,$3.50',
    { details: { variant: 'Holo', language: 'French' }, private: { valueCents: 350 } },
  ],
  [
    'a variant in several columns',
    'Card Name,Holo,Reverse Holo,1st Edition\nEmber,,x,yes\nTug,x,,no',
    { details: { variant: 'Reverse Holo, 1st Edition' } },
  ],
  ['a lone finish', 'Name,Reg Qty,Foil Qty\nEmber,0,2', { quantity: 2, details: { variant: 'Foil' } }],
  [
    'a grade in one of two columns',
    'Title,Issue,CGC grade,Raw grade\nLune,1,,9.2\nLune,2,9.8,',
    { condition: 'near_mint', grade: { grader: '', grade: '9.2' } },
  ],
  ['graders under any header', 'Player,Who,Grade\nAl Reed,PSA,9', { grade: { grader: 'PSA', grade: '9' } }],
  ['condition codes', 'Série;Tome;État\nLune;6;2\nLune;7;1', { condition: null, grade: null }],
  ['a price under Bought', 'Title,Bought\nEmber,£25', { private: { pricePaidCents: 2500, currency: 'GBP' } }],
  ['a year under Bought', 'Title,Bought\nEmber,2019', { private: { fields: { Bought: '2019' } } }],
  ['-1 for no price', 'Title,Paid ($)\nEmber,15\nTug,-1\nKite,-1', { private: { pricePaidCents: 1500 } }],
  [
    'the kind in the caption',
    'Meine Funko-Sammlung\n\nFigur;Nr.;Preis bezahlt\nRobot;49;9,99 €',
    { category: 'vinyl_figures', details: { boxNumber: '49' }, private: { pricePaidCents: 999 } },
  ],
  [
    'a count of players, and a mark out of ten',
    'Spiel;Verlag;Spieler;Note\nInsel;Nord;3-4;8',
    { title: 'Insel', category: 'games', private: { fields: { Spieler: '3-4', Note: '8' } } },
  ],
])('reads %s', (_layout, file, expected) => expect(read(file).items[0]).toMatchObject(expected));

test('cards without their names are refused, and not named after their set', () => {
  const rows = Array.from({ length: 12 }, (_, number) => `binder,Tides,${number},Near Mint`);
  expect(() => read(['Binder Type,Set name,Collector number,Condition', ...rows].join('\n'))).toThrow(
    /names of the items/,
  );
});
