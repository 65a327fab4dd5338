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
