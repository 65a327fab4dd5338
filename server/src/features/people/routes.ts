import { peopleRoutes } from '@vitrine/domain/social/people';
import { handle } from '#platform/http/handler.ts';
import * as people from './service.ts';

export const routes = [
  handle(peopleRoutes.editProfile, ({ ctx, viewer, body }) => people.editProfile(ctx, viewer, body)),
  handle(peopleRoutes.get, ({ ctx, viewer, params }) => people.getPerson(ctx, viewer?.id ?? null, params.id)),
  ...(['followers', 'following'] as const).map((side) =>
    handle(peopleRoutes[side], ({ ctx, viewer, params, query }) =>
      people.listFollows(ctx, viewer?.id ?? null, params.id, side, query),
    ),
  ),
  handle(peopleRoutes.follow, ({ ctx, viewer, params }) => people.follow(ctx, viewer, params.id)),
  handle(peopleRoutes.unfollow, ({ ctx, viewer, params }) => people.unfollow(ctx, viewer, params.id)),
  handle(peopleRoutes.blocked, ({ ctx, viewer, query }) => people.listBlocked(ctx, viewer, query)),
  handle(peopleRoutes.block, ({ ctx, viewer, params }) => people.block(ctx, viewer, params.id)),
  handle(peopleRoutes.unblock, ({ ctx, viewer, params }) => people.unblock(ctx, viewer, params.id)),
];
