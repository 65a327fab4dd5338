import { bulkRoutes } from '@vitrine/domain/bulk';
import { handle } from '#platform/http/handler.ts';
import { applyBulk } from './service.ts';

export const routes = [
  handle(bulkRoutes.apply, async ({ ctx, viewer, body }) => ({
    count: await applyBulk(ctx, viewer.id, body),
  })),
];
