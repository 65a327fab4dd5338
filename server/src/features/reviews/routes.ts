import { reviewRoutes } from '@vitrine/domain/market/reviews';
import { handle } from '#platform/http/handler.ts';
import { getReputation, listReviewsOf } from './service.ts';
import { replyToReview, reviewsOfOrder, writeReview } from './writing.ts';

export const routes = [
  handle(reviewRoutes.write, ({ ctx, viewer, params, body }) => writeReview(ctx, viewer.id, params.id, body)),
  handle(reviewRoutes.ofOrder, ({ ctx, viewer, params }) => reviewsOfOrder(ctx, viewer, params.id)),
  handle(reviewRoutes.reply, ({ ctx, viewer, params, body }) =>
    replyToReview(ctx, viewer.id, params.id, body.text),
  ),
  handle(reviewRoutes.ofUser, ({ ctx, viewer, params, query }) =>
    listReviewsOf(ctx, viewer?.id ?? null, params.id, query),
  ),
  handle(reviewRoutes.reputation, ({ ctx, viewer, params }) =>
    getReputation(ctx, viewer?.id ?? null, params.id),
  ),
];
