import { expect, test } from 'vitest';
import {
  alerts,
  becomeSeller,
  buy,
  completeCheckout,
  DAY,
  readItem,
  readListing,
  suspend,
} from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { answer, readOffer, traders } from './support.ts';

const server = await serverForFile();

test('an open offer holds nothing, starts from the usual postage, and reaches the bell and the chat', async () => {
  const { mara, ann, bob, moth, offer } = await traders(server);
  const sent = await ok(offer({ get: [{ ...moth, quantity: 2 }] }));
  expect(sent).toMatchObject({
    status: 'open',
    shippingCents: 450,
    orderIds: [],
    get: [{ title: 'Moth', askingCents: 300 }],
  });
  expect(await server.sql('select from holds where item_id = $1', [moth.itemId])).toEqual([]);
  expect(await alerts(mara, 'offer')).toMatchObject([
    { text: expect.stringContaining('You get $5.00 for 2 pieces') },
  ]);
  const chat = await ok(mara.post('/conversations', { userId: ann.id }));
  expect((await ok(mara.get(`/conversations/${chat.id}/messages`))).items).toMatchObject([
    { card: { kind: 'offer', id: sent.id } },
  ]);
  expect((await ok(mara.get('/offers'))).items).toMatchObject([{ id: sent.id }]);

  expect((await bob.get(`/offers/${sent.id}`)).status).toBe(404);
  expect((await answer(bob, sent, 'accept')).status).toBe(404);
  expect((await answer(ann, sent, 'accept')).status).toBe(403);
  expect((await answer(mara, sent, 'withdraw')).status).toBe(403);
});

test('terms that make no deal are refused, with the field at fault', async () => {
  const { mara, ann, owl, moth, spares, offer } = await traders(server);
  for (const [terms, field] of [
    [{ cashCents: 0 }, 'cashCents'],
    [{ cashCents: -500 }, 'cashCents'],
    [{ cashCents: 99 }, 'cashCents'],
    [{ cashCents: 100, shippingCents: 9000 }, 'shippingCents'],
    [{ cashCents: 0, give: spares, shippingCents: 450 }, 'shippingCents'],
    [{ get: [] }, 'get'],
    [{ get: [owl, owl] }, 'get'],
  ])
    expect(await offer(terms)).toMatchObject({
      status: 422,
      body: { fields: { [field]: expect.any(String) } },
    });
  const onDisplay = await mara.addItem((await mara.addCollection({ mode: 'display_only' })).id);
  for (const terms of [{ get: [{ itemId: onDisplay.id }] }, { get: spares }, { give: [moth] }])
    expect((await offer(terms)).status).toBe(404);
  expect((await offer({ get: [{ ...moth, quantity: 4 }] })).status).toBe(409);
  expect((await offer({ toUserId: ann.id, get: spares })).status).toBe(422);
});

const collectionOf = async (mara, piece) => `/collections/${(await readItem(mara, piece)).collectionId}`;
test.each([
  [
    'a fact changes',
    ({ mara, moth }) => mara.patch(`/items/${moth.itemId}`, { condition: 'poor' }),
    '“Moth” has changed',
  ],
  [
    'it is trashed in bulk',
    ({ mara, moth }) => mara.post('/items/bulk', { ids: [moth.itemId], action: 'trash' }),
    '“Moth” is no longer',
  ],
  [
    'too few are left',
    ({ mara, moth }) => mara.post(`/items/${moth.itemId}/sales`, { quantity: 2 }),
    'enough of “Moth”',
  ],
  [
    'its collection leaves For Sale',
    async ({ ann, spares }) => ann.patch(await collectionOf(ann, spares[0]), { mode: 'display_only' }),
    '“Ash” is no longer',
  ],
])('an offer ends, and both are told why, when %s', async (_, change, reason) => {
  const scene = await traders(server);
  const sent = await ok(scene.offer({ get: [{ ...scene.moth, quantity: 2 }], give: scene.spares }));
  await server.sweeper.runDue();
  await ok(change(scene));
  expect((await answer(scene.mara, sent, 'accept')).body.message).toContain(reason);
  await server.sweeper.runDue();
  for (const who of [scene.ann, scene.mara]) expect((await alerts(who, 'offer'))[0].text).toContain(reason);
  expect((await readOffer(scene.ann, sent)).status).toBe('ended');
});

