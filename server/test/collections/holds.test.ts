import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { stall } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function heldItem() {
  const { seller, listing } = await stall(server, {}, { quantity: 4 });
  const promise = (pieces) =>
    server.sql(`insert into holds values ($1, $2, 'offer', $3)`, [randomUUID(), listing.itemId, pieces]);
  await promise(2);
  return { seller, listing, promise, id: listing.itemId };
}

test('the database refuses holds beyond the quantity, from either side', async () => {
  const { id, promise } = await heldItem();
  await expect(promise(2)).rejects.toThrow('holds_within_quantity');
  await expect(server.sql('update items set quantity = 2 where id = $1', [id])).rejects.toThrow(
    'holds_within_quantity',
  );
  const results = await Promise.allSettled([promise(1), promise(1)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an edit, a sale elsewhere and a move can take only the pieces that nothing holds', async () => {
  const { seller, listing, id } = await heldItem();
  const { id: collectionId } = await seller.addCollection();
  const move = (pieces) => seller.post('/items/bulk', { action: 'move', ids: [id], collectionId, pieces });
  for (const refused of [
    await seller.patch(`/items/${id}`, { quantity: 2 }),
    await seller.post(`/items/${id}/sales`, { quantity: 2 }),
    await move(2),
  ])
    expect(refused).toMatchObject({
      status: 409,
      body: {
        message: expect.stringContaining('accepted offer'),
        listings: [{ id: listing.id }],
        offers: [{}],
      },
    });
  await ok(move(1));
  expect((await ok(seller.get(`/items/${id}`))).quantity).toBe(3);
});
