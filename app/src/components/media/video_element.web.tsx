import type { ReactNode } from 'react';
import type { VideoElementProps } from './video_element';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** expo-video leaves `play()` unhandled here, which throws when a video is closed as it starts. */
export function VideoElement({ source, onEnd, onError }: VideoElementProps): ReactNode {
  return (
    <video src={source.uri} autoPlay controls playsInline onEnded={onEnd} onError={onError} style={FILL} />
  );
}
