import { useKeepAwake } from 'expo-keep-awake';
import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

// Importing the package throws in Expo Go, where no stream is ever shown.
const NativeVideo = lazy(async () => ({ default: (await import('react-native-webrtc')).RTCView }));

export interface StreamViewProps {
  stream: MediaStream;
  muted: boolean;
  /** The host's own preview. A phone never plays its own microphone back. */
  isOwn: boolean;
}

function setAudible(stream: MediaStream, audible: boolean): void {
  for (const track of stream.getAudioTracks()) track.enabled = audible;
}

export function StreamView({ stream, muted, isOwn }: StreamViewProps): ReactNode {
  // Nobody touches the screen during a live, and a phone that locks itself stops its camera.
  useKeepAwake();
  useEffect(() => {
    if (!isOwn) setAudible(stream, !muted);
  }, [stream, muted, isOwn]);
  const url = (stream as MediaStream & { toURL(): string }).toURL();
  return (
    <Suspense>
      <NativeVideo streamURL={url} objectFit="contain" style={StyleSheet.absoluteFill} />
    </Suspense>
  );
}
