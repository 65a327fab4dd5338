import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { disputeSettled } from '#features/orders/public.ts';
import { recordAction } from './record_service.ts';
import { routes } from './routes.ts';
import { targets } from './targets.ts';
import { policies } from './policies.ts';

export const moderationArea: Area = {
  policies,
  routes,
  listeners: [
    ...targets,
    on(disputeSettled, (ctx, { moderatorId, orderId, sellerId, outcome }) =>
      recordAction(ctx, { moderatorId, orderId, subjectId: sellerId, action: outcome, targetKind: 'order' }),
    ),
  ],
};
