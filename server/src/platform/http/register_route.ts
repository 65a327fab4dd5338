import { rm } from 'node:fs/promises';
import type { Route } from '@vitrine/domain/core/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { enforceRateLimit } from './rate_limit.ts';
import type { Context } from '../context.ts';
import { invalid, invalidInput, unauthenticated } from './errors.ts';
import { checkAccess, type Authenticate, type Session } from './viewer.ts';
import type { RouteHandler } from './handler.ts';
import { fingerprintOf, writeOnce } from './idempotency.ts';
import { describeRoute } from './openapi.ts';
import { rejectUnstorableText } from './storable_text.ts';
import { underWay } from './under_way.ts';
import { receiveUpload } from './upload.ts';
import { runnerFor } from './runner.ts';
import { jsonWriter } from './reply_json.ts';

function parse(schema: z.ZodType | undefined, sent: unknown): unknown {
  if (!schema) return undefined;
  rejectUnstorableText(sent);
  const parsed = schema.safeParse(sent ?? {});
  if (!parsed.success) throw invalidInput(parsed.error);
  return parsed.data;
}

function idempotencyKey(route: Route, request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key'];
  if (route.method === 'GET' || route.produces || typeof key !== 'string' || !key) return undefined;
  if (key.length > 255) throw invalid('invalid', 'An Idempotency-Key has at most 255 characters.');
  return key;
}

/** Every route passes through here: who is asking, what they sent, once only, and what may leave. */
export function registerRoute(
  app: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  handler: RouteHandler,
): void {
  const { route } = handler;
  const toJson = route.response ? jsonWriter(route.response) : () => '';

  async function identify(request: FastifyRequest): Promise<Session | undefined> {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await authenticate(ctx, token) : undefined;
    if (token && !session && !route.path.startsWith('/auth/'))
      throw unauthenticated('Your session has ended. Sign in again.');
    checkAccess(route.access, session);
    return session;
  }

  async function serve(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const session = await identify(request);
    const takesFile = route.upload && (!route.body || request.isMultipart());
    const input = {
      params: parse(route.params, request.params),
      query: parse(route.query, request.query),
      body: takesFile ? undefined : parse(route.body, request.body),
    };
    const key = idempotencyKey(route, request);
    if (handler.rateLimit && session) await enforceRateLimit(ctx, handler.rateLimit, session.authId);
    const file =
      takesFile && route.upload ? await receiveUpload(ctx, request, route.upload.maxBytes) : undefined;
    const call = { ctx, session, viewer: session?.user ?? null, ...input, file, request, reply };
    const run = async (ctx: Context): Promise<unknown> => handler.run({ ...call, ctx } as never);
    const runToJson = async (ctx: Context): Promise<string> => toJson(await run(ctx));
    const answer = (): Promise<string> => {
      const runner = runnerFor(ctx, handler, session);
      if (!key || !session || route.access === 'anyone') return runner(runToJson);
      const fingerprint = fingerprintOf([route.method, route.path, input, file?.bytes]);
      return writeOnce(ctx, { owner: { authId: session.authId, key }, fingerprint, run: runToJson }, runner);
    };

    try {
      if (route.produces) {
        reply.type(route.produces);
        return await run(ctx);
      }
      const json = await answer();
      reply.header('cache-control', 'no-store');
      if (!route.response) return reply.code(204).send();
      return reply
        .code(route.status ?? 200)
        .type('application/json; charset=utf-8')
        .send(json);
    } finally {
      if (file) await rm(file.path, { force: true });
    }
  }

  app.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    handler: (request, reply) => underWay(ctx, serve(request, reply)),
  });
}
