import { offerRoutes } from '@vitrine/domain/market/offers';
import { handle } from '#platform/http/handler.ts';
import { acceptOffer } from './accepting.ts';
import { listPieces, quoteOffer } from './picking.ts';
import { getOffer, listOffers } from './reading.ts';
import { counterOffer, sendOffer, turnDown } from './service.ts';

export const routes = [
  handle(offerRoutes.list, ({ ctx, viewer, query }) => listOffers(ctx, viewer.id, query)),
  handle(offerRoutes.get, ({ ctx, viewer, params }) => getOffer(ctx, viewer.id, params.id)),
  handle(offerRoutes.pieces, ({ ctx, viewer, params, query }) =>
    listPieces(ctx, viewer.id, params.id, query),
  ),
  handle(offerRoutes.quote, ({ ctx, viewer, body }) => quoteOffer(ctx, viewer.id, body)),
  handle(offerRoutes.send, ({ ctx, viewer, body }) => sendOffer(ctx, viewer, body)),
  handle(offerRoutes.accept, ({ ctx, viewer, params }) => acceptOffer(ctx, viewer, params.id)),
  handle(offerRoutes.decline, ({ ctx, viewer, params }) => turnDown(ctx, viewer, params.id, 'declined')),
  handle(offerRoutes.withdraw, ({ ctx, viewer, params }) => turnDown(ctx, viewer, params.id, 'withdrawn')),
  handle(offerRoutes.counter, ({ ctx, viewer, params, body }) => counterOffer(ctx, viewer, params.id, body)),
];
