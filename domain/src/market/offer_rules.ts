import { formatMoney } from '../core/money.ts';
import { MAX_TOTAL_CENTS, MIN_PRICE_CENTS } from './market_rules.ts';
import { sumOf } from './postage.ts';

export const OFFER_DAYS = 3;
export const DEAL_HOURS = 48;
const ALWAYS_FAIR_POSTAGE_CENTS = 1500;
const FAIR_POSTAGE_SHARE = 0.1;

interface Terms {
  get: readonly unknown[];
  give: readonly unknown[];
  cashCents: number;
  shippingCents?: number;
}

type Problem = [field: keyof Terms, message: string];

/** Postage bears no fee, so it must not be able to stand in for the price. */
export function postageProblem(
  { cashCents, shippingCents = 0 }: Terms,
  usualCents: number,
  currency: string,
): Problem | undefined {
  const most = Math.max(
    usualCents,
    ALWAYS_FAIR_POSTAGE_CENTS,
    Math.floor(Math.abs(cashCents) * FAIR_POSTAGE_SHARE),
  );
  return shippingCents > most
    ? ['shippingCents', `The postage can be at most ${formatMoney(most, currency)}.`]
    : undefined;
}

/** Each side gives something, and whoever pays gets a parcel, whose arrival releases the money. */
export function termsProblem({ get, give, cashCents, shippingCents = 0 }: Terms): Problem | undefined {
  const amount = Math.abs(cashCents);
  if (get.length + give.length === 0) return ['get', 'Pick a piece.'];
  if (give.length === 0 && cashCents <= 0) return ['cashCents', 'Offer money, pieces of your own, or both.'];
  if (get.length === 0 && cashCents >= 0) return ['cashCents', 'Ask for money, pieces of theirs, or both.'];
  if (amount > 0 && amount < MIN_PRICE_CENTS) return ['cashCents', 'The money is none, or at least 1.00.'];
  if (amount === 0 && shippingCents > 0)
    return ['shippingCents', 'In a swap, each side pays its own postage.'];
  if (amount + shippingCents > MAX_TOTAL_CENTS)
    return ['cashCents', 'The money and postage together can be at most 999,999.99.'];
  return undefined;
}

interface PricedLine {
  quantity: number;
  askingCents: number | null;
}

export const pieceCount = (lines: readonly { quantity: number }[]): number =>
  sumOf(lines, (line) => line.quantity);

export const askingTotal = (lines: readonly PricedLine[]): number =>
  sumOf(lines, (line) => (line.askingCents ?? 0) * line.quantity);

/** Each line's part of one sum: by asking prices where all have one, else by pieces. The parts add up exactly. */
export function shareOut(cents: number, lines: readonly PricedLine[]): number[] {
  const weigh = lines.every((line) => line.askingCents) ? askingTotal : pieceCount;
  const whole = weigh(lines);
  let [weighed, given] = [0, 0];
  return lines.map((line) => {
    weighed += weigh([line]);
    const part = Math.round(cents * (weighed / whole)) - given;
    given += part;
    return part;
  });
}
