import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { refundByHand } from '#local/payments/dashboard.ts';
import { buy, DAY, stall } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const today = () => server.ctx.clock.now().toISOString().slice(0, 10);
const nextDay = () => (server.ctx.clock.offsetMs += DAY * 1000);

async function collector() {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  const photoUrls = [await owner.addPhoto()];
  return {
    owner,
    add: (facts, quantity = 1) => owner.addItem(id, { photoUrls, quantity, private: facts }),
    change: (item, facts) => ok(owner.patch(`/items/${item.id}`, { private: facts })),
    values: async (item) => (await ok(owner.get(`/items/${item.id}/values`))).items,
    history: async (query = '') => (await ok(owner.get(`/me/stats/history${query}`))).items,
    movers: async (query = '') => (await ok(owner.get(`/me/stats/returns${query}`))).movers,
  };
}

test('each change of value is kept with its day, for the owner alone, and goes with the item', async () => {
  const { add, change, values } = await collector();
  const item = await add({ valueCents: 500 });
  const first = { on: today(), valueCents: 500, currency: 'USD' };
  expect(await values(item)).toEqual([first]);
  nextDay();
  await change(item, { valueCents: 700 });
  await change(item, { note: 'No change of value' });
  expect(await values(item)).toEqual([first, { on: today(), valueCents: 700, currency: 'USD' }]);
  expect((await (await server.signUp()).get(`/items/${item.id}/values`)).status).toBe(403);
  await server.sql('delete from items where id = $1', [item.id]);
  expect(await server.sql('select from item_values where item_id = $1', [item.id])).toEqual([]);
});

test('buying more is no gain, a rise is, and currencies stay apart', async () => {
  const { add, change, history, movers } = await collector();
  const owl = await add({ pricePaidCents: 100, valueCents: 500 }, 2);
  nextDay();
  await add({ pricePaidCents: 1000, valueCents: 9000 });
  await add({ valueCents: 300, currency: 'EUR' });
  await change(owl, { valueCents: 650 });
  nextDay();
  await change(owl, { valueCents: 600 });

  expect(await history()).toMatchObject([
    { pieces: 2, paidCents: { USD: 200 }, valueCents: { USD: 1000 }, gainCents: { USD: 0 } },
    {
      pieces: 4,
      paidCents: { USD: 1200 },
      valueCents: { USD: 10_300, EUR: 300 },
      gainCents: { USD: 300, EUR: 0 },
    },
    { on: today(), valueCents: { USD: 10_200, EUR: 300 }, gainCents: { USD: 200, EUR: 0 } },
  ]);
  expect(await history('?days=1')).toEqual((await history()).slice(1));
  expect(await movers()).toMatchObject([{ id: owl.id, fromCents: 500, toCents: 600, changeCents: 200 }]);
  expect(await movers('?days=1')).toMatchObject([{ fromCents: 650, changeCents: -100 }]);
});

test('the profit is what is left after the fee, refunds and the price paid', async () => {
  const { seller, ann, listing } = await stall(
    server,
    { shippingCents: 0 },
    { quantity: 3, private: { pricePaidCents: 1000 } },
  );
  const sales = async () => (await ok(seller.get('/me/stats/returns'))).sales;
  const order = await buy(ann, listing.id);
  expect(await sales()).toEqual([
    { currency: 'USD', pieces: 1, costedPieces: 1, receivedCents: 3864, profitCents: 2864 },
  ]);
  await refundByHand(server.ctx, order.paymentIntentId, 2100);
  await ok(seller.post(`/items/${listing.itemId}/sales`, { priceCents: 5000, currency: 'EUR' }));
  expect(await sales()).toEqual([
    { currency: 'EUR', pieces: 1, costedPieces: 0, receivedCents: 5000, profitCents: 0 },
    { currency: 'USD', pieces: 1, costedPieces: 1, receivedCents: 1932, profitCents: 932 },
  ]);
});

