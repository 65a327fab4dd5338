import { itemRoutes } from '@vitrine/domain/collections/items';
import { handle } from '#platform/http/handler.ts';
import { scopeOf } from '../scope.ts';
import * as items from './service.ts';

export const routes = [
  handle(itemRoutes.create, ({ ctx, viewer, body }) => items.createItem(ctx, viewer.id, body), {
    sharesCommit: true,
  }),
  handle(itemRoutes.get, ({ ctx, viewer, params, query }) =>
    items.getItem(ctx, scopeOf(viewer, query), params.id),
  ),
  handle(itemRoutes.edit, ({ ctx, viewer, params, body }) => items.editItem(ctx, viewer.id, params.id, body)),
  handle(itemRoutes.trash, ({ ctx, viewer, params }) => items.trashItem(ctx, viewer.id, params.id)),
];
