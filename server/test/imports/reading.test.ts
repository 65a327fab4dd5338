import { NewItem } from '@vitrine/domain/collections/items';
import * as fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { csvLines } from '#features/imports/exporting/csv.ts';
import { readCondition } from '#features/imports/reading/conditions.ts';
import { ApiError } from '#platform/http/errors.ts';
import { read } from './support.ts';

const CLEAN = `Card Name,Set,Card Number,Qty,Condition,Price paid,Date bought
Café Golem,Tides,007,2,Near Mint,€4.50,2021-03-04
Dune Coil,Orbit,12,1,Played,€1200.00,2022-11-30
Reef King,Orbit,14,3,Damaged,€0.25,2020-01-02
`;

describe('a file gives the same items when saved', () => {
  test.each(
    Object.entries({
      'with a BOM': `\ufeff${CLEAN}`,
      'as UTF-16': iconv.encode(CLEAN, 'utf-16le', { addBOM: true }),
      'as big-endian UTF-16': iconv.encode(CLEAN, 'utf-16be', { addBOM: true }),
      'as Windows-1252': iconv.encode(CLEAN, 'windows-1252'),
      'with semicolons and decimal commas': CLEAN.replaceAll(',', ';')
        .replaceAll('.', ',')
        .replace('1200', '1.200'),
      'with tabs': CLEAN.replaceAll(',', '\t'),
      'with CRLF': CLEAN.replaceAll('\n', '\r\n'),
      'with CR': CLEAN.replaceAll('\n', '\r'),
      'with other letter case': CLEAN.replace(
        'Card Name,Set,Card Number,Qty',
        'CARD NAME,set,card_number,QTY',
      ),
      'with blank rows': CLEAN.replaceAll('\n', '\n\n,,,\n'),
      'with a totals row': `${CLEAN}Total,,,6,,€1209.75,`,
      'with a title': `My binder\nas of May, 2026\n\n${CLEAN}`,
      'with a sep line': `"sep=,"\n${CLEAN}`,
      'with trailing commas': CLEAN.replaceAll('\n', ',\n'),
      'with the header repeated': CLEAN.replace('Dune', `${CLEAN.split('\n')[0]}\nDune`),
    }),
  )('%s', (_how, content) => {
    const { items } = read(content);
    expect(items).toEqual(read(CLEAN).items);
    expect(items[0]).toMatchObject({
      title: 'Café Golem',
      category: 'trading_cards',
      quantity: 2,
      condition: 'near_mint',
      details: { set: 'Tides', number: '007' },
      private: {
        pricePaidCents: 450,
        currency: 'EUR',
        acquiredOn: '2021-03-04',
        fields: { Condition: 'Near Mint' },
      },
    });
  });
});

