import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { getMessage, removeMessage } from '#features/chat/message_service.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function pair() {
  const [ann, bo] = [await server.signUp(), await server.signUp()];
  const { id } = await ok(ann.post('/conversations', { userId: bo.id }));
  const path = `/conversations/${id}/messages`;
  const say = (who, message) => who.post(path, { clientId: randomUUID(), ...message });
  return { ann, bo, id, path, say, read: async (who) => (await ok(who.get(path))).items };
}

test('a pair has one conversation, even when both open it at once', async () => {
  const [ann, bo] = [await server.signUp(), await server.signUp()];
  const [one, other] = await Promise.all([
    ok(ann.post('/conversations', { userId: bo.id })),
    ok(bo.post('/conversations', { userId: ann.id })),
  ]);
  expect(one.id).toBe(other.id);
  expect((await ann.post('/conversations', { userId: ann.id })).status).toBe(422);
});

test('a message arrives once, whether resent by socket or by HTTP, and is unread until read', async () => {
  const { ann, bo, id, say, read } = await pair();
  const [sender, recipient] = [await server.connect(ann), await server.connect(bo)];
  const arrival = once(recipient, 'message:new');
  const message = { clientId: 'first', text: 'Still for sale?' };
  const [acknowledged, posted] = await Promise.all([
    sender.emitWithAck('message:send', { ...message, conversationId: id }),
    ok(say(ann, message)),
  ]);
  expect(acknowledged.data.id).toBe(posted.id);
  expect((await arrival)[0]).toEqual(posted);
  await ok(say(ann, { text: 'Hello?' }));
  expect((await read(bo)).map(({ text }) => text)).toEqual(['Hello?', 'Still for sale?']);
  expect((await ok(bo.get('/notifications'))).items).toMatchObject([{ kind: 'message', refId: id }]);

  expect((await ok(bo.get('/conversations'))).items).toMatchObject([
    { unreadCount: 2, lastMessage: { text: 'Hello?' } },
  ]);
  await ok(bo.post(`/conversations/${id}/read`, { upToId: posted.id }));
  expect(await ok(bo.get('/conversations/unread'))).toEqual({ count: 1 });
  expect(await ok(ann.get('/conversations/unread'))).toEqual({ count: 0 });
});

test('reading a chat to its end clears its line under the bell, and no other', async () => {
  const [ann, bo, cy] = [await server.signUp(), await server.signUp(), await server.signUp()];
  async function write(sender, clientId) {
    const { id } = await ok(sender.post('/conversations', { userId: ann.id }));
    return ok(sender.post(`/conversations/${id}/messages`, { clientId, text: 'Hello' }));
  }
  const [first, last, other] = [await write(bo, 'one'), await write(bo, 'two'), await write(cy, 'one')];
  async function unreadAfter({ id, conversationId }) {
    await ok(ann.post(`/conversations/${conversationId}/read`, { upToId: id }));
    return (await ok(ann.get('/notifications'))).items.filter(({ read }) => !read).map(({ refId }) => refId);
  }
  expect(await unreadAfter(first)).toHaveLength(2);
  expect(await unreadAfter(last)).toEqual([other.conversationId]);
});

