import { describe, expect, test, vi } from 'vitest';
import { closeEndedAuctions } from '#features/listings/closing.ts';
import {
  activity,
  alerts,
  bid,
  buy,
  DAY,
  HOUR,
  readListing,
  readOrder,
  stall,
  suspend,
} from '#test/market.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';

const server = await serverForFile();
const advanceTo = (moment, secondsBefore) =>
  server.advance((Date.parse(moment) - server.ctx.clock.now()) / 1000 - secondsBefore);

describe('bidding', () => {
  test('a bid under the minimum is refused with the minimum', async () => {
    const { listing, ann, bob, seller } = await stall(server, { startBidCents: 1950 });
    expect((await bid(ann, listing, 1949)).body.minimumCents).toBe(1950);
    await ok(bid(ann, listing, 1950));
    expect(await bid(bob, listing, 2000)).toMatchObject({ status: 422, body: { minimumCents: 2050 } });
    expect((await bid(seller, listing, 5000)).status).toBe(403);
    expect((await bid(bob, listing, 99_999_999)).status).toBe(422);
    expect((await bob.post('/orders', { listingId: listing.id })).status).toBe(409);
    expect(await readListing(bob, listing)).toMatchObject({
      currentBidCents: 1950,
      bidCount: 1,
      minimumBidCents: 2050,
    });
  });

  test('of 20 equal bids at once, across two servers, one is accepted', async () => {
    const { listing } = await stall(server, { startBidCents: 1000 });
    const second = await startTestServer({ DATABASE_URL: server.settings.DATABASE_URL });
    const bidders = await Promise.all(
      Array.from({ length: 20 }, (_, n) => (n % 2 ? second : server).signUp(`rival_${n}`)),
    );
    const replies = await Promise.all(bidders.map((bidder) => bid(bidder, listing, 1000)));
    await second.stop();
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, ...Array(19).fill(422)]);
    expect((await readListing(server.nobody, listing)).bidCount).toBe(1);
  });

  test('a retried bid counts once', async () => {
    const { listing, ann } = await stall(server, { startBidCents: 1000 });
    const send = () =>
      ok(ann.post(`/listings/${listing.id}/bids`, { amountCents: 1000 }, { 'idempotency-key': 'k' }));
    expect(await send()).toEqual(await send());
  });

  test('the previous leader is alerted, but not when raising their own bid', async () => {
    const { listing, ann, bob } = await stall(server, { startBidCents: 1000 });
    const socket = await server.connect(ann);
    await ok(bid(ann, listing, 1000));
    await ok(bid(ann, listing, 1100));
    expect(await alerts(ann, 'outbid')).toEqual([]);
    await ok(bid(bob, listing, 1200));
    expect(await alerts(ann, 'outbid')).toMatchObject([{ refId: listing.id }]);
    await vi.waitUntil(() => socket.received.some(({ event }) => event === 'outbid'), { timeout: 20_000 });
    expect(await activity(ann, 'bids')).toMatchObject([
      { id: listing.id, myBidCents: 1100, currentBidCents: 1200 },
    ]);
  });

  test('a late bid extends the end, and the ending-soon alert goes once', async () => {
    const { listing, ann, bob } = await stall(server, { startBidCents: 1000 });
    await ok(bid(ann, listing, 1000));
    for (const person of [ann, bob]) await ok(person.put(`/listings/${listing.id}/watch`));
    await advanceTo(listing.endsAt, 17 * 60);
    expect(await alerts(bob, 'ending_soon')).toEqual([]);
    await advanceTo(listing.endsAt, 60);
    await ok(ann.post('/notifications/read', { upToId: (await alerts(ann, 'ending_soon'))[0].id }));
    const late = await ok(bid(bob, listing, 1100));
    expect(Date.parse((await readListing(bob, listing)).endsAt) - Date.parse(late.createdAt)).toBe(120_000);
    await server.advance(61);
    for (const person of [ann, bob]) expect(await alerts(person, 'ending_soon')).toHaveLength(1);
  });

  test('a listing with bids cannot be changed; a block leaves bids, and a suspension voids them', async () => {
    const { listing, seller, ann, bob } = await stall(server, { startBidCents: 1000 });
    await ok(bid(ann, listing, 1000));
    await ok(bid(bob, listing, 3000));
    expect((await seller.patch(`/listings/${listing.id}`, { shippingCents: 1 })).status).toBe(409);
    expect((await seller.delete(`/listings/${listing.id}`)).status).toBe(409);
    await ok(seller.put(`/users/${ann.id}/block`));
    expect((await bid(ann, listing, 9000)).status).toBe(404);
    await suspend(server, bob);
    expect((await bid(bob, listing, 9000)).status).toBe(403);
    expect(await readListing(seller, listing)).toMatchObject({ currentBidCents: 1000, bidCount: 1 });
    await server.advance(DAY);
    expect((await buy(ann, listing.id)).status).toBe('paid');
  });

  test('nobody but the seller learns the reserve', async () => {
    const { listing, seller, ann, bob } = await stall(server, {
      startBidCents: 1000,
      reserveCents: 7_654_321,
    });
    const socket = await server.connect(ann);
    await socket.emitWithAck('listings:follow', { ids: [listing.id] });
    await ok(ann.put(`/listings/${listing.id}/save`));
    const seen = [
      await bid(ann, listing, 1000),
      await bid(bob, listing, 1001),
      await bid(bob, listing, 2000),
    ];
    const paths = [
      `/listings/${listing.id}`,
      '/listings?sort=price&limit=1',
      '/activity?segment=saved',
      '/notifications',
      `/items/${listing.itemId}`,
    ];
    for (const path of paths) seen.push(await ok(ann.get(path)));
    await vi.waitUntil(() => socket.received.filter(({ event }) => event === 'bid:new').length === 2, {
      timeout: 20_000,
    });
    expect(JSON.stringify([seen, socket.received])).not.toMatch(/7654321|76,543|reserveCents/);
    expect((await readListing(seller, listing)).reserveCents).toBe(7_654_321);
    expect((await ok(ann.get(`/listings?sellerId=${seller.id}&minCents=5000`))).items).toEqual([]);
  });
});

