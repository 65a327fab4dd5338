import { randomUUID } from 'node:crypto';
import { PURGE_DAYS } from '@vitrine/domain/safety/deletion';
import { mediaIdOf } from '@vitrine/domain/core/media';
import { expect, test } from 'vitest';
import {
  becomeSeller,
  bid,
  buy,
  checkOut,
  DAY,
  listNewItem,
  newModerator,
  SHIPMENT,
  TEST_ADDRESS,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { everythingStored, placesWith } from '#test/traces.ts';
import { decide, publishEverything, report } from '../moderation/support.ts';

const server = await serverForFile();
const WORD = 'zqleaver';
const PHONE = '+15550107777';

/** With a key, as the app sends it, so that the reply is stored. */
const keyed = (who, path, body) => ok(who.post(path, body, { 'idempotency-key': randomUUID() }));

/** Leaves a trace of `leaver` in every part of the product. Resolves to the photo of their one sale. */
async function liveAFullLife(leaver, friend, third) {
  await ok(leaver.put('/me/logins', { phone: PHONE, code: '000000' }));
  await ok(leaver.patch('/notifications/settings', { sold: false }));
  const things = await publishEverything(leaver, friend, WORD);
  await keyed(leaver, '/collections', { name: `${WORD} vault`, mode: 'display_only', visibility: 'private' });
  await ok(
    leaver.delete(`/items/${(await leaver.addItem(things.collection.id, { private: { note: WORD } })).id}`),
  );
  await leaver.addPhoto();

  const theirs = await publishEverything(friend, third, 'Friendly');
  for (const [who, of] of [
    [leaver, theirs],
    [friend, things],
  ]) {
    const paths = [
      `users/${of.user.id}/follow`,
      `collections/${of.collection.id}/follow`,
      `items/${of.item.id}/like`,
      `posts/${of.post.id}/like`,
      `listings/${of.listing.id}/watch`,
    ];
    for (const path of paths) await ok(who.put(`/${path}`));
  }
  await keyed(friend, '/conversations', { userId: leaver.id });
  await keyed(friend, `/conversations/${theirs.message.conversationId}/messages`, {
    clientId: 'card',
    itemId: things.item.id,
  });
  await ok(leaver.put(`/users/${(await server.signUp()).id}/block`));

  await ok(bid(leaver, await listNewItem(friend, { startBidCents: 1000, durationDays: 7 }), 1000));
  const auction = await listNewItem(leaver, { startBidCents: 1000 }, { title: `${WORD} lot` });
  await ok(bid(friend, auction, 1000));
  await ok(bid(third, auction, 2000));
  await checkOut(leaver, theirs.listing.id, { ...TEST_ADDRESS, name: `${WORD} unpaid` });
  const sale = await buy(friend, (await listNewItem(leaver)).id);
  await ok(leaver.post(`/orders/${sale.id}/ship`, SHIPMENT));
  await keyed(friend, `/orders/${sale.id}/receive`);

  const moderator = await newModerator(server);
  await ok(decide(moderator, await ok(report(friend, 'post', things.post.id)), 'dismiss'));
  await ok(decide(moderator, await ok(report(leaver, 'post', theirs.post.id, { reason: WORD })), 'dismiss'));
  await ok(report(friend, 'item', things.item.id));
  await ok(leaver.upload('/imports', `Title,Notes\n${WORD} row,x\n`, `${WORD}.csv`));
  return mediaIdOf(sale.photoUrls[0]);
}

test('after the purge, no table or file holds anything of the user but order and payment records', async () => {
  const [leaver, friend, third] = [await server.signUp(WORD), await server.signUp(), await server.signUp()];
  const soldPhotoId = await liveAFullLife(leaver, await becomeSeller(friend), third);
  const { authId } = await ok(leaver.get('/me'));
  const uploads = await server.sql('select id from media where uploader_id = $1', [leaver.id]);
  const content = [WORD, PHONE, authId, ...uploads.map(({ id }) => id).filter((id) => id !== soldPhotoId)];
  await ok(leaver.post('/me/deletion'));
  expect(placesWith(await everythingStored(server), [...content, leaver.id])).toEqual(
    expect.arrayContaining(
      `users logins sessions media collections items fingerprints listings listing_marks orders posts post_likes stories
      lives conversations messages follows blocks collection_follows item_likes notifications muted_notifications imports
      reports moderation_actions deletion_requests idempotency_keys files/media files/imports`.split(/\s+/),
    ),
  );

  // A code is asked for at the last moment, so that it is the purge that takes it, and not its age.
  await server.advance(PURGE_DAYS * DAY - 300);
  await ok(server.nobody.post('/auth/code', { phone: PHONE }));
  // By now the uploads that nothing used are gone, and a job is for one that is left.
  const [left] = await server.sql('select id from media where uploader_id = $1 and id <> $2', [
    leaver.id,
    soldPhotoId,
  ]);
  await server.ctx.boss.send('compress-video', left, { startAfter: DAY });
  const addressTraces = 'select key from rate_limits union all select address_hash from sign_in_codes';
  expect(await server.sql(addressTraces)).toHaveLength(2);
  await server.advance(300);

  // The stand-in's table plays the card processor's own books.
  const stored = (await everythingStored(server)).filter(([place]) => place !== 'test_processor_objects');
  expect(placesWith(stored, content)).toEqual([]);
  expect(placesWith(stored, [leaver.id])).toEqual(['orders', 'payout_accounts']);
  expect(await server.sql(addressTraces)).toEqual([]);
  expect((await leaver.get('/me')).status).toBe(401);

  const [purchase] = (await ok(friend.get('/activity?segment=purchases'))).items;
  expect(purchase).toMatchObject({ seller: null, status: 'delivered' });
  expect((await friend.get(purchase.photoUrls[0])).status).toBe(200);
  expect((await ok(friend.get(`/users/${friend.id}/posts`))).items).toMatchObject([{ likeCount: 0 }]);
  expect((await server.signUp(WORD)).id).not.toBe(leaver.id);
});
