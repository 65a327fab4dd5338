import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Excel from 'exceljs';
import { expect, test } from 'vitest';
import { runScript } from '#test/operating.ts';
import { ok, serverForFile } from '#test/server.ts';
import { finish, importFile, itemsOf, upload } from './support.ts';

const server = await serverForFile();
const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const send = (user, content, name = 'sets.json') =>
  user.upload(
    '/checklists/files',
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
    name,
  );
const load = async (...args) => (await ok(send(...args))).checklists;
const entries = async (user, { id }, query = '') =>
  (await ok(user.get(`/checklists/${id}/entries?variants=true${query}`))).items.map(
    ({ number, name, variant }) => `${number} ${name} ${variant}`.trim(),
  );

const FLAT = 'set,code,number,name,year\nTides,TID,1,Ember,1999\nTides,TID,2,"Tug, the Great",1999';
const SET_RECORDS = [
  { id: 'td1', name: 'Tides', printedTotal: 2, total: 2, ptcgoCode: 'TID', releaseDate: '1999/01/09' },
];
const cards = (shape) => ['Ember', 'Tug, the Great'].map((name, at) => ({ name, ...shape(String(at + 1)) }));
const BY_SET_ID = cards((number) => ({ id: `td1-${number}`, number, supertype: 'Trainer' }));
const MTGJSON = {
  name: 'Tides',
  code: 'TID',
  baseSetSize: 2,
  cards: cards((number) => ({ number })),
  tokens: [{ name: 'Crab', number: '1' }],
};

test.each([
  ['a flat sheet', FLAT],
  ['a sheet with its set named once', 'My list\n\nSet;No.;Card name\nTides;1;Ember\n;2;Tug, the Great'],
  ['a sheet with no header', 'Ember;1\nTug, the Great;2', 'Tides checklist.csv'],
  ['lines under a title', 'Tides Checklist\n2 cards.\n\n1 Ember\n2 Tug, the Great'],
  [
    'cards that name their set',
    cards((number) => ({ collector_number: number, set: 'tid', set_name: 'Tides', oracle_id: 'x' })),
  ],
  ['cards that hold their set', { data: cards((number) => ({ number, set: SET_RECORDS[0] })) }],
  ['a set that holds its cards', { meta: {}, data: MTGJSON }],
  ['sets by their codes', { data: { TID: MTGJSON } }],
])('reads %s, and a second time changes nothing', async (_kind, content, name = undefined) => {
  const user = await server.signUp();
  const lists = await load(user, content, name);
  expect(lists).toMatchObject([
    { name: 'Tides', category: 'trading_cards', total: 2, tracked: true, shared: false },
  ]);
  expect(await entries(user, lists[0])).toEqual(['1 Ember', '2 Tug, the Great']);
  expect(await load(user, content, name)).toEqual(lists);
});

test.each([[[SET_RECORDS, BY_SET_ID]], [[BY_SET_ID, SET_RECORDS]]])(
  'a file of sets names a file of cards, in order %#',
  async (files) => {
    const user = await server.signUp();
    for (const file of files) await load(user, file);
    expect((await ok(user.get('/checklists'))).items).toMatchObject([
      { name: 'Tides', code: 'TID', year: 1999, total: 2 },
    ]);
  },
);

test('a master set has an entry for each variant, and the name of its file', async () => {
  const file = 'Name,Number,Variant Type\nEmber,001/2,Standard\nEmber,001/2,Reverse Holo\nTug,002/2,Standard';
  expect(await load(await server.signUp(), file, 'pokemon-master-set-tides.csv')).toMatchObject([
    { name: 'Tides', game: 'Pokémon', total: 2, withVariants: { total: 3 } },
  ]);
});

