import { expect, onTestFinished, test } from 'vitest';
import { activity, buy, DAY, readListing, readOrder, SHIPMENT, step } from '#test/market.ts';
import { emptyTarget, restoreInto, ROOT } from '#test/operating.ts';
import { ok, query, startTestServer } from '#test/server.ts';

/** Release 0.1 wrote it, with a deal in each open state. Each title names the state. */
const BACKUP = `${ROOT}/server/test/fixtures/open_deals/0.1.0.tar`;

test('the orders and auctions that release 0.1 left open all finish', async () => {
  const target = await emptyTarget();
  const { manifest } = await restoreInto(target, BACKUP);
  await query(target.DATABASE_URL, 'update installation set clock_offset_ms = clock_offset_ms + $1', [
    Date.parse(manifest.createdAt) - Date.now(),
  ]);
  const server = await startTestServer(target);
  onTestFinished(() => server.stop());
  const [seller, buyer] = [await server.signUp('sample_seller'), await server.signUp('sample_buyer')];
  const named = async (title) => (await activity(buyer, 'purchases')).find((order) => order.title === title);

  expect((await readListing(buyer, { id: (await named('Shipped')).listingId })).condition).toBe('mint');
  for (const title of ['In checkout', 'Won', 'Running']) {
    const order = await named(title);
    expect(await buy(buyer, order.listingId)).toMatchObject({ id: order.id, status: 'paid' });
    await server.advance(DAY);
  }
  for (const title of ['In checkout', 'Won', 'Running', 'Disputed', 'Shipped']) {
    const order = await named(title);
    await ok(step(seller, order, 'ship', SHIPMENT));
    expect((await ok(step(buyer, order, 'receive'))).payoutStatus).toBe('released');
  }

  // It was paid 31 days before the upgrade, from which its 21 days count.
  const unshipped = await named('Unshipped');
  expect(unshipped.status).toBe('paid');
  await server.advance(Math.ceil((Date.parse(unshipped.shipBy) - server.ctx.clock.now()) / 1000) + 14 * DAY);
  expect((await readOrder(buyer, unshipped)).refundStatus).toBe('succeeded');
  expect(await server.sql('select title from items where quantity > 0')).toEqual([{ title: 'Unshipped' }]);
  expect(await server.sql('select from holds')).toEqual([]);
});
