import type { Listing } from '@vitrine/domain/market/listings';
import type { Order } from '@vitrine/domain/market/orders';
import { ok, type Collector, type Reply } from './api_client.ts';

type Fields = Record<string, unknown>;

export const TEST_ADDRESS = {
  name: 'Ann Vale',
  line1: '12 Larch Row',
  city: 'Portland',
  region: 'OR',
  postalCode: '97201',
  country: 'US',
};

export async function becomeSeller(collector: Collector): Promise<Collector> {
  await ok(collector.post('/payouts/link', { country: 'US' }));
  await ok(collector.post('/local/payouts/complete'));
  return collector;
}

/** Lists a new item from a new For Sale collection: as an auction if `terms` has a start bid, else as Buy Now. */
export async function listNewItem(
  seller: Collector,
  terms: Fields = {},
  facts: Fields = {},
): Promise<Listing> {
  const collection = await seller.addCollection({ mode: 'for_sale' });
  const item = await seller.addItem(collection.id, facts);
  const kind =
    'startBidCents' in terms ? { type: 'auction', durationDays: 1 } : { type: 'buy_now', priceCents: 4200 };
  return ok(seller.post<Listing>('/listings', { itemId: item.id, shippingCents: 500, ...kind, ...terms }));
}

export function checkOut(buyer: Collector, listingId: string, shipTo: Fields = TEST_ADDRESS): Promise<Order> {
  return ok(buyer.post<Order>('/orders', { listingId, shipTo }));
}

export function payFor(
  buyer: Collector,
  { clientSecret }: Order,
  cardNumber = '4242424242424242',
): Promise<Reply<Fields>> {
  return buyer.post('/local/payments/confirm', { clientSecret, cardNumber });
}

export async function buy(buyer: Collector, listingId: string, cardNumber?: string): Promise<Order> {
  const order = await checkOut(buyer, listingId);
  await ok(payFor(buyer, order, cardNumber));
  return ok(buyer.get<Order>(`/orders/${order.id}`));
}

/** A For Sale collection with an item for each of `pieces`. One with a `priceCents` is listed as Buy Now. */
export async function stockShop(
  owner: Collector,
  pieces: Fields[],
): Promise<{ itemId: string; listingId: string | undefined }[]> {
  const { id } = await owner.addCollection({ mode: 'for_sale' });
  const photoUrls = [await owner.addPhoto()];
  const stocked = [];
  for (const { priceCents, shippingCents = 450, keepListed, ...facts } of pieces) {
    const { id: itemId } = await owner.addItem(id, { category: 'trading_cards', photoUrls, ...facts });
    const terms = { itemId, type: 'buy_now', priceCents, shippingCents, keepListed };
    const listing = priceCents ? await ok(owner.post<Listing>('/listings', terms)) : undefined;
    stocked.push({ itemId, listingId: listing?.id });
  }
  return stocked;
}

/** Gives an address for a basket or an accepted offer, and pays what is due. */
export async function completeCheckout(buyer: Collector, wanted: Fields): Promise<Order> {
  const order = await ok(buyer.post<Order>('/orders', { ...wanted, shipTo: TEST_ADDRESS }));
  if (order.clientSecret) await ok(payFor(buyer, order));
  return ok(buyer.get<Order>(`/orders/${order.id}`));
}
