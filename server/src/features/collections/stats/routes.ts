import { statsRoutes } from '@vitrine/domain/collections/stats';
import { handle } from '#platform/http/handler.ts';
import { getStats } from './service.ts';

export const routes = [
  handle(statsRoutes.ofCollection, ({ ctx, viewer, params }) => getStats(ctx, viewer.id, params.id)),
  handle(statsRoutes.own, ({ ctx, viewer }) => getStats(ctx, viewer.id)),
];
