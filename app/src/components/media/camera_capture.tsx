import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { usePhotoCamera } from '@/hooks/media/use_photo_camera';
import { createStyles } from '@/theme/use_theme';
import type { LocalPhoto } from '@/types/local_file';
import { CameraStage } from './camera_stage';
import { FullScreen } from './full_screen';

interface Props {
  onPhoto(photo: LocalPhoto): void;
  onDone(): void;
  /** How many have been taken so far. */
  count?: number;
  /** What to photograph next. */
  title?: string;
}

/** A full-screen camera that stays open between shots. */
export function CameraCapture({ onPhoto, onDone, count, title = 'Camera' }: Props): ReactNode {
  const styles = useStyles();
  const { camera, ready, problem, onCameraReady, shoot } = usePhotoCamera(onPhoto);
  const controls = (
    <>
      <Column grow>
        <Text role="status" size="small" weight="semibold" color="onCard">
          {problem ?? (count ? countOf(count, 'photo') : '')}
        </Text>
      </Column>
      <Tappable label="Take photo" repeatable disabled={!ready} onPress={shoot} style={styles.shutter} />
      <Button grow label="Done" onPress={onDone} />
    </>
  );
  return (
    <FullScreen title={title} onClose={onDone} controls={controls}>
      <View style={styles.frame}>
        <CameraStage ref={camera} longEdge={PHOTO_SIZES.large} onCameraReady={onCameraReady} />
      </View>
    </FullScreen>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 6,
    borderColor: colors.trim,
    backgroundColor: colors.onCard,
  },
}));
