import { pricingRoutes } from '@vitrine/domain/collections/pricing';
import { handle } from '#platform/http/handler.ts';
import { applyPrices, previewPrices } from './service.ts';

export const routes = [
  handle(pricingRoutes.previewPrices, ({ ctx, viewer, body }) => previewPrices(ctx, viewer.id, body)),
  handle(pricingRoutes.applyPrices, ({ ctx, viewer, body }) => applyPrices(ctx, viewer.id, body)),
];
