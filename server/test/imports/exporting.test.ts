import { readFile } from 'node:fs/promises';
import { CATEGORIES } from '@vitrine/domain/core/categories';
import { CONDITIONS } from '@vitrine/domain/collections/conditions';
import { DETAIL_KEYS } from '@vitrine/domain/collections/item_fields';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { importFile, itemsOf } from './support.ts';

const server = await serverForFile();
const factsOf = ({ id, ownerId, collectionId, photoUrls, placeholders, createdAt, fieldOrder, ...facts }) =>
  facts;
const solid = (background) =>
  sharp({ create: { width: 40, height: 40, channels: 3, background } })
    .png()
    .toBuffer();

async function colours(user, { photoUrls }) {
  const means = await Promise.all(
    photoUrls.map(async (url) =>
      (await sharp(await ok(user.get(url))).stats()).channels.map(({ mean }) => mean),
    ),
  );
  return means.map((rgb) => ['red', 'lime', 'blue'][rgb.indexOf(Math.max(...rgb.slice(0, 3)))]);
}

const awkward = fc.constantFrom(
  '=1+1',
  "'=x",
  "'",
  '-',
  '+1',
  '@a',
  'N/A',
  'Total',
  'Title',
  '007',
  '1e5',
  'a,"b";c',
  'a\r\nb\rc\td',
  '_x000D_',
  'a\u0001b',
  '<&>',
  'Wish list',
);
const text = fc
  .oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }))
  .map((value) => value.replaceAll('\0', '').slice(0, 30).toWellFormed().trim() || 'x');
const cents = fc.integer({ min: 0, max: 99_999_999_999 });
const anyItem = fc.record(
  {
    title: text,
    category: fc.constantFrom(...CATEGORIES),
    condition: fc.constantFrom(...CONDITIONS),
    year: fc.integer({ min: 1, max: 2200 }),
    notes: text,
    quantity: fc.integer({ min: 1, max: 1_000_000 }),
    tags: fc.array(text, { maxLength: 3 }),
    details: fc.dictionary(fc.constantFrom(...DETAIL_KEYS), text),
    grade: fc.record({ grader: text, grade: text }),
    barcode: text,
    private: fc.record(
      {
        pricePaidCents: cents,
        valueCents: cents,
        currency: fc.constantFrom('USD', 'EUR', 'JPY', 'ALL'),
        acquiredOn: fc.constantFrom('2021-03-04', '1900-01-31'),
        location: text,
        note: text,
        certificate: text,
        fields: fc.dictionary(text, text, { minKeys: 1, maxKeys: 3 }),
      },
      { requiredKeys: [] },
    ),
  },
  { requiredKeys: ['title', 'category', 'condition'] },
);

test.each(['csv', 'xlsx', 'zip'])(
  'exporting as %s and importing gives back the same items',
  async (format) => {
    const [owner, heir] = [await server.signUp(), await server.signUp()];
    const photoUrls = [await owner.addPhoto(await solid('red'))];
    await fc.assert(
      fc.asyncProperty(fc.array(anyItem, { minLength: 1, maxLength: 12, size: 'max' }), async (inputs) => {
        const { id } = await owner.addCollection();
        for (const input of inputs) await owner.addItem(id, { ...input, photoUrls });
        const file = await ok(owner.get(`/collections/${id}/export?format=${format}`));
        const { items, questions } = await importFile(server, heir, file);
        expect(items.map(factsOf)).toEqual((await itemsOf(owner, [id])).map(factsOf));
        expect(questions).toEqual([]);
        expect(await importFile(server, owner, file, { collectionId: id })).toMatchObject({
          same: inputs.length,
          imported: 0,
        });
      }),
      { seed: 7, numRuns: 6, endOnFailure: true },
    );
  },
);

test('an archive of everything brings back collections, covers and photos in order, all private', async () => {
  const [owner, heir] = [await server.signUp(), await server.signUp()];
  const [red, lime, blue] = await Promise.all(
    ['red', 'lime', 'blue'].map(async (colour) => owner.addPhoto(await solid(colour))),
  );
  const shelf = await owner.addCollection({
    name: 'Doubles',
    description: 'Spare holos',
    mode: 'for_sale',
    coverUrl: lime,
  });
  await owner.addItem(shelf.id, { photoUrls: [blue, red, lime], askingPriceCents: 950 });
  await owner.addCollection({ name: 'Empty' });
  const { items, collectionIds } = await importFile(
    server,
    heir,
    await ok(owner.get('/me/export?format=zip')),
  );
  expect(await colours(heir, items[0])).toEqual(['blue', 'red', 'lime']);
  expect(await Promise.all(collectionIds.map((id) => ok(heir.get(`/collections/${id}`))))).toMatchObject([
    {
      name: 'Doubles',
      description: 'Spare holos',
      visibility: 'private',
      mode: 'display_only',
      coverUrl: expect.any(String),
    },
    { name: 'Empty' },
  ]);
  expect(await server.sql('select asking_price_cents from items where id = $1', [items[0].id])).toEqual([
    { asking_price_cents: 950 },
  ]);
});

