import { formatMoney } from '../core/money.ts';
import { MAX_TOTAL_CENTS, MIN_PRICE_CENTS } from '../market/market_rules.ts';
import type { PriceException, PriceRule, Rounding } from './pricing.ts';

const STEPS = { cent: 1, five_cents: 5, quarter: 25, half: 50, whole: 100 };

/** To the nearest, and never from something to nothing. */
export function roundPrice(cents: number, rounding: Rounding = 'cent'): number {
  if (cents === 0) return 0;
  if (rounding === 'ninety_nine') return roundPrice(cents + 1, 'whole') - 1;
  return Math.max(1, Math.round(cents / STEPS[rounding])) * STEPS[rounding];
}

export interface Priced {
  /** In stock, in a For Sale collection. */
  forSale: boolean;
  askingCents: number | null;
  valueCents: number | null;
  valueCurrency: string | null;
  listing: {
    priceCents: number | null;
    shippingCents: number;
    currency: string;
    beingPurchased: boolean;
  } | null;
}

/** A Buy Now listing's price takes the place of the asking price. An auction has none. */
export const shownPrice = ({ listing, askingCents }: Priced): number | null =>
  listing?.priceCents ?? askingCents;

/** By whole hundredths of a percent, so that 15% of 10.10 is exactly halfway between two cents. */
const share = (cents: number, percent: number): number => (cents * Math.round(percent * 100)) / 10_000;

function exactPrice(item: Priced, { basis }: PriceRule, currency: string): number | PriceException {
  if (!item.forSale) return 'not_for_sale';
  if (item.listing && item.listing.currency !== currency) return 'other_currency';
  if (basis.kind === 'fixed') return basis.cents;
  if (basis.kind === 'change') {
    const present = shownPrice(item);
    return present === null ? 'no_price' : share(present, 100 + basis.percent);
  }
  if (!item.valueCents) return 'no_value';
  return item.valueCurrency === currency ? share(item.valueCents, basis.percent) : 'other_currency';
}

export interface NewPrice {
  /** Without it, the item stays as it is. */
  cents?: number;
  listingFollows?: boolean;
  exception?: PriceException;
}

export function newPrice(item: Priced, rule: PriceRule, currency: string): NewPrice {
  const exact = exactPrice(item, rule, currency);
  if (typeof exact === 'string') return { exception: exact };
  const cents = Math.max(roundPrice(exact, rule.rounding), rule.floorCents ?? 0);
  const { listing } = item;
  if (cents + (listing?.shippingCents ?? 0) > MAX_TOTAL_CENTS) return { exception: 'too_high' };
  if (!listing) return { cents };
  if (listing.priceCents === null) return { cents, exception: 'auction' };
  if (listing.beingPurchased) return { cents, exception: 'being_purchased' };
  return cents < MIN_PRICE_CENTS
    ? { cents: MIN_PRICE_CENTS, listingFollows: true, exception: 'listing_minimum' }
    : { cents, listingFollows: true };
}

/** Ends the sentence "Priced 12 items …". */
export function ruleText({ basis, floorCents }: PriceRule, currency: string): string {
  if (basis.kind === 'fixed') return `at ${formatMoney(basis.cents, currency)}`;
  const { kind, percent } = basis;
  const way =
    kind === 'of_value'
      ? `at ${percent}% of value`
      : `${Math.abs(percent)}% ${percent < 0 ? 'lower' : 'higher'}`;
  return floorCents ? `${way}, never below ${formatMoney(floorCents, currency)}` : way;
}
