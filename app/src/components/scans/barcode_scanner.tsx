import type { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { CameraStage } from '@/components/media/camera_stage';
import { Button } from '@/components/ui/controls/button';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { askForBarcodePhoto, useBarcodeWatch } from '@/hooks/scans/use_barcode_watch';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { LocalPhoto } from '@/types/local_file';

interface Props {
  onCode(code: string): void;
  onClose(): void;
}

export default function BarcodeScanner({ onCode, onClose }: Props): ReactNode {
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);

  async function takeFrame(): Promise<LocalPhoto> {
    const frame = await camera.current?.takePictureAsync({
      shutterSound: false,
      imageType: 'jpg',
      quality: 0.9,
    });
    if (!frame) throw new Error('The camera is closed.');
    return { ...frame, name: 'frame.jpg', mimeType: 'image/jpeg' };
  }
  const onScanned = useBarcodeWatch({ takeFrame: ready ? takeFrame : null, onCode });

  async function readFromPhoto(): Promise<void> {
    const code = await askForBarcodePhoto();
    if (code) onCode(code);
  }

  const footer = (
    <Button grow variant="secondary" icon="image-outline" label="Read from a photo" onPress={readFromPhoto} />
  );
  return (
    <Screen editor title="Scan a barcode" onBack={onClose} footer={footer}>
      <CameraStage
        ref={camera}
        animateShutter={false}
        barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }}
        // In a browser this would fetch a decoder from a CDN.
        onBarcodeScanned={Platform.OS === 'web' ? undefined : ({ data }) => void onScanned(data)}
        onCameraReady={() => setReady(true)}
      >
        <View style={styles.sight} />
        <Text size="small" color="onCard" centered style={styles.hint}>
          Fill the frame with the bars. On a comic, include the short code on the right.
        </Text>
      </CameraStage>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  sight: {
    width: '84%',
    maxWidth: 480,
    aspectRatio: 2.2,
    borderWidth: BORDER,
    borderColor: colors.gold,
  },
  hint: { maxWidth: '84%', padding: space.sm, backgroundColor: colors.card },
}));
