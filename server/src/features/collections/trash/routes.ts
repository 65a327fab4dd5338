import { trashRoutes } from '@vitrine/domain/collections/trash';
import { handle } from '#platform/http/handler.ts';
import { countTrash, eraseCollection, getTrash, restoreCollection } from './service.ts';

export const routes = [
  handle(trashRoutes.list, ({ ctx, viewer, query }) => getTrash(ctx, viewer.id, query)),
  handle(trashRoutes.count, ({ ctx, viewer, query }) => countTrash(ctx, viewer.id, query)),
  handle(trashRoutes.restoreCollection, ({ ctx, viewer, params }) =>
    restoreCollection(ctx, viewer.id, params.id),
  ),
  handle(trashRoutes.eraseCollection, ({ ctx, viewer, params }) =>
    eraseCollection(ctx, viewer.id, params.id),
  ),
];
