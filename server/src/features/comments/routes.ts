import { SUBJECT_KINDS, type SubjectKind } from '@vitrine/domain/core/notification_kinds';
import { commentRoutes } from '@vitrine/domain/social/comments';
import { scopeOf } from '#features/collections/public.ts';
import { handle, type RouteHandler } from '#platform/http/handler.ts';
import * as comments from './service.ts';

function routesOn(kind: SubjectKind): RouteHandler[] {
  const { list, summary, create, close, reopen } = commentRoutes[kind];
  return [
    handle(list, ({ ctx, viewer, params: { id }, query }) =>
      comments.listComments(ctx, scopeOf(viewer, query), { kind, id }, query),
    ),
    handle(summary, ({ ctx, viewer, params: { id }, query }) =>
      comments.summariseComments(ctx, scopeOf(viewer, query), { kind, id }),
    ),
    handle(create, ({ ctx, viewer, params: { id }, query: { key }, body }) =>
      comments.addComment(ctx, { viewerId: viewer.id, key }, { kind, id }, body),
    ),
    handle(close, ({ ctx, viewer, params: { id } }) =>
      comments.setClosed(ctx, viewer.id, { kind, id }, true),
    ),
    handle(reopen, ({ ctx, viewer, params: { id } }) =>
      comments.setClosed(ctx, viewer.id, { kind, id }, false),
    ),
  ];
}

export const routes = [
  ...SUBJECT_KINDS.flatMap(routesOn),
  handle(commentRoutes.delete, ({ ctx, viewer, params }) =>
    comments.deleteComment(ctx, viewer.id, params.id),
  ),
];