describe('closing', () => {
  test('under the reserve it ends unsold, with no order, and can be listed again', async () => {
    const { listing, seller, ann } = await stall(server, { startBidCents: 1000, reserveCents: 10_000 });
    await ok(bid(ann, listing, 8000));
    await server.advance(DAY);
    expect(await readListing(ann, listing)).toMatchObject({ status: 'ended_unsold', reserveMet: false });
    expect(await activity(ann, 'purchases')).toEqual([]);
    await ok(
      seller.post('/listings', {
        itemId: listing.itemId,
        type: 'buy_now',
        priceCents: 9000,
        shippingCents: 0,
      }),
    );
  });

  test('the winner has 48 hours to pay', async () => {
    const { listing, seller, ann, bob } = await stall(server, { startBidCents: 1000, reserveCents: 10_000 });
    await ok(bid(ann, listing, 10_000));
    await server.advance(DAY);
    const [order] = await activity(ann, 'purchases');
    expect(order).toMatchObject({
      status: 'awaiting_payment',
      itemCents: 10_000,
      feeCents: 800,
      shipTo: null,
    });
    expect(order.clientSecret).toBeUndefined();
    expect(await alerts(ann, 'won')).toMatchObject([{ refId: order.id }]);
    expect(await alerts(seller, 'sold')).toHaveLength(1);
    expect((await bob.post('/orders', { listingId: listing.id })).status).toBe(409);
    expect((await ann.post(`/orders/${order.id}/cancel`)).status).toBe(409);
    await server.advance(47 * HOUR);
    expect((await readListing(ann, listing)).status).toBe('ended_sold');
    await server.advance(HOUR);
    expect((await readOrder(ann, order)).status).toBe('cancelled');
    expect((await readListing(ann, listing)).status).toBe('ended_unsold');
    expect((await ok(seller.get(`/items/${listing.itemId}`))).listing).toBeNull();
  });

  test('with the closer stopped a bid at the end is refused, and two closers make one order', async () => {
    const idle = await startTestServer();
    await idle.sweeper.stop();
    const { listing, ann, bob } = await stall(idle, { startBidCents: 1000 });
    await ok(bid(ann, listing, 1000));
    vi.spyOn(idle.ctx.clock, 'now').mockReturnValue(new Date(listing.endsAt));
    expect(await bid(bob, listing, 5000)).toMatchObject({ status: 409, body: { code: 'listing_ended' } });
    await Promise.all([closeEndedAuctions(idle.ctx), closeEndedAuctions(idle.ctx)]);
    expect(await idle.sql('select buyer_id from orders')).toEqual([{ buyer_id: ann.id }]);
    await idle.stop();
  });
});

test('a bid whose reply was lost in a crash is acknowledged when it is retried', async () => {
  const { ann, bob, listing } = await stall(server, { startBidCents: 1000 });
  const send = (key) =>
    ann.post(`/listings/${listing.id}/bids`, { amountCents: 1000 }, { 'idempotency-key': key });
  const first = await ok(send('first'));
  await ok(bid(bob, listing, 2000));
  await server.sql('delete from idempotency_keys');
  expect(await ok(send('first'))).toEqual(first);
  expect((await send('second')).body.code).toBe('bid_too_low');
  expect((await readListing(ann, listing)).bidCount).toBe(2);
});
