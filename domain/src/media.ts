import { z } from 'zod';
import { Id } from './common.ts';
import { defineRoutes } from './route.ts';

/** The long edge of each stored size, in pixels. */
export const PHOTO_SIZES = { thumb: 400, medium: 1024, large: 2048 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const MAX_PHOTO_BYTES = 40 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 110_000_000;

const MEDIA_PATH = /\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/\w+/;

export function mediaIdOf(url: string): string | undefined {
  return MEDIA_PATH.exec(url)?.[1];
}

/** One signature covers every size of a photo. Other URLs, such as a device's own files, pass unchanged. */
export function sizedUrl(url: string, size: PhotoSize): string {
  return url.replace(MEDIA_PATH, `/media/$1/${size}`);
}

export const MediaUrl = z
  .string()
  .max(500)
  .regex(MEDIA_PATH, 'Upload the file first, and give the URL that you got.');

export const mediaRoutes = defineRoutes('media', {
  upload: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG, WebP or HEIC photo',
    access: 'member',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    slow: true,
    status: 201,
    response: z.object({ url: z.string(), placeholder: z.string(), width: z.int(), height: z.int() }),
  },
  download: {
    method: 'GET',
    path: '/media/:id/:size',
    summary: 'A stored file, by its signed URL',
    access: 'anyone',
    params: z.object({ id: Id, size: z.string().max(20) }),
    query: z.object({ s: z.string().max(100).default('') }),
    produces: 'image/webp',
  },
});