test('it outlives a private edit, and ends with a sale, a block, a suspension or three days', async () => {
  const outcomes = {
    open: ({ mara, owl }) => ok(mara.patch(`/items/${owl.itemId}`, { private: { note: 'Mine' } })),
    sold: ({ bob, owl }) => buy(bob, owl.listingId),
    blocked: ({ mara, ann }) => ok(mara.put(`/users/${ann.id}/block`)),
    suspended: ({ mara }) => suspend(server, mara),
    lapsed: () => server.advance(3 * DAY),
  };
  const statuses = [];
  for (const happen of Object.values(outcomes)) {
    const scene = await traders(server);
    const sent = await ok(scene.offer());
    await happen(scene);
    statuses.push((await readOffer(scene.ann, sent)).status);
  }
  expect(statuses).toEqual(['open', 'ended', 'ended', 'ended', 'lapsed']);
});

test('an offer is answered once, however the answers race', async () => {
  const { mara, ann, offer } = await traders(server);
  const sent = await ok(offer());
  const replies = await Promise.all([
    answer(mara, sent, 'accept'),
    answer(mara, sent, 'accept'),
    answer(mara, sent, 'decline'),
    answer(ann, sent, 'withdraw'),
  ]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409, 409]);
});

test('a counter is a new offer the other way, and may ask for money', async () => {
  const { mara, ann, owl, offer } = await traders(server);
  const first = await ok(offer());
  const counter = await ok(answer(mara, first, 'counter', { give: [owl], cashCents: -1000 }));
  expect(await readOffer(ann, first)).toMatchObject({ status: 'countered', counterId: counter.id });
  expect((await ok(answer(ann, counter, 'accept'))).orderIds).toHaveLength(1);
  expect(await completeCheckout(ann, { offerId: counter.id })).toMatchObject({
    status: 'paid',
    totalCents: 1450,
    feeCents: 80,
  });
  expect((await mara.post('/orders', { offerId: counter.id })).status).toBe(404);
});

test('of two offers accepted for one last piece, one is refused; its listing returns when the deal lapses', async () => {
  const { mara, bob, owl, moth, offer } = await traders(server);
  const offers = [await ok(offer({ get: [moth, owl] })), await ok(offer({ get: [moth, owl] }, bob))];
  const replies = await Promise.all(offers.map((sent) => answer(mara, sent, 'accept')));
  const refused = replies.findIndex((reply) => reply.status === 409);
  expect(replies[refused].body.message).toContain('“Owl” is promised in another accepted offer');
  expect(await server.sql('select pieces from holds where item_id = $1', [moth.itemId])).toEqual([
    { pieces: 1 },
  ]);
  expect((await bob.post('/orders', { listingId: owl.listingId })).status).toBe(409);
  expect((await mara.delete(`/items/${moth.itemId}`)).status).toBe(409);

  await server.advance(2 * DAY);
  expect((await readListing(bob, { id: owl.listingId })).status).toBe('active');
  await ok(answer(mara, offers[refused], 'accept'));
});

test('accepting leaves a checkout and an auction alone, and a listing where there is a spare', async () => {
  const { mara, bob, owl, moth, offer } = await traders(server);
  const accept = async (get) => answer(mara, await ok(offer({ get })), 'accept');
  await ok(bob.post('/orders', { listingId: owl.listingId }));
  expect((await accept([owl])).body.message).toContain('being purchased');
  const auction = await ok(
    mara.post('/listings', {
      itemId: moth.itemId,
      type: 'auction',
      startBidCents: 100,
      durationDays: 1,
      shippingCents: 0,
    }),
  );
  expect((await accept([{ ...moth, quantity: 3 }])).body.message).toContain('at auction');
  await ok(accept([{ ...moth, quantity: 2 }]));
  expect((await readListing(bob, auction)).status).toBe('active');
});

