import { liveRoutes } from '@vitrine/domain/social/live';
import { useApiMutation, useApiQuery, type ApiMutation } from '@/hooks/use_api';
import { useServerInfo } from '@/hooks/use_server_info';
import { hasWebRtc } from '@/services/media/webrtc';

export type LiveAbility = 'camera' | 'test_clip' | 'unavailable';

/** What this device shows in place of a stream that it cannot have. */
export function useFallback(): Exclude<LiveAbility, 'camera'> {
  const mode = useServerInfo().data?.mode;
  return mode && mode !== 'deployment' ? 'test_clip' : 'unavailable';
}

export function useHostAbility(): {
  query: ReturnType<typeof useApiQuery<typeof liveRoutes.relay>>;
  ability: LiveAbility;
} {
  const query = useApiQuery(liveRoutes.relay, {});
  const fallback = useFallback();
  return { query, ability: query.data?.available && hasWebRtc() ? 'camera' : fallback };
}

export function useStartLive(): ApiMutation<typeof liveRoutes.start> {
  return useApiMutation(liveRoutes.start);
}
