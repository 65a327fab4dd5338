import { expect, test } from 'vitest';
import { becomeSeller, buy, listNewItem } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function stock(fields) {
  const owner = await server.signUp();
  const collection = await owner.addCollection();
  const item = await owner.addItem(collection.id, fields);
  return {
    owner,
    item,
    shelf: `/collections/${collection.id}`,
    sell: (sale = {}, headers) => owner.post(`/items/${item.id}/sales`, sale, headers),
    left: async () => (await ok(owner.get(`/items/${item.id}`))).quantity,
  };
}

const salesOf = async (owner, itemId) => (await ok(owner.get(`/items/${itemId}/sales`))).items;

test('a sale takes its pieces and keeps its facts, and Undo gives them back once', async () => {
  const { owner, item, shelf, sell, left } = await stock({ quantity: 3 });
  const facts = { kind: 'traded', quantity: 2, soldOn: '2024-03-12', priceCents: 4500, note: 'At the fair' };
  const sale = await ok(sell(facts));
  expect(await salesOf(owner, item.id)).toEqual([
    { ...facts, id: sale.id, itemId: item.id, currency: 'USD', inMarketplace: false },
  ]);
  expect(await ok(owner.get(shelf))).toMatchObject({ itemCount: 1, pieceCount: 1 });

  const undone = await Promise.all([1, 2, 3].map(() => owner.delete(`/sales/${sale.id}`)));
  expect(undone.map(({ status }) => status).sort()).toEqual([204, 404, 404]);
  expect(await left()).toBe(3);
  expect(await salesOf(owner, item.id)).toEqual([]);
});

test("by default it is one piece, today, in the item's currency", async () => {
  const { sell } = await stock({ quantity: 2, private: { pricePaidCents: 100, currency: 'EUR' } });
  const { now } = await server.advance(0);
  expect(await ok(sell({ priceCents: 0 }))).toMatchObject({
    quantity: 1,
    soldOn: now.slice(0, 10),
    currency: 'EUR',
  });
  expect(await ok(sell())).toMatchObject({ priceCents: null, currency: null });
});

test("at none the item is sold out: gone for visitors, and in its owner's Sold filter", async () => {
  const { owner, item, shelf, sell } = await stock();
  const sale = await ok(sell());
  expect(await ok(owner.get(shelf))).toMatchObject({ itemCount: 0, pieceCount: 0 });
  expect((await server.nobody.get(`/items/${item.id}`)).status).toBe(404);
  expect((await ok(owner.get(`${shelf}/items?sold=true`))).items).toMatchObject([
    { id: item.id, quantity: 0 },
  ]);
  expect((await sell()).body.message).toBe('This item is sold out.');
  await ok(owner.delete(`/sales/${sale.id}`));
  expect((await server.nobody.get(`/items/${item.id}`)).status).toBe(200);
});

test('sales at the same moment never take more than there is, and a retry takes nothing', async () => {
  const { sell, left } = await stock({ quantity: 6 });
  const retry = () => ok(sell({}, { 'idempotency-key': 'one-sale-sent-twice' }));
  expect(await retry()).toEqual(await retry());
  const replies = await Promise.all(Array.from({ length: 5 }, () => sell({ quantity: 2 })));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409]);
  expect(await left()).toBe(1);
});

test.each([
  { quantity: 0 },
  { quantity: 1.5 },
  { priceCents: -1 },
  { price: 5 },
  { currency: 'dollars' },
  { soldOn: '2024-02-30' },
  { soldOn: '0000-01-01' },
  { soldOn: '2199-01-01' },
])('%o is refused and changes nothing', async (sale) => {
  const { sell, left } = await stock();
  expect((await sell(sale)).status).toBe(422);
  expect(await left()).toBe(1);
});

test('only the owner records, reads or undoes one', async () => {
  const { item, sell, left } = await stock({ quantity: 2 });
  const sale = await ok(sell());
  const stranger = await server.signUp();
  expect((await stranger.post(`/items/${item.id}/sales`, {})).status).toBe(403);
  expect((await stranger.get(`/items/${item.id}/sales`)).status).toBe(403);
  expect((await stranger.delete(`/sales/${sale.id}`)).status).toBe(404);
  expect(await left()).toBe(1);
});

test('a listed piece cannot be sold elsewhere, its spares can, and its order joins the sales', async () => {
  const seller = await becomeSeller(await server.signUp());
  const { id, itemId } = await listNewItem(seller, {}, { quantity: 3 });
  const sell = (quantity) => seller.post(`/items/${itemId}/sales`, { quantity, soldOn: '2024-03-12' });
  expect(await sell(3)).toMatchObject({ status: 409, body: { code: 'held_by_listing', listings: [{ id }] } });
  const spares = await ok(sell(2));
  expect((await sell(1)).body.code).toBe('held_by_listing');

  const order = await buy(await server.signUp(), id);
  expect(await salesOf(seller, itemId)).toMatchObject([
    { id: order.id, inMarketplace: true, priceCents: 4200, quantity: 1 },
    spares,
  ]);
  expect((await seller.delete(`/sales/${order.id}`)).status).toBe(404);
  await ok(seller.post(`/orders/${order.id}/cancel`));
  expect(await salesOf(seller, itemId)).toEqual([spares]);
});

test('sales are paged by date, latest first', async () => {
  const { owner, item, sell } = await stock({ quantity: 3 });
  for (const soldOn of ['2022-01-01', '2024-01-01', '2023-01-01']) await ok(sell({ soldOn }));
  const first = await ok(owner.get(`/items/${item.id}/sales?limit=2`));
  const second = await ok(owner.get(`/items/${item.id}/sales?limit=2&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ soldOn }) => soldOn.slice(0, 4))).toEqual([
    '2024',
    '2023',
    '2022',
  ]);
});
