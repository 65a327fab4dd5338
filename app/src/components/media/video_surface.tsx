import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { videoSource } from '@/hooks/media/videos';

export interface VideoProps {
  url: string;
  onEnd?(): void;
}

export default function VideoSurface({ url, onEnd }: VideoProps): ReactNode {
  // A refreshed post can bring a new URL, which must not restart what is playing.
  const [source] = useState(() => videoSource(url));
  const [failed, setFailed] = useState(false);
  const player = useVideoPlayer(source);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => setFailed(status === 'error'));
  return (
    <View style={styles.fill}>
      <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.fill} />
      {failed && (
        <Button
          icon="refresh"
          label="Retry the video"
          onPress={() => player.replaceAsync(videoSource(url))}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%', justifyContent: 'center' },
  retry: { alignSelf: 'center' },
});
