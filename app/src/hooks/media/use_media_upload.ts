import type { MediaKind } from '@vitrine/domain/core/media';
import { useState } from 'react';
import type { LocalFile, LocalPhoto } from '@/types/local_file';
import { uploadPhoto } from './photos';
import { uploadVideo } from './videos';

/** What is about to be published. With no `file`, `uri` is a photo that the server has already. */
export type DraftMedia = { uri: string } & (
  { kind: 'photo'; file?: LocalPhoto } | { kind: 'video'; file: LocalFile }
);

interface MediaUpload {
  /** From 0 to 1 while uploading. */
  progress: number | null;
  upload(drafts: DraftMedia[]): Promise<{ url: string; kind: MediaKind }[]>;
}

/** A second try sends only what the first did not. */
export function useMediaUpload(): MediaUpload {
  const [progress, setProgress] = useState<number | null>(null);
  const [uploaded] = useState(() => new Map<string, string>());

  async function urlOf(draft: DraftMedia, onProgress: (sent: number) => void): Promise<string> {
    if (draft.kind === 'video') return uploadVideo(draft.file, { onProgress });
    return draft.file ? uploadPhoto(draft.file, { onProgress }) : draft.uri;
  }

  async function uploadAll(drafts: DraftMedia[]): ReturnType<MediaUpload['upload']> {
    const media = [];
    for (const [index, draft] of drafts.entries()) {
      const url =
        uploaded.get(draft.uri) ??
        (await urlOf(draft, (sent) => setProgress((index + sent) / drafts.length)));
      uploaded.set(draft.uri, url);
      media.push({ url, kind: draft.kind });
    }
    return media;
  }

  return { progress, upload: (drafts) => uploadAll(drafts).finally(() => setProgress(null)) };
}
