import { expect, test } from 'vitest';
import { DAY, stall } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { importFile, itemsOf } from './support.ts';

const server = await serverForFile();
const prices = (day, rows) =>
  `Card Name,Set,Number,Condition,Qty,Market Price (As of ${day})\n${rows.join('\n')}`;
const revalue = (owner, file) => importFile(server, owner, file, { valuesOnly: true });
const history = async ({ id }) =>
  (
    await server.sql(
      `select as_of || ' ' || value_cents as line from item_values where item_id = $1 order by 1`,
      [id],
    )
  ).map(({ line }) => line);

test('a newer export changes values and nothing else, on its own date, and can be undone', async () => {
  const owner = await server.signUp();
  const first = await importFile(
    server,
    owner,
    prices('2026-03-15', ['Ember,Tides,4,NM,3,$5', 'Ember,Tides,4,LP,1,$3', 'Tug,Tides,5,NM,1,$1']),
  );
  const done = await revalue(
    owner,
    prices('2026-08-26', [
      'Ember,Tides,004/102,Near Mint,9,$8',
      'Ember,Tides,4,,1,$7',
      'Tug,Tides,5,NM,1,$2',
      'Tug,Tides,5,NM,1,$4',
      'Kite,Tides,6,NM,1,$2',
    ]),
  );
  expect(done).toMatchObject({ added: 0, changed: 1, collectionIds: first.collectionIds });
  expect(done.skipped.map(({ row, reason }) => `${row} ${reason.split(':')[0]}`)).toEqual([
    '3 Ambiguous',
    '4 Ambiguous',
    '5 Ambiguous',
    '6 Matches none of your items',
  ]);
  const [ember, ...others] = first.items;
  expect(done.items).toEqual([{ ...ember, private: { ...ember.private, valueCents: 800 } }, ...others]);
  expect(await history(ember)).toEqual(['2026-03-15 500', '2026-08-26 800']);

  const older = await revalue(owner, prices('2026-05-01', ['Ember,Tides,4,NM,1,$6']));
  expect(older.items[0].private.valueCents).toBe(800);
  expect(await history(ember)).toEqual(['2026-03-15 500', '2026-05-01 600', '2026-08-26 800']);
  for (const { id } of [older, done]) await ok(owner.post(`/imports/${id}/undo`));
  expect(await itemsOf(owner, first.collectionIds)).toEqual(first.items);
  expect(await history(ember)).toEqual(['2026-03-15 500']);
});

test('a listed item and its spares get the value, and an archive keeps the history and the pockets', async () => {
  const { seller, listing } = await stall(
    server,
    {},
    { title: 'Ember', condition: 'near_mint', quantity: 3 },
  );
  const shelf = await seller.addCollection();
  await revalue(seller, prices('2026-03-15', ['Ember,,,NM,1,$5']));
  await ok(
    seller.post('/items/bulk', { action: 'move', ids: [listing.itemId], collectionId: shelf.id, pieces: 1 }),
  );
  expect(await revalue(seller, prices('2026-08-26', ['Ember,,,NM,1,$8']))).toMatchObject({ itemsWritten: 2 });
  const [spare] = await itemsOf(seller, [shelf.id]);
  await ok(seller.put(`/collections/${shelf.id}/pockets`, { moves: [{ itemId: spare.id, pocket: 7 }] }));
  await ok(seller.patch(`/collections/${shelf.id}`, { view: 'binder' }));

  const heir = await server.signUp();
  const { items, collectionIds } = await importFile(
    server,
    heir,
    await ok(seller.get(`/collections/${shelf.id}/export?format=zip`)),
  );
  expect(await history(items[0])).toEqual(['2026-03-15 500', '2026-08-26 800']);
  expect([items[0].pocket, (await ok(heir.get(`/collections/${collectionIds[0]}`))).view]).toEqual([
    7,
    'binder',
  ]);
});

