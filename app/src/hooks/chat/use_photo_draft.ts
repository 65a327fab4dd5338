import { useState } from 'react';
import { askForPhotos, uploadPhoto } from '@/hooks/media/photos';
import type { LocalPhoto } from '@/types/local_file';
import { messageOf } from '@/utils/request_error';

interface PhotoDraft {
  photo?: { file: LocalPhoto; url?: string; error?: string };
  choose(): Promise<void>;
  retry(): void;
  clear(): void;
}

/** A photo goes up as soon as it is chosen, so that a queued message holds only its URL. */
export function usePhotoDraft(): PhotoDraft {
  const [photo, setPhoto] = useState<PhotoDraft['photo']>();

  async function upload(file: LocalPhoto | undefined): Promise<void> {
    if (!file) return;
    setPhoto({ file });
    const outcome = await uploadPhoto(file).then(
      (url) => ({ url }),
      (error: unknown) => ({ error: messageOf(error) }),
    );
    setPhoto((current) => (current?.file === file ? { file, ...outcome } : current));
  }

  return {
    photo,
    choose: async () => upload((await askForPhotos('library', 1))[0]),
    retry: () => void upload(photo?.file),
    clear: () => setPhoto(undefined),
  };
}
