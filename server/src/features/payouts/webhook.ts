import type { FastifyInstance } from 'fastify';
import { processor } from '#adapters/payments.ts';
import type { WebhookKind, WebhookSubject } from '#adapters/stripe_webhooks.ts';
import type { Context } from '#platform/context.ts';
import { ApiError } from '#platform/http/errors.ts';
import { explainProcessorError } from './service.ts';

export const webhookPath = (kind: WebhookKind): string => `/webhooks/stripe/${kind}`;

/** `reread` asks the processor again, so the order and number of deliveries do not matter. If it fails, Stripe retries. */
export function serveWebhook(
  app: FastifyInstance,
  ctx: Context,
  kind: WebhookKind,
  reread: (subject: WebhookSubject) => Promise<unknown>,
): void {
  // The signature covers the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.post<{ Body: Buffer }>(webhookPath(kind), { schema: { hide: true } }, async (request) => {
    const subject = (await processor(ctx)).webhooks.read(
      kind,
      request.body,
      String(request.headers['stripe-signature']),
    );
    if (!subject) throw new ApiError(400, 'bad_signature', 'This webhook is not signed by the processor.');
    await reread(subject).catch((error) => explainProcessorError(ctx, error));
    return { received: true };
  });
}
