import type { CameraView } from 'expo-camera';
import { lazy, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PermissionDenied } from '@/components/media/permission_denied';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCameraAccess } from '@/hooks/media/use_camera_access';
import { askForBarcodePhoto, useBarcodeWatch } from '@/hooks/scans/use_barcode_watch';
import { BORDER, colors, space } from '@/theme/theme';
import type { LocalPhoto } from '@/types/local_file';

const Viewfinder = lazy(async () => ({ default: (await import('expo-camera')).CameraView }));

interface Props {
  onCode(code: string): void;
  onClose(): void;
}

export default function BarcodeScanner({ onCode, onClose }: Props): ReactNode {
  const camera = useRef<CameraView>(null);
  const [access, askAgain] = useCameraAccess();
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');

  async function takeFrame(): Promise<LocalPhoto> {
    const frame = await camera.current?.takePictureAsync({
      shutterSound: false,
      imageType: 'jpg',
      quality: 0.9,
    });
    if (!frame) throw new Error('The camera is closed.');
    return { ...frame, name: 'frame.jpg', mimeType: 'image/jpeg' };
  }
  const onScanned = useBarcodeWatch({ takeFrame: state === 'ready' ? takeFrame : null, onCode });

  async function readFromPhoto(): Promise<void> {
    const code = await askForBarcodePhoto();
    if (code) onCode(code);
  }

  const footer = (
    <Button grow variant="secondary" icon="image-outline" label="Read from a photo" onPress={readFromPhoto} />
  );
  return (
    <Screen editor title="Scan a barcode" onBack={onClose} footer={footer}>
      {access === 'denied' ? (
        <PermissionDenied permission="camera" onRetry={askAgain} />
      ) : state === 'failed' ? (
        <EmptyState
          icon="camera-off"
          title="The camera did not start"
          message="Read the barcode from a photo instead."
        />
      ) : (
        <View style={styles.stage}>
          {access === 'granted' && (
            <Viewfinder
              ref={camera}
              style={StyleSheet.absoluteFill}
              animateShutter={false}
              barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }}
              // In a browser this would fetch a decoder from a CDN.
              onBarcodeScanned={Platform.OS === 'web' ? undefined : ({ data }) => void onScanned(data)}
              onCameraReady={() => setState('ready')}
              onMountError={() => setState('failed')}
            />
          )}
          <View style={styles.sight} />
          <Text size="small" color="paper" centered style={styles.hint}>
            Fill the frame with the bars. On a comic, include the short code on the right.
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: colors.black,
  },
  sight: {
    width: '84%',
    maxWidth: 480,
    aspectRatio: 2.2,
    borderWidth: BORDER,
    borderColor: colors.goldOnInk,
  },
  hint: { maxWidth: '84%', padding: space.sm, backgroundColor: colors.ink },
});
