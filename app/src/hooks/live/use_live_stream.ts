import { useEffect, useState } from 'react';
import { publishCamera, watchStream } from '@/services/media/live_stream';

export { hasWebRtc } from '@/services/media/webrtc';

interface LiveStream {
  stream?: MediaStream;
  connected?: boolean;
  error?: unknown;
}

/** The host's own camera, which it also publishes, or what a viewer receives. */
export function useLiveStream(liveId: string, isHost: boolean): LiveStream {
  const [state, setState] = useState<LiveStream>({});
  useEffect(() => {
    const stop = new AbortController();
    const update = (change: LiveStream): void => {
      if (!stop.signal.aborted) setState((earlier) => ({ ...earlier, ...change }));
    };
    (isHost ? publishCamera : watchStream)(liveId, {
      signal: stop.signal,
      onStream: (stream) => update({ stream }),
      onConnected: (connected) => update({ connected }),
    }).catch((error: unknown) => update({ error }));
    return () => stop.abort();
  }, [liveId, isHost]);
  return state;
}
