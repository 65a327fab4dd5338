import { favouriteRoutes } from '@vitrine/domain/collections/favourites';
import { handle } from '#platform/http/handler.ts';
import { scopeOf } from '../scope.ts';
import { addFavourite, getFavourites, removeFavourite } from './service.ts';

export const routes = [
  handle(favouriteRoutes.add, ({ ctx, viewer, params }) => addFavourite(ctx, viewer.id, params.id)),
  handle(favouriteRoutes.remove, ({ ctx, viewer, params }) => removeFavourite(ctx, viewer.id, params.id)),
  handle(favouriteRoutes.ofUser, async ({ ctx, viewer, params, query }) => ({
    items: await getFavourites(ctx, scopeOf(viewer, query), params.id),
    nextCursor: null,
  })),
];
