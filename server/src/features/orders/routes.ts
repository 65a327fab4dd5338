import { orderNoteRoutes } from '@vitrine/domain/market/order_notes';
import { orderRoutes } from '@vitrine/domain/market/orders';
import { PROCESSOR_CALLS } from '#features/payouts/public.ts';
import { handle } from '#platform/http/handler.ts';
import { cancelOrder } from './cancelling.ts';
import { checkout } from './checkout.ts';
import { listDisputes, settleDispute } from './disputes.ts';
import { refundLines } from './missing_lines.ts';
import { addNote, listNotes } from './notes.ts';
import * as orders from './service.ts';
import { addToCollection } from './shelving.ts';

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
  handle(orderRoutes.cancel, ({ ctx, viewer, params }) => cancelOrder(ctx, viewer.id, params.id), limited),
  handle(
    orderRoutes.refundLines,
    ({ ctx, viewer, params, body }) => refundLines(ctx, viewer.id, params.id, body.positions),
    limited,
  ),
  handle(orderNoteRoutes.list, ({ ctx, viewer, params, query }) => listNotes(ctx, viewer, params.id, query)),
  handle(orderNoteRoutes.add, ({ ctx, viewer, params, body }) =>
    addNote(ctx, viewer.id, params.id, body.text),
  ),
  handle(orderRoutes.addToCollection, ({ ctx, viewer, params, body }) =>
    addToCollection(ctx, viewer.id, params.id, body),
  ),
  handle(orderRoutes.disputed, ({ ctx, viewer, query }) => listDisputes(ctx, viewer.id, query)),
  handle(orderRoutes.settle, ({ ctx, viewer, params, body }) =>
    settleDispute(ctx, viewer.id, params.id, body),
  ),
];