test('after any run of changes and sales, the history ends at what Stats says', async () => {
  const step = fc.oneof(
    fc.constant('wait'),
    fc.constant('sell'),
    fc.record({
      valueCents: fc.option(fc.integer({ min: 1, max: 900 })),
      currency: fc.constantFrom('USD', 'EUR'),
    }),
  );
  const withoutZeros = (amounts) => Object.fromEntries(Object.entries(amounts).filter(([, cents]) => cents));
  const { owner, add, change, history } = await collector();
  const run = fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), async (steps) => {
    const item = await add({ pricePaidCents: 70 }, 9);
    for (const next of steps) {
      if (next === 'wait') nextDay();
      else await (next === 'sell' ? ok(owner.post(`/items/${item.id}/sales`, {})) : change(item, next));
    }
    const { pieces, paidCents, valueCents } = (await history()).at(-1);
    const stats = await ok(owner.get('/me/stats'));
    expect([pieces, withoutZeros(paidCents), withoutZeros(valueCents)]).toEqual([
      stats.pieces,
      stats.paidCents,
      stats.valueCents,
    ]);
  });
  await fc.assert(run, { seed: 20, numRuns: 15, endOnFailure: true });
});

test.each(['edit', 'bulk edit', 'combining'])('pieces that come by %s share no earlier rise', async (how) => {
  const { owner, add, change, history, movers } = await collector();
  const owl = await add({ pricePaidCents: 100, valueCents: 1000 });
  const bulk = (action) => ok(owner.post('/items/bulk', { ids: [owl.id], ...action }));
  nextDay();
  await change(owl, { valueCents: 2000 });
  nextDay();
  if (how === 'edit') await ok(owner.patch(`/items/${owl.id}`, { quantity: 4 }));
  else if (how === 'bulk edit') await bulk({ action: 'edit', changes: { quantity: 4 } });
  else {
    await add({ pricePaidCents: 100, valueCents: 2000 }, 3);
    expect((await ok(owner.post(`/collections/${owl.collectionId}/combine`))).count).toBe(1);
  }
  nextDay();
  await change(owl, { valueCents: 2100 });
  const course = await history();
  expect(course.map(({ pieces, paidCents, gainCents }) => [pieces, paidCents.USD, gainCents.USD])).toEqual([
    [1, 100, 0],
    [1, 100, 1000],
    [4, 400, 1000],
    [4, 400, 1400],
  ]);
  expect(await movers()).toMatchObject([{ changeCents: 1400 }]);

  const { undoId } = await bulk({
    action: 'move',
    collectionId: (await owner.addCollection()).id,
    pieces: 2,
  });
  expect(await history()).toEqual(course);
  await ok(owner.post(`/me/bulk-actions/${undoId}/undo`));
  expect(await history()).toEqual(course);
  await ok(owner.patch(`/items/${owl.id}`, { quantity: 2 }));
  expect((await history()).map(({ pieces }) => pieces)).toEqual([1, 1, 2, 2]);
});

test('a sale that is dated before its pieces were noted leaves no count below none', async () => {
  const { owner, add, history } = await collector();
  const owl = await add({ valueCents: 1000 });
  nextDay();
  const soldOn = today();
  nextDay();
  await ok(owner.patch(`/items/${owl.id}`, { quantity: 3 }));
  await ok(owner.post(`/items/${owl.id}/sales`, { quantity: 2, soldOn }));
  expect((await history()).map(({ pieces }) => pieces)).toEqual([1, 1, 1]);
});

test('an undone bulk edit leaves no trace in the history', async () => {
  const { owner, add, change, values } = await collector();
  const items = [await add({}), await add({ valueCents: 500 }), await add({ valueCents: 500 })];
  await change(items[2], { valueCents: 600 });
  const before = await Promise.all(items.map(values));
  nextDay();
  const changes = { private: { valueCents: 99_999 } };
  const { undoId } = await ok(
    owner.post('/items/bulk', { action: 'edit', ids: items.map(({ id }) => id), changes }),
  );
  await ok(owner.post(`/me/bulk-actions/${undoId}/undo`));
  expect(await Promise.all(items.map(values))).toEqual(before);
});
