import type { CameraView, CameraViewProps } from 'expo-camera';
import { lazy, Suspense, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { Skeleton } from '@/components/ui/skeleton';
import { useCameraAccess } from '@/hooks/media/use_camera_access';
import { colors } from '@/theme/theme';
import { PermissionDenied } from './permission_denied';

const Viewfinder = lazy(async () => ({ default: (await import('expo-camera')).CameraView }));

/** The camera's picture, or why there is none. */
export function CameraStage(camera: CameraViewProps & { ref?: Ref<CameraView> }): ReactNode {
  const [access, askAgain] = useCameraAccess();
  const [failed, setFailed] = useState(false);
  if (access === 'asking') return <Skeleton shape="page" />;
  if (access === 'denied') return <PermissionDenied permission="camera" onRetry={askAgain} />;
  if (failed) {
    return (
      <EmptyState icon="camera-off" title="The camera did not start" message="Close other apps that use it.">
        <Button variant="secondary" icon="refresh" label="Retry" onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <Suspense>
      <Viewfinder facing="back" onMountError={() => setFailed(true)} style={styles.viewfinder} {...camera} />
    </Suspense>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, backgroundColor: colors.black } });
