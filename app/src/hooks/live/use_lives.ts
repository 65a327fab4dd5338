import { liveChanged, liveRoutes, type LiveSession } from '@vitrine/domain/social/live';
import { useApiPages, type PagedQuery } from '@/hooks/use_api';
import { useServerEvent } from '@/hooks/use_server_event';

export function useFollowedLives(): PagedQuery<LiveSession> {
  const lives = useApiPages(liveRoutes.followed, {}, { refetchInterval: 60_000 });
  useServerEvent(liveChanged, () => void lives.refetch());
  return lives;
}
