import { deletionRoutes } from '@vitrine/domain/safety/deletion';
import type { Area } from '#platform/area.ts';
import { handle } from '#platform/http/handler.ts';
import { getRequest, purgeDueAccounts, requestDeletion } from './service.ts';
import { policies } from './policies.ts';

export const deletionArea: Area = {
  policies,
  routes: [
    handle(deletionRoutes.request, ({ ctx, viewer }) => requestDeletion(ctx, viewer.id)),
    handle(deletionRoutes.get, ({ ctx, viewer }) => getRequest(ctx, viewer.id)),
  ],
  sweeps: [purgeDueAccounts],
};
