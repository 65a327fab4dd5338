import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { videoSource } from '@/hooks/media/videos';
import { VideoElement } from './video_element';

export interface VideoProps {
  url: string;
  onEnd?(): void;
}

export default function VideoSurface({ url, onEnd }: VideoProps): ReactNode {
  // A refreshed post can bring a new URL, which must not restart what is playing.
  const [source, setSource] = useState<{ uri: string } | null>(() => videoSource(url));
  return (
    <View style={styles.stage}>
      {source ? (
        <VideoElement source={source} onEnd={() => onEnd?.()} onError={() => setSource(null)} />
      ) : (
        <Button icon="refresh" label="Retry the video" onPress={() => setSource(videoSource(url))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
