import { z } from 'zod';
import { text } from '../../core/common.ts';
import { currencyOfMark } from '../../core/currencies.ts';
import { NO_CURRENCY, parseMoney } from '../../core/money.ts';
import { optional, readDate, readPastDate, refuse } from '../../core/typed_fields.ts';
import { ITEM_LIMITS, PrivateChanges } from '../items.ts';
import type { TypedItem } from './typed_item.ts';

const ownFields = z
  .array(z.object({ name: text(ITEM_LIMITS.ownFieldName), value: text(ITEM_LIMITS.ownFieldValue) }))
  .transform((rows, ctx) => {
    const fields = new Map<string, string>();
    for (const [index, { name, value }] of rows.entries()) {
      if (!name && !value) continue;
      if (!name || fields.has(name))
        refuse(ctx, name ? 'Another field has this name.' : 'Name the field.', [index, 'name']);
      fields.set(name, value);
    }
    return fields.size > 0 ? Object.fromEntries(fields) : null;
  });

/** Reads the editor's private panel. An item has one currency: its field's, else that of a sign typed with a price. */
export function privateForm(marketCurrency: string, original?: TypedItem['private']): z.ZodType {
  function readCurrency(typed: string, ctx: z.RefinementCtx): string {
    if (typed === original?.currency || typed === NO_CURRENCY) return typed;
    return (
      currencyOfMark(typed.normalize('NFKC').toUpperCase(), [marketCurrency]) ??
      refuse(ctx, `Use a currency code, such as ${marketCurrency}.`)
    );
  }
  return z
    .object({
      ...PrivateChanges.shape,
      pricePaidCents: z.string().trim(),
      valueCents: z.string().trim(),
      currency: optional(readCurrency),
      acquiredOn: optional((typed, ctx) =>
        (typed === original?.acquiredOn ? readDate : readPastDate)(typed, ctx),
      ),
      fields: ownFields,
    })
    .transform((facts, ctx) => {
      let { currency } = facts;
      function cents(name: 'pricePaidCents' | 'valueCents'): number | null {
        if (!facts[name]) return null;
        const price = parseMoney(facts[name], currency ?? marketCurrency, marketCurrency);
        if ('problem' in price) return refuse(ctx, price.problem, [name]);
        currency ??= price.currency ?? null;
        return price.currency && price.currency !== currency
          ? refuse(ctx, `This is in ${price.currency}, but the item’s currency is ${currency}.`, [name])
          : price.cents;
      }
      const amounts = { pricePaidCents: cents('pricePaidCents'), valueCents: cents('valueCents') };
      return { ...facts, ...amounts, currency };
    });
}
