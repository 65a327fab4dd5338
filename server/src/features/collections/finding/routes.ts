import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { handle } from '#platform/http/handler.ts';
import { scopeOf } from '../scope.ts';
import * as finding from './service.ts';

export const routes = [
  handle(itemSearchRoutes.inCollection, ({ ctx, viewer, params, query }) =>
    finding.findInCollection(ctx, scopeOf(viewer, query), params.id, query),
  ),
  handle(itemSearchRoutes.countInCollection, ({ ctx, viewer, params, query }) =>
    finding.countInCollection(ctx, scopeOf(viewer, query), params.id, query),
  ),
  handle(itemSearchRoutes.facetsInCollection, ({ ctx, viewer, params, query }) =>
    finding.facetsInCollection(ctx, scopeOf(viewer, query), params.id, query),
  ),
  handle(itemSearchRoutes.own, ({ ctx, viewer, query }) => finding.findOwn(ctx, viewer.id, query)),
  handle(itemSearchRoutes.order, ({ ctx, viewer, query }) => finding.orderOwn(ctx, viewer.id, query)),
  handle(itemSearchRoutes.countOwn, ({ ctx, viewer, query }) => finding.countOwn(ctx, viewer.id, query)),
  handle(itemSearchRoutes.facetsOwn, ({ ctx, viewer, query }) => finding.facetsOwn(ctx, viewer.id, query)),
  handle(itemSearchRoutes.ids, ({ ctx, viewer, query }) => finding.listOwnIds(ctx, viewer.id, query)),
  handle(itemSearchRoutes.copy, ({ ctx, viewer, query }) => finding.getCopyPart(ctx, viewer.id, query)),
  handle(itemSearchRoutes.index, ({ ctx, viewer, query }) => finding.getIndexPart(ctx, viewer.id, query)),
];