test.each([
  [
    'a comic by series and issue',
    'Series,Issue,Title,Cover Price,Grade,Barcode\nNight Wing,1A,The Fall,$3.99,9.4,07098930410',
    {
      title: 'Night Wing #1A',
      category: 'comics',
      condition: 'near_mint',
      barcode: '07098930410',
      private: { fields: { Title: 'The Fall', 'Cover Price': '$3.99' } },
    },
  ],
  [
    'a mana cost',
    'Count,Name,Edition,Card Number,Foil,Cost,Price\n3,Ember,Tides,4,foil,{2}{R},$0.125',
    {
      quantity: 3,
      details: { set: 'Tides', variant: 'foil' },
      private: { valueCents: 13, fields: { Cost: '{2}{R}' } },
    },
  ],
  ['an ink cost', 'Name,Ink,Cost,Rarity\nEmber,Ruby,4,Rare', { private: { fields: { Cost: '4' } } }],
  [
    'a count of listings',
    'Brand,Player,Count,Median Listed Price\nTopps,Al Reed,16,$2',
    { title: 'Al Reed', quantity: 1 },
  ],
  [
    'pennies',
    'product-name,price-in-pennies,cost-basis-in-pennies\nEmber,376,120',
    { private: { valueCents: 376, pricePaidCents: 120 } },
  ],
  [
    'no header',
    '1,Al Reed,MGR,Topps,254,1989,GOOD\n2,Bo Park,P,Topps,9,1990,FAIR',
    { title: 'Al Reed', year: 1989, condition: 'fair', details: { number: '254' } },
  ],
  [
    'a dash for empty',
    'Item,Grade Issuer,Grade,Set,My Cost\nEmber,PSA,8,-,2.4400000000000013',
    { condition: 'near_mint', grade: { grader: 'PSA', grade: '8' }, private: { pricePaidCents: 244 } },
  ],
  [
    'German',
    'Bezeichnung;Anzahl;Zustand;Kaufpreis (€);Kaufdatum;Maßstab\nKäfer;2;sehr gut;12,-;03.04.2021;1:18',
    {
      title: 'Käfer',
      category: 'toys',
      condition: 'good',
      private: { pricePaidCents: 1200, currency: 'EUR', acquiredOn: '2021-04-03' },
    },
  ],
  [
    'French',
    "Série;Tome;Titre;État;Prix d'achat\nLune;3;Le Départ;Très bon état;9,90 €",
    { title: 'Lune #3', category: 'comics', condition: 'good', private: { pricePaidCents: 990 } },
  ],
  [
    'Spanish',
    'Nombre;Categoría;Cantidad;Estado;Año\nRobot;Funko;2;Como nuevo;2019',
    { category: 'vinyl_figures', quantity: 2, condition: 'near_mint', year: 2019 },
  ],
  ['inch marks', 'Name,Qty\n"Big" Robot 12",2\nTug,1', { title: '"Big" Robot 12"', quantity: 2 }],
  ['a name in two columns', 'First Name,Last Name,Brand\nAl,Reed,Topps', { title: 'Al Reed' }],
  [
    'a total cost',
    'Name der Figur,Qty,Total Cost,Color\nRobot,4,$20,Red',
    { title: 'Robot', private: { pricePaidCents: 500 } },
  ],
  [
    'a value in another currency',
    'objectname,pricepaid,pp_currency,currvalue,cv_currency\nTug,24,EUR,30,GBP',
    { private: { pricePaidCents: 2400, currency: 'EUR', fields: { currvalue: '30' } } },
  ],
  [
    'numbers as programs write them',
    'Series,Issue,Qty,Paid,Bought on\nLune,3.0,２,4.5E+00,44279',
    { title: 'Lune #3', quantity: 2, private: { pricePaidCents: 450, acquiredOn: '2021-03-24' } },
  ],
  ['a plain list of names', 'Ember\nTug, the Great\nKite\nReef\nDune', { title: 'Ember' }],
])('reads %s', (_trap, content, expected) => expect(read(content).items[0]).toMatchObject(expected));

test('every row is imported or skipped with its number and reason', () => {
  const { added, skipped } = read(
    'Name,Qty,Status\nEmber,1,Owned\n,2,Owned\n\nTug,0,Owned\nKite,1,Wish list\nTotal,4,',
  );
  expect(added).toBe(1);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '3 No title',
    '5 Quantity 0',
    '6 On the wish list',
    '7 A totals row',
  ]);
});

test('a long title is shortened and kept whole', () => {
  const title = 'Long '.repeat(30).trim();
  const [item] = read(`Name,Qty\n${title},1`).items;
  expect(item.title).toHaveLength(80);
  expect(item.private.fields).toEqual({ 'Whole title': title });
});

test('a row with more text than an item holds is skipped, not cut', () => {
  const { items, skipped } = read(`Name,Story\nEmber,${'word '.repeat(250_000)}\nTug,short`);
  expect(items).toMatchObject([{ title: 'Tug' }]);
  expect(skipped).toMatchObject([{ row: 2, reason: 'Holds more text than an item can' }]);
});

