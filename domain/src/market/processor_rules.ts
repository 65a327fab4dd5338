import { MIN_PRICE_CENTS } from './market_rules.ts';

const USUAL_MINIMUM_CHARGE = 50;
const MINIMUM_CHARGES: Partial<Record<string, number>> = {
  AED: 200,
  BGN: 100,
  CZK: 1500,
  DKK: 250,
  GBP: 30,
  HKD: 400,
  HUF: 17_500,
  MXN: 1000,
  MYR: 200,
  NOK: 300,
  PLN: 200,
  RON: 200,
  SEK: 300,
  THB: 1000,
};

/** The least that Stripe charges a card, in hundredths. */
export const minimumCharge = (currency: string): number => MINIMUM_CHARGES[currency] ?? USUAL_MINIMUM_CHARGE;

export const lowestPrice = (currency: string): number => Math.max(MIN_PRICE_CENTS, minimumCharge(currency));

/** The members of the European Economic Area where Stripe opens accounts. */
const EUROPE = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
  ' ',
);

/** Transfers stay within the platform's region. */
export const payableCountries = (platformCountry: string): string[] =>
  EUROPE.includes(platformCountry) ? EUROPE : [platformCountry];
