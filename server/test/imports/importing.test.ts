import Excel from 'exceljs';
import { expect, test } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { purgeUser } from '#features/accounts/hooks.ts';
import { advanceImports } from '#features/imports/run_service.ts';
import { drawArtwork } from '#local/artwork.ts';
import { runHook } from '#platform/hooks.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';
import { finish, importFile, itemsOf, manyRows, upload, zipOf } from './support.ts';

const server = await serverForFile();
const FILE =
  'Card Name,Set,Qty,Condition,Notes\nEmber,Tides,2,NM,from Jo\nEmber,Tides,1,NM,\nTug,Orbit,1,LP,\n=1+1,Orbit,0,LP,';

async function storedFiles(id) {
  return (await Array.fromAsync(fileStore(server.ctx).keys())).filter((key) => key.includes(id));
}

test('an import lands in a new private collection, and accounts for every row', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const done = await importFile(server, owner, FILE);
  expect(done).toMatchObject({ imported: 3, pieces: 4, skipped: [{ row: 5, reason: 'Quantity 0' }] });
  expect(done.items[0]).toMatchObject({ title: 'Ember', notes: '', private: { note: 'from Jo' } });
  const [id] = done.collectionIds;
  expect(await ok(owner.get(`/collections/${id}`))).toMatchObject({
    name: 'binder',
    visibility: 'private',
    mode: 'display_only',
    itemCount: 3,
  });
  expect(String(await ok(owner.get(`/imports/${done.id}/skipped`)))).toContain(
    "5,Quantity 0,'=1+1,Orbit,0,LP",
  );
  expect((await owner.post(`/imports/${done.id}/run`, {})).status).toBe(409);

  const waiting = await ok(upload(other, FILE));
  const refusals = await Promise.all([
    ...['', '/skipped', '/undo'].map((path) => other.get(`/imports/${done.id}${path}`)),
    ...['/run', '/preview', '/undo'].map((path) => other.post(`/imports/${done.id}${path}`, {})),
    other.delete(`/imports/${done.id}`),
    other.post(`/imports/${waiting.id}/run`, { collectionId: id }),
  ]);
  expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
});

test('a run finds another name if the previewed one has been taken', async () => {
  const owner = await server.signUp();
  const { id } = await ok(upload(owner, FILE));
  await owner.addCollection({ name: 'Binder' });
  expect((await finish(server, owner, id)).destinations).toMatchObject([{ name: 'binder (2)', added: 3 }]);
});

test('a chosen mapping replaces the proposal, and a wrong one is refused', async () => {
  const owner = await server.signUp();
  const { items } = await importFile(server, owner, FILE, { mapping: { Set: 'title' } });
  expect(items[0]).toMatchObject({ title: 'Tides', private: { fields: { 'Card Name': 'Ember' } } });
  const { id } = await ok(upload(owner, FILE));
  expect((await owner.post(`/imports/${id}/run`, { mapping: { Missing: 'title' } })).status).toBe(422);
});

test('binders and sheets become collections', async () => {
  const owner = await server.signUp();
  const binders = 'Binder Name,Card Name\nBlue,Ember\nRed,Tug\nblue,Kite';
  expect((await importFile(server, owner, binders)).destinations).toMatchObject([
    { name: 'Blue', added: 2 },
    { name: 'Red', added: 1 },
  ]);
  expect((await ok(upload(owner, binders))).destinations).toMatchObject([
    { name: 'Blue (2)' },
    { name: 'Red (2)' },
  ]);
  expect(await importFile(server, owner, binders, { updateSameNamed: true })).toMatchObject({
    same: 3,
    added: 0,
  });

  const workbook = new Excel.Workbook();
  workbook
    .addWorksheet('Comics')
    .addRows([
      ['My comics'],
      [],
      ['Series', 'Issue', 'Bought on', 'Paid ($)'],
      ['Lune', 3, new Date('2021-03-04'), 1.234],
      [null, null, null, 4],
    ]);
  workbook.addWorksheet('Funko').addRows([
    ['Name', 'Number'],
    ['Robot', '007'],
  ]);
  workbook.addWorksheet('Wishlist').addRows([
    ['Name', 'Year'],
    ['Kite', 1999],
  ]);
  const { items, skipped, questions } = await importFile(
    server,
    owner,
    await workbook.xlsx.writeBuffer(),
    {},
    'all.xlsx',
  );
  expect(items).toMatchObject([
    { title: 'Lune #3', category: 'comics', private: { acquiredOn: '2021-03-04', pricePaidCents: 123 } },
    { title: 'Robot', category: 'vinyl_figures', details: { boxNumber: '007' } },
  ]);
  expect(skipped).toEqual([
    { sheet: 'Comics', row: 5, reason: 'No title' },
    { sheet: 'Wishlist', row: 2, reason: 'On the wish list' },
  ]);
  expect(questions).toEqual([]);
});

