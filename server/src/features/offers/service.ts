import { countOf } from '@vitrine/domain/core/wording';
import { OFFER_DAYS, postageProblem, termsProblem } from '@vitrine/domain/market/offer_rules';
import { offerSummary } from '@vitrine/domain/market/offer_wording';
import type { NewOffer, Offer, OfferSide } from '@vitrine/domain/market/offers';
import { requireSelling } from '#adapters/payments.ts';
import { requireChargeable } from '#features/payouts/public.ts';
import { lockPair } from '#features/people/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { runHook } from '#platform/hooks.ts';
import { conflict, forbidden, found, invalidField, notFound } from '#platform/http/errors.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { newId } from '#platform/ids.ts';
import { announceOffer, closeOffer, tellOther } from './ending.ts';
import { offerSent } from './hooks.ts';
import { readPicked, requireCounterpart, usualPostage, type Picked } from './picking.ts';
import { readOffer } from './reading.ts';
import { findOffer, insertOffer, type StoredOffer } from './repository.ts';

/** Counters are not counted: each needs an offer from the other side. */
const OFFERS_TO_ONE_PERSON: RateLimit = {
  name: 'offers',
  limit: 10,
  windowMs: DAY,
  message: 'You have sent this collector many offers today. Try again tomorrow.',
};

async function requireParcel(
  ctx: Context,
  senderId: string,
  terms: NewOffer,
  side: OfferSide,
): Promise<Picked[]> {
  const parcel = await readPicked(ctx, senderId, terms, side);
  if (parcel.length < terms[side].length) throw notFound('piece for sale');
  const short = parcel.find(({ piece, quantity }) => quantity > piece.quantity)?.piece;
  if (short)
    throw conflict(
      'not_enough_pieces',
      `“${short.facts.title}” has only ${countOf(short.quantity, 'piece')}.`,
    );
  return parcel;
}

async function agreedPostage(ctx: Context, terms: NewOffer, paidFor: Picked[]): Promise<number> {
  if (terms.cashCents === 0) return 0;
  requireSelling(ctx);
  requireChargeable(ctx, 'cashCents', Math.abs(terms.cashCents));
  const usual = await usualPostage(ctx, paidFor);
  const agreed = { ...terms, shippingCents: terms.shippingCents ?? usual };
  const problem = postageProblem(agreed, usual, ctx.config.CURRENCY) ?? termsProblem(agreed);
  if (problem) throw invalidField(...problem);
  return agreed.shippingCents;
}

async function makeOffer(ctx: Context, sender: Viewer, terms: NewOffer, deed: string): Promise<Offer> {
  const { toUserId, cashCents } = terms;
  await requireCounterpart(ctx, sender.id, toUserId);
  const parcels = {
    get: await requireParcel(ctx, sender.id, terms, 'get'),
    give: await requireParcel(ctx, sender.id, terms, 'give'),
  };
  const expiresAt = ctx.clock.after(OFFER_DAYS * DAY);
  const offer: StoredOffer = {
    id: newId(),
    fromUserId: sender.id,
    toUserId,
    status: 'open',
    cashCents,
    shippingCents: await agreedPostage(ctx, terms, cashCents > 0 ? parcels.get : parcels.give),
    currency: ctx.config.CURRENCY,
    counterId: null,
    endReason: null,
    expiresAt,
    // At once, for a piece that changes while this is being stored.
    checkAt: ctx.clock.now(),
    createdAt: ctx.clock.now(),
  };
  const lines = (['get', 'give'] as const)
    .flatMap((side) => parcels[side].map((picked) => ({ ...picked, side })))
    .map(({ piece: { itemId, facts, photoIds, askingCents }, ...line }, position) => ({
      ...line,
      offerId: offer.id,
      position,
      itemId,
      facts,
      photoIds,
      askingCents,
    }));
  await insertOffer(ctx.db, offer, lines);
  const sent = await readOffer(ctx, sender.id, offer.id);
  await tellOther(ctx, offer, sender.id, `${sender.handle} ${deed}. ${offerSummary(toUserId, sent)}.`);
  await announceOffer(ctx, offer);
  await runHook(ctx, offerSent, offer);
  return sent;
}

export function sendOffer(ctx: Context, sender: Viewer, terms: NewOffer): Promise<Offer> {
  return transaction(ctx, async (ctx) => {
    await lockPair(ctx.db, sender.id, terms.toUserId);
    await enforceRateLimit(ctx, OFFERS_TO_ONE_PERSON, `${sender.id}:${terms.toUserId}`);
    return makeOffer(ctx, sender, terms, 'made you an offer');
  });
}

/** Only its sender withdraws an offer, and only the other side answers it. A pair's answers and blocks take turns. */
export async function offerToAnswer(
  ctx: Context,
  userId: string,
  id: string,
  asSender = false,
): Promise<StoredOffer> {
  const offer = found(await findOffer(ctx.db, userId, id), 'offer');
  if (asSender !== (offer.fromUserId === userId))
    throw forbidden(
      'not_your_turn',
      asSender ? 'Only its sender can withdraw an offer.' : 'You cannot answer your own offer.',
    );
  await lockPair(ctx.db, offer.fromUserId, offer.toUserId);
  return offer;
}

export async function lockOpen(ctx: Context, { id, fromUserId }: StoredOffer): Promise<void> {
  const offer = found(await findOffer(ctx.db, fromUserId, id, true), 'offer');
  const status = offer.status === 'open' && offer.expiresAt <= ctx.clock.now() ? 'lapsed' : offer.status;
  if (status === 'open') return;
  const byItself = status === 'lapsed' || status === 'ended';
  const message = byItself
    ? `This offer has ${status}. ${offer.endReason ?? ''}`
    : `This offer was already ${status}.`;
  throw conflict('offer_closed', message.trim());
}

export function turnDown(
  ctx: Context,
  viewer: Viewer,
  id: string,
  status: 'declined' | 'withdrawn',
): Promise<Offer> {
  return transaction(ctx, async (ctx) => {
    const offer = await offerToAnswer(ctx, viewer.id, id, status === 'withdrawn');
    await lockOpen(ctx, offer);
    await closeOffer(ctx, offer, { status });
    const deed = status === 'declined' ? 'declined your offer' : 'withdrew their offer';
    await tellOther(ctx, offer, viewer.id, `${viewer.handle} ${deed}.`);
    return readOffer(ctx, viewer.id, id);
  });
}

export function counterOffer(
  ctx: Context,
  viewer: Viewer,
  id: string,
  terms: Omit<NewOffer, 'toUserId'>,
): Promise<Offer> {
  return transaction(ctx, async (ctx) => {
    const offer = await offerToAnswer(ctx, viewer.id, id);
    await lockOpen(ctx, offer);
    const counter = await makeOffer(
      ctx,
      viewer,
      { ...terms, toUserId: offer.fromUserId },
      'countered your offer',
    );
    await closeOffer(ctx, offer, { status: 'countered', counterId: counter.id });
    return counter;
  });
}
