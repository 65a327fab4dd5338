import { lazy, Suspense, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { FullScreen } from './full_screen';

const ZoomStage = lazy(() => import('./zoom_stage'));

interface Props {
  urls: readonly string[];
  first: number;
  onClose(): void;
}

export function PhotoZoom({ urls, first, onClose }: Props): ReactNode {
  const [index, setIndex] = useState(first);
  const step = (by: number): void => setIndex((index + by + urls.length) % urls.length);
  const title = `Photo ${index + 1} of ${urls.length}`;
  const controls = urls.length > 1 && (
    <>
      <IconButton
        icon="chevron-left"
        repeatable
        label="Previous photo"
        color="onCard"
        onPress={() => step(-1)}
      />
      <IconButton icon="chevron-right" repeatable label="Next photo" color="onCard" onPress={() => step(1)} />
    </>
  );
  return (
    <FullScreen title={title} onClose={onClose} controls={controls}>
      <Suspense>
        <ZoomStage key={index} url={urls[index] ?? ''} label={title} onSwipe={step} />
      </Suspense>
    </FullScreen>
  );
}