test.each([true, false])(
  'a workbook in sections gives each card once (master list: %s)',
  async (hasMaster) => {
    const workbook = new Excel.Workbook();
    const all = [
      ['Base', 1, 'Al Reed', 'Gulls'],
      ['Base', 2, 'Bo Park', 'Crabs'],
      ['Rookie Autographs', 'RA-AR', 'Al Reed', 'Gulls'],
    ];
    const [one, two, signed] = all.map((card) => card.slice(1));
    workbook
      .addWorksheet('Base')
      .addRows([['Base Set'], [], ['2 cards.'], ['Parallels:'], ['Frozen'], ['Gold /50'], one, two]);
    workbook
      .addWorksheet('Autographs')
      .addRows([['Hidden Checklist'], ['List TBA.'], ['Rookie Autographs Checklist'], ['1 card.'], signed]);
    if (hasMaster) {
      workbook
        .addWorksheet('Teams')
        .addRows([all[0], all[2], all[1]].map((card) => [card[3], ...card.slice(0, 3)]));
      workbook.addWorksheet('Master').addRows(all);
    } else workbook.addWorksheet('Teams').addRows(all.map((card) => [card[3], card[1], card[2]]));
    const user = await server.signUp();
    await importFile(server, user, 'Player,Set,Year,Card Number\nAl Reed,Harbor Chrome,2023,1');
    expect(
      await load(
        user,
        Buffer.from(await workbook.xlsx.writeBuffer()),
        '2023-Harbor-Chrome-Baseball-Checklist.xlsx',
      ),
    ).toMatchObject([
      { name: 'Base', total: 2, owned: 1 },
      { name: 'Rookie Autographs', total: 1, owned: 0 },
    ]);
  },
);

test('a file that is damaged or past a limit stores nothing', async () => {
  const user = await server.signUp();
  const rows = (count, setOf) =>
    `set,number,name\n${Array.from({ length: count }, (_, at) => `S${setOf(at)},${at},Card`).join('\n')}`;
  for (const [content, status, message] of [
    ['[{"name": "Emb', 422, /cut short/],
    [{ colours: ['red'] }, 422, /No checklist/],
    ['', 422, /No checklist/],
    ['Name,Number\nEmber,Apr-64', 422, /row 2/],
    [rows(2001, (at) => at), 413, /2,000 sets/],
    [rows(200_100, (at) => at % 100), 413, /200,000/],
  ])
    expect(await send(user, content)).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  expect((await ok(user.get('/checklists'))).items).toEqual([]);
});

test('rows with only numbers are named from a checklist that the collector trusts', async () => {
  const [user, stranger] = [await server.signUp(), await server.signUp()];
  const numbered = Array.from({ length: 12 }, (_, at) => ({ number: at + 1, name: `Wave ${at + 1}` }));
  await ok(
    user.post('/checklists', {
      name: 'Waves',
      code: 'WAV',
      category: 'trading_cards',
      year: 1999,
      entries: numbered,
    }),
  );
  const { id, questions } = await ok(upload(user, fixture('no-names.csv')));
  const { collectionIds, pieces } = await finish(server, user, id, {
    answers: { set: questions[0].options[0].id },
  });
  expect(pieces).toBe(9);
  expect((await itemsOf(user, collectionIds))[2]).toMatchObject({
    title: 'Wave 4',
    year: 1999,
    details: { set: 'Waves', number: '4', variant: 'reverse' },
  });

  const byCode = 'Set code,Collector number,Qty\nwav,007,1';
  expect((await importFile(server, user, byCode)).items[0].title).toBe('Wave 7');
  expect((await importFile(server, stranger, byCode)).items[0].title).toBe('wav #007');
  await ok(
    user.post('/checklists', {
      name: 'War Vault',
      code: 'WAV',
      category: 'trading_cards',
      entries: [{ number: 7, name: 'Kite' }],
    }),
  );
  expect(
    (await importFile(server, user, byCode, { answers: { 'code:wav': 'War Vault' } })).items[0].title,
  ).toBe('Kite');
});

