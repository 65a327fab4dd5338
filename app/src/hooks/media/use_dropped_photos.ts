import { useIsFocused } from '@react-navigation/native';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, useEffectEvent } from 'react';
import { announce } from '@/hooks/feedback';
import { watchDrops } from '@/services/media/dropped_photos';
import type { LocalPhoto } from '@/types/local_file';
import { withinLimit } from './photos';

export const CAN_DROP_PHOTOS = watchDrops !== null;

/** Photos dropped or pasted anywhere on the page, while this screen is in front. */
export function useDroppedPhotos(limit: number, onPhotos: (photos: LocalPhoto[]) => void): void {
  const focused = useIsFocused();
  const receive = useEffectEvent((photos: LocalPhoto[], others: number) => {
    if (others > 0)
      announce(`Left out ${countOf(others, 'file that is not a photo', 'files that are not photos')}.`);
    onPhotos(withinLimit(photos, limit));
  });
  useEffect(
    () => (focused ? watchDrops?.((photos, others) => receive(photos, others)) : undefined),
    [focused],
  );
}
