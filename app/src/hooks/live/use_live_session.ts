import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { notificationCreated } from '@vitrine/domain/core/notifications';
import {
  joinLive,
  leaveLive,
  LIVE_HEARTBEAT_MS,
  liveChanged,
  liveCommented,
  liveRoutes,
  liveViewersChanged,
  sendLiveComment,
  type LiveComment,
  type LiveSession,
} from '@vitrine/domain/social/live';
import { useEffect, useState } from 'react';
import { queryKeyOf, useApiQuery } from '@/hooks/use_api';
import { useServerEvent } from '@/hooks/use_server_event';
import { send, whenConnected } from '@/services/api/socket';
import { isRefusal } from '@/utils/request_error';

const COMMENTS_KEPT = 50;

/** Keeps this person in the live for as long as it is mounted. */
export function useLiveSession(liveId: string): UseQueryResult<LiveSession> {
  const client = useQueryClient();
  const query = useApiQuery(liveRoutes.get, { params: { id: liveId } }, { staleTime: 0 });
  const { refetch } = query;
  const isOver = query.data?.status === 'ended' || isRefusal(query.error);

  useEffect(() => {
    if (isOver) return;
    const beat = (): void =>
      void send(joinLive, { liveId }).then(
        (live) => client.setQueryData(keyOf(liveId), live),
        (error) => void (isRefusal(error) && refetch()),
      );
    const timer = setInterval(beat, LIVE_HEARTBEAT_MS);
    const stopRejoining = whenConnected(beat);
    return () => {
      clearInterval(timer);
      stopRejoining();
      // Unheard, the server lets the place lapse.
      send(leaveLive, { liveId }).catch(() => undefined);
    };
  }, [client, liveId, isOver, refetch]);

  useServerEvent(liveChanged, (changed) => changed.liveId === liveId && void refetch());
  useServerEvent(liveViewersChanged, ({ liveId: id, ...counts }) =>
    client.setQueryData<LiveSession>(keyOf(id), (live) => live && { ...live, ...counts }),
  );
  return query;
}

function keyOf(id: string): readonly unknown[] {
  return queryKeyOf(liveRoutes.get, { params: { id } });
}

/** What a host is told when a moderator removes the live that they have open. */
export function useRemovalNotice(liveId: string): string | undefined {
  const [notice, setNotice] = useState<string>();
  useServerEvent(notificationCreated, ({ kind, refId, text }) => {
    if (kind === 'removed' && refId === liveId) setNotice(text);
  });
  return notice;
}

/** Newest first. */
export function useLiveComments(liveId: string): LiveComment[] {
  const [comments, setComments] = useState<LiveComment[]>([]);
  useServerEvent(liveCommented, (comment) => {
    if (comment.liveId === liveId) setComments((earlier) => [comment, ...earlier].slice(0, COMMENTS_KEPT));
  });
  return comments;
}

export function commentOnLive(liveId: string, text: string): Promise<LiveComment> {
  return send(sendLiveComment, { liveId, text });
}
