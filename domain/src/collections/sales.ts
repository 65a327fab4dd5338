import { z } from 'zod';
import { Cents, Currency, Id, IdParams, pageOf, PageQuery, text, Timestamp } from '../core/common.ts';
import { ITEM_LIMITS, NewItem } from './items.ts';
import { defineRoutes } from '../core/route.ts';

export const SaleKind = z.enum(['sold', 'traded']);
export type SaleKind = z.infer<typeof SaleKind>;
export const SALE_KIND_LABELS: Record<SaleKind, string> = { sold: 'Sold', traded: 'Traded' };

const DATE_HINT = 'Enter a date, such as 2024-03-12.';

/** Pieces that left outside the marketplace. Only their owner ever receives this. */
export const SaleFacts = z.object({
  kind: SaleKind,
  quantity: NewItem.shape.quantity.unwrap(),
  soldOn: z.iso.date(DATE_HINT).refine((date) => date >= '1000', DATE_HINT),
  /** For all the pieces together. */
  priceCents: Cents.nullable(),
  currency: Currency.nullable(),
  note: text(ITEM_LIMITS.detail),
});
export type SaleFacts = z.infer<typeof SaleFacts>;

/** By default one piece, sold today, in the item's currency. */
export const NewSale = z.strictObject(SaleFacts.shape).partial();
export type NewSale = z.output<typeof NewSale>;

export const Sale = SaleFacts.extend({
  id: Id,
  itemId: Id,
  /** `refunded`: the pieces left, and the buyer got their money back. */
  kind: z.enum([...SaleKind.options, 'refunded']),
  /** The moment of a sale in the marketplace, whose `soldOn` is in UTC. */
  soldAt: Timestamp.optional(),
  /** A sale in the marketplace, whose `id` is its order's. It cannot be undone here. */
  inMarketplace: z.boolean(),
});
export type Sale = z.infer<typeof Sale>;

export const saleRoutes = defineRoutes('collections', {
  record: {
    method: 'POST',
    path: '/items/:id/sales',
    summary: 'Record pieces as sold or traded elsewhere',
    access: 'member',
    params: IdParams,
    body: NewSale,
    response: Sale,
    status: 201,
  },
  ofItem: {
    method: 'GET',
    path: '/items/:id/sales',
    summary: 'The sales of one of your items, latest first',
    access: 'member',
    params: IdParams,
    query: PageQuery,
    response: pageOf(Sale),
  },
  undo: {
    method: 'DELETE',
    path: '/sales/:id',
    summary: 'Undo a sale made elsewhere, which gives its pieces back',
    access: 'member',
    params: IdParams,
  },
});
