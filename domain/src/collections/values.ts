import { z } from 'zod';
import { Id, IdParams, pageOf, PageQuery } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { Amounts } from './stats.ts';

export const MOVERS_SHOWN = 5;

const Day = z.string().meta({ format: 'date' });

/** Both are null from a day on which the value was cleared. */
export const ItemValue = z.object({
  on: Day,
  valueCents: z.int().nullable(),
  currency: z.string().nullable(),
});
export type ItemValue = z.infer<typeof ItemValue>;

export const WorthPoint = z.object({
  on: Day,
  pieces: z.int(),
  paidCents: Amounts,
  valueCents: Amounts,
  /** How far values have moved while their pieces were held, up to this day. Buying and selling leave it as it is. */
  gainCents: Amounts,
});
export type WorthPoint = z.infer<typeof WorthPoint>;

/** `changeCents` is for all the item's pieces. */
export const Mover = z.object({
  id: Id,
  title: z.string(),
  currency: z.string(),
  fromCents: z.int(),
  toCents: z.int(),
  changeCents: z.number(),
});
export type Mover = z.infer<typeof Mover>;

export const SalesResult = z.object({
  currency: z.string(),
  pieces: z.int(),
  /** After fees and refunds, and without postage. */
  receivedCents: z.number(),
  /** The pieces that have a price paid in this currency. The profit is theirs alone. */
  costedPieces: z.int(),
  profitCents: z.number(),
});
export type SalesResult = z.infer<typeof SalesResult>;

export const Returns = z.object({ movers: z.array(Mover), sales: z.array(SalesResult) });
export type Returns = z.infer<typeof Returns>;

/** Minutes ahead of UTC, so that days are the caller's. */
const utcOffset = z.coerce.number<number>().int().min(-840).max(840).default(0);

export const PeriodQuery = z.object({
  /** Without it, all of the caller's collections. */
  collectionId: Id.optional(),
  /** Without it, all time. */
  days: z.coerce.number<number>().int().min(1).max(36_500).optional(),
  utcOffset,
});
export type PeriodQuery = z.output<typeof PeriodQuery>;

export const valueRoutes = defineRoutes('collections', {
  ofItem: {
    method: 'GET',
    path: '/items/:id/values',
    summary: 'Each value that an item of yours has had, oldest first',
    access: 'member',
    params: IdParams,
    query: PageQuery.extend({ utcOffset }),
    response: pageOf(ItemValue),
  },
  history: {
    method: 'GET',
    path: '/me/stats/history',
    summary: 'Your pieces, cost and value over time, oldest first, on up to 100 days that end with today',
    access: 'member',
    query: PeriodQuery,
    response: pageOf(WorthPoint),
  },
  returns: {
    method: 'GET',
    path: '/me/stats/returns',
    summary: 'The items whose value moved most, and the profit on what you sold',
    access: 'member',
    query: PeriodQuery,
    response: Returns,
  },
});
