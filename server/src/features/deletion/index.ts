import { deletionRoutes } from '@vitrine/domain/safety/deletion';
import type { Area } from '#platform/area.ts';
import { handle } from '#platform/http/handler.ts';
import { getRequest, purgeDueAccounts, recordRequests, requestDeletion } from './service.ts';
import { policies } from './policies.ts';

export const deletionArea: Area = {
  policies,
  routes: [
    handle(deletionRoutes.request, ({ ctx, viewer }) => requestDeletion(ctx, viewer.id)),
    handle(deletionRoutes.get, ({ ctx, viewer }) => getRequest(ctx, viewer.id)),
  ],
  sweeps: [recordRequests, purgeDueAccounts],
  // Before any sweep runs, so that a deleted bidder wins no auction after a restore.
  async start(ctx) {
    while ((await recordRequests(ctx)) > 0);
  },
};
