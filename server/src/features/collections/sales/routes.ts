import { saleRoutes } from '@vitrine/domain/collections/sales';
import { handle } from '#platform/http/handler.ts';
import { getSales, recordSale, undoSale } from './service.ts';

export const routes = [
  handle(saleRoutes.record, ({ ctx, viewer, params, body }) => recordSale(ctx, viewer.id, params.id, body)),
  handle(saleRoutes.ofItem, ({ ctx, viewer, params, query }) => getSales(ctx, viewer.id, params.id, query)),
  handle(saleRoutes.undo, ({ ctx, viewer, params }) => undoSale(ctx, viewer.id, params.id)),
];