test('an archive brings back sold-out items and their sales, once', async () => {
  const [owner, heir] = [await server.signUp(), await server.signUp()];
  const { id } = await owner.addCollection();
  const item = await owner.addItem(id, { quantity: 3 });
  const sales = [
    { kind: 'sold', quantity: 2, soldOn: '2024-03-12', priceCents: 900, currency: 'EUR', note: 'Card fair' },
    { kind: 'traded', quantity: 1, soldOn: '2023-01-02', priceCents: null, currency: null, note: '' },
  ];
  for (const sale of sales) await ok(owner.post(`/items/${item.id}/sales`, sale));
  const archive = await ok(owner.get('/me/export?format=zip'));
  const [collectionId] = (await importFile(server, heir, archive)).collectionIds;
  expect(await importFile(server, heir, archive, { collectionId })).toMatchObject({ same: 1, added: 0 });
  const [copy] = (await ok(heir.get(`/collections/${collectionId}/items?sold=true`))).items;
  expect(copy.quantity).toBe(0);
  expect((await ok(heir.get(`/items/${copy.id}/sales`))).items).toMatchObject(sales);
});

test('an archive of format version 1 opens', async () => {
  const owner = await server.signUp();
  const { items } = await importFile(
    server,
    owner,
    await readFile(new URL('../fixtures/archive_v1.zip', import.meta.url)),
  );
  expect(items).toMatchObject([
    {
      title: 'Tide Drifter #2',
      condition: 'near_mint',
      details: { number: '002' },
      private: { pricePaidCents: 450, currency: 'EUR', fields: { Artist: 'Unsigned' } },
    },
  ]);
  expect(await colours(owner, items[0])).toEqual(['blue', 'red']);
  expect((await ok(owner.get(`/items/${items[0].id}/sales`))).items).toMatchObject([{ priceCents: 600 }]);
});

test('an edited export updates its items by id', async () => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  const item = await owner.addItem(id, { title: 'Embr', notes: 'Clear me' });
  const edited = String(await ok(owner.get(`/collections/${id}/export?format=csv`)))
    .replace('Embr', 'Ember')
    .replace('Clear me', '');
  expect((await importFile(server, owner, edited, { collectionId: id })).items).toEqual([
    { ...item, title: 'Ember', notes: '' },
  ]);
});

test('cells and the inventory keep text as text, and totals keep currencies apart', async () => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection({ name: '<b>Ünï "x"' });
  await owner.addItem(id, {
    title: '=HYPERLINK("x")',
    quantity: 3,
    private: { valueCents: 1000, fields: { '@a': '-2' } },
  });
  await owner.addItem(id, { title: '<script>', private: { valueCents: 250, currency: 'EUR' } });
  const cells = parse(await ok(owner.get(`/collections/${id}/export?format=csv`)), { bom: true }).flat();
  expect(cells).toContain(`'=HYPERLINK("x")`);
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  const page = String(await ok(owner.get(`/collections/${id}/inventory`)));
  expect(page).toContain('2 items · 4 pieces · Paid not recorded · Value $30.00 + €2.50');
  expect(page).not.toContain('<script>');
  expect((await server.nobody.get(/<img src="(.*?)"/.exec(page)[1])).status).toBe(200);
});

test.each(['suspended', 'deletion_requested'])(
  'an account that is %s exports everything, with its photos',
  async (state) => {
    const [owner, heir] = [await server.signUp(), await server.signUp()];
    const { id } = await owner.addCollection();
    await owner.addItem(id, { title: 'Ember', photoUrls: [await owner.addPhoto(await solid('blue'))] });
    if (state === 'suspended')
      await server.sql('update users set suspended = true where id = $1', [owner.id]);
    else await ok(owner.post('/me/deletion', {}));
    const { items } = await importFile(server, heir, await ok(owner.get('/me/export?format=zip')));
    expect(await colours(heir, items[0])).toEqual(['blue']);
    expect(String(await ok(owner.get(`/collections/${id}/export`)))).toContain('Ember');
    const page = String(await ok(owner.get('/me/inventory')));
    expect((await server.nobody.get(/<img src="(.*?)"/.exec(page)[1])).status).toBe(200);
  },
);

test('only the owner exports', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { id } = await owner.addCollection();
  const statuses = (user) =>
    Promise.all(
      ['export', 'inventory'].map(async (path) => (await user.get(`/collections/${id}/${path}`)).status),
    );
  expect(await statuses(other)).toEqual([403, 403]);
  expect(await statuses(server.nobody)).toEqual([401, 401]);
  expect(await statuses(owner)).toEqual([200, 200]);
});
