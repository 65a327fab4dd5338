import { blockingRoutes } from '@vitrine/domain/social/blocking';
import { sharingRoutes } from '@vitrine/domain/social/sharing';
import { scopeOf } from '#features/collections/public.ts';
import { handle } from '#platform/http/handler.ts';
import * as audience from './audience_service.ts';
import * as follows from './follow_service.ts';
import { rememberViewer } from './pages/page_viewer.ts';
import * as reactions from './reaction_service.ts';

export const routes = [
  handle(sharingRoutes.follow, ({ ctx, viewer, params, query }) =>
    follows.followCollection(ctx, viewer.id, params.id, query.key),
  ),
  handle(sharingRoutes.unfollow, ({ ctx, viewer, params }) =>
    follows.unfollowCollection(ctx, viewer.id, params.id),
  ),
  handle(sharingRoutes.visit, ({ ctx, viewer, params, query }) =>
    follows.recordVisit(ctx, viewer.id, params.id, query.key),
  ),
  handle(sharingRoutes.followed, ({ ctx, viewer, query }) => follows.listFollowed(ctx, viewer.id, query)),
  handle(sharingRoutes.followers, ({ ctx, viewer, params, query }) =>
    audience.listFollowers(ctx, viewer.id, params.id, query),
  ),
  handle(sharingRoutes.removeFollower, ({ ctx, viewer, params }) =>
    audience.removeFollower(ctx, viewer.id, params.id, params.userId),
  ),
  handle(blockingRoutes.linksFollowed, ({ ctx, viewer, params }) =>
    audience.listLinksFollowed(ctx, viewer.id, params.id),
  ),
  handle(blockingRoutes.rememberViewer, ({ ctx, reply, session }) => rememberViewer(ctx, reply, session.id)),
  handle(sharingRoutes.likers, ({ ctx, viewer, params, query }) =>
    audience.listLikers(ctx, viewer.id, params.id, query),
  ),
  handle(sharingRoutes.reactions, ({ ctx, viewer, params, query }) =>
    reactions.getReactions(ctx, scopeOf(viewer, query), params.id),
  ),
  handle(sharingRoutes.like, ({ ctx, viewer, params, query }) =>
    reactions.like(ctx, viewer.id, params.id, query.key),
  ),
  handle(sharingRoutes.unlike, ({ ctx, viewer, params }) => reactions.unlike(ctx, viewer.id, params.id)),
  handle(sharingRoutes.vote, ({ ctx, viewer, params, query, body }) =>
    reactions.vote(ctx, viewer.id, params.id, body.rarity, query.key),
  ),
  handle(sharingRoutes.unvote, ({ ctx, viewer, params }) => reactions.unvote(ctx, viewer.id, params.id)),
];
