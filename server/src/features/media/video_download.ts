import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { fileStore } from '#adapters/file_store.ts';
import type { Context } from '#platform/context.ts';
import { ApiError, found } from '#platform/http/errors.ts';
import { mediaKey } from './file_keys.ts';
import type { MediaRow } from './repository.ts';
import { VIDEO_FILES } from './video_service.ts';

/** Once the original is gone, its URL gives the compressed copy. */
export async function streamVideo(
  ctx: Context,
  video: MediaRow,
  name: string,
  reply: FastifyReply,
): Promise<Readable> {
  const compressed = name === VIDEO_FILES.compressed || (video.compressed && !video.dropOriginalAt);
  const key = mediaKey(video.id, compressed ? VIDEO_FILES.compressed : VIDEO_FILES.original);
  const size = found(await fileStore(ctx).size(key), 'file');
  const ranges = parseRange(size, reply.request.headers.range ?? '');
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new ApiError(416, 'bad_range', 'That range lies outside the file.');
  }
  const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  reply.type((!compressed && video.videoType) || 'video/mp4').headers({
    'accept-ranges': 'bytes',
    'content-length': range ? range.end - range.start + 1 : size,
    'cache-control': 'private, max-age=3600',
    etag: `"${size}"`,
  });
  return fileStore(ctx).stream(key, range);
}
