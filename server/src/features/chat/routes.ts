import { chatRoutes, sendMessage } from '@vitrine/domain/social/chat';
import { handle } from '#platform/http/handler.ts';
import { onEvent } from '#platform/realtime/realtime.ts';
import * as conversations from './conversation_service.ts';
import { listMessages, postMessage } from './message_service.ts';

export const routes = [
  handle(chatRoutes.open, ({ ctx, viewer, body }) =>
    conversations.openConversation(ctx, viewer.id, body.userId),
  ),
  handle(chatRoutes.inbox, ({ ctx, viewer, query }) => conversations.listInbox(ctx, viewer.id, query)),
  handle(chatRoutes.unread, ({ ctx, viewer }) => conversations.countUnread(ctx, viewer.id)),
  handle(chatRoutes.get, ({ ctx, viewer, params }) =>
    conversations.getConversation(ctx, viewer.id, params.id),
  ),
  handle(chatRoutes.markRead, ({ ctx, viewer, params, body }) =>
    conversations.markRead(ctx, viewer.id, params.id, body.upToId),
  ),
  handle(chatRoutes.messages, ({ ctx, viewer, params, query }) =>
    listMessages(ctx, viewer.id, params.id, query),
  ),
  handle(chatRoutes.send, ({ ctx, viewer, params, body }) => postMessage(ctx, viewer, params.id, body)),
];

export const events = [
  onEvent(sendMessage, ({ ctx, viewer, payload }) =>
    postMessage(ctx, viewer, payload.conversationId, payload),
  ),
];
