import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Layer } from '@/components/ui/overlays/layer';

// The camera and the decoder are large, so they load when first asked for.
const BarcodeScanner = lazy(() => import('./barcode_scanner'));

export function BarcodeButton({ onCode }: { onCode(text: string): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon="barcode-scan"
        label="Scan a barcode"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <Layer label="Scan a barcode" onClose={close}>
          <Suspense>
            <BarcodeScanner
              onClose={close}
              onCode={(code) => {
                close();
                onCode(code);
              }}
            />
          </Suspense>
        </Layer>
      )}
    </>
  );
}
