import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger } from '../arranging/support.ts';
import { finish, importFile, itemsOf, upload } from './support.ts';

const server = await serverForFile();
const owner = await arranger(server);
const sheet = (quantity, place = 'Attic') =>
  `Card Name,Set,Number,Condition,Qty,Location\nEmber,Tides,4,NM,${quantity},${place}`;

async function imported(file = sheet(3), choices = {}) {
  const done = await importFile(server, owner, file, choices);
  const [collectionId] = done.collectionIds;
  const again = (next, more) => importFile(server, owner, next, { collectionId, ...more });
  const exported = async () => String(await owner.read(`/collections/${collectionId}/export`));
  return { ...done, item: done.items[0], collectionId, again, exported };
}
const sell = (item) => ok(owner.post(`/items/${item.id}/sales`, {}));
async function moveAway(item, how = {}) {
  const target = await owner.addCollection({ mode: 'for_sale' });
  return {
    target,
    ...(await ok(owner.bulk({ action: 'move', ids: [item.id], collectionId: target.id, ...how }))),
  };
}
const edited = (csv, cells) =>
  stringify(
    parse(csv, { bom: true, columns: true }).map((row) => ({ ...row, ...cells })),
    { header: true },
  );
const quantityOf = async (item) => (await owner.item(item)).quantity;

test('repeated rows become one item, unless a fact differs', async () => {
  const file = 'Count,Name,Foil,Paid\n1,Ember,,$1\n1,Ember,,$1.00\n2,Ember,,$1\n1,Ember,foil,$1\n1,Ember,,$2';
  const done = await imported(file);
  expect(done).toMatchObject({
    imported: 5,
    itemsWritten: 3,
    pieces: 6,
    items: [{ quantity: 4 }, { quantity: 1 }, { quantity: 1 }],
  });
  expect(await done.again(file)).toMatchObject({ same: 3, imported: 0 });
});

test('a sold or moved piece does not come back with the same sheet, and a new quantity adds its difference', async () => {
  const { item, again } = await imported(sheet(4));
  await sell(item);
  await moveAway(item, { sparesOnly: true });
  expect(await again(sheet(4))).toMatchObject({ same: 1, items: [{ quantity: 1 }] });
  const more = await again(sheet(6));
  expect(more).toMatchObject({ recounts: [{ title: 'Ember', from: 1, to: 3 }], items: [{ quantity: 3 }] });
  await ok(owner.post(`/imports/${more.id}/undo`));
  expect(await quantityOf(item)).toBe(1);
  expect((await again(sheet(6))).items).toMatchObject([{ quantity: 3 }]);
});

test('an unchanged cell leaves an edit alone, and a row finds its item after a move and a new name', async () => {
  const { item, again } = await imported();
  await owner.edit(item, { title: 'Cinder', condition: 'good', private: { location: 'Safe' } });
  await moveAway(item);
  expect(await again(sheet(3))).toMatchObject({ same: 1, added: 0 });
  await again(sheet(3, 'Cellar'));
  expect(await owner.item(item)).toMatchObject({
    title: 'Cinder',
    condition: 'good',
    private: { location: 'Cellar' },
  });
});

test('an answer that comes later is a change', async () => {
  const file = 'Name,Bought on\nEmber,03/04/2021';
  const { again } = await imported(file);
  const [item] = (await again(file, { answers: { dateOrder: 'day_first', kind: 'toys' } })).items;
  expect([item.category, item.private]).toEqual(['toys', { acquiredOn: '2021-04-03' }]);
  expect(await again(file)).toMatchObject({ same: 1 });
});

test('another grade or certificate is another item', async () => {
  const slab = (grade, cert) => `Card Name,Grade,Cert\nEmber,PSA ${grade},${cert}`;
  const { again } = await imported(slab(9, 111));
  expect([(await again(slab(10, 111))).added, (await again(slab(9, 222))).added]).toEqual([1, 1]);
});

test('items that remember no import keep their sales, and stay apart', async () => {
  const shelf = await owner.addCollection();
  const items = [
    await owner.add(shelf, { title: 'Ember', quantity: 3 }),
    await owner.add(shelf, { title: 'Ember' }),
  ];
  await sell(items[0]);
  const file = 'Card Name,Condition,Qty\nEmber,NM,1\nEmber,NM,3';
  for (let run = 0; run < 2; run++)
    expect((await importFile(server, owner, file, { collectionId: shelf.id })).items).toMatchObject([
      { quantity: 2 },
      { quantity: 1 },
    ]);
});

test('an export states its quantity as of its date', async () => {
  const { item, again, exported } = await imported();
  const csv = await exported();
  await sell(item);
  expect(await again(csv)).toMatchObject({ same: 1, items: [{ quantity: 2 }] });
  for (let run = 0; run < 2; run++)
    expect((await again(edited(csv, { Quantity: 5 }))).items).toMatchObject([{ quantity: 4 }]);
  expect((await again(sheet(3))).items).toMatchObject([{ quantity: 4 }]);
});

