import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { isSpoiledFrom } from '#features/imports/reading/spoiled_cells.ts';
import { read } from './support.ts';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const pieces = (file, answers) =>
  read(file, { answers }).items.map(({ title, quantity }) => `${title} ×${quantity}`);
const question = (file, id, answers) => read(file, { answers }).questions.find((asked) => asked.id === id);

describe('a file that is not Unicode', () => {
  test('shows its words under each reading, and takes the chosen one', () => {
    const file = fixture('central-european.csv');
    const [first, second] = question(file, 'encoding').options;
    expect(first.label).toBe('Ilość, Żółw błotny, Święty miecz · Central European (windows-1250)');
    expect(pieces(file, { encoding: first.id })).toEqual(['Żółw błotny ×2', 'Święty miecz ×1']);
    expect(pieces(file, { encoding: second.id })[0]).toMatch(/^¯ó³w b³otny/);
  });

  test.each([
    ['shift_jis', '名前,数量\n炎の竜,2', '炎の竜'],
    ['windows-1251', 'Название;Количество\nДракон;2', 'Дракон'],
    ['windows-1250', 'Název;Počet\nŽlutý kůň;2', 'Žlutý kůň'],
    ['windows-1252', 'Name,Qty\nSeñor Café,2', 'Señor Café'],
    ['macintosh', 'Nom,Quantité\nÉclair,2', 'Éclair'],
  ])('offers %s first where its headers show that', (encoding, text, title) => {
    const file = iconv.encode(text, encoding);
    expect(question(file, 'encoding').options[0].id).toBe(encoding);
    expect(pieces(file)).toEqual([`${title} ×2`]);
    expect(question(text, 'encoding')).toBeUndefined();
  });
});

test('a count after a name is the quantity, and a capital X is asked about', () => {
  expect(pieces(fixture('count-after-name.txt'))).toEqual([
    'Reef King ×4',
    'Dune Golem ×2',
    'Ash Warden ×3',
    'Mega Drake X ×1',
    'Pilot X2 ×1',
  ]);
  expect(
    pieces('Name,Year\nEmber (x2),1999\nTug - 3x,1999\nKite 25 x4,\nReef x 2,\nBrick 2 x 4,\nJeep 4x4,'),
  ).toEqual(['Ember ×2', 'Tug ×3', 'Kite 25 ×4', 'Reef ×2', 'Brick 2 x 4 ×1', 'Jeep 4x4 ×1']);
  expect(pieces('Ember X4\nTug X2')).toEqual(['Ember X4 ×1', 'Tug X2 ×1']);
  expect(pieces('Ember X4\nTug X2', { counts: 'counts' })).toEqual(['Ember ×4', 'Tug ×2']);
});

test.each([
  ['commas in names', 'Ash, the Warden x2\nTug, Old x4\nKite x1', 'Ash, the Warden ×2|Tug, Old ×4|Kite ×1'],
  [
    'a title and bullets',
    'My binder\n\n- Ember x4\n* Tug x2 (foil)\n• Kite',
    'Ember ×4|Tug (foil) ×2|Kite ×1',
  ],
  ['counts in words', 'Ember (2 copies)\nTug (1 copy)\nKite *3', 'Ember ×2|Tug ×1|Kite ×3'],
  ['counts in brackets', 'Ember (2)\nTug (1999)', 'Ember ×2|Tug (1999) ×1'],
  ['counts behind a comma', 'Ember, x2\nTug, x3', 'Ember ×2|Tug ×3'],
  ['a header', 'Name, Qty, Set\nEmber, x2\nTug, x3', 'Ember ×2|Tug ×3'],
  ['boxes to tick', '- [x] 1 Ember\n- [ ] 2 Tug\n☑ 3 Kite, Red', 'Ember ×1|Kite, Red ×1'],
  ['runs', 'Lune #1-2, 7\nMars #4', 'Lune #1 ×1|Lune #2 ×1|Lune #7 ×1|Mars #4 ×1'],
  ['an annual', 'Lune #1 thru 2, Annual 1', 'Lune #1 ×1|Lune #2 ×1|Lune Annual 1 ×1'],
  ['only numbers', '1, 5, 12', 'List #1 ×1|List #5 ×1|List #12 ×1'],
])('a typed list with %s', (_what, file, expected) => {
  const answers = Object.fromEntries(read(file).questions.map(({ id, options }) => [id, options[0].id]));
  expect(pieces(file, answers).join('|')).toBe(expected);
});

