import { DEAL_HOURS, shareOut } from '@vitrine/domain/market/offer_rules';
import type { Offer } from '@vitrine/domain/market/offers';
import { requireSelling } from '#adapters/payments.ts';
import { findUser } from '#features/accounts/public.ts';
import { placeHolds } from '#features/collections/public.ts';
import { endListings, lacksToSell, lockGoodStanding } from '#features/listings/public.ts';
import { createOrder } from '#features/orders/public.ts';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, forbidden, found } from '#platform/http/errors.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { newId } from '#platform/ids.ts';
import { closeOffer, tellOther, whatChanged } from './ending.ts';
import { partiesOf } from './picking.ts';
import { findPieces, lockPieces, type PieceRow } from './piece_repository.ts';
import { readOffer } from './reading.ts';
import { linesOf, type StoredLine, type StoredOffer } from './repository.ts';
import { lockOpen, offerToAnswer } from './service.ts';

type HeldLine = StoredLine & { listingId: string | null };

async function requirePayee(ctx: Context, { cashCents, fromUserId, toUserId }: StoredOffer): Promise<void> {
  if (cashCents === 0) return;
  requireSelling(ctx);
  const payee = found(await findUser(ctx.db, { id: cashCents > 0 ? toUserId : fromUserId }), 'collector');
  if (payee.payoutsEnabled) return;
  throw cashCents > 0
    ? forbidden('payouts_required', 'Finish payout onboarding before you accept money.')
    : conflict(
        'seller_unavailable',
        `${payee.handle} must finish payout onboarding before you can pay them.`,
      );
}

/** The listing that must give way for the line to be held, if any. It refuses a line that cannot be. */
function listingInTheWay({ quantity }: StoredLine, piece: PieceRow): string | null {
  const { facts, photoIds, listing } = piece;
  const lacks = lacksToSell({ ...facts, photoIds });
  if (lacks)
    throw conflict('incomplete_item', `“${facts.title}” needs ${lacks} first.`, { itemId: piece.itemId });
  const lacking = quantity - (piece.quantity - piece.heldPieces);
  if (lacking <= 0) return null;
  const refusal = (why: string): Error =>
    conflict('piece_unavailable', `“${facts.title}” ${why}, so this offer cannot be accepted now.`);
  if (!listing || lacking > 1) throw refusal('is promised in another accepted offer');
  if (listing.type === 'auction') throw refusal('is at auction');
  if (listing.beingPurchased) throw refusal('is being purchased');
  return listing.id;
}

async function holdPieces(ctx: Context, offer: StoredOffer, lines: StoredLine[]): Promise<HeldLine[]> {
  const pieces = await findPieces(ctx.db, lines);
  const change = whatChanged(lines, pieces);
  if (change) throw conflict('offer_closed', `This offer has ended. ${change}`);
  const held = lines.map((line) => ({
    ...line,
    listingId: listingInTheWay(line, found(pieces.get(line.itemId), 'item')),
  }));
  await endListings(
    ctx,
    held.flatMap((line) => line.listingId ?? []),
    'cancelled',
  );
  await placeHolds(
    ctx.db,
    held.map(({ itemId, quantity }) => ({
      holderKind: 'offer',
      holderId: offer.id,
      itemId,
      pieces: quantity,
    })),
  );
  return held;
}

/** The money goes on the order that its payer receives, so it is released when their pieces arrive. */
async function orderParcels(ctx: Context, offer: StoredOffer, held: HeldLine[]): Promise<void> {
  const parcels = [...Map.groupBy(held, (line) => line.side)].map(([side, lines]) => ({
    id: newId(),
    side,
    lines,
  }));
  for (const { id, side, lines } of parcels) {
    const cents = Math.max(0, side === 'get' ? offer.cashCents : -offer.cashCents);
    const prices = shareOut(cents, lines);
    await createOrder(
      ctx,
      {
        ...partiesOf(side, offer),
        id,
        offerId: offer.id,
        partnerId: parcels.find((other) => other.id !== id)?.id,
        shippingCents: cents > 0 ? offer.shippingCents : 0,
        currency: offer.currency,
      },
      lines.map(({ itemId, listingId, quantity }, index) => ({
        itemId,
        listingId,
        quantity,
        priceCents: prices[index] ?? 0,
        shippingCents: 0,
      })),
      DEAL_HOURS * HOUR,
    );
  }
}

export function acceptOffer(ctx: Context, viewer: Viewer, id: string): Promise<Offer> {
  return transaction(ctx, async (ctx) => {
    const offer = await offerToAnswer(ctx, viewer.id, id);
    for (const userId of [offer.fromUserId, offer.toUserId].sort())
      if (!(await lockGoodStanding(ctx.db, userId))) throw conflict('offer_closed', 'This offer has ended.');
    const lines = await linesOf(ctx.db, id);
    await lockPieces(
      ctx.db,
      lines.map((line) => line.itemId),
    );
    await lockOpen(ctx, offer);
    await requirePayee(ctx, offer);
    await orderParcels(ctx, offer, await holdPieces(ctx, offer, lines));
    await closeOffer(ctx, offer, { status: 'accepted' });
    await tellOther(
      ctx,
      offer,
      viewer.id,
      `${viewer.handle} accepted your offer. The two of you have ${DEAL_HOURS} hours to complete it.`,
    );
    return readOffer(ctx, viewer.id, id);
  });
}
