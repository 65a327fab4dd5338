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
  ['a date of selling', 'Player,Sell date\nAl Reed,\nBo Park,3/14/2022', ['Al Reed ×1', 'No longer owned']],
  ['crosses in a checklist', 'Name,Have?\nEmber,✔\nTug,✘', ['Ember ×1', 'Not owned']],
  ['counts in words', 'Name,Qty\nEmber,Two\nTug,3\nKite,zero', ['Ember ×2', 'Tug ×3', 'Quantity 0']],
  [
    'an invoice',
    'Item,Qty,Price\nEmber,2,$4\nLand Tax,1,$9\nShipping,,$3\nSales tax,,$1',
    ['Ember ×2', 'Land Tax ×1', 'A totals row', 'A totals row'],
  ],
  ['a count with a remark', 'Name,Copies\nEmber,2 (1 sealed)', ['Ember ×2']],
  ['ditto marks', 'Series,Issue\nLune,1\n"""",2\nditto,3', ['Lune #1 ×1', 'Lune #2 ×1', 'Lune #3 ×1']],
  ['a name in two languages', 'Card (PT),Card (EN),Qty\nBrasa,Ember,2\n,Tug,1', ['Ember ×2', 'Tug ×1']],
  ['card names that hold numbers', 'Card,Paid,Platform\n2018 Prizm Reed,$3,eBay', ['2018 Prizm Reed ×1']],
  [
    'sections',
    'Card,No,Qty\nTides,,\nEmber,4,1\nTug,2,2\nOrbit,,\nKite,9,1\nReef,3,1\nCollection value:,,5',
    ['Ember ×1', 'Tug ×2', 'Kite ×1', 'Reef ×1', 'A section heading', 'A section heading', 'A totals row'],
  ],
  [
    'bare names among full rows',
    'Card,No,Qty\nEmber,4,1\nTides,,\nTug,2,2\nOrbit,,\nKite,9,1\nReef,3,1',
    ['Ember ×1', 'Tides ×1', 'Tug ×2', 'Orbit ×1', 'Kite ×1', 'Reef ×1'],
  ],
  ['counts with no header', '4,Ember,NM\n1,Tug,LP\n1,Kite,NM', ['Ember ×4', 'Tug ×1', 'Kite ×1']],
  ['row numbers with no header', '1,Ember,NM\n2,Tug,LP\n3,Kite,NM', ['Ember ×1', 'Tug ×1', 'Kite ×1']],
  [
    'a deck list',
    '1 Jo, the Drifter\n4 Ember\n4 Tug\n20 Dune',
    ['Jo, the Drifter ×1', 'Ember ×4', 'Tug ×4', 'Dune ×20'],
  ],
  ['a deck list in parts', '9 Ember\n\nSideboard\n3 Tug', ['Ember ×9', 'Tug ×3', 'A section heading']],
  ['counts marked with x', '4x Ember\n12x 100 Bullets', ['Ember ×4', '100 Bullets ×12']],
  [
    'a tick for each finish',
    'Card name,Normal,Reverse Holo\nEmber,x,x\nTug,,\nKite,,x\nReef,x,',
    ['Ember ×2', 'Kite ×1', 'Reef ×1', 'Not owned'],
  ],
])('counts the pieces in %s', (_layout, file, expected) => expect(outcome(file)).toEqual(expected));

test.each([
  ['1952 Topps Reed', '1952 Topps Park', '1952 Topps Lund'],
  ['100 Bullets', '7 Wonders', '30 Days of Night', '52 Pickup'],
  ['7 Wonders', '7 Wonders Duel', '7 Wonders Architects'],
  ['1 Ember', '2 Tug', '3 Kite', '4 Reef'],
  ['3 Wishes', '3 Laws', '3 Secrets', 'Insel', 'Reef'],
])('a list that starts with %s keeps the numbers in its titles', (...titles) =>
  expect(outcome(titles.join('\n'))).toEqual(titles.map((title) => `${title} ×1`)),
);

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
  [
    'a deck builder’s line',
    '2 Ember (TID) 65 *F*',
    { title: 'Ember', quantity: 2, details: { set: 'TID', number: '65', variant: 'Foil' } },
  ],
  [
    'a header in two rows',
    'Card,,Purchase,,Current\nName,Set,Date,Price,Price\nEmber,Tides,2020-01-15,$20,$35',
    { private: { acquiredOn: '2020-01-15', pricePaidCents: 2000, valueCents: 3500 } },
  ],
  ['prices among gifts', 'Title,Paid\nEmber,$12\nTug,gift\nKite,free', { private: { pricePaidCents: 1200 } }],
  [
    'prices as people and auction sites write them',
    'Title,Buy $,Value\nEmber,C $4.00,~C $1.5k',
    { private: { pricePaidCents: 400, valueCents: 150000, currency: 'CAD' } },
  ],
  [
    'numbers that were guarded as text',
    `Title,UPC,Number\n'67 Coupe,="070985300000",'007`,
    { title: "'67 Coupe", barcode: '070985300000', details: { number: '007' } },
  ],
  [
    'a card number beside a row number',
    'No.,Name,Card\n1,Ember,4/102\n2,Tug,60/64',
    { details: { number: '4/102' }, private: { fields: { 'No.': '1' } } },
  ],
  ['a refusal to grade', 'Card name,Grade\nEmber,N6: Minimum size', { condition: null, grade: null }],
  ['a comic with a rarity', 'Title,Issue #,Printing,Rarity\nLune,1,First,Rare', { category: 'comics' }],
  [
    'an issue that is a set',
    'Player,Issue\nAl Reed,1952 Topps',
    { title: 'Al Reed', details: { set: '1952 Topps' } },
  ],
  [
    'a grader under Graded',
    'Player,Graded?,Grade\nAl Reed,PSA,9\nBo Park,No,',
    { grade: { grader: 'PSA', grade: '9' } },
  ],
  ['a price for all copies', 'Card,Qty,Paid (total)\nEmber,4,$10', { private: { pricePaidCents: 250 } }],
  ['a price for each', 'Card,Qty,Paid\nEmber,4,$10/ea', { private: { pricePaidCents: 1000 } }],
  [
    'comics known by their publisher',
    'Title,No.,Publisher,Date\nLune,3,Marvel,1988-05-01',
    {
      title: 'Lune #3',
      category: 'comics',
      year: 1988,
      private: expect.not.objectContaining({ acquiredOn: '1988-05-01' }),
    },
  ],
])('reads %s', (_layout, file, expected) => expect(read(file).items[0]).toMatchObject(expected));

test('cards without their names go by set and number', () => {
  const rows = Array.from({ length: 12 }, (_, number) => `binder,Tides,${number + 1},Near Mint`);
  const { items, questions } = read(['Binder Type,Set name,Collector number,Condition', ...rows].join('\n'));
  expect(items[1].title).toBe('Tides #2');
  expect(questions).toEqual([]);
});
