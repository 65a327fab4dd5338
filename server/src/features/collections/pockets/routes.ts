import { pocketRoutes } from '@vitrine/domain/collections/pockets';
import { handle } from '#platform/http/handler.ts';
import { scopeOf } from '../scope.ts';
import { planMoves, planRearrangement } from './plans.ts';
import { getBinderPages, rearrangePockets } from './service.ts';

export const routes = [
  handle(pocketRoutes.page, ({ ctx, viewer, params, query }) =>
    getBinderPages(ctx, scopeOf(viewer, query), params.id, query.page ?? 1),
  ),
  handle(pocketRoutes.move, ({ ctx, viewer, params, body }) =>
    rearrangePockets(ctx, viewer.id, params.id, (ctx, collection) => planMoves(ctx, collection, body.moves)),
  ),
  handle(pocketRoutes.rearrange, ({ ctx, viewer, params, body }) =>
    rearrangePockets(ctx, viewer.id, params.id, (ctx, collection) =>
      planRearrangement(ctx, collection, body),
    ),
  ),
];
