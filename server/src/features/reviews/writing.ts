import { inGoodStanding } from '@vitrine/domain/core/accounts';
import { countOf } from '@vitrine/domain/core/wording';
import { REVIEW_DAYS, type DealReviews, type NewReview, type Review } from '@vitrine/domain/market/reviews';
import { notify } from '#features/notifications/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { ApiError, conflict, forbidden, found } from '#platform/http/errors.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { newId } from '#platform/ids.ts';
import { addReply, findDeal, findReview, insertReview, listReviews, type Deal } from './repository.ts';
import { reviewView } from './views.ts';

/** Until when this side may review, or why it may not. */
function reviewDeadline(
  ctx: Context,
  userId: string,
  { status, sellerAtFault, buyerAtFault, buyerId, closedAt, bothHaveAccounts }: Deal,
): Date | ApiError {
  if (!bothHaveAccounts) return conflict('not_reviewable', 'The other side has deleted their account.');
  const wasLetDown = status === 'refunded' && sellerAtFault && userId === buyerId;
  if (!closedAt || !(status === 'delivered' || wasLetDown))
    return conflict(
      'not_reviewable',
      'An order is reviewed after delivery, or by its buyer after a refund that the seller caused.',
    );
  if (buyerAtFault && userId === buyerId && !wasLetDown)
    return conflict(
      'not_reviewable',
      'Your side of this trade fell through, so only the other can review it.',
    );
  const deadline = new Date(closedAt.getTime() + REVIEW_DAYS * DAY);
  return deadline > ctx.clock.now()
    ? deadline
    : conflict('too_late', `The ${REVIEW_DAYS} days to review this order are over.`);
}

export async function reviewsOfOrder(ctx: Context, viewer: Viewer, orderId: string): Promise<DealReviews> {
  const deal = found(await findDeal(ctx.db, viewer.id, orderId), 'order');
  const deadline = !deal.reviewed && inGoodStanding(viewer) && reviewDeadline(ctx, viewer.id, deal);
  const rows = await listReviews(ctx.db, viewer.id, { dealId: deal.dealId }, { after: undefined, take: 2 });
  return {
    openUntil: deadline instanceof Date ? deadline.toISOString() : null,
    reviews: rows.map((row) => reviewView(ctx, viewer.id, row)),
  };
}

export async function writeReview(
  ctx: Context,
  authorId: string,
  orderId: string,
  input: NewReview,
): Promise<Review> {
  const deal = found(await findDeal(ctx.db, authorId, orderId), 'order');
  const deadline = reviewDeadline(ctx, authorId, deal);
  if (deadline instanceof ApiError) throw deadline;
  const [authorSide, subjectId] =
    authorId === deal.buyerId ? (['buyer', deal.sellerId] as const) : (['seller', deal.buyerId] as const);
  const review = {
    ...input,
    id: newId(),
    dealId: deal.dealId,
    swap: deal.swap,
    authorId,
    authorSide,
    subjectId,
    createdAt: ctx.clock.now(),
  };
  if (!(await insertReview(ctx.db, review)))
    throw conflict('already_reviewed', 'You have already reviewed this deal.');
  await notify(ctx, {
    userId: subjectId,
    kind: 'review',
    refId: subjectId,
    text: `You got a review of ${countOf(input.rating, 'star')} for “${deal.title}”.`,
  });
  return reviewView(ctx, authorId, found(await findReview(ctx.db, authorId, review.id), 'review'));
}

export async function replyToReview(
  ctx: Context,
  userId: string,
  id: string,
  reply: string,
): Promise<Review> {
  const review = found(await findReview(ctx.db, userId, id), 'review');
  if (review.subjectId !== userId) throw forbidden('not_subject', 'Only the person reviewed can reply.');
  if (!(await addReply(ctx.db, id, reply)))
    throw conflict('already_replied', 'You have already replied to this review.');
  if (review.author)
    await notify(ctx, {
      userId: review.authorId,
      actorId: userId,
      kind: 'review',
      refId: userId,
      text: 'Your review got a reply.',
    });
  return reviewView(ctx, userId, { ...review, reply });
}
