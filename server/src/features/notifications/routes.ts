import { notificationRoutes } from '@vitrine/domain/core/notifications';
import { handle } from '#platform/http/handler.ts';
import { markSeen } from './mail/alert_service.ts';
import { changeMailSettings, getMailSettings } from './mail/settings_service.ts';
import * as notifications from './service.ts';

export const routes = [
  handle(notificationRoutes.markRead, ({ ctx, viewer, body }) =>
    notifications.markRead(ctx, viewer.id, body.upToId),
  ),
  handle(notificationRoutes.markSeen, ({ ctx, viewer, body }) => markSeen(ctx, viewer.id, body.refId)),
  handle(notificationRoutes.mailSettings, ({ ctx, viewer }) => getMailSettings(ctx, viewer.id)),
  handle(notificationRoutes.changeMailSettings, ({ ctx, viewer, body }) =>
    changeMailSettings(ctx, viewer.id, body),
  ),
  handle(notificationRoutes.settings, ({ ctx, viewer }) => notifications.getSettings(ctx, viewer.id)),
  handle(notificationRoutes.changeSettings, ({ ctx, viewer, body }) =>
    notifications.changeSettings(ctx, viewer.id, body),
  ),
];
