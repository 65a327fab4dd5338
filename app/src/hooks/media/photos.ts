import { mediaRoutes } from '@vitrine/domain/core/media';
import { announce, announceError } from '@/hooks/feedback';
import { call, type CallOptions } from '@/services/api/http';
import { choosePhotos, shrinkPhoto, type PhotoSource } from '@/services/media/photo_source';
import type { LocalPhoto } from '@/types/local_file';
import { explainDenied } from './permissions';

/** At most `limit` photos; none if the person backed out or was told why it cannot be done. */
export async function askForPhotos(source: PhotoSource, limit: number): Promise<LocalPhoto[]> {
  const photos = await choosePhotos(source, limit).catch((error: unknown) => {
    announceError(error);
    return [];
  });
  if (photos === 'denied') {
    await explainDenied(source === 'camera' ? 'camera' : 'photos');
    return [];
  }
  // The web's picker has no limit of its own.
  return withinLimit(photos, limit);
}

export function withinLimit(photos: LocalPhoto[], limit: number): LocalPhoto[] {
  if (photos.length > limit)
    announce(
      limit > 0
        ? `There is room for ${limit}, so the rest were left out.`
        : 'There is no room for more photos.',
    );
  return photos.slice(0, limit);
}

/** Resizes, uploads, and resolves to the URL. */
export async function uploadPhoto(
  photo: LocalPhoto,
  options: Omit<CallOptions, 'file'> = {},
): Promise<string> {
  return (await call(mediaRoutes.upload, {}, { ...options, file: await shrinkPhoto(photo) })).url;
}
