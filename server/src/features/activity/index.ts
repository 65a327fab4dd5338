import { notificationRoutes } from '@vitrine/domain/core/notifications';
import { activityRoutes } from '@vitrine/domain/market/activity';
import { reminderRoutes } from '@vitrine/domain/market/reminders';
import { listingsOfInterest, listingView } from '#features/listings/public.ts';
import { reactionAlerted } from '#features/notifications/public.ts';
import { listOrdersOf, orderView } from '#features/orders/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { handle } from '#platform/http/handler.ts';
import { pageById } from '#platform/http/paging.ts';
import { countUnread, listAlerts, pushAlert, sendDigests } from './alert_service.ts';
import { listReminders } from './reminder_service.ts';

export const activityArea: Area = {
  listeners: [on(reactionAlerted, pushAlert)],
  sweeps: [sendDigests],
  routes: [
    handle(notificationRoutes.list, ({ ctx, viewer, query }) => listAlerts(ctx, viewer.id, query)),
    handle(notificationRoutes.unread, ({ ctx, viewer }) => countUnread(ctx, viewer.id)),
    handle(reminderRoutes.list, ({ ctx, viewer }) => listReminders(ctx, viewer.id)),
    handle(activityRoutes.list, ({ ctx, viewer, query: { segment, ...page } }) => {
      if (segment === 'purchases' || segment === 'sold') {
        const side = segment === 'sold' ? 'sellerId' : 'buyerId';
        return pageById(
          page,
          (slice) => listOrdersOf(ctx.db, side, viewer.id, slice),
          (row) => orderView(ctx, viewer.id, row),
        );
      }
      return pageById(
        page,
        (slice) => listingsOfInterest(ctx.db, viewer.id, segment, slice),
        (row) => listingView(ctx, viewer.id, row),
      );
    }),
  ],
};
