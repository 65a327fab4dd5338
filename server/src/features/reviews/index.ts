import { reportable } from '#features/accounts/public.ts';
import { disputeSettled } from '#features/orders/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { policies } from './policies.ts';
import { removeDefaultersReview, updateReview } from './repository.ts';
import { routes } from './routes.ts';
import { replyAsEvidence, reviewAsEvidence } from './service.ts';

export const reviewsArea: Area = {
  policies,
  routes,
  listeners: [
    on(disputeSettled, ({ db }, { orderId }) => removeDefaultersReview(db, orderId)),
    reportable('review', {
      read: (ctx, { viewerId }, id) => reviewAsEvidence(ctx, viewerId, id),
      remove: (ctx, id) => updateReview(ctx.db, id, { removed: true, text: '', reply: '' }),
    }),
    reportable('review_reply', {
      read: (ctx, { viewerId }, id) => replyAsEvidence(ctx, viewerId, id),
      remove: (ctx, id) => updateReview(ctx.db, id, { reply: '' }),
    }),
  ],
};
