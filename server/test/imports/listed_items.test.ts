import { expect, test } from 'vitest';
import { becomeSeller, buy, stall } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { importFile, upload } from './support.ts';

const server = await serverForFile();
const FILE = 'Card Name,Condition,Qty\nEmber,NM,5\nTug,NM,1';

async function listedItem() {
  const { seller, listing } = await stall(
    server,
    {},
    { title: 'Ember', condition: 'near_mint', quantity: 2 },
  );
  const readItem = () => ok(seller.get(`/items/${listing.itemId}`));
  return { seller, listing, readItem, collectionId: (await readItem()).collectionId };
}

test('a row that would change a listed item is skipped, and adds no duplicate', async () => {
  const { seller, readItem, collectionId } = await listedItem();
  const before = await readItem();
  expect(await importFile(server, seller, FILE, { collectionId })).toMatchObject({
    imported: 1,
    skipped: [{ row: 2, reason: expect.stringContaining('Listed') }],
    items: [{ title: 'Ember' }, { title: 'Tug' }],
  });
  expect(await readItem()).toEqual(before);
});

test('an item that is listed after the run was planned, or before an undo, stays as it is', async () => {
  const { seller, listing, readItem, collectionId } = await listedItem();
  const hold = (listingId) =>
    listingId
      ? server.sql(`insert into holds values ($1, $2, 'listing', 1)`, [listingId, listing.itemId])
      : server.sql('delete from holds where item_id = $1', [listing.itemId]);
  await hold(null);
  const done = await importFile(server, seller, FILE, { collectionId });
  await hold(listing.id);
  await ok(seller.post(`/imports/${done.id}/undo`));
  expect((await readItem()).quantity).toBe(5);

  await hold(null);
  const { id } = await ok(upload(seller, FILE.replace('5', '9')));
  await server.sweeper.stop();
  await ok(seller.post(`/imports/${id}/run`, { collectionId }));
  await hold(listing.id);
  await server.sweeper.runDue();
  expect(await ok(seller.get(`/imports/${id}`))).toMatchObject({
    status: 'done',
    changed: 1,
    added: 1,
    imported: 1,
  });
  expect((await readItem()).quantity).toBe(5);
});

test('an undo does not bring back a piece that has been sold since', async () => {
  const [seller, buyer] = [await becomeSeller(await server.signUp()), await server.signUp()];
  const { id: collectionId } = await seller.addCollection({ mode: 'for_sale' });
  const item = await seller.addItem(collectionId, { title: 'Ember', condition: 'near_mint', quantity: 1 });
  const { id } = await importFile(server, seller, FILE, { collectionId });
  const listing = await ok(
    seller.post('/listings', { itemId: item.id, type: 'buy_now', priceCents: 900, shippingCents: 0 }),
  );
  await buy(buyer, listing.id);
  await server.sweeper.runDue();
  expect(await ok(seller.get(`/imports/${id}/undo`))).toMatchObject({ changed: 0 });
  await ok(seller.post(`/imports/${id}/undo`));
  expect((await ok(seller.get(`/items/${item.id}`))).quantity).toBe(4);
});