test('a ticked sheet becomes items and a tracked checklist, and an undo removes both', async () => {
  const user = await server.signUp();
  const done = await importFile(
    server,
    user,
    fixture('ticks-no-header.csv'),
    { answers: { ticks: 'owned' } },
    'Tides.csv',
  );
  const [list] = (await ok(user.get('/checklists'))).items;
  expect(list).toMatchObject({ id: done.checklistIds[0], name: 'Tides', total: 5, owned: 2, tracked: true });
  expect(await entries(user, list, '&show=missing')).toEqual([
    '2 Dune Golem',
    '4 Night Drifter',
    '5 Star Moth',
  ]);
  await ok(user.post(`/imports/${done.id}/undo`));
  expect((await ok(user.get('/checklists'))).items).toEqual([]);
});

test('wants are read from a list, and from the wished-for rows of a collection', async () => {
  const user = await server.signUp();
  const add = (file) => ok(user.upload('/wants/files', file, 'wants.csv'));
  const list =
    'Title,Kind,Set,Number,Top price,Least condition,Note,Price\nEmber,Trading cards,Tides,4,2.50,Near mint,Centred,$9';
  expect((await add(list)).ids).toHaveLength(1);
  expect(await add(list)).toEqual({ read: 1, ids: [] });
  await add('Series,Issues,Status\nLune,1,In collection\nLune,2-3,Wish list');
  expect(
    (await ok(user.get('/wants'))).items.toSorted((a, b) => a.title.localeCompare(b.title)),
  ).toMatchObject([
    {
      title: 'Ember',
      details: { set: 'Tides', number: '4' },
      maxCents: 250,
      leastCondition: 'near_mint',
      note: 'Centred',
    },
    { title: 'Lune #2', category: 'comics', maxCents: null },
    { title: 'Lune #3' },
  ]);
});

test('exported checklists and wants are read back as they were', async () => {
  const [user, heir] = [await server.signUp(), await server.signUp()];
  const heading = { name: 'Lune', category: 'comics', code: 'LU', year: 1999 };
  const made = await ok(
    user.post('/checklists', {
      ...heading,
      entries: [{ number: '001', name: '+1 Night', variant: 'B' }, { number: 2 }],
    }),
  );
  const [copy] = await load(heir, await ok(user.get(`/checklists/${made.id}/export?variants=true`)));
  expect(copy).toMatchObject(heading);
  expect(await entries(heir, copy)).toEqual(await entries(user, made));

  const want = {
    title: 'Ember',
    category: 'trading_cards',
    year: 1999,
    details: { game: 'Reefs', set: 'Tides', number: '4', variant: 'Holo' },
    maxCents: 250,
    leastCondition: 'good',
    note: 'Centred',
  };
  await ok(user.post('/wants', want));
  await ok(heir.upload('/wants/files', await ok(user.get('/wants/export')), 'wants.csv'));
  expect((await ok(heir.get('/wants'))).items).toMatchObject([want]);
});

test('the operator loads files for everyone, all or none', async () => {
  const { DATA_DIR, DATABASE_URL } = server.settings;
  await mkdir(DATA_DIR, { recursive: true });
  const [ofCards, ofSets] = ['td1.json', 'en.json'].map((name) => path.join(DATA_DIR, name));
  await writeFile(ofCards, JSON.stringify(BY_SET_ID));
  await writeFile(ofSets, JSON.stringify(SET_RECORDS));
  const add = (...files) =>
    runScript('server/src/cli.ts', ['checklists add', ...files], { DATA_DIR, DATABASE_URL });
  const seen = async () => (await ok((await server.signUp()).get('/checklists'))).items;
  expect(await add(ofSets, 'missing.json')).toMatchObject({ code: 1 });
  expect(await seen()).toEqual([]);
  expect(await add(ofCards, ofSets)).toMatchObject({ code: 0 });
  expect(await seen()).toMatchObject([{ name: 'Tides', total: 2, maker: null }]);
});
