import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../startup/config.ts';
import { notFound, unavailable } from './errors.ts';
import { WEB_APP_DIR } from '../package_files.ts';

/** The session token is in localStorage on the web, so no script but ours, and Stripe's, may run. */
function contentSecurityPolicy(config: Config): string {
  const stripe = (sources: string): string => (config.STRIPE_SECRET_KEY ? ` ${sources}` : '');
  return [
    "default-src 'self'",
    `script-src 'self' 'wasm-unsafe-eval'${stripe('https://js.stripe.com https://*.js.stripe.com')}`,
    `connect-src 'self' blob: data:${stripe('https://api.stripe.com')}`,
    `frame-src 'self'${stripe('https://js.stripe.com https://*.js.stripe.com https://hooks.stripe.com')}`,
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob: data:",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

const BUILT_FILE = /\.(js|css|json|map|wasm|woff2|ttf|png|svg|ico)$/;
const HASHED_NAME = /^_expo\/static\/|[-.][0-9a-f]{32}\./;

export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  const policy = contentSecurityPolicy(config);
  const hidden = { schema: { hide: true } };
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  for (const entrance of ['/', '/app'])
    app.get(entrance, hidden, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    // Anything else is a screen's link, and opens the app's shell.
    const file = BUILT_FILE.test(request.params['*']) ? request.params['*'] : 'index.html';
    if (!existsSync(WEB_APP_DIR))
      throw unavailable('no_web_app', 'The web app has not been built. Start the server with "npm start".');
    if (file.includes('\0') || file.includes('..')) throw notFound('page');
    if (file === 'service_worker.js') reply.header('service-worker-allowed', '/app');
    return reply
      .header('content-security-policy', policy)
      .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
}