test('what is ambiguous is asked, and kept as text until it is answered', () => {
  const file = 'Name,Paid,Bought on\nEmber,1.250,03/04/2021';
  const open = read(file);
  expect(open.questions.map(({ id }) => id)).toEqual(['dateOrder', 'decimalMark', 'currency', 'kind']);
  expect(open.items[0].private).toEqual({ fields: { Paid: '1.250', 'Bought on': '03/04/2021' } });
  const answers = { dateOrder: 'day_first', decimalMark: 'thousands', currency: 'GBP', kind: 'toys' };
  expect(read(file, { answers }).items[0]).toMatchObject({
    category: 'toys',
    private: { pricePaidCents: 125000, currency: 'GBP', acquiredOn: '2021-04-03' },
  });
  expect(read(`${file}\nTug,£2.50,04/21/2021`).questions.map(({ id }) => id)).toEqual(['kind']);
});

test('a currency that nobody has said is not assumed', () => {
  const file = 'Card Name,Paid,Value,Asking price\nEmber,0.25,3,4.50';
  const open = read(file);
  expect(open.questions).toMatchObject([{ id: 'currency', ifUnanswered: expect.stringContaining('XXX') }]);
  expect(open.items[0]).toMatchObject({
    askingPriceCents: null,
    private: { pricePaidCents: 25, valueCents: 300, currency: 'XXX', fields: { 'Asking price': '4.50' } },
  });
  expect(read(file, { answers: { currency: 'USD' } }).items[0].askingPriceCents).toBe(450);
  expect(read('Card Name,Asking price\nEmber,4.50').questions).toMatchObject([{ id: 'currency' }]);
});

test('a file with no names is refused for that', () => {
  expect(() => read('idProduct;groupCount;price;condition\n743311;1;1.50;2')).toThrow(/names of the items/);
});

test.each([
  [
    'general',
    {
      'PSA 9': 'mint',
      'BGS 8.5': 'near_mint',
      'SGC 7': 'near_mint',
      'CGC 6.5': 'good',
      'PSA 2.5': 'fair',
      'PSA 1': 'poor',
      NM: 'near_mint',
      LP: 'good',
      Excellent: 'good',
      MP: 'fair',
      Played: 'fair',
      HP: 'poor',
      Damaged: 'poor',
      Good: 'good',
      'Near Mint Foil': 'near_mint',
      'Normal wear': undefined,
      2: undefined,
    },
  ],
  [
    'comics',
    {
      9.9: 'mint',
      'CGC 9.8': 'near_mint',
      '9.0': 'good',
      '4.0 VG': 'good',
      3.5: 'fair',
      0.5: 'poor',
      Good: 'fair',
      'VF/NM': 'good',
    },
  ],
  ['sports_cards', { Good: 'fair', 'EX-MT': 'good', 'NM-MT 8': 'near_mint' }],
])('maps conditions on the %s scale', (scale, expected) => {
  const mapped = Object.keys(expected).map((condition) => [
    condition,
    readCondition({ condition }, scale).condition,
  ]);
  expect(Object.fromEntries(mapped)).toEqual(expected);
});

test('any table gives items that the editor accepts, or a refusal', () => {
  const header = fc.constantFrom(
    'Qty',
    'Set',
    'Paid',
    'Year',
    'Tags',
    'Grade',
    'Grader',
    'Notes',
    'Foil',
    'Barcode',
    'Date',
    'Issue',
    '',
    '__proto__',
    'x'.repeat(300),
  );
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.integer().map(String),
    fc.double().map(String),
    fc.constantFrom('😀 long'.repeat(2000), '1/2/03', '0001'),
  );
  const Editable = NewItem.omit({ collectionId: true, photoUrls: true, condition: true });
  fc.assert(
    fc.property(fc.array(header), fc.array(fc.array(cell), { minLength: 1 }), (headers, rows) => {
      try {
        const { items, skipped, rows: count } = read(csvLines([['Name', ...headers], ...rows]));
        expect(items.length + skipped.length).toBe(count);
        for (const item of items) expect(Editable.safeParse(item).error).toBeUndefined();
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    }),
    { seed: 5, numRuns: 150 },
  );
});
