import { joinLive, leaveLive, liveRoutes, sendLiveComment } from '@vitrine/domain/social/live';
import { liveRelay } from '#adapters/live_relay.ts';
import { handle } from '#platform/http/handler.ts';
import { onEvent } from '#platform/realtime/realtime.ts';
import { comment, join, leave } from './audience_service.ts';
import * as lives from './service.ts';
import { connectStream } from './stream_service.ts';

export const routes = [
  handle(liveRoutes.relay, ({ ctx }) => ({ available: liveRelay(ctx).available })),
  handle(liveRoutes.start, ({ ctx, viewer, body }) => lives.startLive(ctx, viewer.id, body)),
  handle(liveRoutes.followed, ({ ctx, viewer, query }) => lives.listFollowedLives(ctx, viewer.id, query)),
  handle(liveRoutes.get, ({ ctx, viewer, params }) => lives.getLive(ctx, viewer.id, params.id)),
  handle(liveRoutes.end, ({ ctx, viewer, params }) => lives.endOwnLive(ctx, viewer.id, params.id)),
  ...(['publish', 'watch'] as const).map((role) =>
    handle(liveRoutes[role], ({ ctx, viewer, params, body }) =>
      connectStream(ctx, role, { liveId: params.id, userId: viewer.id }, body.sdp),
    ),
  ),
];

export const events = [
  onEvent(joinLive, ({ ctx, viewer, payload }) => join(ctx, { ...payload, userId: viewer.id })),
  onEvent(leaveLive, ({ ctx, viewer, payload }) =>
    leave(ctx, { ...payload, userId: viewer.id }).then(() => null),
  ),
  onEvent(sendLiveComment, ({ ctx, viewer, payload: { liveId, text } }) =>
    comment(ctx, { liveId, userId: viewer.id }, text),
  ),
];
