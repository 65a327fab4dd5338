export const MIN_PRICE_CENTS = 100;
/** The most that the card processor charges at once. */
export const MAX_TOTAL_CENTS = 99_999_999;
export const AUCTION_DAYS = [1, 3, 5, 7] as const;
export const SOFT_CLOSE_MINUTES = 2;
export const ENDING_SOON_MINUTES = 15;
export const CHECKOUT_MINUTES = 10;
export const MAX_OPEN_CHECKOUTS = 3;
export const WINNER_PAYS_HOURS = 48;
export const AUTO_DELIVERY_DAYS = 14;
export const FEE_PERCENT = 8;

export function bidIncrement(currentCents: number): number {
  if (currentCents < 2000) return 100;
  if (currentCents < 10_000) return 250;
  return currentCents < 50_000 ? 500 : 1000;
}

interface Bidding {
  startBidCents: number | null;
  currentBidCents: number | null;
}

export function minimumBid({ startBidCents, currentBidCents }: Bidding): number {
  if (currentBidCents === null) return startBidCents ?? MIN_PRICE_CENTS;
  return currentBidCents + bidIncrement(currentBidCents);
}

export function meetsReserve(auction: {
  reserveCents: number | null;
  currentBidCents: number | null;
}): boolean {
  return (auction.currentBidCents ?? 0) >= (auction.reserveCents ?? 0);
}

export function presentPrice(listing: Bidding & { priceCents: number | null }): number {
  return listing.currentBidCents ?? listing.startBidCents ?? listing.priceCents ?? 0;
}

export function platformFee(itemCents: number): number {
  return Math.round((itemCents * FEE_PERCENT) / 100);
}

export function orderTotal(order: { itemCents: number; shippingCents: number }): number {
  return order.itemCents + order.shippingCents;
}

/** A partial refund or chargeback comes out of the seller's share and the fee in proportion. */
export function sellerProceeds(order: {
  itemCents: number;
  shippingCents: number;
  feeCents: number;
  refundedCents?: number;
  partDisputedCents?: number;
}): number {
  const total = orderTotal(order);
  const kept = Math.max(0, total - (order.refundedCents ?? 0) - (order.partDisputedCents ?? 0));
  return kept - Math.round((order.feeCents * kept) / total);
}
