import { expect, test, vi } from 'vitest';
import { makeModerator } from '#features/moderation/standing_repository.ts';
import {
  alerts,
  bid,
  buy,
  checkOut,
  completeCheckout,
  newModerator,
  readListing,
  readOrder,
  shop,
  stall,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { acceptedTrade } from '../offers/support.ts';
import { decide, publishEverything, report } from './support.ts';

const server = await serverForFile();
const moderator = await newModerator(server);

const list = async (who, path) => (await ok(who.get(`${path}?limit=100`))).items;
const queued = async ({ id }) =>
  (await list(moderator, '/moderation/reports')).find((entry) => entry.id === id);
const status = async (pending) => (await pending).status;
const two = () => Promise.all([server.signUp(), server.signUp()]);

const SHOWN_AT = {
  user: ({ id }) => `/users/${id}`,
  collection: ({ id }) => `/collections/${id}`,
  item: ({ id }) => `/items/${id}`,
  listing: ({ id }) => `/listings/${id}`,
  post: ({ id }) => `/posts/${id}`,
  story: ({ authorId }) => `/users/${authorId}/stories`,
  live: ({ id }) => `/lives/${id}`,
  message: ({ conversationId }) => `/conversations/${conversationId}/messages`,
};
const KINDS = Object.keys(SHOWN_AT);
async function sees(who, kind, thing) {
  const reply = await who.get(SHOWN_AT[kind](thing));
  return reply.status === 200 && JSON.stringify(reply.body).includes(kind === 'user' ? 'Rude bio' : thing.id);
}

test.each(KINDS)('a reported %s is queued with its content, and removal hides it', async (kind) => {
  const [author, reader] = await two();
  const thing = (await publishEverything(author, reader, 'Rude'))[kind];
  const filed = await ok(report(reader, kind, thing.id));
  expect(filed).toMatchObject({ reporterId: reader.id, targetKind: kind, status: 'open' });
  expect((await report(author, kind, thing.id)).body.code).toBe('own_content');

  const { content, ...entry } = await queued(filed);
  expect(entry).toMatchObject({
    author: { id: author.id },
    reporter: { id: reader.id },
    reason: 'This is a fake.',
  });
  if (kind !== 'story') expect(content.title + content.text).toContain('Rude');
  if (kind !== 'live') expect(await status(moderator.get(content.media[0].url))).toBe(200);
  expect(await sees(reader, kind, thing)).toBe(true);

  expect((await ok(decide(moderator, filed, 'remove'))).status).toBe('actioned');
  expect(await sees(reader, kind, thing)).toBe(false);
  expect(await queued(filed)).toBeUndefined();
  expect(await alerts(author, 'removed')).toMatchObject([{ refId: thing.id }]);
  // A listing's photos are its item's, which stays.
  if (kind !== 'listing')
    for (const { url } of content.media) expect(await status(reader.get(url))).toBe(404);
});

test('only what the reporter can see is reported, and a link key counts', async () => {
  const [[author, reader], stranger] = [await two(), await server.signUp()];
  const { message } = await publishEverything(author, reader, 'Rude');
  const hidden = await author.addCollection({ visibility: 'link' });
  const item = await author.addItem(hidden.id, { private: { note: 'Under the bed' } });
  expect(await status(report(stranger, 'message', message.id))).toBe(404);
  expect(await status(report(stranger, 'item', item.id))).toBe(404);
  expect(await status(report(stranger, 'user', author.id, { reason: '  ' }))).toBe(422);

  const key = new URL(hidden.shareUrl).searchParams.get('key');
  const filed = await ok(report(stranger, 'item', item.id, { key }));
  await ok(author.patch(`/items/${item.id}`, { title: 'Innocent' }));
  const shown = JSON.stringify(await queued(filed));
  expect(shown).toContain(item.title);
  expect(shown).not.toMatch(/Innocent|Under the bed/);
});

test('only a moderator who is not its subject reads or decides a report, and only once', async () => {
  const [reader, colleague] = [await server.signUp(), await newModerator(server)];
  const filed = await ok(report(reader, 'user', colleague.id));
  for (const path of ['reports', 'suspensions', 'actions', 'orders'])
    expect(await status(reader.get(`/moderation/${path}`))).toBe(403);
  expect(await status(reader.delete(`/moderation/suspensions/${colleague.id}`))).toBe(403);
  expect(await status(decide(reader, filed, 'remove'))).toBe(403);
  expect(await list(colleague, '/moderation/reports')).not.toContainEqual(
    expect.objectContaining({ id: filed.id }),
  );
  expect(await status(decide(colleague, filed, 'dismiss'))).toBe(404);
  expect((await decide(moderator, filed, 'remove_and_suspend')).body.code).toBe('is_moderator');
  expect(await alerts(colleague, 'removed')).toEqual([]);

  const both = await Promise.all([1, 2].map(() => status(decide(moderator, filed, 'dismiss'))));
  expect(both.sort()).toEqual([200, 409]);
  expect((await list(colleague, '/moderation/actions'))[0]).toMatchObject({
    action: 'dismiss',
    reason: null,
  });
});

test('the same report twice is one report, removal answers everyone, and a flood is refused', async () => {
  const [[author, ann], bob] = [await two(), await server.signUp()];
  const post = await ok(author.post('/posts', { caption: 'Buy followers' }));
  const first = await ok(report(ann, 'post', post.id));
  expect((await ok(report(ann, 'post', post.id))).id).toBe(first.id);
  const second = await ok(report(bob, 'post', post.id));
  await ok(decide(moderator, first, 'remove'));
  expect(await queued(second)).toBeUndefined();

  for (let sent = 1; sent < 60; sent++) await ok(report(bob, 'user', author.id));
  expect(await status(report(bob, 'user', author.id))).toBe(429);
});

test.each(['item', 'collection'])(
  'a removed %s cannot be restored, even if it was trashed first',
  async (kind) => {
    const [author, reader] = await two();
    const collection = await author.addCollection();
    const item = await author.addItem(collection.id);
    const { id } = { item, collection }[kind];
    const filed = await ok(report(reader, kind, id));
    await ok(author.delete(`/${kind}s/${id}`));
    await ok(decide(moderator, filed, 'remove'));
    expect(await list(author, '/trash')).toEqual([]);
    expect(await status(author.post('/items/bulk', { ids: [item.id], action: 'restore' }))).toBe(404);
    if (kind === 'collection') expect(await status(author.post(`/collections/${id}/restore`))).toBe(404);
    else expect((await ok(author.get(`/collections/${collection.id}`))).itemCount).toBe(0);
  },
);

test('removing a listed item cancels its unpaid order, and a paid order carries on', async () => {
  const [unpaid, paid] = [await stall(server, {}, { quantity: 2 }), await stall(server, {}, { quantity: 2 })];
  const orders = [await checkOut(unpaid.ann, unpaid.listing.id), await buy(paid.ann, paid.listing.id)];
  for (const { bob, listing } of [unpaid, paid])
    await ok(decide(moderator, await ok(report(bob, 'item', listing.itemId)), 'remove'));
  await server.advance(1);
  expect((await readOrder(unpaid.ann, orders[0])).status).toBe('cancelled');
  const { photoUrls } = await readOrder(paid.ann, orders[1]);
  expect(await status(paid.ann.get(photoUrls[0]))).toBe(200);
  expect((await ok(paid.seller.post(`/orders/${orders[1].id}/cancel`))).status).toBe('refunded');
});

const onSale = async (seller) => (await ok(server.nobody.get(`/listings?sellerId=${seller.id}`))).items;

test('removing a listing ends the unpaid deal that took it over, and it does not return', async () => {
  const { mara, ann, bob, owl, deal } = await acceptedTrade(server);
  const order = await completeCheckout(ann, deal);
  await ok(decide(moderator, await ok(report(bob, 'listing', owl.listingId)), 'remove'));
  await server.advance(0);
  expect(await readOrder(ann, order)).toMatchObject({ status: 'cancelled', refundedCents: 950 });
  expect((await readListing(mara, { id: owl.listingId })).status).toBe('cancelled');
  expect(await server.sql('select from holds where item_id = $1', [owl.itemId])).toEqual([]);
});

test('removing a listing takes the ones that kept its item listed, but not a corrected one', async () => {
  const kept = { priceCents: 400, quantity: 3, keepListed: true };
  const { seller, ann, bob, stock } = await shop(server, [kept, kept]);
  const reports = await Promise.all(stock.map(({ listingId }) => ok(report(bob, 'listing', listingId))));
  await buy(ann, stock[0].listingId);
  const { itemId, listingId } = stock[1];
  await ok(seller.delete(`/listings/${listingId}`));
  await ok(seller.patch(`/items/${itemId}`, { title: 'Reprint' }));
  await ok(seller.post('/listings', { itemId, type: 'buy_now', priceCents: 100, shippingCents: 0 }));
  expect(await onSale(seller)).toHaveLength(2);

  for (const filed of reports) await ok(decide(moderator, filed, 'remove'));
  expect(await onSale(seller)).toMatchObject([{ title: 'Reprint' }]);
});

test('a suspension holds at once, on open sockets too, and lifting it brings the content back', async () => {
  const { ann: author, bob: reader, listing: auction } = await stall(server, { startBidCents: 1000 });
  await ok(bid(author, auction, 1000));
  const things = await publishEverything(author, reader, 'Rude');
  const socket = await server.connect(author);
  const say = (clientId) =>
    socket.emitWithAck('message:send', {
      conversationId: things.message.conversationId,
      clientId,
      text: 'Hi',
    });
  const visible = async () => {
    const kinds = [];
    for (const kind of KINDS) if (await sees(reader, kind, things[kind])) kinds.push(kind);
    return kinds;
  };

  await ok(decide(moderator, await ok(report(reader, 'post', things.post.id)), 'remove_and_suspend'));
  expect((await author.post('/posts', { caption: 'More' })).body.code).toBe('suspended');
  expect(await say('two')).toMatchObject({ ok: false, code: 'suspended' });
  await vi.waitFor(
    () => expect(socket.received).toContainEqual({ event: 'account:changed', payload: {} }),
    60_000,
  );
  expect(await visible()).toEqual([]);
  expect((await readListing(reader, auction)).bidCount).toBe(0);
  for (const path of ['/me', '/activity?segment=sold', '/me/export?format=csv'])
    expect(await status(author.get(path))).toBe(200);
  expect(await list(moderator, '/moderation/suspensions')).toMatchObject([{ id: author.id }]);

  await ok(moderator.delete(`/moderation/suspensions/${author.id}`));
  expect(await visible()).toEqual(KINDS.filter((kind) => kind !== 'post'));
  expect((await readListing(reader, things.listing)).status).toBe('cancelled');
  expect((await ok(reader.get(`/lives/${things.live.id}`))).status).toBe('ended');
  expect((await say('three')).ok).toBe(true);
  const by = { moderator: { id: moderator.id }, subject: { id: author.id } };
  expect((await list(moderator, '/moderation/actions')).slice(0, 3)).toMatchObject([
    { ...by, action: 'lift' },
    { ...by, action: 'suspend', reason: 'This is a fake.' },
    { ...by, action: 'remove', targetKind: 'post' },
  ]);
});

test('a suspension withdraws a whole shop, with each checkout that is open in it', async () => {
  const { seller, ann, bob, stock } = await shop(server, Array(4).fill({ priceCents: 400 }));
  const [listingId, ...others] = stock.map((piece) => piece.listingId);
  const single = await checkOut(ann, listingId);
  const basket = await ok(bob.post('/orders', { listingIds: others.slice(1) }));
  await ok(decide(moderator, await ok(report(bob, 'user', seller.id)), 'suspend'));
  expect([await readOrder(ann, single), await readOrder(bob, basket)]).toMatchObject(
    Array(2).fill({ status: 'cancelled' }),
  );
  expect(
    await server.sql(
      'select status, held_pieces from listings join items on items.id = item_id where seller_id = $1',
      [seller.id],
    ),
  ).toEqual(Array(4).fill({ status: 'cancelled', held_pieces: 0 }));
});

test('a settled dispute goes on the record', async () => {
  const { seller, ann, listing } = await stall(server);
  const { id } = await buy(ann, listing.id);
  await ok(ann.post(`/orders/${id}/dispute`, { reason: 'Never came' }));
  await ok(moderator.post(`/orders/${id}/settle`, { outcome: 'refund' }));
  expect((await list(moderator, '/moderation/actions'))[0]).toMatchObject({
    action: 'refund',
    targetKind: 'order',
    subject: { id: seller.id },
    reason: 'Never came',
  });
});

test('the role is given and ended by handle', async () => {
  const user = await server.signUp('Keeper');
  expect(await makeModerator(server.ctx.db, 'nobody_here')).toBe(false);
  expect(await makeModerator(server.ctx.db, '@keeper')).toBe(true);
  expect(await status(user.get('/moderation/reports'))).toBe(200);
  await makeModerator(server.ctx.db, 'Keeper', 'user');
  expect(await status(user.get('/moderation/reports'))).toBe(403);
});
