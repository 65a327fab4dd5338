import { bulkRoutes } from '@vitrine/domain/collections/bulk';
import { handle } from '#platform/http/handler.ts';
import { listPastActions } from '../undo/journal.ts';
import { mergeCollection } from '../merge/service.ts';
import { combineItems, previewCombining } from '../twins/service.ts';
import { summarise } from './selection.ts';
import { applyBulk } from './service.ts';
import { undoAction } from '../undo/service.ts';

export const routes = [
  handle(bulkRoutes.apply, ({ ctx, viewer, body }) => applyBulk(ctx, viewer.id, body)),
  handle(bulkRoutes.summarise, ({ ctx, viewer, body }) => summarise(ctx, viewer.id, body)),
  handle(bulkRoutes.merge, ({ ctx, viewer, params, body }) =>
    mergeCollection(ctx, viewer.id, params.id, body.intoId),
  ),
  handle(bulkRoutes.combinePreview, ({ ctx, viewer, params }) => previewCombining(ctx, viewer.id, params.id)),
  handle(bulkRoutes.combine, ({ ctx, viewer, params }) => combineItems(ctx, viewer.id, params.id)),
  handle(bulkRoutes.history, ({ ctx, viewer, query }) => listPastActions(ctx, viewer.id, query)),
  handle(bulkRoutes.undo, ({ ctx, viewer, params }) => undoAction(ctx, viewer.id, params.id)),
];
