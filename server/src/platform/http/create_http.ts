import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import type { Config } from '../startup/config.ts';
import { invalid, notFound } from './errors.ts';
import { refuseUnreadable, toApiError } from './error_reply.ts';
import { isLoopbackUrl } from './loopback.ts';
import { serveOpenApi } from './openapi.ts';
import { servePhoneLinks } from './phone_links.ts';
import { serveWebApp } from './web_app.ts';

/** Fits the ids of 100,000 items. */
const MAX_JSON_BYTES = 5 * 1024 * 1024;

export async function createHttp(config: Config, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.mode === 'deployment' && config.TRUST_PROXY,
    forceCloseConnections: 'idle',
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (error, _request, reply: FastifyReply) =>
      void reply.code(422).send(invalid('invalid', error.message).body),
  });

  // Many clients send a JSON content type with no body on PUT and DELETE.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff').header('referrer-policy', 'no-referrer');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, never its URL, which can hold a link key or a signature.
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = toApiError(error, request.log);
    if (typeof body.retryAfterSeconds === 'number') reply.header('retry-after', body.retryAfterSeconds);
    return reply
      .code(status)
      .removeHeader('content-disposition')
      .header('cache-control', 'no-store')
      .type('application/json; charset=utf-8')
      .send(body);
  });
  app.setNotFoundHandler((_request, reply) => reply.code(404).send(notFound('page').body));

  await app.register(multipart);
  // Metro serves the app from another port while it is being developed.
  if (config.mode !== 'deployment') {
    await app.register(cors, {
      origin: (origin, done) => done(null, origin !== undefined && isLoopbackUrl(origin)),
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await serveOpenApi(app);
  await serveWebApp(app, config);
  servePhoneLinks(app, config);
  return app;
}
