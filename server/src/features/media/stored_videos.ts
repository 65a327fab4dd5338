import type { Readable } from 'node:stream';
import { fileStore } from '#adapters/file_store.ts';
import type { Context } from '#platform/context.ts';
import { mediaKey } from './file_keys.ts';
import { findMedia } from './repository.ts';
import { VIDEO_FILES } from './video_service.ts';

interface StoredVideo {
  id: string;
  extension: string;
  open(): Promise<Readable>;
}

const EXTENSIONS: Record<string, string> = { 'video/webm': 'webm', 'video/quicktime': 'mov' };

/** The videos among these files. It checks no access. */
export async function storedVideos(ctx: Context, ids: string[]): Promise<StoredVideo[]> {
  const videos = (await findMedia(ctx.db, ids, ctx.clock.now())).filter(({ kind }) => kind === 'video');
  return videos.map(({ id, compressed, videoType }) => ({
    id,
    extension: (!compressed && EXTENSIONS[videoType ?? '']) || 'mp4',
    open: () =>
      fileStore(ctx).stream(mediaKey(id, compressed ? VIDEO_FILES.compressed : VIDEO_FILES.original)),
  }));
}
