import { countOf } from '@vitrine/domain/wording';
import type { CameraView } from 'expo-camera';
import { lazy, Suspense, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useCameraAccess } from '@/hooks/media/use_camera_access';
import { colors } from '@/theme/theme';
import type { LocalPhoto } from '@/types/local_file';
import { messageOf } from '@/utils/request_error';
import { FullScreen } from './full_screen';
import { PermissionDenied } from './permission_denied';

const Viewfinder = lazy(async () => ({ default: (await import('expo-camera')).CameraView }));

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
  const [access, askAgain] = useCameraAccess();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function shoot(): Promise<void> {
    setReady(false);
    setProblem(undefined);
    const shot = await camera.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg' })
      .catch((error: unknown) => setProblem(messageOf(error)));
    setReady(true);
    if (!shot) return;
    onPhoto({
      uri: shot.uri,
      width: shot.width,
      height: shot.height,
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    });
  }

  const controls = (
    <>
      <Column grow>
        <Text role="status" size="small" weight="semibold" color="paper">
          {problem ?? (count ? countOf(count, 'photo') : '')}
        </Text>
      </Column>
      <Tappable label="Take photo" disabled={!ready} onPress={shoot} style={styles.shutter} />
      <Button grow label="Done" onPress={onDone} />
    </>
  );
  return (
    <FullScreen title={title} onClose={onDone} controls={access === 'granted' && controls}>
      {access === 'denied' && (
        <View style={styles.denied}>
          <PermissionDenied permission="camera" onRetry={askAgain} />
        </View>
      )}
      {access === 'granted' && (
        <Suspense>
          <Viewfinder
            ref={camera}
            facing="back"
            onCameraReady={() => setReady(true)}
            onMountError={() => setProblem('The camera did not start.')}
            style={styles.viewfinder}
          />
        </Suspense>
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  denied: { flex: 1, justifyContent: 'center', backgroundColor: colors.paper },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 6,
    borderColor: colors.trim,
    backgroundColor: colors.paper,
  },
});
