import { LIVE_LINK } from '@vitrine/domain/social/live';
import { publicPageRoutes } from '@vitrine/domain/social/public_pages';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../startup/config.ts';

/** Exactly one id, so that a page's pictures still open in the browser. */
const PAGES = [...Object.values(publicPageRoutes).map(({ page }) => page.path), LIVE_LINK].map((path) => ({
  '/': path.replace(':id', '?'.repeat(36)),
}));

/** Tells iOS and Android which app may open this server's public pages. Without its settings, none may. */
export function servePhoneLinks(app: FastifyInstance, config: Config): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = config;
  const serve = (name: string, content: object): void =>
    void app.get(`/.well-known/${name}`, { schema: { hide: true } }, () => content);

  if (APPLE_TEAM_ID) {
    serve('apple-app-site-association', {
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: PAGES }] },
    });
  }
  if (ANDROID_CERT_SHA256) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
