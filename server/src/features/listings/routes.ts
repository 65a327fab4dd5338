import { basketRoutes, shopRoutes } from '@vitrine/domain/market/baskets';
import { listingChoices } from '@vitrine/domain/market/listing_choices';
import { listingRoutes } from '@vitrine/domain/market/listings';
import { scopeOf } from '#features/collections/public.ts';
import { handle } from '#platform/http/handler.ts';
import { changeBasket, getBasket, listBaskets } from './baskets.ts';
import { placeBid } from './bidding.ts';
import { cancelListing, createListing, editListing, listAtAskingPrices } from './selling.ts';
import { getListing, listListings, markListing } from './service.ts';
import { changeShop, findShop } from './shop_repository.ts';
import { listChoices } from './browse_repository.ts';

export const routes = [
  handle(basketRoutes.list, ({ ctx, viewer, query }) => listBaskets(ctx, viewer.id, query)),
  handle(basketRoutes.get, ({ ctx, viewer, params }) => getBasket(ctx, viewer.id, params.id)),
  handle(basketRoutes.change, ({ ctx, viewer, params, body }) =>
    changeBasket(ctx, viewer.id, params.id, body),
  ),
  handle(shopRoutes.get, ({ ctx, viewer }) => findShop(ctx.db, viewer.id)),
  handle(shopRoutes.change, ({ ctx, viewer, body }) => changeShop(ctx.db, viewer.id, body)),
  handle(listingRoutes.list, ({ ctx, viewer, query }) =>
    listListings(ctx, scopeOf(viewer, query).viewerId, query),
  ),
  handle(listingChoices, ({ ctx, viewer, query }) => listChoices(ctx.db, viewer?.id ?? null, query)),
  handle(listingRoutes.get, ({ ctx, viewer, params }) => getListing(ctx, viewer?.id ?? null, params.id)),
  handle(listingRoutes.create, ({ ctx, viewer, body }) => createListing(ctx, viewer.id, body)),
  handle(listingRoutes.createMany, ({ ctx, viewer, body }) => listAtAskingPrices(ctx, viewer.id, body)),
  handle(listingRoutes.edit, ({ ctx, viewer, params, body }) => editListing(ctx, viewer.id, params.id, body)),
  handle(listingRoutes.cancel, ({ ctx, viewer, params }) => cancelListing(ctx, viewer.id, params.id)),
  handle(listingRoutes.bid, ({ ctx, viewer, params, body, request }) =>
    placeBid(ctx, viewer.id, params.id, body.amountCents, request.headers['idempotency-key']?.toString()),
  ),
  handle(listingRoutes.save, ({ ctx, viewer, params }) =>
    markListing(ctx, viewer.id, params.id, 'saved', true),
  ),
  handle(listingRoutes.unsave, ({ ctx, viewer, params }) =>
    markListing(ctx, viewer.id, params.id, 'saved', false),
  ),
  handle(listingRoutes.watch, ({ ctx, viewer, params }) =>
    markListing(ctx, viewer.id, params.id, 'watching', true),
  ),
  handle(listingRoutes.unwatch, ({ ctx, viewer, params }) =>
    markListing(ctx, viewer.id, params.id, 'watching', false),
  ),
];
