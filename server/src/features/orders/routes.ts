import { orderRoutes } from '@vitrine/domain/market/orders';
import { PROCESSOR_CALLS } from '#features/payouts/public.ts';
import { handle } from '#platform/http/handler.ts';
import { checkout } from './checkout.ts';
import * as orders from './service.ts';

const limited = { rateLimit: PROCESSOR_CALLS };

export const routes = [
  handle(orderRoutes.checkout, ({ ctx, viewer, body }) => checkout(ctx, viewer.id, body), limited),
  handle(orderRoutes.get, ({ ctx, viewer, params }) => orders.getOrder(ctx, viewer.id, params.id)),
  handle(
    orderRoutes.refresh,
    ({ ctx, viewer, params }) => orders.refreshOrder(ctx, viewer.id, params.id),
    limited,
  ),
  handle(orderRoutes.ship, ({ ctx, viewer, params, body }) =>
    orders.shipOrder(ctx, viewer.id, params.id, body),
  ),
  handle(
    orderRoutes.receive,
    ({ ctx, viewer, params }) => orders.receiveOrder(ctx, viewer.id, params.id),
    limited,
  ),
  handle(orderRoutes.dispute, ({ ctx, viewer, params, body }) =>
    orders.disputeOrder(ctx, viewer.id, params.id, body.reason),
  ),
  handle(
    orderRoutes.cancel,
    ({ ctx, viewer, params }) => orders.cancelOrder(ctx, viewer.id, params.id),
    limited,
  ),
  handle(orderRoutes.addToCollection, ({ ctx, viewer, params, body }) =>
    orders.addToCollection(ctx, viewer.id, params.id, body.collectionId),
  ),
  handle(orderRoutes.disputed, ({ ctx, viewer, query }) => orders.listDisputes(ctx, viewer.id, query)),
  handle(orderRoutes.settle, ({ ctx, viewer, params, body }) =>
    orders.settleDispute(ctx, viewer.id, params.id, body.outcome),
  ),
];
