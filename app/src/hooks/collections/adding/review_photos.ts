import { blankItem, type TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import type { LocalPhoto } from '@/types/local_file';
import { backUpPhotos, keepPhoto, uploadedPhoto } from './draft_photos';
import { addDraft, BATCH, changeDraft, findDraft } from './drafts';

/** Puts photos that the server already has up for review, one item each. Open `AddMany` next. */
export function reviewUploadedPhotos(collectionId: string | undefined, urls: readonly string[]): void {
  const photos = urls.map(uploadedPhoto);
  for (const photo of photos) addDraft({ slot: BATCH, values: blankItem(collectionId), photos: [photo] });
  void backUpPhotos(photos);
}

/** Takes photos in as they come, and starts a new item after every `photosPerItem` of them. */
export function photoIntake(
  values: TypedItem,
  photosPerItem: number,
): (photos: readonly LocalPhoto[]) => Promise<void> {
  let lastId = '';
  let turn = Promise.resolve();
  async function take(photos: readonly LocalPhoto[]): Promise<void> {
    for (const local of photos) {
      const photo = await keepPhoto(local);
      const last = findDraft(lastId);
      if (last && !last.write && last.photos.length < photosPerItem)
        await changeDraft(last.id, { photos: [...last.photos, photo] });
      else lastId = addDraft({ slot: BATCH, values, photos: [photo] }).id;
    }
  }
  // In turn, so that a back is never copied ahead of its front.
  return (photos) => (turn = turn.then(() => take(photos)));
}
