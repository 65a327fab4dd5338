import { readFile } from 'node:fs/promises';
import { mediaRoutes, PHOTO_SIZES, type PhotoSize } from '@vitrine/domain/media';
import { found, notFound } from '#platform/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { mediaUrl } from '#platform/media_urls.ts';
import { readStoredPhoto, storePhoto } from './photo_service.ts';
import { findSignedMedia } from './service.ts';

export const routes = [
  handle(mediaRoutes.upload, async ({ ctx, viewer, file }) => {
    const photo = await storePhoto(ctx, viewer.id, await readFile(file.path));
    return { ...photo, url: mediaUrl(ctx, photo) };
  }),
  handle(mediaRoutes.download, async ({ ctx, params, query, reply }) => {
    const media = await findSignedMedia(ctx, params.id, query.s);
    if (!Object.hasOwn(PHOTO_SIZES, params.size)) throw notFound('file');
    const photo = found(await readStoredPhoto(ctx, media.id, params.size as PhotoSize), 'file');
    // Private, because a shared cache would outlast a withdrawal.
    reply.header('cache-control', 'private, max-age=86400, immutable');
    return photo;
  }),
];
