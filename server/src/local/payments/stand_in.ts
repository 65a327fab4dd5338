import type { AddressInfo } from 'node:net';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { connectPayments } from '#adapters/payments.ts';
import type { WebhookKind } from '#adapters/stripe_webhooks.ts';
import { webhookPath } from '#features/payouts/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { sign } from '#platform/signing.ts';
import { alone, keep, newObjectId, read, Rejection, type Kept } from './ledger.ts';
import { OPERATIONS } from './operations.ts';

type Answer = Pick<Kept['key'], 'status' | 'body'>;

interface StandIn {
  api: FastifyInstance;
  /** Our own server, to which webhooks go. */
  receiver?: FastifyInstance;
  /** What tests make go wrong. Operations are named as in `OPERATIONS`. */
  faults: { cutOff: boolean; loseWebhooks: boolean; failBefore: Set<string>; failAfter: Set<string> };
}

export const standIn = defineResource<StandIn>(
  () => ({
    api: Fastify({ forceCloseConnections: true }),
    faults: { cutOff: false, loseWebhooks: false, failBefore: new Set(), failAfter: new Set() },
  }),
  ({ api }) => api.close(),
);

const failure = (status: number, type: string, message: string, code?: string): Answer => ({
  status,
  body: { error: { type, code, message } },
});
const SERVER_ERROR = failure(500, 'api_error', 'An unknown error occurred.');

export const webhookSecret = (ctx: Context, kind: WebhookKind): string =>
  `whsec_${sign(ctx, `test-webhooks:${kind}`)}`;

async function perform(
  ctx: Context,
  name: string,
  { method, query, body, params, headers }: FastifyRequest,
): Promise<Answer> {
  try {
    const sent = (method === 'GET' ? query : body) as never;
    const subject = (params as { id?: string }).id ?? String(headers['stripe-account']);
    const reply = (await OPERATIONS[name]?.(ctx, sent, subject)) ?? {};
    return standIn(ctx).faults.failAfter.has(name) ? SERVER_ERROR : { status: 200, body: reply };
  } catch (error) {
    if (error instanceof Rejection)
      return failure(error.status, 'invalid_request_error', error.message, error.code);
    throw error;
  }
}

/** As at Stripe, a key replays its first answer for a day, even a 500, and is then forgotten. */
async function performOnce(ctx: Context, name: string, call: FastifyRequest): Promise<Answer> {
  const id = `key_${String(call.headers['idempotency-key'] ?? newObjectId('unsent'))}`;
  const request = JSON.stringify([call.url, call.body]);
  const first = await read(ctx, 'key', id);
  if (first && first.expiresAt > ctx.clock.now().getTime())
    return first.request === request
      ? first
      : failure(400, 'idempotency_error', 'This key was used with other parameters.');
  return keep(ctx, 'key', {
    id,
    request,
    expiresAt: ctx.clock.after(DAY).getTime(),
    ...(await perform(ctx, name, call)),
  });
}

/** Listens on loopback, and points the real SDK at itself. */
export async function startStandIn(ctx: Context, receiver: FastifyInstance): Promise<void> {
  const { api, faults } = Object.assign(standIn(ctx), { receiver });
  const secretKey = `sk_test_${sign(ctx, 'test-processor')}`;
  api.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, form: string, done) => done(null, Object.fromEntries(new URLSearchParams(form))),
  );
  for (const name of Object.keys(OPERATIONS)) {
    const [method = '', url = ''] = name.split(' ');
    const answer = async (request: FastifyRequest): Promise<Answer> => {
      if (request.headers.authorization !== `Bearer ${secretKey}`)
        return failure(401, 'invalid_request_error', 'Invalid API key.');
      if (faults.failBefore.has(name)) return SERVER_ERROR;
      return method === 'GET'
        ? perform(ctx, name, request)
        : alone(ctx, (ctx) => performOnce(ctx, name, request));
    };
    api.route({
      method,
      url,
      async handler(request, reply) {
        if (faults.cutOff) return void request.socket.destroy();
        const { status, body } = await answer(request);
        return reply.code(status).send(body);
      },
    });
  }
  await api.listen({ host: '127.0.0.1', port: 0 });
  connectPayments(ctx, {
    secretKey,
    webhookSecrets: {
      payments: webhookSecret(ctx, 'payments'),
      accounts: webhookSecret(ctx, 'accounts'),
      payouts: webhookSecret(ctx, 'payouts'),
    },
    loopbackPort: (api.server.address() as AddressInfo).port,
  });
}

async function deliver(ctx: Context, kind: WebhookKind, event: object): Promise<void> {
  const { receiver, faults } = standIn(ctx);
  if (faults.loseWebhooks || faults.cutOff) return;
  const { default: Stripe } = await import('stripe');
  const payload = JSON.stringify({ id: newObjectId('evt'), livemode: false, ...event });
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: webhookSecret(ctx, kind) });
  await receiver?.inject({
    method: 'POST',
    url: webhookPath(kind),
    payload,
    headers: { 'content-type': 'application/json', 'stripe-signature': signature },
  });
}

export function sendPaymentEvent(
  ctx: Context,
  type: string,
  object: Kept['pi' | 'dp' | 're' | 'tr'],
): Promise<void> {
  return deliver(ctx, 'payments', { object: 'event', type, data: { object } });
}

export async function setAccountActive(ctx: Context, id: string, active: boolean): Promise<void> {
  await keep(ctx, 'acct', { id, active });
  await deliver(ctx, 'accounts', {
    object: 'v2.core.event',
    type: 'v2.core.account[configuration.recipient].capability_status_updated',
    related_object: { id, type: 'v2.core.account', url: `/v2/core/accounts/${id}` },
  });
}

/** Plays a seller's bank, which takes or refuses a payout from their balance. */
export async function payOutToBank(ctx: Context, account: string, failure: string | null): Promise<void> {
  const status = failure ? 'failed' : 'paid';
  const object = await keep(
    ctx,
    'po',
    { id: newObjectId('po'), object: 'payout', status, failure_message: failure },
    account,
  );
  if (failure)
    await deliver(ctx, 'payouts', { object: 'event', type: 'payout.failed', account, data: { object } });
}
