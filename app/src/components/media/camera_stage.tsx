import type { CameraView, CameraViewProps } from 'expo-camera';
import { lazy, Suspense, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { useCameraAccess } from '@/hooks/media/use_camera_access';
import { useCameraDetail } from '@/hooks/media/use_camera_detail';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { PermissionDenied } from './permission_denied';

const Viewfinder = lazy(async () => ({ default: (await import('expo-camera')).CameraView }));

interface Props extends CameraViewProps {
  ref?: Ref<CameraView>;
  /** The size that a browser's camera is asked for. */
  longEdge?: number;
}

/** The camera's picture with `children` over it, or why there is none. */
export function CameraStage({ longEdge = 1280, onCameraReady, children, ...camera }: Props): ReactNode {
  const styles = useStyles();
  const [frame, raiseDetail] = useCameraDetail(longEdge);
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
    <View ref={frame} style={styles.frame}>
      <Suspense>
        <Viewfinder
          facing="back"
          onCameraReady={() => void raiseDetail().then(onCameraReady)}
          onMountError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
          {...camera}
        />
      </Suspense>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: colors.black,
  },
}));
