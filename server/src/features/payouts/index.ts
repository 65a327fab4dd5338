import { payoutRoutes } from '@vitrine/domain/market/payouts';
import { processorKind } from '#adapters/payments.ts';
import type { Area } from '#platform/area.ts';
import { handle } from '#platform/http/handler.ts';
import { noticePage } from '#platform/http/notice_page.ts';
import {
  explainProcessorError,
  onboardingLink,
  paymentSetup,
  payoutStatus,
  PROCESSOR_CALLS,
} from './service.ts';
import { serveWebhook } from './webhook.ts';
import { policies } from './policies.ts';

export const payoutsArea: Area = {
  policies,
  routes: [
    handle(payoutRoutes.setup, ({ ctx }) => paymentSetup(ctx)),
    handle(
      payoutRoutes.status,
      ({ ctx, viewer }) =>
        payoutStatus(ctx, { userId: viewer.id }).catch((error) => explainProcessorError(ctx, error)),
      { rateLimit: PROCESSOR_CALLS },
    ),
    handle(
      payoutRoutes.link,
      ({ ctx, viewer, body }) =>
        onboardingLink(ctx, viewer.id, body).catch((error) => explainProcessorError(ctx, error)),
      { rateLimit: PROCESSOR_CALLS },
    ),
    handle(payoutRoutes.returned, () =>
      noticePage('Back to Vitrine', '<p>Close this page to see how your payouts stand.</p>'),
    ),
  ],
  plugin(app, ctx) {
    for (const kind of ['accounts', 'payouts'] as const)
      serveWebhook(app, ctx, kind, async ({ accountId }) => accountId && payoutStatus(ctx, { accountId }));
  },
  start(ctx) {
    // Reading the settings now lets incomplete ones stop the server.
    if (processorKind(ctx) === 'off') ctx.log.warn('selling is off: STRIPE_SECRET_KEY is not set');
  },
};
