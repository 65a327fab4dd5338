import { Id, type Page } from '@vitrine/domain/core/common';
import type {
  OfferPicks,
  OfferPiece,
  OfferQuote,
  OfferSide,
  PiecesQuery,
} from '@vitrine/domain/market/offers';
import { parcelPostage } from '@vitrine/domain/market/postage';
import { z } from 'zod';
import { findShop } from '#features/listings/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import { knownWanted } from '#features/wants/public.ts';
import type { Context } from '#platform/context.ts';
import { invalid } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { findPieces, latestFees, pageOfPieces, type PieceKey, type PieceRow } from './piece_repository.ts';
import { pieceView } from './views.ts';

export interface Picked {
  piece: PieceRow;
  quantity: number;
}

/** Who sends a side's parcel, and who gets it. */
export function partiesOf(
  side: OfferSide,
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string },
): { sellerId: string; buyerId: string } {
  return side === 'get'
    ? { sellerId: toUserId, buyerId: fromUserId }
    : { sellerId: fromUserId, buyerId: toUserId };
}

export async function requireCounterpart(ctx: Context, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) throw invalid('own_account', 'You cannot make yourself an offer.');
  await requireVisiblePerson(ctx, userId, otherId);
}

/** Leaves out what is not in a For Sale collection of that side's. */
export async function readPicked(
  ctx: Context,
  fromUserId: string,
  picks: OfferPicks,
  side: OfferSide,
): Promise<Picked[]> {
  const { sellerId, buyerId } = partiesOf(side, { ...picks, fromUserId });
  const pieces = await findPieces(ctx.db, picks[side], knownWanted(fromUserId, buyerId));
  return picks[side].flatMap(({ itemId, quantity }) => {
    const piece = pieces.get(itemId);
    return piece?.ownerId === sellerId ? { piece, quantity } : [];
  });
}

/** As for a basket. A piece that is not listed takes the fee that its owner last asked for its kind, or for any. */
export async function usualPostage(ctx: Context, parcel: Picked[]): Promise<number> {
  const sellerId = parcel[0]?.piece.ownerId;
  if (!sellerId) return 0;
  const fees = await latestFees(ctx.db, sellerId);
  const posted = parcel.map(
    ({
      piece: {
        facts: { category },
        listing,
      },
      quantity,
    }) => {
      const known = listing ?? fees.find((fee) => fee.category === category) ?? fees[0];
      return { category, quantity, shippingCents: known?.shippingCents ?? 0 };
    },
  );
  return parcelPostage(posted, (await findShop(ctx.db, sellerId)).furtherPieceCents);
}

export async function quoteOffer(ctx: Context, userId: string, picks: OfferPicks): Promise<OfferQuote> {
  await requireCounterpart(ctx, userId, picks.toUserId);
  async function quote(side: OfferSide): Promise<OfferQuote['get']> {
    const parcel = await readPicked(ctx, userId, picks, side);
    return {
      pieces: parcel.map(({ piece }) => pieceView(ctx, piece)),
      usualPostageCents: await usualPostage(ctx, parcel),
    };
  }
  return { get: await quote('get'), give: await quote('give') };
}

export async function listPieces(
  ctx: Context,
  fromUserId: string,
  toUserId: string,
  { side, q, ...page }: PiecesQuery,
): Promise<Page<OfferPiece & { id: string }>> {
  await requireCounterpart(ctx, fromUserId, toUserId);
  const { sellerId, buyerId } = partiesOf(side, { fromUserId, toUserId });
  return pageByKey(page, {
    key: z.tuple([z.boolean(), Id]),
    fetch: (slice) =>
      pageOfPieces(ctx.db, { ownerId: sellerId, wanted: knownWanted(fromUserId, buyerId), q }, slice),
    keyOf: (row): PieceKey => [row.wanted, row.itemId],
    view: (row) => ({ ...pieceView(ctx, row), id: row.itemId }),
  });
}
