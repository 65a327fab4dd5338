import { agreedCode, formatBarcode, parseBarcode } from '@vitrine/domain/collections/barcodes';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { announce, announceError } from '@/hooks/feedback';
import { askForPhotos } from '@/hooks/media/photos';
import { readBarcode } from '@/services/media/barcode_reader';
import { tick } from '@/services/device/haptics';
import type { LocalPhoto } from '@/types/local_file';

const FRAME_PAUSE_MS = 120;
const ADD_ON_TIMEOUT_MS = 5000;

interface Watch {
  /** Null until the camera is ready. */
  takeFrame: (() => Promise<LocalPhoto>) | null;
  onCode(code: string): void;
}

/** Calls `onCode` once. A browser reads frames itself; a phone's scanner reports to the returned function. */
export function useBarcodeWatch({ takeFrame, onCode }: Watch): (scanned: string) => Promise<void> {
  const readings = useRef<string[]>([]);
  const finished = useRef(false);
  const finish = (code: string): void => {
    tick();
    onCode(code);
  };

  const readFrame = useEffectEvent(async (isWatching: () => boolean): Promise<void> => {
    const reading = await takeFrame?.()
      .then(readBarcode)
      .catch(() => undefined);
    if (reading) readings.current.push(reading);
    const code = agreedCode(readings.current);
    if (!code || !isWatching()) return;
    finished.current = true;
    finish(code);
  });
  const readsFrames = Platform.OS === 'web' && takeFrame !== null;
  useEffect(() => {
    let watching = readsFrames;
    void (async () => {
      while (watching && !finished.current) {
        await readFrame(() => watching);
        await new Promise((resolve) => setTimeout(resolve, FRAME_PAUSE_MS));
      }
    })();
    return () => {
      watching = false;
    };
  }, [readsFrames]);

  return async (scanned) => {
    if (finished.current || !takeFrame) return;
    const parsed = parseBarcode(scanned);
    readings.current.push(parsed ? formatBarcode(parsed) : scanned);
    const main = agreedCode(readings.current);
    if (!main) return;
    finished.current = true;
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), ADD_ON_TIMEOUT_MS);
    const whole = await takeFrame()
      .then((frame) => readBarcode(frame, patience.signal))
      .catch(() => undefined);
    clearTimeout(timer);
    finish(whole?.startsWith(main) ? whole : main);
  };
}

/** Undefined when the person backed out or was told why nothing was read. */
export async function askForBarcodePhoto(): Promise<string | undefined> {
  const [photo] = await askForPhotos('library', 1);
  if (!photo) return undefined;
  try {
    const code = await readBarcode(photo);
    if (!code) announce('No barcode was found. Use a sharp photo that shows all of the bars.');
    return code;
  } catch (error) {
    announceError(error);
    return undefined;
  }
}
