import { expect, test } from 'vitest';
import { stall } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

test('one account cannot use up the calls that the processor allows everyone', async () => {
  const { seller, ann, listing } = await stall(server);
  const order = await ok(ann.post('/orders', { listingId: listing.id }));
  await server.sql('update rate_limits set uses = 599, resets_at = resets_at + $1', ['1 hour']);
  await ok(ann.post(`/orders/${order.id}/refresh`));

  const refused = await Promise.all([
    ann.get('/payouts'),
    ann.post('/payouts/link', { country: 'US' }),
    ann.post('/orders', { listingId: listing.id }),
    ...['refresh', 'receive', 'cancel'].map((step) => ann.post(`/orders/${order.id}/${step}`)),
  ]);
  expect(refused.map(({ status }) => status)).toEqual(Array(6).fill(429));
  expect((await ok(ann.get(`/orders/${order.id}`))).status).toBe('awaiting_payment');
  await ok(seller.get('/payouts'));

  await server.advance(2 * 3600);
  await ok(ann.get('/payouts'));
});
