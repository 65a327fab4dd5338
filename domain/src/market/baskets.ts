import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Cents, Id, IdParams, pageOf, PageQuery } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { Listing } from './listings.ts';
import { MAX_PARCEL_LINES, MAX_TOTAL_CENTS } from './market_rules.ts';
import { Country } from './payouts.ts';

export const BASKET_FULL = `A basket holds at most ${MAX_PARCEL_LINES} pieces.`;

export const ListingIds = z
  .array(Id)
  .min(1, 'Pick a piece.')
  .max(MAX_PARCEL_LINES, BASKET_FULL)
  .transform((ids) => [...new Set(ids)]);

export const BasketSummary = z.object({
  /** Its seller's. A person has one basket with each. */
  id: Id,
  seller: UserSummary,
  count: z.int(),
  itemCents: z.int(),
  currency: z.string(),
});
export type BasketSummary = z.infer<typeof BasketSummary>;

export const Basket = BasketSummary.extend({
  /** What checkout would take now. The count and the sums are of these. */
  listings: z.array(Listing),
  /** Ended, or being purchased by someone else. */
  gone: z.array(Listing),
  shippingCents: z.int(),
  totalCents: z.int(),
});
export type Basket = z.infer<typeof Basket>;

export const ShopSettings = z.object({
  /** The postage for each piece after the first in a parcel. */
  furtherPieceCents: Cents.max(MAX_TOTAL_CENTS, 'That amount is too large.').nullable(),
  shipsFrom: Country.nullable(),
  /** Empty means anywhere. */
  shipsTo: z.array(Country).max(250),
});
export type ShopSettings = z.infer<typeof ShopSettings>;

const one = { access: 'member', params: IdParams } as const;

export const basketRoutes = defineRoutes('listings', {
  list: {
    method: 'GET',
    path: '/baskets',
    summary: "The caller's baskets, one for each seller",
    access: 'member',
    query: PageQuery,
    response: pageOf(BasketSummary),
  },
  get: {
    ...one,
    method: 'GET',
    path: '/users/:id/basket',
    summary: "The caller's basket with a seller, and its postage",
    response: Basket,
  },
  change: {
    ...one,
    method: 'PATCH',
    path: '/users/:id/basket',
    summary: "Put a seller's Buy Now listings in the basket, or take them out",
    body: z.object({ add: ListingIds.optional(), remove: ListingIds.optional() }),
    response: Basket,
  },
});

export const shopRoutes = defineRoutes('listings', {
  get: {
    method: 'GET',
    path: '/me/shop',
    summary: "The caller's settings as a seller",
    access: 'member',
    response: ShopSettings,
  },
  change: {
    method: 'PATCH',
    path: '/me/shop',
    summary: "Change the caller's settings as a seller",
    access: 'member',
    body: ShopSettings.partial(),
    response: ShopSettings,
  },
});
