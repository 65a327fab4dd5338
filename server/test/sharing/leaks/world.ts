import { mediaIdOf } from '@vitrine/domain/core/media';
import { becomeSeller, checkOut, payFor, TEST_ADDRESS } from '#local/market_client.ts';
import { ok } from '#test/server.ts';
import { photoIn, SECRET, SECRET_COLOR, secretPhoto } from './markers.ts';

const PHONE = '+15550104242';
const AUCTION = { type: 'auction', startBidCents: 1000, durationDays: 7, shippingCents: 0 };

/** A collector with a public life, and the means to give them a secret one. */
export async function createWorld(server) {
  const owner = await server.signUp('owner');
  const confidant = await server.signUp('confidant');
  const markers = new Set([SECRET_COLOR, 'owner@example.org', PHONE]);
  const hiddenIds = [];
  const photoIds = [];

  const word = (name) => (markers.add(SECRET + name), SECRET + name);
  const cents = (amount) => {
    markers
      .add(`:${amount}`)
      .add((amount / 100).toFixed(2))
      .add((amount / 100).toLocaleString('en-US'));
    return amount;
  };
  const hidden = (thing) => (hiddenIds.push(thing.id), markers.add(thing.id), thing);
  async function hiddenPhoto() {
    const url = await owner.addPhoto(await secretPhoto());
    photoIds.push(mediaIdOf(url));
    markers.add(mediaIdOf(url));
    return url;
  }
  const hiddenItem = async (collectionId, name, photoUrl) =>
    hidden(
      await owner.addItem(collectionId, {
        title: word(`${name}title`),
        tags: [word(`${name}tag`)],
        details: { set: word(`${name}set`) },
        category: 'toys',
        photoUrls: [photoUrl],
      }),
    );

  const photoUrls = [await owner.addPhoto(await photoIn('#227744'))];
  photoIds.push(mediaIdOf(photoUrls[0]));
  await ok(owner.patch('/me', { avatarUrl: photoUrls[0] }));
  const shop = await owner.addCollection({ name: 'Doubles', mode: 'for_sale' });
  const items = [];
  for (const title of ['Plain', 'Auctioned', 'Bought'])
    items.push(await owner.addItem(shop.id, { title, photoUrls, quantity: 2 }));
  await becomeSeller(owner);
  const auction = await ok(owner.post('/listings', { ...AUCTION, itemId: items[1].id, reserveCents: 1500 }));

  const offer = await ok(
    owner.post('/listings', { itemId: items[2].id, type: 'buy_now', priceCents: 500, shippingCents: 0 }),
  );
  const shipTo = { ...TEST_ADDRESS, name: word('addressee'), line1: word('street') };
  const order = hidden(await checkOut(confidant, offer.id, shipTo));
  await ok(payFor(confidant, order));

  // Tagged in a post while public, and hidden afterwards.
  const withdrawn = hidden(await owner.addCollection({ name: word('withdrawn') }));
  const tagged = await hiddenItem(withdrawn.id, 'tagged', await hiddenPhoto());
  const post = await ok(
    owner.post('/posts', {
      caption: 'Mail day',
      taggedItemIds: [tagged.id],
      taggedCollectionId: withdrawn.id,
    }),
  );
  const cardOf = async ({ id }) =>
    (await server.sql('select id from posts where pickups_collection_id = $1', [id]))[0];
  const pickups = await cardOf(shop);
  const withdrawnPickups = hidden(await cardOf(withdrawn));
  hidden(await ok(confidant.post(`/posts/${withdrawnPickups.id}/comments`, { text: word('cardcomment') })));
  await ok(confidant.post(`/items/${items[0].id}/comments`, { text: 'Lovely' }));
  await ok(owner.patch(`/collections/${withdrawn.id}`, { visibility: 'private' }));

  const story = await ok(owner.post('/stories', { mediaUrl: photoUrls[0], kind: 'photo' }));
  // Ended, so that it stays the same however long the walk takes.
  const live = await ok(owner.post('/lives', { title: 'Mail day', canStream: false }));
  await ok(owner.post(`/lives/${live.id}/end`));

  const makeChecklist = (name, shared) =>
    ok(owner.post('/checklists', { name, shared, category: 'toys', range: '1-2' }));
  const checklist = await makeChecklist('Harbour', true);
  const want = await ok(owner.post('/wants', { title: 'Tin boat', category: 'toys' }));
  await ok(owner.patch('/me', { wantsPublic: true }));

  /** Adds only what no outsider may learn of, so nothing that they are told may change. */
  async function plantSecrets() {
    for (const [index, { id }] of items.entries()) {
      const facts = {
        pricePaidCents: cents(8_765_431 + index),
        valueCents: cents(9_876_549 - index),
        acquiredOn: '2011-11-11',
        location: word('place'),
        note: word('note'),
        certificate: word('certificate'),
        fields: { [word('fieldname')]: word('fieldvalue') },
      };
      await ok(owner.patch(`/items/${id}`, { private: facts }));
    }
    markers.add('2011-11-11');
    // A spare comes and goes, so the public quantity ends as it was.
    await ok(owner.patch(`/items/${items[0].id}`, { quantity: 3 }));
    const sale = { priceCents: cents(5_432_198), soldOn: '2011-11-11', note: word('salenote') };
    hidden(await ok(owner.post(`/items/${items[0].id}/sales`, sale)));
    await server.sql('update listings set reserve_cents = $1 where id = $2', [cents(7_654_321), auction.id]);
    hidden(
      await ok(
        owner.post('/listings', {
          ...AUCTION,
          itemId: items[0].id,
          startBidCents: cents(6_543_219),
          draft: true,
        }),
      ),
    );

    const photoUrl = await hiddenPhoto();
    const everyone = await server.sql('select handle from users order by id desc limit 10');
    for (const visibility of ['private', 'link', 'community']) {
      const collection = hidden(
        await owner.addCollection({ name: word(visibility + 'name'), visibility, coverUrl: photoUrl }),
      );
      const item = await hiddenItem(collection.id, visibility, photoUrl);
      // The Public one is not yet hidden, so a mention there would rightly be heard.
      const named = visibility === 'community' ? [] : everyone;
      const text = `${word('comment')} ${named.map(({ handle }) => `@${handle}`).join(' ')}`;
      for (const subject of [`/items/${item.id}`, `/collections/${collection.id}`])
        markers.add((await ok(owner.post(`${subject}/comments`, { text }))).id);
      if (visibility === 'link') markers.add(new URL(collection.shareUrl).searchParams.get('key'));
      if (visibility === 'community') await ok(owner.delete(`/collections/${collection.id}`));
    }
    await ok(owner.delete(`/items/${(await hiddenItem(shop.id, 'trashed', photoUrl)).id}`));

    hidden(await ok(confidant.post(`/orders/${order.id}/notes`, { text: word('ordernote') })));
    const terms = { toUserId: owner.id, get: [{ itemId: items[0].id }], cashCents: cents(4_321_987) };
    hidden(await ok(confidant.post('/offers', terms)));

    hidden(await makeChecklist(word('checklist'), false));
    await ok(owner.patch(`/wants/${want.id}`, { maxCents: cents(3_219_876), note: word('wantnote') }));

    const chat = hidden(await ok(owner.post('/conversations', { userId: confidant.id })));
    const message = { clientId: 'one', text: word('message'), imageUrl: await hiddenPhoto() };
    hidden(await ok(owner.post(`/conversations/${chat.id}/messages`, message)));
    hidden(
      await ok(confidant.post('/reports', { targetKind: 'post', targetId: post.id, reason: word('reason') })),
    );
    await ok(owner.put('/me/logins', { phone: PHONE, code: '000000' }));
    hidden(await ok(owner.upload('/imports', `Title,Notes\n${word('row')},x\n`, `${word('file')}.csv`)));
  }

  const publicIds = [
    owner.id,
    confidant.id,
    shop.id,
    ...items.map(({ id }) => id),
    auction.id,
    offer.id,
    post.id,
    pickups.id,
    story.id,
    live.id,
    checklist.id,
  ];
  return {
    owner,
    confidant,
    shop,
    items,
    auction,
    publicIds,
    hiddenIds,
    photoIds,
    plantSecrets,
    markers: () => [...markers],
  };
}

/** Each makes a new person who stands in that relation to the owner. */
export const OUTSIDERS = {
  nobody: (server) => server.nobody,
  stranger: (server) => server.signUp(),
  async follower(server, { owner, shop }) {
    const follower = await server.signUp();
    await ok(follower.put(`/users/${owner.id}/follow`));
    await ok(follower.put(`/collections/${shop.id}/follow`));
    return follower;
  },
  async blocked(server, { owner }) {
    const blocked = await server.signUp();
    await ok(owner.put(`/users/${blocked.id}/block`));
    return blocked;
  },
};
