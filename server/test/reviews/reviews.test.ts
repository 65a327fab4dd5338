import { expect, test } from 'vitest';
import { alerts, buy, DAY, listNewItem, newModerator, SHIPMENT, stall, TEST_ADDRESS } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { decide, report } from '../moderation/support.ts';
import { startedTrade } from '../offers/support.ts';

const server = await serverForFile();
const review = (who, order, rating, text) => who.post(`/orders/${order.id}/review`, { rating, text });
const reputation = (of) => ok(server.nobody.get(`/users/${of.id}/reputation`));
const reviewsOf = async (of, viewer = server.nobody, query = '') =>
  (await ok(viewer.get(`/users/${of.id}/reviews${query}`))).items;

async function deliver(seller, buyer, order) {
  await ok(seller.post(`/orders/${order.id}/ship`, SHIPMENT));
  return ok(buyer.post(`/orders/${order.id}/receive`));
}

const deliverNew = async (seller, buyer) =>
  deliver(seller, buyer, await buy(buyer, (await listNewItem(seller)).id));

test('each side reviews once, after delivery, and the other replies once', async () => {
  const { seller, ann, bob, listing } = await stall(server);
  const order = await buy(ann, listing.id);
  expect((await review(ann, order, 5)).body.code).toBe('not_reviewable');
  await deliver(seller, ann, order);
  expect((await review(bob, order, 1)).status).toBe(404);

  const doubleTap = await Promise.all([
    review(ann, order, 4, 'Well packed'),
    review(ann, order, 4, 'Well packed'),
  ]);
  expect(doubleTap.map(({ status }) => status).sort()).toEqual([201, 409]);
  await ok(review(seller, order, 5));
  const [{ id }] = await reviewsOf(seller);
  const reply = async (who) => (await who.post(`/reviews/${id}/reply`, { text: 'Thanks' })).status;
  expect([await reply(ann), await reply(seller), await reply(seller)]).toEqual([403, 200, 409]);

  expect(await reviewsOf(seller)).toMatchObject([
    { rating: 4, text: 'Well packed', reply: 'Thanks', author: { id: ann.id } },
  ]);
  expect(await reputation(seller)).toMatchObject({ rating: 4, ratingCount: 1, sales: 1, purchases: 0 });
  expect(await reputation(ann)).toMatchObject({ rating: 5, sales: 0, purchases: 1 });
  expect(await alerts(seller, 'review')).toHaveLength(1);
});

test('after the seller’s refund only the buyer reviews, and only for 60 days', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await ok(seller.post(`/orders/${(await buy(ann, listing.id)).id}/cancel`));
  expect((await review(seller, order, 1)).body.code).toBe('not_reviewable');
  await server.advance(59 * DAY);
  expect((await ok(ann.get(`/orders/${order.id}/reviews`))).openUntil).not.toBeNull();
  await server.advance(DAY);
  expect((await review(ann, order, 1)).body.code).toBe('too_late');
});

test('the rating counts each other party once, by their latest review', async () => {
  const { seller, ann, bob } = await stall(server);
  for (const [buyer, rating] of [
    [ann, 1],
    [ann, 5],
    [bob, 2],
  ])
    await ok(review(buyer, await deliverNew(seller, buyer), rating));
  expect(await reputation(seller)).toMatchObject({ rating: 3.5, ratingCount: 2, sales: 3 });
});

test('equal reviews of different orders each get an alert', async () => {
  const { seller, ann } = await stall(server);
  for (const title of ['Owl', 'Moth']) {
    const order = await buy(ann, (await listNewItem(seller, {}, { title })).id);
    await ok(review(ann, await deliver(seller, ann, order), 5));
  }
  expect((await alerts(seller, 'review')).map(({ text }) => text)).toEqual([
    'You got a review of 5 stars for “Moth”.',
    'You got a review of 5 stars for “Owl”.',
  ]);
});

test('a swap is reviewed once for both parcels, and stays out of the rating', async () => {
  const { mara, ann, toAnn, toMara } = await startedTrade(server, { cashCents: 0, shippingCents: 0 });
  await deliver(mara, ann, toAnn);
  await deliver(ann, mara, toMara);
  await ok(review(ann, toAnn, 5));
  expect((await review(ann, toMara, 5)).body.code).toBe('already_reviewed');
  expect(await reputation(mara)).toMatchObject({ rating: null, swapRating: 5, swaps: 1, sales: 0 });
  expect(await reviewsOf(mara, ann, '?swap=false')).toEqual([]);
});

test.each(['before', 'after'])(
  'a trader’s review does not stand if written %s their default',
  async (when) => {
    const { mara, ann, toAnn, toMara } = await startedTrade(server);
    await deliver(ann, mara, toMara);
    if (when === 'before') await ok(review(mara, toMara, 1));
    await server.advance(7 * DAY);
    const moderator = await newModerator(server);
    await ok(moderator.post(`/orders/${toAnn.id}/settle`, { outcome: 'refund', recordDefault: true }));

    expect((await review(mara, toMara, 1)).body.code).toBe('not_reviewable');
    await ok(review(ann, toMara, 1));
    expect([(await reputation(ann)).rating, (await reputation(mara)).rating]).toEqual([null, 1]);
  },
);

test('nobody is invited to review an account that is gone', async () => {
  const { seller, ann } = await stall(server);
  const order = await deliverNew(seller, ann);
  await ok(seller.post('/me/deletion'));
  await server.advance(30 * DAY);
  expect((await ok(ann.get(`/orders/${order.id}/reviews`))).openUntil).toBeNull();
  expect((await review(ann, order, 5)).body.code).toBe('not_reviewable');
});

test('a block hides the author and keeps the review, and a moderator can remove it for good', async () => {
  const { seller, ann } = await stall(server);
  const order = await deliverNew(seller, ann);
  await ok(seller.put(`/users/${ann.id}/block`));
  const { id } = await ok(review(ann, order, 1, 'Rude words'));
  expect(await reviewsOf(seller, seller)).toMatchObject([{ rating: 1, author: null }]);
  expect((await ok(seller.get(`/users/${seller.id}/reputation`))).rating).toBe(1);
  expect((await ann.get(`/users/${seller.id}/reviews`)).status).toBe(404);

  await ok(decide(await newModerator(server), await ok(report(seller, 'review', id)), 'remove'));
  expect([await reviewsOf(seller), (await reputation(seller)).rating]).toEqual([[], null]);
  expect((await review(ann, order, 1)).body.code).toBe('already_reviewed');
});

test('checkout takes only an address where the seller ships', async () => {
  const { seller, ann, listing } = await stall(server);
  await ok(seller.patch('/me/shop', { shipsFrom: 'ca', shipsTo: ['CA'] }));
  const checkOutTo = (country) =>
    ann.post('/orders', { listingId: listing.id, shipTo: { ...TEST_ADDRESS, country } });
  expect((await checkOutTo('US')).body.fields).toEqual({ 'shipTo.country': 'This seller ships only to CA.' });
  expect(await ok(checkOutTo('CA'))).toHaveProperty('clientSecret');
  expect(await reputation(seller)).toMatchObject({ shipsFrom: 'CA', shipsTo: ['CA'] });
});
