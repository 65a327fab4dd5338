import { sizedUrl, type PhotoSize } from '@vitrine/domain/core/media';
import { absoluteUrl } from '@/services/api/http';

/** Cached by path, since the signature changes daily. Files on the device pass through. */
export function pictureSource(url: string, size: PhotoSize): { uri: string; cacheKey?: string } {
  const uri = absoluteUrl(sizedUrl(url, size));
  return uri.startsWith('http') ? { uri, cacheKey: uri.split('?')[0] } : { uri };
}
