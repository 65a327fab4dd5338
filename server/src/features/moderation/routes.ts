import { moderationRoutes } from '@vitrine/domain/safety/moderation';
import { handle } from '#platform/http/handler.ts';
import { readRecord } from './record_service.ts';
import { decideReport, fileReport, listQueue } from './report_service.ts';
import { getNotice, liftSuspension, listSuspensions } from './suspension_service.ts';

export const routes = [
  handle(moderationRoutes.report, ({ ctx, viewer, body }) => fileReport(ctx, viewer.id, body)),
  handle(moderationRoutes.queue, ({ ctx, viewer, query }) => listQueue(ctx, viewer.id, query)),
  handle(moderationRoutes.decide, ({ ctx, viewer, params, body }) =>
    decideReport(ctx, viewer.id, params.id, body),
  ),
  handle(moderationRoutes.suspended, ({ ctx, query }) => listSuspensions(ctx, query)),
  handle(moderationRoutes.lift, ({ ctx, viewer, params }) => liftSuspension(ctx, viewer.id, params.id)),
  handle(moderationRoutes.notice, ({ ctx, viewer }) => getNotice(ctx, viewer.id)),
  handle(moderationRoutes.record, ({ ctx, viewer, query }) => readRecord(ctx, viewer.id, query)),
];
