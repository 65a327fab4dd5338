import { z } from 'zod';
import { IdParams } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

/** Each is also a filter of the item list, under the same name. */
export const BREAKDOWNS = ['category', 'condition', 'set', 'year'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

/** Cents by currency code. Two currencies are never added. */
export const Amounts = z.record(z.string(), z.number());
export type Amounts = z.infer<typeof Amounts>;

/** Of what is in stock. Amounts are multiplied by quantity. */
const Tally = z.object({ items: z.int(), pieces: z.int(), paidCents: Amounts, valueCents: Amounts });
export type Tally = z.infer<typeof Tally>;

/** `value` is null for the items that have no condition, set or year. */
const Group = Tally.extend({ value: z.string().nullable() });
export type Group = z.infer<typeof Group>;

export const Stats = Tally.extend({
  /** The pieces beyond the first of each, also where they are separate items. */
  spares: z.int(),
  /** Value less price paid, over the items that have both. */
  gainCents: Amounts,
  /** What was paid for those items. */
  comparedPaidCents: Amounts,
  itemsWith: z.object({ paid: z.int(), value: z.int(), both: z.int() }),
  /** The 500 groups with the most items, most first. */
  by: z.record(z.enum(BREAKDOWNS), z.array(Group)),
  soldElsewhere: z.object({ pieces: z.int(), priceCents: Amounts }),
});
export type Stats = z.infer<typeof Stats>;

export const statsRoutes = defineRoutes('collections', {
  ofCollection: {
    method: 'GET',
    path: '/collections/:id/stats',
    summary: 'Counts, cost and value of one of your collections',
    access: 'member',
    params: IdParams,
    response: Stats,
  },
  own: {
    method: 'GET',
    path: '/me/stats',
    summary: 'Counts, cost and value of all that you own',
    access: 'member',
    response: Stats,
  },
});
