import { z } from 'zod';
import { parseMoney } from '../core/money.ts';
import { optional, readPastDate, refuse, wholeNumber } from '../core/typed_fields.ts';
import { SaleFacts, type NewSale, type SaleKind } from './sales.ts';

const { kind, quantity, note } = SaleFacts.shape;

export type TypedSale = { kind: SaleKind } & Record<'quantity' | 'soldOn' | 'priceCents' | 'note', string>;

/** Reads the text of "Sold or traded elsewhere". A sign typed with the price names its currency. */
export function saleForm(itemCurrency: string, marketCurrency: string): z.ZodType<NewSale, TypedSale> {
  return z
    .object({
      kind,
      quantity: z.string().trim().transform(wholeNumber).pipe(quantity),
      soldOn: z.string().transform(readPastDate),
      priceCents: optional((typed, ctx) => {
        const price = parseMoney(typed, itemCurrency, marketCurrency);
        return 'cents' in price ? price : refuse(ctx, price.problem);
      }),
      note,
    })
    .transform(({ priceCents: price, ...sale }) => ({
      ...sale,
      priceCents: price?.cents,
      currency: price?.currency,
    }));
}
