import type { Item } from '@vitrine/domain/collections/items';
import type { Listing } from '@vitrine/domain/market/listings';
import { Collector, ok } from './api_client.ts';
import { drawArtwork, drawAvatar } from './artwork.ts';
import { becomeSeller, buy } from './market_client.ts';
import { SAMPLE_PROFILES, SAMPLE_SHELVES, sampleItem, type SampleShelf } from './sample_shelves.ts';

/** The account that a newcomer signs in to. */
const GUIDE = 'sample_cards';

async function fillShelf(owner: Collector, shelf: SampleShelf): Promise<Item[]> {
  const { name, description, category, forSale, size } = shelf;
  const { id } = await owner.addCollection({
    name,
    description,
    mode: forSale ? 'for_sale' : 'display_only',
  });
  const items: Item[] = [];
  for (let position = 0; position < size; position++) {
    const seed = SAMPLE_SHELVES.indexOf(shelf) * 100 + position;
    const photoUrls = [await owner.addPhoto(await drawArtwork(seed, category))];
    items.push(await owner.addItem(id, { ...sampleItem(category, seed, position), photoUrls }));
  }
  return items;
}

async function showOff(owner: Collector, fan: Collector, shelfName: string, item: Item): Promise<void> {
  const [url] = item.photoUrls;
  const post = { caption: `New in ${shelfName}.`, media: [{ url, kind: 'photo' }], taggedItemIds: [item.id] };
  const { id } = await ok(owner.post<{ id: string }>('/posts', post));
  await ok(owner.post('/stories', { mediaUrl: url, kind: 'photo' }));
  await ok(fan.put(`/posts/${id}/like`));
  await ok(fan.put(`/items/${item.id}/like`));
  await ok(fan.put(`/items/${item.id}/rarity`, { rarity: 'rare' }));
  await ok(fan.put(`/collections/${item.collectionId}/follow`));
}

/** Leaves an auction with a bid, a Buy Now listing, a paid order and a question in chat. */
async function trade(seller: Collector, buyer: Collector, items: Item[]): Promise<void> {
  const list = (position: number, terms: object): Promise<Listing> =>
    ok(seller.post<Listing>('/listings', { itemId: items[position]?.id, shippingCents: 400, ...terms }));
  const auction = await list(1, { type: 'auction', startBidCents: 1950, durationDays: 3 });
  await ok(buyer.post(`/listings/${auction.id}/bids`, { amountCents: 1950 }));
  await list(2, { type: 'buy_now', priceCents: items[2]?.askingPriceCents });
  await buy(buyer, (await list(3, { type: 'buy_now', priceCents: 1200 })).id);
  const chat = await ok(buyer.post<{ id: string }>('/conversations', { userId: seller.id }));
  const question = {
    clientId: crypto.randomUUID(),
    text: 'Would you combine shipping?',
    listingId: auction.id,
  };
  await ok(buyer.post(`/conversations/${chat.id}/messages`, question));
}

/** Fills a local server through its API, and resolves to an address to sign in with. */
export async function addSampleCommunity(origin: string): Promise<string> {
  for (const [index, [handle, profile]] of Object.entries(SAMPLE_PROFILES).entries()) {
    const person = await Collector.signUp(origin, handle, {
      ...profile,
      bio: 'Sample data, with generated artwork.',
    });
    await ok(person.patch('/me', { avatarUrl: await person.addPhoto(await drawAvatar(index)) }));
  }
  const signIn = (handle: string): Promise<Collector> => Collector.signUp(origin, handle);
  const guide = await signIn(GUIDE);
  const regular = await signIn('sample_comics');
  await ok(guide.put(`/users/${regular.id}/follow`));
  await ok(regular.put(`/users/${guide.id}/follow`));
  for (const shelf of SAMPLE_SHELVES) {
    const owner = await signIn(shelf.handle);
    const visitor = shelf.handle === GUIDE ? regular : guide;
    const items = await fillShelf(owner, shelf);
    const newest = items.at(-1);
    if (newest) await showOff(owner, visitor, shelf.name, newest);
    if (!shelf.forSale) continue;
    await trade(await becomeSeller(owner), visitor, items);
    await ok(visitor.put(`/users/${owner.id}/follow`));
  }
  return `${GUIDE}@example.org`;
}
