import { trashRoutes } from '@vitrine/domain/trash';
import { handle } from '#platform/http/handler.ts';
import { getTrash, restoreCollection } from './service.ts';

export const routes = [
  handle(trashRoutes.list, ({ ctx, viewer, query }) => getTrash(ctx, viewer.id, query)),
  handle(trashRoutes.restoreCollection, ({ ctx, viewer, params }) =>
    restoreCollection(ctx, viewer.id, params.id),
  ),
];
