import { expect, test } from 'vitest';
import { becomeSeller, bid, buy, DAY, listNewItem } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const remindersOf = async (person) => (await ok(person.get('/me/reminders'))).reminders;
const before = (time, minutes) => new Date(Date.parse(time) - minutes * 60_000).toISOString();

test('a phone is given watched endings and payment deadlines, until they pass or are turned off', async () => {
  const listing = await listNewItem(
    await becomeSeller(await server.signUp()),
    { startBidCents: 1000 },
    { title: 'Reef King' },
  );
  const [watcher, bidder] = [await server.signUp(), await server.signUp()];
  await ok(watcher.put(`/listings/${listing.id}/watch`));
  await ok(bid(bidder, listing, 1000));
  const soon = {
    at: before(listing.endsAt, 15),
    text: '“Reef King” ends within 15 minutes.',
    link: `/listings/${listing.id}`,
  };
  expect(await remindersOf(watcher)).toEqual([soon]);
  expect(await remindersOf(bidder)).toMatchObject([soon, { at: listing.endsAt }]);
  await ok(watcher.patch('/notifications/settings', { ending_soon: false }));
  expect(await remindersOf(watcher)).toEqual([]);

  await server.advance(DAY + 1);
  const [order] = (await ok(bidder.get('/activity?segment=purchases'))).items;
  expect(await remindersOf(bidder)).toMatchObject([
    { at: before(order.payDeadline, 360), link: `/orders/${order.id}` },
  ]);
  await buy(bidder, listing.id);
  expect(await remindersOf(bidder)).toEqual([]);
});
