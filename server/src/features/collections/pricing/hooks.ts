import { defineHook } from '#platform/hooks.ts';

export interface ListingPrice {
  listingId: string;
  priceCents: number;
}

/** These Buy Now listings follow their items' new prices. They are locked, and nobody is purchasing them. */
export const itemsRepriced = defineHook<{ prices: ListingPrice[] }>('itemsRepriced');
