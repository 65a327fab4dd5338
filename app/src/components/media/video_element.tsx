import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoElementProps {
  source: { uri: string };
  onEnd(): void;
  onError(): void;
}

/** Fills its parent, and plays at once. */
export function VideoElement({ source, onEnd, onError }: VideoElementProps): ReactNode {
  const player = useVideoPlayer(source);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return <VideoView player={player} nativeControls contentFit="contain" style={StyleSheet.absoluteFill} />;
}
