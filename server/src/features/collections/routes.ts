import { collectionRoutes } from '@vitrine/domain/collections/collections';
import { handle } from '#platform/http/handler.ts';
import { arrangeCollections } from './shelves/service.ts';
import { scopeOf } from './scope.ts';
import * as collections from './service.ts';

export const routes = [
  handle(collectionRoutes.create, ({ ctx, viewer, body }) =>
    collections.createCollection(ctx, viewer.id, body),
  ),
  handle(collectionRoutes.get, ({ ctx, viewer, params, query }) =>
    collections.getCollection(ctx, scopeOf(viewer, query), params.id),
  ),
  handle(collectionRoutes.edit, ({ ctx, viewer, params, body }) =>
    collections.editCollection(ctx, viewer.id, params.id, body),
  ),
  handle(collectionRoutes.trash, ({ ctx, viewer, params }) =>
    collections.trashCollection(ctx, viewer.id, params.id),
  ),
  handle(collectionRoutes.renewLink, ({ ctx, viewer, params }) =>
    collections.renewLink(ctx, viewer.id, params.id),
  ),
  handle(collectionRoutes.arrange, ({ ctx, viewer, body }) => arrangeCollections(ctx, viewer.id, body)),
  handle(collectionRoutes.ofUser, ({ ctx, viewer, params, query }) =>
    collections.listCollectionsOf(ctx, scopeOf(viewer, query), params.id, query),
  ),
];
