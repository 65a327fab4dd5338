import type { Item } from '@vitrine/domain/collections/items';
import type { Listing } from '@vitrine/domain/market/listings';
import { ok, type Collector } from '../api_client.ts';
import { buy } from '../market_client.ts';

/** Leaves an auction with a bid, Buy Now listings, a reviewed sale and a question in chat. */
export async function openShop(seller: Collector, buyer: Collector, [first, ...rest]: Item[]): Promise<void> {
  const list = (item: Item | undefined, terms: object): Promise<Listing> =>
    ok(seller.post<Listing>('/listings', { itemId: item?.id, shippingCents: 400, ...terms }));
  await ok(seller.patch('/me/shop', { shipsFrom: 'US' }));
  const auction = await list(first, { type: 'auction', startBidCents: 950, durationDays: 3 });
  await ok(buyer.post(`/listings/${auction.id}/bids`, { amountCents: 950 }));
  let last = auction;
  for (const item of rest) last = await list(item, { type: 'buy_now', priceCents: item.askingPriceCents });

  const order = `/orders/${(await buy(buyer, last.id)).id}`;
  await ok(seller.post(`${order}/ship`, { carrier: 'Sample Post', tracking: 'SP 0000 0001' }));
  await ok(buyer.post(`${order}/receive`));
  await ok(buyer.post(`${order}/review`, { rating: 5, text: 'As described, and well packed.' }));

  const chat = await ok(buyer.post<{ id: string }>('/conversations', { userId: seller.id }));
  const question = { clientId: crypto.randomUUID(), text: 'Any wear on the back?', listingId: auction.id };
  await ok(buyer.post(`/conversations/${chat.id}/messages`, question));
}

export async function offerTrade(
  from: Collector,
  give: Item | undefined,
  get: Item | undefined,
): Promise<void> {
  const terms = { give: [{ itemId: give?.id }], get: [{ itemId: get?.id }], cashCents: 200 };
  await ok(from.post('/offers', { toUserId: get?.ownerId, ...terms }));
}
