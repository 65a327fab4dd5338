import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { countOf } from '../core/wording.ts';

export const REVIEW_DAYS = 60;
export const RATINGS = [1, 2, 3, 4, 5] as const;
const MAX_REVIEW_LENGTH = 1000;

export const Review = z.object({
  id: Id,
  subjectId: Id,
  /** Null across a block, which hides the person and leaves the review. */
  author: UserSummary.nullable(),
  authorSide: z.enum(['buyer', 'seller']),
  /** No money was paid for the pieces, so it stays out of the rating. */
  swap: z.boolean(),
  rating: z.int(),
  text: z.string(),
  reply: z.string().nullable(),
  canReply: z.boolean(),
  createdAt: Timestamp,
});
export type Review = z.infer<typeof Review>;

export const NewReview = z.object({
  rating: z.literal(RATINGS, 'Choose from 1 to 5 stars.'),
  text: text(MAX_REVIEW_LENGTH).default(''),
});
export type NewReview = z.output<typeof NewReview>;

export const ReviewReply = z.object({ text: requiredText(MAX_REVIEW_LENGTH, 'Write a reply.') });

export const DealReviews = z.object({
  /** Null when the caller cannot write one. */
  openUntil: Timestamp.nullable(),
  reviews: z.array(Review),
});
export type DealReviews = z.infer<typeof DealReviews>;

export const Reputation = z.object({
  /** The mean of each other party's latest review of a paid order. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
  swapRating: z.number().nullable(),
  swapRatingCount: z.int(),
  sales: z.int(),
  purchases: z.int(),
  swaps: z.int(),
  /** Trades in which a moderator found that they took a parcel and sent none. */
  defaults: z.int(),
  joinedAt: Timestamp,
  shipsFrom: z.string().nullable(),
  /** Empty means anywhere. */
  shipsTo: z.array(z.string()),
});
export type Reputation = z.infer<typeof Reputation>;

/** "41 sales", "3 swaps", "joined 2027", "ships from US". */
export function recordOf({ sales, purchases, swaps, joinedAt, shipsFrom }: Reputation): string[] {
  const deals = Object.entries({ sale: sales, purchase: purchases, swap: swaps })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun));
  return [
    ...(deals.length > 0 ? deals : ['No deals yet']),
    `joined ${new Date(joinedAt).toLocaleDateString('en-US', { month: 'short', year: 'numeric' })}`,
    ...(shipsFrom ? [`ships from ${shipsFrom}`] : []),
  ];
}

export const reviewRoutes = defineRoutes('reviews', {
  write: {
    method: 'POST',
    path: '/orders/:id/review',
    summary: 'Review the other side of an order, once for a whole trade',
    access: 'member',
    params: IdParams,
    body: NewReview,
    response: Review,
    status: 201,
  },
  ofOrder: {
    method: 'GET',
    path: '/orders/:id/reviews',
    summary: "Both sides' reviews of an order, and whether the caller can write one",
    access: 'account',
    params: IdParams,
    response: DealReviews,
  },
  reply: {
    method: 'POST',
    path: '/reviews/:id/reply',
    summary: 'Reply, once, to a review of yourself',
    access: 'member',
    params: IdParams,
    body: ReviewReply,
    response: Review,
  },
  ofUser: {
    method: 'GET',
    path: '/users/:id/reviews',
    summary: 'The reviews of a collector, newest first',
    access: 'anyone',
    params: IdParams,
    query: PageQuery.extend({ swap: z.stringbool().optional() }),
    response: pageOf(Review),
  },
  reputation: {
    method: 'GET',
    path: '/users/:id/reputation',
    summary: "A collector's rating and completed deals, and where they ship",
    access: 'anyone',
    params: IdParams,
    response: Reputation,
  },
});
