import { deletionRoutes } from '@vitrine/domain/safety/deletion';
import type { Area } from '#platform/area.ts';
import { handle } from '#platform/http/handler.ts';
import { getRequest, purgeDueAccounts, requestDeletion } from './service.ts';

export const deletionArea: Area = {
  routes: [
    handle(deletionRoutes.request, ({ ctx, viewer }) => requestDeletion(ctx, viewer.id)),
    handle(deletionRoutes.get, ({ ctx, viewer }) => getRequest(ctx, viewer.id)),
  ],
  sweeps: [purgeDueAccounts],
};
