import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/controls/tappable';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { VideoProps } from './video_surface';

const VideoSurface = lazy(() => import('./video_surface'));

/** The one player that may sound. */
const useTapped = create<string | null>(() => null);

interface Props extends VideoProps {
  posterUrl?: string | null;
  autoPlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A poster until it is tapped. It stops when another starts, or another screen covers it. */
export function VideoPlayer({ posterUrl, autoPlay = false, style, ...video }: Props): ReactNode {
  const styles = useStyles();
  const id = useId();
  const playing = useTapped((tapped) => tapped === id) || autoPlay;
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront && useTapped.getState() === id) useTapped.setState(null, true);
  }, [inFront, id]);
  return (
    <View style={[styles.stage, style]}>
      {playing && inFront ? (
        <Suspense>
          <VideoSurface {...video} />
        </Suspense>
      ) : (
        <Tappable label="Play video" onPress={() => useTapped.setState(id, true)} style={styles.poster}>
          {posterUrl ? <Photo url={posterUrl} size="medium" style={StyleSheet.absoluteFill} /> : null}
          <View style={styles.play}>
            <Icon name="play" size={40} color="gold" />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { backgroundColor: colors.mount },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  play: { padding: space.md, borderRadius: 999, backgroundColor: colors.card },
}));
