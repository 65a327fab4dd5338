import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Details } from '@vitrine/domain/collections/item_fields';
import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import { scanRoutes, type Match, type Matches } from '@vitrine/domain/collections/scans';
import { queryKeyOf } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { call } from '@/services/api/http';
import { shrinkPhoto } from '@/services/media/photo_source';
import type { LocalPhoto } from '@/types/local_file';

/** A photo on the device is sent to be compared, and is not stored. */
export type Sighting =
  | { photo: LocalPhoto }
  | { url?: string; title?: string; details?: Details; barcode?: string; exceptItemId?: string };

async function findMatches(sighting: Sighting, signal: AbortSignal): Promise<Matches> {
  if (!('photo' in sighting)) return call(scanRoutes.match, { body: sighting }, { signal });
  const file = await shrinkPhoto(sighting.photo, PHOTO_SIZES.large);
  return call(scanRoutes.match, { query: { named: true }, body: {} }, { signal, file });
}

/** Never answered from the cache: the item added a moment ago must count. */
export function useMatches(sighting: Sighting | null): UseQueryResult<Matches> {
  // A photo's URI can be megabytes of data, so its end stands for it.
  const key = sighting && 'photo' in sighting ? sighting.photo.uri.slice(-200) : sighting;
  return useQuery({
    queryKey: [...queryKeyOf(scanRoutes.match), key],
    queryFn: sighting ? ({ signal }) => findMatches(sighting, signal) : skipToken,
    gcTime: 0,
    staleTime: 0,
    persister: undefined,
  });
}

export interface PieceInHand {
  /** The photo once it is uploaded. */
  photoUrl?: string;
  title?: string;
  details?: Details;
  /** The item being edited, which would match itself. */
  exceptItemId?: string;
}

const TYPING_PAUSE_MS = 400;

/** Picture and words are asked about apart, so that typing never repeats the slower search. */
export function useOwnedMatches({ photoUrl, title = '', details, exceptItemId }: PieceInHand): Match[] {
  const filled = Object.entries(details ?? {}).filter(([, value]) => value);
  const typed = JSON.stringify({ title: title.trim(), details: Object.fromEntries(filled) });
  const settled = useDebounced(typed, TYPING_PAUSE_MS);
  const byPicture = useMatches(photoUrl ? { url: photoUrl, exceptItemId } : null);
  const byWords = useMatches(
    title.trim() && settled === typed ? { ...(JSON.parse(typed) as object), exceptItemId } : null,
  );
  const owned = [byPicture, byWords]
    .flatMap((query) => query.data?.matches ?? [])
    .filter((match) => match.verdict === 'owned');
  return owned.filter((match, at) => owned.findIndex((other) => other.item.id === match.item.id) === at);
}
