import { useKeepAwake } from 'expo-keep-awake';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

// Importing the package throws in Expo Go, where no stream is ever shown.
const NativeVideo = lazy(async () => ({ default: (await import('react-native-webrtc')).RTCView }));

export interface StreamViewProps {
  stream: MediaStream;
  /** The host's own preview. A phone never plays its own microphone back. */
  muted: boolean;
}

export function StreamView({ stream }: StreamViewProps): ReactNode {
  // Nobody touches the screen during a live, and a phone that locks itself stops its camera.
  useKeepAwake();
  const url = (stream as MediaStream & { toURL(): string }).toURL();
  return (
    <Suspense>
      <NativeVideo streamURL={url} objectFit="contain" style={StyleSheet.absoluteFill} />
    </Suspense>
  );
}