test('importing again updates, adds no duplicates, keeps photos, and can be undone', async () => {
  const owner = await server.signUp();
  const first = await importFile(server, owner, FILE);
  const [collectionId] = first.collectionIds;
  const url = await owner.addPhoto();
  await ok(
    owner.post(`/collections/${collectionId}/photo-pairs`, { pairs: [{ itemId: first.items[2].id, url }] }),
  );

  const { id } = await ok(
    upload(
      owner,
      'Card Name,Set,Qty,Condition,Notes\nTug,Orbit,5,LP,\nEmber,Tides,1,NM,\nEmber,Tides,2,NM,from Jo\nKite,Orbit,1,NM,',
    ),
  );
  expect(await ok(owner.post(`/imports/${id}/preview`, { collectionId }))).toMatchObject({
    changed: 1,
    added: 1,
    same: 2,
  });
  await finish(server, owner, id);
  const after = await itemsOf(owner, [collectionId]);
  expect(after.map(({ title, quantity, photoUrls }) => [title, quantity, photoUrls.length])).toEqual([
    ['Ember', 2, 0],
    ['Ember', 1, 0],
    ['Tug', 5, 1],
    ['Kite', 1, 0],
  ]);

  await server.advance(1);
  await ok(owner.patch(`/items/${after[3].id}`, { year: 2001 }));
  expect(await ok(owner.get(`/imports/${id}/undo`))).toMatchObject({ added: 1, edited: 1, changed: 1 });
  await ok(owner.post(`/imports/${id}/undo`));
  expect((await itemsOf(owner, [collectionId])).map(({ quantity }) => quantity)).toEqual([2, 1, 1]);
  await ok(owner.post(`/imports/${first.id}/undo`));
  expect(
    await server.sql('select item_count from collections where id = $1 and trashed_at is not null', [
      collectionId,
    ]),
  ).toEqual([{ item_count: 3 }]);
});

test('prices with no currency are totalled apart, until an import names it', async () => {
  const owner = await server.signUp();
  const file = 'Card Name,Paid\nEmber,4.50';
  const [collectionId] = (await importFile(server, owner, file)).collectionIds;
  await owner.addItem(collectionId, { private: { pricePaidCents: 100 } });
  const paid = async () =>
    (await ok(owner.get(`/collections/${collectionId}/count`))).totals
      .map(({ currency, paidCents }) => `${paidCents} ${currency}`)
      .sort();
  expect(await paid()).toEqual(['100 USD', '450 XXX']);
  await importFile(server, owner, file, { collectionId, answers: { currency: 'EUR' } });
  expect(await importFile(server, owner, file, { collectionId })).toMatchObject({ same: 1 });
  expect(await paid()).toEqual(['100 USD', '450 EUR']);
});

test('photos are paired all or nothing, and only by the owner', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { items, collectionIds } = await importFile(server, owner, FILE);
  const pair = async (user, ...indexes) =>
    user.post(`/collections/${collectionIds[0]}/photo-pairs`, {
      pairs: await Promise.all(
        indexes.map(async (index) => ({ itemId: items[index].id, url: await user.addPhoto() })),
      ),
    });
  expect([
    (await pair(other, 0)).status,
    (await pair(owner, 0)).status,
    (await pair(owner, 1, 0)).status,
  ]).toEqual([404, 204, 409]);
  expect((await itemsOf(owner, collectionIds)).map(({ photoUrls }) => photoUrls.length)).toEqual([1, 0, 0]);
});

test('items that need a photo come in file order, or by set and number', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { collectionIds } = await importFile(
    server,
    owner,
    'Card Name,Set,Card Number\nA,Tides,10\nB,Orbit,30\nC,Tides,9',
  );
  const path = `/collections/${collectionIds[0]}/needs-photo?limit=2`;
  async function titles(sort) {
    const first = await ok(owner.get(`${path}&sort=${sort}`));
    const rest = await ok(owner.get(`${path}&sort=${sort}&cursor=${first.nextCursor}`));
    return [...first.items, ...rest.items].map(({ title }) => title).join('');
  }
  expect([await titles('added'), await titles('set')]).toEqual(['ABC', 'BCA']);
  expect((await other.get(path)).status).toBe(404);
});

