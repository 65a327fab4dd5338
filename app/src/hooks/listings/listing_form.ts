import { ListingTerms, ListingType, type Listing } from '@vitrine/domain/market/listings';
import { amountText, parseAmount } from '@vitrine/domain/core/money';
import { z } from 'zod';

const AMOUNTS = {
  buy_now: ['priceCents', 'shippingCents'],
  auction: ['startBidCents', 'reserveCents', 'shippingCents'],
} as const;

const Typed = z.object({
  type: ListingType,
  durationDays: z.number(),
  priceCents: z.string(),
  startBidCents: z.string(),
  reserveCents: z.string(),
  shippingCents: z.string(),
  keepListed: z.boolean(),
});
export type TypedTerms = z.infer<typeof Typed>;

/** Reads the amounts as they were typed, and leaves the rules to `ListingTerms`. */
export const listingForm = (currency: string): z.ZodType<z.output<typeof ListingTerms>, TypedTerms> =>
  Typed.transform((typed, check): unknown => {
    const amounts = AMOUNTS[typed.type].map((name) => {
      if (name === 'reserveCents' && typed[name].trim() === '') return [name, null];
      const amount = parseAmount(typed[name], currency);
      if ('cents' in amount) return [name, amount.cents];
      check.addIssue({ code: 'custom', path: [name], message: amount.problem });
      return [name, null];
    });
    return { ...typed, ...Object.fromEntries(amounts) };
  }).pipe(z.preprocess((terms) => terms, ListingTerms));

export function typedTerms(listing: Listing | undefined, askingPriceCents: number | null): TypedTerms {
  return {
    type: listing?.type ?? 'buy_now',
    durationDays: listing?.durationDays ?? 7,
    priceCents: amountText(listing?.priceCents ?? askingPriceCents),
    startBidCents: amountText(listing?.startBidCents),
    reserveCents: amountText(listing?.reserveCents),
    shippingCents: amountText(listing?.shippingCents ?? 0),
    keepListed: listing?.keepListed ?? true,
  };
}
