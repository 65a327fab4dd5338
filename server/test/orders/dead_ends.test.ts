import { expect, test } from 'vitest';
import {
  alerts,
  bid,
  buy,
  DAY,
  HOUR,
  newModerator,
  readItem,
  readListing,
  readOrder,
  SHIPMENT,
  stall,
  step,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const moderator = await newModerator(server);
const texts = async (who, kind = 'order_update') => (await alerts(who, kind)).map((alert) => alert.text);

async function sale(facts = {}) {
  const scene = await stall(server, { priceCents: 2625 }, facts);
  return { ...scene, order: await buy(scene.ann, scene.listing.id) };
}

async function disputedSale() {
  const scene = await sale();
  await ok(step(scene.ann, scene.order, 'dispute', { reason: 'No news' }));
  return scene;
}

test('a shipped order that a moderator refunds is no sale', async () => {
  const { seller, ann, listing, order } = await sale();
  await ok(step(seller, order, 'ship', SHIPMENT));
  await ok(step(ann, order, 'dispute', { reason: 'Bent' }));
  expect((await ok(step(moderator, order, 'settle', { outcome: 'refund' }))).sellerAtFault).toBe(true);
  expect((await ok(seller.get(`/items/${listing.itemId}/sales`))).items).toMatchObject([
    { kind: 'refunded', priceCents: null },
  ]);
});

test('the listing, the order and the moderator show what was advertised, whatever the item becomes', async () => {
  const { seller, ann, listing, order } = await sale({ condition: 'mint', notes: 'Pack fresh', quantity: 2 });
  const edit = { title: 'Other', condition: 'poor', notes: 'Creased', photoUrls: [await seller.addPhoto()] };
  await ok(seller.patch(`/items/${listing.itemId}`, edit));
  await ok(step(ann, order, 'dispute', { reason: 'Changed' }));
  await server.advance(HOUR);
  const judged = (await ok(moderator.get('/moderation/orders'))).items.find(({ id }) => id === order.id);
  for (const shown of [
    await readListing(ann, listing),
    (await readOrder(ann, order)).lines[0],
    judged.lines[0],
  ]) {
    expect(shown).toMatchObject({ title: listing.title, condition: 'mint', notes: 'Pack fresh' });
    expect(shown.photoUrls[0].split('?')[0]).toBe(listing.photoUrls[0].split('?')[0]);
    expect((await ann.get(shown.photoUrls[0])).status).toBe(200);
  }
});

test('an unshipped order reminds on days 3 and 7, and its buyer may then cancel', async () => {
  const { seller, ann, listing, order } = await sale();
  await server.advance(3 * DAY);
  await server.advance(4 * DAY - HOUR);
  expect(await texts(seller)).toEqual([expect.stringContaining('still to be shipped')]);
  expect((await step(ann, order, 'cancel')).status).toBe(409);
  await server.advance(HOUR);
  expect((await texts(seller))[0]).toContain('overdue');
  expect((await texts(ann))[0]).toContain('you may cancel');
  expect(await ok(step(ann, order, 'cancel'))).toMatchObject({
    refundStatus: 'succeeded',
    sellerAtFault: true,
  });
  expect((await readItem(seller, listing)).quantity).toBe(1);
});

test('on day 21 it is refunded by itself, with or without an open problem', async () => {
  const sales = [await sale(), await disputedSale()];
  const refunded = () =>
    Promise.all(sales.map(async ({ ann, order }) => (await readOrder(ann, order)).refundedCents));
  await server.advance(21 * DAY - HOUR);
  expect(await refunded()).toEqual([0, 0]);
  await server.advance(HOUR);
  expect(await refunded()).toEqual([3125, 3125]);
});

test('with a problem opened before shipping, the seller can still refund', async () => {
  const { seller, order } = await disputedSale();
  expect((await ok(step(seller, order, 'cancel'))).refundStatus).toBe('succeeded');
});

test('or ship, which leaves the problem for the buyer or a moderator to close', async () => {
  const { seller, ann, order } = await disputedSale();
  expect((await step(ann, order, 'receive')).status).toBe(409);
  await ok(step(seller, order, 'ship', SHIPMENT));
  await server.advance(30 * DAY);
  expect(await readOrder(ann, order)).toMatchObject({
    status: 'disputed',
    payoutStatus: 'held',
    ...SHIPMENT,
  });
  expect((await ok(step(ann, order, 'receive'))).payoutStatus).toBe('released');
});

test('a moderator who sides with the seller of an unshipped order pays nobody', async () => {
  const { seller, order } = await disputedSale();
  expect(await ok(step(moderator, order, 'settle', { outcome: 'release' }))).toMatchObject({
    status: 'paid',
    payoutStatus: 'held',
  });
  expect((await ok(step(seller, order, 'ship', SHIPMENT))).status).toBe('shipped');
});

test('after a block the two write notes, which a moderator reads once there is a problem', async () => {
  const { seller, ann, bob, order } = await sale();
  expect(order.canChat).toBe(true);
  await ok(seller.put(`/users/${ann.id}/block`));
  await ok(step(ann, order, 'notes', { text: 'Flat 2, not 3' }));
  const notes = (who) => who.get(`/orders/${order.id}/notes`);
  expect((await ok(notes(seller))).items).toMatchObject([{ authorId: ann.id, text: 'Flat 2, not 3' }]);
  expect(await readOrder(seller, order)).toMatchObject({ canChat: false, noteCount: 1 });
  expect(await texts(seller, 'order_note')).toHaveLength(1);
  for (const who of [bob, moderator]) expect((await notes(who)).status).toBe(404);
  await ok(step(ann, order, 'dispute', { reason: 'Silence' }));
  expect((await ok(notes(moderator))).items).toHaveLength(1);
  await ok(step(seller, order, 'cancel'));
  expect((await step(ann, order, 'notes', { text: 'And another thing' })).status).toBe(409);
});

test('a tracking number is corrected, and the buyer told, without moving the day of delivery', async () => {
  const { seller, ann, order } = await sale();
  const { deliverAt } = await ok(step(seller, order, 'ship', SHIPMENT));
  await server.advance(DAY);
  const corrected = { carrier: 'UPS', tracking: '1Z' };
  expect(await ok(step(seller, order, 'ship', corrected))).toMatchObject({ ...corrected, deliverAt });
  expect((await texts(ann))[0]).toContain('corrected');
});

test('an order lets go of an added item that is deleted, and takes the buyer’s own date', async () => {
  const { seller, ann, order } = await sale();
  await ok(step(seller, order, 'ship', SHIPMENT));
  await ok(step(ann, order, 'receive'));
  const shelf = { collectionId: (await ann.addCollection()).id, acquiredOn: '2026-03-01' };
  const item = await ok(step(ann, order, 'item', shelf));
  expect(item.private.acquiredOn).toBe('2026-03-01');
  await ok(ann.delete(`/items/${item.id}`));
  expect((await readOrder(ann, order)).addedItemId).toBeNull();
  await ok(step(ann, order, 'item', shelf));
});

test('the seller and the bidders hear that an auction ended unsold, and nothing of its reserve', async () => {
  const { seller, ann, listing } = await stall(server, { startBidCents: 100, reserveCents: 7777 });
  await ok(bid(ann, listing, 500));
  await server.advance(DAY);
  for (const who of [seller, ann])
    expect(await texts(who, 'unsold')).toEqual([
      expect.stringMatching(/” ended unsold: its reserve was not met\.\D*$/),
    ]);
});

test('both sides hear that a win lapsed', async () => {
  const { seller, ann, listing } = await stall(server, { startBidCents: 100 });
  await ok(bid(ann, listing, 500));
  await server.advance(DAY);
  await server.advance(2 * DAY);
  expect(await texts(ann)).toEqual([expect.stringContaining('your win has lapsed')]);
  expect(await texts(seller)).toEqual([expect.stringContaining('You can list it again')]);
});

test('a new duration gets its own ending alert', async () => {
  const { seller, ann, listing } = await stall(server, { startBidCents: 100 });
  await ok(ann.put(`/listings/${listing.id}/watch`));
  await server.advance(DAY - 600);
  await ok(seller.patch(`/listings/${listing.id}`, { durationDays: 3 }));
  await server.advance(3 * DAY - 600);
  expect(await alerts(ann, 'ending_soon')).toHaveLength(2);
});
