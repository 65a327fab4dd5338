import { z } from 'zod';
import { Cents, Id } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { BulkResult, ItemSelection } from './bulk.ts';

export const Rounding = z.enum(['cent', 'five_cents', 'quarter', 'half', 'whole', 'ninety_nine']);
export type Rounding = z.infer<typeof Rounding>;

export const MAX_PERCENT = 1000;
const Percent = z.number().max(MAX_PERCENT);

export const PriceRule = z.object({
  basis: z.discriminatedUnion('kind', [
    z.strictObject({ kind: z.literal('fixed'), cents: Cents }),
    /** Up from the price that buyers see or, when negative, down. */
    z.strictObject({ kind: z.literal('change'), percent: Percent.gt(-100) }),
    z.strictObject({ kind: z.literal('of_value'), percent: Percent.positive() }),
  ]),
  rounding: Rounding.optional(),
  floorCents: Cents.optional(),
});
export type PriceRule = z.output<typeof PriceRule>;

export const Pricing = ItemSelection.safeExtend(PriceRule.shape);
export type Pricing = z.output<typeof Pricing>;

/** Why an item, or its listing, does not simply get the rule's price. */
export const PriceException = z.enum([
  'not_for_sale',
  'no_price',
  'no_value',
  'other_currency',
  'too_high',
  'being_purchased',
  'auction',
  'listing_minimum',
]);
export type PriceException = z.infer<typeof PriceException>;

export const PREVIEWED_PRICES = 50;

export const PricePreview = z.object({
  /** How many items would change, and how many of their listings. */
  count: z.int(),
  listings: z.int(),
  /** What their prices add up to, for one piece of each. */
  beforeCents: z.number(),
  afterCents: z.number(),
  /** The first of them. */
  items: z.array(
    z.object({ id: Id, title: z.string(), beforeCents: z.int().nullable(), afterCents: z.int() }),
  ),
  exceptions: z.array(z.object({ reason: PriceException, count: z.int(), titles: z.array(z.string()) })),
});
export type PricePreview = z.infer<typeof PricePreview>;

const post = { method: 'POST', access: 'member', lengthy: true, body: Pricing } as const;

export const pricingRoutes = defineRoutes('collections', {
  previewPrices: {
    ...post,
    path: '/items/bulk/prices/preview',
    summary: 'What a price rule would do. Changes nothing',
    response: PricePreview,
  },
  applyPrices: {
    ...post,
    path: '/items/bulk/prices',
    summary: 'Set the asking prices and Buy Now prices of many items by a rule',
    response: BulkResult,
  },
});
