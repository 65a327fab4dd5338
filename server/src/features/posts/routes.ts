import { postRoutes } from '@vitrine/domain/social/posts';
import { handle } from '#platform/http/handler.ts';
import * as posts from './service.ts';

export const routes = [
  handle(postRoutes.create, ({ ctx, viewer, body }) => posts.createPost(ctx, viewer.id, body)),
  handle(postRoutes.feed, ({ ctx, viewer, query }) => posts.listFeed(ctx, viewer.id, query)),
  handle(postRoutes.pickups, ({ ctx, viewer, params, query }) =>
    posts.listPickedUp(ctx, viewer.id, params.id, query),
  ),
  handle(postRoutes.ofUser, ({ ctx, viewer, params, query }) =>
    posts.listPosts(ctx, viewer.id, params.id, query),
  ),
  handle(postRoutes.get, ({ ctx, viewer, params }) => posts.getPost(ctx, viewer.id, params.id)),
  handle(postRoutes.delete, ({ ctx, viewer, params }) => posts.deleteOwnPost(ctx, viewer.id, params.id)),
  handle(postRoutes.like, ({ ctx, viewer, params }) => posts.setLiked(ctx, viewer.id, params.id, true)),
  handle(postRoutes.unlike, ({ ctx, viewer, params }) => posts.setLiked(ctx, viewer.id, params.id, false)),
];
