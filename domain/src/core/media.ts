import { z } from 'zod';
import { Id } from './common.ts';
import { defineRoutes } from './route.ts';

/** The long edge of each stored size, in pixels. */
export const PHOTO_SIZES = { thumb: 400, medium: 1024, large: 2048 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const PHOTO_FORMATS = 'JPEG, PNG, WebP, HEIC, AVIF, GIF, TIFF or BMP';
export const MAX_PHOTO_BYTES = 40 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 110_000_000;

export const MAX_VIDEO_BYTES = 300 * 1024 * 1024;
export const MAX_VIDEO_SECONDS = 60;

/** A recorder stops a few frames late, so half a second over the limit passes. */
export function videoLengthProblem(durationS: number, limitS: number): string | undefined {
  if (durationS <= limitS + 0.5) return undefined;
  return `This video lasts ${Math.round(durationS)} seconds. Trim it to ${limitS} seconds or less.`;
}

export const MediaKind = z.enum(['photo', 'video']);
export type MediaKind = z.infer<typeof MediaKind>;

/** A photo or a video, ready to show. */
export const Attachment = z.object({
  url: z.string(),
  kind: MediaKind,
  durationS: z.number().nullable(),
  /** A video's first frame. Null for a photo, and where the server has no ffmpeg. */
  posterUrl: z.string().nullable(),
  placeholder: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Attachment = z.infer<typeof Attachment>;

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
    summary: `Upload a ${PHOTO_FORMATS} photo, or an MP4, MOV or WebM video`,
    access: 'member',
    upload: { maxBytes: MAX_VIDEO_BYTES },
    slow: true,
    status: 201,
    response: Attachment,
  },
  download: {
    method: 'GET',
    path: '/media/:id/:size',
    summary: 'A stored file, by its signed URL. A video answers range requests',
    access: 'anyone',
    params: z.object({ id: Id, size: z.string().max(20) }),
    query: z.object({ s: z.string().max(100).default('') }),
    produces: 'image/webp',
  },
});
