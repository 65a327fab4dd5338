import { discoverRoutes } from '@vitrine/domain/social/discover';
import { suggestionRoutes } from '@vitrine/domain/social/suggestions';
import { handle } from '#platform/http/handler.ts';
import { getShelves, search } from './service.ts';
import { suggestCollections, suggestCollectors } from './suggestion_service.ts';

export const routes = [
  handle(discoverRoutes.search, ({ ctx, viewer, query }) => search(ctx, viewer?.id ?? null, query)),
  handle(discoverRoutes.shelves, ({ ctx, viewer }) => getShelves(ctx, viewer.id)),
  handle(suggestionRoutes.list, ({ ctx, viewer, query }) => suggestCollectors(ctx, viewer.id, query)),
  handle(suggestionRoutes.collections, ({ ctx, viewer }) => suggestCollections(ctx, viewer.id)),
];
