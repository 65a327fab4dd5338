import { isDeepStrictEqual } from 'node:util';
import { pieceFactsOf } from '@vitrine/domain/collections/item_facts';
import { OFFER_DAYS } from '@vitrine/domain/market/offer_rules';
import { offerChanged } from '@vitrine/domain/market/deal_events';
import { notify } from '#features/notifications/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
import { findPieces, type PieceRow } from './piece_repository.ts';
import {
  claimDueOffers,
  forgetPhotos,
  linesOf,
  lockOpenOffers,
  updateOffer,
  type StoredLine,
  type StoredOffer,
} from './repository.ts';

export function announceOffer(ctx: Context, { id, fromUserId, toUserId }: StoredOffer): Promise<void> {
  return emit(ctx, [fromUserId, toUserId].map(userRoom), offerChanged, { offerId: id });
}

export function tellOther(ctx: Context, offer: StoredOffer, actorId: string, text: string): Promise<boolean> {
  const userId = actorId === offer.fromUserId ? offer.toUserId : offer.fromUserId;
  return notify(ctx, { userId, actorId, kind: 'offer', refId: offer.id, text });
}

export async function closeOffer(
  ctx: Context,
  offer: StoredOffer,
  changes: Pick<StoredOffer, 'status'> & Partial<StoredOffer>,
): Promise<void> {
  await updateOffer(ctx.db, offer.id, { ...changes, checkAt: null });
  if (changes.status !== 'accepted') await forgetPhotos(ctx.db, offer.id);
  await announceOffer(ctx, offer);
}

/** Accepting needs a photo and a condition, so giving one that was lacking is no change. */
function changeTo(line: StoredLine, piece: PieceRow | undefined): string | undefined {
  const offered = pieceFactsOf(line.facts);
  if (!piece) return `“${offered.title}” is no longer for sale.`;
  if (piece.quantity < line.quantity) return `There are no longer enough of “${offered.title}”.`;
  const sameFacts = isDeepStrictEqual(piece.facts, {
    ...offered,
    condition: offered.condition ?? piece.facts.condition,
  });
  const samePhotos = line.photoIds.length === 0 || isDeepStrictEqual(piece.photoIds, line.photoIds);
  return sameFacts && samePhotos ? undefined : `“${offered.title}” has changed since the offer was made.`;
}

/** Why the offer's pieces no longer bear it out, if they do not. */
export function whatChanged(lines: StoredLine[], pieces: Map<string, PieceRow>): string | undefined {
  return lines.map((line) => changeTo(line, pieces.get(line.itemId))).find(Boolean);
}

async function review(ctx: Context, offer: StoredOffer): Promise<unknown> {
  const { id, fromUserId, toUserId, expiresAt } = offer;
  if (expiresAt <= ctx.clock.now()) {
    await closeOffer(ctx, offer, { status: 'lapsed' });
    return tellOther(ctx, offer, toUserId, `Your offer got no answer in ${OFFER_DAYS} days, and has lapsed.`);
  }
  const lines = await linesOf(ctx.db, id);
  const endReason = whatChanged(lines, await findPieces(ctx.db, lines));
  if (!endReason) return updateOffer(ctx.db, id, { checkAt: expiresAt });
  for (const userId of [fromUserId, toUserId])
    await tellOther(ctx, offer, userId, `An offer has ended. ${endReason}`);
  return closeOffer(ctx, offer, { status: 'ended', endReason });
}

export const reviewDueOffers = sweepRows(
  'reviewDueOffers',
  (ctx, setAside) => claimDueOffers(ctx.db, ctx.clock.now(), setAside),
  review,
);

/** So that nobody is shown as open what the sweep is about to end. */
export function reviewOffersOf(ctx: Context, userId: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    for (const offer of await lockOpenOffers(ctx.db, [userId], ctx.clock.now())) await review(ctx, offer);
  });
}

/** Those of one person, or of a pair. The reason is the same for a block, a suspension and a deletion. */
export async function endOffersOf(ctx: Context, ...userIds: string[]): Promise<void> {
  for (const offer of await lockOpenOffers(ctx.db, userIds))
    await closeOffer(ctx, offer, {
      status: 'ended',
      endReason: 'The two of you can no longer deal with each other.',
    });
}
