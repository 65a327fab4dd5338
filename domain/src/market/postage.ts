import type { Category } from '../core/categories.ts';

export interface PostedPiece {
  category: Category;
  shippingCents: number;
  quantity?: number;
}

export const sumOf = <Entry>(entries: readonly Entry[], amount: (entry: Entry) => number): number =>
  entries.reduce((sum, entry) => sum + amount(entry), 0);

/**
 * The postage of one parcel: its highest shipping fee, and the seller's amount for each further piece.
 * Where they have set none, further trading cards are free and other kinds keep their own fees.
 */
export function parcelPostage(pieces: readonly PostedPiece[], furtherPieceCents: number | null): number {
  const asFurther = ({ category, shippingCents }: PostedPiece): number =>
    furtherPieceCents ?? (category === 'trading_cards' ? 0 : shippingCents);
  // A tie goes the buyer's way, so that the order of picking never changes the sum.
  const [dearest] = [...pieces].sort(
    (a, b) => b.shippingCents - a.shippingCents || asFurther(b) - asFurther(a),
  );
  if (!dearest) return 0;
  const allAsFurther = sumOf(pieces, (piece) => asFurther(piece) * (piece.quantity ?? 1));
  return dearest.shippingCents + allAsFurther - asFurther(dearest);
}