test('accepting needs a photo, a condition and payouts, and waits while they are supplied', async () => {
  const {
    mara,
    ann,
    spares: [ash],
  } = await traders(server);
  await server.sql(`update items set photo_ids = '{}', condition = null where id = $1`, [ash.itemId]);
  const sent = await ok(mara.post('/offers', { toUserId: ann.id, get: [ash], cashCents: 300 }));
  expect(sent.incomplete).toEqual([
    { itemId: ash.itemId, ownerId: ann.id, title: 'Ash', lacks: 'a photo and a condition' },
  ]);
  expect((await answer(ann, sent, 'accept')).body.code).toBe('payouts_required');
  await becomeSeller(ann);
  expect((await answer(ann, sent, 'accept')).body.message).toBe('“Ash” needs a photo and a condition first.');
  await ok(ann.patch(`/items/${ash.itemId}`, { condition: 'good', photoUrls: [await ann.addPhoto()] }));
  expect((await ok(mara.get(`/offers/${sent.id}`))).incomplete).toEqual([]);
  await ok(answer(ann, sent, 'accept'));
  expect((await ok(mara.post('/orders', { offerId: sent.id }))).lines).toMatchObject([{ condition: 'good' }]);
});

test('offers are limited for each pair', async () => {
  const { bob, offer } = await traders(server);
  for (let count = 0; count < 10; count++) await ok(offer());
  expect((await offer()).status).toBe(429);
  await ok(offer({}, bob));
});

test('wanted pieces come first, and another’s wants only once they are public', async () => {
  const { mara, ann, spares, offer } = await traders(server);
  await ok(mara.post('/wants', { title: 'Ash', category: 'trading_cards' }));
  const page = (cursor) =>
    ok(ann.get(`/users/${mara.id}/offer-pieces?side=give&limit=1${cursor ? `&cursor=${cursor}` : ''}`));
  const sent = await ok(offer({ give: spares }));
  expect((await page()).items).toMatchObject([{ title: 'Frost' }]);
  expect([sent.give[0].wanted, (await readOffer(mara, sent)).give[0].wanted]).toEqual([false, true]);

  await ok(mara.patch('/me', { wantsPublic: true }));
  const first = await page();
  expect(first.items).toMatchObject([{ title: 'Ash', wanted: true }]);
  expect(await page(first.nextCursor)).toMatchObject({
    items: [{ title: 'Frost', wanted: false }],
    nextCursor: null,
  });
});

test('an offer that came to nothing is no way to see a piece that has since been hidden', async () => {
  const { mara, ann, moth, offer } = await traders(server);
  const sent = await ok(answer(mara, await ok(offer({ get: [moth] })), 'decline'));
  expect((await readOffer(ann, sent)).get[0].photoUrls).toHaveLength(1);
  const vault = await mara.addCollection({ visibility: 'private' });
  await ok(mara.patch(`/items/${moth.itemId}`, { collectionId: vault.id }));
  expect((await readOffer(ann, sent)).get[0].photoUrls).toEqual([]);
});

test('a listing that a deal took over returns at the price set meanwhile, and the deal keeps its own', async () => {
  const { mara, owl, offer } = await traders(server);
  const deal = await ok(answer(mara, await ok(offer()), 'accept'));
  const price = (cents) =>
    ok(mara.post('/items/bulk/prices', { ids: [owl.itemId], basis: { kind: 'fixed', cents } }));
  await price(5000);
  await ok(mara.post(`/me/bulk-actions/${(await price(100)).undoId}/undo`));
  expect((await readOffer(mara, deal)).orders).toEqual(deal.orders);
  await server.advance(3 * DAY);
  expect((await readItem(mara, owl)).listing).toMatchObject({ id: owl.listingId, priceCents: 5000 });
});

test('neither a bulk edit nor its Undo takes a quantity below what a deal holds', async () => {
  const { mara, moth, offer } = await traders(server);
  const setTo = (quantity) =>
    mara.post('/items/bulk', { ids: [moth.itemId], action: 'edit', changes: { quantity } });
  const { undoId } = await ok(setTo(5));
  await ok(answer(mara, await ok(offer({ get: [{ ...moth, quantity: 4 }] })), 'accept'));
  const refused = { status: 409, body: { code: 'held_by_listing' } };
  expect(await setTo(3)).toMatchObject(refused);
  expect(await mara.post(`/me/bulk-actions/${undoId}/undo`)).toMatchObject(refused);
  await ok(setTo(4));
});
