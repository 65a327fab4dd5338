import { valueRoutes } from '@vitrine/domain/collections/values';
import { handle } from '#platform/http/handler.ts';
import { getItemValues, getReturns, getWorthHistory } from './service.ts';

export const routes = [
  handle(valueRoutes.ofItem, ({ ctx, viewer, params, query }) =>
    getItemValues(ctx, viewer.id, params.id, query),
  ),
  handle(valueRoutes.history, ({ ctx, viewer, query }) => getWorthHistory(ctx, viewer.id, query)),
  handle(valueRoutes.returns, ({ ctx, viewer, query }) => getReturns(ctx, viewer.id, query)),
];
