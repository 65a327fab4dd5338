import { suggestionRoutes } from '@vitrine/domain/suggestions';
import { handle } from '#platform/http/handler.ts';
import { suggestCollectors } from './suggestion_service.ts';

export const routes = [
  handle(suggestionRoutes.list, ({ ctx, viewer, query }) => suggestCollectors(ctx, viewer.id, query)),
];
