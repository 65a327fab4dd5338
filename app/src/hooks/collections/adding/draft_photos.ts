import { sizedUrl } from '@vitrine/domain/core/media';
import { absoluteUrl } from '@/services/api/http';
import { randomKey } from '@/services/api/ids';
import type { DraftPhoto } from '@/types/draft';
import type { LocalPhoto } from '@/types/local_file';
import { changeDraft, changePhoto, dropCopies, findDraft, keepCopy, setPhotoUri, useDrafts } from './drafts';

/** A stored photo is already within the size limit, so its measures are never needed. */
const DOWNLOADED = { name: 'photo.webp', mimeType: 'image/webp', width: 0, height: 0 };

export async function keepPhoto({ uri, ...copy }: LocalPhoto): Promise<DraftPhoto> {
  const id = randomKey();
  await keepCopy(id, uri);
  return { id, copy };
}

export function uploadedPhoto(url: string): DraftPhoto {
  return { id: randomKey(), url };
}

/** The URI of a photo's own copy, which is downloaded if there is none yet. */
export async function localUriOf(photo: DraftPhoto): Promise<string> {
  const { device, photoUris } = useDrafts.getState();
  const kept = photoUris[photo.id];
  if (kept) return kept;
  if (!device || !photo.url) throw new Error('That photo is no longer on this device.');
  const uri = await device.copies.keep(photo.id, absoluteUrl(sizedUrl(photo.url, 'large')));
  setPhotoUri(photo.id, uri);
  changePhoto(photo.id, { copy: DOWNLOADED });
  await dropCopies([photo]);
  return uri;
}

/** Uploads that no item holds expire, so a draft keeps its own copy of them too, where it can get one. */
export async function backUpPhotos(photos: readonly DraftPhoto[]): Promise<void> {
  for (const photo of photos) await localUriOf(photo).catch(() => undefined);
}

export function arrangePhotos(draftId: string, arrange: (photos: DraftPhoto[]) => DraftPhoto[]): void {
  const draft = findDraft(draftId);
  if (draft && !draft.write) void changeDraft(draftId, { photos: arrange(draft.photos), touched: true });
}

/** What to show: the device's copy, which needs no connection, else the server's. */
export function usePhotoUrls(photos: readonly DraftPhoto[]): string[] {
  const uris = useDrafts((state) => state.photoUris);
  return photos.map((photo) => uris[photo.id] ?? photo.url ?? '');
}
