import { setTimeout as sleep } from 'node:timers/promises';
import { ApiClient } from '#local/api_client.ts';

const SHIP_TO = {
  name: 'Bo Lee',
  line1: '1 Main St',
  city: 'Salem',
  region: 'OR',
  postalCode: '97301',
  country: 'US',
};

/**
 * A program written to release 0.1's docs. It leaves one of every kind of thing behind, much of it unfinished, and
 * resolves to each call's status and reply. Never change it: its fixture records what 0.1 answered.
 */
export async function makeDocumentedCalls(origin, { photo, clip }) {
  const calls = [];
  async function note(name, pending) {
    const { status, body } = await pending;
    calls.push({ name, status, body: Buffer.isBuffer(body) ? null : body });
    return body;
  }
  async function signUp(handle) {
    const client = new ApiClient(origin);
    const api = (line, body, headers) => note(line, client.send(...line.split(' '), body, headers));
    const email = `${handle}@example.org`;
    await api('POST /auth/code', { email });
    client.token = (await api('POST /auth/verify', { email, code: '000000' })).token;
    const { id } = await api('POST /users', { handle });
    await api('PATCH /me', { interests: ['trading_cards', 'comics', 'toys'] });
    const upload = (path, bytes, name) => note(`POST ${path}`, client.upload(path, bytes, name));
    return Object.assign(api, { id, client, upload });
  }
  const [ann, bob] = [await signUp('ann'), await signUp('bob')];

  const doubles = await ann('POST /collections', { name: 'Doubles', mode: 'for_sale' });
  const binder = await ann('POST /collections', { name: 'Binder', mode: 'display_only', visibility: 'link' });
  const key = new URL(binder.shareUrl).search;
  const { url } = await ann.upload('/media', photo);
  const card = { category: 'trading_cards', condition: 'near_mint', photoUrls: [url] };
  const add = (title, more = {}) =>
    ann(
      'POST /items',
      { ...card, collectionId: doubles.id, title, ...more },
      { 'idempotency-key': encodeURI(title) },
    );
  const drifter = await add('Tide Drifter #2', { quantity: 4, details: { set: 'Tides' } });
  await add('Tide Drifter #2', { quantity: 4, details: { set: 'Tides' } });
  await add('Tide Drifter #2', { quantity: 5 });
  const prized = await add('リーフ King #12', {
    collectionId: binder.id,
    tags: ['foil'],
    private: {
      pricePaidCents: 1250,
      valueCents: 4000,
      currency: 'EUR',
      acquiredOn: '2019-02-28',
      location: 'Box 2',
    },
  });
  await ann('POST /collections', { name: 'doubles', mode: 'for_sale' });
  await ann(`GET /collections/${doubles.id}/items?q=tide&sort=title`);
  await ann(`GET /items/${drifter.id}?as=visitor`);
  for (const query of ['', key]) await bob(`GET /items/${prized.id}${query}`);
  for (const path of [
    `users/${ann.id}/follow`,
    `collections/${binder.id}/follow${key}`,
    `items/${drifter.id}/like`,
  ])
    await bob(`PUT /${path}`);
  await bob('GET /search?q=drfiter');
  await ann('POST /items/matches', { title: 'Tide Drifter #2', details: { set: 'Tides' } });
  await ann.upload('/scans/barcode', photo);

  const sale = await ann(`POST /items/${drifter.id}/sales`, { priceCents: 500, soldOn: '2024-03-12' });
  await ann(`DELETE /sales/${sale.id}`);
  await ann(`POST /items/${drifter.id}/sales`, { kind: 'traded', soldOn: '2024-03-13' });
  const matching = { collectionId: doubles.id, set: 'Tides' };
  const spares = await ann('POST /items/bulk', {
    action: 'move',
    matching,
    collectionId: binder.id,
    sparesOnly: true,
  });
  const edit = await ann('POST /items/bulk', {
    action: 'edit',
    ids: [prized.id],
    changes: { year: 1999, private: { location: 'Safe', valueCents: 9000 } },
  });
  const trashed = await add('Ash Moth');
  await ann('POST /items/bulk', { action: 'tag', ids: [trashed.id], add: ['bent'] });
  await ann(`DELETE /items/${trashed.id}`);
  const box = await ann('POST /collections', { name: 'Box', mode: 'display_only' });
  await add('Frost Golem', { collectionId: box.id });
  const merge = await ann(`POST /collections/${box.id}/merge`, { intoId: binder.id });

  const [imported, previewed] = [
    await ann.upload('/imports', 'Title,Year,Quantity\nNight Harpy,1994,2\nJade Monk,1996,1\n', 'attic.csv'),
    await ann.upload('/imports', 'Title,Year\nStorm Oracle,2001\n', 'cellar.csv'),
  ];
  await ann(`POST /imports/${imported.id}/run`, {});
  calls.at(-1).body = null;
  while ((await ann.client.get(`/imports/${imported.id}`)).body.status === 'running') await sleep(100);
  for (const format of ['csv', 'xlsx', 'zip'])
    await ann(`GET /collections/${binder.id}/export?format=${format}`);

  await ann('POST /payouts/link', { country: 'US' });
  await ann('POST /local/payouts/complete');
  const list = async (title, terms) =>
    ann('POST /listings', { itemId: (await add(title)).id, shippingCents: 400, ...terms });
  const auction = await list('Ember Wyvern', { type: 'auction', startBidCents: 1000, durationDays: 3 });
  for (const amountCents of [900, 1200]) await bob(`POST /listings/${auction.id}/bids`, { amountCents });
  const orders = {};
  for (const stage of ['shipped', 'paid', 'unpaid']) {
    const listing = await list(`Dune Coil, ${stage}`, { type: 'buy_now', priceCents: 2500 });
    const { id, clientSecret } = await bob('POST /orders', { listingId: listing.id, shipTo: SHIP_TO });
    const cardNumber = stage === 'unpaid' ? '4000000000000002' : '4242424242424242';
    await bob('POST /local/payments/confirm', { clientSecret, cardNumber });
    if (stage === 'shipped') await ann(`POST /orders/${id}/ship`, { carrier: 'USPS', tracking: '9400 1000' });
    orders[stage] = id;
  }

  const video = await ann.upload('/media', clip, 'clip.mp4');
  const post = await ann('POST /posts', {
    caption: 'Mail day',
    media: [{ url: video.url, kind: 'video' }],
    taggedItemIds: [drifter.id],
  });
  const story = await ann('POST /stories', {
    mediaUrl: (await ann.upload('/media', photo)).url,
    kind: 'photo',
  });
  await bob('POST /reports', { targetKind: 'story', targetId: story.id, reason: 'Not her photo' });
  const chat = await bob('POST /conversations', { userId: ann.id });
  await bob(`POST /conversations/${chat.id}/messages`, {
    clientId: 'one',
    text: 'Still for sale?',
    itemId: drifter.id,
  });

  const things = {
    ann,
    bob,
    doubles,
    binder,
    box,
    drifter,
    prized,
    trashed,
    imported,
    previewed,
    auction,
    post,
    chat,
  };
  return {
    calls,
    tokens: { ann: ann.client.token, bob: bob.client.token },
    ids: Object.fromEntries(Object.entries(things).map(([name, { id }]) => [name, id])),
    undoIds: { spares: spares.undoId, edit: edit.undoId, merge: merge.undoId },
    orders,
  };
}

/** What shows Ann everything that the calls left. */
export function pathsToRead({ ids, orders }) {
  return [
    ...[
      '/me',
      '/me/stats',
      '/me/bulk-actions',
      '/trash',
      '/stories',
      '/notifications',
      '/activity?segment=sold',
    ],
    ...[ids.doubles, ids.binder].flatMap((id) =>
      ['', '/items', '/stats'].map((part) => `/collections/${id}${part}`),
    ),
    ...Object.values(orders).map((id) => `/orders/${id}`),
    `/users/${ids.ann}/collections`,
    `/items/${ids.drifter}/sales`,
    `/imports/${ids.imported}`,
    `/listings/${ids.auction}`,
    `/posts/${ids.post}`,
    `/conversations/${ids.chat}/messages`,
  ];
}
