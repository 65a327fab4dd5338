import { reviewUploadedPhotos } from '@/hooks/collections/adding/review_photos';
import { useNavigate } from '@/hooks/use_navigate';

/** Passes a page's cuts on, and takes the scanner off the stack. */
export function useHandOverCuts(): (collectionId: string, urls: string[]) => void {
  const navigation = useNavigate();
  return (collectionId, urls) => {
    reviewUploadedPhotos(collectionId, urls);
    navigation.popTo('AddMany', { collectionId });
  };
}
