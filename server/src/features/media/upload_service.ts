import { MAX_PHOTO_BYTES } from '@vitrine/domain/core/media';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '#platform/context.ts';
import { invalid } from '#platform/http/errors.ts';
import { overLimit, type Upload } from '#platform/http/upload.ts';
import { notAPhoto } from './photo_reading.ts';
import { storePhoto } from './photo_service.ts';
import type { MediaRow } from './repository.ts';
import { storeVideo } from './video_service.ts';

/** Goes by the file's content, and by its name only to word a refusal. */
export async function storeUpload(ctx: Context, uploaderId: string, file: Upload): Promise<MediaRow> {
  const type = (await fileTypeFromFile(file.path).catch(() => undefined))?.mime ?? '';
  if (type.startsWith('video/')) return storeVideo(ctx, uploaderId, file.path);
  if (file.bytes > MAX_PHOTO_BYTES) throw overLimit(MAX_PHOTO_BYTES);
  if (type.startsWith('image/')) return storePhoto(ctx, uploaderId, file);
  throw /\.(mp4|m4v|mov|webm|mkv|avi)$/i.test(file.name)
    ? invalid('unsupported_file', `“${file.name}” is not an MP4, MOV or WebM video.`)
    : notAPhoto(file, 'unsupported_file');
}
