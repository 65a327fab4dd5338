import { activityRoutes } from '@vitrine/domain/market/activity';
import { listingsOfInterest, listingView } from '#features/listings/public.ts';
import { listOrdersOf, orderView } from '#features/orders/public.ts';
import type { Area } from '#platform/area.ts';
import { handle } from '#platform/http/handler.ts';
import { pageById } from '#platform/http/paging.ts';

export const activityArea: Area = {
  routes: [
    handle(activityRoutes.list, ({ ctx, viewer, query: { segment, ...page } }) => {
      if (segment === 'purchases' || segment === 'sold') {
        const side = segment === 'sold' ? 'sellerId' : 'buyerId';
        return pageById(
          page,
          (slice) => listOrdersOf(ctx.db, side, viewer.id, slice),
          (row) => orderView(ctx, viewer.id, row),
        );
      }
      return pageById(
        page,
        (slice) => listingsOfInterest(ctx.db, viewer.id, segment, slice),
        (row) => listingView(ctx, viewer.id, row),
      );
    }),
  ],
};
