import { itemSearchRoutes } from '@vitrine/domain/item_search';
import { handle } from '#platform/http/handler.ts';
import { scopeOf } from '../scope.ts';
import { findInCollection } from './service.ts';

export const routes = [
  handle(itemSearchRoutes.inCollection, ({ ctx, viewer, params, query }) =>
    findInCollection(ctx, scopeOf(viewer, query), params.id, query),
  ),
];
