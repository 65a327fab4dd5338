import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import type { StreamViewProps } from './stream_view';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function StreamView({ stream, muted }: StreamViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  // A browser plays sound only after a tap on the page.
  const [silenced, setSilenced] = useState(false);
  useEffect(() => {
    if (!video.current) return;
    if (video.current.srcObject !== stream) video.current.srcObject = stream;
    video.current.play().catch((error: Error) => error.name === 'NotAllowedError' && setSilenced(true));
  }, [stream, silenced]);
  return (
    <>
      <video ref={video} aria-label="Live video" playsInline muted={muted || silenced} style={FILL} />
      {silenced && <Button icon="volume-high" label="Turn sound on" onPress={() => setSilenced(false)} />}
    </>
  );
}
