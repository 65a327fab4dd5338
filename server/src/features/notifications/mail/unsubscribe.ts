import type { MailList } from '@vitrine/domain/core/notifications';
import type { FastifyInstance } from 'fastify';
import type { Context } from '#platform/context.ts';
import { noticePage } from '#platform/http/notice_page.ts';
import { isSigned } from '#platform/signing.ts';
import { findRecipient } from './settings_repository.ts';
import { changeMailSettings } from './settings_service.ts';
import { signed, type Subscription } from './unsubscribe_link.ts';

const LIST_NAMES: Record<MailList, string> = { alerts: 'alerts by email', digest: 'the weekly digest' };
const SETTINGS_LINK = '<a href="/app/settings/notifications">Open notification settings</a>';

/** RFC 8058: a POST needs no session and no question. A GET only asks, since mail scanners follow links. */
export function serveUnsubscribe(app: FastifyInstance, ctx: Context): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
  app.route<{ Params: Subscription & { signature: string } }>({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:list/:userId/:signature',
    schema: { hide: true },
    async handler({ method, params }, reply) {
      const { userId, list, signature } = params;
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
      if (!isSigned(ctx, signed(params), signature)) {
        reply.code(404);
        return noticePage(
          'This link is not complete',
          `<p>You can turn mail off in the app.</p>${SETTINGS_LINK}`,
        );
      }
      if (method !== 'POST')
        return noticePage(
          `Stop ${LIST_NAMES[list]}?`,
          '<form method="post"><button>Unsubscribe</button></form>',
        );
      if (await findRecipient(ctx.db, userId)) await changeMailSettings(ctx, userId, { [list]: false });
      return noticePage('Unsubscribed', `<p>You no longer get ${LIST_NAMES[list]}.</p>${SETTINGS_LINK}`);
    },
  });
}
