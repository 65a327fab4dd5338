import { addingRoutes } from '@vitrine/domain/collections/adding/adding';
import { handle } from '#platform/http/handler.ts';
import { addCopy, suggestValues } from './service.ts';

export const routes = [
  handle(addingRoutes.earlierValues, ({ ctx, viewer, params }) =>
    suggestValues(ctx, viewer.id, params.field),
  ),
  handle(addingRoutes.addCopy, ({ ctx, viewer, params }) => addCopy(ctx, viewer.id, params.id)),
];
