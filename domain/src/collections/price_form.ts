import { z } from 'zod';
import { parseAmount } from '../core/money.ts';
import { refuse } from '../core/typed_fields.ts';
import { MAX_PERCENT, Rounding, type PriceRule } from './pricing.ts';

const TypedRule = z.object({
  way: z.enum(['fixed', 'up', 'down', 'of_value']),
  price: z.string(),
  percent: z.string(),
  rounding: Rounding,
  floor: z.string(),
});
export type TypedRule = z.infer<typeof TypedRule>;

function readPercent({ way, percent: typed }: TypedRule, ctx: z.RefinementCtx): number {
  const sign = way === 'down' ? /^[-−]/ : /^\+/;
  const digits = typed.normalize('NFKC').trim().replace(sign, '').replace(/\s*%$/, '');
  const percent = /^\d*([.,]\d{0,2})?$/.test(digits) ? Number(digits.replace(',', '.')) : 0;
  if (!percent) return refuse(ctx, 'Enter a percentage, such as 15.', ['percent']);
  if (way === 'down') return percent < 100 ? -percent : refuse(ctx, 'Take off less than 100%.', ['percent']);
  return percent <= MAX_PERCENT ? percent : refuse(ctx, `Use at most ${MAX_PERCENT}%.`, ['percent']);
}

/** Reads the text of "Price…". A fixed price is taken as typed, with no rounding or floor. */
export function priceForm(currency: string): z.ZodType<PriceRule, TypedRule> {
  return TypedRule.transform((typed, ctx): PriceRule => {
    function cents(field: 'price' | 'floor'): number {
      const amount = parseAmount(typed[field], currency);
      return 'cents' in amount ? amount.cents : refuse(ctx, amount.problem, [field]);
    }
    if (typed.way === 'fixed') return { basis: { kind: 'fixed', cents: cents('price') } };
    return {
      basis: { kind: typed.way === 'of_value' ? 'of_value' : 'change', percent: readPercent(typed, ctx) },
      rounding: typed.rounding,
      floorCents: typed.floor.trim() ? cents('floor') : undefined,
    };
  });
}
