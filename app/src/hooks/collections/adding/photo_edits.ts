import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { askForPhotos } from '@/hooks/media/photos';
import { cropPhoto, rotatePhoto, type PhotoSource } from '@/services/media/photo_source';
import type { DraftPhoto } from '@/types/draft';
import type { LocalPhoto } from '@/types/local_file';
import type { CropBox } from '@/utils/crop_box';
import { arrangePhotos, keepPhoto, localUriOf } from './draft_photos';
import { dropCopies, findDraft } from './drafts';
import { workOnPhotos } from './photo_work';

/** What each changed photo became, so that a second turn asked for meanwhile applies to the result of the first. */
const successors = new Map<string, DraftPhoto>();

function latestOf(photo: DraftPhoto): DraftPhoto {
  const next = successors.get(photo.id);
  return next ? latestOf(next) : photo;
}

async function place(
  draftId: string,
  local: LocalPhoto,
  among: (photos: DraftPhoto[], kept: DraftPhoto) => DraftPhoto[],
): Promise<void> {
  const kept = await keepPhoto(local);
  arrangePhotos(draftId, (photos) => among(photos, kept).slice(0, ITEM_LIMITS.photos));
  await dropCopies([kept]);
}

export function addPhotos(draftId: string, locals: readonly LocalPhoto[]): Promise<void> {
  return workOnPhotos(draftId, async () => {
    for (const local of locals) await place(draftId, local, (photos, kept) => [...photos, kept]);
  });
}

export interface PhotoEdits {
  moveTo(index: number): void;
  remove(): void;
  rotate(): Promise<void>;
  crop(box: CropBox): Promise<void>;
  replace(source: PhotoSource): Promise<void>;
}

/** A changed picture is a new photo, with an upload of its own. */
export function photoEdits(draftId: string, photo: DraftPhoto): PhotoEdits {
  const present = (): DraftPhoto =>
    findDraft(draftId)?.photos.find(({ id }) => id === photo.id) ?? latestOf(photo);
  const others = (photos: DraftPhoto[]): DraftPhoto[] => photos.filter(({ id }) => id !== photo.id);
  const swap = (make: (old: DraftPhoto) => Promise<LocalPhoto>): Promise<void> =>
    workOnPhotos(draftId, async () => {
      const old = present();
      await place(draftId, await make(old), (photos, kept) => {
        successors.set(old.id, kept);
        return photos.map((other) => (other.id === old.id ? kept : other));
      });
    });
  const redraw = (change: (uri: string) => Promise<LocalPhoto>): Promise<void> =>
    swap((old) => localUriOf(old).then(change));
  return {
    moveTo: (index) =>
      arrangePhotos(draftId, (photos) => {
        const rest = others(photos);
        return [...rest.slice(0, index), ...photos.filter(({ id }) => id === photo.id), ...rest.slice(index)];
      }),
    remove: () => arrangePhotos(draftId, others),
    rotate: () => redraw(rotatePhoto),
    crop: (box) => redraw((uri) => cropPhoto(uri, box)),
    async replace(source) {
      const [local] = await askForPhotos(source, 1);
      if (local) await swap(async () => local);
    },
  };
}
