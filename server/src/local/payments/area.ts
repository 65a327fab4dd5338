import { testPaymentRoutes } from '@vitrine/domain/market/payouts';
import { defineRoutes } from '@vitrine/domain/core/route';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ensureAccount, explainProcessorError, payoutStatus } from '#features/payouts/public.ts';
import type { Area } from '#platform/area.ts';
import { NO_USER_DATA } from '#platform/database/policies.ts';
import type { Context } from '#platform/context.ts';
import { notFound, unauthenticated } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { isFromThisMachine } from '#platform/http/loopback.ts';
import { noticePage } from '#platform/http/notice_page.ts';
import { payWithTestCard } from './cards.ts';
import { keep, read } from './ledger.ts';
import { ONBOARDING_PATH } from './account_operations.ts';
import { setAccountActive, standIn, startStandIn } from './stand_in.ts';

const { onboarding, outage } = defineRoutes('payouts', {
  onboarding: {
    method: 'GET',
    path: `${ONBOARDING_PATH}/:token`,
    summary: 'The test onboarding page, by its one-use link',
    access: 'anyone',
    params: z.object({ token: z.string().max(100) }),
    query: z.object({ finish: z.string().optional() }),
    produces: 'text/html; charset=utf-8',
  },
  outage: {
    method: 'POST',
    path: '/local/payments/outage',
    summary: 'With TEST_CLOCK=1, cut the server off from the stand-in, or connect it again',
    access: 'anyone',
    body: z.object({ cutOff: z.boolean() }),
  },
});

/** With `--lan`, phones on the network may use the stand-in too. */
function requireNearby(ctx: Context, request: FastifyRequest): void {
  if (ctx.config.mode !== 'lan' && !isFromThisMachine(request)) throw notFound('page');
}

export const testPaymentsArea: Area = {
  policies: { testProcessorObjects: NO_USER_DATA },
  plugin: (app, ctx) => startStandIn(ctx, app),
  routes: [
    handle(testPaymentRoutes.confirm, ({ ctx, request, session, body }) => {
      requireNearby(ctx, request);
      if (!session && !isFromThisMachine(request)) throw unauthenticated();
      return payWithTestCard(ctx, body);
    }),
    handle(testPaymentRoutes.completeOnboarding, async ({ ctx, request, viewer }) => {
      requireNearby(ctx, request);
      const { accountId } = await ensureAccount(ctx, viewer.id, {
        country: 'US',
        email: `${viewer.handle}@example.com`,
      }).catch((error) => explainProcessorError(ctx, error));
      await setAccountActive(ctx, accountId, true);
      return payoutStatus(ctx, { accountId }).catch((error) => explainProcessorError(ctx, error));
    }),
    handle(outage, ({ ctx, request, body }) => {
      if (!ctx.config.TEST_CLOCK || !isFromThisMachine(request)) throw notFound('page');
      standIn(ctx).faults.cutOff = body.cutOff;
    }),
    handle(onboarding, async ({ ctx, request, reply, params, query }) => {
      requireNearby(ctx, request);
      const link = await read(ctx, 'link', params.token);
      if (!link || link.expiresAt <= ctx.clock.now().getTime()) {
        reply.code(404);
        return noticePage('This link has expired', '<p>Open Payouts in Vitrine for a new one.</p>');
      }
      if (!query.finish) {
        return noticePage(
          'Test payout onboarding',
          '<p>This page stands in for the card processor. It asks for no identity or bank details, and no real money moves.</p><a href="?finish=1">Finish test onboarding</a>',
        );
      }
      await keep(ctx, 'link', { ...link, expiresAt: 0 });
      await setAccountActive(ctx, link.account, true);
      // Only the path: the browser's session belongs to whichever name it uses for this machine.
      return reply.redirect(new URL(link.returnUrl).pathname);
    }),
  ],
};
