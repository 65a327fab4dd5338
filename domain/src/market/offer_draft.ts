import { amountText, parseAmount } from '../core/money.ts';
import { askingTotal, postageProblem, termsProblem } from './offer_rules.ts';
import type { OfferPiece, OfferQuote, OfferSide, Picks } from './offers.ts';

/** An offer as it is being written. What has not been typed or chosen follows the pieces. */
export interface OfferDraft extends Record<OfferSide, Picks> {
  senderPays?: boolean;
  cash?: string;
  postage?: string;
}

export interface DraftReading extends Record<OfferSide, OfferPiece[]>, Required<Omit<OfferDraft, OfferSide>> {
  cashCents: number;
  shippingCents: number;
  /** By the field of `OfferTerms`. */
  problems: Partial<Record<string, string>>;
}

export function withQuantity(picks: Picks, itemId: string, quantity: number): Picks {
  const all = picks.some((pick) => pick.itemId === itemId) ? picks : [...picks, { itemId, quantity }];
  return all
    .map((pick) => (pick.itemId === itemId ? { itemId, quantity } : pick))
    .filter((pick) => pick.quantity > 0);
}

export const picksOf = (pieces: OfferPiece[]): Picks =>
  pieces.map(({ itemId, quantity }) => ({ itemId, quantity }));

export function readDraft(draft: OfferDraft, quote: OfferQuote, currency: string): DraftReading {
  const picked = (side: OfferSide): OfferPiece[] =>
    draft[side].flatMap(({ itemId, quantity }) => {
      const piece = quote[side].pieces.find((quoted) => quoted.itemId === itemId);
      return piece ? { ...piece, quantity: Math.min(quantity, piece.quantity) } : [];
    });
  const [get, give] = [picked('get'), picked('give')];
  const balance = askingTotal(get) - askingTotal(give);
  const senderPays = give.length === 0 || (get.length > 0 && (draft.senderPays ?? balance >= 0));
  const owed = senderPays ? balance : -balance;
  const usual = quote[senderPays ? 'get' : 'give'].usualPostageCents;
  const { cash = owed > 0 ? amountText(owed) : '', postage = amountText(usual) } = draft;

  const problems: DraftReading['problems'] = {};
  function centsOf(typed: string, field: string): number {
    const amount = parseAmount(typed.trim() || '0', currency);
    if ('cents' in amount) return amount.cents;
    problems[field] = amount.problem;
    return 0;
  }
  const amount = centsOf(cash, 'cashCents');
  const terms = {
    get,
    give,
    cashCents: senderPays ? amount : 0 - amount,
    shippingCents: amount > 0 ? centsOf(postage, 'shippingCents') : 0,
  };
  const problem = termsProblem(terms) ?? postageProblem(terms, usual, currency);
  if (problem) problems[problem[0]] ??= problem[1];
  return { ...terms, senderPays, cash, postage, problems };
}