test('a run goes on after a restart, and writes each row once', async () => {
  const first = await startTestServer();
  await first.sweeper.stop();
  const owner = await first.signUp('restarted');
  const { id } = await ok(upload(owner, manyRows(2500)));
  await ok(owner.post(`/imports/${id}/run`, {}));
  await advanceImports(first.ctx);
  expect(await ok(owner.get(`/imports/${id}`))).toMatchObject({
    status: 'running',
    imported: expect.toBeOneOf([1000, 2000]),
  });
  await first.stop();

  const second = await startTestServer(first.settings);
  const again = await second.signUp('restarted');
  await expect
    .poll(() => ok(again.get(`/imports/${id}`)))
    .toMatchObject({ status: 'done', imported: 2500, pieces: 5000 });
  expect(await second.sql('select count(*), count(distinct title) as titles from items')).toEqual([
    { count: 2500, titles: 2500 },
  ]);
  const misplaced = `select from items join pockets on item_id = id where title <> 'Card ' || pocket`;
  expect(await second.sql(misplaced)).toEqual([]);
  await second.stop();
});

test('when a large import is done, queries are planned for the size of its collection', async () => {
  const owner = await server.signUp();
  await server.sql('alter table items set (autovacuum_enabled = off)');
  const { collectionIds } = await finish(server, owner, (await ok(upload(owner, manyRows(2500)))).id);
  const [explained] = await server.sql('explain (format json) select from items where collection_id = $1', [
    collectionIds[0],
  ]);
  expect(explained['QUERY PLAN'][0].Plan['Plan Rows']).toBeGreaterThan(1500);
});

test('large files take turns in a thread that ends after each', async () => {
  const owner = await server.signUp();
  const file = `Card Name,Notes\n${`Ember,${'long '.repeat(100)}\n`.repeat(5000)}`;
  const previews = await Promise.all([ok(upload(owner, file)), ok(upload(owner, file))]);
  previews.push(await ok(owner.post(`/imports/${previews[0].id}/preview`, {})));
  expect(previews.map(({ filePieces }) => filePieces)).toEqual([5000, 5000, 5000]);
});

test('what is no sheet, or is past a limit, is refused with its cause', async () => {
  const owner = await server.signUp();
  const manifest = (version) => JSON.stringify({ format: 'vitrine-archive', version, collections: [] });
  const escaping = Buffer.from(
    (await zipOf({ 'xx/items.csv': 'a' })).toString('latin1').replaceAll('xx/', '../'),
    'latin1',
  );
  const files = [
    ['', 422, 'empty_file'],
    [await drawArtwork(1), 422, 'not_a_sheet'],
    ['Name,Qty\n"Ember,1\nTug,2', 422, 'damaged_sheet'],
    [manyRows(100_001), 413, 'too_large'],
    [Buffer.alloc(51 * 2 ** 20, 'a'), 413, 'too_large'],
    [escaping, 422, 'unsafe_archive'],
    [(await zipOf({ 'items.csv': FILE })).subarray(0, 60), 422, 'damaged_archive'],
    [await zipOf({ 'manifest.json': manifest(2) }), 422, 'newer_archive'],
    [
      await zipOf({
        'manifest.json': manifest(1),
        'items.csv': FILE,
        'photos/a.webp': Buffer.alloc(41 * 2 ** 20),
      }),
      413,
      'too_large',
    ],
  ];
  for (const [content, status, code] of files)
    expect(await upload(owner, content)).toMatchObject({ status, body: { code } });
});

test('files go when they are no longer needed, and with their owner', async () => {
  const [owner, leaving] = [await server.signUp(), await server.signUp()];
  const done = await importFile(server, owner, FILE);
  expect(await storedFiles(done.id)).toEqual([`imports/${done.id}/skipped`]);
  const [waiting, purged] = [await ok(upload(owner, FILE)), await ok(upload(leaving, FILE))];
  await runHook(server.ctx, purgeUser, {
    userId: leaving.id,
    authId: '00000000-0000-0000-0000-000000000000',
  });
  expect(await storedFiles(purged.id)).toEqual([]);
  await server.advance(31 * 86_400);
  expect([...(await storedFiles(done.id)), ...(await storedFiles(waiting.id))]).toEqual([]);
  expect(await server.sql('select from imports union all select from import_batches')).toEqual([]);
});