test('an export finds its item in another collection, and in the twin that it has joined', async () => {
  const { item, again, exported } = await imported();
  const csv = await exported();
  const spares = await moveAway(item, { pieces: 1 });
  const ofSpares = await owner.read(`/collections/${spares.target.id}/export`);
  await ok(owner.undo(spares));
  const { target } = await moveAway(item);
  expect(await again(edited(csv, { Year: 2001 }))).toMatchObject({ added: 0, changed: 1 });
  expect(await importFile(server, owner, ofSpares, { updateSameNamed: true })).toMatchObject({ added: 0 });
  expect(await owner.item(item)).toMatchObject({ collectionId: target.id, quantity: 3 });
});

test('two runs of one file at once add its items once', async () => {
  for (let round = 0; round < 3; round++) {
    const { id: collectionId } = await owner.addCollection();
    // The larger one is still being planned when the other has ended.
    const files = [sheet(3), sheet(3) + '\nTug,,,,0,'.repeat(10_000 * round)];
    const uploads = await Promise.all(files.map((file) => ok(upload(owner, file))));
    await Promise.all(uploads.map(({ id }) => owner.post(`/imports/${id}/run`, { collectionId })));
    await server.sweeper.runDue();
    expect(await itemsOf(owner, [collectionId])).toMatchObject([{ quantity: 3 }]);
  }
});

test('what a spreadsheet does to a file overwrites nothing', async () => {
  const file =
    'Card Name,Set,Card Number,UPC,Cert,Date bought,SKU\nEmber,Tides,4/64,889698123457,00123,2021-03-04,0071';
  const { item, again, exported } = await imported(file);
  const ours = edited(await exported(), {
    Number: 'Apr-64',
    Barcode: '8.89698E+11',
    Certificate: 123,
    Acquired: '3/4/2021',
    'Own: SKU': 71,
  });
  const theirs = edited(file, { 'Card Number': 'Apr-64', UPC: '8.89698E+11', Cert: 123, SKU: 71 });
  for (const saved of [ours, theirs, file])
    expect(await again(saved)).toMatchObject({ same: 1, items: [item] });
});

test('an undo names what stays, before and after', async () => {
  const first = await imported(`${sheet(3)}\nTug,Tides,5,NM,1,Attic`);
  const second = await first.again(`${sheet(3)}\nTug,Tides,5,NM,3,Cellar`);
  await sell(first.items[1]);
  const { target } = await moveAway(first.item, { sparesOnly: true });
  for (const [{ id }, stay] of [
    [second, { title: 'Tug', reason: 'sold' }],
    [
      first,
      { title: 'Ember', quantity: 2, reason: 'spare', collection: target.name, visibility: 'community' },
    ],
  ]) {
    const staying = { count: 1, items: [stay] };
    expect(await owner.read(`/imports/${id}/undo`)).toMatchObject({ staying });
    expect(await ok(owner.post(`/imports/${id}/undo`))).toMatchObject({ staying });
  }
});

test('an undo takes back imported values beside a later edit', async () => {
  const { item, again } = await imported();
  const { id } = await again(sheet(5, 'Cellar'));
  await owner.edit(item, { title: 'Cinder' });
  await ok(owner.post(`/imports/${id}/undo`));
  expect(await owner.item(item)).toMatchObject({
    title: 'Cinder',
    quantity: 3,
    private: { location: 'Attic' },
  });
});

test('an undo leaves pieces that were there before, and have been combined with its own', async () => {
  const [first, second] = [await imported(), await imported()];
  await ok(owner.merge({ id: second.collectionId }, { id: first.collectionId }));
  await ok(owner.post(`/collections/${first.collectionId}/combine`));
  expect((await ok(owner.post(`/imports/${first.id}/undo`))).staying.items).toMatchObject([
    { reason: 'combined', quantity: 6 },
  ]);
});

test('a change that release 0.1 recorded is still undone', async () => {
  const { item, collectionId } = await imported();
  const { id } = await finish(server, owner, (await ok(upload(owner, sheet(5, 'Cellar')))).id, {
    collectionId,
  });
  await server.sql(`update import_changes set after = null, rows_before = '[]' where import_id = $1`, [id]);
  await ok(owner.post(`/imports/${id}/undo`));
  expect(await owner.item(item)).toEqual(item);
});

test('a preview names the collection that has most of the file already, whatever the file is called', async () => {
  const collector = await arranger(server);
  const cards = (from, count) =>
    ['Card Name,Set,Number', ...Array.from({ length: count }, (_, at) => `Ember,Tides,${from + at}`)].join(
      '\n',
    );
  const mostlyIn = async (user, file) => (await ok(upload(user, file, 'export (2).csv'))).mostlyIn;
  const [id] = (await importFile(server, collector, cards(1, 100))).collectionIds;

  expect(await mostlyIn(collector, cards(21, 100))).toEqual({ id, name: 'binder' });
  expect(await mostlyIn(collector, cards(81, 100))).toBeUndefined();
  expect(await mostlyIn(owner, cards(1, 100))).toBeUndefined();
  await ok(collector.delete(`/collections/${id}`));
  expect(await mostlyIn(collector, cards(1, 100))).toBeUndefined();
});
