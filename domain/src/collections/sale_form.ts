import { z } from 'zod';
import { SaleFacts, type NewSale } from './sales.ts';
import { readDate, typedAmount, wholeNumber } from '../core/typed_fields.ts';

const { kind, quantity, note } = SaleFacts.shape;

/** Reads the text of "Sold or traded elsewhere". A sign typed with the price names its currency. */
export const SaleForm = z
  .object({
    kind,
    quantity: z.string().trim().transform(wholeNumber).pipe(quantity),
    soldOn: z.string().transform(readDate),
    priceCents: typedAmount,
    note,
  })
  .transform(({ priceCents: price, ...sale }): NewSale => ({
    ...sale,
    priceCents: price?.cents,
    currency: price?.currency,
  }));
export type TypedSale = z.input<typeof SaleForm>;