async function ownerOfEmber(file) {
  const owner = await server.signUp();
  const {
    items: [{ id, collectionId }],
  } = await importFile(server, owner, file);
  return {
    owner,
    update: (file, answers) => importFile(server, owner, file, { collectionId, answers }),
    undo: (done) => ok(owner.post(`/imports/${done.id}/undo`)),
    value: async () => (await ok(owner.get(`/items/${id}`))).private.valueCents,
    values: async () => (await ok(owner.get(`/items/${id}/values`))).items,
  };
}
const ember = (day, price, quantity = 1) => prices(day, [`Ember,Tides,4,NM,${quantity},${price}`]);
const undated = (price, quantity) => ember('', price, quantity).replace(' (As of )', '');

test('an ordinary update dates its values by the header too', async () => {
  const { owner, update, values } = await ownerOfEmber(ember('2025-03-15', '$5'));
  await update(ember('2025-05-01', '$6'));
  await revalue(owner, ember('2025-08-26', '$8'));
  expect(await values()).toMatchObject([
    { on: '2025-03-15' },
    { on: '2025-05-01' },
    { on: '2025-08-26', valueCents: 800 },
  ]);
});

test('naming the currency later is no change of value', async () => {
  const { owner, update, value, values } = await ownerOfEmber(ember('2025-03-15', '5'));
  await update(ember('2025-03-15', '5'), { currency: 'USD' });
  expect(await values()).toEqual([{ on: '2025-03-15', valueCents: 500, currency: 'USD' }]);
  await revalue(owner, ember('2025-08-26', '$8'));
  expect(await value()).toBe(800);
});

test('a value that a newer export found unchanged outranks an older export', async () => {
  const { owner, undo, value, values } = await ownerOfEmber(ember('2025-03-15', '$5'));
  const newer = await revalue(owner, ember('2025-08-26', '$5'));
  expect([newer.same, newer.imported, (await values()).length]).toEqual([1, 0, 1]);
  await revalue(owner, ember('2025-05-01', '$7'));
  expect([await value(), (await values()).map(({ valueCents }) => valueCents)]).toEqual([
    500,
    [500, 700, 500],
  ]);
  await undo(newer);
  expect(await value()).toBe(700);
});

test.each(['$5', ''])(
  'imports with no date, undone in any order, leave a value of “%s” as it was',
  async (price) => {
    const { owner, update, undo, value, values } = await ownerOfEmber(undated(price));
    const before = [await value(), await values()];
    for (const done of [await revalue(owner, undated('$2000')), await update(undated('$30'))])
      await undo(done);
    expect([await value(), await values()]).toEqual(before);
  },
);

test('pieces that an update adds are no gain, also in a restored archive', async () => {
  const { owner, update } = await ownerOfEmber(`${undated('$10')}\nTug,Tides,5,NM,1,$1`);
  for (const quantity of [1, 5]) {
    await server.advance(DAY);
    await update(undated('$20', quantity));
  }
  const course = await ok(owner.get('/me/stats/history'));
  expect(course.items.map(({ pieces, gainCents }) => [pieces, gainCents.USD])).toEqual([
    [2, 0],
    [2, 1000],
    [6, 1000],
  ]);
  const heir = await server.signUp();
  await importFile(server, heir, await ok(owner.get('/me/export?format=zip')));
  expect(await ok(heir.get('/me/stats/history'))).toEqual(course);
});

test.each([
  ['As of 2025-08-26', '$8'],
  ['Value (as of August 26th 2025)', '$8'],
  ['As of 2025-08-26,As of 2025-05-01', '$8,$6'],
  ['Value (2025-05-01),Value (2025-08-26)', '$6,$8'],
])('the header “%s” gives the newest value its day', async (header, cells) => {
  const { owner, values } = await ownerOfEmber('Name,Qty\nEmber,1');
  await revalue(owner, `Name,${header}\nEmber,${cells}`);
  expect(await values()).toEqual([{ on: '2025-08-26', valueCents: 800, currency: 'USD' }]);
});
