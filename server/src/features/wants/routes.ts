import { wantRoutes } from '@vitrine/domain/market/wants';
import { found } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { listSellers, listWanters } from './match_service.ts';
import * as wants from './service.ts';

export const routes = [
  handle(wantRoutes.create, ({ ctx, viewer, body }) => wants.addWant(ctx, viewer.id, body)),
  handle(wantRoutes.wantMissing, async ({ ctx, viewer, params, query }) => ({
    ids: await wants.wantMissing(ctx, viewer.id, params.id, query.variants),
  })),
  handle(wantRoutes.wantEntry, ({ ctx, viewer, params, body }) =>
    wants.wantEntry(ctx, viewer.id, params.id, body),
  ),
  handle(wantRoutes.list, ({ ctx, viewer, query }) => wants.listWants(ctx, viewer.id, 'open', query)),
  handle(wantRoutes.all, async ({ ctx, viewer }) => ({ wants: await wants.listAllWants(ctx, viewer.id) })),
  handle(wantRoutes.closed, ({ ctx, viewer, query }) => wants.listWants(ctx, viewer.id, 'closed', query)),
  handle(wantRoutes.edit, ({ ctx, viewer, params, body }) => wants.editWant(ctx, viewer.id, params.id, body)),
  handle(wantRoutes.remove, ({ ctx, viewer, params }) => wants.removeWant(ctx, viewer.id, params.id)),
  handle(wantRoutes.removeMany, ({ ctx, viewer, body }) => wants.removeWants(ctx, viewer.id, body.ids)),
  handle(wantRoutes.reopen, ({ ctx, viewer, body }) => wants.reopenWants(ctx, viewer.id, body.ids)),
  handle(wantRoutes.ofUser, async ({ ctx, viewer, params, query }) =>
    found(await wants.publicWantsOf(ctx, viewer?.id ?? null, params.id, query), 'want list'),
  ),
  handle(wantRoutes.matches, ({ ctx, viewer, query }) => listSellers(ctx, viewer.id, query)),
  handle(wantRoutes.wanters, ({ ctx, viewer, query }) => listWanters(ctx, viewer.id, query)),
  handle(wantRoutes.ofItem, ({ ctx, viewer, params, query }) =>
    wants.wantsOfItem(ctx, viewer.id, params.id, query.key),
  ),
];
