import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { clampPoint, inReadingOrder, mapQuad, scaleQuad } from '@vitrine/domain/collections/quads';
import {
  SCAN_LIMITS,
  scanRoutes,
  writeOutlines,
  type Cut,
  type Scan,
} from '@vitrine/domain/collections/scans';
import { useState } from 'react';
import { uploadPhoto } from '@/hooks/media/photos';
import { call } from '@/services/api/http';
import { shrinkPhoto } from '@/services/media/photo_source';
import type { LocalPhoto } from '@/types/local_file';
import type { DraftCut } from './cut_editing';

export interface ScannedPage extends Scan {
  file: LocalPhoto;
  /** A picture of the page that this device can show. */
  shown: string;
}

// The upload's route also takes a body, which a file replaces.
const NO_BODY = { url: '' };

export function usePageScan(): { scan: UseMutationResult<ScannedPage, Error, LocalPhoto>; sent: number } {
  const [sent, setSent] = useState(0);
  const scan = useMutation({
    async mutationFn(photo: LocalPhoto) {
      setSent(0);
      const file = await shrinkPhoto(photo, SCAN_LIMITS.pageEdge);
      const found = await call(scanRoutes.scan, { body: NO_BODY }, { file, onProgress: setSent });
      // A browser gives no size for what it cannot decode, such as a HEIC.
      return { ...found, file, shown: file.width > 0 ? file.uri : await uploadPhoto(file) };
    },
  });
  return { scan, sent };
}

/** A cut that was added takes its place among the others. */
export function orderedCuts({ width, height }: Scan, cuts: readonly DraftCut[]): DraftCut[] {
  return inReadingOrder(cuts, ({ corners }) => scaleQuad(corners, width, height));
}

/** Resolves to the cuts in order. The server stores no page, so it is sent again if any cut was changed. */
export function useFinishCuts(page: ScannedPage): UseMutationResult<Cut[], Error, DraftCut[]> {
  return useMutation({
    async mutationFn(cuts: DraftCut[]) {
      const changed = cuts.filter((cut) => !cut.url);
      const outlines = writeOutlines(changed.map(({ corners }) => mapQuad(corners, clampPoint)));
      const remade =
        changed.length > 0
          ? (await call(scanRoutes.scan, { query: { outlines }, body: NO_BODY }, { file: page.file })).cuts
          : [];
      return orderedCuts(page, cuts).flatMap((cut) =>
        cut.url ? { corners: cut.corners, url: cut.url } : (remade[changed.indexOf(cut)] ?? []),
      );
    },
  });
}
