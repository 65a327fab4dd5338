import { storyRoutes } from '@vitrine/domain/social/stories';
import { handle } from '#platform/http/handler.ts';
import * as stories from './service.ts';

export const routes = [
  handle(storyRoutes.create, ({ ctx, viewer, body }) => stories.createStory(ctx, viewer.id, body)),
  handle(storyRoutes.tray, ({ ctx, viewer, query }) => stories.listTray(ctx, viewer.id, query)),
  handle(storyRoutes.ofUser, ({ ctx, viewer, params }) => stories.storiesOf(ctx, viewer.id, params.id)),
  handle(storyRoutes.markSeen, ({ ctx, viewer, params }) => stories.markSeen(ctx, viewer.id, params.id)),
  handle(storyRoutes.delete, ({ ctx, viewer, params }) => stories.deleteOwnStory(ctx, viewer.id, params.id)),
];