test('a series that is named once holds beside a plain number too', () => {
  expect(pieces('Publisher,Series,No.\nNord,Lune,1\n,,2')).toEqual(['Lune #1 ×1', 'Lune #2 ×1']);
  expect(read('Series,No.\nLune,1\n,2').items[1]).toMatchObject({ title: 'Lune', details: { number: '2' } });
});

test('prices in crowns and forints keep their currency', () => {
  expect(
    read('Název;Cena\nKůň;45,50 Kč\nDrak;120,- Kč\nSárkány;1 200 Ft').items.map((item) => item.private),
  ).toEqual([
    { valueCents: 4550, currency: 'CZK' },
    { valueCents: 12_000, currency: 'CZK' },
    { valueCents: 120_000, currency: 'HUF' },
  ]);
});

test('a series that is named once holds for the issues below it', () => {
  expect(read(fixture('series-named-once.csv')).items.map(({ title }) => title)).toEqual([
    'Storm Courier #1',
    'Storm Courier #2',
    'Storm Courier #3',
    'Tide Watch #1',
    'Tide Watch #4',
  ]);
  expect(read('Title,Issue,Publisher\nLune,,Nord\n,1,\n,2,').items).toMatchObject([
    { title: 'Lune #1' },
    { title: 'Lune #2', details: { publisher: 'Nord' } },
  ]);
  expect(read('Series,Issue\nLune,1\nLune,2\n,9').skipped).toMatchObject([{ reason: 'No title' }]);
});

test('a set that is named once is asked about', () => {
  const file = 'Set,Card name\nTides,Ember\n,Tug\nOrbit,Kite\n,Reef';
  const sets = (answers) => read(file, { answers }).items.map(({ details }) => details.set);
  expect(sets()).toEqual(['Tides', undefined, 'Orbit', undefined]);
  expect(sets({ namedOnce: 'below' })).toEqual(['Tides', 'Tides', 'Orbit', 'Orbit']);
});

test('a run is single issues or one volume, as its owner says', () => {
  const file = fixture('runs.csv');
  const { items } = read(file, { answers: { runs: question(file, 'runs').options[0].id } });
  expect(items.map(({ details }) => details.issue).join()).toBe('1,2,3,4,5,7,9,1,2,3');
  expect(items[9]).toMatchObject({ title: 'Tide Watch #3', category: 'comics' });
  expect(pieces(file, { runs: 'volume' })).toEqual(['Storm Courier #1-5, 7, 9 ×1', 'Tide Watch #1–3 ×1']);
  expect(question('Card name,Number\nEmber,1-101', 'runs')).toBeUndefined();
});

test('the price of a run is not multiplied unasked', () => {
  const paid = (runPrices) =>
    read('Series,Issues,Qty,Paid\nLune,#1-4,4,$20', { answers: { runs: 'singles', runPrices } }).items.map(
      (item) => item.quantity * (item.private.pricePaidCents ?? 0),
    );
  expect([paid(), paid('whole'), paid('each')].map(String)).toEqual([
    '0,0,0,0',
    '500,500,500,500',
    '2000,2000,2000,2000',
  ]);
});

test('ticks under no header are asked about', () => {
  const file = fixture('ticks-no-header.csv');
  expect(pieces(file)).toHaveLength(5);
  expect(
    read(file, { answers: { ticks: question(file, 'ticks').options[0].id, set: 'Tides' } }).items,
  ).toMatchObject([
    { title: 'Reef King', details: { set: 'Tides', number: '1' } },
    { title: 'Ash Warden', details: { set: 'Tides', number: '3' } },
  ]);
  expect(pieces(file, { ticks: 'wanted' })).toHaveLength(3);
  expect(pieces('No,Name,✓\n1,Ember,x\n2,Tug,', { ticks: 'owned' })).toEqual(['Ember ×1']);
});

test.each([
  ['a title', 'My Tides set\n1;Ember;x\n2;Tug;\n3;Kite;'],
  ['numbers from a script', '1.0;Ember;x\n2.0;Tug;\n3.0;Kite;'],
  ['full-width digits', '１;Ember;x\n2;Tug;\n3;Kite;'],
])('a ticked list keeps its numbers under %s', (_how, file) => {
  expect(read(file, { answers: { ticks: 'owned' } }).items).toMatchObject([
    { title: 'Ember', details: { number: '1' } },
  ]);
});

