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
export const MAX_PARCEL_LINES = 200;
/** Days after the payment, for an order that is not shipped. */
export const SHIP_REMINDER_DAYS = [3, 7] as const;
export const SHIP_OVERDUE_DAYS = 7;
export const SHIP_EXPIRY_DAYS = 21;
/** A bid of more than this many times the minimum may be a slip, so the app asks first. */
export const STEEP_BID_FACTOR = 5;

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

/** Refunded lines bear no fee. Any further refund or chargeback comes out of the seller's share and the fee in proportion. */
export function sellerProceeds(order: {
  itemCents: number;
  shippingCents: number;
  feeCents: number;
  refundedCents?: number;
  lineRefundCents?: number;
  partDisputedCents?: number;
}): number {
  const { refundedCents = 0, lineRefundCents = 0, partDisputedCents = 0 } = order;
  const sold = orderTotal(order) - lineRefundCents;
  const kept = orderTotal(order) - Math.max(refundedCents, lineRefundCents) - partDisputedCents;
  return kept > 0 ? kept - Math.round((order.feeCents * kept) / sold) : 0;
}
