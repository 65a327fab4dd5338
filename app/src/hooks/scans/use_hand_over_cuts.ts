import { reviewUploadedPhotos } from '@/hooks/collections/adding/review_photos';
import { pairUploadedPhotos } from '@/hooks/imports/photo_pairing';
import { useNavigate } from '@/hooks/use_navigate';

/** Passes a page's cuts on, and takes the scanner off the stack. */
export function useHandOverCuts(
  target: 'add' | 'needs_photo' = 'add',
): (collectionId: string, urls: string[]) => Promise<void> {
  const navigation = useNavigate();
  return async (collectionId, urls) => {
    const pairing = target === 'needs_photo';
    await (pairing ? pairUploadedPhotos : reviewUploadedPhotos)(collectionId, urls);
    navigation.popTo(pairing ? 'NeedsPhoto' : 'AddMany', { collectionId });
  };
}