test('rows that repeat are one item, in any letter case', () => {
  const file = String(fixture('same-row-again.csv'));
  for (const saved of [file, file.replace('tid', 'TID')])
    expect(pieces(saved)).toEqual(['Ember Drake ×4', 'Ember Drake ×1']);
});

test('rows with numbers and no names go by their set', () => {
  const file = fixture('no-names.csv');
  expect(question(file, 'set').takesText).toBe(true);
  expect(pieces(file)[0]).toBe('List #2 ×1');
  const { items, filePieces } = read(file, { answers: { set: 'Tides' } });
  expect([items.length, filePieces]).toEqual([6, 9]);
  expect(items[2]).toMatchObject({
    title: 'Tides #4',
    details: { set: 'Tides', number: '4', variant: 'reverse' },
  });
});

test('a summary at the side is left out, and more of the list is not', () => {
  const { items, remarks } = read(fixture('table-at-the-side.csv'));
  expect(items.map((item) => `${item.category} ${Object.keys(item.private.fields)}`)).toEqual(
    Array(5).fill('toys Scale'),
  );
  expect(remarks).toEqual(['The summary at the side, in columns F to G, is left out.']);
  expect(read('Name,Qty,Year,,Total pieces,3\nEmber,1,1999,,Spent,$9\nTug,2,1999').columns).toHaveLength(3);
  expect(pieces('Name,Qty,,Name,Qty\nEmber,1,,Kite,3\nTug,2')).toEqual(['Ember ×1', 'Tug ×2', 'Kite ×3']);
  expect(
    read('Name,Qty,Year,,Location,Total cost\nEmber,1,1999,,Attic,$3\nTug,2,1999,,Den,$4').items[0].private,
  ).toMatchObject({ location: 'Attic', pricePaidCents: 300 });
});

test('what a spreadsheet has spoiled is named, and is no number or barcode', () => {
  const { items, remarks } = read(fixture('through-a-spreadsheet.csv'));
  expect(items.map(({ details, barcode }) => [details.number, barcode])).toEqual([
    [undefined, null],
    [undefined, null],
    ['12/64', '889698123457'],
  ]);
  expect(items[0].private.fields).toEqual({ 'Card Number': 'Apr-64', UPC: '8.89698E+11' });
  expect(remarks.join()).toMatch(/Apr-64 in row 2, 4-Jan in row 3.*8.89698E\+11 in row 2/);
  const [other] = read('Card name,Number,UPC\nEmber,2026-04-12 00:00:00,8.89698E11').items;
  expect([other.details.number, other.barcode]).toEqual([undefined, null]);
  expect(read('Card name,Number\nEmber,MAR-12').items[0].details.number).toBe('MAR-12');
});

test.each([
  ['4/64', 'Apr-64', true],
  ['1/4', '4-Jan', true],
  ['1/4', '01. Apr', true],
  ['4/64', '1964-04-01', true],
  ['889698123457', '8.89698E+11', true],
  ['889698123457', '8,89698E+11', true],
  ['75960604233300111', '75960604233300100', true],
  ['00123', '123', true],
  ['9.0', '9', true],
  ['2026-03-15', '3/15/2026', true],
  ['1:43', '01:43', true],
  ['1:18', '1:18:00 AM', true],
  ['1:64', '02:04:00', true],
  ['1:64', '0.086111111', true],
  ['1:64', '1:43', false],
  ['5/64', 'Apr-64', false],
  ['123', '124', false],
  ['7', '007', false],
  ['779698123457', '8.89698E+11', false],
  ['2026-03-15', '3/16/2026', false],
  ['2026-03-04', '2026-04-03', false],
])('could a spreadsheet turn %s into %s? %s', (stored, cell, could) =>
  expect(isSpoiledFrom(stored, cell)).toBe(could),
);

test('one’s own price outranks the market’s, and cells that say nothing are not kept', () => {
  const [own, market] = read(fixture('own-price.csv')).items.map((item) => item.private);
  expect([own.valueCents, market.valueCents]).toEqual([90000, 548]);
  expect(market.fields).toEqual({ 'Portfolio Name': 'Main', 'Card Condition': 'Near Mint' });
  expect(read('Title,Read\nLune,No\nMars,Yes').items[0].private.fields).toEqual({ Read: 'No' });
});