test('the inbox is paged, latest first', async () => {
  const { ann, say, id } = await pair();
  const other = await ok(ann.post('/conversations', { userId: (await server.signUp()).id }));
  await ok(ann.post(`/conversations/${other.id}/messages`, { clientId: 'a', text: 'Earlier' }));
  await ok(say(ann, { text: 'Later' }));
  const first = await ok(ann.get('/conversations?limit=1'));
  const second = await ok(ann.get(`/conversations?cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map((entry) => entry.id)).toEqual([id, other.id]);
  expect((await say(ann, { clientId: 'a', text: 'Reused' })).status).toBe(409);
});

test('an outsider gets no message, photo or event', async () => {
  const { ann, bo, id, path, say } = await pair();
  const outsider = await server.signUp();
  const socket = await server.connect(outsider);
  const message = await ok(say(ann, { imageUrl: await ann.addPhoto() }));
  for (const hidden of [path, `/conversations/${id}`, message.imageUrl.split('?')[0]])
    expect((await outsider.get(hidden)).status).toBe(404);
  expect(
    await socket.emitWithAck('message:send', { conversationId: id, clientId: 'x', text: 'Hi' }),
  ).toMatchObject({ status: 404 });
  expect(socket.received).toEqual([]);
  await expect(getMessage(server.ctx, outsider.id, message.id)).rejects.toMatchObject({ status: 404 });

  expect((await bo.get((await getMessage(server.ctx, bo.id, message.id)).imageUrl)).status).toBe(200);
  await removeMessage(server.ctx, message.id);
  expect((await bo.get(message.imageUrl)).status).toBe(404);
  expect((await ok(bo.get('/conversations'))).items).toEqual([]);
});

test('cards are checked for each viewer, and a link key lasts until it is renewed', async () => {
  const { ann, bo, say, read } = await pair();
  const collection = await ann.addCollection({ name: 'Keys', visibility: 'link' });
  const item = await ann.addItem(collection.id);
  await ok(say(ann, { itemId: item.id }));
  await ok(
    say(ann, { collectionId: collection.id, key: new URL(collection.shareUrl).searchParams.get('key') }),
  );
  const titles = async (who) => (await read(who)).map(({ card }) => card?.title);
  expect(await titles(bo)).toEqual(['Keys', undefined]);
  expect((await say(bo, { itemId: item.id })).status).toBe(404);
  await ok(ann.post(`/collections/${collection.id}/link`));
  expect(await titles(bo)).toEqual([undefined, undefined]);
  expect(await titles(ann)).toEqual(['Keys', item.title]);
});

test('a listing card shows the price and never the reserve', async () => {
  const { ann, bo, say, read } = await pair();
  await ok(ann.post('/payouts/link', { country: 'US' }));
  await ok(ann.post('/local/payouts/complete'));
  const item = await ann.addItem((await ann.addCollection({ mode: 'for_sale' })).id);
  const terms = {
    type: 'auction',
    startBidCents: 1950,
    reserveCents: 7654321,
    durationDays: 1,
    shippingCents: 0,
  };
  const listing = await ok(ann.post('/listings', { itemId: item.id, ...terms }));
  await ok(say(ann, { listingId: listing.id }));
  const [message] = await read(bo);
  expect(message).toMatchObject({ listingId: listing.id, card: { caption: 'Auction · $19.50' } });
  expect(JSON.stringify(message)).not.toMatch(/7654321|76,543/);
});

test('a block forbids messages both ways, and suspension reaches an open socket', async () => {
  const { ann, bo, id, say } = await pair();
  await ok(say(ann, { text: 'Hi' }));
  await ok(bo.put(`/users/${ann.id}/block`));
  for (const who of [ann, bo]) expect((await say(who, { text: 'Hi' })).status).toBe(404);
  expect(await ok(bo.get('/conversations/unread'))).toEqual({ count: 0 });
  await ok(bo.delete(`/users/${ann.id}/block`));

  const socket = await server.connect(ann);
  await server.sql('update users set suspended = true where id = $1', [ann.id]);
  expect(
    await socket.emitWithAck('message:send', { conversationId: id, clientId: 'x', text: 'Hi' }),
  ).toMatchObject({ code: 'suspended' });
});

test('a flood is refused until the minute is over', async () => {
  const { ann, say } = await pair();
  await ok(say(ann, { text: 'First' }));
  // The window is held open, so that a slow machine cannot outlast it.
  await server.sql("update rate_limits set resets_at = resets_at + interval '1 hour'");
  for (let sent = 1; sent < 120; sent++) await ok(say(ann, { text: 'Again' }));
  expect(await say(ann, { text: 'Again' })).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('too fast') },
  });
  await server.advance(3660);
  expect((await say(ann, { text: 'Sorry' })).status).toBe(201);
});
