import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Photo } from '@/components/ui/photo';

export interface ZoomStageProps {
  url: string;
  label: string;
  onSwipe(step: 1 | -1): void;
}

/** Pinch or double-tap to zoom. */
export default function ZoomStage({ url, label, onSwipe }: ZoomStageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      <ResumableZoom
        maxScale={6}
        onSwipe={(direction) => {
          if (direction === 'left' || direction === 'right') onSwipe(direction === 'left' ? 1 : -1);
        }}
      >
        <Photo url={url} size="large" label={label} style={{ width, height: height * 0.7 }} />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
